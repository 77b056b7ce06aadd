import { readdir, readFile } from 'node:fs/promises';
import { createDatabase, query } from '@sbm/test';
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

test('a business that has had no event yet is given its counter, and others keep theirs', async () => {
  const database = await createDatabase();
  onTestFinished(() => database.drop());
  const folder = new URL('migrations/', import.meta.url);
  for (const name of await readdir(folder)) {
    if (name.startsWith('013')) {
      await query(
        database.url,
        `insert into businesses (id, name, industry, time_zone)
           select gen_random_uuid(), unnest(array['busy', 'new']), 'plumbing', 'UTC';
         insert into event_counters select id, 7 from businesses where name = 'busy'`,
      );
    }
    await query(database.url, await readFile(new URL(name, folder), 'utf8'));
  }
  const counters = `select name, seq::int from businesses join event_counters on business_id = id`;
  expect(await query(database.url, `${counters} order by name`)).toEqual([
    { name: 'busy', seq: 7 },
    { name: 'new', seq: 0 },
  ]);
});
