import type { Conversation, Member } from '@sbm/contract';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Flame from 'lucide-react-native/icons/flame';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactNode } from 'react';
import { useList, useMe } from '@/sync';
import { Avatar, Button, IconButton, PickerSheet, useIsDesk, useToast, type Option } from '@/ui';
import { ActionButton } from './action-bar';
import { useUpdate } from './use-update';

const NOBODY = 'nobody';

function assigneeOptions(me: Member, members: Member[]): Option[] {
  const colleagues = members
    .filter(({ id }) => id !== me.id)
    .sort((a, b) => a.name.localeCompare(b.name));
  return [
    { value: me.id, label: `${me.name} (you)`, name: me.name },
    { value: NOBODY, label: 'Unassigned', name: '' },
    ...colleagues.map(({ id, name }) => ({ value: id, label: name, name })),
  ].map(({ name, ...option }) => ({ ...option, leading: <Avatar name={name} size="small" /> }));
}

/** Assign and the Lead toggle. */
export function ConversationActions({ conversation }: { conversation: Conversation }): ReactNode {
  const { id, assigneeId, isLead } = conversation;
  const me = useMe();
  const members = useList('listMembers', {}).items;
  const update = useUpdate(id);
  const [assigning, setAssigning] = useState(false);

  function assign(choice: string): void {
    const chosenId = choice === NOBODY ? null : choice;
    if (chosenId !== assigneeId) void update({ assigneeId: chosenId }, { assigneeId });
  }

  return (
    <>
      <ActionButton
        label="Assign"
        icon={assigneeId ? UserCheck : UserPlus}
        onPress={() => setAssigning(true)}
      />
      <ActionButton
        label="Lead"
        icon={Flame}
        on={isLead}
        onPress={() => update({ isLead: !isLead }, { isLead })}
      />
      <PickerSheet
        title="Assign to"
        open={assigning}
        onClose={() => setAssigning(false)}
        options={assigneeOptions(me, members)}
        value={assigneeId ?? NOBODY}
        onChange={assign}
      />
    </>
  );
}

interface CloseButtonProps {
  conversation: Conversation;
  onClosed?: () => void;
}

/** Close, or Reopen. */
export function CloseButton({ conversation, onClosed }: CloseButtonProps): ReactNode {
  const { id, assigneeId, status, lastInboundId, lastReplyId, waitingSince } = conversation;
  const update = useUpdate(id);
  const toast = useToast();
  const isDesk = useIsDesk();

  async function close(): Promise<void> {
    if (!(await update({ status: 'closed' }, { status, assigneeId, lastInboundId }))) return;
    toast('Conversation closed', {
      action: {
        label: 'Undo',
        onPress: () =>
          update(
            { status: 'open', assigneeId, waitingSince: waitingSince ?? undefined },
            { status: 'closed', assigneeId: null, lastReplyId },
          ),
      },
    });
    onClosed?.();
  }

  async function reopen(): Promise<void> {
    if (!(await update({ status: 'open' }, { status }))) return;
    toast('Conversation reopened', {
      action: {
        label: 'Undo',
        onPress: () => update({ status: 'closed' }, { status: 'open', assigneeId, lastInboundId }),
      },
    });
  }

  const action =
    status === 'open'
      ? { label: 'Close', icon: Archive, onPress: close }
      : { label: 'Reopen', icon: ArchiveRestore, onPress: reopen };
  const spokenLabel = `${action.label} conversation`;
  return isDesk ? (
    <Button compact variant="quiet" spokenLabel={spokenLabel} {...action} />
  ) : (
    <IconButton spokenLabel={spokenLabel} {...action} />
  );
}
