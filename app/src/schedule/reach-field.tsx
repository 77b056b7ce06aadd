import type { ReactNode } from 'react';
import { Chip, Field, Inline } from '@/ui';

interface ReachFieldProps {
  label: string;
  following: boolean;
  onChange: (following: boolean) => void;
}

/** How far a change to a visit of a repeating job reaches. */
export function ReachField({ label, following, onChange }: ReachFieldProps): ReactNode {
  return (
    <Field label={label}>
      <Inline wrap gap="xs" role="group" aria-label={label}>
        <Chip label="This one" chosen={!following} onPress={() => onChange(false)} />
        <Chip label="This and following" chosen={following} onPress={() => onChange(true)} />
      </Inline>
    </Field>
  );
}
