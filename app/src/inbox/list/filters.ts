import { inboxFilter, type InboxFilter } from '@sbm/contract';

export const filters: Record<InboxFilter, { label: string; empty: string; advice: string }> = {
  all: {
    label: 'All',
    empty: 'All caught up',
    advice: 'A closed conversation comes back here when the customer writes.',
  },
  unassigned: {
    label: 'Unassigned',
    empty: 'Nothing is unassigned',
    advice: 'Conversations that nobody has taken wait here.',
  },
  mine: {
    label: 'Mine',
    empty: 'Nothing is assigned to you',
    advice: 'To take a conversation, open it and choose Assign.',
  },
  leads: {
    label: 'Leads',
    empty: 'No open leads',
    advice: 'A text from a new number shows up here.',
  },
  waiting: {
    label: 'Waiting',
    empty: 'Nobody is waiting',
    advice: 'Customers show here until someone answers them.',
  },
  closed: {
    label: 'Closed',
    empty: 'No closed conversations',
    advice: 'Close a conversation when it needs nothing more. It is kept here.',
  },
};

/** `at` is the position of a message at which to open a thread. */
export function withFilter(path: string, filter: InboxFilter, at?: string): string {
  const query = [filter !== 'all' && `filter=${filter}`, at && `at=${at}`].filter(Boolean);
  return query.length > 0 ? `${path}?${query.join('&')}` : path;
}

export function filterInAddress(parameter: unknown): InboxFilter {
  return inboxFilter.safeParse(parameter).data ?? 'all';
}
