import { addTime, MINUTE } from '@sbm/contract';
import { z } from 'zod';
import type { Tx } from '../database/tx.ts';
import { Task } from '../tasks/task.ts';
import { LIVE_CHECKOUT, type Checkout } from './tables.ts';

/** Compares a checkout with the provider's books, again and again until nothing about it is open. */
export const followUp = new Task('follow-up-checkout', z.object({ checkoutId: z.guid() }));

export const sweep = new Task('sweep-payments', z.object({}));
export const SWEEP_EVERY = 15 * MINUTE;

/** From a business's first request on, each sweep books the next. */
export async function startSweeping(tx: Tx): Promise<void> {
  const isFirst = await tx.db
    .insertInto('paymentSweeps')
    .values({ sweptAt: tx.now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('sweptAt')
    .executeTakeFirst();
  if (isFirst) sweep.enqueue(tx, {}, addTime(tx.now, SWEEP_EVERY));
}

export function liveCheckout(tx: Tx, requestId: string): Promise<Checkout | undefined> {
  return tx.db
    .selectFrom('checkouts')
    .selectAll()
    .where('requestId', '=', requestId)
    .where('status', 'in', LIVE_CHECKOUT)
    .executeTakeFirst();
}

/** The customer has paid in a way that takes days. */
export async function isClearing(tx: Tx, requestId: string): Promise<boolean> {
  return (await liveCheckout(tx, requestId))?.status === 'processing';
}

export async function followUpOnRequest(tx: Tx, requestId: string): Promise<void> {
  const live = await liveCheckout(tx, requestId);
  if (live) followUp.enqueue(tx, { checkoutId: live.id });
}
