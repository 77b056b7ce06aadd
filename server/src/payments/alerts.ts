import {
  conversationPath,
  formatMoney,
  nameOrNumber,
  paymentPath,
  type Payment,
  type PaymentRequest,
} from '@sbm/contract';
import { raiseAlert } from '../alerts/raise.ts';
import type { Tx } from '../database/tx.ts';
import { payments } from './tables.ts';

function alertRequester(
  tx: Tx,
  request: PaymentRequest,
  news: { discreetTitle: string; path: string },
  amountCents = request.amountCents,
): Promise<void> {
  const { requestedById, contactName, contactPhone, conversationId } = request;
  const title = `${news.discreetTitle}: ${formatMoney(amountCents)}`;
  const body = `${nameOrNumber(contactName, contactPhone)} · ${request.description}`;
  return raiseAlert(tx, { memberIds: [requestedById] }, { ...news, title, body, conversationId });
}

export function alertOfPayment(tx: Tx, request: PaymentRequest, payment: Payment): Promise<void> {
  const news = { discreetTitle: 'Payment received', path: paymentPath(payment.id) };
  return alertRequester(tx, request, news, payment.amountCents);
}

export async function alertOfFailure(tx: Tx, request: PaymentRequest): Promise<void> {
  if (!request.conversationId) return;
  const path = conversationPath(request.conversationId);
  await alertRequester(tx, request, { discreetTitle: 'Payment failed', path });
}

export async function warnOwners(
  tx: Tx,
  paymentId: string,
  warning: string,
  alsoIds?: string[],
): Promise<void> {
  const { amountCents, conversationId } = await payments.update(tx, paymentId, { warning });
  await raiseAlert(
    tx,
    { wanting: 'ownerAlerts', memberIds: alsoIds },
    {
      title: `Check a payment of ${formatMoney(amountCents)}`,
      discreetTitle: 'Check a payment',
      body: warning,
      path: paymentPath(paymentId),
      conversationId,
    },
  );
}
