import * as z from 'zod';
import { defineKind, type EntityOf } from '../core/entity.ts';
import { currency } from '../core/money.ts';
import type { Job } from '../schedule/job.ts';
import { billedTo } from './request.ts';

export const PAYMENT_TOPIC = 'payment';

export const paymentMethod = z.enum(['card', 'cash', 'cheque', 'other']);

export type PaymentMethod = z.output<typeof paymentMethod>;

export const paymentMethodLabels: Record<PaymentMethod, string> = {
  card: 'Online',
  cash: 'Cash',
  cheque: 'Cheque',
  other: 'Other',
};

const disputeStatus = z.enum(['open', 'lost', 'won']);

export type DisputeStatus = z.output<typeof disputeStatus>;

export const NO_REFUND_IN_DISPUTE = 'A payment cannot be refunded while it is disputed.';

/** Money that came in. What became of it derives from the ledger. */
export const paymentKind = defineKind('payment', {
  ...billedTo,
  requestId: z.guid().nullable(),
  method: paymentMethod,
  amountCents: z.int(),
  currency,
  refundedCents: z.int().describe('With what their bank took back in a dispute.'),
  refundingCents: z.int().describe('In refunds that the provider has not finished.'),
  isVoid: z.boolean(),
  dispute: disputeStatus.nullable(),
  warning: z.string().nullable().describe('Something that an owner should look at.'),
  recordedByName: z.string().nullable(),
  paidAt: z.iso.datetime(),
});

export type Payment = EntityOf<typeof paymentKind>;

export function refundableCents(payment: Payment): number {
  return payment.isVoid ? 0 : payment.amountCents - payment.refundedCents - payment.refundingCents;
}

/** Null for a job with no price. */
export function owedCents({ priceCents, paidCents }: Job): number | null {
  return priceCents === null ? null : Math.max(priceCents - paidCents, 0);
}

/** Done, and not all of it asked for or paid. A refund does not bring a job back here. */
export function isUnbilled(job: Job): boolean {
  const billed = job.paidCents + job.refundedCents + job.requestedCents;
  return job.status === 'completed' && billed < (job.priceCents ?? 1);
}

export function paymentPath(paymentId: string): string {
  return `/payments/${paymentId}`;
}
