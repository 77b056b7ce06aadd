import * as z from 'zod';
import { defineKind, type EntityOf } from '../core/entity.ts';
import * as field from '../core/fields.ts';
import { addTime, DAY } from '../core/time.ts';

export const LONGEST_JOB_DAYS = 31;

export const jobStatus = z.enum(
  ['scheduled', 'en_route', 'in_progress', 'completed', 'cancelled'],
  'Choose the status scheduled, en_route, in_progress, completed or cancelled.',
);

export type JobStatus = z.output<typeof jobStatus>;

export const jobStatusLabels: Record<JobStatus, string> = {
  scheduled: 'Scheduled',
  en_route: 'En route',
  in_progress: 'In progress',
  completed: 'Completed',
  cancelled: 'Cancelled',
};

/** What a series hands to each of its visits. */
export const sharedJobFields = z.object({
  businessId: z.guid(),
  contactId: z.guid(),
  contactName: z.string(),
  contactPhone: z.string(),
  conversationId: z.guid(),
  assigneeId: z.guid().nullable(),
  service: z.string(),
  address: z.string(),
  priceCents: z.int().nullable(),
  notes: z.string(),
  remind: z.boolean(),
  createdAt: z.iso.datetime(),
});

export const jobKind = defineKind('job', {
  ...sharedJobFields.shape,
  start: z.iso.datetime(),
  end: z.iso.datetime(),
  status: jobStatus,
  seriesId: z.guid().nullable(),
  visitDate: z.iso.date().nullable().describe('The date that it has in its series, also if moved.'),
  answer: z
    .enum(['confirmed', 'may_want_to_cancel'])
    .nullable()
    .describe('What the customer texted about it: YES to a reminder, or CANCEL.'),
  startedAt: z.iso.datetime().nullable(),
  completedAt: z.iso.datetime().nullable(),
  paidCents: z.int().describe('Less refunds.'),
  refundedCents: z.int(),
  requestedCents: z.int().describe('The sum of its open payment links.'),
});

export type Job = EntityOf<typeof jobKind>;

/** How every job begins. */
export const untouchedJob = {
  status: 'scheduled',
  seriesId: null,
  visitDate: null,
  answer: null,
  startedAt: null,
  completedAt: null,
  paidCents: 0,
  refundedCents: 0,
  requestedCents: 0,
} satisfies Partial<Job>;

const BAD_PRICE = 'A price can be from $0.00 to $1,000,000.00.';
const orEmpty = (text: z.ZodString): z.ZodType<string, string | null> =>
  text.nullable().transform((typed) => typed ?? '');

export const serviceName = field.requiredText('A service', 120, 'Say what the job is.');

export const jobDetails = z.object({
  service: serviceName,
  start: field.instant,
  end: field.instant,
  assigneeId: field.id.nullable(),
  address: orEmpty(field.text('An address', 500)),
  priceCents: z.int(BAD_PRICE).min(0, BAD_PRICE).max(100_000_000, BAD_PRICE).nullable(),
  notes: orEmpty(field.text('Notes', 5000)),
  remind: z.boolean(),
});

export type JobDetails = z.output<typeof jobDetails>;

export interface Period {
  start: string;
  end: string;
}

export function whyNotAPeriod({ start, end }: Period): string | null {
  if (end <= start) return 'The end must be after the start.';
  return end > addTime(start, LONGEST_JOB_DAYS * DAY)
    ? `A job can last at most ${LONGEST_JOB_DAYS} days.`
    : null;
}

export function sharesTime(a: Period, b: Period): boolean {
  return a.start < b.end && b.start < a.end;
}

type Booking = Period & Pick<Job, 'id' | 'assigneeId' | 'status'>;

/** The other jobs that the same member has at the same time. */
export function overlapsOf<Other extends Booking>(job: Booking, others: Other[]): Other[] {
  if (!job.assigneeId || job.status === 'cancelled') return [];
  return others.filter(
    (other) =>
      other.id !== job.id &&
      other.assigneeId === job.assigneeId &&
      other.status !== 'cancelled' &&
      sharesTime(job, other),
  );
}

/** What the job screen's large button does. */
export function nextStatus({ status, address }: Job): JobStatus | null {
  if (status === 'scheduled') return address ? 'en_route' : 'in_progress';
  if (status === 'en_route') return 'in_progress';
  return status === 'in_progress' ? 'completed' : null;
}

/** Nobody has arrived yet. */
export function isAhead({ status }: Pick<Job, 'status'>): boolean {
  return status === 'scheduled' || status === 'en_route';
}

/** The job after a change made at `doneAt`, with what follows from it. */
export function changedJob(before: Job, changes: Partial<Job>, doneAt: string): Job {
  const job = { ...before, ...changes };
  if (job.start !== before.start || job.status === 'cancelled') job.answer = null;
  if (job.status === before.status) return job;
  job.completedAt = job.status === 'completed' ? doneAt : null;
  if (job.status === 'in_progress') job.startedAt ??= doneAt;
  if (isAhead(job)) job.startedAt = null;
  return job;
}

export function jobPath(jobId: string): string {
  return `/schedule/jobs/${jobId}`;
}
