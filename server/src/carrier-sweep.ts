// A carrier does not call back a server that was down, so each number's record is read again.
import { addTime, DAY, MINUTE, SECOND, toStorable } from '@sbm/contract';
import { sql } from 'kysely';
import { inboundKey, receiveReport } from './carrier-reports.ts';
import type { Clock } from './core/clock.ts';
import type { Logger } from './core/logger.ts';
import { startLoop, type Loop } from './core/loop.ts';
import { unlessDeleted } from './core/refusal.ts';
import { isOneOf } from './database/entity-table.ts';
import type { Db } from './database/tables.ts';
import type { Transact, Tx } from './database/tx.ts';
import type { Wakeups } from './database/wakeups.ts';
import { pruneDeletedNumbers } from './inbox/carrier-copies.ts';
import { statusAfter } from './texting/delivery.ts';
import type { CarrierReport, MessagingGateway } from './texting/gateway.ts';
import { inMilliseconds } from './texting/leases.ts';

const SWEEP_EVERY = 5 * MINUTE;
const RETRY_AFTER = 10 * SECOND;
const PATIENCE = 5 * MINUTE;
const POLL = 5 * SECOND;
const NUMBERS_AT_ONCE = 5;
/** A text can be slow to appear in the record. After a gap, an older text's status may be news. */
const LOOK_BACK = { usual: 20 * MINUTE, afterGap: DAY };

interface SweepParts {
  transact: Transact;
  ownerDb: Db;
  wakeups: Wakeups;
  messaging: MessagingGateway;
  clock: Clock;
  logger: Logger;
}

interface DueNumber {
  businessId: string;
  phoneNumber: string;
  heldSince: string;
  heardUntil: string;
  isBehind: boolean;
}

async function takeDueNumbers(ownerDb: Db, limit: number): Promise<DueNumber[]> {
  const { rows } = await sql<DueNumber>`
    with due as (
      select business_id from business_numbers
      where held_since is not null and sweep_at <= clock_timestamp()
      order by sweep_at limit ${limit} for update skip locked)
    update business_numbers number set sweep_at = ${inMilliseconds(PATIENCE)}
    from due where number.business_id = due.business_id
    returning number.business_id, phone_number, held_since, heard_until, is_behind
  `.execute(ownerDb);
  return rows;
}

/** A received text's key outlives the text, so one that was deleted is never news. */
async function onlyNews(tx: Tx, reports: CarrierReport[]): Promise<CarrierReport[]> {
  const ids = reports.map(({ id }) => toStorable(id));
  const [keys, texts] = await Promise.all([
    tx.db
      .selectFrom('writeKeys')
      .select('key')
      .where(isOneOf('key', ids.map(inboundKey)))
      .execute(),
    tx.db
      .selectFrom('texts')
      .select(['providerId', 'status'])
      .where(isOneOf('providerId', ids))
      .execute(),
  ]);
  const heard = new Set(keys.map(({ key }) => key));
  const sent = new Map(texts.map((text) => [text.providerId, text]));
  return reports.filter(({ id, status = 'received' }) => {
    if (status === 'received') return !heard.has(inboundKey(id));
    const text = sent.get(id);
    return text && statusAfter(text, status) !== text.status;
  });
}

async function sweep(parts: SweepParts, number: DueNumber, signal: AbortSignal): Promise<void> {
  const { transact, messaging, clock } = parts;
  const { businessId, phoneNumber, heldSince, isBehind } = number;
  const startedAt = clock.now().toISOString();
  const from = addTime(number.heardUntil, -(isBehind ? LOOK_BACK.afterGap : LOOK_BACK.usual));
  const since = new Date(from > heldSince ? from : heldSince);

  const listed = await messaging.listReports(phoneNumber, since, signal);
  // A carrier's times can be coarser than ours, and nothing of an earlier holder's may get in.
  const ours = listed.filter(
    ({ status = 'received', at = since }) => status !== 'received' || at >= since,
  );
  for (const report of await transact({ businessId }, (tx) => onlyNews(tx, ours))) {
    signal.throwIfAborted();
    await receiveReport(transact, report);
  }

  await transact({ businessId }, async (tx) => {
    await tx.db
      .updateTable('businessNumbers')
      .set({ heardUntil: startedAt, isBehind: false, sweepAt: inMilliseconds(SWEEP_EVERY) })
      // A gap that was noted meanwhile needs a sweep of its own.
      .where((eb) => eb.and({ phoneNumber, isBehind }))
      .execute();
    await pruneDeletedNumbers(tx, addTime(startedAt, -LOOK_BACK.usual));
    if (isBehind) tx.wakeAfterCommit('texts');
  });
}

/** One sweep of a business's number, if it has one, whether or not that is due. */
export async function sweepCarrierNow(parts: SweepParts, businessId: string): Promise<void> {
  const { rows } = await sql<DueNumber>`
    update business_numbers set is_behind = true
    where business_id = ${businessId} and held_since is not null
    returning business_id, phone_number, held_since, heard_until, is_behind
  `.execute(parts.ownerDb);
  if (rows[0]) await sweep(parts, rows[0], AbortSignal.timeout(PATIENCE));
}

/** Start it once callbacks can arrive, so that nothing falls between the two. */
export function startCarrierSweep(parts: SweepParts): Loop {
  const { ownerDb, wakeups, logger } = parts;
  const running = new Map<AbortController, Promise<void>>();
  const report = (err: unknown): void => logger.error({ err }, 'A sweep of the carrier failed');

  async function sweepOrRetry(number: DueNumber, control: AbortController): Promise<void> {
    const timer = setTimeout(() => control.abort(), PATIENCE);
    try {
      await sweep(parts, number, control.signal).catch(unlessDeleted);
    } catch (err) {
      const { businessId } = number;
      logger.warn({ err, businessId }, 'Missed texts could not be fetched from the carrier');
      await ownerDb
        .updateTable('businessNumbers')
        .set({ sweepAt: inMilliseconds(RETRY_AFTER) })
        .where('businessId', '=', businessId)
        .execute();
    } finally {
      clearTimeout(timer);
      running.delete(control);
      loop.wake();
    }
  }

  const loop = startLoop(async () => {
    for (const number of await takeDueNumbers(ownerDb, NUMBERS_AT_ONCE - running.size)) {
      const control = new AbortController();
      running.set(control, sweepOrRetry(number, control).catch(report));
    }
    return POLL;
  }, report);
  wakeups.on('sweeps', () => loop.wake());

  return {
    wake: () => loop.wake(),
    async stop() {
      await loop.stop();
      for (const control of running.keys()) control.abort();
      await Promise.all(running.values());
    },
  };
}
