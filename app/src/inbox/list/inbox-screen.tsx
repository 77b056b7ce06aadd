import { conversationPath, formatPhone, inboxFilter, type InboxFilter } from '@sbm/contract';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { memo, useState, type ReactNode } from 'react';
import { useBusiness, useQuery } from '@/sync';
import {
  Button,
  Column,
  CountedFilters,
  Divider,
  EmptyState,
  FloatingButton,
  Screen,
  SearchField,
  space,
  useIsDesk,
} from '@/ui';
import { BusinessNumberButton } from './business-number';
import { ConversationList } from './conversation-list';
import { filterInAddress, filters, withFilter } from './filters';
import { NewTextSheet } from './new-text-sheet';

const Filters = memo(function Filters({ filter }: { filter: InboxFilter }): ReactNode {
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
});

interface InboxScreenProps {
  /** A banner above the list. */
  notice?: ReactNode;
  /** As the address gives it. */
  filter?: string;
  /** The conversation that stands beside the list at a desk. */
  openId?: string;
  /** The position of the search hit at which it stands. */
  openAt?: string;
}

export function InboxScreen({
  notice,
  filter: asked,
  openId,
  openAt,
}: InboxScreenProps): ReactNode {
  const isDesk = useIsDesk();
  const [search, setSearch] = useState('');
  const [writing, setWriting] = useState(false);
  const filter = filterInAddress(asked);
  const q = search.trim();

  function open(id: string, at?: string): void {
    const address = withFilter(conversationPath(id), filter, at);
    if (!openId) router.navigate(address);
    else if (id !== openId || at !== openAt) router.replace(address);
    else router.setParams({ reply: 'yes' });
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
        <SearchField label="Search people and texts" value={search} onChangeText={setSearch} />
        {!q && <Filters filter={filter} />}
      </Column>
      <Divider />
      {notice}
      <ConversationList filter={filter} q={q} openId={openId} openAt={openAt} onOpen={open} />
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
