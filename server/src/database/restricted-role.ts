import { sql } from 'kysely';
import { isDuplicate } from './errors.ts';
import type { Db } from './tables.ts';

// Roles belong to the whole cluster, so a server on another database may get there first.
function tolerateRace(error: unknown): void {
  if (!isDuplicate(error)) throw error;
}

async function canBecome(db: Db, role: string): Promise<boolean> {
  return sql`select set_config('role', ${role}, true)`.execute(db).then(
    () => true,
    () => false,
  );
}

/**
 * Makes sure of the role that actions run under, and answers with its name. This runs at every
 * start, because a restore into a new cluster brings neither the role nor its grants.
 */
export async function ensureRestrictedRole(db: Db): Promise<string> {
  const { role, exists } = await db
    .with('wanted', (query) =>
      query.selectNoFrom(sql<string>`left(current_user, 52) || '_restricted'`.as('role')),
    )
    .selectFrom('wanted')
    .select(['role', sql<boolean>`role in (select rolname from pg_roles)`.as('exists')])
    .executeTakeFirstOrThrow();

  if (!exists) await sql`create role ${sql.id(role)} nologin`.execute(db).catch(tolerateRace);
  if (!(await canBecome(db, role))) {
    await sql`grant ${sql.id(role)} to current_user`.execute(db).catch(tolerateRace);
  }

  // A table without row-level security stays closed to the role.
  const { rows } = await sql<{ name: string }>`
    select tablename as name from pg_tables where schemaname = 'public' and rowsecurity
  `.execute(db);
  const tables = sql.join(rows.map(({ name }) => sql.id(name)));
  await sql`grant select, insert, update, delete on ${tables} to ${sql.id(role)}`.execute(db);
  return role;
}
