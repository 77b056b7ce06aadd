import { Writable } from 'node:stream';
import { routes } from '@sbm/contract';
import { createTeam, startTestServer } from '@sbm/test';
import { expect, test } from 'vitest';
import { createLogger } from '../core/logger.ts';

let logged = '';
const log = new Writable({
  write(line, _encoding, written) {
    logged += line;
    written();
  },
});
const server = await startTestServer({ logger: createLogger('trace', log) });
const team = await createTeam(server);
const { id: conversationId } = await team.newLead();
const cursorOf = (key) => Buffer.from(JSON.stringify(key)).toString('base64url');

test.each([
  ['sendMessage', { conversationId, body: '' }, 'Write a message first.'],
  ['sendMessage', { conversationId, body: ' \n\u200b\0' }, 'Write a message first.'],
  ['sendMessage', { conversationId }, 'Write a message first.'],
  [
    'sendMessage',
    { conversationId, body: 'a'.repeat(1601) },
    'A text can be at most 1,600 characters.',
  ],
  [
    'sendMessage',
    { conversationId, body: 'Hi', id: 7 },
    '"id" is missing or not in the right form.',
  ],
  [
    'openConversation',
    { phone: '555-0100' },
    'Enter a valid phone number with its area code, like (512) 555-0100.',
  ],
  ['openConversation', {}, 'Give either a contact or a phone number.'],
  ['updateBusiness', { timeZone: 'Mars/Olympus' }, 'Choose a time zone from the list.'],
  ['updateBusiness', { timeZone: '+05:00' }, 'Choose a time zone from the list.'],
  [
    'updateBusiness',
    { reviewUrl: 'javascript:alert(1)' },
    'Enter a full link that starts with https:// or http://.',
  ],
  ['updateBusiness', { industry: 'piracy' }, 'Choose an industry from the list.'],
  ['updateBusiness', { name: '  ' }, 'Enter the name of your business.'],
  [
    'createInvite',
    { email: 'a@example.com\nBcc: b@example.com' },
    'Enter an e-mail address like name@example.com.',
  ],
  ['searchNumbers', { areaCode: '51' }, 'Enter a three-digit area code, like 512.'],
  ['listConversations', { limit: 201 }, 'A page holds from 1 to 200 items.'],
  ['listConversations', { cursor: 'nonsense' }, 'This cursor does not belong to this list.'],
  [
    'listConversations',
    { cursor: cursorOf(['soon', conversationId]) },
    'This cursor does not belong to this list.',
  ],
])('%s refuses bad input %#', async (name, input, message) => {
  expect(await team.owner.attempt(name, input)).toMatchObject({
    status: 400,
    body: { code: 'invalid', message },
  });
});

test('a text of exactly 1,600 characters goes, and a blank review link clears it', async () => {
  expect(
    (await team.owner.call('sendMessage', { conversationId, body: 'a'.repeat(1600) })).body,
  ).toHaveLength(1600);
  await team.owner.call('updateBusiness', { reviewUrl: 'https://example.com/review' });
  expect(await team.owner.call('updateBusiness', { name: 'HCP' })).toMatchObject({
    reviewUrl: 'https://example.com/review',
  });
  expect(await team.owner.call('updateBusiness', { reviewUrl: ' ' })).toMatchObject({
    name: 'HCP',
    reviewUrl: null,
  });
});

test.each([
  ['malformed JSON', '/api/contacts', 'application/json', '{"phone": ', 400],
  ['a JSON array', '/api/contacts', 'application/json', '[]', 400],
  ['an oversize body', '/api/contacts', 'application/json', `"${'a'.repeat(1_100_000)}"`, 413],
  ['another content type', '/api/contacts', 'application/xml', '<a/>', 415],
  ['a broken address', '/api/conversations/%zz/messages', 'application/json', '{}', 400],
  ['an id that is none', '/api/conversations/7/messages', 'application/json', '{"body":"Hi"}', 404],
  ['an unknown address', '/api/nothing', 'application/json', '{}', 404],
])('%s is refused in words', async (_what, path, type, body, status) => {
  const headers = { authorization: `Bearer ${team.owner.token}`, 'content-type': type };
  const response = await fetch(server.url + path, { method: 'POST', headers, body });
  expect(response.status).toBe(status);
  expect(await response.json()).toEqual({
    code: expect.any(String),
    message: expect.stringMatching(/\.$/),
  });
});

test('a fault is logged without the text or the token', async () => {
  await server.sql(`alter table texts add constraint broken check (body not like 'Gate%')`);
  const answer = await team.owner.attempt('sendMessage', {
    conversationId,
    body: 'Gate code is marmalade',
  });

  expect(answer).toEqual({
    status: 500,
    body: { code: 'server_error', message: 'Something went wrong on our side. Try again.' },
  });
  expect(logged).toContain('violates check constraint');
  expect(logged).not.toContain('marmalade');
  expect(logged).not.toContain(team.owner.token);
});

test('the OpenAPI document describes every route', async () => {
  const { body } = await server.visitor.request('GET', '/api/openapi.json');
  const operations = Object.values(body.paths).flatMap((path) => Object.values(path));
  expect(operations.map(({ operationId }) => operationId).sort()).toEqual(
    Object.keys(routes).sort(),
  );
  expect(body.paths['/api/conversations/{conversationId}/notes'].post).toMatchObject({
    parameters: [{ name: 'conversationId', in: 'path' }],
    requestBody: { content: { 'application/json': { schema: { required: ['body'] } } } },
  });
});
