import {
  COLLEAGUE_REPLIED,
  formatDayAndTime,
  formatTime,
  type Message,
  type TextStatus,
  type TimeView,
} from '@sbm/contract';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useMe, useRefusal } from '@/sync';
import { Column, Icon, Inline, Text, type ColorName, type Glyph } from '@/ui';
import { isScheduled, ScheduledActions } from '../teamwork/scheduled-actions';
import { RefusedTextActions, RetryButton } from './unsent-actions';

type Stage = TextStatus | 'refused' | 'held' | 'scheduled';

const looks: Record<Stage, { label: string; icon: Glyph; color: ColorName }> = {
  queued: { label: 'Queued', icon: Clock, color: 'warning' },
  scheduled: { label: 'Scheduled', icon: Clock, color: 'warning' },
  held: { label: 'Held', icon: CirclePause, color: 'warning' },
  sent: { label: 'Sent', icon: Check, color: 'muted' },
  delivered: { label: 'Delivered', icon: CheckCheck, color: 'muted' },
  failed: { label: 'Failed', icon: CircleAlert, color: 'danger' },
  refused: { label: 'Not sent', icon: CircleAlert, color: 'danger' },
  skipped: { label: 'Not sent', icon: Ban, color: 'muted' },
};

function explanation({ status, reason, sendAt }: Message, timeView: TimeView): string | null {
  if (status === 'queued' && sendAt && Date.parse(sendAt) > timeView.now) {
    return `Will go out: ${formatDayAndTime(sendAt, timeView)}`;
  }
  return status === 'failed' || status === 'skipped' ? reason : null;
}

interface MessageStatusProps {
  message: Message;
  refusal: string | undefined;
  timeView: TimeView;
}

/** Who sent a text and when, how far it got, and what can be done if it is stuck. */
export function MessageStatus({ message, refusal, timeView }: MessageStatusProps): ReactNode {
  const me = useMe();
  const isHeld = useRefusal(message.id)?.code === COLLEAGUE_REPLIED;
  const time = formatTime(message.createdAt, timeView.timeZone);
  if (message.status === 'received') {
    return (
      <Text variant="caption" color="muted">
        {time}
      </Text>
    );
  }

  const sender = message.sentById === me.id ? 'You' : (message.sentByName ?? 'Automatic');
  const stopped = isHeld ? 'held' : 'refused';
  const progress = isScheduled(message) ? 'scheduled' : message.status;
  const { label, icon, color } = looks[refusal ? stopped : progress];
  const why = refusal ?? explanation(message, timeView);
  return (
    <Column gap="xs" align="flex-end" style={styles.status}>
      <Inline gap="xs" style={styles.line}>
        <Text variant="caption" color="muted" numberOfLines={1} style={styles.sender}>
          {sender}
        </Text>
        <Inline gap="xs">
          <Text variant="caption" color="muted">
            · {time} ·
          </Text>
          <Icon icon={icon} color={color} size={14} />
          <Text variant="caption" color={color}>
            {label}
          </Text>
        </Inline>
      </Inline>
      {!!why && (
        <Text variant="small" color={color} align="right">
          {why}
        </Text>
      )}
      {!!refusal && <RefusedTextActions message={message} isHeld={isHeld} />}
      {isScheduled(message) && <ScheduledActions message={message} />}
      {message.status === 'failed' && <RetryButton message={message} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  status: { maxWidth: '90%' },
  line: { maxWidth: '100%' },
  sender: { flexShrink: 1 },
});
