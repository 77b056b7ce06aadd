import { formatTime, type Message } from '@sbm/contract';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useBusiness, useMe } from '@/sync';
import { Column, Icon, Inline, makeStyles, radius, space, Text } from '@/ui';

/** As wide as the thread and yellow, so that nobody takes it for a text. */
export function NoteCard({ message }: { message: Message }): ReactNode {
  const { body, sentById, sentByName, createdAt, version } = message;
  const styles = useStyles();
  const { timeZone } = useBusiness();
  const writer = sentById === useMe().id ? 'You' : sentByName;
  return (
    <Column role="note" gap="xs" style={styles.card}>
      <Inline gap="xs">
        <Icon icon={Lock} color="warning" size={14} />
        <Text variant="caption" color="warning" style={styles.heading}>
          Team note · {writer} · {version > 0 ? formatTime(createdAt, timeZone) : 'Not shared yet'}
        </Text>
      </Inline>
      <Text selectable>{body}</Text>
    </Column>
  );
}

const useStyles = makeStyles((colors) => ({
  card: {
    marginBottom: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderLeftWidth: space.xs,
    borderRadius: radius.badge,
    borderColor: colors.warning,
    backgroundColor: colors.warningSoft,
  },
  heading: { flexShrink: 1 },
}));
