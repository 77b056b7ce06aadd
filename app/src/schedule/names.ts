import { nameOrNumber, type Job } from '@sbm/contract';

export const UNASSIGNED = 'Unassigned';

export function customerOf(job: Pick<Job, 'contactName' | 'contactPhone'>): string {
  return nameOrNumber(job.contactName, job.contactPhone);
}
