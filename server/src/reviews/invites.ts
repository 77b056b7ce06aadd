import {
  addTime,
  DAY,
  DAYS_BETWEEN_INVITES,
  REVIEW_TOPIC,
  reviewInviteKind,
  reviewText,
  writeText,
  type ReviewInvite,
} from '@sbm/contract';
import type { Generated } from 'kysely';
import { Refusal } from '../core/refusal.ts';
import { entityTable, isOneOf, type Where } from '../database/entity-table.ts';
import type { EntityColumns } from '../database/tables.ts';
import type { Tx } from '../database/tx.ts';
import { messages } from '../inbox/tables.ts';
import type { About, TextsChange } from '../texting/texts.ts';

declare module '../database/tables.ts' {
  interface Tables {
    reviewInvites: EntityColumns<ReviewInvite, 'status'> & { anyHour: Generated<boolean> };
  }
}

export const reviewInvites = entityTable('reviewInvites', reviewInviteKind);

export const NO_REVIEW_URL = 'There is no review link yet. An owner can add it in Settings.';

export function recentInvite(tx: Tx, contactId: string): Promise<ReviewInvite | undefined> {
  return reviewInvites
    .select(tx)
    .where('contactId', '=', contactId)
    .where('sentAt', '>', addTime(tx.now, -DAYS_BETWEEN_INVITES * DAY))
    .orderBy('sentAt', 'desc')
    .executeTakeFirst();
}

export function writeInvite(
  tx: Tx,
  id: string,
  contactName: string,
): { body: string; about: About } {
  const link = tx.business.reviewUrl;
  if (!link) throw new Refusal(409, 'no_review_url', NO_REVIEW_URL);
  return {
    body: writeText(tx.business, reviewText, contactName, { link }),
    about: { topic: REVIEW_TOPIC, subjectId: id },
  };
}

/** An automatic invite has a line in the thread, with its own id. */
export function lineAbout({ status, reason, waitsForJobId }: ReviewInvite): string {
  if (status === 'sent') return 'Review invite sent';
  if (status === 'skipped') return `Review invite skipped. ${reason ?? ''}`;
  return waitsForJobId ? 'Review invite waits until the job is completed' : 'Review invite waiting';
}

export async function changeInvites(
  tx: Tx,
  where: Where<'reviewInvites'>,
  changes: Partial<ReviewInvite>,
): Promise<ReviewInvite[]> {
  const changed = await reviewInvites.updateWhere(tx, where, changes);
  for (const invite of changed) {
    await messages.updateWhere(tx, isOneOf('id', [invite.id]), { body: lineAbout(invite) });
  }
  return changed;
}

export function sent(tx: Tx): Partial<ReviewInvite> {
  return { status: 'sent', sentAt: tx.now, sendAt: null, reason: null };
}

export function skipWaiting(
  tx: Tx,
  where: Where<'reviewInvites'>,
  reason: string,
): Promise<ReviewInvite[]> {
  return changeInvites(tx, (eb) => eb('status', '=', 'pending').and(where(eb)), {
    status: 'skipped',
    sendAt: null,
    reason,
  });
}

/** An invite whose text never arrived does not count as one that they had. */
export async function followInviteTexts(tx: Tx, { texts, changes }: TextsChange): Promise<void> {
  const ids = texts.flatMap(({ topic, subjectId }) => (topic === REVIEW_TOPIC && subjectId) || []);
  const { status, reason } = changes;
  if (ids.length === 0 || !status) return;
  const isLost = status === 'failed' || status === 'skipped';
  await changeInvites(
    tx,
    (eb) => eb('status', '=', isLost ? 'sent' : 'skipped').and(isOneOf('id', ids)()),
    isLost ? { status: 'skipped', sentAt: null, reason } : sent(tx),
  );
}
