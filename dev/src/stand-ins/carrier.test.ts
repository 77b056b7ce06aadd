import { setTimeout as sleep } from 'node:timers/promises';
import { createDatabase, createTeam, listen, newPhone, query } from '@sbm/test';
import { afterAll, afterEach, expect, inject, test } from 'vitest';
import { readSettings, startDevServer } from '../index.ts';

// The usual test server would put its scripted carrier over the stand-in.
const database = await createDatabase(inject('templateDatabase'));
const server = await startDevServer(
  readSettings({ DATABASE_URL: database.url, PORT: '0', LOG_LEVEL: 'silent' }),
  (options) => ({ ...options, pace: { gap: 5, timeout: 30_000, backoff: [20, 40, 80] } }),
);
afterAll(() => server.stop().then(() => database.drop()));

const team = await createTeam(server);
const { owner, business } = team;
const setCarrier = (carrier) => owner.dev('/faults', { carrier });
afterEach(() => setCarrier('ok'));

async function reply(body = 'We can come at 2.') {
  const lead = await team.newLead();
  const { id } = await owner.call('sendMessage', { conversationId: lead.id, body });
  return {
    id,
    lead,
    message: async () => (await team.thread(lead)).at(-1),
    async accepted() {
      const { items } = await owner.dev(`/texts?from=${encodeURIComponent(business.phoneNumber)}`);
      return items.filter(({ to }) => to === lead.contactPhone);
    },
  };
}

test('a text is reported sent, then delivered', async () => {
  const { socket, events } = await listen(owner);
  const { id, lead, accepted } = await reply();
  const statuses = () => events.filter(({ data }) => data.id === id).map(({ data }) => data.status);
  await expect.poll(statuses).toEqual(['queued', 'sent', 'delivered']);
  socket.close();
  expect(await accepted()).toEqual([
    {
      id: expect.any(String),
      from: business.phoneNumber,
      to: lead.contactPhone,
      body: 'We can come at 2.',
      at: expect.any(String),
      files: [],
    },
  ]);
});

test("a number's accepted texts are listed oldest first, repeats included", async () => {
  const { lead, accepted } = await reply('One');
  for (const body of ['Two', 'Two'])
    await owner.call('sendMessage', { conversationId: lead.id, body });
  await expect.poll(accepted).toMatchObject([{ body: 'One' }, { body: 'Two' }, { body: 'Two' }]);
  expect((await owner.dev(`/texts?from=${business.phoneNumber}`)).items.at(-1).body).toBe('Two');
  expect((await owner.dev(`/texts?from=${newPhone()}`)).items).toEqual([]);
});

test('an inbound text that is posted twice is stored once', async () => {
  const from = newPhone();
  await team.text(from, 'Hello', { id: 'SMtwice' });
  await team.text(from, 'Hello', { id: 'SMtwice' });
  expect(await team.thread(await team.conversationWith(from))).toHaveLength(1);
});

test.each([
  ['/dev/texts', { body: 'No sender' }],
  ['/dev/texts', { id: 'SM1', from: '+15125550100', to: '+15125550101', status: 'lost' }],
  ['/dev/texts', { id: 'SM1', from: '+15125550100', to: '+15125550101', at: '+020000-01-01' }],
  ['/dev/faults', { carrier: 'on fire' }],
])('%s refuses %j', async (path, body) => {
  expect(await owner.request('POST', path, body)).toMatchObject({
    status: 400,
    body: { code: 'invalid' },
  });
});

test('down: a text fails and numbers cannot be searched, until the carrier is back', async () => {
  await setCarrier('down');
  const { id, message, accepted } = await reply();
  await expect
    .poll(message)
    .toMatchObject({ status: 'failed', reason: 'The carrier could not be reached.' });
  expect(await accepted()).toEqual([]);
  expect((await owner.attempt('searchNumbers', { areaCode: '512' })).status).toBe(503);

  await setCarrier('ok');
  await owner.call('retryMessage', { messageId: id });
  await expect.poll(accepted).toHaveLength(1);
});

test('slow: a text hangs, and goes once when the carrier is back', async () => {
  await setCarrier('slow');
  const { message, accepted } = await reply();
  await sleep(1500);
  expect(await message()).toMatchObject({ status: 'queued' });
  expect(await accepted()).toEqual([]);

  await setCarrier('ok');
  await expect.poll(message).toMatchObject({ status: 'delivered' });
  expect(await accepted()).toHaveLength(1);
});

test('loses-answer: a text goes once and ends up delivered', async () => {
  await setCarrier('loses-answer');
  const { message, accepted } = await reply();
  await expect.poll(message).toMatchObject({ status: 'delivered' });
  expect(await accepted()).toHaveLength(1);
});

test('rejects: a text fails at its first attempt', async () => {
  await setCarrier('rejects');
  const { id, message, accepted } = await reply();
  await expect
    .poll(message)
    .toMatchObject({ status: 'failed', reason: 'This number cannot receive texts.' });
  expect(await accepted()).toEqual([]);
  expect(await query(database.url, 'select attempts from texts where id = $1', [id])).toEqual([
    { attempts: 1 },
  ]);
});

test('one fault switch leaves the other alone', async () => {
  await owner.dev('/faults', { payments: 'down' });
  await setCarrier('slow');
  expect(await owner.dev('/faults')).toEqual({ carrier: 'slow', payments: 'down' });
});

test('numbers are kept for fiction, offered until claimed, and sold out in 212', async () => {
  const search = async (areaCode) => (await owner.call('searchNumbers', { areaCode })).items;
  const offered = await search(business.phoneNumber.slice(2, 5));
  expect(offered.length).toBeGreaterThanOrEqual(10);
  expect(offered.filter((number) => !/^\+1\d{3}55501\d\d$/.test(number))).toEqual([]);
  expect(offered).not.toContain(business.phoneNumber);
  expect(await search('212')).toEqual([]);
});
