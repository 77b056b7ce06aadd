import type { InboxFilter } from '@sbm/contract';
import { useCallback, type ReactNode } from 'react';
import { useList, useTimeView } from '@/sync';
import { FLOATING_BUTTON_ROOM, FrameLater, List, useIsDesk } from '@/ui';
import { HitRow } from '../search/hit-row';
import { isHit, useInboxItems, type InboxItem } from '../search/use-inbox-items';
import { ConversationRow } from './conversation-row';
import { EmptyInbox } from './empty-inbox';

interface ConversationListProps {
  filter: InboxFilter;
  /** What is searched for. */
  q: string;
  openId: string | undefined;
  openAt: string | undefined;
  onOpen: (id: string, at?: string) => void;
}

/** Apart from its screen, so that a change to one conversation draws only that row again. */
export function ConversationList({
  filter,
  q,
  openId,
  openAt,
  onOpen,
}: ConversationListProps): ReactNode {
  const isDesk = useIsDesk();
  const timeView = useTimeView();
  const listed = useInboxItems(filter, q);
  const hits = q ? listed.items.filter(isHit) : [];
  const openHit = hits.find(({ position }) => String(position) === openAt);
  // Rows find their assignee's name in the store.
  useList('listMembers', {});

  function headingOf(item: InboxItem): string | undefined {
    if (item === hits[0]) return 'In texts and notes';
    return item === listed.items[0] ? 'By name or number' : undefined;
  }

  const renderItem = useCallback(
    (item: InboxItem) =>
      isHit(item) ? (
        <HitRow hit={item} query={q} timeView={timeView} />
      ) : (
        <ConversationRow conversation={item} timeView={timeView} />
      ),
    [q, timeView],
  );

  return (
    // The thread that was opened, or the text that was sent, is drawn before its row.
    <FrameLater key={`${filter} ${q}`}>
      <List
        label="Conversations"
        list={listed}
        selectedId={openHit?.id ?? openId}
        headingOf={q ? headingOf : undefined}
        onOpen={(item) =>
          isHit(item) ? onOpen(item.conversationId, String(item.position)) : onOpen(item.id)
        }
        renderItem={renderItem}
        empty={<EmptyInbox filter={filter} searched={!!q} />}
        endRoom={isDesk ? 0 : FLOATING_BUTTON_ROOM}
      />
    </FrameLater>
  );
}
