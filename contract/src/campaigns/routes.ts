import * as z from 'zod';
import { businessKind } from '../business/business.ts';
import { contactKind } from '../contacts/contact.ts';
import { tag } from '../contacts/tags.ts';
import * as field from '../core/fields.ts';
import { defineList, pageOf } from '../core/list.ts';
import { answersWith, answersWithMore, defineRoute } from '../core/route.ts';
import { textBody, textStatus } from '../texting/text.ts';
import { campaignKind, recipientGroup } from './campaign.ts';

export const campaignDraft = z.object({
  kind: z.enum(['bulk', 'slot_promo'], 'Choose the kind bulk or slot_promo.').default('bulk'),
  template: textBody,
  tags: z.array(tag).max(100).default([]).describe('Anyone with one of these.'),
  pastCustomers: z.boolean().default(false).describe('Adds everyone who is a customer.'),
  everyone: z.boolean().default(false),
  jobId: field.id.nullish().describe('For a slot offer: the job that was cancelled or deleted.'),
  service: field
    .requiredText('A service', 120, 'Say what you are offering.')
    .default('Appointment')
    .describe('For a slot offer: what a claim books.'),
  skipBookedThatWeek: z.boolean().default(false),
  sendAt: field.instant.nullish(),
  outsideHours: z.boolean().default(false).describe('Lets it go outside texting hours.'),
});

export type CampaignDraft = z.output<typeof campaignDraft>;

const person = z.object({ contactId: z.guid(), name: z.string(), phone: z.string() });

const campaignPreview = z.object({
  count: z.int(),
  recipients: z.array(person.extend({ body: z.string(), segments: z.int() })),
  leftOut: z.array(
    z.object({
      reason: z.string(),
      count: z.int(),
      people: z.array(person).describe('Up to 100.'),
    }),
  ),
  costlyCharacters: z.array(z.string()).describe('Those that cut a segment from 160 to 70.'),
  whyEmpty: z.string().nullable(),
  opensAt: z.iso.datetime().nullable().describe('Set when it would start outside texting hours.'),
  pausesAt: z.iso.datetime().nullable().describe('Set when texting hours end before it does.'),
});

export type CampaignPreview = z.output<typeof campaignPreview>;

const withRecipients = answersWithMore(campaignKind, { recipientIds: z.array(z.guid()) });

export const campaignRoutes = {
  previewCampaign: defineRoute({
    summary: 'See exactly what a campaign would send, to whom, and who is left out',
    method: 'POST',
    path: '/api/campaigns/preview',
    access: 'member',
    keyless: true,
    input: campaignDraft,
    output: campaignPreview,
    outdatedBy: [contactKind, businessKind],
  }),
  createCampaign: defineRoute({
    summary: 'Send a campaign',
    method: 'POST',
    path: '/api/campaigns',
    access: 'member',
    input: campaignDraft.extend({
      id: field.id.optional(),
      expectedCount: z.int().optional().describe('Refuses if more would get it than this.'),
    }),
    ...withRecipients,
  }),
  listCampaigns: defineList({
    summary: 'List campaigns, newest first',
    path: '/api/campaigns',
    kind: campaignKind,
    filter: {},
    order: { field: 'createdAt', direction: 'desc' },
  }),
  getCampaign: defineRoute({
    summary: 'Read a campaign',
    method: 'GET',
    path: '/api/campaigns/:campaignId',
    access: 'member',
    input: z.object({ campaignId: field.id }),
    ...withRecipients,
  }),
  listRecipients: defineRoute({
    summary: "List a campaign's people, or those behind one of its counts",
    method: 'GET',
    path: '/api/campaigns/:campaignId/recipients',
    access: 'member',
    input: z.object({ campaignId: field.id, group: recipientGroup.optional() }),
    output: pageOf(
      person.extend({
        conversationId: z.guid(),
        status: textStatus,
        reason: z.string().nullable(),
        replied: z.boolean(),
        optedOut: z.boolean(),
      }),
    ),
    outdatedBy: [campaignKind, contactKind],
  }),
  stopCampaign: defineRoute({
    summary: 'Withdraw the texts of a campaign that have not gone yet',
    method: 'POST',
    path: '/api/campaigns/:campaignId/stop',
    access: 'member',
    input: z.object({ campaignId: field.id }),
    ...answersWith(campaignKind),
  }),
};
