import { firstTextingTime, textPurposes, type TextPurpose, type TextStatus } from '@sbm/contract';
import type { Generated, Selectable, Updateable } from 'kysely';
import { Refusal } from '../core/refusal.ts';
import type { Owned } from '../database/tables.ts';
import { Signal, type Tx } from '../database/tx.ts';

interface TextsTable extends Owned {
  id: string;
  position: Generated<number>;
  phone: string;
  body: string;
  purpose: TextPurpose;
  priority: number;
  about: string | null;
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
}

declare module '../database/tables.ts' {
  interface Tables {
    texts: TextsTable;
  }
}

export type Text = Selectable<TextsTable>;

export interface TextTerms {
  purpose: TextPurpose;
  /** What the text is about, such as `campaign <id>`. A feature withdraws its texts by this. */
  about?: string;
  notBefore?: string;
  expiresAt?: string;
  /** Lets a notice or a promotion go outside texting hours. */
  anyHour?: boolean;
}

export interface NewText {
  id: string;
  phone: string;
  body: string;
}

export interface TextChange {
  before: Text;
  text: Text;
}

/** Announced when something changed that a person can see. */
export const textChanged = new Signal<TextChange>();

/** The time that a text must wait for, or null if it may go now. */
export function heldUntil(tx: Tx, text: Pick<Text, 'notBefore' | 'keepsHours'>): string | null {
  const wanted = text.notBefore && text.notBefore > tx.now ? text.notBefore : tx.now;
  const allowed = text.keepsHours ? firstTextingTime(tx.business, wanted) : wanted;
  return allowed > tx.now ? allowed : null;
}

/** The one door by which every text leaves. The sender takes it from here. */
export async function queueTexts(tx: Tx, texts: NewText[], terms: TextTerms): Promise<Text[]> {
  if (!tx.business.phoneNumber) {
    throw new Refusal(409, 'no_number', 'Claim a business number before you send texts.');
  }
  const { purpose, about, notBefore = null, expiresAt, anyHour } = terms;
  const keepsHours = !anyHour && (purpose === 'notice' || purpose === 'promotion');
  const sendAt = heldUntil(tx, { notBefore, keepsHours });
  const shared = {
    purpose,
    priority: textPurposes.indexOf(purpose),
    about,
    keepsHours,
    notBefore,
    expiresAt,
    sendAt,
    dueAt: sendAt ?? tx.now,
  };
  tx.wakeAfterCommit('texts');
  return tx.db
    .insertInto('texts')
    .values(texts.map(({ id, phone, body }) => ({ id, phone, body, ...shared })))
    .returningAll()
    .execute();
}

export function lockText(tx: Tx, id: string): Promise<Text | undefined> {
  return tx.db.selectFrom('texts').selectAll().where('id', '=', id).forUpdate().executeTakeFirst();
}

const VISIBLE = ['status', 'reason', 'sendAt', 'providerId'] as const;

/** `before` must be locked. */
export async function changeText(
  tx: Tx,
  before: Text,
  changes: Updateable<TextsTable>,
): Promise<Text> {
  const text = await tx.db
    .updateTable('texts')
    .set(changes)
    .where('id', '=', before.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  if (VISIBLE.some((field) => text[field] !== before[field])) {
    await tx.announce(textChanged, { before, text });
  }
  return text;
}

export async function retryText(tx: Tx, id: string): Promise<void> {
  const text = await lockText(tx, id);
  if (text?.status !== 'failed') return;
  const fresh = { reason: null, providerId: null, attempts: 0, dueAt: tx.now };
  await changeText(tx, text, { ...fresh, status: 'queued', round: text.round + 1 });
  tx.wakeAfterCommit('texts');
}
