import * as z from 'zod';
import { namedFields } from '../core/entity.ts';
import * as field from '../core/fields.ts';
import { defineList } from '../core/list.ts';
import { create } from '../core/offline.ts';
import { answersWith, defineRoute } from '../core/route.ts';
import { addTime, DAY } from '../core/time.ts';
import { paymentKind, paymentMethod } from './payment.ts';
import {
  billedToNobody,
  isOutstanding,
  LINK_DAYS,
  paymentAmount,
  paymentRequestKind,
  type BilledTo,
} from './request.ts';

export const PAYMENTS_UNAVAILABLE = 'Payment service unavailable';

const whose = { contactId: field.id.optional(), jobId: field.id.optional() };

function belongsTo(billed: BilledTo, filter: { contactId?: string; jobId?: string }): boolean {
  const { contactId = billed.contactId, jobId = billed.jobId } = filter;
  return contactId === billed.contactId && jobId === billed.jobId;
}

export const paymentDescription = field.requiredText('A description', 200, 'Say what it is for.');

const bill = z.object({
  id: field.id.optional(),
  contactId: field.id,
  jobId: field.id.nullish(),
  amountCents: paymentAmount,
});

const aRequest = { input: z.object({ requestId: field.id }), ...answersWith(paymentRequestKind) };
const aPayment = { input: z.object({ paymentId: field.id }), ...answersWith(paymentKind) };

export const paymentRoutes = {
  listPaymentRequests: defineList({
    summary: 'List payment requests, newest first',
    path: '/api/payment-requests',
    kind: paymentRequestKind,
    filter: { ...whose, outstanding: field.flag.optional() },
    order: { field: 'createdAt', direction: 'desc' },
    matches: (request, filter) =>
      belongsTo(request, filter) && (!filter.outstanding || isOutstanding(request)),
  }),
  getPaymentRequest: defineRoute({
    summary: 'Read a payment request',
    method: 'GET',
    path: '/api/payment-requests/:requestId',
    access: 'member',
    ...aRequest,
  }),
  requestPayment: defineRoute({
    summary: 'Text a contact a link to pay',
    method: 'POST',
    path: '/api/payment-requests',
    access: 'member',
    input: bill.extend({ description: paymentDescription, isDeposit: z.boolean().default(false) }),
    ...answersWith(paymentRequestKind),
    apply: (input, { id, member, doneAt }) => [
      create(paymentRequestKind, {
        ...billedToNobody,
        ...namedFields(input),
        id,
        currency: 'USD',
        linkUrl: '',
        status: 'sent',
        paidAt: null,
        expiresAt: addTime(doneAt, LINK_DAYS * DAY),
        requestedById: member.id,
        createdAt: doneAt,
      }),
    ],
  }),
  resendPaymentRequest: defineRoute({
    summary: 'Text the link again, good for another 7 days',
    method: 'POST',
    path: '/api/payment-requests/:requestId/resend',
    access: 'member',
    ...aRequest,
  }),
  cancelPaymentRequest: defineRoute({
    summary: 'Cancel a request, and close its link',
    method: 'POST',
    path: '/api/payment-requests/:requestId/cancel',
    access: 'member',
    ...aRequest,
  }),
  listPayments: defineList({
    summary: 'List the money that came in, newest first',
    path: '/api/payments',
    kind: paymentKind,
    filter: {
      ...whose,
      from: field.instant.optional(),
      to: field.instant.optional(),
      withWarning: field.flag.optional(),
    },
    order: { field: 'paidAt', direction: 'desc' },
    matches: (payment, { from, to, withWarning, ...filter }) =>
      belongsTo(payment, filter) &&
      (!from || payment.paidAt >= from) &&
      (!to || payment.paidAt < to) &&
      (!withWarning || payment.warning !== null),
  }),
  getPayment: defineRoute({
    summary: 'Read a payment',
    method: 'GET',
    path: '/api/payments/:paymentId',
    access: 'member',
    ...aPayment,
  }),
  recordPayment: defineRoute({
    summary: 'Record cash, a cheque or other money. It closes the open link for the same debt',
    method: 'POST',
    path: '/api/payments',
    access: 'member',
    input: bill.extend({
      method: paymentMethod.exclude(['card'], 'Choose cash, cheque or other.'),
      requestId: field.id.nullish(),
      description: field.text('A description', 200).default(''),
    }),
    ...answersWith(paymentKind),
    apply: (input, { id, member, doneAt }) => [
      create(paymentKind, {
        ...billedToNobody,
        requestId: null,
        ...namedFields(input),
        id,
        currency: 'USD',
        refundedCents: 0,
        refundingCents: 0,
        isVoid: false,
        dispute: null,
        warning: null,
        recordedByName: member.name,
        paidAt: doneAt,
      }),
    ],
  }),
  refundPayment: defineRoute({
    summary: 'Refund a payment, in whole or in part. One that was not made online is only recorded',
    method: 'POST',
    path: '/api/payments/:paymentId/refunds',
    access: 'owner',
    input: aPayment.input.extend({
      amountCents: z.int().min(1, 'A refund must be at least $0.01.').optional(),
    }),
    ...answersWith(paymentKind),
  }),
  voidPayment: defineRoute({
    summary: 'Void an entry that was recorded by mistake',
    method: 'POST',
    path: '/api/payments/:paymentId/void',
    access: 'owner',
    ...aPayment,
  }),
  dismissPaymentWarning: defineRoute({
    summary: "Mark a payment's warning as dealt with",
    method: 'DELETE',
    path: '/api/payments/:paymentId/warning',
    access: 'owner',
    ...aPayment,
  }),
};
