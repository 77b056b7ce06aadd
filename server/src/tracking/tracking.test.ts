import { addTime, DONE_AT_HEADER, HOUR, MINUTE, POINT_FRAME } from '@sbm/contract';
import { createOffice, listen, startTestServer } from '@sbm/test';
import { describe, expect, test } from 'vitest';

const server = await startTestServer({
  mapTiles: { url: 'https://{s}.tiles.example.test/{z}/{x}/{y}.png', credit: '© Mappers' },
});
const PLACE = { lat: 30.267153, lng: -97.743061 };
const minutesAgo = (minutes) => addTime(server.clock.now().toISOString(), -minutes * MINUTE);
const waited = (minutes) => ({ [DONE_AT_HEADER]: minutesAgo(minutes) });
const pageOf = async ({ url }) => (await fetch(url)).text();
const pointOf = async ({ url }) => (await (await fetch(`${url}/data`)).json()).point;

async function aJob() {
  const office = await createOffice(server);
  const luis = await office.addMember();
  const book = () => office.book({ assigneeId: luis.member.id, notes: 'Gate code 4471' });
  return { office, luis, book, job: await book() };
}

async function aTrip() {
  const scene = await aJob();
  const session = await scene.luis.call('startTracking', { jobId: scene.job.id, onMyWay: true });
  const report = (point = {}) =>
    scene.luis.attempt('reportPoint', { sessionId: session.id, ...PLACE, ...point });
  return { ...scene, session, report };
}

test('“On my way” sets the status and texts one link, to a page that tells no more than it must', async () => {
  const { office, luis, job, session, report } = await aTrip();
  const jobId = job.id;
  expect(await luis.call('startTracking', { jobId, onMyWay: true })).toEqual(session);
  expect(await luis.call('setOffWithoutMap', { jobId })).toMatchObject({ status: 'en_route' });
  expect(await office.textsTo(job.contactPhone)).toEqual([
    expect.stringContaining(
      `Luis from Hill Country Plumbing is on the way. Follow along here: ${session.url}`,
    ),
  ]);

  expect(session.url).toBe(`${server.url}/c/track/${session.token}`);
  expect(await pointOf(session)).toBeNull();
  await report();
  const answer = await fetch(session.url);
  expect(answer.headers.get('referrer-policy')).toBe('strict-origin');
  expect(answer.headers.get('content-security-policy')).toContain(' https://*.tiles.example.test;');
  const page = await answer.text();
  expect(page).toMatch(/Hill Country Plumbing.*Luis is on the way.*as of \d+:\d\d.*© Mappers/s);
  expect(page).not.toMatch(/Ortega|Maria|Gate code/);

  await luis.call('updateMe', { name: '2nd van' });
  expect(await pageOf(session)).toContain('Someone is on the way');
});

test('only the newest point is kept, and it reaches the office without entering the log', async () => {
  const { office, session, report } = await aTrip();
  const { socket } = await listen(office.owner);
  const frames = [];
  socket.on('message', (data) => frames.push(JSON.parse(data.toString())));

  await report({ lat: 30.111222, at: minutesAgo(3) });
  const at = minutesAgo(2);
  await report({ at });
  await report({ lat: 30.111222, at: minutesAgo(5) });
  expect(await pointOf(session)).toMatchObject(PLACE);
  expect((await pointOf(session)).age).toBeGreaterThanOrEqual(2 * MINUTE);
  expect((await office.owner.call('listLastPoints')).items).toEqual([
    { sessionId: session.id, at },
  ]);
  await expect.poll(() => frames.filter(({ type }) => type === POINT_FRAME)).toHaveLength(2);
  socket.close();
  expect(await server.tablesHolding('30.111222')).toEqual([]);

  // A phone whose clock ran ahead must not block the points after it.
  await report({ at: minutesAgo(-60) });
  await report({ lat: 31 });
  expect(await pointOf(session)).toMatchObject({ lat: 31 });
});

test('impossible coordinates, and a colleague’s, are refused', async () => {
  const { office, session, report } = await aTrip();
  for (const point of [
    { lat: 91 },
    { lng: -181 },
    { lat: 'north' },
    { lat: null },
    { lat: 0, lng: 0 },
  ]) {
    expect(await report(point)).toMatchObject({
      status: 400,
      body: { message: 'These coordinates are not a place on Earth.' },
    });
  }
  const theirs = await office.owner.attempt('reportPoint', { sessionId: session.id, ...PLACE });
  expect(theirs.status).toBe(403);
  expect(await pointOf(session)).toBeNull();
});

const status =
  (to) =>
  ({ office, job }) =>
    office.change(job, { status: to });

test.each(
  Object.entries({
    'the start of the job': status('in_progress'),
    completion: status('completed'),
    cancellation: status('cancelled'),
    'a step back to scheduled': status('scheduled'),
    deletion: ({ luis, job }) => luis.call('deleteJob', { jobId: job.id }),
    reassignment: ({ office, job }) => office.change(job, { assigneeId: office.owner.member.id }),
    'the member’s removal': ({ office, luis }) =>
      office.owner.call('removeMember', { memberId: luis.member.id }),
    Stop: ({ luis, session }) => luis.call('stopTracking', { sessionId: session.id }),
    'sharing for the next job': async ({ luis, book }) =>
      luis.call('startTracking', { jobId: (await book()).id }),
    'setting off for an unassigned job without a map': async ({ luis, office }) =>
      luis.call('setOffWithoutMap', { jobId: (await office.book()).id }),
    'starting another job': async ({ office, book }) =>
      office.change(await book(), { status: 'in_progress' }),
    'starting a job that is not theirs': async ({ luis, office }) =>
      luis.call('updateJob', { jobId: (await office.book()).id, status: 'in_progress' }),
    '3 hours': () => server.moveClockBy(3 * HOUR),
  }),
)('a session ends at %s, and its point is erased', async (_cause, end) => {
  const trip = await aTrip();
  const { office, session, report } = trip;
  await report({ lat: 30.999888 });
  expect(await pageOf(session)).toContain('30.999888');

  await end(trip);
  expect(await pageOf(session)).toContain('<title>Tracking ended');
  expect([403, 401, 404, 409]).toContain((await report({ lat: 30.999888 })).status);
  expect(await pointOf(session)).toBeNull();
  await office.settle();
  expect((await office.owner.call('listTrackingSessions')).items).not.toContainEqual(session);
  expect(await server.tablesHolding('30.999888')).toEqual([]);
});

test.each([
  ['startTracking', { onMyWay: true }],
  ['setOffWithoutMap', {}],
])('a trip goes on when a colleague covers its member’s next job, by %s', async (setOff, input) => {
  const { office, book, report } = await aTrip();
  const jobId = (await book()).id;
  await office.owner.call(setOff, { jobId, ...input });
  await office.owner.call('updateJob', { jobId, status: 'in_progress' });
  expect((await report()).status).toBe(200);
});

test('nothing starts for a job that is under way, or a customer who opted out', async () => {
  const { office, luis, job, book } = await aJob();
  const started = await office.change(await book(), { status: 'in_progress' });
  await office.text(job.contactPhone, 'STOP');
  const start = async ({ id }) =>
    (await luis.attempt('startTracking', { jobId: id, onMyWay: true })).body;
  expect(await start(started)).toMatchObject({ code: 'stale' });
  expect(await start(job)).toMatchObject({ code: 'not_textable' });
  expect((await luis.call('listTrackingSessions')).items).toEqual([]);
});

describe('what waited offline', () => {
  test.each([
    [14, [expect.stringContaining('Luis from Hill Country Plumbing is on the way.')], []],
    [16, [], ['Your “On my way” text was not sent']],
  ])('“On my way” after %i minutes', async (minutes, texts, alerts) => {
    const { office, luis, job } = await aJob();
    const changed = await luis.call('setOffWithoutMap', { jobId: job.id }, waited(minutes));
    expect(changed.status).toBe('en_route');
    expect(await office.textsTo(job.contactPhone)).toEqual(texts);
    expect((await office.alertsOf(luis)).filter((title) => /On my way/.test(title))).toEqual(
      alerts,
    );
  });

  test('“On my way” does not go for a job that has since been moved', async () => {
    const { office, luis, job } = await aJob();
    await office.change(job, office.at(4));
    const input = { jobId: job.id, seen: { start: job.start } };
    expect((await luis.attempt('setOffWithoutMap', input, waited(1))).body.code).toBe('stale');
    expect(await office.textsTo(job.contactPhone)).toEqual([]);
  });

  test('the last visit’s steps do not end the trip to the next', async () => {
    const { luis, book, report } = await aTrip();
    const jobId = (await book()).id;
    await luis.call('setOffWithoutMap', { jobId }, waited(90));
    await luis.call('updateJob', { jobId, status: 'in_progress' }, waited(60));
    expect((await report()).status).toBe(200);
  });
});
