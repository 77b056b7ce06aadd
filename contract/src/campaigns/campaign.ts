import * as z from 'zod';
import { defineKind, type EntityOf } from '../core/entity.ts';

export const MAX_RECIPIENTS = 500;
export const CAMPAIGN_TOPIC = 'campaign';

export const campaignKind = defineKind('campaign', {
  businessId: z.guid(),
  kind: z.enum(['bulk', 'slot_promo']),
  template: z.string(),
  audience: z.string().describe('Who was chosen, in words.'),
  status: z.enum(['sending', 'done']),
  recipientCount: z.int(),
  queuedCount: z.int(),
  sentCount: z.int().describe('Includes those delivered.'),
  deliveredCount: z.int(),
  failedCount: z.int(),
  skippedCount: z.int(),
  repliedCount: z.int(),
  optedOutCount: z.int(),
  sendAt: z.iso.datetime().nullable().describe('The time that its sender chose.'),
  waitsUntil: z.iso.datetime().nullable().describe('When the texts that are being held will go.'),
  stoppedAt: z.iso.datetime().nullable(),
  createdByName: z.string(),
  createdAt: z.iso.datetime(),
});

export type Campaign = EntityOf<typeof campaignKind>;

/** Each is counted on the campaign, as `<group>Count`. */
export const recipientGroup = z.enum([
  'queued',
  'sent',
  'delivered',
  'failed',
  'skipped',
  'replied',
  'optedOut',
]);

export type RecipientGroup = z.output<typeof recipientGroup>;
