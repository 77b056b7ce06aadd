import { conversationKind, formatDayAndTime, type Message, type ReviewInvite } from '@sbm/contract';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SystemLine } from '@/inbox/thread/system-line';
import { useList, useStored, useSync, useTimeView } from '@/sync';
import { Button, Notice, space, useAction, useAttempt } from '@/ui';

const steps = [
  { route: 'cancelReviewInvite', label: 'Cancel', variant: 'quiet' },
  { route: 'sendReviewInviteNow', label: 'Send now', variant: 'secondary' },
] as const;

function WaitingInvite({ invite }: { invite: ReviewInvite }): ReactNode {
  const { id: reviewInviteId, waitsForJobId, sendAt, scheduledAt } = invite;
  const when = formatDayAndTime(sendAt ?? scheduledAt, useTimeView());
  const { call } = useSync();
  const attempt = useAttempt();
  const { run, running } = useAction<string>();
  return (
    <View role="group" aria-label="Review invite" style={styles.place}>
      <Notice
        icon={Star}
        title="Review invite waiting"
        message={waitsForJobId ? 'It goes after the job is completed.' : `Goes out: ${when}`}
      >
        {steps.map(({ route, ...button }) => (
          <Button
            key={route}
            compact
            {...button}
            busy={running === route}
            onPress={() => run(route, () => attempt(call(route, { reviewInviteId })))}
            style={styles.button}
          />
        ))}
      </Notice>
    </View>
  );
}

/** An automatic invite's line in the thread. Once it is sent or skipped, the line's words say so. */
export function InviteLine({ message }: { message: Message }): ReactNode {
  const contactId = useStored(conversationKind, message.conversationId)?.contactId;
  const invites = useList('listReviewInvites', contactId ? { contactId } : null).items;
  const invite = invites.find(({ id }) => id === message.subjectId);
  if (invite?.status === 'pending') return <WaitingInvite invite={invite} />;
  return <SystemLine message={message} />;
}

const styles = StyleSheet.create({
  place: { paddingBottom: space.md },
  button: { marginVertical: space.xs, marginLeft: space.xs },
});
