import { DAY, MINUTE } from '@sbm/contract';
import { ALL_TIME, createOffice, newPayer, press, startTestServer } from '@sbm/test';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const server = await startTestServer();
const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);
const pick = (items, which) => items.at(-1 - (which % items.length));

/** One customer and one job. It counts the cash itself, and reads the rest from the provider. */
async function createWorld() {
  const office = await createOffice(server);
  const { owner } = office;
  const maria = await newPayer(office);
  const jobId = await maria.bookJob(50_000);
  const requests = [];
  let cash = 0;

  const charges = () =>
    server.sql(
      `select id, reference, status, amount_cents as cents,
         (select coalesce(sum(amount_cents), 0)::int from dev.refunds where charge_id = charges.id) as refunded
       from dev.charges where starts_with(reference, $1) order by position`,
      [office.business.id],
    );
  const unpaidCharges = async () => (await charges()).filter(({ status }) => status !== 'paid');
  const on = (list, act) => async (step) => {
    const item = pick(await list(), step.which);
    if (item) await act(item, step);
  };
  const onRequest = (act) => on(() => requests, act);
  const onPayment = (act) => on(() => maria.payments(), act);
  async function isAllowed(route, input) {
    const { status } = await owner.attempt(route, input);
    expect(status).toBeLessThan(500);
    return status === 200;
  }
  const bill = ({ cents, which }) => ({ amountCents: cents, jobId: which % 2 ? null : jobId });
  const voided = new Set();

  const actions = {
    request: async (step) => requests.push(await maria.request(bill(step))),
    tapPay: onRequest(({ linkUrl }) => press(linkUrl)),
    pay: onRequest(async ({ linkUrl }) => press(await press(linkUrl))),
    decline: onRequest(async ({ linkUrl }) => press(await press(linkUrl), { decline: 'yes' })),
    cancel: onRequest(({ id }) => isAllowed('cancelPaymentRequest', { requestId: id })),
    resend: onRequest(({ id }) => isAllowed('resendPaymentRequest', { requestId: id })),
    // Even on a page that we had closed, and with no callback.
    takeMoneySilently: on(unpaidCharges, ({ reference }) =>
      server.sql(
        `with lost as (delete from dev.callbacks where body ->> 'reference' = $1)
         update dev.charges set status = 'paid', paid_at = coalesce(paid_at, $2) where reference = $1`,
        [reference, server.clock.now()],
      ),
    ),
    callBackTwice: on(charges, ({ reference }) =>
      Promise.all([1, 2].map(() => owner.dev('/payment-callbacks', { reference }))),
    ),
    async cash(step) {
      await maria.payCash(bill(step));
      cash += step.cents;
    },
    refund: onPayment(async ({ id, method }, { cents }) => {
      const isDone = await isAllowed('refundPayment', { paymentId: id, amountCents: cents });
      if (isDone && method === 'cash') cash -= cents;
    }),
    void: onPayment(async ({ id, amountCents }) => {
      if (!(await isAllowed('voidPayment', { paymentId: id })) || voided.has(id)) return;
      voided.add(id);
      cash -= amountCents;
    }),
  };

  async function check() {
    const taken = (await charges()).filter(({ status }) => status === 'paid');
    const { received } = await owner.call('getPaymentTotals', ALL_TIME);
    const kept = (how) =>
      sum(
        received.map(({ method, paidCents, refundedCents }) =>
          method === how ? paidCents - refundedCents : 0,
        ),
      );
    expect(kept('card')).toBe(sum(taken.map(({ cents, refunded }) => cents - refunded)));
    expect(kept('cash')).toBe(cash);

    const payments = await maria.payments();
    const left = ({ isVoid, amountCents, refundedCents }) =>
      isVoid ? 0 : amountCents - refundedCents;
    const ofJob = (entries) => entries.filter((entry) => entry.jobId === jobId);
    expect(payments.filter((payment) => left(payment) < 0 || payment.refundingCents > 0)).toEqual(
      [],
    );
    expect(sum(payments.map(left))).toBe(kept('card') + cash);
    expect(await maria.job(jobId)).toMatchObject({
      paidCents: sum(ofJob(payments).map(left)),
      requestedCents: sum(ofJob(await maria.outstanding()).map(({ amountCents }) => amountCents)),
    });
  }

  return { office, actions, check };
}

const OFTEN = ['request', 'pay', 'decline', 'takeMoneySilently', 'refund'];
const step = fc.record({
  action: fc.constantFrom(
    ...OFTEN,
    ...OFTEN,
    'request',
    'tapPay',
    'cancel',
    'resend',
    'callBackTwice',
    'cash',
    'void',
  ),
  which: fc.nat(2),
  cents: fc.constantFrom(435, 1999, 12_000),
});
/** The steps of a moment happen at once. */
const moment = fc.array(step, { minLength: 1, maxLength: 3 });

test('in any order of events, our totals equal the gateway’s plus the cash', async () => {
  const property = fc.asyncProperty(
    fc.array(moment, { minLength: 12, maxLength: 20 }),
    fc.constantFrom(15 * MINUTE, 8 * DAY),
    async (moments, pause) => {
      const { office, actions, check } = await createWorld();
      await actions.request({ which: 0, cents: 12_000 });
      for (const steps of moments) await Promise.all(steps.map((one) => actions[one.action](one)));
      await office.settle();
      await server.moveClockBy(pause);
      await office.settle();
      await check();
    },
  );
  await fc.assert(property, { numRuns: 8, endOnFailure: true });
}, 180_000);
