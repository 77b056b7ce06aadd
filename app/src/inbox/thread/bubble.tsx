import type { Message, TimeView } from '@sbm/contract';
import { Link } from 'expo-router';
import { memo, type ComponentType, type ReactNode } from 'react';
import { View } from 'react-native';
import { useRefusal } from '@/sync';
import { Column, makeStyles, radius, space, Text } from '@/ui';
import { Attachments } from './attachments';
import { splitAtLinks } from './links';
import { MessageStatus } from './message-status';
import { isAutomatic, TextOrigin } from './text-origin';

interface BubbleProps {
  message: Message;
  endsGroup: boolean;
  Tag: ComponentType<{ message: Message }> | undefined;
  timeView: TimeView;
}

export const Bubble = memo(function Bubble({
  message,
  endsGroup,
  Tag,
  timeView,
}: BubbleProps): ReactNode {
  const styles = useStyles();
  const refusal = useRefusal(message.id)?.message;
  const isOurs = message.direction === 'out';
  const isHeld = message.status === 'queued' && !!message.sendAt;
  const stuck = !!refusal || isHeld || message.status === 'failed' || message.status === 'skipped';
  const automatic = isAutomatic(message);
  const hasFiles = message.attachments.length > 0;
  const look = isOurs ? 'ours' : 'theirs';
  return (
    <Column
      gap="xs"
      align={isOurs ? 'flex-end' : 'flex-start'}
      style={endsGroup ? styles.last : styles.grouped}
    >
      {automatic && <TextOrigin message={message} />}
      {hasFiles && <Attachments message={message} timeView={timeView} />}
      {(!hasFiles || !!message.body.trim()) && (
        <View
          style={[
            styles.bubble,
            styles[look],
            endsGroup && styles[`${look}Tail`],
            automatic && styles.automatic,
            stuck && styles.stuck,
          ]}
        >
          {message.body.trim() ? (
            <Text selectable color={isOurs && !stuck && !automatic ? 'onGraphite' : 'text'}>
              {splitAtLinks(message.body).map(({ text, href }, index) =>
                href ? (
                  <Link
                    key={index}
                    href={href}
                    target="_blank"
                    rel="noopener noreferrer"
                    style={[styles.link, !isOurs && styles.theirLink]}
                  >
                    {text}
                  </Link>
                ) : (
                  text
                ),
              )}
            </Text>
          ) : (
            <Text color="muted" style={styles.empty}>
              Empty text
            </Text>
          )}
        </View>
      )}
      {Tag && <Tag key={message.id} message={message} />}
      {endsGroup && <MessageStatus message={message} refusal={refusal} timeView={timeView} />}
    </Column>
  );
});

const useStyles = makeStyles((colors) => ({
  grouped: { paddingBottom: space.xxs },
  last: { paddingBottom: space.md },
  bubble: {
    maxWidth: '82%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.bubble,
    borderWidth: 1,
  },
  theirs: { backgroundColor: colors.raised, borderColor: colors.line },
  ours: { backgroundColor: colors.graphite, borderColor: colors.graphite },
  theirsTail: { borderBottomLeftRadius: space.xxs },
  oursTail: { borderBottomRightRadius: space.xxs },
  automatic: { backgroundColor: colors.selected, borderColor: colors.line },
  stuck: { backgroundColor: colors.background, borderColor: colors.outline, borderStyle: 'dashed' },
  link: { textDecorationLine: 'underline' },
  theirLink: { color: colors.accent },
  empty: { fontStyle: 'italic' },
}));
