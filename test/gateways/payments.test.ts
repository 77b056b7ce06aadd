// What the server relies on in any `PaymentGateway`, on the stand-in and on Stripe's adapter.
import { randomUUID } from 'node:crypto';
import { HOUR, MINUTE } from '@sbm/contract';
import { standInPayments } from '@sbm/dev/stand-ins/payments.ts';
import { setSwitch } from '@sbm/dev/stand-ins/switches.ts';
import { stripeGateway } from '@sbm/prod/stripe/gateway.ts';
import { PaymentRefusal } from '@sbm/server';
import { createDatabase, press, readPage, submit } from '@sbm/test';
import Fastify from 'fastify';
import pg from 'pg';
import { afterAll, describe, expect, inject, test } from 'vitest';
import { startLocalStripe } from '../providers/stripe.ts';

let ahead = 0;
const clock = { now: () => new Date(Date.now() + ahead) };

async function standIn() {
  const database = await createDatabase(inject('templateDatabase'));
  const pool = new pg.Pool({ connectionString: database.url, max: 2 });
  return {
    gateway: standInPayments(pool, clock),
    setDown: (isDown) => setSwitch(pool, 'faults', { payments: isDown ? 'down' : 'ok' }),
    dispute: (id, status) =>
      pool.query('update dev.charges set dispute = $2, changed_at = $3 where id = $1', [
        id,
        status,
        clock.now(),
      ]),
    stop: () => pool.end().then(() => database.drop()),
  };
}

async function stripe() {
  const local = await startLocalStripe();
  local.books.clock = clock;
  return {
    gateway: stripeGateway(local.settings),
    callBackTo: (origin) => (local.webhookUrl = `${origin}/callbacks/stripe`),
    finishOnboarding: press,
    setDown: (isDown) => (local.fault = isDown ? 'down' : 'ok'),
    dispute: (id, status) =>
      local.books.dispute(local.books.sale(id), status === 'open' ? 'needs_response' : status),
    stop: () => local.stop(),
  };
}

describe.each([
  ['the stand-in', standIn],
  ['Stripe', stripe],
])('%s', async (_name, start) => {
  const provider = await start();
  const { gateway } = provider;
  const news = [];
  const http = Fastify({ forceCloseConnections: true });
  gateway.addCallbackRoutes(http, async (reference) => void news.push(reference));
  const origin = await http.listen({ host: '127.0.0.1', port: 0 });
  provider.callBackTo?.(origin);
  afterAll(() => provider.stop().then(() => http.close()));

  const returnUrl = `${origin}/back`;
  const owner = {
    key: randomUUID(),
    businessName: 'Hill Country Plumbing',
    email: 'dana@example.com',
    currency: 'CAD',
  };
  const as = { account: await gateway.createAccount(owner) };
  const onboarding = await gateway.createOnboardingLink(as.account, returnUrl);
  await provider.finishOnboarding?.(onboarding);

  async function open() {
    const reference = randomUUID();
    const expiresAt = new Date(clock.now().getTime() + HOUR);
    const options = { ...as, key: randomUUID(), reference, returnUrl, expiresAt };
    const create = () => gateway.createPaymentLink(12_000, 'CAD', 'Leak repair', options);
    const link = await create();
    return {
      ...{ ...link, reference, create },
      read: () => gateway.readPayment(link.id, as),
      close: () => gateway.closePaymentLink(link.id, as),
      refund: (cents, key = randomUUID()) => gateway.refund(link.id, cents, { ...as, key }),
    };
  }

  async function paid() {
    const link = await open();
    await press(link.url);
    return link;
  }

  test('makes one account for a key, which is ready once its owner is through', async () => {
    expect(await gateway.createAccount(owner)).toBe(as.account);
    expect(await gateway.createAccount({ ...owner, key: randomUUID() })).not.toBe(as.account);
    expect(await gateway.accountStatus(as)).toBe('ready');
  });

  test('makes one page for a key, takes the money there, leads back and calls back', async () => {
    const { id, url, reference, create, read } = await open();
    expect(await create()).toEqual({ id, url });
    expect(await readPage(url)).toContain('$120.00');
    expect(await read()).toEqual({ status: 'open', refunds: [] });

    ahead += 10 * MINUTE;
    const before = clock.now().setMilliseconds(0);
    expect(await press(url)).toBe(returnUrl);
    await expect.poll(() => news).toContain(reference);
    const { status, paidAt } = await read();
    expect(status).toBe('paid');
    expect(paidAt.getTime()).toBeGreaterThanOrEqual(before);
  });

  test('takes no money on a page that was closed or has expired, and closing keeps what was paid', async () => {
    const [closed, old, settled] = [await open(), await open(), await paid()];
    for (const link of [closed, closed, settled]) await link.close();
    await submit(closed.url);
    ahead += HOUR;
    await submit(old.url);
    await old.close();
    expect(await Promise.all([closed, old, settled].map(({ read }) => read()))).toMatchObject([
      { status: 'expired' },
      { status: 'expired' },
      { status: 'paid' },
    ]);
  });

  test('refunds once for a key, lists every refund, and refuses more than was paid', async () => {
    const { refund, read } = await paid();
    const keys = [randomUUID(), randomUUID(), randomUUID()];
    for (const key of [...keys, ...keys]) await refund(3000, key);
    await expect(refund(3001)).rejects.toThrow(PaymentRefusal);
    await expect((await open()).refund(100)).rejects.toThrow(PaymentRefusal);
    expect((await read()).refunds).toMatchObject(
      keys.map((key) => ({ key, amountCents: 3000, status: 'succeeded' })),
    );
  });

  test.each(['won', 'lost'])(
    'reports a dispute, refunds nothing meanwhile, and says that it was %s',
    async (ending) => {
      const { id, read, refund } = await paid();
      await provider.dispute(id, 'open');
      expect((await read()).dispute).toEqual({ status: 'open', amountCents: 12_000 });
      await expect(refund(100)).rejects.toThrow(PaymentRefusal);
      await provider.dispute(id, ending);
      expect(await read()).toMatchObject({ status: 'paid', dispute: { status: ending } });
    },
  );

  test('lists what was paid, refunded or disputed since a time', async () => {
    const [refunded, disputed] = [await paid(), await paid()];
    ahead += HOUR;
    const since = clock.now();
    expect(await gateway.listChanged(since, as)).toEqual([]);

    await refunded.refund(100);
    await provider.dispute(disputed.id, 'open');
    const changed = [refunded, disputed, await paid()];
    expect(new Set(await gateway.listChanged(since, as))).toEqual(
      new Set(
        changed.map(({ id, reference }) => ({
          id,
          reference,
          amountCents: 12_000,
          currency: 'CAD',
        })),
      ),
    );
  });

  test('does not pass an outage off as an answer or a refusal', async () => {
    const { read, close, refund } = await paid();
    await provider.setDown(true);
    const calls = [
      gateway.accountStatus(as),
      open(),
      read(),
      close(),
      refund(100),
      gateway.listChanged(clock.now(), as),
    ];
    const outcomes = await Promise.allSettled(calls);
    await provider.setDown(false);
    for (const { reason } of outcomes) {
      expect(reason).toBeInstanceOf(Error);
      expect(reason).not.toBeInstanceOf(PaymentRefusal);
    }
  });
});
