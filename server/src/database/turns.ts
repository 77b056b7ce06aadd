import { sql } from 'kysely';
import { prepared } from './prepared.ts';
import type { Tx } from './tx.ts';

const lock = prepared<{ name: string }, object>((db, param) =>
  db.selectNoFrom(sql`pg_advisory_xact_lock(hashtextextended(${param('name')}, 0))`.as('taken')),
);

/** Lines up a business's writes about something that has no row to lock. */
export async function takeTurn(tx: Tx, at: string): Promise<void> {
  await lock(tx, { name: tx.business.id + at });
}
