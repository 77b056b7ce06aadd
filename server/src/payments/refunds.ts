import {
  formatMoney,
  NO_REFUND_IN_DISPUTE,
  refundableCents,
  type CheckedInput,
  type Payment,
} from '@sbm/contract';
import { movesForward } from '../core/progress.ts';
import { invalid } from '../core/refusal.ts';
import type { Tx } from '../database/tx.ts';
import type { Actor } from '../http/handler.ts';
import { warnOwners } from './alerts.ts';
import { followUp } from './follow-ups.ts';
import type { ProviderRefund } from './gateway.ts';
import { enter, paymentUndone, recountPayment } from './ledger.ts';
import { lockBooks, payments, type Refund } from './tables.ts';

/** A refund's status only moves forward. Even one that succeeded can come back from the bank. */
const PROGRESS: Refund['status'][] = ['pending', 'succeeded', 'failed'];

export function refundsOf(tx: Tx, paymentId: string): Promise<Refund[]> {
  return tx.db.selectFrom('refunds').selectAll().where('paymentId', '=', paymentId).execute();
}

/** The provider has not confirmed it yet. */
export function isUnsent({ status, providerId }: Refund): boolean {
  return status === 'pending' && !providerId;
}

async function addRefund(
  tx: Tx,
  values: Pick<Refund, 'paymentId' | 'amountCents' | 'byName'>,
): Promise<Refund> {
  const refund = await tx.db
    .insertInto('refunds')
    .values(values)
    .returningAll()
    .executeTakeFirstOrThrow();
  const payment = await recountPayment(tx, refund.paymentId);
  if (refundableCents(payment) <= 0) await tx.announce(paymentUndone, payment);
  return refund;
}

async function advance(tx: Tx, refund: Refund, status: Refund['status'], why = ''): Promise<void> {
  if (!movesForward(PROGRESS, refund.status, status)) return;
  const { id, paymentId, amountCents, byName } = refund;
  await tx.db.updateTable('refunds').set({ status }).where('id', '=', id).execute();
  const payment = await payments.get(tx, paymentId);
  const entry = { sourceId: id, byName, at: tx.now };
  if (status === 'succeeded') {
    await enter(tx, payment, { ...entry, kind: 'refund', amountCents: -amountCents });
    return;
  }
  if (refund.status === 'pending') await recountPayment(tx, paymentId);
  else await enter(tx, payment, { ...entry, kind: 'refund_returned', amountCents });
  await warnOwners(tx, paymentId, `A refund of ${formatMoney(amountCents)} failed. ${why}`.trim());
}

/** Stored first. The provider is called by the follow-up, with the refund's id as the key. */
export async function startRefund(
  tx: Tx,
  { id: paymentId, method }: Payment,
  amountCents: number,
  byName: string | null,
): Promise<void> {
  const refund = await addRefund(tx, { paymentId, amountCents, byName });
  if (method === 'card') followUp.enqueue(tx, { checkoutId: paymentId });
  else await advance(tx, refund, 'succeeded');
}

export async function refundPayment(
  tx: Tx,
  actor: Actor,
  input: CheckedInput<'refundPayment'>,
): Promise<Payment> {
  await lockBooks(tx);
  const payment = await payments.lock(tx, input.paymentId);
  const most = refundableCents(payment);
  const { amountCents = most } = input;
  if (payment.dispute === 'open') throw invalid(NO_REFUND_IN_DISPUTE, 'amountCents');
  if (most <= 0) throw invalid('Nothing is left of this payment to refund.', 'amountCents');
  if (amountCents > most)
    throw invalid(`You can refund at most ${formatMoney(most)}.`, 'amountCents');
  await startRefund(tx, payment, amountCents, actor.name);
  return payments.get(tx, payment.id);
}

export async function failRefund(tx: Tx, { id, paymentId }: Refund, why: string): Promise<void> {
  await lockBooks(tx);
  const refund = (await refundsOf(tx, paymentId)).find((stored) => stored.id === id);
  if (refund && isUnsent(refund)) await advance(tx, refund, 'failed', why);
}

/** Takes over what the provider says, also of refunds that were made in its own dashboard. */
export async function recordProviderRefunds(
  tx: Tx,
  paymentId: string,
  reported: ProviderRefund[],
): Promise<void> {
  for (const { id: providerId, key, amountCents, status } of reported) {
    const known = await refundsOf(tx, paymentId);
    const refund =
      known.find((ours) => ours.providerId === providerId) ??
      known.find((ours) => ours.id === key && isUnsent(ours)) ??
      (await addRefund(tx, { paymentId, amountCents, byName: null }));
    await tx.db.updateTable('refunds').set({ providerId }).where('id', '=', refund.id).execute();
    await advance(tx, refund, status);
  }
}
