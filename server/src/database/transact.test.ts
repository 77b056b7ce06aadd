import { readSettings, startDevServer } from '@sbm/dev';
import { createDatabase, createTeam, startTestServer } from '@sbm/test';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { contacts } from '../contacts/table.ts';
import { conversations } from '../inbox/tables.ts';
import { isMissingReference } from './errors.ts';
import { asJson } from './json.ts';

const server = await startTestServer();
const [ours, theirs] = [await createTeam(server), await createTeam(server)];
const asUs = (work) => server.transactAt(server.clock)({ businessId: ours.business.id }, work);

test("every table that names a business shows an action none of another's rows", async () => {
  await theirs.owner.call('sendMessage', {
    conversationId: (await theirs.newLead()).id,
    body: 'Hi',
  });
  const tables = await server.sql(`
    select relname as name, relrowsecurity as secured, relforcerowsecurity as forced
    from pg_class join pg_attribute on attrelid = pg_class.oid
    where relnamespace = 'public'::regnamespace and relkind = 'r' and attname = 'business_id'`);

  expect(tables.map(({ name }) => name)).toContain('messages');
  for (const { name, secured, forced } of tables) {
    const { rows } = await asUs((tx) =>
      sql`select from ${sql.table(name)} where business_id <> ${ours.business.id}`.execute(tx.db),
    );
    expect({ name, secured, forced, rows }).toEqual({
      name,
      secured: true,
      forced: false,
      rows: [],
    });
  }
});

test.each([
  ['2027-03-14 09:00:00-05', '2027-03-14T14:00:00.000Z'],
  ['2027-03-14 09:00:00.05Z', '2027-03-14T09:00:00.050Z'],
  ['2027-03-14 09:00:00.999999Z', '2027-03-14T09:00:00.999Z'],
  ['12027-03-14 09:00:00Z', '+012027-03-14T09:00:00.000Z'],
])('the time %s is read as %s', async (stored, time) => {
  const { rows } = await asUs((tx) => sql`select ${stored}::timestamptz as time`.execute(tx.db));
  expect(rows).toEqual([{ time }]);
});

test('a row that is read as JSON equals the row, whatever the zone of the connection', async () => {
  const row = sql`(select '2027-03-14 09:00:00.05-05'::timestamptz as some_time,
    null::timestamptz as no_time, '2027-03-14T09:00:00+00:00' as looks_like_time,
    9007199254740991 as big, array['{"a_b": 1}'::jsonb] as list) one`;
  const columns = ['someTime', 'noTime', 'looksLikeTime', 'big', 'list'];
  const { rows } = await asUs(async (tx) => {
    // Options in the database's address replace ours, the time zone among them.
    await sql`set local time zone 'America/Chicago'`.execute(tx.db);
    return sql`select *, ${asJson(columns)} as whole from ${row}`.execute(tx.db);
  });
  const { whole, ...plain } = rows[0];
  expect(whole).toEqual(plain);
  expect(whole.someTime).toBe('2027-03-14T14:00:00.050Z');
});

test('updates of ever new sets of columns work, and leave few plans behind', async () => {
  const { contactId } = await ours.newLead();
  const columns = ['name', 'email', 'address', 'notes', 'sortName', 'searchText'];
  const plans = await asUs(async (tx) => {
    for (let set = 1; set < 2 ** columns.length; set++) {
      const chosen = columns.filter((_, index) => set & (2 ** index));
      const changes = Object.fromEntries(chosen.map((column) => [column, `${column} ${set}`]));
      await contacts.update(tx, contactId, changes);
      const stored = tx.db.selectFrom('contacts').select(chosen).where('id', '=', contactId);
      expect(await stored.execute()).toEqual([changes]);
    }
    return sql`select from pg_prepared_statements where statement like 'update "contacts"%'`.execute(
      tx.db,
    );
  });
  expect(plans.rows).toHaveLength(20);
});

test('where actions queue for a connection, a failed commit undoes its own work alone', async () => {
  const teams = [await createTeam(server), await createTeam(server)];
  const numbers = Array.from({ length: 120 }, (_, number) => number);
  const fails = (number) => number % 3 === 0;
  const outcomes = await Promise.allSettled(
    numbers.map((number) => {
      const scope = { businessId: teams[number % 2].business.id, key: `queued ${number}` };
      return server.transactAt(server.clock)(scope, async (tx) => {
        tx.emit('queued', { number });
        if (fails(number)) tx.withCommit(() => tx.ask({ text: 'select 1 / 0' }));
        return tx.business.id;
      });
    }),
  );

  const kept = numbers.filter((number) => !fails(number));
  const expected = kept.map((number) => ({ number, id: teams[number % 2].business.id }));
  expect(outcomes.flatMap(({ value }) => value ?? [])).toEqual(expected.map(({ id }) => id));
  expect(
    await server.sql(`select (data ->> 'number')::int as number, business_id as id
      from events where type = 'queued' order by 1`),
  ).toEqual(expected);
  expect(
    await server.sql(`select substr(key, 8)::int as number, business_id as id
      from write_keys where key like 'queued %' order by 1`),
  ).toEqual(expected);
});

test('an update raises the version by one, whatever version it is given', async () => {
  const { id, version } = await ours.newLead();
  const updated = await asUs((tx) => conversations.update(tx, id, { version: 99, isLead: false }));
  expect(updated).toMatchObject({ version: version + 1, isLead: false });
});

test('an action that swallows an error of the database does not pass for committed', async () => {
  const careless = asUs((tx) => tx.ask({ text: 'select 1 / 0' }).catch(() => 'fine'));
  await expect(careless).rejects.toThrow('rolled back');
});

test.each([
  ['commit', () => undefined],
  ['rollback', () => Promise.reject(new Error('Refused'))],
])('a query that comes after the %s is never sent', async (_end, finish) => {
  let ended;
  await asUs(async (tx) => {
    ended = tx;
    await finish();
  }).catch(() => undefined);
  await expect(ended.db.selectFrom('members').selectAll().execute()).rejects.toThrow('has ended');
});

test('an action whose business is deleted under it fails as a missing reference', async () => {
  const { business, owner } = await createTeam(server);
  const late = server.transactAt(server.clock)({ businessId: business.id }, async (tx) => {
    await owner.call('deleteBusiness', { name: business.name });
    tx.emit('late', {});
  });
  await expect(late).rejects.toSatisfy(isMissingReference);
});

test('a plan that is made for a business with no rows still suits a large one', async () => {
  await server.sql(
    `insert into messages (business_id, conversation_id, direction, status, created_at, body)
     select $1, $2, 'in', 'received', now(), '' from generate_series(1, 3000)`,
    [theirs.business.id, (await theirs.newLead()).id],
  );
  await server.sql('analyze messages');
  const { rows } = await asUs((tx) =>
    sql`explain select * from messages where id = ${ours.business.id}`.execute(tx.db),
  );
  expect(JSON.stringify(rows)).toContain('messages_pkey');
});

test('an action can neither write for another business nor read sign-in codes', async () => {
  const foreignWrite = asUs((tx) =>
    tx.db.insertInto('writeKeys').values({ businessId: theirs.business.id, key: 'a' }).execute(),
  );
  await expect(foreignWrite).rejects.toThrow('row-level security');
  await expect(asUs((tx) => tx.db.selectFrom('signInCodes').selectAll().execute())).rejects.toThrow(
    'permission denied',
  );
});

test('the loser of a deadlock runs again, and its first run leaves no event', async () => {
  const [a, b] = [await ours.newLead(), await ours.newLead()];
  const { seq } = await ours.owner.call('getAccount');
  let runs = 0;
  const cross = (first, second) =>
    asUs(async (tx) => {
      await conversations.update(tx, first.id, { isLead: false });
      runs++;
      await expect.poll(() => runs).toBeGreaterThanOrEqual(2);
      await conversations.update(tx, second.id, { isLead: false });
    });
  await Promise.all([cross(a, b), cross(b, a)]);

  expect(runs).toBe(3);
  expect((await ours.owner.call('listEvents', { after: seq })).items).toHaveLength(4);
});

test('several servers can start at once on an empty database', async () => {
  const database = await createDatabase();
  const settings = readSettings({ DATABASE_URL: database.url, PORT: '0' });
  const servers = await Promise.all([1, 2, 3].map(() => startDevServer(settings)));
  onTestFinished(async () => {
    await Promise.all(servers.map((started) => started.stop()));
    await database.drop();
  });
  for (const { url } of servers) expect((await fetch(`${url}/health`)).status).toBe(200);
});
