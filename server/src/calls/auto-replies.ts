import {
  addTime,
  AWAY_TOPIC,
  awayText,
  DAY,
  formatAppointment,
  MINUTE,
  MISSED_CALL_TOPIC,
  missedCallText,
  nextOpening,
  readSetting,
  sendsAwayReplies,
  textsMissedCalls,
  whyNotTextable,
  writeText,
  type Conversation,
} from '@sbm/contract';
import type { Tx } from '../database/tx.ts';
import { textAutomatically } from '../inbox/outgoing.ts';

/** Within this of a person's text or call, the exchange is live, and a machine keeps out of it. */
const LIVE_FOR = 30 * MINUTE;

async function replyOnceADay(
  tx: Tx,
  conversation: Conversation,
  topic: string,
  body: string,
): Promise<void> {
  const { id, contactPhone, consent } = conversation;
  if (whyNotTextable(contactPhone, consent, 'response')) return;
  const today = tx.db
    .selectFrom('messages')
    .where((eb) => eb.and({ conversationId: id, topic }))
    .where('createdAt', '>', addTime(tx.now, -DAY));
  const isUnwanted = await tx.db
    .selectFrom('conversations')
    .select('id')
    .where('id', '=', id)
    .where((eb) => eb('answeredAt', '>', addTime(tx.now, -LIVE_FOR)).or(eb.exists(today)))
    .executeTakeFirst();
  if (isUnwanted) return;
  const expiresAt = addTime(tx.now, LIVE_FOR);
  await textAutomatically(tx, id, { body, purpose: 'response', about: { topic }, expiresAt });
}

export async function textBackMissedCall(tx: Tx, conversation: Conversation): Promise<void> {
  if (!readSetting(tx.business, textsMissedCalls)) return;
  const body = writeText(tx.business, missedCallText, conversation.contactName);
  await replyOnceADay(tx, conversation, MISSED_CALL_TOPIC, body);
}

/** A text that reaches us late, as after an outage, gets none: its sender may be asleep. */
export async function replyIfAway(
  tx: Tx,
  conversation: Conversation,
  writtenAt: string,
): Promise<void> {
  const opensAt = nextOpening(tx.business, tx.now);
  if (!opensAt || !readSetting(tx.business, sendsAwayReplies)) return;
  if (addTime(writtenAt, LIVE_FOR) < tx.now) return;
  const body = writeText(tx.business, awayText, conversation.contactName, {
    opening_time: formatAppointment(opensAt, tx.business.timeZone),
  });
  await replyOnceADay(tx, conversation, AWAY_TOPIC, body);
}
