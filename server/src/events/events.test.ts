import { DAY, RELOAD_EVENT, socketCloseCodes } from '@sbm/contract';
import {
  Client,
  createTeam,
  listen,
  newPhone,
  openSocket,
  signIn,
  startTestServer,
} from '@sbm/test';
import { expect, test } from 'vitest';

const server = await startTestServer();
const other = await server.startAnother();

async function wholeLog(client, after = 0) {
  const { items, nextCursor } = await client.call('listEvents', { after });
  return nextCursor ? [...items, ...(await wholeLog(client, Number(nextCursor)))] : items;
}

const emit = (team, count, data = {}) =>
  server.transactAt(server.clock)({ businessId: team.business.id }, async (tx) => {
    for (let made = 0; made < count; made++) tx.emit('test.happened', data);
  });

test('the log has no gaps, and sockets on both servers get exactly it', async () => {
  const team = await createTeam(server);
  const neighbour = await listen((await createTeam(server)).owner);
  const listeners = [
    await listen(team.owner, 0),
    await listen(new Client(other.url, team.owner.token), 0),
  ];
  const phones = Array.from({ length: 10 }, newPhone);
  const texts = Promise.all(
    Array.from({ length: 100 }, (_, index) => team.text(phones[index % 10], `Text ${index}`)),
  );
  listeners.push(await listen(team.owner, 0));
  await texts;

  const log = await wholeLog(team.owner);
  expect(log.map(({ seq }) => seq)).toEqual(log.map((_, index) => index + 1));
  expect(log.filter(({ type }) => type === 'message.new')).toHaveLength(100);
  for (const { events } of listeners) await expect.poll(() => events).toEqual(log);
  expect(neighbour.events).toEqual([]);
});

test('a socket without `after` starts from now, and a refused write leaves no event', async () => {
  const team = await createTeam(server);
  await team.newLead();
  const { seq } = await team.owner.call('getAccount');
  const { events } = await listen(team.owner);
  await team.owner.attempt('leaveBusiness');
  await team.owner.call('updateBusiness', { name: 'HCP' });
  await expect
    .poll(() => events)
    .toMatchObject([{ seq: seq + 1, type: 'business.updated', data: { name: 'HCP' } }]);
});

test('an event whose wake-up was lost arrives by the slow poll', async () => {
  const team = await createTeam(server);
  const { events } = await listen(team.owner);
  await server.sql(
    `with counter as (update event_counters set seq = seq + 1 where business_id = $1 returning seq)
     insert into events select $1, seq, 'quiet', '{}', now() from counter`,
    [team.business.id],
  );
  await expect.poll(() => events).toMatchObject([{ type: 'quiet' }]);
});

test('the log is pruned by age, and whoever was behind that is told to load afresh', async () => {
  const team = await createTeam(server);
  await team.newLead();
  const { seq } = await team.owner.call('getAccount');
  await server.moveClockBy(8 * DAY);
  await team.owner.call('updateBusiness', { name: 'HCP' });
  await server.sql(`select graphile_worker.add_job('prune-log')`);

  await expect
    .poll(() => wholeLog(team.owner))
    .toMatchObject([{ seq, type: RELOAD_EVENT }, { type: 'business.updated' }]);
  expect(await wholeLog(team.owner, seq)).toMatchObject([{ type: 'business.updated' }]);
});

test.each([
  ['far behind', 0],
  ['ahead of the log', 99_999],
])('a socket that is %s loads afresh', async (_what, after) => {
  const team = await createTeam(server);
  for (let batch = 0; batch < 3; batch++) await emit(team, 1100);
  const { events } = await listen(team.owner, after);
  await expect
    .poll(() => events)
    .toEqual([{ seq: (await team.owner.call('getAccount')).seq, type: RELOAD_EVENT, data: {} }]);
});

test('a socket that reads too slowly is closed, and its colleague misses nothing', async () => {
  const team = await createTeam(server);
  const [slow, quick] = [await listen(team.owner), await listen(team.owner)];
  slow.socket.pause();
  for (let round = 1; round <= 30; round++) {
    await emit(team, 1, { filler: 'x'.repeat(1_000_000) });
    await expect.poll(() => quick.events.length).toBe(round);
  }
  slow.socket.resume();
  expect(await slow.closed).toBe(1006);
});

test.each([
  ['no JSON', 'hello', socketCloseCodes.badFrame],
  ['a bad `after`', '{"token":"a","after":-1}', socketCloseCodes.badFrame],
  ['an unknown token', '{"token":"a"}', socketCloseCodes.signedOut],
  ['an oversize frame', 'x'.repeat(100_000), 1009],
])('a socket that opens with %s is closed', async (_what, frame, code) => {
  const { socket, closed, events } = await openSocket(server.url);
  socket.send(frame);
  expect([await closed, events]).toEqual([code, []]);
});

test('someone with no business gets no socket', async () => {
  expect(await (await listen(await signIn(server))).closed).toBe(socketCloseCodes.noBusiness);
});

test('both servers carry on after their database connections are cut', async () => {
  const team = await createTeam(server);
  const { events } = await listen(new Client(other.url, team.owner.token));
  await server.sql(`select pg_terminate_backend(pid, 5000) from pg_stat_activity
                    where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`);

  const conversation = await team.newLead();
  await team.owner.call('sendMessage', { conversationId: conversation.id, body: 'Still here' });
  await expect
    .poll(() => events.at(-1))
    .toMatchObject({ type: 'message.status', data: { status: 'sent' } });
});

test('an empty cursor does not take the log back to its start', async () => {
  const team = await createTeam(server);
  const { seq } = await team.owner.call('getAccount');
  const { body } = await team.owner.request('GET', `/api/events?after=${seq}&cursor=`);
  expect(body).toMatchObject({ items: [] });
});
