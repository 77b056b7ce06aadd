import { randomUUID } from 'node:crypto';
import { NO_REFUND_IN_DISPUTE, SECOND } from '@sbm/contract';
import {
  PaymentRefusal,
  type ChangedPayment,
  type Clock,
  type PaymentGateway,
  type ProviderRefund,
} from '@sbm/server';
import type pg from 'pg';
import { callBackLater } from './callbacks.ts';
import { addCheckoutRoutes, CALLBACK_PATH, keepCharge, readCharge } from './checkout.ts';
import { readFaults } from './faults.ts';

/** A payment provider at which every business is connected from the start. */
export function standInPayments(pool: pg.Pool, clock: Clock): PaymentGateway {
  async function reach(): Promise<void> {
    if ((await readFaults(pool)).payments === 'down') throw new Error('The provider is down');
  }

  async function refundsOf(id: string): Promise<ProviderRefund[]> {
    const { rows } = await pool.query<ProviderRefund>(
      'select id, key, amount_cents as "amountCents", status from dev.refunds where charge_id = $1',
      [id],
    );
    return rows;
  }

  return {
    accountStatus: () => reach().then(() => 'ready'),
    createAccount: ({ key }) => reach().then(() => `account-${key}`),
    createOnboardingLink: (_account, returnUrl) => reach().then(() => returnUrl),

    async createPaymentLink(amountCents, currency, description, options) {
      await reach();
      const id = await keepCharge(pool, {
        id: randomUUID(),
        amountCents,
        currency,
        description,
        ...options,
        paidAt: null,
      });
      return { id, url: new URL(`/c/checkout/${id}`, options.returnUrl).href };
    },

    async readPayment(id) {
      await reach();
      const { status, paidAt, dispute, amountCents } = await readCharge(pool, clock, id);
      return {
        status,
        paidAt: paidAt ?? undefined,
        refunds: await refundsOf(id),
        dispute: dispute ? { status: dispute, amountCents } : undefined,
      };
    },

    async closePaymentLink(id) {
      await reach();
      await pool.query(
        `update dev.charges set status = 'expired' where id = $1 and status = 'open'`,
        [id],
      );
    },

    async refund(id, amountCents, { key }) {
      await reach();
      const charge = await readCharge(pool, clock, id);
      if (charge.dispute && charge.dispute !== 'won')
        throw new PaymentRefusal(NO_REFUND_IN_DISPUTE);
      const others = (await refundsOf(id)).filter(
        (made) => made.key !== key && made.status !== 'failed',
      );
      const total = others.reduce((sum, made) => sum + made.amountCents, amountCents);
      if (charge.status !== 'paid' || total > charge.amountCents) {
        throw new PaymentRefusal('It is more than is left of the payment.');
      }
      await pool.query(
        'insert into dev.refunds (id, key, charge_id, amount_cents) values ($1, $2, $3, $4) on conflict do nothing',
        [randomUUID(), key, id, amountCents],
      );
      await pool.query('update dev.charges set changed_at = $2 where id = $1', [id, clock.now()]);
      await callBackLater(pool, CALLBACK_PATH, { reference: charge.reference }, SECOND);
    },

    async listChanged(since) {
      await reach();
      const { rows } = await pool.query<ChangedPayment>(
        `select id, reference, amount_cents as "amountCents", currency from dev.charges
         where greatest(paid_at, changed_at) >= $1`,
        [since],
      );
      return rows;
    },

    addCallbackRoutes: (http, receive) => addCheckoutRoutes(http, { pool, clock, receive }),
  };
}
