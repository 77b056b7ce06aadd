import { addTime, MINUTE } from '@sbm/contract';
import { sql } from 'kysely';
import type { InBusiness, Tx } from '../database/tx.ts';
import type { TaskHandler } from '../tasks/task.ts';
import { liveCheckout, sweep, SWEEP_EVERY } from './follow-ups.ts';
import type { AccountOptions, ChangedPayment, PaymentGateway } from './gateway.ts';
import { readAccount } from './payouts.ts';
import { readReference, reconcile, type Reference } from './reconcile.ts';
import { lockBooks, paymentRequests } from './tables.ts';

/** For clocks that differ, and for changes that a provider lists late. */
const OVERLAP = 5 * MINUTE;

/** A database that was restored from a backup lacks the checkouts that were opened after it. */
async function rememberCheckout(
  tx: Tx,
  { checkoutId: id, requestId }: Reference,
  { id: providerId, amountCents, currency, account }: ChangedPayment & AccountOptions,
): Promise<void> {
  await lockBooks(tx);
  const request = await paymentRequests.find(tx, requestId);
  // A request has one live checkout, and money counts through an expired one too.
  const status = (await liveCheckout(tx, requestId)) ? 'expired' : 'open';
  await tx.db
    .insertInto('checkouts')
    .values({
      id,
      providerId,
      account,
      amountCents,
      currency,
      status,
      requestId: request?.id,
      createdAt: tx.now,
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Finds what no open checkout would: refunds and disputes whose callbacks were lost, and what a backup lacks. */
export async function sweepPaymentsNow(
  gateway: PaymentGateway,
  inBusiness: InBusiness,
): Promise<void> {
  const { businessId, sweptAt, account, now } = await inBusiness(async (tx) => {
    sweep.enqueue(tx, {}, addTime(tx.now, SWEEP_EVERY));
    const last = await tx.db.selectFrom('paymentSweeps').selectAll().executeTakeFirstOrThrow();
    return { ...last, ...(await readAccount(tx)), now: tx.now };
  });
  if ((await gateway.accountStatus({ account })) === 'not_connected') return;
  const since = new Date(addTime(sweptAt, -OVERLAP));
  for (const changed of await gateway.listChanged(since, { account })) {
    const ids = readReference(changed.reference);
    if (ids?.businessId !== businessId) continue;
    await inBusiness((tx) => rememberCheckout(tx, ids, { ...changed, account }));
    await reconcile(gateway, inBusiness, ids.checkoutId);
  }
  await inBusiness((tx) =>
    tx.db
      .updateTable('paymentSweeps')
      .set({ sweptAt: sql`greatest(swept_at, ${now})` })
      .execute(),
  );
}

export function sweepPayments(gateway: PaymentGateway): TaskHandler {
  return sweep.handledBy((_input, inBusiness) => sweepPaymentsNow(gateway, inBusiness));
}
