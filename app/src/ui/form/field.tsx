import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { Icon } from '../icon';
import { Column, Inline } from '../layout';
import { Text } from '../text';
import { makeStyles, radius, space, typeScale } from '../theme';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A control with its label above, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  noteId,
  children,
}: FieldProps & { noteId?: string; children: ReactNode }): ReactNode {
  return (
    <Column gap="xs">
      <Text variant="label">{label}</Text>
      {children}
      {!!error && (
        <Inline id={noteId} role="alert" aria-live="polite" gap="xs" align="flex-start">
          <Icon icon={CircleAlert} color="danger" />
          <Text variant="small" color="danger" style={{ flex: 1 }}>
            {error}
          </Text>
        </Inline>
      )}
      {!error && !!hint && (
        <Text id={noteId} variant="small" color="muted">
          {hint}
        </Text>
      )}
    </Column>
  );
}

export const useControlStyles = makeStyles((colors) => ({
  box: {
    minHeight: 48,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.background,
  },
  text: { fontSize: typeScale.body.fontSize, color: colors.text },
  multiline: { minHeight: 112, textAlignVertical: 'top' },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  locked: { borderColor: colors.line, backgroundColor: colors.sunken },
}));
