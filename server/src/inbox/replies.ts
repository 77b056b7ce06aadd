import {
  addTime,
  COLLEAGUE_REPLIED,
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
  throw new Refusal(409, COLLEAGUE_REPLIED, message, current(conversationKind, conversation));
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

async function lockScheduled(tx: Tx, messageId: string): Promise<Text> {
  const { conversationId, purpose } = await messages.get(tx, messageId);
  if (purpose !== 'personal')
    throw new Refusal(409, 'not_personal', 'This works only on a text that a member wrote.');
  await conversations.lock(tx, conversationId);
  const text = await lockText(tx, messageId);
  if (text?.status === 'queued' && text.sendAt) return text;
  const why = text?.status === 'skipped' ? 'was cancelled' : 'has already gone';
  throw new Refusal(409, 'not_waiting', `This text ${why}.`);
}

export async function sendMessageNow(
  tx: Tx,
  _actor: Actor,
  { messageId }: AMessage,
): Promise<Message> {
  const text = await lockScheduled(tx, messageId);
  await changeTexts(tx, [text], { notBefore: null, sendAt: null, dueAt: tx.now });
  tx.wakeAfterCommit('texts');
  return messages.get(tx, messageId);
}

export async function cancelMessage(
  tx: Tx,
  actor: Actor,
  { messageId }: AMessage,
): Promise<Message> {
  await lockScheduled(tx, messageId);
  await withdrawTexts(tx, isOneOf('id', [messageId]), `${actor.name} cancelled it.`);
  return messages.get(tx, messageId);
}
