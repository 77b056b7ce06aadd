import * as z from 'zod';
import { formatCallLength } from '../core/durations.ts';
import { defineKind, type EntityOf } from '../core/entity.ts';
import type { WriteContext } from '../core/offline.ts';
import { shorten } from '../core/text.ts';
import { attachment, describeAttachments } from '../media/media.ts';
import { textPurposes, textStatus } from '../texting/text.ts';
import { callOutcome, conversationKind, type LastMessage } from './conversation.ts';

export const messageKind = defineKind(
  'message',
  {
    conversationId: z.guid(),
    position: z.int().describe('Orders the thread. Later messages have higher positions.'),
    direction: z.enum(['in', 'out', 'system']),
    channel: z.enum(['sms', 'call', 'note']),
    body: z.string(),
    status: z.enum([...textStatus.options, 'received']),
    reason: z.string().nullable().describe('Why a text failed or was skipped, in plain words.'),
    sendAt: z.iso.datetime().nullable().describe('When a text that is being held will go.'),
    purpose: z.enum(textPurposes).nullable().describe('Of a text that we sent.'),
    topic: z.string().nullable().describe('What it is about, such as `campaign`.'),
    subjectId: z.guid().nullable().describe('The id of what it is about.'),
    attachments: z.array(attachment),
    callOutcome: callOutcome.nullable(),
    callDurationSec: z.int().nullable(),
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

/** The fields that most messages leave empty. */
export const blankMessage = {
  reason: null,
  sendAt: null,
  purpose: null,
  topic: null,
  subjectId: null,
  attachments: [],
  callOutcome: null,
  callDurationSec: null,
  providerId: null,
  sentById: null,
  sentByName: null,
} satisfies Partial<Message>;

export function unsentMessage(
  { id, member, doneAt }: WriteContext,
  conversationId: string,
  body: string,
): Omit<Message, 'version'> {
  return {
    ...blankMessage,
    id,
    conversationId,
    position: UNSENT_POSITION,
    direction: 'out',
    channel: 'sms',
    body,
    status: 'queued',
    purpose: 'personal',
    sentById: member.id,
    sentByName: member.name,
    createdAt: doneAt,
  };
}

export function asLastMessage(
  message: Pick<Message, 'id' | 'direction' | 'body' | 'attachments'> & Partial<Message>,
): LastMessage {
  const { id, direction, body, attachments, callOutcome, callDurationSec } = message;
  const parts = callOutcome
    ? [body, callDurationSec && formatCallLength(callDurationSec)]
    : [describeAttachments(attachments), shorten(body, 140)];
  const preview = parts.filter(Boolean).join(' · ') || 'Empty text';
  return {
    id,
    direction: direction === 'out' ? 'out' : 'in',
    preview,
    failed: false,
    ...(callOutcome && { callOutcome }),
  };
}
