import { daysBetween, toWallClock, unmadeVisits } from '@sbm/contract';
import { createOffice, startTestServer } from '@sbm/test';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const server = await startTestServer();
const WEEKLY = { unit: 'week' };

const wallClock = (office, { start }) => toWallClock(start, office.business.timeZone);
const dayOf = (office, job) => daysBetween(office.date(0), wallClock(office, job).date);

async function bookSeries(repeat, lastDay) {
  const office = await createOffice(server);
  const first = await office.book({
    ...office.at(0),
    repeat: { ...repeat, until: lastDay && office.date(lastDay) },
  });
  const on = async (day) => (await office.jobs(day, 1))[0];
  const days = async (count = 35) =>
    (await office.jobs(-7, count + 7)).flatMap((job) =>
      job.status === 'cancelled' ? [] : dayOf(office, job),
    );
  return { office, first, on, days };
}

test('a visit years ahead can be read and changed, and keeps its id when it gets its row', async () => {
  const { office, on } = await bookSeries({ unit: 'week', every: 2 });
  const far = await on(14 * 300);
  expect(await office.owner.call('getJob', { jobId: far.id })).toEqual({ ...far, version: 0 });
  await office.change(far, { notes: 'Bring the ladder' });
  expect(await office.jobs(14 * 300, 15)).toMatchObject([
    { id: far.id, notes: 'Bring the ladder' },
    { notes: '' },
  ]);
});

test('a series that moves a day later keeps its last visit', async () => {
  const { office, on, days } = await bookSeries(WEEKLY, 21);
  await office.change(await on(7), { ...office.at(8), following: true });
  expect(await days()).toEqual([0, 8, 15, 22]);
});

test('the customer is told whether a change is to one visit or to all that follow', async () => {
  const { office, first, on } = await bookSeries(WEEKLY);
  const all = { following: true, textCustomer: true };
  await office.change(await on(7), { ...office.at(8), textCustomer: true });
  await office.change(await on(14), { ...office.at(15), ...all });
  await office.owner.call('deleteJob', { jobId: (await on(22)).id, ...all });
  expect(await office.textsTo(first.contactPhone)).toEqual([
    expect.stringContaining('has moved to Tue'),
    expect.stringContaining('has a new time, starting Tue'),
    expect.stringContaining('and so are the regular ones after it'),
  ]);
});

test('of several days a week only one moves, past the others but never onto one', async () => {
  const { office, on, days } = await bookSeries({ ...WEEKLY, weekdays: [1, 3, 5] });
  await office.change(await on(4), { ...office.at(1), following: true });
  expect(await days(14)).toEqual([0, 1, 2, 7, 8, 9]);
  await expect(office.change(await on(7), { ...office.at(9), following: true })).rejects.toThrow(
    'already repeats on that weekday',
  );
});

test('a new rule holds from its visit on, and keeps a skipped week and a changed visit', async () => {
  const { office, on, days } = await bookSeries(WEEKLY);
  await office.owner.call('deleteJob', { jobId: (await on(21)).id });
  const noted = await office.change(await on(35), { notes: 'Hedges too' });
  await office.change(await on(7), { repeat: { ...WEEKLY, every: 2 } });
  expect(await days(60)).toEqual([0, 7, 35, 49]);
  expect(await on(35)).toMatchObject({ id: noted.id, notes: 'Hedges too' });
});

test('a series can be shortened, lengthened, stopped and taken up again', async () => {
  const { office, first, on, days } = await bookSeries(WEEKLY);
  await office.change(await on(21), { notes: 'Has a row' });
  for (const [repeat, expected] of [
    [{ ...WEEKLY, until: office.date(14) }, [0, 7, 14]],
    [{ ...WEEKLY, until: office.date(27) }, [0, 7, 14, 21]],
    [null, [0]],
    [WEEKLY, [0, 7, 14, 21, 28]],
  ]) {
    await office.change(first, { repeat });
    expect(await days()).toEqual(expected);
  }
});

test('an edit that repeats the rule unchanged is for its visit alone', async () => {
  const { office, first, on } = await bookSeries(WEEKLY);
  await office.change(first, { repeat: WEEKLY, notes: 'Just today' });
  expect(await on(7)).toMatchObject({ notes: '' });
});

test('a member who covers a later visit hears that the series is cancelled', async () => {
  const { office, first, on } = await bookSeries(WEEKLY);
  const luis = await office.addMember();
  await office.change(await on(14), { assigneeId: luis.member.id });
  await office.change(first, { status: 'cancelled', following: true });
  expect(await office.alertsOf(luis)).toEqual(['New job', 'Job cancelled']);
});

const RULES = [
  { ...WEEKLY, every: 1, weekdays: [1] },
  { ...WEEKLY, every: 2, weekdays: [] },
  { ...WEEKLY, every: 1, weekdays: [1, 4] },
];

const steps = fc.record({
  act: fc.constantFrom('move', 'move', 'move', 'note', 'cancel', 'delete', 'wait'),
  pick: fc.nat(6),
  reach: fc.nat(3),
  by: fc.integer({ min: -4, max: 9 }),
  time: fc.constantFrom('08:00', '13:30', '23:00'),
});

/** The model is a plain list of visits. `slot` is a visit's day in the series, and `day` where it stands. */
async function play(office, model, rule, { act, pick, reach, by, time }, index) {
  const open = model.filter(({ status }) => status === 'scheduled');
  const visit = open[pick % open.length];
  if (act === 'wait') return office.goTo(index * 3, '05:00');
  const twins =
    visit &&
    (await office.jobs(visit.day, 1)).filter(
      ({ start, status }) =>
        status === 'scheduled' && start === office.at(visit.day, visit.time).start,
    );
  if (twins?.length !== 1) return;

  const [job] = twins;
  const following = act === 'cancel' || act === 'delete' ? reach === 0 : reach > 0;
  const later = following ? model.filter(({ slot }) => slot > visit.slot) : [];
  const reached = [visit, ...later.filter(({ status }) => status === 'scheduled')];
  const set = (visits, changes) => visits.forEach((one) => Object.assign(one, changes));

  if (act === 'delete') {
    await office.owner.call('deleteJob', { jobId: job.id, following });
    return set([visit, ...later], { status: 'deleted' });
  }
  if (act !== 'move') {
    const changes = act === 'note' ? { notes: `Note ${index}` } : { status: 'cancelled' };
    await office.change(job, { ...changes, following });
    return set(reached, changes);
  }

  const day = visit.day + by;
  const { weekdays } = (await office.owner.call('getSeries', job)).rule;
  const { status, body } = await office.owner.attempt('updateJob', {
    jobId: job.id,
    ...office.at(day, time),
    following,
  });
  if (status !== 200) return expect(body.message).toMatch('Move only this visit');

  const isSingle = weekdays.length < 2;
  const inPlace = reached.filter((one) => one.day === one.slot);
  if (following && by !== 0 && (isSingle || weekdays.includes(((visit.slot + 700) % 7) + 1))) {
    const track = later.filter(({ slot }) => isSingle || (slot - visit.slot) % 7 === 0);
    [visit, ...track.sort((a, b) => a.slot - b.slot)].forEach(
      (one, turn) => (one.slot = day + turn * 7 * rule.every),
    );
  }
  for (const one of inPlace) set([one], { day: one.slot, time });
  set([visit], { day, time });
}

test('after any edits, cancels, deletes and waits, no visit is lost, doubled or brought back', async () => {
  const zones = fc.constantFrom('America/Chicago', 'Pacific/Honolulu', 'Pacific/Auckland');
  const script = fc.array(steps, { minLength: 8, maxLength: 8 });
  const property = fc.asyncProperty(
    fc.constantFrom(...RULES),
    fc.boolean(),
    zones,
    script,
    async (rule, ends, timeZone, acts) => {
      const office = await createOffice(server, { timeZone });
      const repeat = { ...rule, until: ends ? office.date(72) : null };
      const { contactId } = await office.book({ ...office.at(0), repeat, remind: false });
      const model = Array.from({ length: ends ? 73 : 400 }, (_, day) => day)
        .filter((day) => [1, ...rule.weekdays].includes((day % (7 * rule.every)) + 1))
        .map((day) => ({ slot: day, day, time: '10:00', status: 'scheduled', notes: '' }));
      const describe = ({ day, time, status, notes }) =>
        [office.date(day), time, status, notes].join();

      for (const [index, step] of acts.entries()) {
        await play(office, model, rule, step, index);
        const range = office.days(-60, 210);
        const [listed, stored, series] = await Promise.all([
          office.jobs(-60, 210),
          office.owner.call('listJobs', { ...range, stored: true }),
          office.owner.call('listSeries'),
        ]);
        expect(
          listed
            .filter(({ status }) => status !== 'cancelled')
            .map((job) => describe({ ...job, ...wallClock(office, job), day: dayOf(office, job) }))
            .sort(),
          `after step ${index}`,
        ).toEqual(
          model
            .filter(({ day, status }) => day < 150 && status === 'scheduled')
            .map(describe)
            .sort(),
        );
        const unmade = unmadeVisits(series.items, { start: range.from, end: range.to });
        const byId = (a, b) => a.id.localeCompare(b.id);
        expect([...stored.items, ...unmade].sort(byId)).toEqual(listed.sort(byId));
      }
      await office.owner.call('deleteContact', { contactId });
    },
  );
  await fc.assert(property, { numRuns: Number(process.env.RUNS ?? 15), endOnFailure: true });
}, 300_000);
