import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { asLastMessage, type Consent, type Contact, type Conversation } from '@sbm/contract';
import type { Tx } from '../database/tx.ts';
import type { Actor } from '../http/handler.ts';
import type { About } from '../texting/texts.ts';
import { conversationWith } from './conversations.ts';
import { conversations, messages } from './tables.ts';

/** A line in the thread that tells the team what happened. It moves and opens nothing. */
export async function noteInThread(
  tx: Tx,
  conversationId: string,
  body: string,
  about?: About & { id?: string },
  at = tx.now,
): Promise<void> {
  await messages.insert(tx, {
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
  await noteInThread(tx, conversationId, words);
  return conversations.update(tx, conversationId, {
    status: 'open',
    isLead: true,
    lastMessage: asLastMessage(randomUUID(), 'in', words),
    lastMessageAt: sql`greatest(last_message_at, ${tx.now})`,
  });
}

export function noteTextedConsent(tx: Tx, conversationId: string, consent: Consent): Promise<void> {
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
