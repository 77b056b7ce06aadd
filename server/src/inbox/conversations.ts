import {
  conversationKind,
  searchableText,
  withConsequences,
  type CheckedInput,
  type Contact,
  type Conversation,
  type Member,
} from '@sbm/contract';
import { sql } from 'kysely';
import { dropAlertsAbout } from '../alerts/pushes.ts';
import { ensureContact } from '../contacts/contacts.ts';
import { copyFromContacts } from '../contacts/copies.ts';
import { contacts } from '../contacts/table.ts';
import { notFound, Refusal } from '../core/refusal.ts';
import { refuseIfStale } from '../core/stale.ts';
import { isOneOf } from '../database/entity-table.ts';
import type { Tx } from '../database/tx.ts';
import type { Actor } from '../http/handler.ts';
import { members } from '../team/members.ts';
import { alertOfAssignment } from './alerts.ts';
import { conversations, messages } from './tables.ts';
import { WAIT_ENDED, waitingAgain } from './waiting.ts';

export const showContactsOnConversations = copyFromContacts(conversations, {
  contactName: 'name',
  contactPhone: 'phone',
  consent: 'consent',
  searchText: 'shortSearchText',
});

/** For contacts that the caller has locked. A new conversation starts in no list. */
export function addMissingConversations(
  tx: Tx,
  people: Contact[],
  id?: string,
): Promise<Conversation[]> {
  const rows = people.map(({ id: contactId, name, phone, consent }) => ({
    id,
    contactId,
    contactName: name,
    contactPhone: phone,
    consent,
    searchText: searchableText([name, phone]),
    status: 'closed' as const,
  }));
  return conversations.insertNew(tx, rows);
}

/** By contact id. The contacts are locked, so their numbers stay as they are until the commit. */
export async function conversationsWith(
  tx: Tx,
  contactIds: string[],
  newId?: string,
): Promise<Map<string, Conversation>> {
  const people = contacts.select(tx).where(isOneOf('id', contactIds)).orderBy('id');
  await addMissingConversations(tx, await people.forNoKeyUpdate().execute(), newId);
  const found = await conversations.select(tx).where(isOneOf('contactId', contactIds)).execute();
  return new Map(found.map((conversation) => [conversation.contactId, conversation]));
}

export async function conversationWith(
  tx: Tx,
  contactId: string,
  newId?: string,
): Promise<Conversation> {
  const conversation = (await conversationsWith(tx, [contactId], newId)).get(contactId);
  if (!conversation) throw notFound('contact');
  return conversation;
}

export async function openConversation(
  tx: Tx,
  _actor: Actor,
  { id, contactId = '', phone }: CheckedInput<'openConversation'>,
): Promise<Conversation> {
  const withId = phone ? (await ensureContact(tx, phone)).contact.id : contactId;
  const conversation = await conversationWith(tx, withId, id);
  if (conversation.lastMessageAt) return conversation;
  return conversations.update(tx, conversation.id, { status: 'open', lastMessageAt: tx.now });
}

export async function updateConversation(
  tx: Tx,
  actor: Actor,
  { conversationId, seen, ...wanted }: CheckedInput<'updateConversation'>,
): Promise<Conversation> {
  if (wanted.assigneeId) await members.get(tx, wanted.assigneeId);
  const before = await conversations.lock(tx, conversationId);
  if (wanted.unreadCount && !before.lastInboundId)
    throw new Refusal(409, 'nothing_to_read', 'They have not written or called yet.');
  const changes = withConsequences(wanted);
  refuseIfStale(conversationKind, before, { seen, changes });

  const lastMessageAt = before.lastMessageAt ?? tx.now;
  const conversation = await conversations.update(tx, conversationId, {
    ...changes,
    ...(changes.waitingSince === null && WAIT_ENDED),
    ...(changes.waitingSince && waitingAgain(tx, changes.waitingSince)),
    ...(changes.isLead && { leadAt: sql<string>`coalesce(lead_at, ${tx.now})` }),
    lastMessageAt,
  });
  if (conversation.assigneeId !== before.assigneeId)
    await alertOfAssignment(tx, actor, conversation);
  return conversation;
}

/** Texts that arrived after the one that was read stay unread. */
export async function markRead(
  tx: Tx,
  _actor: Actor,
  { conversationId, messageId }: CheckedInput<'markRead'>,
): Promise<Conversation> {
  const conversation = await conversations.lock(tx, conversationId);
  const read = await messages.get(tx, messageId);
  const { unreadCount } = await tx.db
    .selectFrom('messages')
    .select((eb) => eb.fn.countAll<number>().as('unreadCount'))
    .where('conversationId', '=', conversationId)
    .where('direction', '=', 'in')
    .where('position', '>', read.position)
    .executeTakeFirstOrThrow();
  return unreadCount < conversation.unreadCount
    ? conversations.update(tx, conversationId, { unreadCount })
    : conversation;
}

export async function unassignConversations(tx: Tx, member: Member): Promise<void> {
  await conversations.updateWhere(tx, (eb) => eb('assigneeId', '=', member.id), {
    assigneeId: null,
  });
}

export async function deleteConversationsWith(tx: Tx, contactIds: string[]): Promise<void> {
  const theirs = tx.db.selectFrom('conversations').where(isOneOf('contactId', contactIds));
  const ids = (await theirs.select('id').forUpdate().execute()).map(({ id }) => id);
  // By thread, which also finds the texts to numbers that they had before.
  const inThreads = tx.db.selectFrom('messages').select('id').where(isOneOf('conversationId', ids));
  await tx.db.deleteFrom('texts').where('id', 'in', inThreads).execute();
  await dropAlertsAbout(tx, ids);
  await conversations.deleteWhere(tx, isOneOf('id', ids));
}
