import { z } from 'zod';
import { toStorable } from '../core/text.ts';

/** In UTF-16 units, as carriers count: most emoji take two. */
export const MAX_TEXT_LENGTH = 1600;

const EMPTY = 'Write a message first.';
export const textBody = z
  .string(EMPTY)
  .overwrite(toStorable)
  .trim()
  .regex(/[^\s\u200B-\u200F\u2060]/, EMPTY)
  .refine((body) => body.length <= MAX_TEXT_LENGTH, 'A text can be at most 1,600 characters.');

/** `skipped` is a text that we chose not to send, as after an opt-out. */
export const textStatus = z.enum(['queued', 'sent', 'delivered', 'failed', 'skipped']);

export type TextStatus = z.output<typeof textStatus>;

/** In order of priority. */
export const textPurposes = ['personal', 'response', 'notice', 'promotion'] as const;

export type TextPurpose = (typeof textPurposes)[number];
