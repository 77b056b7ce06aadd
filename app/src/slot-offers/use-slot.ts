import type { RouteOutput } from '@sbm/contract';
import { changesIn } from '@/schedule';
import { useOutbox, useQuery, type QueryView } from '@/sync';

export type Slot = RouteOutput<'getSlot'>;

/** Asks only once the job's cancellation has left the outbox. An id of null loads nothing. */
export function useSlot(jobId: string | null): QueryView<Slot> {
  const isWaiting = useOutbox()
    .flatMap((write) => (write.refusal ? [] : changesIn(write)))
    .some((change) => change.jobId === jobId);
  return useQuery('getSlot', jobId && !isWaiting ? { jobId } : null);
}
