import { DAY, SECOND } from '@sbm/contract';
import { expect, test, vi } from 'vitest';
import { tablesHolding } from '../support/databases.ts';
import { createTeam, newPhone, query } from '../support/index.ts';
import { startTwilioServer } from '../support/twilio-server.ts';

const server = await startTwilioServer();
const { twilio } = server;
const beforeClaim = new Date();
const team = await createTeam(server);
const { owner } = team;
const to = team.business.phoneNumber;
// Twilio's times are whole seconds, and that of the claim counts as the earlier holder's.
const claimedBy = Math.ceil(Date.now() / SECOND) * SECOND;
await vi.waitUntil(() => Date.now() > claimedBy, 5 * SECOND);

const bodiesFrom = async (phone) =>
  (await team.thread(await team.conversationWith(phone))).map(({ body }) => body);
const isKnown = async (q) => (await owner.call('listContacts', { q })).items.length > 0;

async function restart(start = () => server.start()) {
  const now = new Date();
  await start();
  await server.sweptSince(now);
}

async function lead(body = 'Hello', from = newPhone()) {
  await twilio.receiveText({ from, to, body });
  return team.conversationWith(from);
}

test('what came while the server was down arrives once and in order, over all pages', async () => {
  const conversation = await lead();
  const [from, stranger] = [conversation.contactPhone, newPhone()];
  twilio.delivers = false;
  await owner.call('sendMessage', { conversationId: conversation.id, body: 'Tell me more' });
  await expect.poll(async () => (await team.thread(conversation))[1].status).toBe('sent');

  await server.stop();
  Object.assign(twilio.textsTo(from)[0], { status: 'undelivered', errorCode: 30003 });
  twilio.missText({ from: stranger, to, body: 'For the earlier holder', at: beforeClaim });
  const missed = Array.from({ length: 105 }, (_, index) => `Part ${index}`);
  const files = [{ contentType: 'application/pdf', bytes: Buffer.from('%PDF') }];
  missed.forEach((body, index) => twilio.missText({ from, to, body, files: index ? [] : files }));
  await restart();

  expect(await bodiesFrom(from)).toEqual(['Hello', 'Tell me more', ...missed]);
  await expect
    .poll(async () => (await team.thread(conversation)).slice(1, 3))
    .toMatchObject([
      { status: 'failed', reason: expect.stringContaining('phone is off') },
      { attachments: [{ state: 'ready' }] },
    ]);
  expect(await isKnown(stranger)).toBe(false);
});

test('automatic texts wait for the sweep, which may hold a STOP, and personal ones do not', async () => {
  const [leaving, staying, chatting] = [await lead(), await lead(), await lead()];
  const contactIds = [leaving.contactId, staying.contactId];
  await owner.call('tagContacts', { contactIds, tag: 'VIP' });
  twilio.missText({ from: leaving.contactPhone, to, body: 'STOP' });
  twilio.fault = 'lists-fail';
  await server.start();

  await owner.call('createCampaign', { template: '$20 off', tags: ['VIP'], outsideHours: true });
  for (const [index, body] of ['One', 'Two'].entries()) {
    await owner.call('sendMessage', { conversationId: chatting.id, body });
    await expect
      .poll(async () => (await team.thread(chatting))[index + 1].status)
      .toBe('delivered');
  }
  expect(twilio.textsTo(staying.contactPhone)).toEqual([]);

  twilio.fault = 'ok';
  await query(server.database.url, 'update business_numbers set sweep_at = now()');
  await expect.poll(() => twilio.textsTo(staying.contactPhone)).toHaveLength(1);
  expect(twilio.textsTo(leaving.contactPhone)).toEqual([]);
});

test('a deleted contact stays deleted, even while Twilio still has their text', async () => {
  const { contactId, contactPhone } = await lead();
  const kept = twilio.account.messages.at(-1);
  await owner.call('deleteContacts', { contactIds: [contactId] });
  await expect.poll(() => twilio.account.messages).not.toContain(kept);
  twilio.account.messages.push(kept);
  await restart();
  expect(await isKnown(contactPhone)).toBe(false);
});

test('after a restore, the texts since the backup come back, but not those of a deleted contact', async () => {
  const { contactPhone: from } = await lead('Before the backup');
  const restore = await server.backUp();
  await lead('After the backup', from);
  const deleted = await lead('Forget me');
  await owner.call('deleteContacts', { contactIds: [deleted.contactId] });
  await expect.poll(() => twilio.account.messages.at(-1).body).toBe('After the backup');

  await restart(restore);
  expect(await bodiesFrom(from)).toEqual(['Before the backup', 'After the backup']);
  expect(await isKnown(deleted.contactPhone)).toBe(false);
});

test('a gap of a week is swept whole', async () => {
  await server.stop();
  await query(
    server.database.url,
    `update business_numbers
     set held_since = now() - interval '30 days', heard_until = now() - interval '7 days'`,
  );
  const from = newPhone();
  twilio.missText({ from, to, body: 'Anyone there?', at: new Date(Date.now() - 6 * DAY) });
  await restart();
  expect(await bodiesFrom(from)).toEqual(['Anyone there?']);
});

test('a text that was missed before its sender was deleted leaves only an opt-out', async () => {
  const [quiet, stopped, returning] = [await lead(), await lead(), await lead()];
  const at = new Date(Date.now() - 10 * SECOND);
  twilio.missText({ from: quiet.contactPhone, to, body: 'My gate code is 4417', at });
  twilio.missText({ from: stopped.contactPhone, to, body: 'STOP', at });
  const contactIds = [quiet, stopped, returning].map(({ contactId }) => contactId);
  await owner.call('deleteContacts', { contactIds });
  twilio.missText({ from: returning.contactPhone, to, body: 'Me again' });
  await restart();

  expect(await tablesHolding(server.database.url, quiet.contactPhone)).toEqual([]);
  expect(await tablesHolding(server.database.url, stopped.contactPhone)).toEqual([
    'public.consents',
  ]);
  expect(await bodiesFrom(returning.contactPhone)).toEqual(['Me again']);
  await expect.poll(() => JSON.stringify(twilio.account.messages)).not.toContain('gate code');

  await query(
    server.database.url,
    `update deleted_numbers set deleted_at = now() - interval '1 hour'`,
  );
  await restart();
  expect(await query(server.database.url, 'select from deleted_numbers')).toEqual([]);
});

test('a country that the operator allows is texted, and its phones stop ringing once it is not', async () => {
  const phone = '+447400123456';
  await server.start(['US', 'GB']);
  await owner.call('requestPhoneCode', { phone });
  await expect.poll(() => twilio.textsTo(phone)).toHaveLength(1);
  await owner.call('proveMyPhone', { code: /\d{6}/.exec(twilio.textsTo(phone)[0].body)[0] });
  await owner.call('updateMe', { ringMe: true });
  const { VoiceUrl } = twilio.account.numbers.get(to).form;
  const ring = (CallSid) => twilio.callBack(VoiceUrl, { CallSid, From: newPhone(), To: to });
  expect((await ring('CA1')).twiml).toContain(phone);

  await server.start();
  expect((await ring('CA2')).twiml).toMatch(/<Response><Say>.*<Record /);
});
