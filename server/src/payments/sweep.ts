import { addTime, MINUTE } from '@sbm/contract';
import { sql } from 'kysely';
import { unlessDeleted } from '../core/refusal.ts';
import type { TaskHandler } from '../tasks/task.ts';
import { sweep, SWEEP_EVERY } from './follow-ups.ts';
import type { PaymentGateway } from './gateway.ts';
import { readAccount } from './payouts.ts';
import { readReference, reconcile } from './reconcile.ts';

/** For clocks that differ, and for changes that a provider lists late. */
const OVERLAP = 5 * MINUTE;

/** Finds what became of settled payments while callbacks were lost: refunds and disputes. */
export function sweepPayments(gateway: PaymentGateway): TaskHandler {
  return sweep.handledBy(async (_input, inBusiness) => {
    const { businessId, sweptAt, account, now } = await inBusiness(async (tx) => {
      await sweep.enqueue(tx, {}, addTime(tx.now, SWEEP_EVERY));
      const last = await tx.db.selectFrom('paymentSweeps').selectAll().executeTakeFirstOrThrow();
      return { ...last, ...(await readAccount(tx)), now: tx.now };
    });
    const since = new Date(addTime(sweptAt, -OVERLAP));
    for (const reference of await gateway.listChanged(since, { account })) {
      const ids = readReference(reference);
      if (ids?.businessId !== businessId) continue;
      await reconcile(gateway, inBusiness, ids.checkoutId).catch(unlessDeleted);
    }
    await inBusiness((tx) =>
      tx.db
        .updateTable('paymentSweeps')
        .set({ sweptAt: sql`greatest(swept_at, ${now})` })
        .execute(),
    );
  });
}
