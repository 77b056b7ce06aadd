import * as z from 'zod';
import { toStorable } from '../core/text.ts';

/** In UTF-16 units, as carriers count: most emoji take two. */
export const MAX_TEXT_LENGTH = 1600;

export const EMPTY_TEXT = 'Write a message first.';

export function hasWords(body: string): boolean {
  return /[^\s\u200B-\u200F\u2060]/.test(body);
}

/** The words of a text with pictures, which may be none. */
export const caption = z
  .string(EMPTY_TEXT)
  .overwrite(toStorable)
  .trim()
  .refine((body) => body.length <= MAX_TEXT_LENGTH, 'A text can be at most 1,600 characters.');

export const textBody = caption.refine(hasWords, EMPTY_TEXT);

/** `skipped` is a text that we chose not to send, as after an opt-out. */
export const textStatus = z.enum(['queued', 'sent', 'delivered', 'failed', 'skipped']);

export type TextStatus = z.output<typeof textStatus>;

/** In order of priority. */
export const textPurposes = ['personal', 'response', 'notice', 'promotion'] as const;

export type TextPurpose = (typeof textPurposes)[number];
