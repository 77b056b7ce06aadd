import { useLayoutEffect } from 'react';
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

function fitToText(area: unknown): void {
  if (!(area instanceof HTMLTextAreaElement)) return;
  area.style.height = 'auto';
  if (area.value)
    area.style.height = `${area.scrollHeight + area.offsetHeight - area.clientHeight}px`;
}

/** Grows the field with its text. At a desk Enter sends, and Shift+Enter starts a new line. */
export function useComposerInput({ input, text, onSend }: ComposerInput): TextInputProps {
  const isDesk = useIsDesk();
  useLayoutEffect(() => fitToText(input.current), [input, text]);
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
