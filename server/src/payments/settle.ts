import {
  billedToNobody,
  conversationPath,
  formatMoney,
  isOutstanding,
  nameOrNumber,
  paymentPath,
  type PaymentRequest,
} from '@sbm/contract';
import { raiseAlert } from '../alerts/raise.ts';
import type { Tx } from '../database/tx.ts';
import type { ProviderPayment } from './gateway.ts';
import { addPayment, paymentReceived, warnOwners } from './ledger.ts';
import { recordProviderRefunds, startRefund } from './refunds.ts';
import { closeRequest } from './requests.ts';
import { billedToOf, lockBooks, paymentRequests, type Checkout } from './tables.ts';
import { notFound } from '../core/refusal.ts';

/** A checkout's status only moves forward, and money outranks everything. */
const PROGRESS: Checkout['status'][] = [
  'creating',
  'open',
  'processing',
  'expired',
  'failed',
  'paid',
];

function alertRequester(
  tx: Tx,
  request: PaymentRequest,
  news: { discreetTitle: string; path: string },
): Promise<void> {
  const { requestedById, contactName, contactPhone, amountCents, conversationId } = request;
  const title = `${news.discreetTitle}: ${formatMoney(amountCents)}`;
  const body = `${nameOrNumber(contactName, contactPhone)} · ${request.description}`;
  return raiseAlert(tx, { memberIds: [requestedById] }, { ...news, title, body, conversationId });
}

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
    ...{ id, requestId, amountCents, currency, paidAt, method: 'card' },
  });
  if (!request?.contactId) {
    return warnOwners(tx, id, 'This was paid by a contact who has since been deleted.');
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
  await alertRequester(tx, request, { discreetTitle: 'Payment received', path: paymentPath(id) });
  await tx.announce(paymentReceived, { payment, request });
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
  const { status, isDisputed } = reported;
  const row = tx.db.updateTable('checkouts').where('id', '=', id);

  if (PROGRESS.indexOf(status) > PROGRESS.indexOf(checkout.status)) {
    await row.set({ status }).execute();
    const paidAt = reported.paidAt?.toISOString() ?? tx.now;
    if (status === 'paid')
      await receiveMoney(tx, checkout, request, paidAt < tx.now ? paidAt : tx.now);
    if (status === 'failed' && request?.status === 'sent' && request.conversationId) {
      await paymentRequests.update(tx, request.id, { status });
      const path = conversationPath(request.conversationId);
      await alertRequester(tx, request, { discreetTitle: 'Payment failed', path });
    }
  }
  if (status !== 'paid') return;

  await recordProviderRefunds(tx, id, reported.refunds);
  if (isDisputed && !checkout.isDisputed) {
    await row.set({ isDisputed }).execute();
    await warnOwners(
      tx,
      id,
      'They dispute this payment. Answer in your payment provider’s dashboard.',
    );
  }
}
