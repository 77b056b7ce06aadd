import type { Job, JobChangeInput } from '@sbm/contract';
import type { Write } from '@/sync';

export type JobChanges = Omit<JobChangeInput, 'jobId' | 'seen'>;

/** What else a decision rests on. Work that was started or done counts wherever the job now stands. */
function groundsOf({ status, start, end }: JobChanges): (keyof Job)[] {
  if (status === 'en_route') return ['start', 'assigneeId'];
  if (status === 'cancelled') return ['start'];
  if (start) return ['end', 'status'];
  return end ? ['start'] : [];
}

/** Only the fields that differ, with what the member saw, so that it undoes nobody's later decision. */
export function toChange(job: Job, wanted: JobChanges): JobChangeInput {
  const changed = (Object.keys(wanted) as (keyof JobChanges)[]).filter(
    (name) => wanted[name] !== undefined && wanted[name] !== job[name],
  );
  const changes: JobChanges = Object.fromEntries(changed.map((name) => [name, wanted[name]]));
  const seen = [...changed, ...groundsOf(changes)].map((name) => [name, job[name]] as const);
  return { jobId: job.id, ...changes, seen: Object.fromEntries(seen) };
}

export function changesNothing({ seen = {} }: JobChangeInput): boolean {
  return Object.keys(seen).length === 0;
}

/** The changes to jobs in a write from the outbox. */
export function changesIn(write: Write): JobChangeInput[] {
  if (write.route === 'updateJobs') return write.input.changes;
  return write.route === 'updateJob' ? [write.input] : [];
}

/** What is done or called off stays where it was. */
export function canMove({ status }: Job): boolean {
  return status !== 'completed' && status !== 'cancelled';
}
