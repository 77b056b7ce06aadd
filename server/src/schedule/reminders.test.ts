import { createOffice, startTestServer } from '@sbm/test';
import { describe, expect, test } from 'vitest';

const server = await startTestServer();
const reminderOf = (time) => expect.stringMatching(new RegExp(`a reminder .*${time}\\. Reply YES`));
const answerTo = async ({ owner }, { id }) => (await owner.call('getJob', { jobId: id })).answer;

test('a reminder goes once the day before, and never for a time that is no longer true', async () => {
  const office = await createOffice(server);
  const [kept, moved, cancelled, deleted, quiet] = await Promise.all(
    [1, 2, 3, 4, 5].map(() => office.book()),
  );
  await office.change(moved, office.at(3, '14:00'));
  await office.change(cancelled, { status: 'cancelled' });
  await office.owner.call('deleteJob', { jobId: deleted.id });
  await office.change(quiet, { remind: false });

  await office.goTo(1, '09:50');
  expect(await office.textsTo(kept.contactPhone)).toEqual([]);
  await office.goTo(1, '10:01');
  await office.change(kept, { notes: 'Side gate' });
  await office.goTo(2, '14:01');
  expect(server.carrier.textsFrom(office.business.phoneNumber)).toMatchObject([
    { to: kept.contactPhone, body: reminderOf('Mowing, Wed, .* at 10:00 AM') },
    { to: moved.contactPhone, body: reminderOf('Thu, .* at 2:00 PM') },
  ]);
});

test('a reminder that waits for the morning is withdrawn by a move, a cancel, or the owner', async () => {
  const office = await createOffice(server);
  const jobs = await Promise.all([1, 2, 3].map(() => office.book(office.at(2, '07:00'))));
  await office.goTo(1, '07:01');
  await office.change(jobs[0], office.at(9));
  await office.change(jobs[1], { status: 'cancelled' });
  await office.owner.call('updateSettings', { reminderDays: 0 });
  await office.goTo(8, '12:00');
  const messages = (await Promise.all(jobs.map((job) => office.threadOf(job)))).flat();
  expect(messages.filter(({ direction }) => direction === 'out')).toMatchObject(
    ['The job was changed.', 'The job was cancelled.', 'Reminders were turned off.'].map(
      (reason) => ({ status: 'skipped', reason }),
    ),
  );
});

test("Sunday's, Monday's and an evening job are reminded the day before, within texting hours", async () => {
  const office = await createOffice(server);
  for (const [job, tooSoon, inTime] of [
    [office.at(-1, '09:30'), [-2, '09:20'], [-2, '09:31']],
    [office.at(0, '08:00'), [-1, '11:50'], [-1, '12:01']],
    [office.at(2, '21:00'), [1, '19:20'], [1, '19:31']],
  ]) {
    const { contactPhone } = await office.book(job);
    await office.goTo(...tooSoon);
    expect(await office.textsTo(contactPhone)).toHaveLength(0);
    await office.goTo(...inTime);
    expect(await office.textsTo(contactPhone)).toHaveLength(1);
  }
});

test("with no texts at weekends, Monday's job is reminded on Friday", async () => {
  const office = await createOffice(server);
  const job = await office.book(office.at(7, '09:00'));
  const weekdays = Array(5).fill({ opens: '09:00', closes: '17:00' });
  await office.owner.call('updateSettings', { textingHours: [...weekdays, null, null] });
  await office.goTo(4, '09:01');
  expect(await office.textsTo(job.contactPhone)).toEqual([reminderOf('Mon, .* at 9:00 AM')]);
});

test('each visit of a series is reminded as early as the owner says, unless it is off for that series', async () => {
  const office = await createOffice(server);
  const [loud, quiet] = await Promise.all(
    [1, 2].map(() => office.book({ repeat: { unit: 'week', every: 2 } })),
  );
  await office.change(quiet, { remind: false, following: true });
  await office.owner.call('updateSettings', { reminderDays: 2 });
  for (const day of [0, 9, 14]) await office.goTo(day, '10:01');
  expect(await office.textsTo(loud.contactPhone)).toHaveLength(2);
  expect(await office.textsTo(quiet.contactPhone)).toEqual([]);
});

test('a visit is reminded even if its row is made late', async () => {
  const office = await createOffice(server);
  const job = await office.book({ repeat: { unit: 'week', every: 2 } });
  await office.goTo(15, '11:00');
  expect(await office.textsTo(job.contactPhone)).toEqual([reminderOf('Wed, .* at 10:00 AM')]);
});

test('for healthcare no text names the service, and none asks for CANCEL', async () => {
  const office = await createOffice(server, { industry: 'healthcare' });
  const job = await office.book({ service: 'Colonoscopy', textCustomer: true });
  await office.goTo(1, '10:01');
  await office.change(job, { ...office.at(4), textCustomer: true });
  await office.settle();
  await office.change(job, { status: 'cancelled', textCustomer: true });
  const texts = await office.textsTo(job.contactPhone);
  expect(texts).toHaveLength(4);
  expect(texts.join()).not.toMatch(/Colonoscopy|\bcancel\b/i);
});

describe('once reminders have gone', () => {
  async function remind(count) {
    const office = await createOffice(server);
    const jobs = await Promise.all(Array.from({ length: count }, () => office.book()));
    await office.goTo(1, '10:01');
    return { office, jobs };
  }

  test('a lone YES confirms, and needs no reading, and any more is an ordinary text', async () => {
    const replies = {
      YES: true,
      ' yes. ': true,
      'Yes!!': true,
      'Yes but later': false,
      Yesterday: false,
    };
    const { office, jobs } = await remind(5);
    for (const [body, confirms] of Object.entries(replies)) {
      const job = jobs.pop();
      await office.text(job.contactPhone, body);
      expect(await answerTo(office, job), body).toBe(confirms ? 'confirmed' : null);
      expect(await office.conversationWith(job.contactPhone)).toMatchObject({
        unreadCount: confirms ? 0 : 1,
      });
    }
  });

  test('a YES is an ordinary text after a later text, a move, a second question, or the start', async () => {
    const { office, jobs } = await remind(4);
    const [written, moved, twice, started] = jobs;
    await office.owner.call('sendMessage', {
      conversationId: written.conversationId,
      body: 'Hedges too?',
    });
    await office.change(moved, office.at(9));
    const second = await office.book({ contactId: twice.contactId, ...office.at(2, '15:00') });
    await office.goTo(1, '15:01');
    for (const job of [written, moved, twice]) await office.text(job.contactPhone, 'Yes');
    await office.goTo(2, '10:01');
    await office.text(started.contactPhone, 'Yes');

    for (const job of [...jobs, second]) {
      expect(await answerTo(office, job)).toBeNull();
      expect(await office.conversationWith(job.contactPhone)).toMatchObject({ unreadCount: 1 });
    }
  });

  test('a confirmed job that moves is no longer confirmed', async () => {
    const { office, jobs } = await remind(1);
    await office.text(jobs[0].contactPhone, 'yes');
    expect(await office.change(jobs[0], { notes: 'Side gate' })).toMatchObject({
      answer: 'confirmed',
    });
    expect(await office.change(jobs[0], office.at(9))).toMatchObject({ answer: null });
  });
});

test('CANCEL opts out, keeps the job, and shows the team that it may be meant', async () => {
  const office = await createOffice(server);
  const job = await office.book();
  await office.text((await office.customer()).phone, 'CANCEL');
  await office.text(job.contactPhone, 'Cancel.');
  expect(await office.jobs()).toMatchObject([
    { status: 'scheduled', answer: 'may_want_to_cancel' },
  ]);
  expect(await office.owner.call('getContact', job)).toMatchObject({ optedOut: true });
  expect((await office.threadOf(job)).at(-1).body).toMatch(
    'by CANCEL they may mean their job on Wed',
  );
  expect(await office.alertsOf(office.owner)).toEqual(['A customer may want to cancel']);
});
