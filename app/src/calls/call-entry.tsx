import { conversationKind, formatCallLength, formatTime, type Message } from '@sbm/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { callMark } from '@/inbox/call-mark';
import { useMe, useStored, useTimeView } from '@/sync';
import { Column, Icon, Inline, makeStyles, radius, space, Text, tones, useColors } from '@/ui';
import { CallButton } from './call-buttons';
import { VoicemailPlayer } from './voicemail-player';

function describe(call: Message, isMine: boolean): [title: string, detail?: string] {
  const name = call.sentByName ?? 'A colleague';
  const who = isMine ? 'You' : name;
  switch (call.callOutcome) {
    case 'ringing':
      if (call.direction === 'in') return ['Incoming call', 'Ringing'];
      return isMine ? ['Ringing your phone', 'Pick up and press 1'] : [`${name} is calling`];
    case 'missed':
      return ['Missed call'];
    case 'voicemail':
      return ['Voicemail', 'Missed call'];
    case 'no_answer':
      return [`${who} called`, 'No answer'];
    case 'not_placed':
      return ['Call not placed', `${who} began it, but the customer’s phone never rang`];
    default:
      return call.direction === 'in' ? ['Incoming call', `${who} answered`] : [`${who} called`];
  }
}

/** A call in the thread, on the side of whoever made it. */
export function CallEntry({ message }: { message: Message }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { timeZone } = useTimeView();
  const conversation = useStored(conversationKind, message.conversationId);
  const [title, detail] = describe(message, message.sentById === useMe().id);
  const {
    id,
    direction,
    callOutcome,
    callDurationSec: seconds,
    attachments: [recording],
  } = message;
  const { icon, tone } = callMark(direction, callOutcome ?? 'answered');
  const facts = [detail, !recording && seconds !== null && formatCallLength(seconds)].filter(
    Boolean,
  );
  const awaitsUs =
    conversation?.waitingSince && conversation.lastInboundId === id && callOutcome !== 'ringing';

  return (
    <Column gap="xs" align={direction === 'out' ? 'flex-end' : 'flex-start'} style={styles.entry}>
      <Column gap="sm" style={[styles.card, recording && styles.wide]}>
        <Inline gap="md">
          <View style={[styles.mark, { backgroundColor: colors[tones[tone].ground] }]}>
            <Icon icon={icon} color={tones[tone].ink} />
          </View>
          <View style={styles.words}>
            <Text variant="strong">{title}</Text>
            {facts.length > 0 && (
              <Text variant="small" color="muted">
                {facts.join(' · ')}
              </Text>
            )}
          </View>
        </Inline>
        {recording && <VoicemailPlayer recording={recording} seconds={seconds ?? 0} />}
        {!!awaitsUs && <CallButton label="Call back" customer={conversation} />}
      </Column>
      <Text variant="caption" color="muted">
        {formatTime(message.createdAt, timeZone)}
      </Text>
    </Column>
  );
}

const useStyles = makeStyles((colors) => ({
  entry: { paddingBottom: space.md },
  card: {
    maxWidth: '88%',
    padding: space.sm,
    borderRadius: radius.bubble,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.raised,
  },
  wide: { width: 320 },
  mark: { padding: space.md, borderRadius: radius.control },
  words: { flexShrink: 1, paddingRight: space.sm },
}));
