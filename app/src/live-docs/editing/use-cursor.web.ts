import { followCursor } from '@sbm/contract';
import { useLayoutEffect } from 'react';
import type { TextInputProps } from 'react-native';
import type { CursorField } from './use-cursor';

function areaOf(input: CursorField['input']): HTMLTextAreaElement {
  return input.current as unknown as HTMLTextAreaElement;
}

function showText(area: HTMLTextAreaElement, text: string): void {
  const { value, selectionStart, selectionEnd, selectionDirection } = area;
  if (value === text) return;
  area.value = text;
  if (area !== document.activeElement) return;
  const follow = (position: number): number => followCursor(value, text, position);
  area.setSelectionRange(follow(selectionStart), follow(selectionEnd), selectionDirection);
}

/** The field is left uncontrolled, since React would put the cursor at the end of each new value. */
export function useCursor({ input, text, cursor, ...on }: CursorField): TextInputProps {
  useLayoutEffect(() => showText(areaOf(input), text));

  useLayoutEffect(() => {
    if (!cursor) return;
    areaOf(input).focus();
    areaOf(input).setSelectionRange(cursor.position, cursor.position);
  }, [input, cursor]);

  function actionOf({ key, altKey, shiftKey, isComposing }: KeyboardEvent): (() => void) | false {
    const { selectionStart, selectionEnd, value } = areaOf(input);
    if (isComposing || shiftKey) return false;
    if (key === 'Backspace') return selectionEnd === 0 && on.onBackspaceAtStart;
    if (key !== 'ArrowUp' && key !== 'ArrowDown') return false;
    const by = key === 'ArrowUp' ? -1 : 1;
    if (altKey) return () => on.onMove(by);
    const isAtEdge = by < 0 ? selectionEnd === 0 : selectionStart === value.length;
    return (isAtEdge || isOneLine(areaOf(input))) && (() => on.onLeave(by));
  }

  return {
    onChangeText: on.onType,
    onKeyPress(event) {
      const action = actionOf(event.nativeEvent as unknown as KeyboardEvent);
      if (!action) return;
      event.preventDefault();
      action();
    },
  };
}

function isOneLine(area: HTMLTextAreaElement): boolean {
  const { lineHeight, paddingTop, paddingBottom } = getComputedStyle(area);
  const height = area.clientHeight - parseFloat(paddingTop) - parseFloat(paddingBottom);
  return height < 2 * parseFloat(lineHeight);
}
