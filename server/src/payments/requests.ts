import { randomUUID } from 'node:crypto';
import {
  addTime,
  businessCurrency,
  DAY,
  isOutstanding,
  isPayable,
  LINK_DAYS,
  PAYMENT_REMINDER_DAYS,
  paymentReminders,
  paymentReminderText,
  paymentRequestKind,
  paymentRequestText,
  readSetting,
  REQUEST_TOPIC,
  writeRequestText,
  type BilledTo,
  type CheckedInput,
  type PaymentRequest,
  type Template,
} from '@sbm/contract';
import type { Insertable } from 'kysely';
import { z } from 'zod';
import { current, invalid, notFound, Refusal } from '../core/refusal.ts';
import type { Tables } from '../database/tables.ts';
import type { Tx } from '../database/tx.ts';
import type { Actor } from '../http/handler.ts';
import { conversationWith } from '../inbox/conversations.ts';
import { refuseUnlessTextable, textAutomatically, textPersonally } from '../inbox/outgoing.ts';
import { conversations } from '../inbox/tables.ts';
import { createLink } from '../pages/links.ts';
import { lockJob } from '../schedule/visits.ts';
import { Task } from '../tasks/task.ts';
import type { About } from '../texting/texts.ts';
import { isAbout, withdrawTexts } from '../texting/waiting-texts.ts';
import { followUpOnRequest, isClearing, startSweeping } from './follow-ups.ts';
import { recountJob } from './ledger.ts';
import { lockBooks, paymentRequests } from './tables.ts';

export const PAY_PAGE = 'pay';

const aRequest = z.object({ requestId: z.guid() });
const remind = new Task('remind-of-payment', aRequest);
const expire = new Task('expire-payment-link', aRequest);

/** Takes the books' turn, and checks that the job is this contact's. */
export async function billTo(
  tx: Tx,
  {
    contactId,
    jobId,
    description,
  }: { contactId: string; jobId?: string | null; description: string },
): Promise<BilledTo> {
  await lockBooks(tx);
  const { id: conversationId, contactName, contactPhone } = await conversationWith(tx, contactId);
  const job = jobId ? await lockJob(tx, jobId) : undefined;
  if (job && job.contactId !== contactId) throw invalid('This job is for someone else.', 'jobId');
  return {
    contactId,
    contactName,
    contactPhone,
    conversationId,
    jobId: job?.id ?? null,
    description: description || (job?.service ?? ''),
  };
}

function textAbout(
  tx: Tx,
  request: PaymentRequest,
  template: Template,
): { body: string; about: About; expiresAt: string } {
  return {
    body: writeRequestText(tx.business, template, request),
    about: { topic: REQUEST_TOPIC, subjectId: request.id },
    expiresAt: request.expiresAt,
  };
}

export function bookDeadlines(tx: Tx, { id: requestId, expiresAt }: PaymentRequest): void {
  const sentAt = addTime(expiresAt, -LINK_DAYS * DAY);
  expire.enqueue(tx, { requestId }, expiresAt);
  remind.enqueue(tx, { requestId }, addTime(sentAt, PAYMENT_REMINDER_DAYS * DAY));
}

async function sendLink(tx: Tx, actor: Actor, request: PaymentRequest): Promise<void> {
  const { conversationId } = request;
  if (!conversationId) throw notFound('contact');
  refuseUnlessTextable(await conversations.lock(tx, conversationId));
  await textPersonally(tx, actor, conversationId, textAbout(tx, request, paymentRequestText));
  bookDeadlines(tx, request);
  await startSweeping(tx);
}

export async function addRequest(
  tx: Tx,
  { id = randomUUID(), ...values }: Omit<Insertable<Tables['paymentRequests']>, 'linkUrl'>,
): Promise<PaymentRequest> {
  const linkUrl = await createLink(tx, {
    page: PAY_PAGE,
    subjectId: id,
    contactId: values.contactId,
  });
  const request = await paymentRequests.insert(tx, { id, linkUrl, ...values });
  await recountJob(tx, request.jobId);
  return request;
}

export async function requestPayment(
  tx: Tx,
  actor: Actor,
  { id, amountCents, isDeposit, ...input }: CheckedInput<'requestPayment'>,
): Promise<PaymentRequest> {
  const request = await addRequest(tx, {
    id,
    amountCents,
    isDeposit,
    ...(await billTo(tx, input)),
    currency: readSetting(tx.business, businessCurrency),
    expiresAt: addTime(tx.now, LINK_DAYS * DAY),
    requestedById: actor.id,
    createdAt: actor.doneAt,
  });
  await sendLink(tx, actor, request);
  return request;
}

async function lockOutstanding(tx: Tx, requestId: string): Promise<PaymentRequest> {
  await lockBooks(tx);
  const request = await paymentRequests.lock(tx, requestId);
  if (isOutstanding(request)) return request;
  const message = `This request is already ${request.status}.`;
  throw new Refusal(409, 'request_closed', message, current(paymentRequestKind, request));
}

export async function resendPaymentRequest(
  tx: Tx,
  actor: Actor,
  { requestId }: CheckedInput<'resendPaymentRequest'>,
): Promise<PaymentRequest> {
  await lockOutstanding(tx, requestId);
  if (await isClearing(tx, requestId)) {
    throw new Refusal(
      409,
      'payment_clearing',
      'They have paid, and the money is on its way. It can take a few days.',
    );
  }
  await withdrawTexts(tx, isAbout([requestId], REQUEST_TOPIC), 'The link was sent again.');
  const expiresAt = addTime(tx.now, LINK_DAYS * DAY);
  const request = await paymentRequests.update(tx, requestId, { status: 'sent', expiresAt });
  await sendLink(tx, actor, request);
  return request;
}

const CLOSED_BECAUSE = {
  paid: 'It has been paid.',
  cancelled: 'The request was cancelled.',
  expired: 'The link has expired.',
};

/** No more texts go about it, and a pay page that is open at the provider is closed. */
export async function closeRequest(
  tx: Tx,
  id: string,
  status: keyof typeof CLOSED_BECAUSE,
  paidAt: string | null = null,
): Promise<PaymentRequest> {
  const request = await paymentRequests.update(tx, id, { status, paidAt });
  await withdrawTexts(tx, isAbout([id], REQUEST_TOPIC), CLOSED_BECAUSE[status]);
  await followUpOnRequest(tx, id);
  await recountJob(tx, request.jobId);
  return request;
}

export async function cancelPaymentRequest(
  tx: Tx,
  _actor: Actor,
  { requestId }: CheckedInput<'cancelPaymentRequest'>,
): Promise<PaymentRequest> {
  await lockOutstanding(tx, requestId);
  return closeRequest(tx, requestId, 'cancelled');
}

export const expireRequest = expire.runs(async (tx, { requestId }) => {
  await lockBooks(tx);
  const request = await paymentRequests.lock(tx, requestId);
  if (!isOutstanding(request) || request.expiresAt > tx.now) return;
  if (!(await isClearing(tx, requestId))) await closeRequest(tx, requestId, 'expired');
});

export async function remindIfUnpaid(tx: Tx, { requestId }: { requestId: string }): Promise<void> {
  await lockBooks(tx);
  const request = await paymentRequests.lock(tx, requestId);
  if (!isPayable(request, tx.now) || !readSetting(tx.business, paymentReminders)) return;
  if (await isClearing(tx, requestId)) return;
  const isDue = await tx.db
    .updateTable('paymentRequests')
    .set({ isReminded: true })
    .where((eb) => eb.and({ id: requestId, isReminded: false }))
    .returning('id')
    .executeTakeFirst();
  if (!isDue || !request.conversationId) return;
  const text = textAbout(tx, request, paymentReminderText);
  await textAutomatically(tx, request.conversationId, { ...text, purpose: 'notice' });
}

export const remindOfPayment = remind.runs(remindIfUnpaid);
