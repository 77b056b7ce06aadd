import { randomUUID } from 'node:crypto';
import {
  asLastMessage,
  conversationKind,
  messageKind,
  type Conversation,
  type LastMessage,
  type Message,
} from '@sbm/contract';
import { sql } from 'kysely';
import { ensureContact } from '../contacts/contacts.ts';
import { nextVersion } from '../database/entity-table.ts';
import { prepared } from '../database/prepared.ts';
import type { Tx } from '../database/tx.ts';
import { addMissingConversations } from './conversations.ts';
import { conversations, messages } from './tables.ts';

export interface InboundText {
  providerId: string;
  from: string;
  body: string;
  /** The carrier's time. */
  at: string;
}

const bringToTop = prepared<
  { phone: string; messageId: string; lastMessage: LastMessage; isLead: boolean; now: string },
  Conversation
>('bring conversation to top', (db, param) =>
  db
    .updateTable('conversations')
    .set({
      version: nextVersion,
      status: sql.lit('open'),
      isLead: sql`is_lead or ${param('isLead')}`,
      unreadCount: sql`unread_count + 1`,
      lastMessage: param('lastMessage'),
      lastMessageAt: sql`greatest(last_message_at, ${param('now')})`,
      lastInboundId: param('messageId'),
    })
    .where('contactPhone', '=', param('phone'))
    .returning(conversations.columns),
);

const insertInbound = prepared<InboundText & { id: string; conversationId: string }, Message>(
  'insert inbound message',
  (db, param) =>
    db
      .insertInto('messages')
      .values({
        id: param('id'),
        conversationId: param('conversationId'),
        direction: sql.lit('in'),
        status: sql.lit('received'),
        body: param('body'),
        providerId: param('providerId'),
        createdAt: param('at'),
      })
      .returning(messages.columns),
);

/** Adds a customer's text to their thread, and opens it. It is a lead if it may be one and the number is unknown. */
export async function addInboundMessage(
  tx: Tx,
  text: InboundText,
  mayBeLead: boolean,
): Promise<{ conversation: Conversation; isNewLead: boolean }> {
  const id = randomUUID();
  const news = {
    phone: text.from,
    messageId: id,
    lastMessage: asLastMessage(id, 'in', text.body),
    now: tx.now,
  };

  let isNewLead = false;
  let [conversation] = await bringToTop(tx, { ...news, isLead: false });
  if (!conversation) {
    const { contact, isNew } = await ensureContact(tx, text.from);
    await addMissingConversations(tx, [contact]);
    isNewLead = isNew && mayBeLead;
    [conversation] = await bringToTop(tx, { ...news, isLead: isNewLead });
  }
  if (!conversation) throw new Error('The conversation of a locked contact is missing');

  tx.emit(conversationKind.events.updated, conversation);
  for (const message of await insertInbound(tx, { ...text, id, conversationId: conversation.id })) {
    tx.emit(messageKind.events.created, message);
  }
  return { conversation, isNewLead };
}

/** For the text just added, once the product has dealt with it: nobody needs to read it. */
export async function markHandled(tx: Tx, { id, unreadCount }: Conversation): Promise<void> {
  await conversations.update(tx, id, { unreadCount: unreadCount - 1 });
}
