import { randomBytes } from 'node:crypto';
import { readSettings } from '@sbm/dev';
import pg from 'pg';

function urlOf(name: string): string {
  const url = new URL(readSettings(process.env).databaseUrl);
  url.pathname = `/${name}`;
  return url.toString();
}

export async function query<Row extends pg.QueryResultRow>(
  url: string,
  text: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = new pg.Client(url);
  await client.connect();
  try {
    return (await client.query<Row>(text, values)).rows;
  } finally {
    await client.end();
  }
}

export interface ScratchDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

/** A new database on the PostgreSQL that `DATABASE_URL` names. The database named there is never touched. */
export async function createDatabase(template = 'template1'): Promise<ScratchDatabase> {
  const name = `sbm_test_${randomBytes(6).toString('hex')}`;
  await query(urlOf('postgres'), `create database ${name} template ${template}`);
  return {
    name,
    url: urlOf(name),
    async drop() {
      await query(
        urlOf('postgres'),
        'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user',
        [name],
      );
      await query(urlOf('postgres'), `drop database ${name}`);
    },
  };
}

export async function tablesHolding(url: string, text: string): Promise<string[]> {
  const tables = await query<{ name: string }>(
    url,
    `select schemaname || '.' || tablename as name from pg_tables where schemaname in ('public', 'graphile_worker')`,
  );
  const searches = tables.map(
    ({ name }) =>
      `select '${name}' as name from ${name} entry where strpos(lower(entry::text), lower($1)) > 0`,
  );
  const found = await query<{ name: string }>(url, `${searches.join(' union ')} order by 1`, [
    text,
  ]);
  return found.map(({ name }) => name);
}
