import { conversationPath, formatPhone, inboxFilter, type InboxFilter } from '@sbm/contract';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useState, type ReactNode } from 'react';
import { useBusiness, useList, useQuery, useTimeView } from '@/sync';
import {
  Button,
  Column,
  CountedFilters,
  Divider,
  EmptyState,
  FLOATING_BUTTON_ROOM,
  FloatingButton,
  List,
  Screen,
  SearchField,
  space,
  useIsDesk,
} from '@/ui';
import { BusinessNumberButton } from './business-number';
import { ConversationRow } from './conversation-row';
import { EmptyInbox } from './empty-inbox';
import { filterInAddress, filters, withFilter } from './filters';
import { NewTextSheet } from './new-text-sheet';

function Filters({ filter }: { filter: InboxFilter }): ReactNode {
  const counts = useQuery('countConversations', {}).data;
  return (
    <CountedFilters
      label="Filters"
      value={filter}
      onChange={(chosen) => router.setParams({ filter: chosen === 'all' ? undefined : chosen })}
      options={inboxFilter.options.map((value) => ({
        value,
        label: filters[value].label,
        ...(value === 'closed' ? { icon: Archive } : { count: counts?.[value] }),
      }))}
    />
  );
}

interface InboxScreenProps {
  /** As the address gives it. */
  filter?: string;
  /** The conversation that stands beside the list at a desk. */
  openId?: string;
}

export function InboxScreen({ filter: asked, openId }: InboxScreenProps): ReactNode {
  const isDesk = useIsDesk();
  const timeView = useTimeView();
  const [search, setSearch] = useState('');
  const [writing, setWriting] = useState(false);
  const filter = filterInAddress(asked);
  const q = search.trim();
  const conversations = useList('listConversations', q ? { q } : { filter });
  // Rows find their assignee's name in the store.
  useList('listMembers', {});

  function open(id: string): void {
    const address = withFilter(conversationPath(id), filter);
    if (!openId) router.navigate(address);
    else if (id !== openId) router.replace(address);
  }

  const newText = { label: 'New text', icon: SquarePen, onPress: () => setWriting(true) };
  return (
    <Screen
      seamless
      title="Inbox"
      actions={
        isDesk ? (
          <Button compact {...newText} style={{ marginRight: space.sm }} />
        ) : (
          <BusinessNumberButton />
        )
      }
    >
      <Column gap="sm" style={{ paddingHorizontal: space.lg, paddingBottom: space.sm }}>
        <SearchField label="Search by name or number" value={search} onChangeText={setSearch} />
        {!q && <Filters filter={filter} />}
      </Column>
      <Divider />
      <List
        key={`${filter} ${q}`}
        label="Conversations"
        list={conversations}
        selectedId={openId}
        onOpen={({ id }) => open(id)}
        renderItem={(conversation) => (
          <ConversationRow conversation={conversation} timeView={timeView} />
        )}
        empty={<EmptyInbox filter={filter} searched={!!q} />}
        endRoom={isDesk ? 0 : FLOATING_BUTTON_ROOM}
      />
      {!isDesk && <FloatingButton {...newText} />}
      {writing && <NewTextSheet onOpened={open} onClose={() => setWriting(false)} />}
    </Screen>
  );
}

/** What stands beside the list at a desk, until a conversation is chosen. */
export function NoConversationOpen(): ReactNode {
  const { name, phoneNumber } = useBusiness();
  return (
    <Screen headless sunken title="Inbox">
      <EmptyState
        icon={MessagesSquare}
        title={name}
        message={`Texts to ${formatPhone(phoneNumber ?? '')} reach your whole team. Open a conversation to reply.`}
      />
    </Screen>
  );
}
