import { addTime, HOUR, MINUTE } from '@sbm/contract';
import { createTeam, newPhone, startTestServer } from '@sbm/test';
import { expect, test } from 'vitest';

const server = await startTestServer();
const idsUnder = async (client, filter) =>
  (await client.call('listConversations', filter)).items.map(({ id }) => id);

test('the filters and their counts agree', async () => {
  const team = await createTeam(server);
  const { owner } = team;
  const luis = await team.addMember();
  const [lead, mine, theirs, closed] = [
    await team.newLead(),
    await team.newLead(),
    await team.newLead(),
    await team.newLead(),
  ];
  await owner.call('updateConversation', {
    conversationId: mine.id,
    assigneeId: owner.member.id,
    isLead: false,
  });
  await owner.call('updateConversation', { conversationId: theirs.id, assigneeId: luis.member.id });
  await owner.call('updateConversation', { conversationId: closed.id, status: 'closed' });

  expect(await idsUnder(owner, {})).toEqual([theirs.id, mine.id, lead.id]);
  expect(await idsUnder(owner, { filter: 'unassigned' })).toEqual([lead.id]);
  expect(await idsUnder(owner, { filter: 'mine' })).toEqual([mine.id]);
  expect(await idsUnder(luis, { filter: 'mine' })).toEqual([theirs.id]);
  expect(await idsUnder(owner, { filter: 'leads' })).toEqual([theirs.id, lead.id]);
  expect(await idsUnder(owner, { filter: 'closed' })).toEqual([closed.id]);
  expect(await owner.call('countConversations')).toMatchObject({
    all: 3,
    unassigned: 1,
    mine: 1,
    leads: 2,
    unread: 3,
  });
});

test('paging gives each conversation once, also when many share a time and more arrive', async () => {
  const team = await createTeam(server);
  await Promise.all(Array.from({ length: 23 }, () => team.text(newPhone(), 'Hello')));
  await server.sql(
    `update conversations set last_message_at = date_trunc('hour', last_message_at) where business_id = $1`,
    [team.business.id],
  );
  const everyId = await idsUnder(team.owner, {});

  const paged = [];
  let cursor;
  do {
    const page = await team.owner.call('listConversations', { limit: 5, cursor });
    paged.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
    await team.newLead();
  } while (cursor);
  expect(paged).toEqual(everyId);
});

test('closing unassigns; the conversation is found again, and reopens when the customer writes', async () => {
  const team = await createTeam(server);
  const { id: conversationId } = await team.newLead('Hello', '+15125550142');
  await team.owner.call('updateConversation', { conversationId, assigneeId: team.owner.member.id });
  expect(
    await team.owner.call('updateConversation', { conversationId, status: 'closed' }),
  ).toMatchObject({ assigneeId: null, unreadCount: 0 });
  expect(await idsUnder(team.owner, {})).toEqual([]);
  expect(await idsUnder(team.owner, { q: '(512) 555-0142' })).toEqual([conversationId]);

  await team.text('+15125550142', 'One more thing');
  expect(await idsUnder(team.owner, { filter: 'unassigned' })).toEqual([conversationId]);
});

test('a number, however it is typed, leads to one conversation, which is no lead', async () => {
  const { owner } = await createTeam(server);
  const typed = ['(512) 555-0123', '512.555.0123', '+1 512 555 0123', '15125550123'];
  const opened = await Promise.all(typed.map((phone) => owner.call('openConversation', { phone })));
  opened.push(await owner.call('openConversation', { contactId: opened[0].contactId }));

  expect(await idsUnder(owner, {})).toEqual([...new Set(opened.map(({ id }) => id))]);
  expect(opened[0]).toMatchObject({ contactPhone: '+15125550123', isLead: false, status: 'open' });
  expect((await owner.call('listContacts')).items).toHaveLength(1);
});

test('a text that arrived after the one that was read stays unread', async () => {
  const team = await createTeam(server);
  const { id: conversationId, contactPhone, lastInboundId } = await team.newLead();
  await team.text(contactPhone, 'Also the sink');

  const partly = await team.owner.call('markRead', { conversationId, messageId: lastInboundId });
  expect(partly.unreadCount).toBe(1);
  await team.owner.call('markRead', { conversationId, messageId: partly.lastInboundId });
  expect(
    (await team.owner.call('markRead', { conversationId, messageId: lastInboundId })).unreadCount,
  ).toBe(0);
});

test('a stale write is refused with the conversation as it is now, unless it asks for the same', async () => {
  const team = await createTeam(server);
  const luis = await team.addMember();
  const { id: conversationId, contactPhone, lastInboundId } = await team.newLead();
  const assigneeId = team.owner.member.id;
  await team.owner.call('updateConversation', { conversationId, assigneeId });
  await team.text(contactPhone, 'It is flooding now');

  const stale = {
    status: 409,
    body: {
      code: 'stale',
      current: { kind: 'conversation', entity: { assigneeId, status: 'open' } },
    },
  };
  const seen = { assigneeId: null };
  expect(
    await luis.attempt('updateConversation', { conversationId, assigneeId: luis.member.id, seen }),
  ).toMatchObject(stale);
  expect(
    await luis.attempt('updateConversation', {
      conversationId,
      status: 'closed',
      seen: { lastInboundId },
    }),
  ).toMatchObject(stale);
  expect(
    (await luis.attempt('updateConversation', { conversationId, assigneeId, seen })).status,
  ).toBe(200);
});

test("a reply keeps the time it was typed, between the message above it and the server's time", async () => {
  const team = await createTeam(server);
  const { id: conversationId, lastMessageAt } = await team.newLead();
  await server.moveClockBy(HOUR);
  const typedAt = async (time) =>
    (await team.owner.call('sendMessage', { conversationId, body: 'Hi' }, { 'done-at': time }))
      .createdAt;

  expect(await typedAt(addTime(lastMessageAt, -HOUR))).toBe(lastMessageAt);
  expect(await typedAt(addTime(lastMessageAt, MINUTE))).toBe(addTime(lastMessageAt, MINUTE));
  expect(Date.parse(await typedAt(addTime(lastMessageAt, 9 * HOUR)))).toBeLessThanOrEqual(
    server.clock.now().getTime(),
  );
});
