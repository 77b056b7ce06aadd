import { randomUUID } from 'node:crypto';
import { Client, createTeam, newEmail, startTestServer } from '@sbm/test';
import { beforeEach, expect, test } from 'vitest';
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

const signInAs = ({ member }) => app.signIn({ email: member.email, code: 'any' });
const onDevice = () => JSON.stringify([[...device.stored], app.store.getState()]);
const withDevicesToken = () =>
  new Client(server.url, JSON.parse(device.stored.get('session')).token);
const received = () => server.carrier.textsTo(lead.contactPhone).map(({ body }) => body);

async function leaveWorkOffline() {
  await app.save();
  device.setLine('down');
  app.setDraft(lead.id, 'A private draft');
  await app.enqueue('sendMessage', { ...thread, body: 'A private reply' });
}

async function loseSession() {
  await withDevicesToken().call('signOut');
  device.setLine('up');
  await expect.poll(app.stage).toBe('signed-out');
}

function expectNoTraceOfOwner() {
  for (const trace of ['A private', lead.id, team.business.id, team.owner.member.email]) {
    expect(onDevice()).not.toContain(trace);
  }
}

test("Shared phone: nothing of the last member's reaches the next", async () => {
  const next = await createTeam(server);
  const pushToken = `ExponentPushToken[${randomUUID()}]`;
  const registered = () => server.sql('select from devices where push_token = $1', [pushToken]);
  await app.call('registerDevice', { pushToken });
  await leaveWorkOffline();
  await app.signOut();
  expect(app.stage()).toBe('signed-out');
  expectNoTraceOfOwner();
  expect(await registered()).toHaveLength(1);

  device.close();
  device.setLine('up');
  app = await device.open();
  await signInAs(next.owner);
  await expect.poll(registered).toEqual([]);
  await team.text(lead.contactPhone, 'A private question');
  const theirs = await next.newLead();
  await expect.poll(() => app.list('listConversations')).toEqual([theirs]);
  expectNoTraceOfOwner();
  expect(received()).toEqual([]);
});

test('an answer that arrives after someone else has signed in is dropped', async () => {
  let release;
  const held = new Promise((resume) => (release = resume));
  device.relay = async (request, forward) => {
    const answer = await forward();
    if (request.method === 'PATCH') await held;
    return answer;
  };
  const late = app.call('updateConversation', { ...thread, isLead: false });
  await expect.poll(() => app.list('listConversations')[0].isLead).toBe(false);
  await app.signOut();
  await signInAs((await createTeam(server)).owner);
  release();
  await late;
  expectNoTraceOfOwner();
});

test('after a 401, the same member finds their outbox and drafts', async () => {
  await leaveWorkOffline();
  await loseSession();
  expect(app.writes()).toEqual([]);
  await signInAs(team.owner);
  await expect.poll(received).toEqual(['A private reply']);
  expect(app.store.getState().client.drafts).toEqual({ [lead.id]: 'A private draft' });
});

test('after a 401, a colleague neither finds nor sends them', async () => {
  const luis = await team.addMember();
  await leaveWorkOffline();
  await loseSession();
  await signInAs(luis);
  await app.enqueue('sendMessage', { ...thread, body: 'From Luis' });
  await expect.poll(received).toEqual(['From Luis']);
  expect(onDevice()).not.toContain('A private');
});

test("Removed member: the app signs out by itself, and the business's data goes", async () => {
  const luis = await team.addMember();
  await app.signOut();
  await signInAs(luis);
  await app.show('listConversations');
  await app.save();
  expect(onDevice()).toContain(lead.contactPhone);

  await team.owner.call('removeMember', { memberId: luis.member.id });
  await expect.poll(app.stage).toBe('signed-out');
  await expect.poll(() => [...device.stored]).toEqual([]);
  expectNoTraceOfOwner();
});

test('tabs sign out and in together, and share their drafts', async () => {
  const other = await device.open();
  app.setDraft(lead.id, 'A private draft');
  await expect.poll(() => other.store.getState().client.drafts[lead.id]).toBe('A private draft');
  device.setLine('down');
  await app.signOut();
  await expect.poll(other.stage).toBe('signed-out');
  device.setLine('up');
  await signInAs(team.owner);
  await expect.poll(other.stage).toBe('ready');
});

test('the stage follows onboarding, and resumes half way without a connection', async () => {
  await app.signOut();
  await app.signIn({ email: newEmail(), code: 'any' });
  const stages = new Set([app.stage()]);
  const unsubscribe = app.store.subscribe(() => stages.add(app.stage()));
  await app.call('createBusiness', {
    name: 'Ace Pools',
    industry: 'plumbing',
    timeZone: 'America/Chicago',
    ownerName: 'Ana',
  });
  unsubscribe();
  expect([...stages]).toEqual(['no-business', 'no-number']);

  device.close();
  device.setLine('down');
  app = await device.open();
  expect(app.stage()).toBe('no-number');
  device.setLine('up');
  const [phoneNumber] = (await app.call('searchNumbers', { areaCode: '503' })).items;
  await app.call('claimNumber', { phoneNumber });
  expect(app.stage()).toBe('ready');
});
