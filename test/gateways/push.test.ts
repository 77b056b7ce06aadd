import { randomBytes, randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { pushGateway } from '@sbm/prod/push/gateway.ts';
import { isPushService } from '@sbm/prod/push/web-push.ts';
import pg from 'pg';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { standInPush } from '../../dev/src/stand-ins/push.ts';
import { LocalExpo } from '../providers/expo.ts';
import { LocalWebPush } from '../providers/web-push.ts';
import { createDatabase } from '../support/databases.ts';

const expo = await new LocalExpo().start();
const service = await new LocalWebPush().start();
vi.stubEnv('EXPO_BASE_URL', expo.url);
const settings = {
  expoAccessToken: expo.accessToken,
  privateKey: randomBytes(32).toString('base64url'),
  contact: 'mailto:operator@example.com',
  otherServices: [service.url],
};
const real = pushGateway(settings);

const database = await createDatabase();
const pool = new pg.Pool({ connectionString: database.url });
await pool.query(await readFile('dev/src/stand-ins/schema.sql', 'utf8'));
pool.on('error', () => undefined);
afterAll(async () => {
  await Promise.all([expo.stop(), service.stop(), pool.end()]);
  await database.drop();
});

const content = {
  title: 'New lead · José',
  body: 'Water heater is leaking 💧',
  data: { alertId: randomUUID(), memberId: randomUUID(), path: '/inbox', conversationId: null },
};
const sendTo = (gateway, ...devices) =>
  gateway.send(devices.map(({ token }) => ({ to: token, ...content })));
const statuses = (outcomes) => outcomes.map(({ status }) => status);

function standInDevice({ gone } = {}) {
  const token = randomUUID() + (gone ? ' uninstalled' : '');
  const query = () => pool.query('select * from dev.pushes where "to" = $1', [token]);
  return { token, received: async () => (await query()).rows };
}

function phone({ gone } = {}) {
  const token = `ExponentPushToken[${randomUUID()}]`;
  if (gone) expo.ticketErrors.set(token, 'DeviceNotRegistered');
  return { token, received: () => expo.messages.filter(({ to }) => to === token) };
}

function browser({ gone, status = gone ? 410 : 201 } = {}) {
  const { subscription, received } = Object.assign(service.subscribe(real.webPushKey), { status });
  return { token: JSON.stringify(subscription), received: () => received };
}

describe.each([
  ['the stand-in', standInPush(pool, { now: () => new Date() }), standInDevice],
  ['Expo', real, phone],
  ['Web Push', real, browser],
])('the push contract, on %s', (_name, gateway, newDevice) => {
  test('every device of a full team gets its push, whole and once', async () => {
    const devices = Array.from({ length: 110 }, () => newDevice());
    const outcomes = await sendTo(gateway, ...devices);
    expect(new Set(statuses(outcomes))).toEqual(new Set(['accepted']));
    for (const device of devices) expect(await device.received()).toMatchObject([content]);
  });

  test('a device that is gone is named, and does not stop the others', async () => {
    const devices = [newDevice(), newDevice({ gone: true }), newDevice()];
    const outcomes = await sendTo(gateway, ...devices);
    expect(statuses(outcomes)).toEqual(['accepted', 'dead', 'accepted']);
    expect(await devices[2].received()).toHaveLength(1);
  });

  test('nothing to send and an unknown ticket both give an empty answer', async () => {
    expect(await gateway.send([])).toEqual([]);
    expect(await gateway.readReceipts([])).toEqual(new Map());
    expect(await gateway.readReceipts([randomUUID()])).toEqual(new Map());
  });
});

test('a push wakes a sleeping Android phone, and receipts tell what became of it', async () => {
  const phones = [phone(), phone(), phone()];
  expo.receiptErrors.set(phones[1].token, 'DeviceNotRegistered');
  expo.receiptErrors.set(phones[2].token, 'InvalidCredentials');
  const tickets = (await sendTo(real, ...phones)).map(({ ticket }) => ticket);
  const receipts = await real.readReceipts(tickets);

  expect(phones[0].received()).toMatchObject([{ priority: 'high', channelId: 'alerts' }]);
  expect(tickets.map((ticket) => receipts.get(ticket))).toEqual([
    { status: 'accepted' },
    { status: 'dead' },
    { status: 'failed', error: new Error('Expo did not deliver a push: InvalidCredentials') },
  ]);
});

test("a token of another Expo project does not silence the team's phones", async () => {
  const phones = [phone(), phone(), phone()];
  expo.foreignTokens.add(phones[1].token);
  await sendTo(real, ...phones);
  expect(phones.map((each) => each.received().length)).toEqual([1, 1, 1]);
});

test('a service that is down, busy or refuses our key fails only its own pushes', async () => {
  const devices = [phone(), browser(), ...[429, 500, 403].map((status) => browser({ status }))];
  expo.isDown = true;
  const outcomes = await sendTo(real, ...devices);
  await expect(real.readReceipts([randomUUID()])).rejects.toThrow('503');
  expo.isDown = false;
  expect(statuses(outcomes).join()).toBe('failed,accepted,failed,failed,failed');
});

test('a token that is none, or leads elsewhere than to a push service, is dead and gets no request', async () => {
  const unlisted = browser();
  const badKey = { token: browser().token.replace(/"p256dh":".{9}/, '"p256dh":"BAAAAAAAA') };
  const nonsense = [{ token: 'nonsense' }, { token: '{"endpoint":' }, badKey];
  const strict = pushGateway({ ...settings, otherServices: [] });

  expect(statuses(await sendTo(real, ...nonsense))).toEqual(['dead', 'dead', 'dead']);
  expect(statuses(await sendTo(strict, unlisted))).toEqual(['dead']);
  expect(unlisted.received()).toEqual([]);
});

test.each([
  ['https://fcm.googleapis.com/fcm/send/a', true],
  ['https://updates.push.services.mozilla.com/wpush/v2/a', true],
  ['https://web.push.apple.com/a', true],
  ['https://wns2-bl2p.notify.windows.com/w/?token=a', true],
  ['http://fcm.googleapis.com/a', false],
  ['https://fcm.googleapis.com:8443/a', false],
  ['https://fcm.googleapis.com.example.com/a', false],
  ['https://fcm.googleapis.com@example.com/a', false],
])('%s is a push service: %s', (endpoint, expected) => {
  expect(isPushService(endpoint, [])).toBe(expected);
});
