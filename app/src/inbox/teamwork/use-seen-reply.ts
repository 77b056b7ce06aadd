import { SECOND, type Conversation } from '@sbm/contract';
import { useState } from 'react';
import { useConnection } from '@/sync';
import { useDebounced } from '@/ui';

/** Whoever is typing has their eyes on the keys. */
const TIME_TO_NOTICE = 3 * SECOND;

/** The `seen` of a reply, by which the server holds it. Nothing offline, where a text always goes. */
export function useSeenReply(
  { lastReplyId }: Conversation,
  isWriting: boolean,
): Pick<Conversation, 'lastReplyId'> | undefined {
  const isNoticed = useDebounced(lastReplyId, TIME_TO_NOTICE) === lastReplyId || !isWriting;
  const [seenId, setSeenId] = useState(lastReplyId);
  if (isNoticed && seenId !== lastReplyId) setSeenId(lastReplyId);
  return useConnection() === 'online' ? { lastReplyId: seenId } : undefined;
}
