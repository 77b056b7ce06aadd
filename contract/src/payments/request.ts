import * as z from 'zod';
import { defineKind, type EntityOf } from '../core/entity.ts';
import { currency } from '../core/money.ts';

export const LINK_DAYS = 7;
export const REQUEST_TOPIC = 'payment-request';

export const SMALLEST_PAYMENT = 100;

const BAD_AMOUNT = 'An amount must be from $1.00 to $10,000.00.';
export const paymentAmount = z
  .int(BAD_AMOUNT)
  .min(SMALLEST_PAYMENT, BAD_AMOUNT)
  .max(1_000_000, BAD_AMOUNT);

/** Whom and what money is for. Deleting the contact empties all of it. */
export const billedTo = {
  contactId: z.guid().nullable(),
  contactName: z.string(),
  contactPhone: z.string(),
  conversationId: z.guid().nullable(),
  jobId: z.guid().nullable(),
  description: z.string(),
};

export type BilledTo = z.output<z.ZodObject<typeof billedTo>>;

export const billedToNobody: BilledTo = {
  contactId: null,
  contactName: '',
  contactPhone: '',
  conversationId: null,
  jobId: null,
  description: '',
};

export const paymentRequestKind = defineKind('payment-request', {
  ...billedTo,
  amountCents: z.int(),
  currency,
  isDeposit: z.boolean(),
  linkUrl: z.string(),
  status: z.enum(['sent', 'paid', 'failed', 'expired', 'cancelled']),
  paidAt: z.iso.datetime().nullable(),
  expiresAt: z.iso.datetime(),
  requestedById: z.guid(),
  createdAt: z.iso.datetime(),
});

export type PaymentRequest = EntityOf<typeof paymentRequestKind>;

/** The debt stands, also after its link has expired. */
export const OUTSTANDING: PaymentRequest['status'][] = ['sent', 'failed', 'expired'];

export function isOutstanding({ status }: PaymentRequest): boolean {
  return OUTSTANDING.includes(status);
}

export function isPayable(request: PaymentRequest, now: string): boolean {
  return isOutstanding(request) && now < request.expiresAt;
}
