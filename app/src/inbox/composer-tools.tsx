import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Chip, Inline, space } from '@/ui';

export type ComposerMode = 'text' | 'note';

interface ComposerToolsProps {
  mode: ComposerMode;
  onMode: (mode: ComposerMode) => void;
  /** Buttons that add to the words. */
  children?: ReactNode;
  /** Stands at the other end of the line. */
  end: ReactNode;
}

/** The line under the field, which starts with whom the words are for. */
export function ComposerTools({ mode, onMode, children, end }: ComposerToolsProps): ReactNode {
  return (
    <Inline wrap justify="space-between" style={styles.line}>
      <Inline>
        <Inline gap="xxs" role="group" aria-label="What to write">
          <Chip label="Reply" chosen={mode === 'text'} onPress={() => onMode('text')} />
          <Chip label="Note" chosen={mode === 'note'} onPress={() => onMode('note')} />
        </Inline>
        {children}
      </Inline>
      {end}
    </Inline>
  );
}

// Its touch targets bring their own space.
const styles = StyleSheet.create({ line: { marginTop: -space.xs } });
