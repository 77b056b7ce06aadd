// Alerts about a customer who is still waiting. A conversation's `nudgeAt` only says when to look
// at it: whether one is due is worked out then, so a time that is too early does no harm.
import { isDeepStrictEqual } from 'node:util';
import {
  addOpenTime,
  addTime,
  businessHours,
  MINUTE,
  readSetting,
  SECOND,
  waitingAlertMinutes,
  type Business,
} from '@sbm/contract';
import { sql } from 'kysely';
import type { Clock } from '../core/clock.ts';
import type { Logger } from '../core/logger.ts';
import { startLoop, type Loop } from '../core/loop.ts';
import { unlessDeleted } from '../core/refusal.ts';
import type { Db } from '../database/tables.ts';
import { forBusiness, type Transact, type Tx } from '../database/tx.ts';
import { alertOfWait, audienceOf } from './alerts.ts';
import { conversations } from './tables.ts';

/** First the assignee, then the owners. */
export const NUDGES = 2;
const POLL = 2 * SECOND;
const BATCH = 50;
const RETRY_AFTER = MINUTE;

/** When the next is due, after `sent` of them. Null if there will be none. */
export function nudgeTime(
  business: Business,
  waitingSince: string | null,
  sent = 0,
): string | null {
  const hours = readSetting(business, businessHours);
  const minutes = readSetting(business, waitingAlertMinutes);
  if (!waitingSince || !hours || minutes === 0 || sent >= NUDGES) return null;
  return addOpenTime(hours, business.timeZone, waitingSince, (sent + 1) * minutes * MINUTE);
}

/** How many should have been sent by now. */
function nudgesDue(tx: Tx, waitingSince: string | null): number {
  let count = 0;
  for (; ; count++) {
    const at = nudgeTime(tx.business, waitingSince, count);
    if (!at || at > tx.now) return count;
  }
}

/** Waits that had no nudge coming, and are now past their last, are in plain sight and flood nobody. */
export async function replanNudges(tx: Tx, before: Business): Promise<void> {
  const rules = (business: Business): unknown => [
    business.timeZone,
    readSetting(business, businessHours),
    readSetting(business, waitingAlertMinutes),
  ];
  if (isDeepStrictEqual(rules(before), rules(tx.business))) return;
  const waiting = await tx.db
    .selectFrom('conversations')
    .select(['id', 'waitingSince', 'nudges', 'nudgeAt'])
    .where('waitingSince', 'is not', null)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const plans = waiting.map(({ id, waitingSince, nudges: sent, nudgeAt }) => {
    const nudges = !nudgeAt && nudgesDue(tx, waitingSince) === NUDGES ? NUDGES : sent;
    return { id, nudges, at: nudgeTime(tx.business, waitingSince, nudges) };
  });
  await sql`
    update conversations set nudges = plan.nudges, nudge_at = plan.at
    from json_to_recordset(${JSON.stringify(plans)}) as plan (id uuid, nudges int, at timestamptz)
    where conversations.id = plan.id
      and (conversations.nudges, nudge_at) is distinct from (plan.nudges, plan.at)`.execute(tx.db);
}

async function nudgeIfDue(tx: Tx, id: string): Promise<void> {
  const conversation = await conversations
    .select(tx)
    .select('nudges')
    .where('id', '=', id)
    .where('nudgeAt', '<=', tx.now)
    .forNoKeyUpdate()
    .skipLocked()
    .executeTakeFirst();
  if (!conversation) return;

  const { waitingSince, assigneeId, nudges: sent } = conversation;
  const nudges = Math.max(sent, nudgesDue(tx, waitingSince));
  const nudgeAt = nudgeTime(tx.business, waitingSince, nudges);
  await tx.db.updateTable('conversations').set({ nudges, nudgeAt }).where('id', '=', id).execute();
  if (nudges === sent) return;
  // Two that are due at once make one alert.
  const memberIds = sent === 0 && assigneeId ? [assigneeId] : [];
  await alertOfWait(
    tx,
    conversation,
    nudges < NUDGES ? audienceOf(conversation) : { memberIds, wanting: 'ownerAlerts' },
  );
}

interface NudgerParts {
  transact: Transact;
  ownerDb: Db;
  clock: Clock;
  logger: Logger;
}

/** It passes over a locked conversation until the next poll, so that no business holds up another. */
export function startNudger({ transact, ownerDb, clock, logger }: NudgerParts): Loop {
  const report = (err: unknown): void => logger.error({ err }, 'Could not alert of a wait');

  async function nudgeOrPutOff(due: { businessId: string; id: string }): Promise<void> {
    const inBusiness = forBusiness(transact, due);
    try {
      await inBusiness((tx) => nudgeIfDue(tx, due.id)).catch(unlessDeleted);
    } catch (err) {
      report(err);
      await inBusiness(({ db, now }) =>
        db
          .updateTable('conversations')
          .set({ nudgeAt: addTime(now, RETRY_AFTER) })
          .where('id', '=', due.id)
          .execute(),
      );
    }
  }

  return startLoop(async () => {
    const batch = await ownerDb
      .selectFrom('conversations')
      .select(['businessId', 'id'])
      .where('nudgeAt', '<=', clock.now().toISOString())
      .orderBy('nudgeAt')
      .limit(BATCH)
      .forNoKeyUpdate()
      .skipLocked()
      .execute();
    for (const due of batch) await nudgeOrPutOff(due);
    return batch.length === BATCH ? 0 : POLL;
  }, report);
}
