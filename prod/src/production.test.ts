import { MAY_NOT_CREATE_BUSINESS, RELOAD_EVENT } from '@sbm/contract';
import { Client, createDatabase } from '@sbm/test';
import { afterAll, expect, inject, test, vi } from 'vitest';
import { LocalDeployment } from '../../test/providers/deployment.ts';
import { query } from '../../test/support/databases.ts';
import { makeRestoreSafe } from './commands/after-restore.ts';
import { checkDeployment } from './commands/check.ts';
import { startProduction } from './production.ts';
import { readSettings } from './settings.ts';

// Never looked up: callbacks are signed for it, and posted to the server's own port.
const PUBLIC_URL = 'https://texts.example.com';
const CUSTOMER = '+15125550142';

const database = await createDatabase(inject('templateDatabase'));
const local = await new LocalDeployment().start(database.url);
const { twilio, stripe, smtp, sentry, expo } = local;
vi.stubEnv('EXPO_BASE_URL', expo.url);
const settings = readSettings({ ...local.env, PUBLIC_URL, LOG_LEVEL: 'debug' });
let logged = '';
const start = () => startProduction(settings, { log: { write: (line) => (logged += line) } });
let server = await start();
afterAll(async () => {
  await server.stop();
  await local.stop();
  await database.drop();
});

const sql = (text) => query(database.url, text);
const visitor = new Client(local.url);

async function signIn(email) {
  await visitor.call('requestSignInCode', { email });
  const { token } = await visitor.call('signIn', { email, code: smtp.lastCode() });
  return new Client(local.url, token);
}

const profile = { name: 'Acme', ownerName: 'Dana', industry: 'plumbing', timeZone: 'UTC' };
const owner = await signIn('dana@example.com');
const { id: businessId } = await owner.call('createBusiness', profile);
const [phoneNumber] = (await owner.call('searchNumbers', { areaCode: '512' })).items;
await owner.call('claimNumber', { phoneNumber });
const fromCustomer = (body) => ({ from: CUSTOMER, to: phoneNumber, body });
await twilio.receiveText(fromCustomer('Hello'));
const [{ id: conversationId, contactId }] = (await owner.call('listConversations')).items;
const thread = async (member = owner) =>
  (await member.call('listMessages', { conversationId })).items;

test('only those whom the operator named may create a business, and anyone may be invited', async () => {
  const stranger = await signIn('sam@example.org');
  expect(await stranger.call('getAccount')).toMatchObject({ mayCreateBusiness: false });
  expect(await stranger.attempt('createBusiness', profile)).toMatchObject({
    status: 403,
    body: { message: MAY_NOT_CREATE_BUSINESS },
  });
  const { id: inviteId } = await owner.call('createInvite', { email: 'sam@example.org' });
  expect(await stranger.call('acceptInvite', { inviteId, name: 'Sam' })).toMatchObject({
    name: 'Sam',
  });
});

test('Behind a proxy: a callback signed for the public address is accepted, and a changed field is refused', async () => {
  const { pathname } = new URL(twilio.account.numbers.get(phoneNumber).form.SmsUrl);
  const form = {
    ...{ AccountSid: twilio.account.sid, MessageSid: `SM${'7'.repeat(32)}`, NumMedia: '0' },
    ...{ From: CUSTOMER, To: phoneNumber, Body: 'Come at 9', SmsStatus: 'received' },
  };
  async function post(fields, signedFor) {
    const headers = signedFor && { 'x-twilio-signature': twilio.sign(signedFor + pathname, form) };
    const body = new URLSearchParams(fields);
    return (await fetch(local.url + pathname, { method: 'POST', headers, body })).status;
  }
  const before = await thread();

  expect(await post(form)).toBe(403);
  expect(await post({ ...form, Body: 'STOP' }, PUBLIC_URL)).toBe(403);
  expect(await post(form, local.url)).toBe(403);
  expect(await thread()).toEqual(before);
  expect(await post(form, PUBLIC_URL)).toBe(200);
  expect(await thread()).toContainEqual(expect.objectContaining({ body: 'Come at 9' }));
});

test('every answer has the security headers and an id of its own', async () => {
  const paths = ['/health', '/api/me', '/nothing', '/c/pay/none'];
  const answers = await Promise.all(paths.map((path) => fetch(local.url + path)));
  for (const { headers } of answers) {
    expect(Object.fromEntries(headers)).toMatchObject({
      'content-security-policy': expect.stringMatching(/^default-src 'none'; script-src 'self';/),
      'strict-transport-security': 'max-age=31536000',
      'x-content-type-options': 'nosniff',
    });
  }
  expect(new Set(answers.map(({ headers }) => headers.get('x-request-id'))).size).toBe(4);
});

test('an address gets five codes an hour for each of 50 people, and cannot pose as another', async () => {
  const ask = (chain) => visitor.attempt('requestSignInCode', {}, { 'x-forwarded-for': chain });
  const office = await Promise.all(Array.from({ length: 250 }, () => ask('203.0.113.7')));
  expect(office.filter(({ status }) => status === 429)).toEqual([]);

  expect(await ask('203.0.113.9, 203.0.113.7')).toMatchObject({
    status: 429,
    body: { message: expect.stringMatching(/^Too many requests\. Try again in \d+ minutes\.$/) },
  });
  expect((await ask('203.0.113.9')).status).toBe(400);
  expect((await owner.attempt('getAccount', {}, { 'x-forwarded-for': '203.0.113.7' })).status).toBe(
    200,
  );
});

test('marked texts, codes and tokens reach neither Sentry nor the log', async () => {
  const linkToken = 'MarkedLinkTokenOfTheCustomer';
  smtp.rejects = true;
  await visitor.attempt('requestSignInCode', { email: 'marked-person@example.com' });
  smtp.rejects = false;

  // The worst case: a fault whose own message quotes the text.
  await sql('alter table messages add constraint broken check (body::int > 0) not valid');
  await owner.attempt('sendMessage', { conversationId, body: 'Gate "code" is\n    at marmalade' });
  await twilio.receiveText(fromCustomer('My diagnosis is gooseberry'));
  await sql('alter table messages drop constraint broken; alter table links rename to lost');
  await visitor.request('GET', `/c/pay/${linkToken}?search=rhubarb`);
  await sql('alter table lost rename to links');

  const fromRequests = () => sentry.events().filter(({ tags }) => tags.route);
  await expect.poll(() => fromRequests().length).toBe(4);
  const named = fromRequests().filter(({ tags }) => tags.businessId === businessId);
  expect(named.map(({ exception }) => exception.values.at(-1).value)).toEqual(
    Array(2).fill('invalid input syntax for type integer: [hidden]'),
  );
  expect(named[0].exception.values[0].stacktrace.frames).not.toEqual([]);
  expect(logged).toContain(named[0].tags.requestId);

  const texts = ['marmalade', 'gooseberry', 'rhubarb', 'marked-person', CUSTOMER.slice(2)];
  const secrets = [smtp.lastCode(), owner.token, linkToken, twilio.settings.authToken];
  for (const mark of [...texts, ...secrets]) expect(sentry.received + logged).not.toContain(mark);
});

test('metrics need their token, and tell of queues, failures and sockets', async () => {
  const scrape = (token) =>
    fetch(`${local.url}/metrics`, { headers: { authorization: `Bearer ${token}` } });
  expect((await visitor.request('GET', '/metrics')).status).toBe(404);
  expect((await scrape(owner.token)).status).toBe(404);

  await sql(`update business_numbers set free_at = now() + interval '1 day'`);
  await owner.call('sendMessage', { conversationId, body: 'Waiting in the backup' });
  await sql(`update texts set due_at = now() - interval '1000 seconds' where status = 'queued'`);
  const metrics = await (await scrape(settings.METRICS_TOKEN)).text();

  expect(metrics).toMatch(/^sbm_texts_due 1$/m);
  expect(metrics).toMatch(/^sbm_reply_queue_age_seconds 1\d{3}\b/m);
  expect(metrics).toMatch(/^sbm_push_queue_age_seconds \d/m);
  expect(metrics).toMatch(/^sbm_sockets 0$/m);
  expect(metrics).toContain('sbm_failures_total{source="/c/pay/:token"} 1');
});

test('the check passes a good deployment, names each fault of a bad one, and only reads', async () => {
  const problems = async (env) =>
    (await checkDeployment(readSettings({ ...local.env, ...env }))).flatMap(
      ({ problems }) => problems,
    );
  const empty = await createDatabase();
  twilio.requests.length = smtp.mails.length = 0;
  expect(await problems({ DATABASE_URL: empty.url })).toEqual([]);
  expect(await query(empty.url, `select from pg_tables where schemaname = 'public'`)).toEqual([]);
  await empty.drop();

  expect(await problems({})).toContainEqual(
    expect.stringContaining(`${phoneNumber} do not lead to`),
  );
  expect(
    await problems({
      DATABASE_URL: empty.url,
      SMTP_URL: smtp.url.replace('@', 'x@'),
      TWILIO_AUTH_TOKEN: '0'.repeat(32),
      STRIPE_SECRET_KEY: 'sk_test_wrong',
      EXPO_ACCESS_TOKEN: 'wrong',
      PUBLIC_URL: stripe.settings.apiUrl,
    }),
  ).toEqual(
    [
      /DATABASE_URL.*does not exist/,
      /SMTP_URL.*Wrong password/,
      /^Twilio/,
      /^Stripe/,
      /^Expo.*invalid/,
      /PUBLIC_URL.*404/,
    ].map((pattern) => expect.stringMatching(pattern)),
  );
  expect(twilio.requests.filter((request) => !request.startsWith('GET'))).toEqual([]);
  expect([...smtp.mails, ...expo.messages]).toEqual([]);
});

test('after a restore everyone starts afresh, missed texts are there, and nothing old is sent', async () => {
  const inDays = (days) => new Date(Date.now() + days * 86_400_000).toISOString();
  await owner.call('createJob', {
    contactId,
    service: 'Drain',
    start: inDays(3),
    end: inDays(3.1),
  });
  const { seq } = await owner.call('getAccount');
  await expect(makeRestoreSafe(settings)).rejects.toThrow('A server is running on this database.');

  await server.stop();
  twilio.missText(fromCustomer('Written after the backup'));
  // The job's reminder came due in the lost time.
  await sql(`update business_numbers set free_at = now();
    select graphile_worker.reschedule_jobs(array_agg(id), run_at := now())
    from graphile_worker.jobs where task_identifier = 'remind-of-job'`);
  expect(await makeRestoreSafe(settings)).toContain('2 waiting texts marked as failed');
  server = await start();

  expect((await owner.attempt('getAccount')).status).toBe(401);
  const again = await signIn('dana@example.com');
  expect((await again.call('listEvents', { after: seq })).items[0].type).toBe(RELOAD_EVENT);
  const messages = await thread(again);
  expect(messages.map(({ body }) => body)).toContain('Written after the backup');

  const waited = messages.find(({ body }) => body === 'Waiting in the backup');
  expect(waited).toMatchObject({ status: 'failed' });
  await again.call('retryMessage', { messageId: waited.id });
  await expect.poll(() => twilio.textsTo(CUSTOMER).map(({ body }) => body)).toEqual([waited.body]);
});
