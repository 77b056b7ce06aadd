import * as z from 'zod';
import { defineKind, type EntityOf } from '../core/entity.ts';
import * as field from '../core/fields.ts';
import { industries, type Industry } from './industries.ts';

const industry = z.enum(Object.keys(industries) as Industry[], 'Choose an industry from the list.');

export const businessKind = defineKind('business', {
  name: z.string(),
  industry,
  timeZone: z.string(),
  phoneNumber: z.string().nullable().describe('Null until a number is claimed.'),
  unregisteredAt: z
    .string()
    .nullable()
    .describe('Since when carriers have blocked texts because the number is not registered.'),
  reviewUrl: z.string().nullable(),
  reviewDelayMinutes: z.int(),
  memberCount: z.int(),
  hasImported: z.boolean().describe('A file of contacts has been imported.'),
  settings: z.record(z.string(), z.unknown()).describe('The settings that an owner has changed.'),
});

export type Business = EntityOf<typeof businessKind>;

export const businessProfile = z.object({
  name: field.requiredText('A business name', 80, 'Enter the name of your business.'),
  industry,
  timeZone: field.timeZone,
  reviewUrl: field.blankable(field.webLink).optional(),
});

const BAD_DELAY = 'The delay can be from 0 minutes to 30 days.';
export const reviewDelayMinutes = z.int(BAD_DELAY).min(0, BAD_DELAY).max(43_200, BAD_DELAY);
