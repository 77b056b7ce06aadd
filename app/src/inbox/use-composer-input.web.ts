import { useLayoutEffect, useRef } from 'react';
import type { TextInputProps } from 'react-native';
import { useIsDesk } from '@/ui';
import type { ComposerInput } from './use-composer-input';

/** Safari ends a composition before the Enter that confirms it, and marks that key with this code. */
const COMPOSING_KEY = 229;

function isSendKey(key: unknown): key is KeyboardEvent {
  return (
    key instanceof KeyboardEvent &&
    key.key === 'Enter' &&
    !key.shiftKey &&
    !key.isComposing &&
    key.keyCode !== COMPOSING_KEY
  );
}

function fitToText(area: unknown, before: string): void {
  if (!(area instanceof HTMLTextAreaElement)) return;
  // Starting from one line lays the page out twice more, which most keys do not need.
  const hasOnlyGrown = !!before && area.value.startsWith(before);
  if (hasOnlyGrown && area.scrollHeight <= area.clientHeight) return;
  area.style.height = 'auto';
  if (area.value)
    area.style.height = `${area.scrollHeight + area.offsetHeight - area.clientHeight}px`;
}

/** Grows the field with its text. At a desk Enter sends, and Shift+Enter starts a new line. */
export function useComposerInput({ input, text, onSend }: ComposerInput): TextInputProps {
  const isDesk = useIsDesk();
  const fitted = useRef('');
  useLayoutEffect(() => {
    fitToText(input.current, fitted.current);
    fitted.current = text;
  }, [input, text]);
  return {
    numberOfLines: 1,
    autoFocus: isDesk,
    onKeyPress(event) {
      const key: unknown = event.nativeEvent;
      if (!isDesk || !isSendKey(key)) return;
      event.preventDefault();
      // The Enter that opened the conversation, still held down, must not send its draft.
      if (!key.repeat) onSend();
    },
  };
}
