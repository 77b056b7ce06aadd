// What keeps a customer from being answered by nobody, or by two people.
import * as z from 'zod';
import { defineSetting } from '../business/settings.ts';
import * as field from '../core/fields.ts';
import { pageOf, paging } from '../core/list.ts';
import { create } from '../core/offline.ts';
import { answersWith, answersWithMore, defineRoute, nothing } from '../core/route.ts';
import { conversationKind } from './conversation.ts';
import { messageKind, unsentMessage } from './message.ts';

const BAD_MINUTES = 'Give from 1 to 480 minutes, or 0 for never.';

/** After this many business minutes a wait alerts again, and after twice as many the owners. */
export const waitingAlertMinutes = defineSetting({
  name: 'waitingAlertMinutes',
  shape: z.int(BAD_MINUTES).min(0, BAD_MINUTES).max(480, BAD_MINUTES),
  initial: 15,
});

/** The code of the refusal that holds a reply. */
export const COLLEAGUE_REPLIED = 'colleague_replied';

export const PRESENCE_FRAME = 'conversation.presence';

const aConversation = z.object({ conversationId: field.id });
const presence = aConversation.extend({ state: z.enum(['looking', 'typing', 'left']) });

export type Presence = z.output<typeof presence> & { memberId: string };

const aMessage = { input: z.object({ messageId: field.id }), ...answersWith(messageKind) };
const hit = answersWithMore(messageKind, { contactName: z.string(), contactPhone: z.string() });

export type MessageHit = z.output<typeof hit.output>;

export const teamworkRoutes = {
  showPresence: defineRoute({
    summary: 'Tell colleagues, by a socket frame, that you are looking at a thread or typing in it',
    method: 'POST',
    path: '/api/conversations/:conversationId/presence',
    access: 'member',
    keyless: true,
    input: presence,
    output: nothing,
  }),
  addNote: defineRoute({
    summary: 'Add a note for the team to a thread. It is never sent',
    method: 'POST',
    path: '/api/conversations/:conversationId/notes',
    access: 'member',
    input: aConversation.extend({
      id: field.id.optional(),
      body: field.requiredText('A note', 5000, 'Write a note first.'),
    }),
    ...answersWith(messageKind),
    apply: ({ conversationId, body }, write) => [
      create(messageKind, {
        ...unsentMessage(write, conversationId, body),
        direction: 'system',
        channel: 'note',
        status: 'received',
        purpose: null,
      }),
    ],
  }),
  sendMessageNow: defineRoute({
    summary: "Send a member's text that waits for a later time",
    method: 'POST',
    path: '/api/messages/:messageId/send',
    access: 'member',
    ...aMessage,
  }),
  cancelMessage: defineRoute({
    summary: "Withdraw a member's text that waits for a later time",
    method: 'POST',
    path: '/api/messages/:messageId/cancel',
    access: 'member',
    ...aMessage,
  }),
  blockNumber: defineRoute({
    summary: 'Block a number or unblock it. Its texts are kept, but open and alert nothing',
    method: 'POST',
    path: '/api/conversations/:conversationId/block',
    access: 'member',
    input: aConversation.extend({ blocked: z.boolean() }),
    ...answersWith(conversationKind),
  }),
  searchMessages: defineRoute({
    summary: 'Search all messages for words, or their beginnings, newest first',
    method: 'GET',
    path: '/api/messages',
    access: 'member',
    input: z.object({ q: field.search.min(1, 'Type something to search for.'), ...paging }),
    output: pageOf(hit.output),
  }),
};
