import type { Invite } from '@sbm/contract';
import MailX from 'lucide-react-native/icons/mail-x';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { NeedsConnection } from '@/business';
import { useSync, useTimeView } from '@/sync';
import { Button, Column, Notice, Sheet, Text, useAction, useConfirm, useToast } from '@/ui';
import { describeExpiry } from './invite-status';
import { roles } from './roles';

export function InviteSheet({
  invite,
  onClose,
}: {
  invite: Invite;
  onClose: () => void;
}): ReactNode {
  const { call } = useSync();
  const view = useTimeView();
  const confirm = useConfirm();
  const toast = useToast();
  const { run, running, failure } = useAction<'resend' | 'revoke'>();
  const { id: inviteId, email } = invite;

  async function resend(): Promise<void> {
    if (!(await run('resend', () => call('resendInvite', { inviteId })))) return;
    onClose();
    toast(`New code sent to ${email}`);
  }

  async function revoke(): Promise<void> {
    const agreed = await confirm({
      title: 'Revoke this invite?',
      message: `${email} will not be able to join with it.`,
      confirmLabel: 'Revoke',
      danger: true,
    });
    if (!agreed || !(await run('revoke', () => call('revokeInvite', { inviteId })))) return;
    onClose();
    toast('Invite revoked');
  }

  return (
    <Sheet title={invite.name ?? 'Invite'} onClose={onClose}>
      <Column gap="xxs">
        <Text selectable>{email}</Text>
        <Text variant="small" color="muted">
          {`Invited as ${roles[invite.role].withArticle}. ${describeExpiry(invite, view)}.`}
        </Text>
      </Column>
      {failure ? (
        <Notice tone="danger" message={failure} />
      ) : (
        <NeedsConnection to="change an invite" />
      )}
      <Column gap="sm">
        <Button
          label="Resend invite"
          icon={Send}
          variant="secondary"
          busy={running === 'resend'}
          onPress={resend}
        />
        <Button
          label="Revoke invite"
          icon={MailX}
          variant="danger"
          busy={running === 'revoke'}
          onPress={revoke}
        />
      </Column>
    </Sheet>
  );
}
