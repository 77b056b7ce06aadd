import type { Conversation, InboxFilter, MessageHit } from '@sbm/contract';
import { useState } from 'react';
import { useList, useQuery } from '@/sync';
import { useDebounced, type Paged } from '@/ui';

export type InboxItem = Conversation | MessageHit;

export function isHit(item: InboxItem): item is MessageHit {
  return 'position' in item;
}

function useMessageHits(typed: string): Paged<MessageHit> {
  const q = useDebounced(typed) === typed ? typed : '';
  const [kept, setKept] = useState<{ q: string; items: MessageHit[]; cursor: string }>();
  if (kept && kept.q !== q) setKept(undefined);
  const page = useQuery('searchMessages', q ? { q, cursor: kept?.cursor } : null);
  const items = [...(kept?.items ?? []), ...(page.data?.items ?? [])];
  const cursor = page.data?.nextCursor;
  const progress = page.data ? 'ready' : 'loading';
  return {
    items,
    status: page.error ? 'error' : progress,
    error: page.error,
    hasMore: cursor !== null,
    loadMore: () => cursor && setKept({ q, items, cursor }),
    retry: page.refetch,
  };
}

/** A filter's conversations or, for a search, those that match and then the messages that do. */
export function useInboxItems(filter: InboxFilter, q: string): Paged<InboxItem> {
  const conversations = useList('listConversations', q ? { q } : { filter });
  const hits = useMessageHits(q);
  if (!q || conversations.status !== 'ready' || conversations.hasMore) return conversations;
  return { ...hits, items: [...conversations.items, ...hits.items] };
}
