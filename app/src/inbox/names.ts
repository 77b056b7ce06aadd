import { memberKind, nameOrNumber, type Conversation } from '@sbm/contract';
import { useMe, useStored } from '@/sync';

export function customerName({ contactName, contactPhone }: Conversation): string {
  return nameOrNumber(contactName, contactPhone);
}

/** `You`, a colleague's name, or nothing while the conversation is unassigned. */
export function useAssigneeName(
  { assigneeId }: Conversation,
  you: string = 'You',
): string | undefined {
  const me = useMe();
  const assignee = useStored(memberKind, assigneeId);
  return assigneeId === me.id ? you : assignee?.name;
}
