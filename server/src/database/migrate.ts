import { readdir, readFile } from 'node:fs/promises';
import { runMigrations } from 'graphile-worker';
import { Migrator, sql, type Migration } from 'kysely';
import { ensureRestrictedRole } from './restricted-role.ts';
import type { Db } from './tables.ts';

const FOLDER = new URL('migrations/', import.meta.url);

async function getMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const name of await readdir(FOLDER)) {
    migrations[name] = {
      async up(db) {
        await sql.raw(await readFile(new URL(name, FOLDER), 'utf8')).execute(db);
      },
    };
  }
  return migrations;
}

/** Brings the database up to date, one process at a time. Answers with the restricted role. */
export async function prepareDatabase(ownerDb: Db, connectionString: string): Promise<string> {
  const db = ownerDb.withoutPlugins();
  return db.transaction().execute(async (lockHolder) => {
    await sql`select pg_advisory_xact_lock(hashtext('prepare database'))`.execute(lockHolder);
    await runMigrations({ connectionString });
    const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
    if (error) throw error as Error;
    return ensureRestrictedRole(db);
  });
}
