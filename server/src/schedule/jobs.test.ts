import { randomUUID } from 'node:crypto';
import { createOffice, startTestServer } from '@sbm/test';
import { describe, expect, test } from 'vitest';

const server = await startTestServer();
const shared = await createOffice(server);

async function withLuis() {
  const office = await createOffice(server);
  const luis = await office.addMember();
  await luis.call('updateMe', { leadAlerts: false, unassignedAlerts: false });
  return { office, luis, assigneeId: luis.member.id };
}

describe('field cases', () => {
  test('Clock change', async () => {
    const office = await createOffice(server);
    await office.book({
      start: '2027-03-07T09:00:00-06:00',
      end: '2027-03-07T10:00:00-06:00',
      repeat: { unit: 'week', until: '2027-12-01' },
      remind: false,
    });
    const { items } = await office.owner.call('listJobs', {
      from: '2027-03-01T00:00:00Z',
      to: '2027-11-08T00:00:00Z',
    });
    expect([0, 1, -1].map((place) => items.at(place).start)).toEqual([
      '2027-03-07T15:00:00.000Z',
      '2027-03-14T14:00:00.000Z',
      '2027-11-07T15:00:00.000Z',
    ]);
  });

  test('Another zone', async () => {
    const job = await shared.book({
      start: '2090-03-10T07:00:00-08:00',
      end: '2090-03-10T08:00:00-08:00',
      textCustomer: true,
    });
    expect(await shared.textsTo(job.contactPhone)).toEqual([
      'Hi Maria, you are booked with Hill Country Plumbing: Mowing, Fri, Mar 10 at 9:00 AM.',
    ]);
  });

  test('Hidden job', async () => {
    const office = await createOffice(server);
    for (let count = 0; count < 3; count++) await office.book();
    const { id } = await office.book(office.at(2, '23:00', 120));
    expect(await office.jobs(2, 1)).toHaveLength(4);
    expect(await office.jobs(3, 1)).toMatchObject([{ id }]);
  });
});

test('a bad period, range or rule is refused with its reason', async () => {
  const { start } = shared.at(2);
  await expect(shared.book({ end: start })).rejects.toThrow('The end must be after the start.');
  await expect(shared.change(await shared.book(), { start: shared.at(3).start })).rejects.toThrow(
    'The end must be after the start.',
  );
  await expect(shared.jobs(0, 400)).rejects.toThrow('at most a year');
  await expect(shared.book({ repeat: { unit: 'week', until: shared.date(1) } })).rejects.toThrow(
    'The last day is before this visit.',
  );
});

test('booking a lead clears its badge, once however often it is sent, and completing makes a customer', async () => {
  const { contactId, contactPhone } = await shared.newLead();
  await shared.owner.call('updateContact', { contactId, address: '12 Old Mill Rd' });
  const id = randomUUID();
  const [job, again] = await Promise.all([
    shared.book({ id, contactId }),
    shared.book({ id, contactId }),
  ]);
  expect(again).toEqual({ ...job, address: '12 Old Mill Rd' });
  expect(await shared.conversationWith(contactPhone)).toMatchObject({ isLead: false });
  expect(await shared.owner.call('getContact', { contactId })).toMatchObject({ isCustomer: false });

  await shared.change(job, { status: 'completed' });
  expect(await shared.owner.call('getContact', { contactId })).toMatchObject({ isCustomer: true });
  expect((await shared.owner.call('listContactJobs', { contactId })).items).toMatchObject([{ id }]);
});

test('an overlap is allowed and names the other job, also a visit that has no row', async () => {
  const { office, assigneeId } = await withLuis();
  const later = await office.book({ assigneeId, ...office.at(44, '10:30') });
  const weekly = await office.book({ assigneeId, repeat: { unit: 'week' } });
  expect(weekly.overlappingJobIds).toEqual([later.id]);
  const [visit] = await office.jobs(30, 1);
  expect((await office.change(later, office.at(30, '09:30'))).overlappingJobIds).toEqual([
    visit.id,
  ]);
  expect((await office.change(later, office.at(30, '11:00'))).overlappingJobIds).toEqual([]);
  expect((await office.book()).overlappingJobIds).toEqual([]);
});

test('pages hold stored jobs and unmade visits in one order', async () => {
  const office = await createOffice(server);
  await office.book({ repeat: { unit: 'week' } });
  for (const day of [9, 9, 20]) await office.book(office.at(day));
  const paged = [];
  for (let cursor; cursor !== null;) {
    const page = await office.owner.call('listJobs', { ...office.days(0, 35), limit: 3, cursor });
    paged.push(...page.items);
    cursor = page.nextCursor;
  }
  expect(paged).toHaveLength(8);
  expect(paged).toEqual(await office.jobs(0, 35));
});

describe('a change that waited on a phone', () => {
  test.each(['en_route', 'in_progress', 'completed'])(
    'does not make a cancelled job %s',
    async (status) => {
      const job = await shared.change(await shared.book(), { status: 'cancelled' });
      for (const seen of [undefined, { status: 'scheduled' }]) {
        expect(
          await shared.owner.attempt('updateJob', { jobId: job.id, status, seen }),
        ).toMatchObject({
          status: 409,
          body: {
            code: 'stale',
            message: 'This job is already cancelled, so your change was not made.',
          },
        });
      }
    },
  );

  test('does not undo a move, or cancel work that is done', async () => {
    const job = await shared.book();
    await shared.change(job, { ...shared.at(3), status: 'completed' });
    await expect(
      shared.change(job, { ...shared.at(4), seen: { start: job.start } }),
    ).rejects.toThrow('changed in the meantime');
    await expect(
      shared.change(job, { status: 'cancelled', seen: { status: 'scheduled' } }),
    ).rejects.toThrow('already completed');
  });

  test('still takes the job further than a colleague did', async () => {
    const job = await shared.change(await shared.book(), { status: 'en_route' });
    expect(
      await shared.change(job, { status: 'completed', seen: { status: 'scheduled' } }),
    ).toMatchObject({ status: 'completed' });
  });
});

test('the assignee hears of what others do to their job, and the customer if asked', async () => {
  const { office, luis, assigneeId } = await withLuis();
  const job = await office.book({ assigneeId });
  await office.change(job, { notes: 'Side gate', textCustomer: true });
  await luis.call('updateJob', { jobId: job.id, ...office.at(4) });
  await office.change(job, { ...office.at(3, '14:00'), textCustomer: true });
  await office.settle();
  await office.change(job, { status: 'cancelled', textCustomer: true });
  await office.settle();
  await office.change(job, { status: 'scheduled' });
  await office.change(job, { assigneeId: null });
  expect(await office.alertsOf(luis)).toEqual([
    'New job',
    'Job moved',
    'Job cancelled',
    'New job',
    'Job reassigned',
  ]);
  expect(await office.textsTo(job.contactPhone)).toEqual([
    expect.stringMatching(/has moved to Thu, .* at 2:00 PM/),
    expect.stringMatching('is cancelled'),
  ]);
});

test('deleting a job that is done tells nobody that it is cancelled', async () => {
  const { office, luis, assigneeId } = await withLuis();
  const job = await office.change(await office.book({ assigneeId }), { status: 'completed' });
  await office.owner.call('deleteJob', { jobId: job.id, textCustomer: true });
  expect(await office.alertsOf(luis)).toEqual(['New job']);
  expect(await office.textsTo(job.contactPhone)).toEqual([]);
});

test('on a rainy day all the jobs move or none does, with one alert', async () => {
  const { office, luis, assigneeId } = await withLuis();
  const jobs = [await office.book(), await office.book({ repeat: { unit: 'week' } })];
  const changes = jobs.map(({ id }) => ({ jobId: id, assigneeId, ...office.at(3) }));
  await expect(
    office.owner.call('updateJobs', { changes: [...changes, { jobId: randomUUID() }] }),
  ).rejects.toThrow('404');
  expect(await office.jobs(3, 1)).toEqual([]);

  expect((await office.owner.call('updateJobs', { changes })).overlappingJobIds).toHaveLength(2);
  expect(await office.jobs(2, 8)).toMatchObject([office.at(3), office.at(3), office.at(9)]);
  expect(await office.alertsOf(luis)).toEqual(['Your schedule changed']);
});

test("the assignee is alerted when today's customer texts, and not the day before", async () => {
  const { office, luis, assigneeId } = await withLuis();
  const job = await office.book({ assigneeId, remind: false });
  await office.goTo(1, '23:50');
  await office.text(job.contactPhone, 'See you tomorrow');
  await office.goTo(2, '00:10');
  await office.text(job.contactPhone, 'The gate code is 4418');
  expect(await office.alertsOf(luis)).toEqual(['New job', 'Maria Lopez']);
});

test("a removed member's jobs and visits are unassigned", async () => {
  const { office, assigneeId } = await withLuis();
  await office.book({ assigneeId, repeat: { unit: 'month' } });
  await office.owner.call('removeMember', { memberId: assigneeId });
  expect((await office.jobs()).map((job) => job.assigneeId)).toEqual([null, null, null]);
});

test("a contact's jobs take their new name, and go when they are deleted", async () => {
  const office = await createOffice(server);
  const { contactId, contactPhone } = await office.book({
    notes: 'Zanzibar',
    repeat: { unit: 'week' },
  });
  await office.owner.call('updateContact', { contactId, name: 'Maria Zanzibar' });
  expect((await office.jobs(0, 14)).map((job) => job.contactName)).toEqual([
    'Maria Zanzibar',
    'Maria Zanzibar',
  ]);

  await office.owner.call('deleteContact', { contactId });
  await office.goTo(1, '10:01');
  expect(await office.jobs()).toEqual([]);
  expect(await office.textsTo(contactPhone)).toEqual([]);
  expect(await server.tablesHolding('Zanzibar')).toEqual([]);
});

test('a job can be entered as done, which makes a customer', async () => {
  const { status, contactId } = await shared.book({ ...shared.at(-30), status: 'completed' });
  expect(status).toBe('completed');
  expect(await shared.owner.call('getContact', { contactId })).toMatchObject({ isCustomer: true });
});
