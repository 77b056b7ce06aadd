import type { RefObject } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

export interface ComposerInput {
  input: RefObject<TextInput | null>;
  text: string;
  onSend: () => void;
}

/** On a phone the field grows by itself, and Return starts a new line. */
export const useComposerInput: (composer: ComposerInput) => TextInputProps = () => ({});
