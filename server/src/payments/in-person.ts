import {
  businessCurrency,
  OUTSTANDING,
  owedCents,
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
import { addPayment, enter, paymentReceived, paymentUndone, warnOwners } from './ledger.ts';
import { billTo, closeRequest } from './requests.ts';
import { lockBooks, paymentRequests, payments } from './tables.ts';

/** The request that the money was named for or, failing that, one of theirs for just this amount. */
async function findRequest(
  tx: Tx,
  { requestId, contactId, jobId, amountCents }: CheckedInput<'recordPayment'>,
  open: PaymentRequest[],
): Promise<PaymentRequest | undefined> {
  if (!requestId) {
    const alike = open.filter((request) => request.amountCents === amountCents);
    const onJob = alike.find((request) => request.jobId === (jobId ?? null));
    return onJob ?? alike.find((request) => !jobId || !request.jobId);
  }
  const request = await paymentRequests.get(tx, requestId);
  if (request.contactId === contactId) return request;
  throw invalid('This request is for someone else.', 'requestId');
}

/** Any link of the job that would now collect too much is closed. What is left stays as its balance. */
async function closeOtherLinks(tx: Tx, payment: Payment, others: PaymentRequest[]): Promise<void> {
  if (!payment.jobId) return;
  const job = await jobs.get(tx, payment.jobId);
  const owed = owedCents(job);
  if (owed === null ? payment.requestId : job.requestedCents <= owed) return;
  for (const { id, jobId } of others) {
    if (jobId === job.id) await closeRequest(tx, id, 'cancelled');
  }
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
  const { id, contactId, method, amountCents } = input;
  const billed = await billTo(tx, input);
  const open = await paymentRequests
    .select(tx)
    .where('contactId', '=', contactId)
    .where('status', 'in', OUTSTANDING)
    .orderBy('createdAt')
    .execute();
  const request = await findRequest(tx, input, open);
  const payment = await addPayment(tx, {
    ...{ id, ...billed, method, amountCents, requestId: request?.id },
    jobId: billed.jobId ?? request?.jobId,
    description: input.description || (request ?? billed).description,
    currency: request?.currency ?? readSetting(tx.business, businessCurrency),
    recordedByName: actor.name,
    paidAt: actor.doneAt,
  });

  const others = open.filter((other) => other.id !== request?.id);
  if (request && others.length < open.length) {
    if (amountCents < request.amountCents) await closeRequest(tx, request.id, 'cancelled');
    else await closeRequest(tx, request.id, 'paid', payment.paidAt);
  }
  await closeOtherLinks(tx, payment, others);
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
  // The debt that it settled stands again. Its link stays closed until someone resends it.
  await paymentRequests.updateWhere(
    tx,
    (eb) => eb('id', '=', before.requestId).and('paidAt', '=', before.paidAt),
    { status: 'expired', paidAt: null, expiresAt: tx.now },
  );
  const payment = await enter(tx, before, {
    kind: 'void',
    sourceId: paymentId,
    amountCents: -before.amountCents,
    byName: actor.name,
    at: tx.now,
  });
  await tx.announce(paymentUndone, payment);
  return payment;
}
