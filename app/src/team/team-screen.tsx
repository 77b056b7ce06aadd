import UserPlus from 'lucide-react-native/icons/user-plus';
import { useEffect, useState, type ReactNode } from 'react';
import { SettingsScreen } from '@/business';
import { useBusiness, useList, useMe, useTimeView, type ListView } from '@/sync';
import { Badge, Button, LoadingState, Notice, Section } from '@/ui';
import { InviteSheet } from './invite-sheet';
import { describeExpiry, isWaiting } from './invite-status';
import { LeaveBusiness } from './leave-business';
import { MemberSheet } from './member-sheet';
import { NewInviteSheet } from './new-invite-sheet';
import { PersonRow } from './person-row';
import { Places } from './places';

/** The places can be counted only from a whole list. */
function useEveryPage<Item>(list: ListView<Item>): ListView<Item> {
  const { hasMore, status, loadMore, items } = list;
  useEffect(() => {
    if (hasMore && status === 'ready') loadMore();
  }, [hasMore, status, loadMore, items.length]);
  return list;
}

export function TeamScreen(): ReactNode {
  const me = useMe();
  const { memberCount } = useBusiness();
  const view = useTimeView();
  const members = useEveryPage(useList('listMembers', {}));
  const invites = useEveryPage(useList('listInvites', {}));
  const [isInviting, setIsInviting] = useState(false);
  const [openId, setOpenId] = useState<string>();

  const isOwner = me.role === 'owner';
  const hasOtherOwner = members.items.some(({ id, role }) => role === 'owner' && id !== me.id);
  const byName = [...members.items].sort((a, b) => a.name.localeCompare(b.name));
  const openMember = members.items.find(({ id }) => id === openId);
  const openInvite = invites.items.find(({ id }) => id === openId);
  const error = members.error ?? invites.error;
  const close = (): void => setOpenId(undefined);

  function retry(): void {
    members.retry();
    invites.retry();
  }

  if (!error && [members.status, invites.status].includes('loading')) {
    return (
      <SettingsScreen title="Team">
        <LoadingState label="Loading the team" />
      </SettingsScreen>
    );
  }

  return (
    <SettingsScreen
      title="Team"
      action={
        isOwner && <Button label="Invite" icon={UserPlus} onPress={() => setIsInviting(true)} />
      }
    >
      {error ? (
        <Notice tone="danger" title="The whole team didn’t load" message={error.message}>
          <Button compact variant="quiet" label="Try again" onPress={retry} />
        </Notice>
      ) : (
        <Places
          members={memberCount}
          waiting={invites.items.filter((invite) => isWaiting(invite, view)).length}
        />
      )}
      {invites.items.length > 0 && (
        <Section title="Invites">
          {invites.items.map((invite) => (
            <PersonRow
              key={invite.id}
              name={invite.name ?? invite.email}
              detail={invite.name ? invite.email : describeExpiry(invite, view)}
              badge={
                isWaiting(invite, view) ? (
                  <Badge label="Waiting" tone="warning" />
                ) : (
                  <Badge label="Expired" />
                )
              }
              onPress={isOwner ? () => setOpenId(invite.id) : undefined}
            />
          ))}
        </Section>
      )}
      {members.items.length > 0 && (
        <Section title="Members">
          {byName.map(({ id, name, email, role }) => (
            <PersonRow
              key={id}
              name={name}
              detail={id === me.id ? `You · ${email}` : email}
              badge={role === 'owner' && <Badge label="Owner" />}
              onPress={isOwner ? () => setOpenId(id) : undefined}
            />
          ))}
        </Section>
      )}
      {!members.error && <LeaveBusiness isLastOwner={isOwner && !hasOtherOwner} />}
      {isOwner && isInviting && <NewInviteSheet onClose={() => setIsInviting(false)} />}
      {isOwner && openMember && <MemberSheet member={openMember} onClose={close} />}
      {isOwner && openInvite && <InviteSheet invite={openInvite} onClose={close} />}
    </SettingsScreen>
  );
}
