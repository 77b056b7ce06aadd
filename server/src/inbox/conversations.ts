import {
  conversationKind,
  searchableText,
  withConsequences,
  type CheckedInput,
  type Contact,
  type Conversation,
  type Member,
} from '@sbm/contract';
import { ensureContact } from '../contacts/contacts.ts';
import { contacts } from '../contacts/table.ts';
import { Refusal } from '../core/refusal.ts';
import { refuseIfStale } from '../core/stale.ts';
import type { Tx } from '../database/tx.ts';
import type { Actor } from '../http/handler.ts';
import { members } from '../team/members.ts';
import { alertOfAssignment } from './alerts.ts';
import { conversations, messages } from './tables.ts';

type ContactCopy = Pick<Conversation, 'contactId' | 'contactName' | 'contactPhone' | 'consent'> & {
  searchText: string;
};

/** A conversation carries what its row shows of the contact, so that one event draws it. */
function contactCopy({ id, name, phone, consent }: Contact): ContactCopy {
  return {
    contactId: id,
    contactName: name,
    contactPhone: phone,
    consent,
    searchText: searchableText([name, phone]),
  };
}

export async function showContactOnConversation(tx: Tx, contact: Contact): Promise<void> {
  const copy = contactCopy(contact);
  await conversations.updateWhere(
    tx,
    (eb) => eb('contactId', '=', contact.id).and(eb.not(eb.and(copy))),
    copy,
  );
}

/** The conversations of contacts that the caller has locked. A new one starts in no list. */
export async function ensureConversations(
  tx: Tx,
  people: Contact[],
  id?: string,
): Promise<Conversation[]> {
  await conversations.insertNew(
    tx,
    people.map((contact) => ({ id, ...contactCopy(contact), status: 'closed' })),
  );
  return conversations
    .select(tx)
    .where(
      'contactId',
      'in',
      people.map((contact) => contact.id),
    )
    .execute();
}

export async function openConversation(
  tx: Tx,
  _actor: Actor,
  { id, contactId = '', phone }: CheckedInput<'openConversation'>,
): Promise<Conversation> {
  const contact = phone
    ? (await ensureContact(tx, phone)).contact
    : await contacts.lock(tx, contactId);
  const [conversation] = await ensureConversations(tx, [contact], id);
  if (!conversation) throw new Refusal(409, 'duplicate', 'Another conversation has this id.');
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
  const changes = withConsequences(wanted);
  refuseIfStale(conversationKind, before, { seen, changes });

  const lastMessageAt = before.lastMessageAt ?? tx.now;
  const conversation = await conversations.update(tx, conversationId, {
    ...changes,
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
