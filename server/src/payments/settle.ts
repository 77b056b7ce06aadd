import {
  billedToNobody,
  formatMoney,
  isOutstanding,
  isPayable,
  REQUEST_TOPIC,
  type PaymentRequest,
} from '@sbm/contract';
import { movesForward } from '../core/progress.ts';
import { notFound } from '../core/refusal.ts';
import type { Tx } from '../database/tx.ts';
import { noteInThread } from '../inbox/notes.ts';
import { isAbout, withdrawTexts } from '../texting/waiting-texts.ts';
import { alertOfFailure, alertOfPayment, warnOwners } from './alerts.ts';
import { closeOtherLinks } from './debts.ts';
import { recordDispute } from './disputes.ts';
import type { ProviderPayment } from './gateway.ts';
import { addPayment, paymentReceived } from './ledger.ts';
import { recordProviderRefunds, startRefund } from './refunds.ts';
import { closeRequest } from './requests.ts';
import { billedToOf, lockBooks, paymentRequests, type Checkout } from './tables.ts';

/** A checkout's status only moves forward, and money outranks everything. */
const PROGRESS: Checkout['status'][] = [
  'creating',
  'open',
  'processing',
  'expired',
  'failed',
  'paid',
];

async function wasPaidOnline(tx: Tx, { id, requestId }: Checkout): Promise<boolean> {
  const earlier = await tx.db
    .selectFrom('checkouts')
    .select('id')
    .where('requestId', '=', requestId)
    .where('status', '=', 'paid')
    .where('id', '<>', id)
    .executeTakeFirst();
  return !!earlier;
}

async function receiveMoney(
  tx: Tx,
  checkout: Checkout,
  request: PaymentRequest | undefined,
  paidAt: string,
): Promise<void> {
  const { id, requestId, amountCents, currency } = checkout;
  const payment = await addPayment(tx, {
    ...billedToOf(request ?? billedToNobody),
    id,
    requestId,
    amountCents,
    currency,
    paidAt,
    method: 'card',
  });
  if (!request?.contactId) {
    return warnOwners(
      tx,
      id,
      'This was paid for a request that is gone, as when its contact is deleted.',
    );
  }
  if (await wasPaidOnline(tx, checkout)) {
    await startRefund(tx, payment, amountCents, null);
    const warning = 'They paid the same link twice, so this second payment is refunded.';
    return warnOwners(tx, id, warning, [request.requestedById]);
  }

  await closeRequest(tx, request.id, 'paid', paidAt);
  if (!isOutstanding(request)) {
    const how = request.status === 'paid' ? 'paid another way' : 'cancelled';
    const warning = `This arrived after its request was ${how}. Refund it if it is not owed.`;
    return warnOwners(tx, id, warning, [request.requestedById]);
  }
  await closeOtherLinks(
    tx,
    payment,
    (other) => other.isDeposit || other.amountCents === amountCents,
  );
  await alertOfPayment(tx, request, payment);
  await tx.announce(paymentReceived, {
    payment,
    request,
    isDelayed: checkout.status === 'processing',
  });
}

async function awaitMoney(
  tx: Tx,
  { id, conversationId, amountCents }: PaymentRequest,
): Promise<void> {
  await withdrawTexts(tx, isAbout([id], REQUEST_TOPIC), 'Their payment is on its way.');
  const line = `A payment of ${formatMoney(amountCents)} is on its way. It can take a few days`;
  if (conversationId) await noteInThread(tx, conversationId, line);
}

async function failRequest(tx: Tx, request: PaymentRequest): Promise<void> {
  if (!isOutstanding(request)) return;
  await paymentRequests.update(tx, request.id, {
    status: isPayable(request, tx.now) ? 'failed' : 'expired',
  });
  await alertOfFailure(tx, request);
}

/** Money that took days to clear counts from when it did, so that no past period's books change. */
function timeOfPayment(tx: Tx, checkout: Checkout, reported: ProviderPayment): string {
  const paidAt = checkout.status !== 'processing' && reported.paidAt?.toISOString();
  return paidAt && paidAt < tx.now ? paidAt : tx.now;
}

export async function getCheckout(
  tx: Tx,
  id: string,
): Promise<{ checkout: Checkout; request?: PaymentRequest }> {
  const checkout = await tx.db
    .selectFrom('checkouts')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('payment'));
  const { requestId } = checkout;
  return { checkout, request: requestId ? await paymentRequests.find(tx, requestId) : undefined };
}

/** Brings our books in line with what the provider says. Saying it again changes nothing. */
export async function settle(tx: Tx, id: string, reported: ProviderPayment): Promise<void> {
  await lockBooks(tx);
  const { checkout, request } = await getCheckout(tx, id);
  const { status, dispute } = reported;

  if (movesForward(PROGRESS, checkout.status, status)) {
    await tx.db.updateTable('checkouts').set({ status }).where('id', '=', id).execute();
    if (status === 'paid')
      await receiveMoney(tx, checkout, request, timeOfPayment(tx, checkout, reported));
    if (request && status === 'processing') await awaitMoney(tx, request);
    if (request && status === 'failed') await failRequest(tx, request);
  }
  if (status !== 'paid') return;

  await recordProviderRefunds(tx, id, reported.refunds);
  if (dispute) await recordDispute(tx, id, dispute);
}
