import { DAY, MINUTE } from '@sbm/contract';
import {
  ALL_TIME,
  createOffice,
  newPayer,
  press,
  readPage,
  startTestServer,
  submit,
} from '@sbm/test';
import { startLocalStripe } from '@sbm/test/providers/stripe.ts';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { checkStripe } from './check.ts';
import { stripeGateway } from './gateway.ts';

const stripe = await startLocalStripe();
afterAll(() => stripe.stop());
const server = await startTestServer({ payments: stripeGateway(stripe.settings) });
const { books, endpoint } = stripe;
books.clock = server.clock;
stripe.webhookUrl = `${server.url}/callbacks/stripe`;

beforeEach(() => void Object.assign(stripe, { fault: 'ok', losesWebhooks: false, endpoint }));

const connect = async ({ owner }) => (await owner.call('connectPayouts')).url;

/** A customer of a connected business, who has tapped Pay. */
async function atCheckout() {
  const office = await createOffice(server);
  await press(await connect(office));
  const maria = await newPayer(office);
  const request = await maria.request();
  const sale = books.sale(await press(request.linkUrl));
  await office.settle();
  return {
    ...{ office, maria, request, sale },
    status: () => maria.statusOf(request),
    payment: async () => (await maria.payments())[0],
    received: async () => (await office.owner.call('getPaymentTotals', ALL_TIME)).received,
    wait: (milliseconds) => server.moveClockBy(milliseconds).then(() => office.settle()),
  };
}

async function paid() {
  const scene = await atCheckout();
  books.pay(scene.sale);
  await stripe.delivered();
  await scene.wait(2 * MINUTE);
  const { id: paymentId } = await scene.payment();
  return {
    ...scene,
    refund: (amountCents) =>
      scene.office.owner.attempt('refundPayment', { paymentId, amountCents }),
  };
}

describe('a business’s own account', () => {
  test('is connected from Settings, once, and anew if it was closed', async () => {
    const office = await createOffice(server);
    const status = async () => (await office.owner.call('getPayoutStatus')).status;
    const maria = await newPayer(office);
    expect(await status()).toBe('not_connected');
    await expect(maria.request()).rejects.toThrow('An owner must connect payouts in Settings');

    const others = books.accounts.size;
    const [url] = await Promise.all([connect(office), connect(office)]);
    const accounts = [...books.accounts.values()].slice(others);
    expect(accounts).toMatchObject([{ details: { display_name: 'Hill Country Plumbing' } }]);
    expect(await status()).toBe('unfinished');
    expect(await press(url)).toMatch(/\/settings\/billing$/);
    await maria.payOnline();
    expect(books.sales.at(-1)).toMatchObject({
      account: accounts[0].id,
      session: { amount_total: 12_000, currency: 'usd' },
    });

    accounts[0].state = 'closed';
    expect(await status()).toBe('not_connected');
    await press(await connect(office));
    expect(await status()).toBe('ready');
  });

  test('that was taken away fails its refunds, and its links are paid into the next one', async () => {
    const { office, maria, sale, payment, refund } = await paid();
    const { linkUrl } = await maria.request();
    await press(linkUrl);
    books.accounts.delete(sale.account);
    await refund(2000);
    await expect.poll(payment).toMatchObject({
      refundingCents: 0,
      warning: expect.stringContaining('no longer connected'),
    });
    await press(await connect(office));
    expect(books.sale(await press(linkUrl)).account).not.toBe(sale.account);
  });
});

describe('Checkout', () => {
  test('is made on the Pay tap, one at a time, whatever becomes of Stripe’s answer', async () => {
    const { maria } = await atCheckout();
    const { linkUrl } = await maria.request();
    const sessions = () => books.sales.filter(({ session }) => session.success_url === linkUrl);
    await readPage(linkUrl);
    expect(sessions()).toEqual([]);

    for (stripe.fault of ['down', 'rate-limit', 'loses-answer'])
      expect((await submit(linkUrl)).status).toBe(503);
    stripe.fault = 'ok';
    const tabs = await Promise.all([press(linkUrl), press(linkUrl), press(linkUrl)]);
    expect([...new Set(tabs)]).toEqual(sessions().map(({ session }) => session.url));
    expect(sessions()).toHaveLength(1);
  });

  test('is made anew after it ran out, and is closed by cash', async () => {
    const { maria, request, sale, wait } = await atCheckout();
    await wait(DAY);
    const second = books.sale(await press(request.linkUrl));
    expect([sale.session.status, second.session.status]).toEqual(['expired', 'open']);
    await maria.payCash();
    await expect.poll(() => second.session.status).toBe('expired');
  });

  test.each([
    ['succeeded', 'paid', 'Paid. Thank you!'],
    ['failed', 'failed', 'Please try again.'],
  ])(
    'waits for a bank payment with no reminder, until it has %s',
    async (outcome, ending, words) => {
      const { office, maria, request, sale, status, wait } = await atCheckout();
      books.pay(sale, 'bank');
      await stripe.delivered();
      await wait(4 * DAY);
      expect(await readPage(await press(request.linkUrl))).toContain('Your payment is on its way');
      expect(await maria.payments()).toEqual([]);
      expect(JSON.stringify(await office.thread({ id: request.conversationId }))).not.toContain(
        'reminder',
      );

      books.clear(sale, outcome);
      await stripe.delivered();
      expect(await status()).toBe(ending);
      expect(await readPage(request.linkUrl)).toContain(words);
    },
  );
});

describe('a webhook', () => {
  test('changes nothing if it is unsigned, altered, old, or from another account or mode', async () => {
    const { sale, payment } = await paid();
    stripe.losesWebhooks = true;
    books.refund(sale, 2000);
    const event = books.events.findLast(({ type }) => type === 'checkout.session.completed');
    const body = JSON.stringify(event);
    for (const signature of [
      undefined,
      't=1,v1=00',
      stripe.sign(body.replace('12000', '100')),
      stripe.sign(body, 1000),
    ]) {
      const headers = signature && { 'stripe-signature': signature };
      expect(
        (await server.visitor.request('POST', '/callbacks/stripe', event, headers)).status,
      ).toBe(403);
    }
    const foreign = { object: { ...event.data.object, client_reference_id: 'order 66' } };
    for (const change of [
      { account: 'acct_other' },
      { account: undefined },
      { livemode: true },
      { type: 'payout.paid' },
      { data: foreign },
    ]) {
      expect(await stripe.deliver({ ...event, ...change })).toBe(200);
    }
    expect(await payment()).toMatchObject({ refundedCents: 0 });

    stripe.fault = 'down';
    expect(await stripe.deliver(event)).toBe(503);
    stripe.fault = 'ok';
    expect(await stripe.deliver(event)).toBe(200);
    expect(await payment()).toMatchObject({ refundedCents: 2000 });
  });

  test('that says failed or expired after paid leaves it paid', async () => {
    const { maria, status } = await paid();
    const event = books.events.at(-1);
    for (const type of ['async_payment_failed', 'expired', 'completed']) {
      expect(await stripe.deliver({ ...event, type: `checkout.session.${type}` })).toBe(200);
    }
    expect(await status()).toBe('paid');
    expect(await maria.payments()).toHaveLength(1);
  });
});

describe('a refund', () => {
  test('is made once though its answer is lost and Stripe forgets its key', async () => {
    const { office, sale, payment, refund, wait } = await paid();
    Object.assign(stripe, { fault: 'loses-answer', losesWebhooks: true });
    await refund(2000);
    await office.settle();
    expect([sale.refunds, await payment()]).toMatchObject([
      [{ amount: 2000 }],
      { refundingCents: 2000 },
    ]);
    await wait(2 * DAY);
    await expect.poll(payment).toMatchObject({ refundedCents: 2000, refundingCents: 0 });
    expect(sale.refunds).toHaveLength(1);
  });

  test('from Stripe’s dashboard is followed, also when the bank sends it back', async () => {
    const { sale, payment, received } = await paid();
    const refund = books.refund(sale, 5000, { status: 'pending' });
    await expect.poll(payment).toMatchObject({ refundingCents: 5000, refundedCents: 0 });
    books.endRefund(sale, refund, 'succeeded');
    await expect.poll(received).toMatchObject([{ paidCents: 12_000, refundedCents: 5000 }]);
    books.endRefund(sale, refund, 'failed');
    await expect
      .poll(payment)
      .toMatchObject({ refundedCents: 0, warning: 'A refund of $50.00 failed.' });
  });

  test('that Stripe refuses is shown with the reason', async () => {
    const { sale, payment, refund } = await paid();
    stripe.losesWebhooks = true;
    books.refund(sale, 12_000);
    await refund(2000);
    await expect.poll(payment).toMatchObject({
      refundedCents: 12_000,
      refundingCents: 0,
      warning: 'A refund of $20.00 failed. It has been refunded already.',
    });
  });
});

test('a dispute is shown to the owner, and the books follow its loss and its appeal', async () => {
  const { office, sale, payment, received, refund } = await paid();
  books.dispute(sale);
  await expect.poll(payment).toMatchObject({
    dispute: 'open',
    warning: expect.stringContaining('They dispute this payment'),
  });
  expect(await office.alertsOf(office.owner)).toContain('Check a payment of $120.00');
  expect((await refund(100)).body.message).toBe(
    'A payment cannot be refunded while it is disputed.',
  );

  books.dispute(sale, 'lost');
  await stripe.deliver(books.events.at(-1));
  expect(await received()).toMatchObject([{ paidCents: 12_000, refundedCents: 12_000 }]);
  expect(String((await office.owner.call('exportLedger', ALL_TIME)).body)).toMatch(
    /Chargeback,Online,-120\b/,
  );
  books.dispute(sale, 'won');
  await expect.poll(payment).toMatchObject({ dispute: 'won', refundedCents: 0 });
});

describe('with no webhooks', () => {
  test('a payment shows within minutes, and the sweep finds its refund and its dispute', async () => {
    const { sale, status, payment, wait } = await atCheckout();
    stripe.losesWebhooks = true;
    books.pay(sale);
    await wait(2 * MINUTE);
    expect(await status()).toBe('paid');

    await wait(DAY);
    books.refund(sale, 2000);
    books.dispute(sale);
    await wait(15 * MINUTE);
    expect(await payment()).toMatchObject({ refundedCents: 2000, dispute: 'open' });
  });

  test('the sweep finds a payment whose Checkout a restored backup lacks', async () => {
    const { request, sale, status, received, wait } = await atCheckout();
    await server.sql('delete from checkouts where request_id = $1', [request.id]);
    books.pay(sale);
    await wait(15 * MINUTE);
    expect(await status()).toBe('paid');
    expect(await received()).toMatchObject([{ currency: 'USD', paidCents: 12_000 }]);
  });
});

describe('the check of a deployment', () => {
  const check = (changes) => checkStripe({ ...stripe.settings, publicUrl: server.url, ...changes });

  test('passes good settings', async () => expect(await check()).toEqual([]));

  test.each([
    [{ secretKey: 'sk_test_revoked' }, {}, 'does not accept the secret key'],
    [
      { publicUrl: 'https://app.example.com' },
      {},
      'no webhook endpoint at https://app.example.com/callbacks/stripe',
    ],
    [{}, { application: null }, 'for events on connected accounts'],
    [{}, { status: 'disabled' }, 'is disabled'],
    [
      {},
      { enabled_events: ['checkout.session.completed'] },
      'must also send: checkout.session.async_payment_succeeded',
    ],
  ])('names what is wrong with %j %j', async (settings, setUp, words) => {
    stripe.endpoint = { ...endpoint, ...setUp };
    expect(await check(settings)).toEqual([expect.stringContaining(words)]);
  });
});
