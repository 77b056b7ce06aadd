import { EventEmitter, once } from 'node:events';
import { contactEdit, formatPhone } from '@sbm/contract';
import { createTeam, makeOneOfEverything, newPhone, startTestServer } from '@sbm/test';
import { describe, expect, test } from 'vitest';
import { takeTurn } from '../database/turns.ts';
import { CarrierRefusal } from '../texting/gateway.ts';

const server = await startTestServer();
const { carrier } = server;

async function setUp() {
  const team = await createTeam(server);
  const { owner } = team;
  return {
    team,
    owner,
    add: (details) => owner.call('createContact', { phone: newPhone(), ...details }),
    names: async (filter) =>
      (await owner.call('listContacts', filter)).items.map(({ name }) => name),
    send: ({ id }, body) => owner.call('sendMessage', { conversationId: id, body }),
  };
}

const received = (phone) => carrier.textsTo(phone).map(({ body }) => body);

/** Keeps the sender busy with another customer, so that later texts wait. Answers with the release. */
async function holdSender({ team, send }) {
  const other = await team.newLead();
  const gate = new EventEmitter();
  carrier.scripts.set(other.contactPhone, async ({ body }, accept) => {
    if (body === 'Hold' && gate.emit('held')) await once(gate, 'released');
    accept();
  });
  await Promise.all([once(gate, 'held'), send(other, 'Hold')]);
  return async () => {
    gate.emit('released');
    await send(other, 'Last');
    await expect.poll(() => received(other.contactPhone)).toContain('Last');
  };
}

test('a person is found by any part of name, number, e-mail or address, however it is typed', async () => {
  const { add, names } = await setUp();
  const { name } = await add({
    name: 'Renée O’Neill-Søren',
    phone: '(737) 555-0142',
    email: 'R.Oneill@Example.com',
    address: '641 Heron Way, Apt. 3',
  });
  await add({ name: 'Tom Becker', phone: '214 555 0199' });
  const queries = [
    'RENEE',
    "o'neill",
    'oneill ren',
    'soren',
    '737.555.0142',
    '+1 (737) 555',
    '0142',
    'r.oneill@ex',
    'heron way apt 3',
    'renée 0142',
  ];
  for (const q of queries) expect(await names({ q }), q).toEqual([name]);
  for (const q of ['%', '_', '\\', 'renee becker']) expect(await names({ q }), q).toEqual([]);
});

test('a number has one contact, also when it is added twice at once or edited into another', async () => {
  const { owner, add } = await setUp();
  const answers = await Promise.all(
    ['512-555-0100', '+1 (512) 555 0100'].map((phone) => owner.attempt('createContact', { phone })),
  );
  const [added, refused] = answers.toSorted((a, b) => a.status - b.status);
  const leadsToIt = {
    status: 409,
    body: { code: 'number_in_use', current: { entity: { id: added.body.id } } },
  };
  expect(refused).toMatchObject(leadsToIt);
  const { id: contactId } = await add();
  expect(await owner.attempt('updateContact', { contactId, phone: '5125550100' })).toMatchObject(
    leadsToIt,
  );
});

test('an edit changes only its own fields, and is stale where a colleague changed the same', async () => {
  const { owner, add } = await setUp();
  const before = await add({ name: 'Tom', tags: ['lawn'] });
  const edit = (changes) =>
    owner.attempt(
      'updateContact',
      contactEdit(before, { name: 'Tom', tags: ['lawn'], notes: '', ...changes }),
    );
  await edit({ notes: 'Gate code 4411' });
  expect((await edit({ name: 'Tom Becker' })).body).toMatchObject({
    name: 'Tom Becker',
    notes: 'Gate code 4411',
  });
  expect((await edit({ notes: 'Has a dog' })).body).toMatchObject({ code: 'stale' });
});

test('many are tagged, untagged and deleted, by id or by what they match', async () => {
  const { owner, add, names } = await setUp();
  const [ann, bob] = await Promise.all([
    add({ name: 'Ann Oak', tags: ['a', 'VIP', 'z'] }),
    add({ name: 'Bob Oak' }),
    add({ name: 'Cy Oak' }),
    add({ name: 'Di Elm' }),
  ]);
  expect(await owner.call('tagContacts', { matching: { q: 'oak' }, tag: 'vip' })).toEqual({
    count: 2,
  });
  expect((await owner.call('listTags')).items[0]).toEqual({ tag: 'VIP', count: 3 });

  await owner.call('tagContacts', { contactIds: [ann.id], tag: 'vip', remove: true });
  expect(await owner.call('getContact', { contactId: ann.id })).toMatchObject({ tags: ['a', 'z'] });

  for (const vague of [{}, { except: [bob.id] }, { matching: { tags: 'vip' } }]) {
    expect(await owner.attempt('deleteContacts', vague)).toMatchObject({ status: 400 });
  }
  await owner.call('deleteContacts', { matching: { tag: 'Vip' }, except: [bob.id] });
  expect(await names()).toEqual(['Ann Oak', 'Bob Oak', 'Di Elm']);
});

test('searches and counts are right whether few match or many', async () => {
  const { team, owner, names } = await setUp();
  const rows = Array.from({ length: 1600 }, (_, at) => {
    const [name, tag] = at < 1050 ? ['Ann', 'Lawn'] : ['Zoe', at < 1598 ? 'Pool' : 'VIP'];
    return `${name} Hill,${5124000000 + at},${tag}`;
  });
  await owner.call('importContacts', { file: ['Name,Phone,Tags', ...rows].join('\n') });
  const lead = await team.newLead('Hi', '+15124001599');

  for (const [filter, count] of [
    [{ q: 'hill' }, 1600],
    [{ q: 'zo' }, 550],
    [{ q: 'zoe 400159' }, 10],
    [{ tag: 'pool' }, 548],
    [{ q: 'hill', tag: 'vip' }, 2],
    ...['%', '_', '\\', "'"].map((q) => [{ q }, 0]),
  ]) {
    expect(await owner.call('countContacts', filter)).toMatchObject({ count });
    expect(await names(filter)).toHaveLength(Math.min(count, 50));
  }

  const { id: conversationId } = await team.newLead('Hi', '+15124000000');
  const closed = await owner.call('updateConversation', { conversationId, status: 'closed' });
  const first = await owner.call('listConversations', { q: 'hill', limit: 1 });
  const rest = await owner.call('listConversations', { q: 'hill', cursor: first.nextCursor });
  expect([first.items, rest]).toEqual([[closed], { items: [lead], nextCursor: null }]);
});

test('tags are counted right, and nobody waits, while another change to them is under way', async () => {
  const { team, owner, add } = await setUp();
  const tags = async () => (await owner.call('listTags')).items;
  const [first, second] = [await add({ tags: ['POOL'] }), await add({ tags: ['POOL'] })];
  await server.transactAt(server.clock)({ businessId: team.business.id }, async (tx) => {
    await tx.db.deleteFrom('contacts').where('id', '=', first.id).execute();
    await owner.call('updateContact', { contactId: second.id, tags: ['Pool', 'Lawn'] });
    expect(await tags()).toEqual([
      { tag: 'POOL', count: 2 },
      { tag: 'Lawn', count: 1 },
    ]);
  });
  expect(await tags()).toEqual([
    { tag: 'Lawn', count: 1 },
    { tag: 'Pool', count: 1 },
  ]);
  await owner.call('deleteContact', { contactId: second.id });
  expect(await tags()).toEqual([]);
});

describe('after a change of number', () => {
  test('a text that waited goes to neither number, and the next goes to the new one', async () => {
    const { team, owner, send } = await setUp();
    const lead = await team.newLead();
    const release = await holdSender({ team, send });
    const { id } = await send(lead, 'For the old number');
    const { phone } = await owner.call('updateContact', {
      contactId: lead.contactId,
      phone: newPhone(),
    });
    await send(lead, 'For the new number');
    await release();

    expect(received(lead.contactPhone)).not.toContain('For the old number');
    expect(received(phone)).toEqual(['For the new number']);
    expect(await team.thread(lead)).toContainEqual(
      expect.objectContaining({ id, status: 'skipped', reason: 'Their number was changed.' }),
    );
    expect((await team.newLead('Who is this?', lead.contactPhone)).id).not.toBe(lead.id);
  });

  test.each(['passing', 'permanent'])(
    'a text that met a %s error is not tried again',
    async (kind) => {
      const { team, owner, send } = await setUp();
      const lead = await team.newLead();
      const phone = newPhone();
      carrier.scripts.set(lead.contactPhone, async () => {
        await owner.call('updateContact', { contactId: lead.contactId, phone });
        throw new CarrierRefusal('The carrier refused it.', kind);
      });
      const { id } = await send(lead, `Met a ${kind} error`);
      await expect
        .poll(async () => (await team.thread(lead)).find((message) => message.id === id).status)
        .not.toBe('queued');

      await owner.attempt('retryMessage', { messageId: id });
      await send(lead, 'For the new number');
      await expect.poll(() => received(phone)).toEqual(['For the new number']);
      expect(carrier.attempts.filter(({ body }) => body === `Met a ${kind} error`)).toHaveLength(1);
    },
  );
});

describe('deleting a contact', () => {
  test('Delete while open: a queued text is not sent, and the thread is gone', async () => {
    const { team, owner, send } = await setUp();
    const lead = await team.newLead();
    const release = await holdSender({ team, send });
    await send(lead, 'On my way');
    await owner.call('deleteContact', { contactId: lead.contactId });
    await release();
    expect(received(lead.contactPhone)).not.toContain('On my way');
    expect(
      await owner.attempt('sendMessage', { conversationId: lead.id, body: 'Hello?' }),
    ).toMatchObject({ status: 404 });
  });

  test('waits for the schedule before it locks them, as a booking or a payment does', async () => {
    const { team, owner, add } = await setUp();
    const { id: contactId } = await add({});
    const waiting = `select from pg_stat_activity where datname = current_database() and wait_event = 'advisory'`;
    let deletion;
    await server.transactAt(server.clock)({ businessId: team.business.id }, async (tx) => {
      await takeTurn(tx, 'schedule');
      deletion = owner.attempt('deleteContact', { contactId });
      await expect.poll(() => server.sql(waiting)).toHaveLength(1);
      await tx.db.selectFrom('contacts').select('id').forUpdate().noWait().execute();
    });
    expect(await deletion).toMatchObject({ status: 200 });
  });

  test('works however many texts they have sent', async () => {
    const { team, owner, names } = await setUp();
    const { contactId, contactPhone } = await team.newLead();
    for (let count = 0; count < 15; count++) await team.text(contactPhone, 'One more thing');
    await owner.call('deleteContact', { contactId });
    expect(await names()).toEqual([]);
  });

  test('leaves nothing about them in any table', async () => {
    const { team, owner, send } = await setUp();
    // Their name, e-mail, address, notes and texts all hold this word.
    const word = 'Quillfeather';
    const { contactId, conversationId } = await makeOneOfEverything(team, word, 'Teamwork');
    const before = await owner.call('getContact', { contactId });
    const { phone } = await owner.call('updateContact', { contactId, phone: newPhone() });
    await owner.call('registerDevice', { pushToken: 'ExponentPushToken[owner]' });
    for (const body of ['STOP', 'START', `This is ${word}`]) await team.text(phone, body);
    await send({ id: conversationId }, `Thanks, ${word}`);

    const traces = [
      word,
      ...[before.phone, phone].flatMap((number) => [number.slice(2), formatPhone(number)]),
    ];
    const holders = async () =>
      (await Promise.all(traces.map((trace) => server.tablesHolding(trace)))).flat();
    expect(await holders()).toEqual(
      expect.arrayContaining(
        ['contacts', 'consents', 'events', 'messages', 'texts'].map((table) => `public.${table}`),
      ),
    );

    await owner.call('deleteContact', { contactId });
    expect(await holders()).toEqual([]);
  });
});
