import * as z from 'zod';
import { defineRoute } from '../core/route.ts';

const week = z.object({
  monday: z.iso.date(),
  leads: z.int(),
  leadsBooked: z
    .int()
    .describe("Of that week's leads, those with a job booked since, and not cancelled."),
  leadsUnanswered: z.int().describe("Of that week's leads, those whom no person has answered."),
  firstReplySeconds: z.int().nullable().describe("The median, over that week's answered leads."),
  slotsRefilled: z.int().describe('Jobs that customers booked through an offer, and kept.'),
  collectedCents: z.int().describe("In the business's currency, less refunds."),
  reviewInvites: z.int(),
});

export type OverviewWeek = z.output<typeof week>;

export const reportRoutes = {
  getOverview: defineRoute({
    summary: "Read the business's figures by week, up to this one",
    method: 'GET',
    path: '/api/overview',
    access: 'owner',
    input: z.object({ weeks: z.coerce.number<number>().int().min(1).max(52).default(8) }),
    output: z.object({ weeks: z.array(week) }),
  }),
};
