import { formatDay, reviewInviteKind, reviewRoutes, type ReviewInvite } from '@sbm/contract';
import { contacts } from '../contacts/table.ts';
import { current, Refusal } from '../core/refusal.ts';
import { isOneOf } from '../database/entity-table.ts';
import { readPage } from '../database/paging.ts';
import type { Tx } from '../database/tx.ts';
import type { Actor, Handlers } from '../http/handler.ts';
import { conversationWith } from '../inbox/conversations.ts';
import { refuseUnlessTextable, textPersonally } from '../inbox/outgoing.ts';
import { conversations } from '../inbox/tables.ts';
import { lockBooks } from '../payments/tables.ts';
import {
  changeInvites,
  recentInvite,
  reviewInvites,
  sent,
  skipWaiting,
  writeInvite,
} from './invites.ts';

async function sendByHand(tx: Tx, actor: Actor, invite: ReviewInvite): Promise<ReviewInvite> {
  const { id, contactId, conversationId } = invite;
  const conversation = await conversations.lock(tx, conversationId);
  const text = writeInvite(tx, id, conversation.contactName);
  refuseUnlessTextable(conversation);
  await textPersonally(tx, actor, conversationId, text);
  await changeInvites(tx, isOneOf('id', [id]), sent(tx));
  await skipWaiting(tx, isOneOf('contactId', [contactId]), `${actor.name} sent one by hand.`);
  return reviewInvites.get(tx, id);
}

async function lockWaiting(tx: Tx, id: string): Promise<ReviewInvite> {
  await lockBooks(tx);
  const invite = await reviewInvites.lock(tx, id);
  if (invite.status === 'pending') return invite;
  const message = `This invite was already ${invite.status}.`;
  throw new Refusal(409, 'invite_closed', message, current(reviewInviteKind, invite));
}

export const reviewHandlers: Handlers<typeof reviewRoutes> = {
  async listReviewInvites(tx, _actor, input) {
    let query = reviewInvites.select(tx);
    if (input.contactId) {
      query = query.where('contactId', '=', (await contacts.get(tx, input.contactId)).id);
    }
    return readPage(query, reviewRoutes.listReviewInvites, input);
  },
  async inviteToReview(tx, actor, { id, contactId, again }) {
    await lockBooks(tx);
    const { id: conversationId } = await conversationWith(tx, contactId);
    const last = !again && tx.business.reviewUrl && (await recentInvite(tx, contactId))?.sentAt;
    if (last) {
      const day = formatDay(last, { timeZone: tx.business.timeZone, now: Date.parse(tx.now) });
      throw new Refusal(409, 'recently_invited', `They already had a review invite (${day}).`);
    }
    const invite = await reviewInvites.insert(tx, {
      id,
      contactId,
      conversationId,
      trigger: 'manual',
      scheduledAt: tx.now,
      createdAt: tx.now,
    });
    return sendByHand(tx, actor, invite);
  },
  sendReviewInviteNow: async (tx, actor, { reviewInviteId }) =>
    sendByHand(tx, actor, await lockWaiting(tx, reviewInviteId)),
  async cancelReviewInvite(tx, actor, { reviewInviteId }) {
    const { id } = await lockWaiting(tx, reviewInviteId);
    await skipWaiting(tx, isOneOf('id', [id]), `${actor.name} cancelled it.`);
    return reviewInvites.get(tx, id);
  },
};
