import { addTime, HOUR } from '@sbm/contract';
import { createOffice, newPayer, startTestServer } from '@sbm/test';
import { describe, expect, test } from 'vitest';

const server = await startTestServer();
const reviewUrl = 'https://reviews.example.com/hcp';

async function setUp(settings = {}) {
  const office = await createOffice(server);
  await office.owner.call('updateBusiness', { reviewUrl, ...settings });
  const maria = await newPayer(office);
  const invitesTo = async ({ contact } = maria) =>
    (await office.textsTo(contact.phone)).filter((body) => body.includes(reviewUrl));
  return { office, owner: office.owner, maria, invitesTo };
}

const skipped = (reason) => ({ status: 'skipped', reason });

describe('an invite after a payment', () => {
  test('goes after the delay, once for two payments, and not again for 90 days', async () => {
    const { office, maria, invitesTo } = await setUp();
    await office.goTo(0, '10:00');
    const { paidAt } = await maria.payCash();
    await maria.payOnline();
    expect(await maria.invites()).toMatchObject([
      skipped('Another invite is already waiting.'),
      {
        status: 'pending',
        trigger: 'payment',
        scheduledAt: addTime(paidAt, HOUR),
        sendAt: addTime(paidAt, HOUR),
      },
    ]);
    expect(await invitesTo()).toEqual([]);
    await office.goTo(0, '11:10');
    await expect
      .poll(invitesTo)
      .toEqual([
        expect.stringContaining(
          `Hi Maria, thank you for choosing Hill Country Plumbing! Would you leave us a review? ${reviewUrl}`,
        ),
      ]);

    await office.goTo(89, '10:00');
    await maria.payCash();
    expect((await maria.notes()).at(-1)).toBe(
      'Review invite skipped. They had one in the last 90 days.',
    );
    await office.goTo(91, '10:00');
    await maria.payCash();
    expect((await maria.notes()).at(-1)).toBe('Review invite waiting');
  });

  test('is not made with no review URL or with the automation off, which also stops one that waits', async () => {
    const unset = await setUp({ reviewUrl: '' });
    await unset.maria.payOnline();
    expect(await unset.maria.invites()).toEqual([]);

    const { owner, maria } = await setUp();
    await maria.payCash();
    await owner.call('updateSettings', { reviewAutomation: false });
    await maria.payCash();
    expect(await maria.invites()).toMatchObject([skipped('Automatic invites were turned off.')]);
  });

  test('goes at night only within two hours of paying by the link', async () => {
    const scenes = await Promise.all(
      [0, 120, 121, 0].map((reviewDelayMinutes) => setUp({ reviewDelayMinutes })),
    );
    const [{ office }, , , inCash] = scenes;
    const counts = () =>
      Promise.all(scenes.map(async ({ invitesTo }) => (await invitesTo()).length));
    await office.goTo(0, '22:30');
    for (const { maria } of scenes.slice(0, 3)) await maria.payOnline();
    await Promise.all([inCash.maria.payCash(), inCash.maria.payCash()]);
    await expect.poll(counts).toEqual([1, 0, 0, 0]);
    await office.goTo(1, '00:45');
    await expect.poll(counts).toEqual([1, 1, 0, 0]);
    await office.goTo(1, '10:00');
    await expect.poll(counts).toEqual([1, 1, 1, 1]);
  });

  test('for a deposit waits until the job is completed, and is skipped if it is cancelled', async () => {
    const { office, owner, maria, invitesTo } = await setUp({ reviewDelayMinutes: 0 });
    const tom = await newPayer(office, 'Tom Becker');
    await office.goTo(0, '10:00');
    for (const [payer, status] of [
      [maria, 'completed'],
      [tom, 'cancelled'],
    ]) {
      const jobId = await payer.bookJob();
      await payer.payOnline({ jobId, amountCents: 4000, isDeposit: true });
      expect(await payer.notes()).toContain('Review invite waits until the job is completed');
      await owner.call('updateJob', { jobId, status });
    }
    await expect.poll(invitesTo).toHaveLength(1);
    expect(await tom.invites()).toMatchObject([skipped('The job did not go ahead.')]);
  });

  test('outlasts a part refund, and gives way to the next payment’s after a full one', async () => {
    const { owner, maria } = await setUp();
    await maria.payOnline();
    const [{ id: paymentId }] = await maria.payments();
    await owner.call('refundPayment', { paymentId, amountCents: 2000 });
    expect(await maria.invites()).toMatchObject([{ status: 'pending' }]);
    await maria.payCash({ amountCents: 5000 });
    await owner.call('refundPayment', { paymentId });
    expect(await maria.invites()).toMatchObject([
      { status: 'pending' },
      skipped('The payment was refunded.'),
    ]);
  });

  test('is skipped if they opt out while it waits', async () => {
    const { office, maria, invitesTo } = await setUp();
    await maria.payOnline();
    await office.text(maria.contact.phone, 'STOP');
    await office.goTo(0, '10:00');
    expect(await maria.invites()).toMatchObject([skipped(expect.stringContaining('opted out'))]);
    expect(await invitesTo()).toEqual([]);
  });

  test('can be cancelled, or sent now, and then does not go again', async () => {
    const { office, owner, maria, invitesTo } = await setUp();
    for (const route of ['cancelReviewInvite', 'sendReviewInviteNow']) {
      await maria.payCash();
      const [{ id: reviewInviteId }] = await maria.invites();
      await owner.call(route, { reviewInviteId });
      expect((await owner.attempt('sendReviewInviteNow', { reviewInviteId })).status).toBe(409);
    }
    await office.goTo(0, '10:00');
    expect(await maria.invites()).toMatchObject([
      { status: 'sent' },
      skipped('Dana Whitfield cancelled it.'),
    ]);
    expect(await invitesTo()).toHaveLength(1);
  });
});

test('an invite by hand says what is missing, replaces one that waits, and asks before another', async () => {
  const { owner, maria, invitesTo } = await setUp({ reviewUrl: '' });
  const invite = (again) => owner.call('inviteToReview', { contactId: maria.contact.id, again });
  await expect(invite()).rejects.toThrow('There is no review link yet.');
  await owner.call('updateBusiness', { reviewUrl });
  await maria.payCash();
  await invite();
  expect(await maria.invites()).toMatchObject([
    { status: 'sent', trigger: 'manual' },
    skipped('Dana Whitfield sent one by hand.'),
  ]);
  await expect(invite()).rejects.toThrow('They already had a review invite');
  await invite(true);
  await expect.poll(invitesTo).toHaveLength(2);
});
