import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { formatColumnChoices, formatPhone, importLimits, RELOAD_EVENT } from '@sbm/contract';
import { createTeam, newPhone, startTestServer } from '@sbm/test';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';

const server = await startTestServer();
const fixture = (name) => readFileSync(new URL(`fixtures/${name}`, import.meta.url));
const contactsOf = async ({ owner }) => (await owner.call('listContacts', { limit: 200 })).items;
const importInto = ({ owner }, file, options) => owner.call('importContacts', { file, ...options });

async function eventsDuring({ owner }, work) {
  const { seq } = await owner.call('getAccount');
  await work();
  return (await owner.call('listEvents', { after: seq })).items.map(({ type }) => type);
}

const MARK_TAGS = {
  archived: 'Archived',
  do_not_service: 'Do not service',
  notifications_off: 'Notifications off',
};

test.each(Object.entries(JSON.parse(fixture('expected.json')).files))(
  '%s imports as expected, as its preview said, and only once',
  async (name, expected) => {
    const team = await createTeam(server);
    const encoding = name === 'outlook.csv' ? 'windows-1252' : undefined;
    const preview = await importInto(team, fixture(name), { encoding, preview: true });
    expect(await contactsOf(team)).toEqual([]);
    const report = await importInto(team, fixture(name), { encoding });
    expect(report).toEqual(preview);

    const rows = (outcome) => report.rows.filter((row) => row.outcome === outcome);
    const withCause = ({ reason, ...row }) => ({ ...row, cause: reason });
    expect(rows('new')).toMatchObject(expected.contacts.map(({ row, phone }) => ({ row, phone })));
    expect(rows('merged')).toMatchObject(expected.merged.map(withCause));
    expect(rows('skipped')).toMatchObject(expected.skipped.map(withCause));

    const saved = await contactsOf(team);
    expect(saved).toHaveLength(expected.contacts.length);
    for (const { phone, email, marks = [], ...person } of expected.contacts) {
      const { notes, tags, ...contact } = saved.find((one) => one.phone === phone);
      const optedOut = marks.some((mark) => mark !== 'archived');
      expect(contact).toMatchObject({ name: person.name ?? '', email, optedOut });
      expect(tags).toEqual([...marks.map((mark) => MARK_TAGS[mark]), ...person.tags]);
      expect(notes.match(/\(\d{3}\) [\d-]{8}/g) ?? []).toEqual(person.otherPhones.map(formatPhone));
      expect(/Phone ext\. (\d+)/.exec(notes)?.[1]).toBe(person.extension);
    }

    const events = await eventsDuring(team, async () => {
      const { counts } = await importInto(team, fixture(name), { encoding });
      expect(counts).toMatchObject({ new: 0, merged: 0, skipped: expected.skipped.length });
    });
    expect([events, await contactsOf(team)]).toEqual([[], saved]);
  },
);

test('an import fills blanks and adds, but keeps what someone typed', async () => {
  const team = await createTeam(server);
  const typed = { name: 'Annie', email: 'annie@example.com', tags: ['vip'], notes: 'Side door' };
  await team.owner.call('createContact', { ...typed, phone: '5125550100' });
  const file = 'Name,Phone,Email,Address,Tags,Notes\nAna,5125550100,a@example.com,12 Elm,VIP,Dog';

  const { rows } = await importInto(team, file, { tag: 'Spring', isCustomer: true });
  expect(rows[0].reason).toBe(
    'Already saved as Annie. The file adds an address, tags, notes, and the customer mark.',
  );
  expect(await contactsOf(team)).toMatchObject([
    { ...typed, address: '12 Elm', tags: ['vip', 'Spring'], notes: 'Side door\nDog', version: 2 },
  ]);
  const found = await team.owner.call('countContacts', { q: 'annie elm', tag: 'spring' });
  expect(found).toEqual({ count: 1, customers: 1 });
});

test('what does not fit is left out with a word, the same each time', async () => {
  const team = await createTeam(server);
  const tags = Array.from({ length: 60 }, (_, index) => `Tag ${index}`).join(';');
  const file = `Name,Phone,Tags,Notes\n${'🌵'.repeat(200)},5125550100,${tags},${'a'.repeat(11_000)}`;
  expect((await importInto(team, file)).rows[0].reason).toContain('more than fits');
  expect((await importInto(team, file)).counts.unchanged).toBe(1);
  const [{ id, ...contact }] = await contactsOf(team);
  await team.owner.call('updateContact', { ...contact, contactId: id });
});

test('columns can be understood otherwise', async () => {
  const team = await createTeam(server);
  const file = 'Name,Phone,Route\nAna,5125550100,North';
  const columns = formatColumnChoices({ 0: 'ignore', 2: 'tags' });
  expect((await importInto(team, file, { columns })).columns).toEqual([
    { index: 0, header: 'Name', meaning: 'ignore', samples: ['Ana'] },
    { index: 1, header: 'Phone', meaning: 'phone', samples: ['5125550100'] },
    { index: 2, header: 'Route', meaning: 'tags', samples: ['North'] },
  ]);
  expect(await contactsOf(team)).toMatchObject([{ name: '', tags: ['North'] }]);
  const refused = await team.owner.attempt('importContacts', { file, columns: '0:shoe' });
  expect(refused).toMatchObject({ status: 400, body: { field: 'columns' } });
});

test('an opt-out stays, also when its contact was deleted', async () => {
  const team = await createTeam(server);
  const { contactId } = await team.newLead('STOP', '+15125550100');
  await team.owner.call('deleteContact', { contactId });
  await team.owner.call('createContact', { phone: '5125550101', optedOut: true });

  const file = 'Name,Phone,Opted out,SMS consent\nAna,5125550100,no,yes\nBo,5125550101,no,yes';
  expect((await importInto(team, file)).counts.optedOut).toBe(2);
  expect(await contactsOf(team)).toMatchObject([
    { name: 'Ana', consent: 'stopped' },
    { name: 'Bo', consent: 'opted_out_by_staff' },
  ]);
});

test('a conversation shows what its contact gains, by one event, and no answer is kept', async () => {
  const team = await createTeam(server);
  const { contactPhone } = await team.newLead();
  const file = `Name,Phone,Do not service\nQuillon,${contactPhone},yes\nUnreachabel,,`;
  const events = await eventsDuring(team, () =>
    team.owner.call('importContacts', { file }, { 'idempotency-key': randomUUID() }),
  );
  expect(events).toEqual([RELOAD_EVENT, 'business.updated']);
  expect(await team.owner.call('getBusiness')).toMatchObject({ hasImported: true });
  expect(await team.conversationWith(contactPhone)).toMatchObject({
    contactName: 'Quillon',
    consent: 'opted_out_by_staff',
  });
  expect(await server.tablesHolding('Unreachabel')).toEqual([]);
});

const manyRows = (count) => Array.from({ length: count }, () => `Pat,${newPhone()}`).join('\n');

test('an import that fails late stores nothing, and a long one lists only its first rows', async () => {
  const team = await createTeam(server);
  await server.sql(`alter table contacts add constraint broken check (name <> 'Fault')`);
  const file = `Name,Phone\n${manyRows(1200)}`;
  const failing = { file: `${file}\nFault,5125550100` };
  expect((await team.owner.attempt('importContacts', failing)).status).toBe(500);
  expect(await contactsOf(team)).toEqual([]);

  const both = await Promise.all([importInto(team, file), importInto(team, file)]);
  expect(both.map(({ counts }) => counts.new).sort()).toEqual([0, 1200]);
  expect(both[0].rows).toHaveLength(importLimits.listedRows);
});

test('a search finds everyone among many, whether the word is common or rare', async () => {
  const team = await createTeam(server);
  await importInto(team, `Name,Phone\n${manyRows(1100)}\nZoë Patel,5125550100`);
  const found = [];
  let cursor;
  do {
    const page = await team.owner.call('listContacts', { q: 'pat', limit: 200, cursor });
    found.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
  } while (cursor);
  expect([found.length, new Set(found).size]).toEqual([1101, 1101]);
  const { items } = await team.owner.call('listContacts', { q: 'zoe' });
  expect(items).toMatchObject([{ id: found.at(-1) }]);
});

/** Holds up whoever needs what the query locks, until the answer is called. */
async function holdUp(lock, values) {
  const client = new pg.Client(server.databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query('begin');
  await client.query(lock, values);
  return () => client.query('commit');
}

const WAITING = `select from pg_stat_activity where datname = current_database() and wait_event = 'transactionid'`;
const untilWaiting = (count) =>
  expect.poll(() => server.sql(WAITING), { timeout: 20_000 }).toHaveLength(count);

test.each(['import', 'text'])('a STOP meets an import, and the %s is first', async (first) => {
  const team = await createTeam(server);
  const steps = [
    () => importInto(team, 'Name,Phone\nAna,5125550100'),
    () => team.text('+15125550100', 'STOP'),
  ];
  const release = await holdUp('select from event_counters where business_id = $1 for update', [
    team.business.id,
  ]);
  const running = [];
  for (const step of first === 'import' ? steps : steps.toReversed()) {
    await untilWaiting(running.push(step()));
  }
  await Promise.all([...running, release()]);

  expect(await contactsOf(team)).toMatchObject([{ name: 'Ana', consent: 'stopped' }]);
  expect(await team.conversationWith('+15125550100')).toMatchObject({
    contactName: 'Ana',
    consent: 'stopped',
  });
});

test('an export is safe in a spreadsheet, and imports again without loss', async () => {
  const [team, other] = await Promise.all([createTeam(server), createTeam(server)]);
  const unit = fc.constantFrom(...`=+-@'",; \n\té🌵`, 'none', '="1"', '5125550199');
  const text = fc.string({ unit, maxLength: 5 });
  const tags = fc.subarray(['=1+1', '* star', 'My Contacts', 'Do not text', '"a"', 'a ::: b', '-']);
  const typed = fc.record({ name: text, address: text, notes: text, tags });
  const flags = fc.record({ isCustomer: fc.boolean(), optedOut: fc.boolean() });
  for (const [details, marks] of fc.sample(fc.tuple(typed, flags), 100)) {
    await team.owner.call('createContact', { ...details, ...marks, phone: newPhone() });
  }
  await team.owner.call('createContact', { phone: '+442079460958', email: '-o@example.com' });
  await team.text(newPhone(), 'STOP');

  const { body: file } = await team.owner.call('exportContacts');
  const cells = parse(file, { bom: true }).flat();
  expect(cells.filter((cell) => /^[=+\-@\t\r]/.test(cell))).toEqual([]);
  expect((await importInto(team, file)).counts).toMatchObject({ unchanged: 102 });
  await importInto(other, file);
  const kept = async (business) =>
    (await contactsOf(business))
      .map(({ id, businessId, version, createdAt, ...contact }) => contact)
      .sort((a, b) => a.phone.localeCompare(b.phone));
  expect(await kept(other)).toEqual(await kept(team));
});
