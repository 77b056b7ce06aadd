import { DAYS_BETWEEN_INVITES } from '@sbm/contract';
import { router } from 'expo-router';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { ActionButton } from '@/inbox';
import { SyncError, useBusiness, useMe, useSync } from '@/sync';
import { useAction, useAttempt, useConfirm, useToast } from '@/ui';

export function SendInviteAction({ contactId }: { contactId: string }): ReactNode {
  const { reviewUrl } = useBusiness();
  const isOwner = useMe().role === 'owner';
  const { call } = useSync();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const toast = useToast();
  const { run } = useAction<'invite'>();

  async function explain(): Promise<void> {
    const title = 'There is no review URL yet';
    if (!isOwner) return toast(`${title}. An owner can add it in Settings.`, { failure: true });
    const agreed = await confirm({
      title,
      message: 'An invite links to your review page on Google, Yelp or similar.',
      confirmLabel: 'Add review URL',
      cancelLabel: 'Not now',
    });
    if (agreed) router.navigate('/settings/reviews');
  }

  async function invite(again = false): Promise<void> {
    try {
      await call('inviteToReview', { contactId, again });
      toast('Review invite sent');
    } catch (error) {
      if (!(error instanceof SyncError) || error.code !== 'recently_invited') throw error;
      const agreed = await confirm({
        title: 'Send another review invite?',
        message: `${error.message} That was less than ${DAYS_BETWEEN_INVITES} days ago.`,
        confirmLabel: 'Send again',
      });
      if (agreed) await invite(true);
    }
  }

  return (
    <ActionButton
      label="Send review invite"
      caption="Review"
      icon={Star}
      onPress={() => run('invite', () => attempt(reviewUrl ? invite() : explain()))}
    />
  );
}
