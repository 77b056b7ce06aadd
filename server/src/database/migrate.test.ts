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
