import type { Message } from '@sbm/contract';
import { useMemo } from 'react';
import { useList, type ListView } from '@/sync';

interface ThreadMessages {
  /** Newest first. Its next page is the older one. */
  messages: ListView<Message>;
  /** What follows the hit, which is paged the other way. */
  newer: ListView<Message>;
}

/** A thread from its end or, given the position of a search hit, outwards from there. */
export function useMessages(conversationId: string, hitAt: number | undefined): ThreadMessages {
  const older = useList('listMessages', { conversationId, upTo: hitAt });
  const newer = useList('listMessages', hitAt ? { conversationId, after: hitAt } : null);
  const isOpening = !!hitAt && [older, newer].some(({ status }) => status === 'loading');
  const items = useMemo(
    () => (isOpening ? [] : [...newer.items].reverse().concat(older.items)),
    [isOpening, newer.items, older.items],
  );
  return { messages: { ...older, items, status: isOpening ? 'loading' : older.status }, newer };
}
