import type { Conversation, ConversationChanges, Member } from '@sbm/contract';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Flame from 'lucide-react-native/icons/flame';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactNode } from 'react';
import { useList, useMe, useSync } from '@/sync';
import { Avatar, PickerSheet, useAttempt, useToast, type Option } from '@/ui';
import { ActionButton } from './action-bar';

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

interface ConversationActionsProps {
  conversation: Conversation;
  onClosed?: () => void;
}

/** Assign, the Lead toggle, and Close or Reopen. */
export function ConversationActions({
  conversation,
  onClosed,
}: ConversationActionsProps): ReactNode {
  const { id, assigneeId, isLead, status, lastInboundId } = conversation;
  const me = useMe();
  const members = useList('listMembers', {}).items;
  const sync = useSync();
  const attempt = useAttempt();
  const toast = useToast();
  const [assigning, setAssigning] = useState(false);

  function update(changes: ConversationChanges, seen: Partial<Conversation>): Promise<boolean> {
    return attempt(sync.enqueue('updateConversation', { conversationId: id, ...changes, seen }));
  }

  function assign(choice: string): void {
    const chosenId = choice === NOBODY ? null : choice;
    if (chosenId !== assigneeId) void update({ assigneeId: chosenId }, { assigneeId });
  }

  async function close(): Promise<void> {
    if (!(await update({ status: 'closed' }, { status, assigneeId, lastInboundId }))) return;
    toast('Conversation closed', {
      action: {
        label: 'Undo',
        onPress: () =>
          update({ status: 'open', assigneeId }, { status: 'closed', assigneeId: null }),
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
      {status === 'open' ? (
        <ActionButton label="Close" icon={Archive} onPress={close} />
      ) : (
        <ActionButton label="Reopen" icon={ArchiveRestore} onPress={reopen} />
      )}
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
