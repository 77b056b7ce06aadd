import {
  businessCurrency,
  isOutstanding,
  OUTSTANDING,
  paymentKind,
  readSetting,
  type CheckedInput,
  type Payment,
  type PaymentRequest,
} from '@sbm/contract';
import { current, invalid, Refusal } from '../core/refusal.ts';
import type { Tx } from '../database/tx.ts';
import type { Actor } from '../http/handler.ts';
import { jobs } from '../schedule/tables.ts';
import { alertOfPayment, warnOwners } from './alerts.ts';
import { closeOtherLinks, payRequestInPerson, restoreDebt } from './debts.ts';
import { addPayment, enter, paymentReceived, paymentUndone } from './ledger.ts';
import { billTo } from './requests.ts';
import { lockBooks, paymentRequests, payments } from './tables.ts';

/**
 * The request that the money was named for or, failing that, one of theirs for just this amount
 * that was open when the money changed hands.
 */
async function findRequest(
  tx: Tx,
  { requestId, contactId, jobId, amountCents }: CheckedInput<'recordPayment'>,
  doneAt: string,
): Promise<PaymentRequest | undefined> {
  if (requestId) {
    const request = await paymentRequests.get(tx, requestId);
    if (request.contactId === contactId) return request;
    throw invalid('This request is for someone else.', 'requestId');
  }
  const alike = await paymentRequests
    .select(tx)
    .where((eb) => eb.and({ contactId, amountCents }))
    .where((eb) => eb('status', 'in', OUTSTANDING).or('paidAt', '>', doneAt))
    .orderBy('paidAt', (order) => order.asc().nullsFirst())
    .orderBy('createdAt')
    .execute();
  const onJob = alike.find((request) => request.jobId === (jobId ?? null));
  return onJob ?? alike.find((request) => !jobId || !request.jobId);
}

/** As when the link was paid while this entry waited on a phone. */
async function mayBePaidTwice(tx: Tx, payment: Payment): Promise<boolean> {
  const job = payment.jobId && (await jobs.get(tx, payment.jobId));
  return !!job && !!job.priceCents && job.paidCents - payment.amountCents >= job.priceCents;
}

export async function recordPayment(
  tx: Tx,
  actor: Actor,
  input: CheckedInput<'recordPayment'>,
): Promise<Payment> {
  const { id, method, amountCents } = input;
  const billed = await billTo(tx, input);
  const request = await findRequest(tx, input, actor.doneAt);
  const payment = await addPayment(tx, {
    id,
    ...billed,
    method,
    amountCents,
    requestId: request?.id,
    jobId: billed.jobId ?? request?.jobId,
    description: input.description || (request ?? billed).description,
    currency: request?.currency ?? readSetting(tx.business, businessCurrency),
    recordedByName: actor.name,
    paidAt: actor.doneAt,
  });

  if (request && isOutstanding(request)) {
    await payRequestInPerson(tx, request, payment);
    if (request.requestedById !== actor.id) await alertOfPayment(tx, request, payment);
  }
  await closeOtherLinks(tx, payment);
  if (request?.status === 'paid' || (await mayBePaidTwice(tx, payment))) {
    await warnOwners(tx, payment.id, 'This was already paid, so they may have paid twice.');
  }
  await tx.announce(paymentReceived, { payment, request });
  return payments.get(tx, payment.id);
}

export async function voidPayment(
  tx: Tx,
  actor: Actor,
  { paymentId }: CheckedInput<'voidPayment'>,
): Promise<Payment> {
  await lockBooks(tx);
  const before = await payments.lock(tx, paymentId);
  if (before.isVoid) return before;
  if (before.method === 'card' || before.refundedCents > 0) {
    const message = 'Only an entry that was recorded by hand, and not refunded, can be voided.';
    throw new Refusal(409, 'not_voidable', message, current(paymentKind, before));
  }
  const payment = await enter(tx, before, {
    kind: 'void',
    sourceId: paymentId,
    amountCents: -before.amountCents,
    byName: actor.name,
    at: tx.now,
  });
  await restoreDebt(tx, payment);
  await tx.announce(paymentUndone, payment);
  return payment;
}
