import { useId, useState, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useColors } from '../theme';
import { Field, useControlStyles, type FieldProps } from './field';

export interface TextFieldProps extends FieldProps, TextInputProps {
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactNode {
  const styles = useControlStyles();
  const colors = useColors();
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error} noteId={noteId}>
      <TextInput
        aria-label={label}
        aria-invalid={!!error}
        aria-describedby={error || hint ? noteId : undefined}
        placeholderTextColor={colors.muted}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.box,
          styles.text,
          props.multiline && styles.multiline,
          (props.readOnly || props.editable === false) && styles.locked,
          focused && styles.focused,
          !!error && styles.invalid,
          style,
        ]}
        {...props}
      />
    </Field>
  );
}

/** Spread one on a text field for the right keypad and autofill. */
export const keyboards = {
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  phone: { inputMode: 'tel' },
  link: { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false },
  digits: { inputMode: 'numeric' },
} satisfies Record<string, TextInputProps>;
