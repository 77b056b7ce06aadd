import { nameOrNumber, type Job } from '@sbm/contract';

export const UNASSIGNED = 'Unassigned';

export function customerOf(job: Pick<Job, 'contactName' | 'contactPhone'>): string {
  return nameOrNumber(job.contactName, job.contactPhone);
}

/** `Tune-up for Priya Nair` */
export function titleOf(job: Job): string {
  return `${job.service} for ${customerOf(job)}`;
}

export function describeReminder(days: number): string {
  return days === 1 ? 'The day before' : `${days} days before`;
}
