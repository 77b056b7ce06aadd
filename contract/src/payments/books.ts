import * as z from 'zod';
import * as field from '../core/fields.ts';
import { defineList } from '../core/list.ts';
import { currency } from '../core/money.ts';
import { defineRoute, fileAnswer, nothing } from '../core/route.ts';
import { jobKind } from '../schedule/job.ts';
import { isUnbilled, paymentKind, paymentMethod } from './payment.ts';
import { paymentRequestKind } from './request.ts';

const period = z.object({ from: field.instant, to: field.instant });
const sum = z.object({ count: z.int(), cents: z.int() });

const payoutStatus = z.enum(['not_connected', 'unfinished', 'ready']);

export type PayoutStatus = z.output<typeof payoutStatus>;

export const bookRoutes = {
  listUnbilledJobs: defineList({
    summary: 'List the completed jobs that are not billed yet, latest first',
    path: '/api/unbilled-jobs',
    kind: jobKind,
    filter: {},
    order: { field: 'start', direction: 'desc' },
    matches: isUnbilled,
  }),
  getPaymentTotals: defineRoute({
    summary: 'Sum what came in during a period, and what is outstanding or unbilled now',
    method: 'GET',
    path: '/api/payment-totals',
    access: 'owner',
    input: period,
    output: z.object({
      received: z.array(
        z.object({ currency, method: paymentMethod, paidCents: z.int(), refundedCents: z.int() }),
      ),
      outstanding: z.array(sum.extend({ currency })),
      unbilled: sum,
    }),
    outdatedBy: [paymentKind, paymentRequestKind, jobKind],
  }),
  exportLedger: defineRoute({
    summary: "Download a period's ledger as CSV",
    method: 'GET',
    path: '/api/payment-export',
    access: 'owner',
    input: period,
    output: fileAnswer,
  }),
  getPayoutStatus: defineRoute({
    summary: "Ask the provider whether the business's account can take payments",
    method: 'GET',
    path: '/api/payouts',
    access: 'member',
    input: nothing,
    output: z.object({ status: payoutStatus }),
  }),
  connectPayouts: defineRoute({
    summary: "Get the provider's page on which an owner sets up the business's account",
    method: 'POST',
    path: '/api/payouts/connect',
    access: 'owner',
    keyless: true,
    input: nothing,
    output: z.object({ url: z.string() }),
  }),
};
