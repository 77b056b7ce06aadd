import type { Member } from '@sbm/contract';
import { useList } from '@/sync';

/** The members whose phones a call rings. Nothing, until the team is known. */
export function useRinging(): Member[] | undefined {
  const { items, status } = useList('listMembers', {});
  return status === 'ready'
    ? items.filter(({ hasPhone, ringMe }) => hasPhone && ringMe)
    : undefined;
}
