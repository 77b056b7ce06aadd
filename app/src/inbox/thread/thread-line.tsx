import type { Message, TimeView } from '@sbm/contract';
import type { ComponentType, ReactNode } from 'react';
import { View } from 'react-native';
import { Column, Divider, Inline, makeStyles, space, Text } from '@/ui';
import { NoteCard } from '../teamwork/note-card';
import { Bubble } from './bubble';
import { SystemLine } from './system-line';
import type { ThreadRow } from './thread-rows';

type MessageView = ComponentType<{ message: Message }>;

/** By topic, or else by channel: `Line` draws what is no text, and `Tag` stands under a text. */
export type TopicViews = Record<string, { Line?: MessageView; Tag?: MessageView }>;

interface ThreadLineProps {
  row: ThreadRow;
  /** A search opened the thread here. */
  isHit: boolean;
  topics: TopicViews | undefined;
  timeView: TimeView;
}

function DayDivider({ day }: { day: string }): ReactNode {
  const line = (
    <Column grow>
      <Divider />
    </Column>
  );
  return (
    <Inline gap="md" style={{ paddingVertical: space.md }}>
      {line}
      <Text role="heading" aria-level={2} variant="caption" color="muted">
        {day}
      </Text>
      {line}
    </Inline>
  );
}

function contentOf({ row, isHit, topics, timeView }: ThreadLineProps): ReactNode {
  if (row.type === 'day') return <DayDivider day={row.day} />;
  if (row.message.channel === 'note') return <NoteCard message={row.message} />;
  const { Line = SystemLine, Tag } = topics?.[row.message.topic ?? row.message.channel] ?? {};
  if (row.type === 'system') return <Line key={row.id} message={row.message} />;
  return (
    <Bubble
      message={row.message}
      endsGroup={row.endsGroup || isHit}
      Tag={Tag}
      timeView={timeView}
    />
  );
}

export function ThreadLine(props: ThreadLineProps): ReactNode {
  const styles = useStyles();
  return (
    <View aria-current={props.isHit} style={[styles.row, props.isHit && styles.hit]}>
      {contentOf(props)}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { width: '100%', maxWidth: 800, alignSelf: 'center', paddingHorizontal: space.lg },
  hit: { paddingTop: space.sm, marginBottom: space.sm, backgroundColor: colors.accentSoft },
}));
