// Leases and the gap between texts run on the database's own clock, which all processes share.
import { sql, type RawBuilder } from 'kysely';
import type { Line } from '../database/line.ts';
import { prepared } from '../database/prepared.ts';
import type { Db } from '../database/tables.ts';
import type { Tx } from '../database/tx.ts';

export interface Lease {
  businessId: string;
  phoneNumber: string;
  lease: string;
  serviceId: string | null;
  isBehind: boolean;
}

const MAY_GO = sql`business_id = number.business_id and status = 'queued'
  and (purpose = 'personal' or not number.is_behind)`;

export function inMilliseconds(milliseconds: number | RawBuilder<number>): RawBuilder<string> {
  return sql`clock_timestamp() + ${milliseconds} * interval '1 millisecond'`;
}

/** Takes up to `limit` numbers that are free and have a text due at `now`. */
export async function leaseDueNumbers(
  ownerDb: Db,
  now: string,
  length: number,
  limit: number,
): Promise<Lease[]> {
  const { rows } = await sql<Lease>`
    with due as (
      select business_id from business_numbers number
      where free_at <= clock_timestamp() and exists (
        select from texts
        where ${MAY_GO} and due_at <= ${now})
      order by free_at limit ${limit} for update skip locked)
    update business_numbers number set lease = gen_random_uuid(), free_at = ${inMilliseconds(length)}
    from due where number.business_id = due.business_id
    returning number.business_id, phone_number, lease, service_id, is_behind
  `.execute(ownerDb);
  return rows;
}

const holdNumber = prepared<Lease & { next: string | null; length: number }, object>((db, param) =>
  db
    .updateTable('businessNumbers')
    .set({ lease: param('next'), freeAt: inMilliseconds(param('length')) })
    .where('businessId', '=', param('businessId'))
    .where('lease', '=', param('lease'))
    .returning('businessId'),
);

/** Starts the lease's time anew. False if it ran out and another process took the number. */
export async function renewLease(tx: Tx, held: Lease, length: number): Promise<boolean> {
  return (await holdNumber(tx, { next: held.lease, length, ...held })).length > 0;
}

export async function releaseLease(ownerLine: Line, held: Lease, rest: number): Promise<void> {
  await holdNumber(ownerLine, { next: null, length: rest, ...held });
}

/** Milliseconds until some number is both free and due, or null if no text is queued. */
export async function timeUntilDue(ownerDb: Db, now: string): Promise<number | null> {
  const { rows } = await sql<{ wait: number | null }>`
    select 1000 * extract(epoch from min(greatest(free_at - clock_timestamp(), due_at - ${now})))::float8 as wait
    from business_numbers number, lateral (
      select due_at from texts
      where ${MAY_GO} order by due_at limit 1) next
  `.execute(ownerDb);
  return rows[0]?.wait ?? null;
}

/** Holds every number's automatic texts until it is swept: a missed text may say STOP. */
export async function noteGap(ownerDb: Db): Promise<void> {
  await sql`
    update business_numbers set is_behind = true, sweep_at = clock_timestamp()
    where business_id in (
      select business_id from business_numbers where held_since is not null
      order by business_id for update)
  `.execute(ownerDb);
}
