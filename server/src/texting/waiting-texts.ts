import { isDeepStrictEqual } from 'node:util';
import { groupBy, readSetting, textingHours, type Business } from '@sbm/contract';
import { isOneOf, type Where } from '../database/entity-table.ts';
import type { Tx } from '../database/tx.ts';
import { changeTexts, heldUntil, type Text } from './texts.ts';

/** The texts that are queued, and surely not with the carrier. */
function lockWaiting(tx: Tx, where: Where<'texts'>): Promise<Text[]> {
  return tx.db
    .selectFrom('texts')
    .selectAll()
    .where('status', '=', 'queued')
    .where('unansweredSince', 'is', null)
    .where(where)
    .orderBy('position')
    .forUpdate()
    .execute();
}

export async function skipWaitingTexts(
  tx: Tx,
  where: Where<'texts'>,
  why: (text: Text) => string | null,
): Promise<void> {
  for (const [reason, texts] of groupBy(await lockWaiting(tx, where), why)) {
    if (reason) await changeTexts(tx, texts, { status: 'skipped', reason, sendAt: null });
  }
}

/** Outside texting hours, holds in one step all that is due and can wait for them. */
export async function holdDueTexts(tx: Tx): Promise<void> {
  const opensAt = heldUntil(tx, { keepsHours: true, notBefore: null });
  if (!opensAt) return;
  const due = await lockWaiting(tx, (eb) =>
    eb.and([
      eb.and({ keepsHours: true, withdrawn: null }),
      eb('dueAt', '<=', tx.now),
      eb('expiresAt', 'is', null).or('expiresAt', '>', opensAt),
    ]),
  );
  await changeTexts(tx, due, { sendAt: opensAt, dueAt: opensAt });
}

export function isAbout(subjectIds: string[], ...topics: string[]): Where<'texts'> {
  return (eb) => eb.and([isOneOf('subjectId', subjectIds)(), eb('topic', 'in', topics)]);
}

/**
 * For texts that have stopped being true. Those that wait are skipped; one that failed, or whose
 * attempt is still open, is never sent again; a question that was asked is no longer open.
 */
export async function withdrawTexts(tx: Tx, where: Where<'texts'>, reason: string): Promise<void> {
  const { numUpdatedRows } = await tx.db
    .updateTable('texts')
    .set({ withdrawn: reason })
    .where('withdrawn', 'is', null)
    .where(where)
    .executeTakeFirst();
  if (numUpdatedRows > 0) await skipWaitingTexts(tx, where, () => reason);
}

export function textingHoursChanged(tx: Tx, before: Business): boolean {
  const hoursOf = (business: Business): unknown => [
    business.timeZone,
    readSetting(business, textingHours),
  ];
  return !isDeepStrictEqual(hoursOf(before), hoursOf(tx.business));
}

/** Moves the texts that wait for texting hours, once those hours or the time zone have changed. */
export async function rescheduleHeldTexts(tx: Tx, before: Business): Promise<void> {
  if (!textingHoursChanged(tx, before)) return;
  const held = await lockWaiting(tx, (eb) => eb('sendAt', 'is not', null));
  for (const [sendAt, texts] of groupBy(held, (text) => heldUntil(tx, text))) {
    await changeTexts(tx, texts, { sendAt, dueAt: sendAt ?? tx.now });
  }
  tx.wakeAfterCommit('texts');
}
