import { foldText } from '@sbm/contract';
import { sql } from 'kysely';
import { Refusal } from '../core/refusal.ts';
import type { InBusiness, Tx } from '../database/tx.ts';
import type { PaymentGateway } from '../payments/gateway.ts';
import { unavailable } from '../payments/payouts.ts';
import type { MessagingGateway } from '../texting/gateway.ts';
import { carrierUnavailable } from '../texting/numbers.ts';

export interface Providers {
  messaging: MessagingGateway;
  payments: PaymentGateway;
}

async function refuseUnlessReady({ db, business }: Tx, typedName: string): Promise<void> {
  if (foldText(typedName) !== foldText(business.name)) {
    throw new Refusal(409, 'name_differs', 'That is not the name of your business.', {
      field: 'name',
    });
  }
  const unsentRefund = await db
    .selectFrom('refunds')
    .select('id')
    .where((eb) => eb.and({ status: 'pending', providerId: null }))
    .executeTakeFirst();
  if (unsentRefund) {
    const message = 'A refund has not reached the payment service yet. Try again once it has.';
    throw new Refusal(409, 'refund_under_way', message);
  }
}

/** Nobody may pay on a page whose payment we could no longer record. */
async function closeCheckouts(inBusiness: InBusiness, payments: PaymentGateway): Promise<void> {
  const open = await inBusiness(({ db }) =>
    db
      .selectFrom('checkouts')
      .select(['providerId', 'account'])
      .where('status', '=', 'open')
      .execute(),
  );
  for (const { providerId, account } of open) {
    if (providerId) await payments.closePaymentLink(providerId, { account }).catch(unavailable);
  }
}

async function releaseNumber(inBusiness: InBusiness, messaging: MessagingGateway): Promise<void> {
  const held = await inBusiness(({ db }) =>
    db.selectFrom('businessNumbers').select('phoneNumber').executeTakeFirst(),
  );
  if (!held) return;
  await messaging.releaseNumber(held.phoneNumber).catch((error: unknown) => {
    throw carrierUnavailable(error);
  });
}

/**
 * Row security keeps each statement to this business. The rest goes by foreign keys, which decide
 * the order: nothing may still name a member when the business takes its members with it.
 */
const TABLES = [
  'sessions',
  'invites',
  'contacts',
  'businesses',
  'events',
  'pushes',
  'write_keys',
  'tag_counts',
];

async function eraseEverything(tx: Tx): Promise<void> {
  for (const table of TABLES) await sql`delete from ${sql.table(table)}`.execute(tx.db);
  tx.wakeAfterCommit('sessions');
}

/** The providers come first: if one is down, the business stays, and its owner can try again. */
export async function deleteBusiness(
  inBusiness: InBusiness,
  { messaging, payments }: Providers,
  typedName: string,
): Promise<void> {
  await inBusiness((tx) => refuseUnlessReady(tx, typedName));
  await closeCheckouts(inBusiness, payments);
  await releaseNumber(inBusiness, messaging);
  await inBusiness(eraseEverything);
}
