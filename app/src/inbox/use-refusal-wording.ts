import {
  conversationKind,
  conversationPath,
  shorten,
  type ConversationChanges,
} from '@sbm/contract';
import { useStored, type Write } from '@/sync';
import { customerName } from './names';

export interface RefusalWording {
  title: string;
  /** The screen that shows the write in place, with its own ways to mend it. */
  path?: string;
}

function undone({ status, assigneeId }: ConversationChanges): string {
  if (status) return status === 'closed' ? 'closed' : 'reopened';
  if (assigneeId !== undefined) return assigneeId ? 'assigned' : 'unassigned';
  return 'changed';
}

/** Says what a refused write of the inbox was for. Nothing, for another feature's write. */
export function useRefusalWording(write: Write): RefusalWording | undefined {
  const id = 'conversationId' in write.input ? write.input.conversationId : undefined;
  const conversation = useStored(conversationKind, id);
  const name = conversation ? customerName(conversation) : 'a customer';

  if (write.route === 'updateConversation') {
    if (write.input.waitingSince === null && write.refusal?.code === 'stale')
      return { title: `There is a newer text from ${name}` };
    return { title: `The conversation with ${name} was not ${undone(write.input)}` };
  }
  if (write.route === 'addNote')
    return { title: `Your note “${shorten(write.input.body, 60)}” was not saved` };
  if (write.route === 'retryMessage') return { title: 'Your text was not sent again' };
  if (write.route !== 'sendMessage') return undefined;
  return write.refusal?.status === 404
    ? { title: `Your text “${shorten(write.input.body, 60)}” was not sent` }
    : {
        title: `Your text to ${name} was not sent`,
        path: conversationPath(write.input.conversationId),
      };
}
