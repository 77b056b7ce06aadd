import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useConnection } from '@/sync';
import {
  Button,
  floatingShadow,
  Inline,
  makeStyles,
  messageOf,
  Notice,
  radius,
  space,
  Text,
  useColors,
} from '@/ui';
import type { JobsView } from '../use-jobs';

/** The calendar stays in use, with whatever jobs this device has. */
export function LoadFailure({ jobs }: { jobs: JobsView }): ReactNode {
  const isOffline = useConnection() === 'offline';
  if (jobs.status !== 'error') return null;
  if (isOffline)
    return <Notice banner message="Jobs may be missing from this week until you reconnect." />;
  return (
    <Notice banner tone="danger" title="This week didn’t load" message={messageOf(jobs.error)}>
      <Button compact variant="quiet" label="Try again" onPress={jobs.retry} />
    </Notice>
  );
}

/** Floats over the grid, which can be pressed through it. */
export function CalendarNote({ words, isBusy }: { words: string; isBusy?: boolean }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.layer}>
      <Inline gap="sm" padding="md" style={styles.note}>
        {isBusy && <ActivityIndicator aria-hidden color={colors.muted} />}
        <Text variant="small" color="muted" style={styles.words}>
          {words}
        </Text>
      </Inline>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  layer: {
    position: 'absolute',
    inset: space.lg,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  note: {
    maxWidth: '100%',
    borderRadius: radius.control,
    backgroundColor: colors.raised,
    boxShadow: floatingShadow,
  },
  words: { flexShrink: 1 },
}));
