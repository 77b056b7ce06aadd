import * as z from 'zod';
import { defineKind, type EntityOf } from '../core/entity.ts';
import * as field from '../core/fields.ts';
import { defineList } from '../core/list.ts';
import { answersWith, defineRoute } from '../core/route.ts';
import { jobKind, type Job } from '../schedule/job.ts';

/** It has the id of its campaign. */
export const slotOfferKind = defineKind('slot-offer', {
  jobId: z.guid().describe('The job that was cancelled or deleted.'),
  start: z.iso.datetime(),
  end: z.iso.datetime(),
  assigneeId: z.guid().nullable(),
  service: z.string(),
  status: z
    .enum(['open', 'claimed', 'filled', 'passed', 'stopped'])
    .describe('`filled` means by staff, or through another offer.'),
  bookedJobId: z.guid().nullable(),
  createdAt: z.iso.datetime(),
});

export type SlotOffer = EntityOf<typeof slotOfferKind>;

export function isPromotable({ status, start }: Job, now: string): boolean {
  return status === 'cancelled' && start > now;
}

/** Its status now: the task that ends it at the slot's start may run a moment late. */
export function offerStatus({ status, start }: SlotOffer, now: string): SlotOffer['status'] {
  return status === 'open' && start <= now ? 'passed' : status;
}

/** Somebody else has the time, as opposed to nobody. */
export function isTaken({ status }: SlotOffer): boolean {
  return status === 'claimed' || status === 'filled';
}

export const slotOfferRoutes = {
  getSlot: defineRoute({
    summary: 'Read the time that a cancelled or deleted job left free, or why it cannot be offered',
    method: 'GET',
    path: '/api/jobs/:jobId/slot',
    access: 'member',
    input: z.object({ jobId: field.id }),
    output: z.object({
      start: z.iso.datetime(),
      end: z.iso.datetime(),
      assigneeId: z.guid().nullable(),
      contactId: z.guid(),
    }),
    outdatedBy: [jobKind],
  }),
  listSlotOffers: defineList({
    summary: "List the offers of a job's slot, newest first",
    path: '/api/jobs/:jobId/slot-offers',
    kind: slotOfferKind,
    filter: { jobId: field.id },
    order: { field: 'createdAt', direction: 'desc' },
    matches: (offer, { jobId }) => offer.jobId === jobId,
  }),
  getSlotOffer: defineRoute({
    summary: 'Read the offer that a campaign makes',
    method: 'GET',
    path: '/api/slot-offers/:offerId',
    access: 'member',
    input: z.object({ offerId: field.id }),
    ...answersWith(slotOfferKind),
  }),
};
