import { formatMoney, isPayable, localTime, type PaymentRequest } from '@sbm/contract';
import { html } from 'hono/html';
import { forBusiness, type Transact, type Tx } from '../database/tx.ts';
import { button, notice, type Html, type PageContent } from '../pages/frame.ts';
import type { Link } from '../pages/links.ts';
import type { CustomerPage } from '../pages/serve.ts';
import { openCheckout } from './checkout.ts';
import { liveCheckout } from './follow-ups.ts';
import type { PaymentGateway } from './gateway.ts';
import { PAID_HOW } from './ledger.ts';
import { PAY_PAGE } from './requests.ts';
import { paymentRequests, payments } from './tables.ts';

function bill({ amountCents, currency, description }: PaymentRequest): Html {
  return html`<div>
    <p>
      <span class="figure">${formatMoney(amountCents)}</span> <span class="muted">${currency}</span>
    </p>
    <p>${description}</p>
  </div>`;
}

async function receipt(tx: Tx, request: PaymentRequest, paidAt: string): Promise<PageContent> {
  const { id: requestId, contactId } = request;
  const payment = await payments
    .select(tx)
    .where((eb) => eb.and({ contactId, requestId, paidAt, isVoid: false }))
    .executeTakeFirst();
  const refunded = payment?.refundedCents ?? 0;
  const amountCents = payment?.amountCents ?? request.amountCents;
  const when = localTime(paidAt, tx.business.timeZone).toFormat("LLLL d, yyyy 'at' h:mm a");
  return {
    title: 'Receipt',
    body: html`${refunded < amountCents ? html`<h1 class="success">Paid. Thank you!</h1>` : html`<h1>Refunded</h1>`}
      ${bill({ ...request, amountCents })}
      ${refunded > 0 && html`<p>${formatMoney(refunded)} has been refunded.</p>`}
      <p class="muted">
        ${`Paid${PAID_HOW[payment?.method ?? 'other']} on ${when}.`} Keep this link as your receipt.
      </p>`,
  };
}

async function show(tx: Tx, { subjectId }: Link): Promise<PageContent> {
  const request = await paymentRequests.get(tx, subjectId);
  if (request.paidAt) return receipt(tx, request, request.paidAt);
  const checkout = await liveCheckout(tx, request.id);
  if (checkout?.status === 'processing') {
    const title = 'Your payment is on its way';
    const body = html`<h1>${title}</h1>
      ${bill(request)}
      <p class="muted">It can take a few days. You need not pay again.</p>`;
    return { title, body };
  }
  if (request.status === 'cancelled') {
    return notice('This request was cancelled', 'There is nothing to pay here.');
  }
  if (!isPayable(request, tx.now)) {
    return notice('This link has expired', 'Text or call us, and we’ll send you a new one.');
  }

  const hasFailed = request.status === 'failed';
  return {
    title: 'Payment request',
    // Someone who comes back from paying can be here before the provider's word is.
    head:
      checkout?.status === 'open'
        ? html`<script src="/c/assets/pay/await-payment.js" defer></script>`
        : undefined,
    body: html`<h1>Payment request</h1>
      ${bill(request)}
      ${hasFailed && html`<p class="danger" role="alert">Your payment failed, and you were not charged. Please try again.</p>`}
      ${button(`Pay ${formatMoney(request.amountCents)}`)}`,
  };
}

export function payPage(gateway: PaymentGateway, transact: Transact): CustomerPage {
  return {
    name: PAY_PAGE,
    assets: [new URL('assets/', import.meta.url)],
    show,
    data: async (tx, link) => ({
      isAtProvider: (await liveCheckout(tx, link.subjectId))?.status === 'open',
    }),
    press: (link) => openCheckout(gateway, forBusiness(transact, link), link.subjectId),
  };
}
