import {
  addTime,
  DAY,
  firstTextingTime,
  MAX_TEXT_LENGTH,
  MINUTE,
  textPurposes,
  type TextPurpose,
  type TextStatus,
} from '@sbm/contract';
import type { Generated, Selectable, Updateable } from 'kysely';
import { invalid, Refusal } from '../core/refusal.ts';
import { idsOf } from '../database/entity-table.ts';
import { preparedUpdate } from '../database/prepared-write.ts';
import { prepared } from '../database/prepared.ts';
import type { Owned } from '../database/tables.ts';
import { Signal, type Tx } from '../database/tx.ts';

interface TextsTable extends Owned {
  id: string;
  position: Generated<number>;
  phone: string;
  body: string;
  mediaIds: Generated<string[]>;
  purpose: TextPurpose;
  priority: number;
  topic: string | null;
  subjectId: string | null;
  asks: boolean;
  /** Why it stopped being true. */
  withdrawn: string | null;
  keepsHours: boolean;
  notBefore: string | null;
  expiresAt: string | null;
  status: Generated<TextStatus>;
  reason: string | null;
  providerId: string | null;
  /** Set while the text is held for a later time. A held text holds up no other. */
  sendAt: string | null;
  /** When the sender next looks at it. */
  dueAt: string;
  /** Counts a person's retries, so that a late status of an earlier round can be told apart. */
  round: Generated<number>;
  attempts: Generated<number>;
  /** Set before the carrier is called and cleared by its answer, so a crash leaves it set. */
  unansweredSince: string | null;
  /** When it last left for the carrier. Null if the customer surely does not have it. */
  sentAt: string | null;
}

declare module '../database/tables.ts' {
  interface Tables {
    texts: TextsTable;
  }
}

export type Text = Selectable<TextsTable>;

/** A feature finds and withdraws its texts by this. */
export interface About {
  topic: string;
  subjectId?: string;
}

export interface TextTerms {
  purpose: TextPurpose;
  about?: About;
  /** It asks for a YES, until it expires or is withdrawn. */
  asks?: boolean;
  notBefore?: string;
  expiresAt?: string;
  /** Lets a notice or a promotion go outside texting hours. */
  anyHour?: boolean;
}

export interface NewText {
  id: string;
  phone: string;
  body: string;
  mediaIds?: string[];
}

const VISIBLE = ['status', 'reason', 'sendAt', 'providerId'] as const;

export interface TextsChange {
  /** As they were. */
  texts: Text[];
  changes: Partial<Pick<Text, (typeof VISIBLE)[number]>>;
}

/** Announced when something changed that a person can see. */
export const textsChanged = new Signal<TextsChange>();

/** The time that a text must wait for, or null if it may go now. */
export function heldUntil(tx: Tx, text: Pick<Text, 'notBefore' | 'keepsHours'>): string | null {
  const wanted = text.notBefore && text.notBefore > tx.now ? text.notBefore : tx.now;
  const allowed = text.keepsHours ? firstTextingTime(tx.business, wanted) : wanted;
  return allowed > tx.now ? allowed : null;
}

/** Checks a time that a member chose for sending. One that has only just passed means now. */
export function checkSendAt(tx: Tx, sendAt?: string | null, chosenAt = tx.now): string | undefined {
  if (!sendAt) return undefined;
  if (sendAt < addTime(chosenAt, -5 * MINUTE)) throw invalid('This time has passed.', 'sendAt');
  if (sendAt > addTime(tx.now, 366 * DAY)) throw invalid('Choose a time within a year.', 'sendAt');
  return sendAt > tx.now ? sendAt : undefined;
}

/** Refuses if the business has none yet. */
export function businessNumber({ business }: Tx): string {
  if (business.phoneNumber) return business.phoneNumber;
  throw new Refusal(409, 'no_number', 'Claim a business number before you text or call.');
}

export const TOO_LONG = 'This text would be over 1,600 characters. Shorten it, or its template.';

export function isTooLong({ body }: { body: string }): boolean {
  return body.length > MAX_TEXT_LENGTH;
}

/** The one door by which every text leaves. The sender takes it from here. */
export async function queueTexts(tx: Tx, texts: NewText[], terms: TextTerms): Promise<Text[]> {
  businessNumber(tx);
  // An automatic one is skipped when its turn comes: a refusal would undo the text or payment behind it.
  if (terms.purpose === 'personal' && texts.some(isTooLong)) throw invalid(TOO_LONG);
  const { purpose, about, notBefore = null, expiresAt, anyHour, asks = false } = terms;
  const keepsHours = !anyHour && (purpose === 'notice' || purpose === 'promotion');
  const sendAt = heldUntil(tx, { notBefore, keepsHours });
  const shared = {
    purpose,
    priority: textPurposes.indexOf(purpose),
    ...about,
    asks,
    keepsHours,
    notBefore,
    expiresAt,
    sendAt,
    dueAt: sendAt ?? tx.now,
  };
  tx.wakeAfterCommit('texts');
  return tx.db
    .insertInto('texts')
    .values(texts.map((text) => ({ ...text, ...shared })))
    .returningAll()
    .execute();
}

const lockById = prepared<{ id: string }, Text>((db, param) =>
  db.selectFrom('texts').selectAll().where('id', '=', param('id')).forUpdate(),
);

export async function lockText(tx: Tx, id: string): Promise<Text | undefined> {
  const [text] = await lockById(tx, { id });
  return text;
}

const updateByIds = preparedUpdate('id', (db, changes, where) =>
  db.updateTable('texts').set(changes).where(where),
);

/** The texts must be locked. */
export async function changeTexts(
  tx: Tx,
  before: Text[],
  changes: Updateable<TextsTable>,
): Promise<void> {
  await updateByIds(tx, idsOf(before), changes);
  const texts = before.filter((text) =>
    VISIBLE.some((field) => changes[field] !== undefined && changes[field] !== text[field]),
  );
  if (texts.length > 0) await tx.announce(textsChanged, { texts, changes });
}

export async function retryText(tx: Tx, id: string): Promise<void> {
  const text = await lockText(tx, id);
  if (text?.status !== 'failed') return;
  if (text.withdrawn) {
    throw new Refusal(409, 'withdrawn', `This text can no longer be sent. ${text.withdrawn}`);
  }
  const fresh = { reason: null, providerId: null, attempts: 0, dueAt: tx.now };
  await changeTexts(tx, [text], { ...fresh, status: 'queued', round: text.round + 1 });
  tx.wakeAfterCommit('texts');
}
