import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { DAY, HOUR, MINUTE, NOT_A_PICTURE } from '@sbm/contract';
import { createTeam, newEmail, PIXEL, startTestServer } from '@sbm/test';
import { beforeEach, expect, test, vi } from 'vitest';
import { WebSocket } from 'ws';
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

const reply = (body, from = app) => from.enqueue('sendMessage', { ...thread, body });
const received = () => server.carrier.textsTo(lead.contactPhone).map(({ body }) => body);
const shown = (from = app) =>
  from
    .list('listMessages', thread)
    .filter(({ direction }) => direction === 'out')
    .map(({ body }) => body)
    .reverse();
const sends = () => device.requests.filter((request) => /^POST .*messages$/.test(request));

/** The next writes meet these fates, and later ones go through. */
function spoilWrites(...fates) {
  device.relay = (request, forward) =>
    request.method !== 'GET' && fates.length > 0 ? fates.shift()(forward) : forward();
}
const loseAnswer = (forward) => forward().then(() => Promise.reject(new TypeError('Lost')));

test('Lost answer: the customer gets one text, and the thread shows one', async () => {
  spoilWrites(loseAnswer);
  const counts = new Set();
  await reply('On my way');
  app.store.subscribe(() => counts.add(shown().length));

  await expect.poll(app.writes).toEqual([]);
  await expect.poll(received).toEqual(['On my way']);
  expect(sends()).toHaveLength(2);
  expect(await team.thread(lead)).toHaveLength(2);
  expect([...counts]).toEqual([1]);
});

test('Order: replies typed offline survive closing the app, and go out as typed', async () => {
  const bodies = ['One', 'Two', 'Three'];
  device.setLine('down');
  await expect.poll(app.isOnline).toBe(false);
  await Promise.all(bodies.map((body) => reply(body)));
  device.close();

  app = await device.open();
  expect(shown()).toEqual(bodies);
  device.setLine('up');
  await expect.poll(received).toEqual(bodies);
  await expect.poll(app.writes).toEqual([]);
  expect(shown()).toEqual(bodies);
});

test('a write that always breaks the server is shown as failed, and lets the next go', async () => {
  const fault = async () => Response.json({ code: 'fault', message: 'Sorry.' }, { status: 500 });
  spoilWrites(fault, fault, fault, fault);
  const [id] = await Promise.all([reply('First'), reply('Second')]);
  await expect.poll(received).toEqual(['Second']);
  await expect.poll(app.writes).toMatchObject([{ id, refusal: { message: 'Sorry.' } }]);

  await app.retryWrite(id);
  await expect.poll(received).toEqual(['Second', 'First']);
});

test.each([
  ['a 503', () => Response.json({ code: 'busy', message: 'Busy.' }, { status: 503 })],
  ['a 429', () => Response.json({ code: 'slow_down', message: 'Wait.' }, { status: 429 })],
  ["a Wi-Fi page's 200", () => new Response('<html>Accept our terms</html>')],
  ["a proxy's 401", () => Response.json({ error: 'Who are you?' }, { status: 401 })],
])('after %s a reply is tried again, and the next does not overtake it', async (_, answer) => {
  spoilWrites(() => Promise.resolve(answer()));
  await Promise.all([reply('First'), reply('Second')]);
  await expect.poll(received).toEqual(['First', 'Second']);
});

test('a sent reply is still in the thread when the app dies and reopens offline', async () => {
  device.setLine('no-sockets');
  await reply('Done');
  await expect.poll(app.writes).toEqual([]);
  expect(app.list('listConversations')[0].lastMessage.preview).toBe('Done');
  device.close();
  device.setLine('down');
  expect(shown(await device.open())).toEqual(['Done']);
});

test('a stale write is refused, holds up nothing, and can overrule on retry', async () => {
  const luis = await team.addMember();
  const assignee = () => app.list('listConversations')[0].assigneeId;
  device.setLine('down');
  const mine = { ...thread, assigneeId: team.owner.member.id, seen: { assigneeId: null } };
  const id = await app.enqueue('updateConversation', mine);
  await reply('Still goes');
  await luis.call('updateConversation', { ...thread, assigneeId: luis.member.id });
  expect(assignee()).toBe(team.owner.member.id);

  device.setLine('up');
  await expect.poll(app.writes).toMatchObject([{ id, refusal: { code: 'stale' } }]);
  await expect.poll(received).toEqual(['Still goes']);
  expect(assignee()).toBe(luis.member.id);

  await app.retryWrite(id);
  await expect.poll(app.writes).toEqual([]);
  expect((await luis.call('getConversation', thread)).assigneeId).toBe(team.owner.member.id);
});

test('a refused reply stays, across a restart, until it is discarded', async () => {
  thread = { conversationId: randomUUID() };
  const id = await reply('To nobody');
  await expect.poll(app.writes).toMatchObject([{ refusal: { status: 404 } }]);
  device.close();

  app = await device.open();
  expect(shown()).toEqual(['To nobody']);
  await app.discardWrite(id);
  expect(shown()).toEqual([]);
  expect(sends()).toHaveLength(1);
});

test.each([true, false])('two tabs share one outbox (Web Locks: %s)', async (hasLocks) => {
  device.hasLocks = hasLocks;
  const other = await device.open();
  const bodies = ['One', 'Two', 'Three', 'Four'];
  device.setLine('down');
  for (const [at, body] of bodies.entries()) await reply(body, at % 2 ? other : app);
  await expect.poll(() => [shown(app), shown(other)]).toEqual([bodies, bodies]);

  device.setLine('up');
  await expect.poll(() => [...app.writes(), ...other.writes()]).toEqual([]);
  await expect.poll(() => [received(), shown(app), shown(other)]).toEqual([bodies, bodies, bodies]);
  if (hasLocks) expect(sends()).toHaveLength(4);
});

test('a full device gives up its cache for a reply, and says when even that fails', async () => {
  await app.save();
  device.setLine('down');
  device.quota = [...device.stored.values()].join('').length;
  await reply('Fits');
  device.quota = 0;
  await expect(reply('Does not')).rejects.toMatchObject({ code: 'not_saved' });
  expect(shown()).toEqual(['Fits']);
});

test('an invalid write is turned down before it is saved', async () => {
  await expect(reply(' ')).rejects.toMatchObject({
    message: 'Write a message first.',
    field: 'body',
  });
  expect(app.writes()).toEqual([]);
});

test("a write carries the time it was made, by the server's clock", async () => {
  await server.moveClockBy(3 * DAY);
  app.wake();
  await expect.poll(() => app.now() - Date.now()).toBeGreaterThan(2 * DAY);
  device.setLine('down');
  const madeAt = server.clock.now().getTime();
  await reply('From the basement');
  await server.moveClockBy(HOUR);

  let doneAt;
  device.relay = (request, forward) => {
    doneAt ??= request.headers.get('done-at');
    return forward();
  };
  device.setLine('up');
  await expect.poll(app.writes).toEqual([]);
  expect(Math.abs(Date.parse(doneAt) - madeAt)).toBeLessThan(MINUTE);
});

test('a call repeated after a lost answer runs once, and after an answer runs anew', async () => {
  const invite = { email: newEmail() };
  const { id: inviteId } = await app.call('createInvite', invite);
  spoilWrites(loseAnswer);
  await expect(app.call('revokeInvite', { inviteId })).rejects.toMatchObject({ code: 'no_answer' });
  await expect(app.call('revokeInvite', { inviteId })).resolves.toEqual({});
  await expect(app.call('revokeInvite', { inviteId })).rejects.toMatchObject({
    failure: { status: 404 },
  });
});

const keep = (bytes = PIXEL) =>
  app.keepPicture({ uri: `data:;base64,${bytes.toString('base64')}`, width: 1, height: 1 });
const replyWith = (...pictureIds) =>
  app.enqueue('sendMessage', { ...thread, body: 'Look', pictureIds });
const pictureCounts = () =>
  server.carrier.textsTo(lead.contactPhone).map(({ mediaUrls }) => mediaUrls.length);

/** Uploads hang until they are released or called off. */
function stallUploads() {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  const uploads = [];
  device.relay = async (request, forward) => {
    if (request.url.includes('/api/media')) {
      uploads.push(request);
      await Promise.race([released, once(request.signal, 'abort')]);
    }
    return forward();
  };
  return { uploads, release };
}

test('pictures sent offline survive closing the app and a lost answer, and go once', async () => {
  device.setLine('down');
  await replyWith(await keep(), await keep());
  device.close();

  app = await device.open();
  expect(Object.keys(app.store.getState().client.pictures)).toHaveLength(2);
  spoilWrites(loseAnswer);
  device.setLine('up');
  await expect.poll(app.writes).toEqual([]);
  await expect.poll(pictureCounts).toEqual([2]);
});

test("a slow picture keeps its place in its conversation, and holds up no other's text", async () => {
  const other = await team.newLead();
  const { release } = stallUploads();
  const id = await keep();
  await replyWith(id);
  await reply('That is the valve');
  await app.enqueue('sendMessage', { conversationId: other.id, body: 'On my way' });

  await expect.poll(() => server.carrier.textsTo(other.contactPhone)).toHaveLength(1);
  await expect.poll(() => app.store.getState().client.uploading).toEqual({ id, fraction: 0.5 });
  expect(received()).toEqual([]);
  release();
  await expect.poll(received).toEqual(['Look', 'That is the valve']);
});

test('a refused picture stops its own text and says why, and the next text goes', async () => {
  await replyWith(await keep(Buffer.from('Some notes')));
  await reply('Next');
  await expect.poll(app.writes).toMatchObject([{ refusal: { message: NOT_A_PICTURE } }]);
  await expect.poll(received).toEqual(['Next']);
});

test('discarding a text calls off its upload', async () => {
  const { uploads } = stallUploads();
  const id = await replyWith(await keep());
  await reply('Never mind');
  await expect.poll(() => uploads).toHaveLength(1);
  await app.discardWrite(id);
  expect(uploads[0].signal.aborted).toBe(true);
  await expect.poll(received).toEqual(['Never mind']);
});

test('a picture stays on the device while a draft or a write needs it, and goes at sign-out', async () => {
  device.setLine('down');
  const yesterday = vi.spyOn(Date, 'now').mockReturnValue(Date.now() - DAY);
  const [drafted, queued] = [await keep(), await keep(), await keep()];
  yesterday.mockRestore();
  app.setDraft('pictures', drafted);
  await replyWith(queued);
  device.close();

  app = await device.open();
  expect([...device.pictures.keys()]).toEqual([drafted, queued]);
  await app.signOut();
  expect(device.pictures.size).toBe(0);
});
