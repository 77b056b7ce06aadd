import { isDeepStrictEqual } from 'node:util';
import { readSetting, textingHours, type Business } from '@sbm/contract';
import type { Where } from '../database/entity-table.ts';
import type { Tx } from '../database/tx.ts';
import { changeText, heldUntil, type Text } from './texts.ts';

function lockWaiting(tx: Tx, where: Where<'texts'>): Promise<Text[]> {
  return tx.db
    .selectFrom('texts')
    .selectAll()
    .where('status', '=', 'queued')
    .where(where)
    .orderBy('position')
    .forUpdate()
    .execute();
}

/** Moves the texts that wait for texting hours, once those hours or the time zone have changed. */
export async function rescheduleHeldTexts(tx: Tx, before: Business): Promise<void> {
  const hoursOf = (business: Business): unknown => [
    business.timeZone,
    readSetting(business, textingHours),
  ];
  if (isDeepStrictEqual(hoursOf(before), hoursOf(tx.business))) return;

  for (const text of await lockWaiting(tx, (eb) => eb('sendAt', 'is not', null))) {
    const sendAt = heldUntil(tx, text);
    if (sendAt !== text.sendAt) await changeText(tx, text, { sendAt, dueAt: sendAt ?? tx.now });
  }
  tx.wakeAfterCommit('texts');
}
