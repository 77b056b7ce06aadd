import { addTime, DAY, type Job, type RouteOutput, type SlotOffer } from '@sbm/contract';
import { sql } from 'kysely';
import { invalid, Refusal } from '../core/refusal.ts';
import { idsOf } from '../database/entity-table.ts';
import type { Owned } from '../database/tables.ts';
import type { Tx } from '../database/tx.ts';
import { jobsDuring } from '../schedule/range.ts';
import { getJob } from '../schedule/visits.ts';

export type Slot = RouteOutput<'getSlot'>;

declare module '../database/tables.ts' {
  interface Tables {
    freedSlots: Owned & Slot & { jobId: string };
  }
}

function slotOf({ start, end, assigneeId, contactId }: Slot): Slot {
  return { start, end, assigneeId, contactId };
}

export async function keepFreedSlots(tx: Tx, leaving: Job[]): Promise<void> {
  const slots = leaving.flatMap((job) =>
    job.start > tx.now ? { jobId: job.id, ...slotOf(job) } : [],
  );
  if (slots.length === 0) return;
  await tx.db.deleteFrom('freedSlots').where('start', '<', addTime(tx.now, -DAY)).execute();
  await tx.db
    .insertInto('freedSlots')
    // Only the first of a whole series can be offered from the screen that deleted it.
    .values(slots.slice(0, 100))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** The jobs that could be using the slot: its member's, and any that has or leaves that open. */
export async function rivalsFor(
  tx: Tx,
  slot: Pick<SlotOffer, 'start' | 'end' | 'assigneeId'>,
): Promise<Job[]> {
  return (await jobsDuring(tx, slot)).filter(
    ({ assigneeId }) => !assigneeId || !slot.assigneeId || assigneeId === slot.assigneeId,
  );
}

async function findSlot(tx: Tx, jobId: string): Promise<Slot> {
  const freed = await tx.db
    .selectFrom('freedSlots')
    .selectAll()
    .where('jobId', '=', jobId)
    .executeTakeFirst();
  if (freed) return slotOf(freed);
  const job = await getJob(tx, jobId);
  if (job.status === 'cancelled') return slotOf(job);
  throw new Refusal(409, 'not_cancelled', 'Cancel this job before you promote its slot.');
}

/** A job that was claimed can be cancelled and offered in its turn, and all of them share one slot. */
async function holdersOfSlot(tx: Tx, jobId: string): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    with recursive holders (id) as (
      select ${jobId}::uuid
      union select unnest(array[job_id, booked_job_id]) from slot_offers
      join holders on holders.id in (job_id, booked_job_id) where booked_job_id is not null)
    select id from holders
  `.execute(tx.db);
  return idsOf(rows);
}

/** Refuses a slot that cannot be offered. */
export async function getOpenSlot(tx: Tx, jobId: string): Promise<Slot> {
  const slot = await findSlot(tx, jobId);
  if (slot.start <= tx.now) throw invalid('This slot has passed, so it cannot be promoted.');
  const claimed = await holdersOfSlot(tx, jobId);
  const isFilled = (await rivalsFor(tx, slot)).some(
    ({ id, assigneeId }) => claimed.includes(id) || (assigneeId && assigneeId === slot.assigneeId),
  );
  if (isFilled) throw new Refusal(409, 'slot_filled', 'Another job already fills this time.');
  return slot;
}
