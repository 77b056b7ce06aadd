import {
  addTime,
  conversationKind,
  SECOND,
  type CheckedInput,
  type Conversation,
  type Message,
} from '@sbm/contract';
import { current, Refusal } from '../core/refusal.ts';
import { isOneOf } from '../database/entity-table.ts';
import type { Tx } from '../database/tx.ts';
import type { Actor } from '../http/handler.ts';
import { claimPictures } from '../media/media.ts';
import { changeTexts, checkSendAt, lockText, retryText, type Text } from '../texting/texts.ts';
import { withdrawTexts } from '../texting/waiting-texts.ts';
import { refuseUnlessTextable, textPersonally } from './outgoing.ts';
import { conversations, messages } from './tables.ts';

/** A reply that took longer than this to arrive waited for a signal, and its writer has moved on. */
const HELD_WITHIN = 15 * SECOND;

async function holdIfColleagueReplied(
  tx: Tx,
  actor: Actor,
  conversation: Conversation,
  seenReplyId: string | null | undefined,
): Promise<void> {
  const { lastReplyId } = conversation;
  if (seenReplyId === undefined || !lastReplyId || lastReplyId === seenReplyId) return;
  const { sentById, sentByName } = await messages.get(tx, lastReplyId);
  if (sentById === actor.id || addTime(actor.doneAt, HELD_WITHIN) < tx.now) return;
  const message = `${sentByName} just replied, so your text is held.`;
  throw new Refusal(409, 'colleague_replied', message, current(conversationKind, conversation));
}

export async function sendMessage(
  tx: Tx,
  actor: Actor,
  { conversationId, id, body, pictureIds, sendAt, seen }: CheckedInput<'sendMessage'>,
): Promise<Message> {
  const conversation = await conversations.lock(tx, conversationId);
  refuseUnlessTextable(conversation);
  await holdIfColleagueReplied(tx, actor, conversation, seen?.lastReplyId);
  return textPersonally(tx, actor, conversationId, {
    id,
    body,
    attachments: await claimPictures(tx, pictureIds ?? [], conversation.contactId),
    notBefore: checkSendAt(tx, sendAt, actor.doneAt),
    takesConversation: true,
  });
}

type AMessage = CheckedInput<'retryMessage'>;

export async function retryMessage(
  tx: Tx,
  _actor: Actor,
  { messageId }: AMessage,
): Promise<Message> {
  await retryText(tx, messageId);
  return messages.get(tx, messageId);
}

async function lockUnsent(tx: Tx, messageId: string): Promise<Text> {
  const text = await lockText(tx, (await messages.get(tx, messageId)).id);
  if (text?.status === 'queued' && !text.unansweredSince) return text;
  throw new Refusal(409, 'not_waiting', 'This text is no longer waiting.');
}

export async function sendMessageNow(
  tx: Tx,
  _actor: Actor,
  { messageId }: AMessage,
): Promise<Message> {
  const text = await lockUnsent(tx, messageId);
  if (text.purpose !== 'personal') {
    throw new Refusal(409, 'not_personal', 'Only a text that a member wrote can be sent early.');
  }
  await changeTexts(tx, [text], { notBefore: null, sendAt: null, dueAt: tx.now });
  tx.wakeAfterCommit('texts');
  return messages.get(tx, messageId);
}

export async function cancelMessage(
  tx: Tx,
  actor: Actor,
  { messageId }: AMessage,
): Promise<Message> {
  await lockUnsent(tx, messageId);
  await withdrawTexts(tx, isOneOf('id', [messageId]), `${actor.name} cancelled it.`);
  return messages.get(tx, messageId);
}
