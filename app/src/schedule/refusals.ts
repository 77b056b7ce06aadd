import { jobKind, jobPath, jobStatusLabels, type JobChangeInput } from '@sbm/contract';
import type { RefusalWording } from '@/inbox';
import { useStored, type Write } from '@/sync';
import { changesIn } from './changes';
import { customerOf } from './names';

/** Ends the sentence "The job was not …". */
export function undone({ status, start, assigneeId }: JobChangeInput): string {
  if (status === 'cancelled') return 'cancelled';
  if (status) return `marked ${jobStatusLabels[status].toLowerCase()}`;
  if (start) return 'moved';
  return assigneeId === undefined ? 'changed' : 'reassigned';
}

/** Says what a refused change of jobs was for. Nothing, for another feature's write. */
export function useJobRefusalWording(write: Write): RefusalWording | undefined {
  const [change, ...others] = changesIn(write);
  const job = useStored(jobKind, change?.jobId);
  if (!change) return undefined;
  if (others.length > 0) return { title: `${others.length + 1} jobs were not ${undone(change)}` };
  if (!job) return { title: `A job was not ${undone(change)}` };
  return {
    title: `The job for ${customerOf(job)} was not ${undone(change)}`,
    path: write.route === 'updateJob' ? jobPath(job.id) : undefined,
  };
}
