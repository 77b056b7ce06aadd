import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Chip, Inline, space } from '@/ui';

export type ComposerMode = 'text' | 'note';

interface ComposerModesProps {
  mode: ComposerMode;
  onChange: (mode: ComposerMode) => void;
  /** Stands at the other end of the line. */
  children: ReactNode;
}

/** The line above the field, which says whom the words are for. */
export function ComposerModes({ mode, onChange, children }: ComposerModesProps): ReactNode {
  return (
    <Inline wrap justify="space-between" style={styles.line}>
      <Inline gap="xs" role="group" aria-label="What to write">
        <Chip label="Reply" chosen={mode === 'text'} onPress={() => onChange('text')} />
        <Chip label="Note" chosen={mode === 'note'} onPress={() => onChange('note')} />
      </Inline>
      {children}
    </Inline>
  );
}

// Its touch targets bring their own space.
const styles = StyleSheet.create({ line: { marginBottom: -space.sm } });
