import * as z from 'zod';
import { namedFields } from '../core/entity.ts';
import * as field from '../core/fields.ts';
import { defineList, pageOf } from '../core/list.ts';
import { patch, seen, type Change } from '../core/offline.ts';
import { answersWith, answersWithMore, defineRoute, nothing } from '../core/route.ts';
import { changedJob, jobDetails, jobKind, jobStatus, sharesTime } from './job.ts';
import { repeatRule } from './repeat.ts';
import { hasUnmadeVisits, seriesKind } from './series.ts';

const overlaps = { overlappingJobIds: z.array(z.guid()) };
const textCustomer = field.flag.default(false);
const following = field.flag.default(false).describe('Also the later visits of its series.');

const jobChange = jobDetails.partial().extend({
  jobId: field.id,
  status: jobStatus.optional(),
  answer: z.literal('confirmed').nullish(),
  seen: seen(jobKind),
});

export type JobChangeInput = z.output<typeof jobChange>;

function applyChange({ jobId, seen, ...changes }: JobChangeInput, doneAt: string): Change {
  return patch(jobKind, jobId, (job) => changedJob(job, namedFields(changes), doneAt));
}

export const scheduleRoutes = {
  listJobs: defineList({
    summary: 'List the jobs in a range of at most a year, repeating ones included',
    path: '/api/jobs',
    kind: jobKind,
    filter: {
      from: field.instant,
      to: field.instant,
      assigneeId: field.id.optional(),
      stored: field.flag.optional().describe('Leaves out the visits that have no row yet.'),
    },
    order: { field: 'start', direction: 'asc' },
    pageSize: 2000,
    matches: (job, { from, to, assigneeId }) =>
      sharesTime(job, { start: from, end: to }) && (!assigneeId || job.assigneeId === assigneeId),
  }),
  listContactJobs: defineList({
    summary: "List a contact's stored jobs, latest first",
    path: '/api/contacts/:contactId/jobs',
    kind: jobKind,
    filter: { contactId: field.id },
    order: { field: 'start', direction: 'desc' },
    matches: (job, { contactId }) => job.contactId === contactId,
  }),
  listSeries: defineList({
    summary: 'List the repeating jobs that have visits with no row yet',
    path: '/api/series',
    kind: seriesKind,
    filter: {},
    order: { field: 'createdAt', direction: 'asc' },
    pageSize: 2000,
    matches: hasUnmadeVisits,
  }),
  getSeries: defineRoute({
    summary: 'Read a repeating job',
    method: 'GET',
    path: '/api/series/:seriesId',
    access: 'member',
    input: z.object({ seriesId: field.id }),
    ...answersWith(seriesKind),
  }),
  listServices: defineRoute({
    summary: 'List the services booked lately, the most common first, with their length and price',
    method: 'GET',
    path: '/api/services',
    access: 'member',
    input: nothing,
    output: pageOf(
      z.object({ service: z.string(), minutes: z.int(), priceCents: z.int().nullable() }),
    ),
  }),
  getJob: defineRoute({
    summary: 'Read a job',
    method: 'GET',
    path: '/api/jobs/:jobId',
    access: 'member',
    input: z.object({ jobId: field.id }),
    ...answersWith(jobKind),
  }),
  createJob: defineRoute({
    summary: "Book a job. With no address given, it takes the contact's",
    method: 'POST',
    path: '/api/jobs',
    access: 'member',
    input: jobDetails
      .partial()
      .required({ service: true, start: true, end: true })
      .extend({
        id: field.id.optional(),
        contactId: field.id,
        status: jobStatus.default('scheduled'),
        repeat: repeatRule.nullish(),
        textCustomer,
      }),
    ...answersWithMore(jobKind, overlaps),
  }),
  updateJob: defineRoute({
    summary: 'Change a job or its status. A new `repeat` holds from this visit on',
    method: 'PATCH',
    path: '/api/jobs/:jobId',
    access: 'member',
    input: jobChange.extend({ following, repeat: repeatRule.nullish(), textCustomer }),
    ...answersWithMore(jobKind, overlaps),
    apply: ({ following, repeat, textCustomer, ...change }, { doneAt }) => [
      applyChange(change, doneAt),
    ],
  }),
  updateJobs: defineRoute({
    summary: 'Move, reassign or cancel several jobs: all of them or none',
    method: 'POST',
    path: '/api/job-changes',
    access: 'member',
    input: z.object({
      changes: z.array(jobChange).min(1).max(300, 'Change at most 300 jobs at a time.'),
      textCustomer,
    }),
    output: z.object(overlaps),
    apply: ({ changes }, { doneAt }) => changes.map((change) => applyChange(change, doneAt)),
  }),
  deleteJob: defineRoute({
    summary: 'Delete a job',
    method: 'DELETE',
    path: '/api/jobs/:jobId',
    access: 'member',
    input: z.object({ jobId: field.id, following, textCustomer }),
    output: nothing,
  }),
};
