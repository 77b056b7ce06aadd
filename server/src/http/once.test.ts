import { randomUUID } from 'node:crypto';
import { createTeam, newEmail, startTestServer } from '@sbm/test';
import { expect, test } from 'vitest';

const server = await startTestServer();
const team = await createTeam(server);
const newKey = () => ({ 'idempotency-key': randomUUID() });

test.each([
  ['its id', { id: randomUUID() }, {}],
  ['its key', {}, newKey()],
])(
  'a reply sent again with %s, also at once, reaches the customer once',
  async (_what, id, headers) => {
    const conversation = await team.newLead();
    const send = () =>
      team.owner.call(
        'sendMessage',
        { conversationId: conversation.id, body: 'On my way', ...id },
        headers,
      );
    const answers = await Promise.all([send(), send(), send()]);
    await expect.poll(async () => (await send()).status).toBe('sent');

    expect(new Set(answers.map((message) => message.id)).size).toBe(1);
    expect(await team.thread(conversation)).toHaveLength(2);
    expect(server.carrier.textsTo(conversation.contactPhone)).toHaveLength(1);
  },
);

test("a repeated change does not undo a colleague's later one", async () => {
  const { id: conversationId } = await team.newLead();
  const key = newKey();
  await team.owner.call('updateConversation', { conversationId, isLead: false }, key);
  await team.owner.call('updateConversation', { conversationId, isLead: true });
  expect(
    await team.owner.call('updateConversation', { conversationId, isLead: false }, key),
  ).toMatchObject({ isLead: true });
});

test('an id used for another text is refused, not answered as sent', async () => {
  const id = randomUUID();
  await team.owner.call('sendMessage', {
    conversationId: (await team.newLead()).id,
    id,
    body: 'Hi',
  });
  const second = await team.owner.attempt('sendMessage', {
    conversationId: (await team.newLead()).id,
    id,
    body: 'Hi',
  });
  expect(second).toMatchObject({ status: 409, body: { code: 'key_reused' } });
});

test("two members' keys never collide", async () => {
  const conversation = await team.newLead();
  for (const member of [team.owner, await team.addMember()]) {
    await member.call(
      'sendMessage',
      { conversationId: conversation.id, body: 'Hi' },
      { 'idempotency-key': '1' },
    );
  }
  expect(await team.thread(conversation)).toHaveLength(3);
});

test('a key outlives what it made, without its content', async () => {
  const input = { id: randomUUID(), email: newEmail() };
  const key = newKey();
  await team.owner.call('createInvite', input);
  await team.owner.call('revokeInvite', { inviteId: input.id }, key);

  expect((await team.owner.attempt('revokeInvite', { inviteId: input.id }, key)).status).toBe(200);
  expect((await team.owner.attempt('createInvite', input)).status).toBe(404);
  expect((await team.owner.dev(`/mail?to=${input.email}`)).items).toHaveLength(1);
  expect(await server.tablesHolding(input.email)).toEqual(['public.events']);
});
