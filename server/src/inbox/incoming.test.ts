import { ALERT_EVENT, DAY } from '@sbm/contract';
import { createTeam, newPhone, startTestServer } from '@sbm/test';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { lockPhone } from '../texting/consent.ts';

const server = await startTestServer();

async function alertsOf(team) {
  const { items } = await team.owner.call('listEvents');
  return items.filter(({ type }) => type === ALERT_EVENT).map(({ data }) => data);
}

test('a text from an unknown number makes a contact and a lead', async () => {
  const team = await createTeam(server);
  await team.text('+15125550100', 'Need a quote for AC repair');

  const { items } = await team.owner.call('listConversations', { filter: 'leads' });
  expect(items).toMatchObject([
    {
      contactPhone: '+15125550100',
      isLead: true,
      unreadCount: 1,
      status: 'open',
      lastMessage: { preview: 'Need a quote for AC repair' },
    },
  ]);
  expect((await team.owner.call('listContacts')).items).toMatchObject([
    { id: items[0].contactId, phone: '+15125550100', optedOut: false },
  ]);
  expect(await team.thread(items[0])).toMatchObject([
    { direction: 'in', status: 'received', channel: 'sms' },
  ]);
});

test('a first text from a saved contact is no lead', async () => {
  const team = await createTeam(server);
  const { phone } = await team.owner.call('createContact', { name: 'Ana Ruiz', phone: newPhone() });
  await team.text(phone, 'Hello again');
  expect(await team.conversationWith(phone)).toMatchObject({
    contactName: 'Ana Ruiz',
    isLead: false,
  });
});

test('20 first texts at once make one contact, one conversation and one lead alert per member', async () => {
  const team = await createTeam(server);
  const luis = await team.addMember();
  const phone = newPhone();
  await Promise.all(Array.from({ length: 20 }, (_, index) => team.text(phone, `Text ${index}`)));

  const { items } = await team.owner.call('listConversations');
  expect(items).toMatchObject([{ unreadCount: 20, isLead: true }]);
  expect((await team.owner.call('listContacts')).items).toHaveLength(1);
  const thread = await team.thread(items[0]);
  expect(thread).toHaveLength(20);
  expect(items[0].lastMessage.id).toBe(thread.at(-1).id);
  const leadAlerts = (await alertsOf(team)).filter(
    ({ discreetTitle }) => discreetTitle === 'New lead',
  );
  expect(leadAlerts.flatMap(({ memberIds }) => memberIds).sort()).toEqual(
    [team.owner.member.id, luis.member.id].sort(),
  );
});

test('a carrier id delivered five times, one a day later, is one message', async () => {
  const team = await createTeam(server);
  const phone = newPhone();
  const deliver = () => team.text(phone, 'Are you open?', { id: 'SM0001' });
  await Promise.all([deliver(), deliver(), deliver()]);
  await deliver();
  await server.moveClockBy(DAY);
  await deliver();

  const conversation = await team.conversationWith(phone);
  expect(conversation.unreadCount).toBe(1);
  expect(await team.thread(conversation)).toHaveLength(1);
  expect(await alertsOf(team)).toHaveLength(1);
});

test.each(['72975', 'ACMEBANK'])(
  'a text from %s is shown, is no lead and cannot be answered',
  async (sender) => {
    const team = await createTeam(server);
    await team.text(sender, 'Your code is 1234');

    const { items } = await team.owner.call('listConversations');
    expect(items).toMatchObject([{ contactPhone: sender, isLead: false, unreadCount: 1 }]);
    const reply = await team.owner.attempt('sendMessage', {
      conversationId: items[0].id,
      body: 'Hi',
    });
    expect(reply).toMatchObject({
      status: 409,
      body: { message: 'This sender cannot receive texts.' },
    });
  },
);

test.each([
  ['nothing', '', ''],
  ['a NUL', 'a\0b', 'ab'],
  ['half an emoji', 'a\ud83d', 'a\ufffd'],
  ['20,000 characters', '🚰'.repeat(10_000), '🚰'.repeat(10_000)],
  [
    'SQL and markup',
    `'); drop table messages; -- <b>\\u0000 $1`,
    `'); drop table messages; -- <b>\\u0000 $1`,
  ],
])('a text that holds %s is stored', async (_what, body, stored) => {
  const team = await createTeam(server);
  expect(await team.thread(await team.newLead(body))).toMatchObject([{ body: stored }]);
});

test('no sender and no body is refused or lost', async () => {
  const team = await createTeam(server);
  const anyUnits = fc.string({
    unit: fc.integer({ min: 0, max: 0xffff }).map((unit) => String.fromCharCode(unit)),
  });
  const texts = fc.sample(fc.tuple(anyUnits, anyUnits), 60);
  await Promise.all(texts.map(([from, body]) => team.text(from, body)));

  const stored = await server.sql(
    `select from messages where business_id = $1 and direction = 'in'`,
    [team.business.id],
  );
  expect(stored).toHaveLength(60);
});

test('a text is not acknowledged unless it was stored, and its redelivery then is', async () => {
  const team = await createTeam(server);
  const report = {
    id: 'SM0002',
    from: newPhone(),
    to: team.business.phoneNumber,
    body: 'Disk full',
  };
  await server.sql(`alter table messages add constraint broken check (body <> 'Disk full')`);
  expect((await server.visitor.request('POST', '/dev/texts', report)).status).toBe(500);

  await server.sql('alter table messages drop constraint broken');
  await server.visitor.dev('/texts', report);
  expect(await team.conversationWith(report.from)).toMatchObject({ unreadCount: 1, isLead: true });
});

test('the same customer writing to two businesses reaches each alone', async () => {
  const [plumber, cleaner] = [await createTeam(server), await createTeam(server)];
  const phone = newPhone();
  const leak = await plumber.newLead('A leak', phone);
  const windows = await cleaner.newLead('Windows', phone);

  expect(await plumber.thread(leak)).toMatchObject([{ body: 'A leak' }]);
  expect(await cleaner.thread(windows)).toMatchObject([{ body: 'Windows' }]);
});

test('a text after a STOP waits for its number before it locks its conversation', async () => {
  const team = await createTeam(server);
  const { id, contactPhone } = await team.newLead();
  await team.text(contactPhone, 'STOP');
  const waiting = `select from pg_stat_activity where datname = current_database() and wait_event = 'advisory'`;

  let arriving;
  await server.transactAt(server.clock)({ businessId: team.business.id }, async (tx) => {
    await lockPhone(tx, contactPhone);
    arriving = team.text(contactPhone, 'Actually, can you come on Friday?');
    await expect.poll(() => server.sql(waiting)).toHaveLength(1);
    await tx.ask({ text: 'select from conversations where id = $1 for update nowait' }, [id]);
  });
  await arriving;

  const { items } = await team.owner.call('listConversations', { filter: 'all' });
  expect(items).toMatchObject([{ id, consent: 'stopped_then_wrote', unreadCount: 3 }]);
});
