import type { Job } from '@sbm/contract';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { Button, hairline, IconButton, Inline, makeStyles, space, Text } from '@/ui';
import { SeveralSheet, type SeveralAction } from './several-sheet';

const ACTIONS: SeveralAction[] = ['Move', 'Reassign', 'Cancel'];

interface SelectionBarProps {
  /** The jobs on show that can be selected. No other is ever changed. */
  jobs: Job[];
  selectedIds: ReadonlySet<string>;
  onSelect: (ids: ReadonlySet<string> | null) => void;
}

export function SelectionBar({ jobs, selectedIds, onSelect }: SelectionBarProps): ReactNode {
  const styles = useStyles();
  const [asked, setAsked] = useState<{ action: SeveralAction; jobs: [Job, ...Job[]] }>();
  const selected = jobs.filter(({ id }) => selectedIds.has(id));
  const [first, ...others] = selected;
  const hasAll = !!first && selected.length === jobs.length;
  return (
    <Inline wrap role="group" aria-label="Selected jobs" style={styles.bar}>
      <Inline style={styles.count}>
        <IconButton label="Stop selecting" icon={X} onPress={() => onSelect(null)} />
        <Text variant="strong" aria-live="polite" style={styles.words}>
          {first ? `${selected.length.toLocaleString('en-US')} selected` : 'Choose jobs'}
        </Text>
        <Button
          compact
          variant="link"
          label={hasAll ? 'Select none' : 'Select all'}
          onPress={() => onSelect(new Set(hasAll ? [] : jobs.map(({ id }) => id)))}
        />
      </Inline>
      <Inline wrap gap="sm" style={styles.actions}>
        {ACTIONS.map((action) => (
          <Button
            key={action}
            compact
            variant={action === 'Cancel' ? 'danger' : 'secondary'}
            label={action === 'Cancel' ? 'Cancel jobs' : action}
            disabled={!first}
            onPress={() => first && setAsked({ action, jobs: [first, ...others] })}
            style={styles.actions}
          />
        ))}
      </Inline>
      {asked && (
        <SeveralSheet
          {...asked}
          onClose={() => setAsked(undefined)}
          onDone={() => onSelect(null)}
        />
      )}
    </Inline>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: {
    columnGap: space.lg,
    padding: space.sm,
    borderTopWidth: hairline,
    borderColor: colors.line,
    backgroundColor: colors.raised,
  },
  count: { flexGrow: 100, flexBasis: 280 },
  words: { flex: 1 },
  actions: { flexGrow: 1, flexShrink: 1 },
}));
