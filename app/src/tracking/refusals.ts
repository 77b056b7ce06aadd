import { jobKind } from '@sbm/contract';
import type { RefusalWording } from '@/inbox';
import { customerOf } from '@/schedule/names';
import { useStored, type Write } from '@/sync';

/** Nothing, for another feature's write. */
export function useTripRefusalWording(write: Write): RefusalWording | undefined {
  const isOnMyWay = write.route === 'setOffWithoutMap';
  const job = useStored(jobKind, isOnMyWay ? write.input.jobId : null);
  if (!isOnMyWay) return undefined;
  return { title: `“On my way” was not sent${job ? ` to ${customerOf(job)}` : ''}` };
}
