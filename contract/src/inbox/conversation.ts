import * as z from 'zod';
import { defineKind, type EntityOf } from '../core/entity.ts';
import { consent } from '../texting/consent.ts';

export const callOutcome = z
  .enum(['ringing', 'answered', 'missed', 'voicemail', 'placed', 'no_answer', 'not_placed'])
  .describe("`placed` is a member's call whose end we have not heard of.");

export type CallOutcome = z.output<typeof callOutcome>;

const lastMessage = z.object({
  id: z.guid(),
  direction: z.enum(['in', 'out']),
  preview: z.string(),
  failed: z.boolean(),
  callOutcome: callOutcome.optional(),
});

export type LastMessage = z.output<typeof lastMessage>;

export const conversationKind = defineKind('conversation', {
  businessId: z.guid(),
  contactId: z.guid(),
  contactName: z.string(),
  contactPhone: z.string(),
  consent,
  assigneeId: z.guid().nullable(),
  isLead: z.boolean(),
  status: z.enum(['open', 'closed']),
  unreadCount: z.int(),
  lastMessage: lastMessage.nullable(),
  lastMessageAt: z.iso
    .datetime()
    .nullable()
    .describe('Null, and in no list, while the thread holds only texts that no person wrote.'),
  lastInboundId: z.guid().nullable().describe("The customer's newest message."),
  lastReplyId: z.guid().nullable().describe("The team's newest text."),
  waitingSince: z.iso.datetime().nullable().describe('Set while the customer waits for a person.'),
});

export type Conversation = EntityOf<typeof conversationKind>;

export const inboxFilter = z.enum(
  ['all', 'unassigned', 'mine', 'leads', 'waiting', 'closed'],
  'Choose the filter all, unassigned, mine, leads, waiting or closed.',
);

export type InboxFilter = z.output<typeof inboxFilter>;

type FilterRule = Partial<Pick<Conversation, 'status' | 'assigneeId' | 'isLead'>>;

/** The values that a conversation must have to be listed. A search with no filter finds closed ones too. */
export function filterRule(
  { filter, q }: { filter?: InboxFilter; q?: string },
  memberId: string,
): FilterRule {
  if (q && !filter) return {};
  const rules: Record<InboxFilter, FilterRule> = {
    all: { status: 'open' },
    unassigned: { status: 'open', assigneeId: null },
    mine: { status: 'open', assigneeId: memberId },
    leads: { status: 'open', isLead: true },
    waiting: { status: 'open' },
    closed: { status: 'closed' },
  };
  return rules[filter ?? 'all'];
}

export type ConversationChanges = Partial<
  Pick<Conversation, 'status' | 'assigneeId' | 'isLead' | 'waitingSince'> & { unreadCount: 1 }
>;

/** Closing unassigns, marks read and ends a wait. Assigning, marking unread or waiting reopens. */
export function withConsequences(changes: ConversationChanges): Partial<Conversation> {
  if (changes.status === 'closed')
    return { ...changes, assigneeId: null, unreadCount: 0, waitingSince: null };
  const reopens = changes.assigneeId || changes.unreadCount || changes.waitingSince;
  return reopens ? { ...changes, status: 'open' } : changes;
}

export function conversationPath(conversationId: string): string {
  return `/inbox/${conversationId}`;
}
