import { randomUUID } from 'node:crypto';
import {
  asLastMessage,
  blankMessage,
  conversationKind,
  messageKind,
  type Conversation,
  type LastMessage,
  type Message,
} from '@sbm/contract';
import { sql, type RawBuilder } from 'kysely';
import { ensureContact } from '../contacts/contacts.ts';
import { nextVersion } from '../database/entity-table.ts';
import { prepared } from '../database/prepared.ts';
import type { Tx } from '../database/tx.ts';
import { announceFile } from '../media/inbound.ts';
import type { CarrierFile } from '../texting/gateway.ts';
import { fetchAttachments } from './attachments.ts';
import { addMissingConversations } from './conversations.ts';
import { conversations, messages } from './tables.ts';
import { planNudge } from './waiting.ts';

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

type News = Omit<Message, 'conversationId' | 'position'> & {
  phone: string;
  lastMessage: LastMessage;
  leadAt: string | null;
  waitingSince: string | null;
  now: string;
};

function unlessBlocked<Value>(column: string, value: RawBuilder<unknown>): RawBuilder<Value> {
  return sql`case consent when 'blocked' then ${sql.ref(column)} else ${value} end`;
}

const addToThread = prepared<News, { entity: Conversation; position: number }>(
  'add to thread',
  (db, param) =>
    db
      .with('thread', (query) =>
        query
          .updateTable('conversations')
          .set({
            version: nextVersion,
            status: unlessBlocked('status', sql`'open'`),
            isLead: sql`is_lead or ${param('leadAt')}::timestamptz is not null`,
            leadAt: sql`coalesce(lead_at, ${param('leadAt')})`,
            unreadCount: unlessBlocked('unreadCount', sql`unread_count + 1`),
            waitingSince: unlessBlocked(
              'waitingSince',
              sql`coalesce(waiting_since, ${param('waitingSince')})`,
            ),
            lastMessage: param('lastMessage'),
            lastMessageAt: sql`greatest(last_message_at, ${param('now')})`,
            lastInboundId: param('id'),
          })
          .where('contactPhone', '=', param('phone'))
          .returning(['id', conversations.whole]),
      )
      .with('added', (query) => {
        const columns = [
          'id',
          'direction',
          'channel',
          'status',
          'body',
          'attachments',
          'callOutcome',
          'providerId',
          'createdAt',
        ] as const;
        return query
          .insertInto('messages')
          .columns(['conversationId', ...columns])
          .expression(sql`select id, ${sql.join(columns.map((name) => param(name)))} from thread`)
          .returning('position');
      })
      .selectFrom(['thread', 'added'])
      .select(['entity', 'position']),
);

/** Adds a customer's text or call to their thread, and opens it. Only an unknown number becomes a lead. */
export async function addInboundMessage(
  tx: Tx,
  { from: phone, at, providerId, body, callOutcome = null, ...text }: InboundText,
  { mayBeLead, needsAnswer }: { mayBeLead: boolean; needsAnswer: boolean },
): Promise<Arrival> {
  const files = text.files?.map(announceFile) ?? [];
  const content = {
    id: randomUUID(),
    version: 1,
    direction: 'in',
    channel: callOutcome ? 'call' : 'sms',
    status: 'received',
    body,
    createdAt: at,
    ...blankMessage,
    providerId,
    callOutcome,
    attachments: files.map(({ attachment }) => attachment),
  } as const;
  const news: News = {
    phone,
    lastMessage: asLastMessage(content),
    leadAt: null,
    waitingSince: needsAnswer ? tx.now : null,
    now: tx.now,
    ...content,
  };

  let isNewLead = false;
  let [added] = await addToThread(tx, news);
  if (!added) {
    const { contact, isNew } = await ensureContact(tx, phone);
    isNewLead = isNew && mayBeLead && contact.consent !== 'blocked';
    [, [added]] = await Promise.all([
      addMissingConversations(tx, [contact]),
      addToThread(tx, { ...news, leadAt: isNewLead ? tx.now : null }),
    ]);
  }
  if (!added) throw new Error('The conversation of a locked contact is missing');

  const { position, entity: conversation } = added;
  const message: Message = { conversationId: conversation.id, position, ...content };
  tx.emit(conversationKind.events.updated, conversation);
  tx.emit(messageKind.events.created, message);
  await fetchAttachments(tx, { messageId: message.id, contactId: conversation.contactId }, files);
  if (conversation.waitingSince === tx.now) await planNudge(tx, conversation);
  return { conversation, message, isNewLead };
}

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
