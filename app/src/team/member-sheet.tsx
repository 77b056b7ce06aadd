import type { Member } from '@sbm/contract';
import KeyRound from 'lucide-react-native/icons/key-round';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactNode } from 'react';
import { NeedsConnection } from '@/business';
import { useMe, useSync } from '@/sync';
import { Button, Column, Notice, Sheet, Text, useAction, useConfirm, useToast } from '@/ui';
import { roles } from './roles';

/** What an owner can do about one member. */
export function MemberSheet({
  member,
  onClose,
}: {
  member: Member;
  onClose: () => void;
}): ReactNode {
  const { call } = useSync();
  const confirm = useConfirm();
  const toast = useToast();
  const { run, running, failure } = useAction<'role' | 'remove'>();
  const { id: memberId, name } = member;
  const isMe = useMe().id === memberId;
  const role = member.role === 'owner' ? 'member' : 'owner';
  const newRole = roles[role].withArticle;

  async function changeRole(): Promise<void> {
    const agreed = await confirm({
      title: `Make ${isMe ? 'yourself' : name} ${newRole}?`,
      message:
        role === 'owner'
          ? 'Owners change the business settings, and can remove anyone, including you.'
          : `Members cannot manage the team or the business. Invites that ${isMe ? 'you' : 'they'} sent will be revoked.`,
      confirmLabel: 'Change role',
    });
    if (!agreed || !(await run('role', () => call('changeRole', { memberId, role })))) return;
    onClose();
    toast(`${isMe ? 'You are' : `${name} is`} now ${newRole}`);
  }

  async function remove(): Promise<void> {
    const agreed = await confirm({
      title: `Remove ${name}?`,
      message:
        'They are signed out at once, and their conversations become unassigned. The texts they sent stay.',
      confirmLabel: 'Remove',
      danger: true,
    });
    if (!agreed || !(await run('remove', () => call('removeMember', { memberId })))) return;
    onClose();
    toast(`${name} was removed`);
  }

  return (
    <Sheet title={name} onClose={onClose}>
      <Column gap="xxs">
        <Text selectable>{member.email}</Text>
        <Text
          variant="small"
          color="muted"
        >{`${roles[member.role].label}. ${roles[member.role].detail}`}</Text>
      </Column>
      {failure ? (
        <Notice tone="danger" message={failure} />
      ) : (
        <NeedsConnection to="change the team" />
      )}
      <Column gap="sm">
        <Button
          label={`Make ${role}`}
          icon={KeyRound}
          variant="secondary"
          busy={running === 'role'}
          onPress={changeRole}
        />
        {!isMe && (
          <Button
            label="Remove from team"
            icon={UserMinus}
            variant="danger"
            busy={running === 'remove'}
            onPress={remove}
          />
        )}
      </Column>
    </Sheet>
  );
}
