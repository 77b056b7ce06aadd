import { routes, type WaitingInvite } from '@sbm/contract';
import { useState, type ReactNode } from 'react';
import { useSync } from '@/sync';
import { roles } from '@/team';
import {
  Button,
  Column,
  FormText,
  keyboards,
  Picker,
  useAttempt,
  useConfirm,
  useForm,
  useSubmit,
} from '@/ui';
import { EntryScreen } from './entry-screen';
import { SignedInAs } from './signed-in-as';

const ownName = routes.acceptInvite.input.pick({ name: true });

function Answer({ invite }: { invite: WaitingInvite }): ReactNode {
  const { call } = useSync();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const form = useForm(ownName, { name: invite.name ?? '' });
  // An invite that was revoked meanwhile leaves the screen, so refusals go in a toast.
  const { submit, busy } = useSubmit(form, ({ name }) =>
    attempt(call('acceptInvite', { inviteId: invite.id, name })),
  );

  async function decline(): Promise<void> {
    const agreed = await confirm({
      title: 'Decline this invite?',
      message: `You can then create a business of your own. To join ${invite.businessName} later, you would need a new invite.`,
      confirmLabel: 'Decline',
      danger: true,
    });
    if (agreed) await attempt(call('declineInvite', { inviteId: invite.id }));
  }

  return (
    <>
      <FormText
        form={form}
        name="name"
        label="Your name"
        hint="Your team sees it beside the texts you send."
        autoComplete="name"
        onSubmitEditing={submit}
        {...keyboards.name}
      />
      <Column gap="sm">
        <Button label="Join" busy={busy} onPress={submit} />
        <Button label="Decline invite" variant="secondary" onPress={decline} />
      </Column>
    </>
  );
}

export function JoinBusiness({ invites }: { invites: WaitingInvite[] }): ReactNode {
  const [chosenId, setChosenId] = useState<string>();
  const invite = invites.find(({ id }) => id === chosenId) ?? invites[0];
  if (!invite) return null;
  return (
    <EntryScreen
      title={`Join ${invite.businessName}?`}
      message={`${invite.invitedByName} invited you as ${roles[invite.role].withArticle}.`}
    >
      {invites.length > 1 && (
        <Picker
          label="Business"
          hint={`${invites.length} businesses invited you. You can belong to one.`}
          options={invites.map(({ id, businessName, invitedByName }) => ({
            value: id,
            label: businessName,
            detail: `From ${invitedByName}`,
          }))}
          value={invite.id}
          onChange={setChosenId}
        />
      )}
      <Answer key={invite.id} invite={invite} />
      <SignedInAs />
    </EntryScreen>
  );
}
