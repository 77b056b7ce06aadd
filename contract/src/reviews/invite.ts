import * as z from 'zod';
import { defineSetting } from '../business/settings.ts';
import { contactKind } from '../contacts/contact.ts';
import { defineKind, type EntityOf } from '../core/entity.ts';
import * as field from '../core/fields.ts';
import { defineList } from '../core/list.ts';
import { answersWith, defineRoute } from '../core/route.ts';
import { linkPlaceholder } from '../templates/placeholders.ts';
import { defineTemplate } from '../templates/template.ts';

export const REVIEW_TOPIC = 'review-invite';
export const DAYS_BETWEEN_INVITES = 90;

export const reviewInviteKind = defineKind(
  'review-invite',
  {
    contactId: z.guid(),
    conversationId: z.guid(),
    trigger: z.enum(['payment', 'manual']),
    paymentId: z.guid().nullable(),
    waitsForJobId: z
      .guid()
      .nullable()
      .describe("A deposit's invite waits until this is completed."),
    scheduledAt: z.iso.datetime(),
    sendAt: z.iso.datetime().nullable().describe('When it will go, given texting hours.'),
    sentAt: z.iso.datetime().nullable(),
    status: z.enum(['pending', 'sent', 'skipped']),
    reason: z.string().nullable().describe('Why it was skipped, in plain words.'),
    createdAt: z.iso.datetime(),
  },
  { parent: { kind: contactKind, field: 'contactId' } },
);

export type ReviewInvite = EntityOf<typeof reviewInviteKind>;

export const reviewAutomation = defineSetting({
  name: 'reviewAutomation',
  shape: z.boolean(),
  initial: true,
});

export const reviewText = defineTemplate({
  name: 'reviewText',
  title: 'Review invite',
  when: 'Goes after a payment, or when you send one. Everyone gets the same link.',
  initial:
    'Hi {first_name}, thank you for choosing {business_name}! Would you leave us a review? {link}',
  placeholders: [linkPlaceholder],
  needs: ['link'],
});

const anInvite = {
  input: z.object({ reviewInviteId: field.id }),
  ...answersWith(reviewInviteKind),
};

export const reviewRoutes = {
  listReviewInvites: defineList({
    summary: 'List review invites, newest first',
    path: '/api/review-invites',
    kind: reviewInviteKind,
    filter: { contactId: field.id.optional() },
    order: { field: 'createdAt', direction: 'desc' },
    matches: (invite, { contactId }) => !contactId || invite.contactId === contactId,
  }),
  inviteToReview: defineRoute({
    summary: 'Text a review invite now. Within 90 days of the last it is refused, unless `again`',
    method: 'POST',
    path: '/api/review-invites',
    access: 'member',
    input: z.object({
      id: field.id.optional(),
      contactId: field.id,
      again: z.boolean().default(false),
    }),
    ...answersWith(reviewInviteKind),
  }),
  sendReviewInviteNow: defineRoute({
    summary: 'Send a waiting invite now',
    method: 'POST',
    path: '/api/review-invites/:reviewInviteId/send',
    access: 'member',
    ...anInvite,
  }),
  cancelReviewInvite: defineRoute({
    summary: 'Cancel a waiting invite',
    method: 'POST',
    path: '/api/review-invites/:reviewInviteId/cancel',
    access: 'member',
    ...anInvite,
  }),
};
