import { followCursor } from '@sbm/contract';
import { useEffect, useLayoutEffect, useRef, type RefObject } from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import type { Cursor } from './keystrokes';

/** Android can report a Backspace just after the letter that it deleted has gone. */
const SAME_KEYSTROKE = 40;

export interface CursorField {
  input: RefObject<TextInput | null>;
  text: string;
  /** Each new one brings the cursor here. */
  cursor: Cursor | undefined;
  onType: (text: string) => void;
  onBackspaceAtStart: () => void;
  /** An arrow key leads out of the field. */
  onLeave: (by: -1 | 1) => void;
  /** Alt and an arrow key. */
  onMove: (by: -1 | 1) => void;
}

/** Shows `text` in a field, and keeps the cursor beside its words when a colleague changes it. */
export function useCursor({ input, text, cursor, ...on }: CursorField): TextInputProps {
  const selection = useRef({ start: text.length, end: text.length });
  const inField = useRef(text);
  const typedAt = useRef(0);

  useLayoutEffect(() => {
    const before = inField.current;
    inField.current = text;
    if (before === text || !input.current?.isFocused()) return;
    const start = followCursor(before, text, selection.current.start);
    const end = followCursor(before, text, selection.current.end);
    selection.current = { start, end };
    input.current.setSelection(start, end);
  });

  useEffect(() => {
    if (!cursor) return;
    selection.current = { start: cursor.position, end: cursor.position };
    input.current?.focus();
    input.current?.setSelection(cursor.position, cursor.position);
  }, [input, cursor]);

  return {
    value: text,
    scrollEnabled: false,
    submitBehavior: 'submit',
    onChangeText(typed) {
      inField.current = typed;
      typedAt.current = Date.now();
      on.onType(typed);
    },
    onSelectionChange: ({ nativeEvent }) => (selection.current = nativeEvent.selection),
    onSubmitEditing() {
      const { start, end } = selection.current;
      on.onType(`${inField.current.slice(0, start)}\n${inField.current.slice(end)}`);
    },
    onKeyPress({ nativeEvent: { key } }) {
      const wasAtStart =
        selection.current.end === 0 && Date.now() - typedAt.current > SAME_KEYSTROKE;
      if (key === 'Backspace' && wasAtStart) on.onBackspaceAtStart();
    },
  };
}
