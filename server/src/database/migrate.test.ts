import { readdir, readFile } from 'node:fs/promises';
import { createDatabase, query } from '@sbm/test';
import { runMigrations } from 'graphile-worker';
import { expect, onTestFinished, test } from 'vitest';
import { createLogger } from '../core/logger.ts';
import { createDb, createPool } from './connection.ts';
import { prepareDatabase } from './migrate.ts';

async function migrateWith(encoding) {
  const database = await createDatabase(`template0 encoding '${encoding}' locale 'C'`);
  onTestFinished(() => database.drop());
  const pool = createPool({ connectionString: database.url }, createLogger('silent'));
  await prepareDatabase(createDb(pool), database.url).finally(() => pool.end());
  return database.url;
}

test('a cluster that was made without a locale can store and search texts', async () => {
  const url = await migrateWith('SQL_ASCII');
  expect(await query(url, 'select words_of($1) as words', ['Søren’s café'])).toEqual([
    { words: "'cafe' 'sorens'" },
  ]);
});

test('an encoding that would lose characters is refused', async () => {
  await expect(migrateWith('LATIN1')).rejects.toThrow('with the encoding UTF8');
});

/** Runs every migration, and `fill` just before the one with this number. */
async function migrateFilled(number, fill) {
  const database = await createDatabase();
  onTestFinished(() => database.drop());
  await runMigrations({ connectionString: database.url });
  const folder = new URL('migrations/', import.meta.url);
  for (const name of await readdir(folder)) {
    if (name.startsWith(number)) await query(database.url, fill);
    await query(database.url, await readFile(new URL(name, folder), 'utf8'));
  }
  return database.url;
}

test('a nudge that was planned as a task keeps its time, and other tasks stay', async () => {
  const url = await migrateFilled(
    '014',
    `insert into businesses (id, name, industry, time_zone) values (gen_random_uuid(), '', '', 'UTC');
     select set_config('app.business_id', id::text, true) from businesses;
     insert into contacts (search_text, name, phone, tags, notes, consent, is_customer, sort_name, tag_keys, created_at)
       select '', name, name, '{}', '', 'allowed', false, '', '{}', now()
       from unnest(array['answered', 'unplanned', 'waiting']) name;
     insert into conversations (contact_id, contact_name, contact_phone, consent, search_text, status, waiting_since)
       select id, name, phone, consent, '', 'open', case when name <> 'answered' then now() end from contacts;
     select enqueue_tasks(task, json_build_array(json_build_object(
         'input', json_build_object('conversationId', id), 'at', '2027-03-14T09:15:00.000Z')), now(), 10)
       from conversations join (values
         ('answered', 'nudge-about-wait'), ('unplanned', 'another'), ('waiting', 'nudge-about-wait')
       ) planned (contact_name, task) using (contact_name)`,
  );
  expect(await query(url, 'select contact_name, nudge_at from conversations order by 1')).toEqual([
    { contact_name: 'answered', nudge_at: null },
    { contact_name: 'unplanned', nudge_at: null },
    { contact_name: 'waiting', nudge_at: new Date('2027-03-14T09:15:00.000Z') },
  ]);
  expect(await query(url, 'select task_identifier from graphile_worker.jobs')).toEqual([
    { task_identifier: 'another' },
  ]);
});

test('a business that has had no event yet is given its counter, and others keep theirs', async () => {
  const url = await migrateFilled(
    '013',
    `insert into businesses (id, name, industry, time_zone)
       select gen_random_uuid(), unnest(array['busy', 'new']), 'plumbing', 'UTC';
     insert into event_counters select id, 7 from businesses where name = 'busy'`,
  );
  const counters = `select name, seq::int from businesses join event_counters on business_id = id`;
  expect(await query(url, `${counters} order by name`)).toEqual([
    { name: 'busy', seq: 7 },
    { name: 'new', seq: 0 },
  ]);
});
