import * as z from 'zod';
import { matchesSearch } from '../contacts/search.ts';
import * as field from '../core/fields.ts';
import { defineList } from '../core/list.ts';
import { create, patch, seen } from '../core/offline.ts';
import { answersWith, defineRoute, nothing } from '../core/route.ts';
import { pictureIds, unsentPicture } from '../media/media.ts';
import { caption, EMPTY_TEXT, hasWords } from '../texting/text.ts';
import {
  conversationKind,
  filterRule,
  inboxFilter,
  withConsequences,
  type Conversation,
} from './conversation.ts';
import { asLastMessage, messageKind, unsentMessage } from './message.ts';

export const messagePosition = z.coerce.number<number>().int().positive();

export const inboxRoutes = {
  listConversations: defineList({
    summary: 'List conversations, newest first, or search them by name or number',
    path: '/api/conversations',
    kind: conversationKind,
    filter: { filter: inboxFilter.optional(), q: field.search.optional() },
    order: ({ filter }) =>
      filter === 'waiting'
        ? { field: 'waitingSince', direction: 'asc' }
        : { field: 'lastMessageAt', direction: 'desc' },
    matches: (conversation, filter, memberId) =>
      (filter.filter === 'waiting' ? conversation.waitingSince : conversation.lastMessageAt) !==
        null &&
      Object.entries(filterRule(filter, memberId)).every(
        ([name, value]) => conversation[name as keyof Conversation] === value,
      ) &&
      matchesSearch([conversation.contactName, conversation.contactPhone], filter.q),
  }),
  countConversations: defineRoute({
    summary: 'Count the open conversations under each filter, and the unread ones',
    method: 'GET',
    path: '/api/conversation-counts',
    access: 'member',
    input: nothing,
    output: z.object({
      all: z.int(),
      unassigned: z.int(),
      mine: z.int(),
      leads: z.int(),
      waiting: z.int(),
      unread: z.int(),
    }),
    outdatedBy: [conversationKind],
  }),
  getConversation: defineRoute({
    summary: 'Read a conversation',
    method: 'GET',
    path: '/api/conversations/:conversationId',
    access: 'member',
    input: z.object({ conversationId: field.id }),
    ...answersWith(conversationKind),
  }),
  openConversation: defineRoute({
    summary: 'Find or start the conversation with a contact, or with a phone number',
    method: 'POST',
    path: '/api/conversations',
    access: 'member',
    input: z
      .object({ id: field.id, contactId: field.id, phone: field.phone })
      .partial()
      .refine((to) => !to.contactId !== !to.phone, 'Give either a contact or a phone number.'),
    ...answersWith(conversationKind),
  }),
  updateConversation: defineRoute({
    summary: 'Assign, close, reopen or mark unread, change the Lead badge, or end a wait',
    method: 'PATCH',
    path: '/api/conversations/:conversationId',
    access: 'member',
    input: z.object({
      conversationId: field.id,
      assigneeId: field.id.nullable().optional(),
      isLead: z.boolean().optional(),
      status: z.enum(['open', 'closed']).optional(),
      unreadCount: z.literal(1).optional().describe('Marks it unread.'),
      waitingSince: field.instant
        .nullable()
        .optional()
        .describe('Null says that no reply is needed. The time that it had undoes that.'),
      seen: seen(conversationKind),
    }),
    ...answersWith(conversationKind),
    apply: ({ conversationId, seen, ...changes }) => [
      patch(conversationKind, conversationId, () => withConsequences(changes)),
    ],
  }),
  markRead: defineRoute({
    summary: "Mark a thread as read, up to one of the customer's messages",
    method: 'POST',
    path: '/api/conversations/:conversationId/read',
    access: 'member',
    input: z.object({ conversationId: field.id, messageId: field.id }),
    ...answersWith(conversationKind),
    apply: ({ conversationId, messageId }) => [
      patch(conversationKind, conversationId, ({ lastInboundId }) =>
        lastInboundId === messageId ? { unreadCount: 0 } : {},
      ),
    ],
  }),
  listMessages: defineList({
    summary: 'List a thread, newest first, or one side of a message in it',
    path: '/api/conversations/:conversationId/messages',
    kind: messageKind,
    filter: {
      conversationId: field.id,
      upTo: messagePosition.optional().describe('Starts at this position.'),
      after: messagePosition.optional().describe('Lists what follows this position, oldest first.'),
    },
    order: ({ after }) => ({ field: 'position', direction: after ? 'asc' : 'desc' }),
    matches: (message, { conversationId, after = 0, upTo = Infinity }) =>
      message.conversationId === conversationId &&
      message.position > after &&
      message.position <= upTo,
  }),
  sendMessage: defineRoute({
    summary: 'Text the customer',
    method: 'POST',
    path: '/api/conversations/:conversationId/messages',
    access: 'member',
    input: z
      .object({
        conversationId: field.id,
        id: field.id.optional(),
        body: caption.default(''),
        pictureIds: pictureIds.optional(),
        sendAt: field.instant.nullish(),
        seen: seen(conversationKind).describe(
          "With `lastReplyId`, a colleague's newer reply holds this one.",
        ),
      })
      .refine(({ body, pictureIds = [] }) => pictureIds.length > 0 || hasWords(body), {
        error: EMPTY_TEXT,
        path: ['body'],
      }),
    ...answersWith(messageKind),
    apply({ conversationId, body, pictureIds = [], sendAt = null }, write) {
      const attachments = pictureIds.map(unsentPicture);
      const message = { ...unsentMessage(write, conversationId, body), attachments, sendAt };
      return [
        create(messageKind, message),
        patch(conversationKind, conversationId, ({ assigneeId }) => ({
          status: 'open' as const,
          assigneeId: assigneeId ?? write.member.id,
          ...(!sendAt && {
            waitingSince: null,
            lastMessage: asLastMessage(message),
            lastMessageAt: write.doneAt,
          }),
        })),
      ];
    },
  }),
  retryMessage: defineRoute({
    summary: 'Try a failed text again',
    method: 'POST',
    path: '/api/messages/:messageId/retry',
    access: 'member',
    input: z.object({ messageId: field.id }),
    ...answersWith(messageKind),
    apply: ({ messageId }) => [
      patch(messageKind, messageId, ({ status }) =>
        status === 'failed' ? { status: 'queued' as const, reason: null } : {},
      ),
    ],
  }),
};
