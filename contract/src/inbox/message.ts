import { z } from 'zod';
import { defineKind, type EntityOf } from '../core/entity.ts';
import { shorten } from '../core/text.ts';
import { textPurposes, textStatus } from '../texting/text.ts';
import { conversationKind, type LastMessage } from './conversation.ts';

export const messageKind = defineKind(
  'message',
  {
    conversationId: z.guid(),
    position: z.int().describe('Orders the thread. Later messages have higher positions.'),
    direction: z.enum(['in', 'out', 'system']),
    channel: z.enum(['sms']),
    body: z.string(),
    status: z.enum([...textStatus.options, 'received']),
    reason: z.string().nullable().describe('Why a text failed or was skipped, in plain words.'),
    sendAt: z.iso.datetime().nullable().describe('When a text that is being held will go.'),
    purpose: z.enum(textPurposes).nullable().describe('Of a text that we sent.'),
    topic: z.string().nullable().describe('What it is about, such as `campaign`.'),
    subjectId: z.guid().nullable().describe('The id of what it is about.'),
    providerId: z.string().nullable(),
    sentById: z.guid().nullable(),
    sentByName: z.string().nullable().describe('Stays when the member leaves.'),
    createdAt: z.iso.datetime(),
  },
  {
    events: { created: 'message.new', updated: 'message.status' },
    parent: { kind: conversationKind, field: 'conversationId' },
  },
);

export type Message = EntityOf<typeof messageKind>;

/** The position of a reply that is still in the outbox: after everything that the server has. */
export const UNSENT_POSITION = Number.MAX_SAFE_INTEGER;

export function asLastMessage(id: string, direction: 'in' | 'out', body: string): LastMessage {
  return { id, direction, preview: shorten(body, 140) || 'Empty text', failed: false };
}
