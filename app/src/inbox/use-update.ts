import type { Conversation, ConversationChanges } from '@sbm/contract';
import { useSync } from '@/sync';
import { useAttempt } from '@/ui';

type Update = (changes: ConversationChanges, seen: Partial<Conversation>) => Promise<boolean>;

export function useUpdate(conversationId: string): Update {
  const sync = useSync();
  const attempt = useAttempt();
  return (changes, seen) =>
    attempt(sync.enqueue('updateConversation', { conversationId, ...changes, seen }));
}
