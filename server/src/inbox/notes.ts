import {
  asLastMessage,
  type CheckedInput,
  type Message,
  type Consent,
  type Contact,
  type Conversation,
} from '@sbm/contract';
import { sql } from 'kysely';
import type { Tx } from '../database/tx.ts';
import type { Actor } from '../http/handler.ts';
import { decideConsent } from '../texting/consent.ts';
import type { About } from '../texting/texts.ts';
import { conversationWith, updateConversation } from './conversations.ts';
import { conversations, messages } from './tables.ts';
import { startWait } from './waiting.ts';

/** A line in the thread that tells the team what happened. It moves and opens nothing. */
export async function noteInThread(
  tx: Tx,
  conversationId: string,
  body: string,
  about?: About & { id?: string },
  at = tx.now,
): Promise<Message> {
  return messages.insert(tx, {
    conversationId,
    direction: 'system',
    status: 'received',
    body,
    ...about,
    createdAt: at,
  });
}

/** For something that a customer did outside the thread, and a person should follow up. */
export async function raiseAsLead(
  tx: Tx,
  conversationId: string,
  words: string,
): Promise<Conversation> {
  const note = await noteInThread(tx, conversationId, words);
  return startWait(tx, conversationId, {
    isLead: true,
    leadAt: sql`coalesce(lead_at, ${tx.now})`,
    lastMessage: asLastMessage(note),
    lastMessageAt: sql`greatest(last_message_at, ${tx.now})`,
  });
}

export function noteTextedConsent(
  tx: Tx,
  conversationId: string,
  consent: Consent,
): Promise<Message> {
  const body = consent === 'allowed' ? 'They opted back in to texts' : 'They opted out of texts';
  return noteInThread(tx, conversationId, body);
}

export async function noteStaffConsent(
  tx: Tx,
  { actor, contact }: { actor: Actor; contact: Contact },
): Promise<void> {
  const { id } = await conversationWith(tx, contact.id);
  const deed = contact.optedOut
    ? 'opted them out of bulk and automatic texts'
    : 'lifted their opt-out';
  await noteInThread(tx, id, `${actor.name} ${deed}`);
}

export async function addNote(
  tx: Tx,
  actor: Actor,
  { conversationId, id, body }: CheckedInput<'addNote'>,
): Promise<Message> {
  await conversations.get(tx, conversationId);
  return messages.insert(tx, {
    id,
    conversationId,
    direction: 'system',
    channel: 'note',
    status: 'received',
    body,
    sentById: actor.id,
    sentByName: actor.name,
    createdAt: actor.doneAt,
  });
}

export async function blockNumber(
  tx: Tx,
  actor: Actor,
  { conversationId, blocked }: CheckedInput<'blockNumber'>,
): Promise<Conversation> {
  const { contactPhone } = await conversations.get(tx, conversationId);
  if (await decideConsent(tx, contactPhone, 'blockedAt', blocked ? tx.now : null)) {
    await noteInThread(
      tx,
      conversationId,
      `${actor.name} ${blocked ? 'blocked' : 'unblocked'} this number`,
    );
  }
  const changes = blocked && ({ status: 'closed', isLead: false } as const);
  return updateConversation(tx, actor, { conversationId, ...changes });
}
