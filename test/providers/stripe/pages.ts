import { formatMoney } from '@sbm/contract';
import { button, drawPage } from '@sbm/server/pages/frame.ts';
import type { FastifyInstance } from 'fastify';
import { html } from 'hono/html';
import type { StripeBooks } from './books.ts';

interface Visit {
  Params: { id: string };
  Querystring: { next: string };
}

const HTML = 'text/html; charset=utf-8';

/** The pages that Stripe hosts: Checkout for a customer, and onboarding for an owner. */
export function addHostedPages(http: FastifyInstance, books: StripeBooks): void {
  http.get<Visit>('/c/pay/:id', async ({ params }, reply) => {
    const { name, session } = books.sale(params.id);
    const body = html`<h1>Stripe Checkout</h1>
      <p>${name}: ${formatMoney(session.amount_total)}</p>
      ${session.status === 'open' ? button('Pay') : html`<p>This session is ${session.status}.</p>`}`;
    return reply.type(HTML).send(await drawPage({ title: 'Stripe Checkout', body }));
  });
  http.post<Visit>('/c/pay/:id', ({ params }, reply) => {
    const sale = books.sale(params.id);
    if (sale.session.status === 'open') books.pay(sale);
    return reply.redirect(sale.session.success_url, 303);
  });

  http.get('/onboarding/:id', async (_request, reply) => {
    const body = html`<h1>Stripe onboarding</h1>
      ${button('Finish')}`;
    return reply.type(HTML).send(await drawPage({ title: 'Stripe onboarding', body }));
  });
  http.post<Visit>('/onboarding/:id', ({ params, query }, reply) => {
    const account = books.accounts.get(params.id);
    if (account) account.state = 'active';
    return reply.redirect(query.next, 303);
  });
}
