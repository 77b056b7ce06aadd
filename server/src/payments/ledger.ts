import {
  formatMoney,
  OUTSTANDING,
  PAYMENT_TOPIC,
  type Payment,
  type PaymentMethod,
  type PaymentRequest,
} from '@sbm/contract';
import { sql, type Insertable } from 'kysely';
import { markAsCustomers } from '../contacts/contacts.ts';
import type { Tables } from '../database/tables.ts';
import { Signal, type Tx } from '../database/tx.ts';
import { noteInThread } from '../inbox/notes.ts';
import { jobs } from '../schedule/tables.ts';
import { payments, type LedgerEntry } from './tables.ts';

export interface PaymentReceived {
  payment: Payment;
  request?: PaymentRequest;
  /** It cleared days after the customer sent it. */
  isDelayed?: boolean;
}

export const paymentReceived = new Signal<PaymentReceived>();
/** Announced when all of a payment is void, refunded or being refunded. */
export const paymentUndone = new Signal<Payment>();

export async function recountJob(tx: Tx, jobId: string | null): Promise<void> {
  if (!jobId) return;
  const entries = sql`from ledger where payment_id in (select id from payments where job_id = ${jobId})`;
  await jobs.update(tx, jobId, {
    paidCents: sql`(select coalesce(sum(amount_cents), 0) ${entries})`,
    refundedCents: sql`(select coalesce(-sum(amount_cents), 0) ${entries} and kind like 'refund%')`,
    requestedCents: sql`(select coalesce(sum(amount_cents), 0) from payment_requests
      where job_id = ${jobId} and status = any(${OUTSTANDING}))`,
  });
}

/** Works a payment's state, and its job's balance, out anew from the ledger. */
export async function recountPayment(tx: Tx, id: string): Promise<Payment> {
  const payment = await payments.update(tx, id, {
    isVoid: sql`exists (select from ledger where payment_id = ${id} and kind = 'void')`,
    refundedCents: sql`(select coalesce(-sum(amount_cents), 0) from ledger
      where payment_id = ${id} and kind like 'refund%')`,
    refundingCents: sql`(select coalesce(sum(amount_cents), 0) from refunds
      where payment_id = ${id} and status = 'pending')`,
  });
  await recountJob(tx, payment.jobId);
  return payment;
}

export const PAID_HOW: Record<PaymentMethod, string> = {
  card: ' online',
  cash: ' in cash',
  cheque: ' by cheque',
  other: '',
};

function describe({
  kind,
  amountCents,
  method,
}: Pick<LedgerEntry, 'kind' | 'amountCents' | 'method'>): string {
  const amount = formatMoney(Math.abs(amountCents));
  return {
    payment: `Paid ${amount}${PAID_HOW[method]}`,
    void: `The entry of ${amount} was voided`,
    refund: `Refunded ${amount}`,
    refund_forced: `Their bank took back ${amount}`,
    refund_returned: `The refund of ${amount} came back`,
  }[kind];
}

/** The only way that money moves: one entry, and one line in the thread. */
export async function enter(
  tx: Tx,
  { id: paymentId, currency, method, conversationId }: Payment,
  movement: Pick<LedgerEntry, 'kind' | 'sourceId' | 'amountCents' | 'byName' | 'at'>,
): Promise<Payment> {
  const entry = { paymentId, currency, method, ...movement };
  await tx.db.insertInto('ledger').values(entry).execute();
  const about = { topic: PAYMENT_TOPIC, subjectId: paymentId };
  if (conversationId) await noteInThread(tx, conversationId, describe(entry), about, entry.at);
  return recountPayment(tx, paymentId);
}

export async function addPayment(tx: Tx, values: Insertable<Tables['payments']>): Promise<Payment> {
  const payment = await payments.insert(tx, values);
  const { id: sourceId, contactId, amountCents, recordedByName: byName, paidAt: at } = payment;
  if (contactId) await markAsCustomers(tx, [contactId]);
  return enter(tx, payment, { kind: 'payment', sourceId, amountCents, byName, at });
}
