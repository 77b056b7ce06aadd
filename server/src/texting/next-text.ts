import { addTime, HOUR, textingTimeLeft, whyNotTextable } from '@sbm/contract';
import { sql } from 'kysely';
import { prepared } from '../database/prepared.ts';
import type { Tx } from '../database/tx.ts';
import { createLinks } from '../pages/links.ts';
import { readConsent } from './consent.ts';
import type { SendOptions } from './gateway.ts';
import { changeTexts, heldUntil, isTooLong, TOO_LONG, type Text } from './texts.ts';
import { holdDueTexts } from './waiting-texts.ts';

// Keeps one transaction short when hundreds of texts must be held or skipped.
const MAX_PASSED_OVER = 25;

const lockFirst = prepared<{ now: string; personalOnly: boolean }, Text & { urgentId: string }>(
  (_db, param) => {
    const mayGo = sql`status = 'queued' and (purpose = 'personal' or not ${param('personalOnly')})`;
    return sql<Text & { urgentId: string }>`
      select first.*, urgent.id as urgent_id
      from (
        select id, phone from texts where ${mayGo} and due_at <= ${param('now')}
        order by priority, position limit 1) urgent,
      lateral (
        select * from texts
        where ${mayGo} and phone = urgent.phone and (send_at is null or due_at <= ${param('now')})
        order by position limit 1 for update) first`;
  },
);

/**
 * The most urgent text that is due or, to keep the order within its conversation, one queued before
 * it for the same person. `blocked` means that this earlier one is between retries.
 */
async function lockFirstInLine(
  tx: Tx,
  personalOnly: boolean,
): Promise<Text | 'blocked' | undefined> {
  const [found] = await lockFirst(tx, { now: tx.now, personalOnly });
  if (!found) return undefined;
  const { urgentId, ...first } = found;
  if (first.dueAt <= tx.now) return first;

  await tx.db.updateTable('texts').set({ dueAt: first.dueAt }).where('id', '=', urgentId).execute();
  return 'blocked';
}

async function whyNotSend(tx: Tx, text: Text, at: string): Promise<string | null> {
  if (text.withdrawn) return text.withdrawn;
  if (isTooLong(text)) return TOO_LONG;
  if (text.expiresAt && text.expiresAt <= at) return 'It could not be sent in time.';
  return whyNotTextable(text.phone, await readConsent(tx, text.phone), text.purpose);
}

export interface Turn {
  /** After an attempt with no answer, the carrier is asked before anything is sent again. */
  step: 'send' | 'ask';
  text: Text & Pick<SendOptions, 'mediaUrls' | 'validFor'>;
}

export const CARRIER_MEDIA_PAGE = 'media';

async function linkPictures(tx: Tx, { mediaIds }: Text): Promise<string[]> {
  const expiresAt = addTime(tx.now, HOUR);
  const links = mediaIds.map((subjectId) => ({ page: CARRIER_MEDIA_PAGE, subjectId, expiresAt }));
  return (await createLinks(tx, links)).map((url, index) => `${url}/files/${mediaIds[index]}`);
}

/** The carrier has a queue too, which must not carry a text past its expiry or into the night. */
function timeLeft({ business, now }: Tx, { expiresAt, keepsHours }: Text): number {
  return Math.min(
    expiresAt ? Date.parse(expiresAt) - Date.parse(now) : Infinity,
    keepsHours ? textingTimeLeft(business, now) : Infinity,
  );
}

/** Checks consent, hours and expiry at the moment of sending, and records the attempt before it is made. */
export async function takeNextText(tx: Tx, personalOnly: boolean): Promise<Turn | undefined> {
  for (let passedOver = 0; passedOver < MAX_PASSED_OVER; passedOver++) {
    const text = await lockFirstInLine(tx, personalOnly);
    if (!text) break;
    if (text === 'blocked') continue;
    if (text.unansweredSince) return { step: 'ask', text };

    const sendAt = heldUntil(tx, text);
    const reason = await whyNotSend(tx, text, sendAt ?? tx.now);
    if (reason) {
      await changeTexts(tx, [text], { status: 'skipped', reason, sendAt: null });
    } else if (sendAt) {
      await changeTexts(tx, [text], { sendAt, dueAt: sendAt });
      await holdDueTexts(tx);
    } else {
      const attempt = { attempts: text.attempts + 1, unansweredSince: tx.now, sentAt: tx.now };
      await changeTexts(tx, [text], { ...attempt, sendAt: null });
      return {
        step: 'send',
        text: {
          ...text,
          ...attempt,
          mediaUrls: await linkPictures(tx, text),
          validFor: timeLeft(tx, text),
        },
      };
    }
  }
  return undefined;
}
