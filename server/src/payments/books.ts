import {
  paymentMethodLabels,
  toWallClock,
  nameOrNumber,
  type CheckedInput,
  type RouteOutput,
  type Payment,
} from '@sbm/contract';
import { sql, type Selectable } from 'kysely';
import { readInBatches } from '../database/batches.ts';
import type { Tables } from '../database/tables.ts';
import type { CsvRow } from '../core/csv.ts';
import type { InBusiness, Tx } from '../database/tx.ts';
import type { Actor } from '../http/handler.ts';
import type { LedgerEntry } from './tables.ts';

type Period = CheckedInput<'getPaymentTotals'>;

// Spelled out, so that the planner knows these for the conditions of their indexes.
export const IS_OUTSTANDING = sql<boolean>`status in ('sent', 'failed', 'expired')`;
export const IS_UNBILLED = sql<boolean>`is_unbilled`;

export async function getPaymentTotals(
  { db }: Tx,
  _actor: Actor,
  { from, to }: Period,
): Promise<RouteOutput<'getPaymentTotals'>> {
  const count = sql<number>`count(*)`.as('count');
  const [received, outstanding, unbilled] = await Promise.all([
    db
      .selectFrom('ledger')
      .select([
        'currency',
        'method',
        sql<number>`sum(amount_cents * (kind in ('payment', 'void'))::int)`.as('paidCents'),
        sql<number>`-sum(amount_cents * (kind like 'refund%')::int)`.as('refundedCents'),
      ])
      .where('at', '>=', from)
      .where('at', '<', to)
      .groupBy(['currency', 'method'])
      .execute(),
    db
      .selectFrom('paymentRequests')
      .select(['currency', count, sql<number>`sum(amount_cents)`.as('cents')])
      .where(IS_OUTSTANDING)
      .groupBy('currency')
      .execute(),
    db
      .selectFrom('jobs')
      .select([
        count,
        sql<number>`coalesce(sum(price_cents - paid_cents - refunded_cents - requested_cents), 0)::bigint`.as(
          'cents',
        ),
      ])
      .where(IS_UNBILLED)
      .executeTakeFirstOrThrow(),
  ]);
  return { received, outstanding, unbilled };
}

const KINDS: Record<LedgerEntry['kind'], string> = {
  payment: 'Payment',
  void: 'Void',
  refund: 'Refund',
  refund_forced: 'Chargeback',
  refund_returned: 'Refund returned',
};

const HEADER = [
  'Date',
  'Time',
  'Type',
  'Method',
  'Amount',
  'Currency',
  'Customer',
  'Description',
  'Recorded by',
  'Reference',
];

type Entry = Selectable<Tables['ledger']> &
  Pick<Payment, 'contactName' | 'contactPhone' | 'description'>;

export async function* ledgerRows(
  inBusiness: InBusiness,
  { from, to }: Period,
): AsyncGenerator<CsvRow> {
  const timeZone = await inBusiness((tx) => Promise.resolve(tx.business.timeZone));
  const entries = readInBatches<Entry>(inBusiness, ({ db }, last) =>
    db
      .selectFrom('ledger')
      .innerJoin('payments', 'payments.id', 'paymentId')
      .selectAll('ledger')
      .select(['contactName', 'contactPhone', 'description'])
      .where(sql<boolean>`(at, position) > (${last?.at ?? from}, ${last?.position ?? 0})`)
      .where('at', '<', to)
      .orderBy('at')
      .orderBy('position')
      .limit(1000)
      .execute(),
  );
  yield HEADER;
  for await (const entry of entries) {
    const { date, time } = toWallClock(entry.at, timeZone);
    const customer = nameOrNumber(entry.contactName, entry.contactPhone) || 'Deleted contact';
    yield [
      date,
      time,
      KINDS[entry.kind],
      paymentMethodLabels[entry.method],
      entry.amountCents / 100,
      entry.currency,
      customer,
      entry.description,
      entry.byName,
      entry.paymentId,
    ];
  }
}
