import {
  describeAttachments,
  formatRecent,
  shorten,
  unsentPicture,
  type Conversation,
  type TimeView,
} from '@sbm/contract';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Reply from 'lucide-react-native/icons/reply';
import UserCheck from 'lucide-react-native/icons/user-check';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useDraft } from '@/sync';
import { Avatar, Badge, Column, Icon, Inline, makeStyles, space, Text, tones } from '@/ui';
import { callMark } from '../call-mark';
import { customerName, useAssigneeName } from '../names';
import { useDraftPictureIds } from '../use-draft-picture-ids';
import { WaitBadge } from '../teamwork/waiting';

const DOT = 8;

// One element for good, so that typing the draft does not draw it again.
const DRAFT_BADGE = <Badge label="Draft" tone="warning" />;

function Preview({ conversation }: { conversation: Conversation }): ReactNode {
  const styles = useStyles();
  const { id, lastMessage, unreadCount } = conversation;
  const pictures = useDraftPictureIds(id).ids.map(unsentPicture);
  const draft = shorten(useDraft(id)[0], 140) || describeAttachments(pictures);
  const unread = unreadCount > 0;
  // What the customer wrote matters more than an older draft.
  const showsDraft = !!draft && !unread;
  const call = lastMessage?.callOutcome && callMark(lastMessage.direction, lastMessage.callOutcome);
  return (
    <Inline grow gap="xs">
      {showsDraft && DRAFT_BADGE}
      {!showsDraft && call && <Icon icon={call.icon} color={tones[call.tone].ink} size={14} />}
      {!showsDraft && !call && lastMessage?.direction === 'out' && !lastMessage.failed && (
        <View role="img" aria-label="Our text:">
          <Icon icon={Reply} size={14} />
        </View>
      )}
      <Text
        variant="small"
        color={unread ? 'text' : 'muted'}
        numberOfLines={1}
        style={styles.preview}
      >
        {showsDraft ? draft : lastMessage?.preview}
      </Text>
    </Inline>
  );
}

interface ConversationRowProps {
  conversation: Conversation;
  timeView: TimeView;
}

export const ConversationRow = memo(function ConversationRow({
  conversation,
  timeView,
}: ConversationRowProps): ReactNode {
  const styles = useStyles();
  const assignee = useAssigneeName(conversation);
  const { contactName, isLead, status, lastMessage, lastMessageAt, unreadCount } = conversation;
  const unread = unreadCount > 0;
  return (
    <Inline gap="md" style={styles.row}>
      {unread && <View role="img" aria-label="Unread" style={styles.dot} />}
      <Avatar name={contactName} />
      <Column grow gap="xxs">
        <Inline gap="sm">
          <Inline grow gap="sm">
            <Text numberOfLines={1} style={[styles.name, unread && styles.unreadName]}>
              {customerName(conversation)}
            </Text>
            {status === 'closed' ? (
              <Badge label={conversation.consent === 'blocked' ? 'Blocked' : 'Closed'} />
            ) : (
              isLead && <Badge label="Lead" tone="accent" />
            )}
          </Inline>
          {conversation.waitingSince ? (
            <WaitBadge since={conversation.waitingSince} now={timeView.now} />
          ) : (
            <Text variant="caption" color={unread ? 'text' : 'muted'}>
              {lastMessageAt && formatRecent(lastMessageAt, timeView)}
            </Text>
          )}
        </Inline>
        <Inline gap="sm">
          {lastMessage?.failed && <Badge label="Failed" tone="danger" icon={CircleAlert} />}
          <Preview conversation={conversation} />
          {!!assignee && (
            <Inline role="img" aria-label={`Assigned to ${assignee}`} gap="xs">
              <Icon icon={UserCheck} size={14} />
              <Text variant="caption" color="muted" numberOfLines={1} style={styles.assignee}>
                {assignee.split(' ')[0]}
              </Text>
            </Inline>
          )}
        </Inline>
      </Column>
    </Inline>
  );
});

const useStyles = makeStyles((colors) => ({
  row: { paddingHorizontal: space.lg, paddingVertical: space.md },
  dot: {
    position: 'absolute',
    left: (space.lg - DOT) / 2,
    width: DOT,
    height: DOT,
    borderRadius: DOT / 2,
    backgroundColor: colors.accent,
  },
  name: { flexShrink: 1, fontWeight: '500' },
  unreadName: { fontWeight: '700' },
  // As tall as a badge, so that a row keeps its height when one appears.
  preview: { flex: 1, lineHeight: 20 },
  assignee: { maxWidth: 72 },
}));
