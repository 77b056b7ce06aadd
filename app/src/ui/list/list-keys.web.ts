import { useState, type FocusEvent, type KeyboardEvent } from 'react';
import type { ListKeys, ListKeysOptions } from './list-keys';

const STEPS: Record<string, number> = {
  ArrowDown: 1,
  ArrowUp: -1,
  PageDown: 8,
  PageUp: -8,
  End: Infinity,
  Home: -Infinity,
};

const rowProps = { tabIndex: -1 } as const;

/** Recycled rows are not in the page's order, so the list is one tab stop with arrow keys. */
export function useListKeys({ ids, selectedId, onMove, onOpen }: ListKeysOptions): ListKeys {
  // An id rather than a place, so that a row arriving on top does not change what Enter opens.
  const [movedTo, setMovedTo] = useState<string>();
  const [inUse, setInUse] = useState(false);
  const activeId = [movedTo, selectedId].find((id) => id && ids.includes(id)) ?? ids[0];
  const index = activeId ? ids.indexOf(activeId) : 0;

  function onKeyDown(event: KeyboardEvent<HTMLElement>): void {
    const step = STEPS[event.key];
    if (step) {
      event.preventDefault();
      const next = Math.max(0, Math.min(ids.length - 1, index + step));
      event.currentTarget.focus();
      setInUse(true);
      setMovedTo(ids[next]);
      onMove(next);
    } else if (['Enter', ' '].includes(event.key) && event.target === event.currentTarget) {
      event.preventDefault();
      onOpen(index);
    }
  }

  function onFocus({ currentTarget }: FocusEvent<HTMLElement>): void {
    setInUse(currentTarget.matches(':focus-visible'));
  }

  function onBlur(): void {
    setInUse(false);
    setMovedTo(undefined);
  }

  return {
    activeId: inUse ? activeId : undefined,
    scrollerProps: { tabIndex: 0, dataSet: { list: true }, onKeyDown, onFocus, onBlur },
    rowProps,
  };
}
