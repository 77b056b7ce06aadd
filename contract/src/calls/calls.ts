import * as z from 'zod';
import { defineSetting } from '../business/settings.ts';
import * as field from '../core/fields.ts';
import { answersWith, defineRoute, nothing } from '../core/route.ts';
import { messageKind } from '../inbox/message.ts';
import { memberKind } from '../team/member.ts';
import { defineTemplate } from '../templates/template.ts';

export const MISSED_CALL_TOPIC = 'missed-call';
export const AWAY_TOPIC = 'away';

/** The most phones that a carrier rings at once. */
export const MAX_RINGING = 10;

export const textsMissedCalls = defineSetting({
  name: 'textsMissedCalls',
  shape: z.boolean(),
  initial: true,
});

export const missedCallText = defineTemplate({
  name: 'missedCallText',
  title: 'Missed call',
  when: 'Goes by itself after a call that nobody answered, at most once a day per person.',
  initial:
    'Sorry we missed your call! This is {business_name}. Text us here, and we will reply as soon as we can.',
});

export const sendsAwayReplies = defineSetting({
  name: 'sendsAwayReplies',
  shape: z.boolean(),
  initial: true,
});

export const awayText = defineTemplate({
  name: 'awayText',
  title: 'Away reply',
  when: 'Answers a text that comes outside business hours, at most once a day per person.',
  initial:
    'Thanks for your text! {business_name} is closed right now. We open again on {opening_time}.',
  placeholders: [
    { name: 'opening_time', label: 'Next opening', example: 'Mon, Mar 15 at 8:00 AM' },
  ],
});

export const voicemailGreeting = defineTemplate({
  name: 'voicemailGreeting',
  title: 'Voicemail greeting',
  when: 'Is read to a caller when nobody answers, and outside business hours.',
  initial:
    'You have reached {business_name}. We cannot take your call right now. Leave a message after the tone, or text this number.',
});

export const callRoutes = {
  startCall: defineRoute({
    summary: 'Ring your own phone, and on a key press join the customer from the business number',
    method: 'POST',
    path: '/api/conversations/:conversationId/calls',
    access: 'member',
    input: z.object({ conversationId: field.id, id: field.id.optional() }),
    ...answersWith(messageKind),
  }),
  getMyPhone: defineRoute({
    summary: 'Read your own phone number. Nobody else can',
    method: 'GET',
    path: '/api/me/phone',
    access: 'member',
    input: nothing,
    output: z.object({ phone: z.string().nullable() }),
    outdatedBy: [memberKind],
  }),
  requestPhoneCode: defineRoute({
    summary: 'Text a code to your own phone',
    method: 'POST',
    path: '/api/me/phone-codes',
    access: 'member',
    input: z.object({ phone: field.phone }),
    output: nothing,
  }),
  proveMyPhone: defineRoute({
    summary: 'Prove your phone number with the texted code',
    method: 'POST',
    path: '/api/me/phone',
    access: 'member',
    input: z.object({ code: field.requiredText('A code', 40, 'Enter the code from the text.') }),
    ...answersWith(memberKind),
  }),
  removeMyPhone: defineRoute({
    summary: 'Remove your phone number',
    method: 'DELETE',
    path: '/api/me/phone',
    access: 'member',
    input: nothing,
    ...answersWith(memberKind),
  }),
};
