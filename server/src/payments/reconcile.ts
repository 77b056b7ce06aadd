import { addTime, DAY, HOUR, isPayable, MINUTE } from '@sbm/contract';
import { z } from 'zod';
import { unlessDeleted } from '../core/refusal.ts';
import { forBusiness, type InBusiness, type Transact, type Tx } from '../database/tx.ts';
import type { TaskHandler } from '../tasks/task.ts';
import { followUp } from './follow-ups.ts';
import {
  PaymentRefusal,
  type PaymentGateway,
  type ProviderPayment,
  type ReceivePaymentNews,
} from './gateway.ts';
import { failRefund, isUnsent, refundsOf } from './refunds.ts';
import { getCheckout, settle } from './settle.ts';
import { LIVE_CHECKOUT, lockBooks, type Checkout, type Refund } from './tables.ts';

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
  // Else the later look booked here could replace one that a refund has just booked for now.
  await lockBooks(tx);
  await tx.db
    .updateTable('checkouts')
    .set({ status: 'expired' })
    .where((eb) => eb.and({ id: checkoutId, status: 'creating' }))
    .where('createdAt', '<', addTime(tx.now, -CREATION_PATIENCE))
    .execute();
  const { checkout, request } = await getCheckout(tx, checkoutId);
  const pending = (await refundsOf(tx, checkoutId)).filter(({ status }) => status === 'pending');
  const unsentRefunds = pending.filter(isUnsent);

  if (pending.length > 0 || LIVE_CHECKOUT.includes(checkout.status)) {
    const isBeingPaid =
      ['creating', 'open'].includes(checkout.status) && tx.now < addTime(checkout.createdAt, DAY);
    const wait = isBeingPaid || unsentRefunds.length > 0 ? MINUTE : HOUR;
    followUp.enqueue(tx, { checkoutId }, addTime(tx.now, wait));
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

  const takeOver = async (): Promise<ProviderPayment> => {
    const reported = await gateway.readPayment(providerId, { account });
    await inBusiness((tx) => settle(tx, checkoutId, reported));
    return reported;
  };

  if (work.mustClose) await gateway.closePaymentLink(providerId, { account });
  const reported = await takeOver();
  for (const refund of work.unsentRefunds) {
    // A provider forgets its keys after a day, so an earlier try is looked for first.
    if (reported.refunds.some(({ key }) => key === refund.id)) continue;
    try {
      await gateway.refund(providerId, refund.amountCents, { account, key: refund.id });
    } catch (error) {
      if (!(error instanceof PaymentRefusal)) throw error;
      await inBusiness((tx) => failRefund(tx, refund, error.message));
    }
    await takeOver();
  }
}

export function followUpOnCheckouts(gateway: PaymentGateway): TaskHandler {
  return followUp.handledBy(({ checkoutId }, inBusiness) =>
    reconcile(gateway, inBusiness, checkoutId),
  );
}

export type Reference = Record<'businessId' | 'checkoutId' | 'requestId', string>;

export function writeReference({ businessId, id, requestId }: Checkout): string {
  return [businessId, id, requestId].join('.');
}

/** The business's account can have payments that are not ours. Those have no such reference. */
export function readReference(reference: string): Reference | undefined {
  const ids = z.tuple([z.guid(), z.guid(), z.guid()]).safeParse(reference.split('.')).data;
  return ids && { businessId: ids[0], checkoutId: ids[1], requestId: ids[2] };
}

export function receivePaymentNews(
  gateway: PaymentGateway,
  transact: Transact,
): ReceivePaymentNews {
  const receive: ReceivePaymentNews = async (reference, from) => {
    const ids = readReference(reference);
    if (!ids) return;
    const inBusiness = forBusiness(transact, ids);
    const { checkout } = await inBusiness((tx) => getCheckout(tx, ids.checkoutId));
    if (!from || from.account === checkout.account)
      await reconcile(gateway, inBusiness, checkout.id);
  };
  return (reference, from) => receive(reference, from).catch(unlessDeleted);
}
