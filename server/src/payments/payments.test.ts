import { randomUUID } from 'node:crypto';
import { DAY, DONE_AT_HEADER, MINUTE, readMoney } from '@sbm/contract';
import {
  ALL_TIME,
  createOffice,
  newPayer,
  press,
  readPage,
  startTestServer,
  submit,
  wordsOf,
} from '@sbm/test';
import { beforeEach, describe, expect, test } from 'vitest';

const server = await startTestServer();
const setProvider = (payments) => server.visitor.dev('/faults', { payments });
const callBack = (reference) => server.visitor.dev('/payment-callbacks', { reference });

/** Changes the provider's books behind our back, and answers with the payment's reference. */
async function atProvider(checkoutUrl, status, paidAt = server.clock.now()) {
  const [{ reference }] = await server.sql(
    'update dev.charges set status = $2, paid_at = $3 where id = $1 returning reference',
    [checkoutUrl.split('/').at(-1), status, paidAt],
  );
  return reference;
}

async function setUp() {
  const office = await createOffice(server, { reviewUrl: 'https://reviews.example.com/hcp' });
  const { owner } = office;
  const maria = await newPayer(office);
  return {
    ...{ office, owner, maria },
    texts: () => office.textsTo(maria.contact.phone),
    totals: (period = ALL_TIME) => owner.call('getPaymentTotals', period),
  };
}

beforeEach(() => setProvider('ok').then(() => undefined));

describe('field cases', () => {
  test('Cents: amounts are read as people type them, and an ambiguous one is not', () => {
    expect(['19.99', '1,250.10', '$120', '4.35'].map(readMoney)).toEqual([
      1999, 125_010, 12_000, 435,
    ]);
    expect(['19,99', '1.250', '-5', '1e3', '$'].map(readMoney)).toEqual(Array(5).fill(null));
  });

  test('Repeated callback: five make one payment, one line and one invite', async () => {
    const { office, owner, maria } = await setUp();
    const reference = await atProvider(await press((await maria.request()).linkUrl), 'paid');
    await Promise.all([1, 2, 3, 4].map(() => callBack(reference)));
    await callBack(reference);
    expect(await maria.payments()).toHaveLength(1);
    expect(await maria.notes()).toEqual(['Paid $120.00 online', 'Review invite waiting']);
    expect(await maria.invites()).toHaveLength(1);
    expect(await office.alertsOf(owner)).toEqual(['Payment received: $120.00']);
  });

  test('Two tabs: paying in both makes one charge', async () => {
    const { maria } = await setUp();
    const { linkUrl } = await maria.request();
    const tabs = await Promise.all([press(linkUrl), press(linkUrl)]);
    await Promise.all(tabs.map((tab) => press(tab)));
    expect(
      await server.sql('select status from dev.charges where return_url = $1', [linkUrl]),
    ).toEqual([{ status: 'paid' }]);
    expect(await maria.payments()).toHaveLength(1);
  });

  test('Two tabs: if the provider took two, the second is refunded and the team is told', async () => {
    const { office, owner, maria, totals } = await setUp();
    const { linkUrl } = await maria.request();
    const first = await press(linkUrl);
    await press(first, { decline: 'yes' });
    await press(await press(linkUrl));
    await callBack(await atProvider(first, 'paid'));
    await expect
      .poll(totals)
      .toMatchObject({ received: [{ paidCents: 24_000, refundedCents: 12_000 }] });
    expect(await office.alertsOf(owner)).toContain('Check a payment of $120.00');
    expect(await maria.invites()).toMatchObject([{ status: 'pending' }]);
    expect(await readPage(linkUrl)).toContain('Paid. Thank you!');
  });

  test('Out of order: failed or expired after paid leaves it paid', async () => {
    const { maria } = await setUp();
    const request = await maria.request();
    const checkout = await press(request.linkUrl);
    for (const status of ['paid', 'failed', 'expired', 'paid']) {
      await callBack(await atProvider(checkout, status));
      expect(await maria.statusOf(request)).toBe('paid');
    }
    expect(await maria.payments()).toHaveLength(1);
  });

  test('Late money: paid in the last second, and called back after the expiry, is paid', async () => {
    const { office, maria } = await setUp();
    const request = await maria.request();
    await server.moveClockBy(7 * DAY - 10 * MINUTE);
    const checkout = await press(request.linkUrl);
    await server.moveClockBy(20 * MINUTE);
    await office.settle();
    expect(await maria.statusOf(request)).toBe('expired');

    const lastSecond = new Date(Date.parse(request.expiresAt) - 1000);
    await callBack(await atProvider(checkout, 'paid', lastSecond));
    expect(await maria.statusOf(request)).toBe('paid');
    expect(await maria.payments()).toMatchObject([
      { paidAt: lastSecond.toISOString(), warning: null },
    ]);
  });

  test('No callback: it shows as paid within minutes', async () => {
    const { office, maria } = await setUp();
    const request = await maria.request();
    const checkout = await press(request.linkUrl);
    await office.settle();
    await atProvider(checkout, 'paid');
    await server.moveClockBy(2 * MINUTE);
    await expect.poll(() => maria.statusOf(request)).toBe('paid');
  });
});

describe('a request', () => {
  test('is texted, fails, is paid and becomes its receipt, and whoever asked is told', async () => {
    const { office, owner, maria, texts } = await setUp();
    const [luis, jobId] = [await office.addMember(), await maria.bookJob()];
    const { linkUrl } = await maria.request({ jobId, description: '<b>Valve</b>' }, luis);
    await expect
      .poll(texts)
      .toEqual([
        `Hi Maria, Hill Country Plumbing requests $120.00 for <b>Valve</b>. Pay here: ${linkUrl}`,
      ]);
    expect(await readPage(linkUrl)).toMatch(
      /Hill Country Plumbing.*\$120\.00 USD &lt;b&gt;Valve.*Pay \$120\.00/,
    );

    expect(await readPage(await press(await press(linkUrl), { decline: 'yes' }))).toContain(
      'Please try again.',
    );
    expect(await readPage(await press(await press(linkUrl)))).toMatch(
      /Paid\. Thank you!.*Paid online on/,
    );
    expect(await press(linkUrl)).toBe(linkUrl);
    expect(await maria.job(jobId)).toMatchObject({ paidCents: 12_000, requestedCents: 0 });
    expect(await office.alertsOf(luis)).toEqual([
      'Payment failed: $120.00',
      'Payment received: $120.00',
    ]);
    expect(await office.alertsOf(owner)).toEqual([]);
  });

  test('that is refused leaves nothing behind', async () => {
    const { office, maria, texts } = await setUp();
    for (const amountCents of [99, 1_000_001, 120.5, -100]) {
      await expect(maria.request({ amountCents })).rejects.toThrow('from $1.00 to $10,000.00');
    }
    await setProvider('down');
    await expect(maria.request()).rejects.toThrow('Payment service unavailable');
    await setProvider('ok');
    await office.text(maria.contact.phone, 'STOP');
    await expect(maria.request()).rejects.toThrow('opted out');
    expect(await maria.outstanding()).toEqual([]);
    expect(String(await texts())).not.toContain('Pay here');
  });

  test('tells its customer of an outage, and keeps the currency that it was sent in', async () => {
    const { owner, maria } = await setUp();
    await owner.call('updateSettings', { currency: 'CAD' });
    const { linkUrl } = await maria.request();
    await owner.call('updateSettings', { currency: 'USD' });
    await setProvider('down');
    expect(await wordsOf(await submit(linkUrl))).toMatch(/Payment service unavailable.*Try again/);
    await setProvider('ok');
    await press(await press(linkUrl));
    expect(await maria.payments()).toMatchObject([{ currency: 'CAD' }]);
    expect(maria.contact.isCustomer).toBe(false);
    expect(await owner.call('getContact', { contactId: maria.contact.id })).toMatchObject({
      isCustomer: true,
    });
  });

  test('has one reminder after 3 days, expires after 7, and can be resent and cancelled', async () => {
    const { office, owner, maria, texts } = await setUp();
    const quiet = await setUp();
    await quiet.owner.call('updateSettings', { paymentReminders: false });
    await office.goTo(0, '10:00');
    const { id: requestId, linkUrl } = await maria.request();
    await quiet.maria.request();

    await office.goTo(3, '09:50');
    expect(await texts()).toHaveLength(1);
    await office.goTo(3, '10:10');
    await expect
      .poll(texts)
      .toEqual([expect.anything(), expect.stringContaining('a friendly reminder')]);
    await office.goTo(7, '10:10');
    expect(await quiet.texts()).toHaveLength(1);
    expect(await readPage(await press(linkUrl))).toContain('This link has expired');

    await owner.call('resendPaymentRequest', { requestId });
    await office.goTo(11, '10:00');
    expect((await texts()).slice(2)).toEqual([expect.stringContaining(`Pay here: ${linkUrl}`)]);
    const checkout = await press(linkUrl);
    await owner.call('cancelPaymentRequest', { requestId });
    await office.settle();
    expect(await readPage(await press(checkout))).toContain('This request was cancelled');
    expect(await maria.payments()).toEqual([]);

    await callBack(await atProvider(checkout, 'paid'));
    expect(await maria.payments()).toMatchObject([
      { warning: expect.stringContaining('after its request was cancelled') },
    ]);
  });
});

describe('money in person', () => {
  test('closes the link for the same debt, and voiding it brings the debt back', async () => {
    const { office, owner, maria, totals } = await setUp();
    const [request, other] = [await maria.request(), await maria.request({ amountCents: 5000 })];
    const checkout = await press(request.linkUrl);
    const { id: paymentId } = await maria.payCash({ method: 'cheque' });
    await office.settle();
    expect(await readPage(await press(checkout))).toContain('Paid by cheque');
    expect(await maria.outstanding()).toMatchObject([{ id: other.id }]);

    await owner.call('voidPayment', { paymentId });
    await owner.call('voidPayment', { paymentId });
    expect(await totals()).toMatchObject({
      received: [{ paidCents: 0 }],
      outstanding: [{ cents: 17_000 }],
    });
  });

  test('leaves a balance on the job after a deposit and a part payment', async () => {
    const { maria } = await setUp();
    const jobId = await maria.bookJob();
    await maria.payOnline({ jobId, amountCents: 4000, isDeposit: true });
    const rest = await maria.request({ jobId, amountCents: 8000 });
    await maria.payCash({ jobId, amountCents: 5000 });
    expect(await maria.job(jobId)).toMatchObject({
      priceCents: 12_000,
      paidCents: 9000,
      requestedCents: 0,
    });
    expect(await maria.statusOf(rest)).toBe('cancelled');
  });

  test('keeps what is left of a request that has no job', async () => {
    const { maria } = await setUp();
    await maria.payCash({ requestId: (await maria.request()).id, amountCents: 5000 });
    expect(await maria.outstanding()).toMatchObject([{ amountCents: 7000 }]);
  });

  test('that waited on a phone counts once, from when it was taken, and warns if the link was paid too', async () => {
    const { maria } = await setUp();
    const { linkUrl } = await maria.request();
    const takenAt = server.clock.now().toISOString();
    await press(await press(linkUrl));
    const headers = { [DONE_AT_HEADER]: takenAt, 'idempotency-key': randomUUID() };
    await Promise.all([maria.payCash({}, headers), maria.payCash({}, headers)]);
    expect(await maria.payments()).toMatchObject([
      { method: 'card' },
      { method: 'cash', paidAt: takenAt, warning: expect.stringContaining('may have paid twice') },
    ]);
  });
});

describe('the books', () => {
  test('never refund more than was paid, even at once or while the provider is down', async () => {
    const { office, owner, maria } = await setUp();
    const { linkUrl } = await maria.payOnline();
    const [{ id: paymentId }] = await maria.payments();
    const refund = (amountCents, by = owner) =>
      by.attempt('refundPayment', { paymentId, amountCents });
    expect((await refund(100, await office.addMember())).status).toBe(403);
    expect((await owner.attempt('voidPayment', { paymentId })).status).toBe(409);

    await setProvider('down');
    const answers = await Promise.all([refund(7000), refund(7000)]);
    expect(answers.flatMap(({ body }) => body.message ?? [])).toEqual([
      'You can refund at most $50.00.',
    ]);
    await setProvider('ok');
    await server.moveClockBy(2 * MINUTE);
    await expect.poll(() => readPage(linkUrl)).toContain('$70.00 has been refunded');
    await refund();
    await expect
      .poll(() => maria.payments())
      .toMatchObject([{ refundedCents: 12_000, refundingCents: 0 }]);
  });

  test('list what is unbilled, sum by period, and export who did what', async () => {
    const { office, owner, maria, totals } = await setUp();
    const jobId = await maria.bookJob();
    await owner.call('updateJob', { jobId, status: 'completed' });
    await office.goTo(0, '23:50');
    const { id: paymentId } = await maria.payCash({
      jobId,
      amountCents: 1999,
      description: '=1+1',
    });
    expect((await owner.call('listUnbilledJobs')).items).toMatchObject([{ id: jobId }]);
    expect((await totals()).unbilled).toEqual({ count: 1, cents: 10_001 });

    await office.goTo(1, '00:10');
    await maria.request({ jobId, amountCents: 10_001 });
    await owner.call('refundPayment', { paymentId, amountCents: 435 });
    expect(await totals(office.days(0, 1))).toEqual({
      received: [{ currency: 'USD', method: 'cash', paidCents: 1999, refundedCents: 0 }],
      outstanding: [{ currency: 'USD', count: 1, cents: 10_001 }],
      unbilled: { count: 0, cents: 0 },
    });
    const csv = String((await owner.call('exportLedger', office.days(0, 2))).body);
    const rest = `USD,Maria Alvarez,'=1+1,Dana Whitfield,${paymentId}`;
    expect(
      csv
        .replace(/,\d\d:\d\d|"/g, '')
        .trim()
        .split(/\r?\n/)
        .slice(1),
    ).toEqual([
      `${office.date(0)},Payment,Cash,19.99,${rest}`,
      `${office.date(1)},Refund,Cash,-4.35,${rest}`,
    ]);
  });

  test('keep amount and date of a deleted contact, nothing personal, and money that still arrives', async () => {
    const { office, owner } = await setUp();
    const zelda = await newPayer(office, 'Zelda Quillfeather');
    const paid = await zelda.payOnline({ description: 'Quillfeather’s boiler' });
    const [{ paidAt }] = await zelda.payments();
    const open = await zelda.request({ amountCents: 5000, description: 'Quillfeather’s tap' });
    const checkout = await press(open.linkUrl);
    await owner.call('deleteContact', { contactId: zelda.contact.id });
    await office.settle();
    expect(await readPage(checkout)).toContain('This link no longer works');
    expect(await readPage(paid.linkUrl)).toContain('This link no longer works');

    await callBack(await atProvider(checkout, 'paid'));
    expect((await owner.call('listPayments')).items).toMatchObject([
      { amountCents: 5000, warning: expect.stringContaining('a request that is gone') },
      { amountCents: 12_000, paidAt, contactId: null },
    ]);
    expect(await server.tablesHolding('Quillfeather')).toEqual([]);
  });
});
