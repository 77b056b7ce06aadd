import { addTime, isPayable, type PaymentRequest } from '@sbm/contract';
import type { InBusiness, Tx } from '../database/tx.ts';
import { followUp, liveCheckout } from './follow-ups.ts';
import type { PaymentGateway } from './gateway.ts';
import { readAccount, unavailable } from './payouts.ts';
import { CHECKOUT_LIFE, reconcile, writeReference } from './reconcile.ts';
import { lockBooks, paymentRequests, type Checkout } from './tables.ts';

async function ensureCheckout(
  tx: Tx,
  requestId: string,
): Promise<{ request: PaymentRequest; checkout: Checkout } | undefined> {
  await lockBooks(tx);
  const request = await paymentRequests.lock(tx, requestId);
  if (!isPayable(request, tx.now)) return undefined;
  const live = await liveCheckout(tx, requestId);
  if (live) return { request, checkout: live };

  const { amountCents, currency } = request;
  const checkout = await tx.db
    .insertInto('checkouts')
    .values({ requestId, amountCents, currency, ...(await readAccount(tx)), createdAt: tx.now })
    .returningAll()
    .executeTakeFirstOrThrow();
  if (request.status === 'failed') await paymentRequests.update(tx, requestId, { status: 'sent' });
  followUp.enqueue(tx, { checkoutId: checkout.id });
  return { request, checkout };
}

/** True if the customer may go there: the request can have closed while the provider was called. */
async function recordOpened(
  tx: Tx,
  { id }: Checkout,
  requestId: string,
  link: { id: string; url: string },
): Promise<boolean> {
  await lockBooks(tx);
  await tx.db
    .updateTable('checkouts')
    .set({ providerId: link.id, url: link.url, status: 'open' })
    .where((eb) => eb.and({ id, status: 'creating' }))
    .execute();
  const isLive = (await liveCheckout(tx, requestId))?.providerId === link.id;
  return isLive && isPayable(await paymentRequests.get(tx, requestId), tx.now);
}

/** The provider's page for a request, or nothing if it cannot be paid. Every tab gets the same one. */
export async function openCheckout(
  gateway: PaymentGateway,
  inBusiness: InBusiness,
  requestId: string,
): Promise<string | undefined> {
  const earlier = await inBusiness((tx) => liveCheckout(tx, requestId));
  if (earlier) await reconcile(gateway, inBusiness, earlier.id).catch(unavailable);

  const wanted = await inBusiness((tx) => ensureCheckout(tx, requestId));
  if (!wanted || wanted.checkout.status === 'processing') return undefined;
  const { request, checkout } = wanted;
  if (checkout.url) return checkout.url;

  const link = await gateway
    .createPaymentLink(checkout.amountCents, checkout.currency, request.description, {
      account: checkout.account,
      key: checkout.id,
      reference: writeReference(checkout),
      returnUrl: request.linkUrl,
      expiresAt: new Date(addTime(checkout.createdAt, CHECKOUT_LIFE)),
    })
    .catch(unavailable);
  return (await inBusiness((tx) => recordOpened(tx, checkout, requestId, link)))
    ? link.url
    : undefined;
}
