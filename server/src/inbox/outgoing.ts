import { randomUUID } from 'node:crypto';
import {
  asLastMessage,
  whyNotTextable,
  type CheckedInput,
  type Conversation,
  type Message,
} from '@sbm/contract';
import { sql } from 'kysely';
import { Refusal } from '../core/refusal.ts';
import { isOneOf } from '../database/entity-table.ts';
import type { Tx } from '../database/tx.ts';
import type { Actor } from '../http/handler.ts';
import { queueTexts, retryText, type TextsChange, type TextTerms } from '../texting/texts.ts';
import { conversations, messages } from './tables.ts';

export interface OutgoingText {
  /** The id of both the message in the thread and the text in the sender's queue. */
  id: string;
  conversation: Conversation;
  body: string;
}

/** Queues texts and shows each in its thread, without moving or opening the conversation. */
export async function textInThreads(
  tx: Tx,
  outgoing: OutgoingText[],
  terms: TextTerms,
  sender?: Actor,
): Promise<Message[]> {
  const texts = outgoing.map(({ id, conversation, body }) => ({
    id,
    body,
    phone: conversation.contactPhone,
  }));
  const [queued] = await queueTexts(tx, texts, terms);
  return messages.insertAll(
    tx,
    outgoing.map(({ id, conversation, body }) => ({
      id,
      conversationId: conversation.id,
      direction: 'out',
      body,
      status: 'queued',
      sendAt: queued?.sendAt,
      purpose: terms.purpose,
      ...terms.about,
      sentById: sender?.id,
      sentByName: sender?.name,
      createdAt: sender?.doneAt ?? tx.now,
    })),
  );
}

type OneText<Terms> = Terms & { id?: string; body: string };

/** A text that the product sends by itself. */
export async function textAutomatically(
  tx: Tx,
  conversationId: string,
  { id = randomUUID(), body, ...terms }: OneText<TextTerms>,
): Promise<void> {
  const conversation = await conversations.lock(tx, conversationId);
  await textInThreads(tx, [{ id, conversation, body }], terms);
}

/** A text that a member types or sends by a tap. It opens the conversation and moves it to the top. */
export async function textPersonally(
  tx: Tx,
  actor: Actor,
  conversationId: string,
  { id = randomUUID(), body, ...terms }: OneText<Omit<TextTerms, 'purpose'>>,
): Promise<Message> {
  const conversation = await conversations.lock(tx, conversationId);
  // A reply that waited offline keeps its time, but never one before the message above it.
  const previous = conversation.lastMessageAt ?? actor.doneAt;
  const doneAt = actor.doneAt > previous ? actor.doneAt : previous;
  const [message] = await textInThreads(
    tx,
    [{ id, conversation, body }],
    { ...terms, purpose: 'personal' },
    { ...actor, doneAt },
  );
  await conversations.update(tx, conversationId, {
    status: 'open',
    lastMessage: asLastMessage(id, 'out', body),
    lastMessageAt: doneAt,
  });
  return message as Message;
}

/** For an action whose whole point is its text. */
export function refuseUnlessTextable({ contactPhone, consent }: Conversation): void {
  const reason = whyNotTextable(contactPhone, consent, 'personal');
  if (reason) throw new Refusal(409, 'not_textable', reason);
}

export async function sendMessage(
  tx: Tx,
  actor: Actor,
  { conversationId, id, body }: CheckedInput<'sendMessage'>,
): Promise<Message> {
  refuseUnlessTextable(await conversations.lock(tx, conversationId));
  return textPersonally(tx, actor, conversationId, { id, body });
}

export async function retryMessage(
  tx: Tx,
  _actor: Actor,
  { messageId }: CheckedInput<'retryMessage'>,
): Promise<Message> {
  await retryText(tx, messageId);
  return messages.get(tx, messageId);
}

export async function showTextsInThreads(tx: Tx, { texts, changes }: TextsChange): Promise<void> {
  const { status, reason, sendAt, providerId } = changes;
  const ids = texts.map(({ id }) => id);
  // A text that was held joins the thread where the customer gets it, not where it was written.
  const isReleased = sendAt === null && !status;
  const shown = await messages.updateWhere(tx, isOneOf('id', ids), {
    status,
    reason,
    sendAt,
    providerId,
    ...(isReleased && { position: sql<number>`default`, createdAt: tx.now }),
  });

  const failed = status === 'failed';
  if (!status || texts.every((text) => failed === (text.status === 'failed'))) return;
  const threadIds = shown.map(({ conversationId }) => conversationId);
  await conversations.updateWhere(
    tx,
    () => sql`id = any(${threadIds}) and last_message ->> 'id' = any(${ids})`,
    { lastMessage: sql`last_message || ${{ failed }}` },
  );
}
