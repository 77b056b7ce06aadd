import { randomUUID } from 'node:crypto';
import {
  asLastMessage,
  blankMessage,
  conversationKind,
  messageKind,
  type Conversation,
  type Message,
} from '@sbm/contract';
import { sql } from 'kysely';
import { ensureContact } from '../contacts/contacts.ts';
import type { Tx } from '../database/tx.ts';
import { announceFile, type AnnouncedFile } from '../media/inbound.ts';
import type { CarrierFile } from '../texting/gateway.ts';
import { prepareAddToThread, type ReadBackground } from './add-to-thread.ts';
import { fetchAttachments } from './attachments.ts';
import { addMissingConversations } from './conversations.ts';
import { nudgeTime } from './nudges.ts';
import { conversations, messages } from './tables.ts';

export interface InboundText {
  providerId: string;
  from: string;
  body: string;
  /** The carrier's time. */
  at: string;
  files?: CarrierFile[];
  /** Makes it the entry of a call. */
  callOutcome?: Message['callOutcome'];
}

export interface Arrival {
  conversation: Conversation;
  message: Message;
  isNewLead: boolean;
}

interface Terms {
  mayBeLead: boolean;
  needsAnswer: boolean;
}

type Content = Omit<Message, 'conversationId' | 'position'>;

function contentOf(text: InboundText, files: AnnouncedFile[]): Content {
  return {
    // Node 20 is many times slower with an object that starts with a spread and then grows.
    id: randomUUID(),
    ...blankMessage,
    version: 1,
    direction: 'in',
    channel: text.callOutcome ? 'call' : 'sms',
    status: 'received',
    body: text.body,
    createdAt: text.at,
    providerId: text.providerId,
    callOutcome: text.callOutcome ?? null,
    attachments: files.map(({ attachment }) => attachment),
  };
}

/** `addInboundMessage`, which also reads what its caller needs next, in the same statement. */
export function inboundAdder<Background>(
  readBackground: ReadBackground<Background>,
): (tx: Tx, text: InboundText, terms: Terms) => Promise<Arrival & { background: Background }> {
  const addToThread = prepareAddToThread(readBackground);

  return async (tx, text, { mayBeLead, needsAnswer }) => {
    const files = text.files?.map(announceFile) ?? [];
    const content = contentOf(text, files);
    const news = {
      phone: text.from,
      lastMessage: asLastMessage(content),
      holdsNumber: false,
      isNewLead: false,
      needsAnswer,
      nudgeAt: nudgeTime(tx.business, tx.now),
      now: tx.now,
      ...content,
    };

    let [added] = await addToThread(tx, news);
    if (!added) {
      const { contact, isNew } = await ensureContact(tx, text.from);
      news.holdsNumber = true;
      news.isNewLead = isNew && mayBeLead && contact.consent !== 'blocked';
      // Both are prepared, so they are sent together and in this order.
      [, [added]] = await Promise.all([
        addMissingConversations(tx, [contact]),
        addToThread(tx, news),
      ]);
    }
    if (!added) throw new Error('The conversation of a locked contact is missing');

    const { conversation, position, background } = added;
    const message: Message = { conversationId: conversation.id, position, ...content };
    tx.emit(conversationKind.events.updated, conversation);
    tx.emit(messageKind.events.created, message);
    await fetchAttachments(tx, { messageId: message.id, contactId: conversation.contactId }, files);
    return { conversation, message, isNewLead: news.isNewLead, background };
  };
}

/** Adds a customer's text or call to their thread, and opens it. Only an unknown number becomes a lead. */
export const addInboundMessage = inboundAdder<null>(() => sql`null`);

/** For the text just added, once the product has dealt with it: nobody needs to read or answer it. */
export async function markHandled(tx: Tx, conversation: Conversation): Promise<void> {
  const { id, unreadCount, waitingSince } = conversation;
  await conversations.update(tx, id, {
    unreadCount: unreadCount - 1,
    waitingSince: waitingSince === tx.now ? null : waitingSince,
  });
}

/** By the carrier's time, newest first. */
export function textsReceivedAfter(tx: Tx, conversationId: string, at: string): Promise<Message[]> {
  return messages
    .select(tx)
    .where('conversationId', '=', conversationId)
    .where('direction', '=', 'in')
    .where('channel', '=', 'sms')
    .where('createdAt', '>', at)
    .orderBy('createdAt', 'desc')
    .execute();
}
