import type { InboxFilter } from '@sbm/contract';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Inbox from 'lucide-react-native/icons/inbox';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useList } from '@/sync';
import { EmptyState, LoadingState } from '@/ui';
import { BusinessNumber } from './business-number';
import { filters } from './filters';

function NothingOpen(): ReactNode {
  const closed = useList('listConversations', { filter: 'closed' });
  if (closed.items.length > 0) {
    return <EmptyState icon={CheckCheck} title={filters.all.empty} message={filters.all.advice} />;
  }
  if (closed.status === 'loading') return <LoadingState />;
  return (
    <EmptyState icon={Inbox} title="No conversations yet — share your business number.">
      <BusinessNumber />
    </EmptyState>
  );
}

export function EmptyInbox({
  filter,
  searched,
}: {
  filter: InboxFilter;
  searched: boolean;
}): ReactNode {
  if (searched) {
    return (
      <EmptyState
        icon={Search}
        title="Nothing matches"
        message="Try a part of the name or number, or a word from a text."
      />
    );
  }
  if (filter === 'all') return <NothingOpen />;
  return <EmptyState icon={Inbox} title={filters[filter].empty} message={filters[filter].advice} />;
}
