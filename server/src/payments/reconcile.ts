import { addTime, HOUR, isPayable, MINUTE } from '@sbm/contract';
import { z } from 'zod';
import type { InBusiness, Transact, Tx } from '../database/tx.ts';
import type { TaskHandler } from '../tasks/task.ts';
import { followUp } from './follow-ups.ts';
import { PaymentRefusal, type PaymentGateway, type ReceivePaymentNews } from './gateway.ts';
import { failRefund, refundsOf } from './refunds.ts';
import { getCheckout, settle } from './settle.ts';
import { LIVE_CHECKOUT, type Checkout, type Refund } from './tables.ts';
import { unlessDeleted } from '../core/refusal.ts';

export const CHECKOUT_LIFE = HOUR;
/** Nobody was given the address of a checkout whose creation never answered, so it cannot be paid. */
const CREATION_PATIENCE = 2 * MINUTE;

interface OpenWork {
  checkout: Checkout;
  mustClose: boolean;
  unsentRefunds: Refund[];
}

/** While anything is open, the next look is booked before this one is taken, whatever comes of it. */
async function findOpenWork(tx: Tx, checkoutId: string): Promise<OpenWork> {
  await tx.db
    .updateTable('checkouts')
    .set({ status: 'expired' })
    .where((eb) => eb.and({ id: checkoutId, status: 'creating' }))
    .where('createdAt', '<', addTime(tx.now, -CREATION_PATIENCE))
    .execute();
  const { checkout, request } = await getCheckout(tx, checkoutId);
  const pending = (await refundsOf(tx, checkoutId)).filter(({ status }) => status === 'pending');
  const unsentRefunds = pending.filter(({ providerId }) => !providerId);

  if (pending.length > 0 || LIVE_CHECKOUT.includes(checkout.status)) {
    const takesDays = checkout.status === 'processing' || unsentRefunds.length < pending.length;
    await followUp.enqueue(tx, { checkoutId }, addTime(tx.now, takesDays ? HOUR : MINUTE));
  }
  const isWanted =
    request && isPayable(request, tx.now) && tx.now < addTime(checkout.createdAt, CHECKOUT_LIFE);
  return { checkout, mustClose: checkout.status === 'open' && !isWanted, unsentRefunds };
}

/** Does at the provider what is still owed for a checkout, and takes over what it says. */
export async function reconcile(
  gateway: PaymentGateway,
  inBusiness: InBusiness,
  checkoutId: string,
): Promise<void> {
  const work = await inBusiness((tx) => findOpenWork(tx, checkoutId));
  const { providerId, account } = work.checkout;
  if (!providerId) return;

  if (work.mustClose) await gateway.closePaymentLink(providerId, { account });
  let reported = await gateway.readPayment(providerId, { account });
  for (const refund of work.unsentRefunds) {
    // A provider forgets its keys after a day, so an earlier try is looked for first.
    if (reported.refunds.some(({ key }) => key === refund.id)) continue;
    try {
      await gateway.refund(providerId, refund.amountCents, { account, key: refund.id });
    } catch (error) {
      if (!(error instanceof PaymentRefusal)) throw error;
      await inBusiness((tx) => failRefund(tx, refund, error.message));
    }
    reported = await gateway.readPayment(providerId, { account });
  }
  await inBusiness((tx) => settle(tx, checkoutId, reported));
}

export function followUpOnCheckouts(gateway: PaymentGateway): TaskHandler {
  return followUp.handledBy(({ checkoutId }, inBusiness) =>
    reconcile(gateway, inBusiness, checkoutId),
  );
}

export function writeReference({ businessId, id }: Checkout): string {
  return `${businessId}.${id}`;
}

/** The business's account can have payments that are not ours. Those have no such reference. */
export function receivePaymentNews(
  gateway: PaymentGateway,
  transact: Transact,
): ReceivePaymentNews {
  return async (reference) => {
    const ids = z.tuple([z.guid(), z.guid()]).safeParse(reference.split('.')).data;
    if (!ids) return;
    const [businessId, checkoutId] = ids;
    await reconcile(gateway, (work) => transact({ businessId }, work), checkoutId).catch(
      unlessDeleted,
    );
  };
}
