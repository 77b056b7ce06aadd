import fastifyFormbody from '@fastify/formbody';
import { formatMoney, SECOND, type DisputeStatus } from '@sbm/contract';
import {
  notFound,
  Refusal,
  type Clock,
  type ProviderPayment,
  type ReceivePaymentNews,
} from '@sbm/server';
import { contentPolicy, drawPage } from '@sbm/server/pages/frame.ts';
import { unavailable } from '@sbm/server/payments/payouts.ts';
import type { FastifyInstance } from 'fastify';
import { html } from 'hono/html';
import type pg from 'pg';
import { z } from 'zod';
import { callBackLater } from './callbacks.ts';
import { addDevRoutes, checked } from './dev-routes.ts';

export const CALLBACK_PATH = '/dev/payment-callbacks';

interface Charge {
  id: string;
  reference: string;
  amountCents: number;
  description: string;
  returnUrl: string;
  status: ProviderPayment['status'];
  paidAt: Date | null;
  dispute: DisputeStatus | null;
}

interface CheckoutParts {
  pool: pg.Pool;
  clock: Clock;
  receive: ReceivePaymentNews;
}

type NewCharge = Omit<Charge, 'status' | 'dispute'> & {
  key: string;
  currency: string;
  expiresAt: Date;
};

/** Answers with the id of the first charge that had this key. */
export async function keepCharge(pool: pg.Pool, charge: NewCharge): Promise<string> {
  const { id, key, reference, amountCents, currency, description, returnUrl, paidAt } = charge;
  const state = [charge.expiresAt, paidAt, paidAt ? 'paid' : 'open'];
  const { rows } = await pool.query<{ id: string }>(
    `insert into dev.charges
       (id, key, reference, amount_cents, currency, description, return_url, expires_at, paid_at, status)
     values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10) on conflict (key) do update set key = $2 returning id`,
    [id, key, reference, amountCents, currency, description, returnUrl, ...state],
  );
  return rows[0]?.id ?? id;
}

export async function readCharge(pool: pg.Pool, clock: Clock, id: string): Promise<Charge> {
  const { rows } = await pool.query<Charge>(
    `select id, reference, amount_cents as "amountCents", description, return_url as "returnUrl",
       case when status = 'open' and expires_at <= $2 then 'expired' else status end as status,
       paid_at as "paidAt", dispute
     from dev.charges where id = $1`,
    [id, clock.now()],
  );
  if (!rows[0]) throw notFound('payment');
  return rows[0];
}

/** The callback comes at once, and then again. */
async function finish(
  parts: CheckoutParts,
  id: string,
  status: 'paid' | 'failed',
): Promise<Charge> {
  const { pool, clock, receive } = parts;
  await pool.query(
    `update dev.charges set status = $2, paid_at = case when $2 = 'paid' then $3::timestamptz end
     where id = $1 and status = 'open' and expires_at > $3`,
    [id, status, clock.now()],
  );
  const charge = await readCharge(pool, clock, id);
  await callBackLater(pool, CALLBACK_PATH, { reference: charge.reference }, SECOND);
  await receive(charge.reference).catch(unavailable);
  return charge;
}

/** The provider's own page. Like a real one it is open to whoever has its address, a phone too. */
async function addPayPage(http: FastifyInstance, parts: CheckoutParts): Promise<void> {
  await http.register(fastifyFormbody);
  http.get<{ Params: { id: string } }>('/c/checkout/:id', async ({ params }, reply) => {
    const charge = await readCharge(parts.pool, parts.clock, params.id);
    if (charge.status !== 'open') return reply.redirect(charge.returnUrl);
    const body = html`<h1>Pretend checkout</h1>
      <p class="muted">This stands in for the payment provider. No money moves.</p>
      <div>
        <p class="figure">${formatMoney(charge.amountCents)}</p>
        <p>${charge.description}</p>
      </div>
      <form method="post"><button>Pay</button></form>
      <form method="post">
        <button class="quiet" name="decline" value="yes">Decline the card</button>
      </form>`;
    return reply
      .type('text/html; charset=utf-8')
      .header('content-security-policy', contentPolicy())
      .send(await drawPage({ title: 'Pretend checkout', body }));
  });
  http.post<{ Params: { id: string }; Body?: { decline?: string } }>(
    '/c/checkout/:id',
    async ({ params, body }, reply) => {
      const { returnUrl } = await finish(parts, params.id, body?.decline ? 'failed' : 'paid');
      return reply.redirect(returnUrl, 303);
    },
  );
}

export function addCheckoutRoutes(http: FastifyInstance, parts: CheckoutParts): void {
  void http.register((scope) => addPayPage(scope, parts));
  addDevRoutes(http, (dev) => {
    dev.post('/payment-callbacks', async ({ body }) => {
      await parts
        .receive(checked(z.object({ reference: z.string() }), body).reference)
        .catch(unavailable);
      return {};
    });

    dev.post('/payments', async ({ body }) => {
      const { linkUrl } = checked(z.object({ linkUrl: z.url() }), body);
      const pressed = await http.inject({ method: 'POST', url: new URL(linkUrl).pathname });
      if (pressed.statusCode === 503) unavailable(undefined);
      const { rows } = await parts.pool.query<{ id: string }>(
        'select id from dev.charges where return_url = $1 order by position desc limit 1',
        [linkUrl],
      );
      const charge = rows[0] && (await readCharge(parts.pool, parts.clock, rows[0].id));
      const isAtProvider = charge && pressed.headers.location?.endsWith(charge.id);
      if (!charge || !(isAtProvider || charge.status === 'paid')) {
        throw new Refusal(409, 'not_payable', 'This link cannot be paid.');
      }
      await finish(parts, charge.id, 'paid');
      return {};
    });
  });
}
