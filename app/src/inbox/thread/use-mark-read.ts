import type { Conversation } from '@sbm/contract';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useIsInFront } from '@/device';
import { useSync } from '@/sync';
import { useAttempt } from '@/ui';

/** Reading clears the dot for the whole team, so it counts only while someone can see the text. */
export function useMarkRead(
  { id, lastInboundId, unreadCount }: Conversation,
  inView: boolean,
): void {
  const sync = useSync();
  const attempt = useAttempt();
  const isFocused = useIsFocused();
  const isInFront = useIsInFront();
  const messageId = unreadCount > 0 && inView && isFocused && isInFront ? lastInboundId : null;
  useEffect(() => {
    if (messageId) void attempt(sync.enqueue('markRead', { conversationId: id, messageId }));
  }, [sync, attempt, id, messageId]);
}
