import { randomUUID } from 'node:crypto';
import { RELOAD_EVENT, SECOND } from '@sbm/contract';
import { createTeam, daysAhead, newPhone, startTestServer } from '@sbm/test';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { pageAnswered } from './cache';
import { toRead } from './reads';
import { TestDevice } from './test-device';

const server = await startTestServer();
let team, device, app, lead, thread;

beforeEach(async () => {
  team = await createTeam(server);
  lead = await team.newLead();
  thread = { conversationId: lead.id };
  device = new TestDevice({ apiUrl: server.url, WebSocket, newId: randomUUID });
  app = await device.open();
  await app.signIn({ email: team.owner.member.email, code: 'any' });
  await Promise.all([app.show('listConversations'), app.show('listMessages', thread)]);
  return () => device.close();
});

const inbox = toRead('listConversations', {});
const cache = () => app.store.getState().cache;
const screens = () => [app.list('listConversations'), app.list('listMessages', thread)];
const pruneLog = () => server.sql('delete from events where business_id = $1', [team.business.id]);

async function freshLoad() {
  return [(await team.owner.call('listConversations')).items, (await team.thread(lead)).reverse()];
}

test('Reconnect: after five texts and a reassignment, the screen equals a fresh load', async () => {
  const heard = [];
  app.onEvent(({ seq }) => heard.push(seq));
  const from = cache().seq;
  device.setLine('down');
  for (let n = 0; n < 5; n++) await team.text(n % 2 ? newPhone() : lead.contactPhone, `Text ${n}`);
  await team.owner.call('updateConversation', { ...thread, assigneeId: team.owner.member.id });
  expect(screens()).not.toEqual(await freshLoad());

  device.setLine('up');
  await expect.poll(screens).toEqual(await freshLoad());
  await expect.poll(app.isOnline).toBe(true);
  expect(heard).toEqual(Array.from({ length: cache().seq - from }, (_, n) => from + n + 1));
});

test('a dropped socket comes back by itself', async () => {
  device.sockets.pop().close();
  await expect.poll(() => device.sockets[0]?.readyState).toBe(WebSocket.OPEN);
  await team.text(lead.contactPhone, 'Hello again');
  await expect.poll(screens).toEqual(await freshLoad());
});

test('a gap in what the socket brings is filled', async () => {
  const [socket] = device.sockets;
  const receive = socket.onmessage;
  socket.onmessage = (frame) => frame.data.includes('message.new') || receive(frame);
  await team.text(lead.contactPhone, 'Lost on the way');
  await team.owner.call('updateConversation', { ...thread, isLead: false });
  await expect.poll(screens).toEqual(await freshLoad());
});

test('with no socket it polls every 30 seconds, and counts as online', async () => {
  await app.save();
  device.close();
  device.setLine('no-sockets');
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => vi.useRealTimers());
  const pause = () => new Promise((resume) => setTimeout(resume, SECOND));
  const polls = () => device.requests.filter((request) => request === 'GET /api/events').length;
  app = await device.open();
  await pause();
  // A write waits for the catch-ups under way.
  await app.call('updateMe', { leadAlerts: false });
  const before = polls();

  await team.text(lead.contactPhone, 'Anyone there?');
  await vi.advanceTimersByTimeAsync(29 * SECOND);
  expect(polls()).toBe(before);
  await vi.advanceTimersByTimeAsync(SECOND);
  vi.useRealTimers();
  await expect.poll(screens).toEqual(await freshLoad());
  expect(app.isOnline()).toBe(true);
});

test('a list that failed to load offline loads on reconnect', async () => {
  device.setLine('down');
  await app.show('listContacts');
  expect(Object.values(app.store.getState().client.outcomes)).toMatchObject([
    { failure: { code: 'no_answer' } },
  ]);
  device.setLine('up');
  await expect.poll(() => app.list('listContacts')).toMatchObject([{ id: lead.contactId }]);
});

test('a reload never empties the screen, and keeps the outbox and drafts', async () => {
  const invite = await app.call('createInvite', { email: 'gone@example.com' });
  device.setLine('down');
  await app.enqueue('sendMessage', { ...thread, body: 'Waiting' });
  app.setDraft('draft', 'Half a thought');
  await team.owner.call('revokeInvite', { inviteId: invite.id });
  await team.newLead();
  await pruneLog();
  const lengths = new Set();
  app.store.subscribe(() => screens().forEach((rows) => lengths.add(rows.length)));

  device.setLine('up');
  await expect.poll(async () => (await team.thread(lead)).at(-1).status).toBe('sent');
  await expect.poll(screens).toEqual(await freshLoad());
  expect(app.list('listInvites')).toEqual([]);
  expect(lengths).not.toContain(0);
  expect(app.store.getState().client.drafts).toEqual({ draft: 'Half a thought' });
});

test('a client that is thousands of events behind loads afresh instead of reading them', async () => {
  device.setLine('down');
  await server.sql(
    `with moved as (update event_counters set seq = seq + 9000 where business_id = $1 returning seq)
     insert into events (business_id, seq, type, data, at)
     select $1, seq - n, 'other.thing', '{}', now() from moved, generate_series(0, 8999) n`,
    [team.business.id],
  );
  await team.newLead();
  device.requests.length = 0;

  device.setLine('up');
  await expect.poll(screens).toEqual(await freshLoad());
  expect(device.requests.length).toBeLessThan(25);
});

test('a page that was on its way during a reload is dropped', async () => {
  const invite = await team.owner.call('createInvite', { email: 'late@example.com' });
  let release;
  device.relay = async (request, forward) => {
    const answer = await forward();
    if (!release && request.url.includes('/invites'))
      await new Promise((resume) => (release = resume));
    return answer;
  };
  const loading = app.show('listInvites');
  await expect.poll(() => release).toBeDefined();
  device.setLine('down');
  await team.owner.call('revokeInvite', { inviteId: invite.id });
  await pruneLog();

  device.setLine('up');
  await new Promise((resume) => app.onEvent(({ type }) => type === RELOAD_EVENT && resume()));
  release();
  await loading;
  expect(app.list('listInvites')).toEqual([]);
});

test('Big cache: with 5,000 conversations the app starts offline, and the outbox is whole', async () => {
  const items = Array.from({ length: 5000 }, () => ({ ...lead, id: randomUUID() }));
  app.store.dispatch(
    pageAnswered({ epoch: cache().epoch, read: inbox, page: { items, nextCursor: null } }),
  );
  device.setLine('down');
  for (const body of ['One', 'Two']) await app.enqueue('sendMessage', { ...thread, body });
  const top = app.list('listConversations').slice(0, 100);
  await app.save();
  device.close();

  // Android cannot read back a value over 2 MB, and a character takes up to three bytes.
  expect(Math.max(...[...device.stored.values()].map((value) => value.length))).toBeLessThan(
    200_000,
  );
  app = await device.open();
  expect(app.list('listConversations').slice(0, 100)).toEqual(top);
  expect(app.writes().map(({ input }) => input.body)).toEqual(['One', 'Two']);
});

test('a thread that was cut short for storage pages on to its end', async () => {
  for (let n = 0; n < 32; n++) {
    await Promise.all(
      Array.from({ length: 10 }, () => team.text(lead.contactPhone, 'And another')),
    );
  }
  await expect.poll(() => screens()[1]).toHaveLength(321);
  const [, whole] = screens();
  await app.save();
  device.close();

  app = await device.open();
  expect(screens()[1]).toEqual(whole.slice(0, 300));
  await app.load(toRead('listMessages', thread));
  expect(screens()[1]).toEqual(whole);
});

test.each([
  ['from an earlier save', (earlier) => earlier],
  ['unreadable', (earlier) => earlier.slice(0, 40)],
  ['in another format', () => '{"format":0,"value":{}}'],
])('a cache with a piece that is %s is not trusted', async (_, spoil) => {
  await app.save();
  const [key, earlier] = [...device.stored].find(([name]) => name.endsWith('/cache/1'));
  await team.text(lead.contactPhone, 'Only in the later save');
  await expect.poll(screens).toEqual(await freshLoad());
  await app.save();
  device.close();
  device.stored.set(key, spoil(earlier));

  app = await device.open();
  expect(app.stage()).toBe('ready');
  await Promise.all([app.show('listConversations'), app.show('listMessages', thread)]);
  expect(screens()).toEqual(await freshLoad());
});

test('a doc too large for its event is read again until the answer gets through', async () => {
  const booking = { contactId: lead.contactId, service: 'Repair', ...daysAhead(3) };
  const doc = { jobId: (await team.owner.call('createJob', booking)).id };
  await app.show('getLiveDoc', doc);
  let lost = 0;
  device.relay = ({ url }, forward) =>
    url.endsWith('/live-doc') && lost++ === 0 ? Promise.reject(new Error('Lost')) : forward();

  const ops = ['a', 'b', 'c', 'd'].map((id) => ({
    op: 'add',
    block: { id, kind: 'text', text: id.repeat(10_000) },
  }));
  const edited = await team.owner.call('editLiveDoc', { ...doc, baseVersion: 1, ops });
  await expect.poll(() => cache().tables.livedoc[doc.jobId].version).toBe(edited.version);
});
