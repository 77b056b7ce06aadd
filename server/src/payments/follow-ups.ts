import { z } from 'zod';
import type { Tx } from '../database/tx.ts';
import { Task } from '../tasks/task.ts';
import { LIVE_CHECKOUT, type Checkout } from './tables.ts';

/** Compares a checkout with the provider's books, again and again until nothing about it is open. */
export const followUp = new Task('follow-up-checkout', z.object({ checkoutId: z.guid() }));

export function liveCheckout(tx: Tx, requestId: string): Promise<Checkout | undefined> {
  return tx.db
    .selectFrom('checkouts')
    .selectAll()
    .where('requestId', '=', requestId)
    .where('status', 'in', LIVE_CHECKOUT)
    .executeTakeFirst();
}

export async function followUpOnRequest(tx: Tx, requestId: string): Promise<void> {
  const live = await liveCheckout(tx, requestId);
  if (live) await followUp.enqueue(tx, { checkoutId: live.id });
}
