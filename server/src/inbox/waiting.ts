import { isDeepStrictEqual } from 'node:util';
import {
  addOpenTime,
  businessHours,
  MINUTE,
  readSetting,
  waitingAlertMinutes,
  type Business,
  type Conversation,
} from '@sbm/contract';
import { sql, type UpdateObject } from 'kysely';
import { z } from 'zod';
import type { Tables } from '../database/tables.ts';
import type { Tx } from '../database/tx.ts';
import { Task } from '../tasks/task.ts';
import { alertOfWait, audienceOf } from './alerts.ts';
import { conversations } from './tables.ts';

type Changes = UpdateObject<Tables, 'conversations'>;

const nudge = new Task('nudge-about-wait', z.object({ conversationId: z.guid() }));

/** First the assignee, then the owners. */
const NUDGES = 2;

export const WAIT_ENDED = { waitingSince: null, repliedToWait: null, nudges: 0 } satisfies Changes;

/** What a person's reply or call does to the conversation. */
export function answeredAt(at: string): Changes {
  return {
    ...WAIT_ENDED,
    answeredAt: at,
    firstAnsweredAt: sql`coalesce(first_answered_at, ${at})`,
  };
}

export function repliedAt(at: string): Changes {
  return { ...answeredAt(at), repliedToWait: sql`coalesce(waiting_since, replied_to_wait)` };
}

/** A customer whom none of the replies reached is still waiting. */
export async function resumeWait(tx: Tx, conversationId: string): Promise<void> {
  const [resumed] = await conversations.updateWhere(
    tx,
    () => sql`id = ${conversationId} and replied_to_wait is not null and not exists (
      select from messages
      where conversation_id = ${conversationId} and purpose = 'personal' and created_at >= replied_to_wait
        and send_at is null and messages.status not in ('failed', 'skipped'))`,
    { waitingSince: sql`replied_to_wait` },
  );
  if (resumed) planNudge(tx, resumed);
}

function nudgeTime(
  business: Business,
  { waitingSince }: Conversation,
  sent: number,
): string | null {
  const hours = readSetting(business, businessHours);
  const minutes = readSetting(business, waitingAlertMinutes);
  if (!waitingSince || !hours || minutes === 0 || sent >= NUDGES) return null;
  return addOpenTime(hours, business.timeZone, waitingSince, (sent + 1) * minutes * MINUTE);
}

export function planNudge(tx: Tx, conversation: Conversation, sent = 0): void {
  const at = nudgeTime(tx.business, conversation, sent);
  if (at) nudge.enqueue(tx, { conversationId: conversation.id }, at);
}

/** For what makes a customer wait other than their text, such as a missed call. */
export async function startWait(tx: Tx, id: string, changes: Changes = {}): Promise<Conversation> {
  const waitingSince = sql<string>`coalesce(waiting_since, ${tx.now})`;
  const conversation = await conversations.update(tx, id, {
    ...changes,
    status: 'open',
    waitingSince,
  });
  planNudge(tx, conversation);
  return conversation;
}

/** A wait that is already overdue under the new hours is in plain sight, and floods nobody. */
export async function replanNudges(tx: Tx, before: Business): Promise<void> {
  const rules = (business: Business): unknown => [
    business.timeZone,
    readSetting(business, businessHours),
    readSetting(business, waitingAlertMinutes),
  ];
  if (isDeepStrictEqual(rules(before), rules(tx.business))) return;
  const waiting = conversations.select(tx).select('nudges').where('waitingSince', 'is not', null);
  const runs = (await waiting.execute()).flatMap((conversation) => {
    const at = nudgeTime(tx.business, conversation, conversation.nudges);
    const last = nudgeTime(tx.business, conversation, NUDGES - 1);
    return at && last && last > tx.now ? { input: { conversationId: conversation.id }, at } : [];
  });
  nudge.enqueueAll(tx, runs);
}

export const nudgeAboutWait = nudge.runs(async (tx, { conversationId }) => {
  const conversation = await conversations
    .select(tx)
    .select('nudges')
    .where('id', '=', conversationId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  const at = conversation && nudgeTime(tx.business, conversation, conversation.nudges);
  if (!at) return;
  if (at > tx.now) return planNudge(tx, conversation, conversation.nudges);

  const nudges = conversation.nudges + 1;
  await tx.db
    .updateTable('conversations')
    .set({ nudges })
    .where('id', '=', conversationId)
    .execute();
  await alertOfWait(
    tx,
    conversation,
    nudges < NUDGES ? audienceOf(conversation) : { wanting: 'ownerAlerts' },
  );
  planNudge(tx, conversation, nudges);
});
