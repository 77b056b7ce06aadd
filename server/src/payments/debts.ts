// What a payment, or its voiding, means for the requests that ask for the same money.
import {
  OUTSTANDING,
  owedCents,
  SMALLEST_PAYMENT,
  type Payment,
  type PaymentRequest,
} from '@sbm/contract';
import type { Tx } from '../database/tx.ts';
import { jobs } from '../schedule/tables.ts';
import { recountJob } from './ledger.ts';
import { addRequest, closeRequest } from './requests.ts';
import { billedToOf, paymentRequests, payments } from './tables.ts';

/** If the job's links would now collect more than is owed, closes those that `isSameDebt` picks. */
export async function closeOtherLinks(
  tx: Tx,
  { jobId, requestId }: Payment,
  isSameDebt: (other: PaymentRequest) => boolean = () => true,
): Promise<void> {
  if (!jobId) return;
  const job = await jobs.get(tx, jobId);
  const owed = owedCents(job);
  if (owed === null ? requestId : job.requestedCents <= owed) return;
  const others = await paymentRequests
    .select(tx)
    .where('jobId', '=', jobId)
    .where('status', 'in', OUTSTANDING)
    .execute();
  for (const { id } of others.filter(isSameDebt)) await closeRequest(tx, id, 'cancelled');
}

/** A job's price holds its balance. Without one, a request does, whose link is closed until it is resent. */
async function keepBalance(tx: Tx, request: PaymentRequest, amountCents: number): Promise<void> {
  const { jobId, contactId, currency, isDeposit, requestedById } = request;
  if (!contactId || amountCents < SMALLEST_PAYMENT) return;
  if (jobId && (await jobs.get(tx, jobId)).priceCents !== null) return;
  await addRequest(tx, {
    ...billedToOf(request),
    amountCents,
    currency,
    isDeposit,
    requestedById,
    status: 'expired',
    expiresAt: tx.now,
    createdAt: tx.now,
  });
}

export async function payRequestInPerson(
  tx: Tx,
  request: PaymentRequest,
  payment: Payment,
): Promise<void> {
  const left = request.amountCents - payment.amountCents;
  if (left > 0) await closeRequest(tx, request.id, 'cancelled');
  else await closeRequest(tx, request.id, 'paid', payment.paidAt);
  await tx.db
    .updateTable('paymentRequests')
    .set({ closingEntryId: payment.id })
    .where('id', '=', request.id)
    .execute();
  await keepBalance(tx, request, left);
}

/** The debt that a voided entry settled stands again, unless other money has covered it since. */
export async function restoreDebt(
  tx: Tx,
  { id, requestId, contactId, amountCents }: Payment,
): Promise<void> {
  if (!requestId) return;
  const request = await paymentRequests
    .select(tx)
    .where((eb) => eb.and({ id: requestId, closingEntryId: id }))
    .executeTakeFirst();
  if (!request) return;

  const cover = await payments
    .select(tx)
    .where((eb) => eb.and({ contactId, requestId, isVoid: false }))
    .where('amountCents', '>=', request.amountCents)
    .executeTakeFirst();
  if (cover) {
    await paymentRequests.update(tx, requestId, {
      status: 'paid',
      paidAt: cover.paidAt,
      closingEntryId: cover.id,
    });
  } else if (request.status === 'paid') {
    const status = contactId ? 'expired' : 'cancelled';
    await paymentRequests.update(tx, requestId, { status, paidAt: null, expiresAt: tx.now });
    await recountJob(tx, request.jobId);
  } else {
    await keepBalance(tx, request, amountCents);
  }
}
