import * as z from 'zod';
import { defineKind, type EntityOf } from '../core/entity.ts';
import * as field from '../core/fields.ts';

/** Members and waiting invites together. */
export const TEAM_LIMIT = 50;
export const INVITE_DAYS = 7;

export const role = z.enum(['owner', 'member'], 'Choose the role Owner or Member.');

export type Role = z.output<typeof role>;

export const memberName = field.requiredText('A name', 80, 'Enter your name.');

export const alertPreferences = z.object({
  leadAlerts: z.boolean(),
  unassignedAlerts: z.boolean(),
  hideAlertText: z.boolean(),
  ringMe: z
    .boolean()
    .describe('Calls to the business ring their phone, once they have proven one.'),
});

export const memberKind = defineKind('member', {
  businessId: z.guid(),
  userId: z.string(),
  name: z.string(),
  email: z.string(),
  role,
  createdAt: z.iso.datetime(),
  hasPhone: z.boolean(),
  ...alertPreferences.shape,
});

export type Member = EntityOf<typeof memberKind>;

export const inviteKind = defineKind('invite', {
  email: z.string(),
  name: z.string().nullable(),
  role,
  invitedById: z.guid(),
  createdAt: z.iso.datetime(),
  expiresAt: z.iso.datetime().describe('An expired invite holds no place, and can be sent again.'),
});

export type Invite = EntityOf<typeof inviteKind>;
