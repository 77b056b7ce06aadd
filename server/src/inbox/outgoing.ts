import { randomUUID } from 'node:crypto';
import {
  asLastMessage,
  whyNotTextable,
  type Attachment,
  type Conversation,
  type Message,
} from '@sbm/contract';
import { sql } from 'kysely';
import { Refusal } from '../core/refusal.ts';
import { idsOf } from '../database/entity-table.ts';
import type { Tx } from '../database/tx.ts';
import type { Actor } from '../http/handler.ts';
import { queueTexts, type TextsChange, type TextTerms } from '../texting/texts.ts';
import { alertOfFailedReply } from './alerts.ts';
import { conversations, messages } from './tables.ts';
import { repliedAt, resumeWait } from './waiting.ts';

export interface OutgoingText {
  /** The id of both the message in the thread and the text in the sender's queue. */
  id: string;
  conversation: Conversation;
  body: string;
  attachments?: Attachment[];
}

/** Queues texts and shows each in its thread, without moving or opening the conversation. */
export async function textInThreads(
  tx: Tx,
  outgoing: OutgoingText[],
  terms: TextTerms,
  sender?: Actor,
): Promise<Message[]> {
  const texts = outgoing.map(({ id, conversation, body, attachments = [] }) => ({
    id,
    body,
    mediaIds: idsOf(attachments),
    phone: conversation.contactPhone,
  }));
  const [queued] = await queueTexts(tx, texts, terms);
  return messages.insertAll(
    tx,
    outgoing.map(({ id, conversation, body, attachments }) => ({
      attachments,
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

type PersonalText = OneText<Omit<TextTerms, 'purpose'>> & {
  attachments?: Attachment[];
  /** Assigns an unassigned conversation to its sender. */
  takesConversation?: boolean;
};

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
  { id = randomUUID(), body, attachments = [], takesConversation, ...terms }: PersonalText,
): Promise<Message> {
  const conversation = await conversations.lock(tx, conversationId);
  // A reply that waited offline keeps its time, but never one before the message above it.
  const previous = conversation.lastMessageAt ?? actor.doneAt;
  const doneAt = actor.doneAt > previous ? actor.doneAt : previous;
  const [message] = await textInThreads(
    tx,
    [{ id, conversation, body, attachments }],
    { ...terms, purpose: 'personal' },
    { ...actor, doneAt },
  );
  if (!message) throw new Error('A queued text is missing from its thread');
  await conversations.update(tx, conversationId, {
    status: 'open',
    assigneeId: conversation.assigneeId ?? (takesConversation ? actor.id : null),
    ...(message.sendAt
      ? { lastMessageAt: previous }
      : { ...asLatestReply(message), ...repliedAt(doneAt) }),
  });
  return message;
}

function asLatestReply(message: Message): Partial<Conversation> {
  const { id, createdAt } = message;
  return { lastReplyId: id, lastMessage: asLastMessage(message), lastMessageAt: createdAt };
}

/** A text that goes after a delay answers nothing that came after it was written. */
async function replyLate(tx: Tx, written: Message, changes?: Partial<Conversation>): Promise<void> {
  const { lastInboundId } = await conversations.lock(tx, written.conversationId);
  const asked = lastInboundId && (await messages.get(tx, lastInboundId));
  await conversations.update(tx, written.conversationId, {
    ...changes,
    ...((!asked || asked.position < written.position) && repliedAt(tx.now)),
  });
}

/** For an action whose whole point is its text. */
export function refuseUnlessTextable({ contactPhone, consent }: Conversation): void {
  const reason = whyNotTextable(contactPhone, consent, 'personal');
  if (reason) throw new Refusal(409, 'not_textable', reason);
}

export async function showTextsInThreads(tx: Tx, { texts, changes }: TextsChange): Promise<void> {
  const { status, reason, sendAt, providerId } = changes;
  const ids = texts.map(({ id }) => id);
  // A text that was held joins the thread where the customer gets it, not where it was written.
  const isReleased = sendAt === null && !status;
  for (const { id, purpose, sendAt: wasHeldUntil } of isReleased ? texts : []) {
    const written = purpose === 'personal' && wasHeldUntil && (await messages.find(tx, id));
    if (written) await replyLate(tx, written, asLatestReply({ ...written, createdAt: tx.now }));
  }
  const shown = await messages.updateAll(tx, ids, {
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
  for (const reply of shown.filter(({ purpose }) => purpose === 'personal')) {
    await (failed ? resumeWait(tx, reply.conversationId) : replyLate(tx, reply));
    // A text with a topic is its feature's to report.
    if (failed && !reply.topic) await alertOfFailedReply(tx, reply);
  }
}
