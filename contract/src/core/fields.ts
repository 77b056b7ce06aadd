// Each input's rule and message, declared once for forms and server.
import { IANAZone } from 'luxon';
import * as z from 'zod';
import { normalizePhone } from './phone.ts';
import { formatCount, toStorable } from './text.ts';

export const id = z.guid().toLowerCase();

export const instant = z.iso
  .datetime({ offset: true, abort: true, error: 'Give the time with its date and UTC offset.' })
  .overwrite((time) => (Number.isNaN(Date.parse(time)) ? time : new Date(time).toISOString()))
  .regex(/^20\d\d-/, 'Give a time in this century.');

export function text(label: string, maxLength: number, missing?: string): z.ZodString {
  return z
    .string(missing)
    .overwrite(toStorable)
    .trim()
    .max(maxLength, `${label} can be at most ${formatCount(maxLength, 'character')}.`);
}

export function requiredText(label: string, maxLength: number, missing: string): z.ZodString {
  return text(label, maxLength, missing).min(1, missing);
}

/** A field that may be left blank, which stores null. */
export function blankable<Value>(
  field: z.ZodType<Value, string>,
): z.ZodType<Value | null, string | null> {
  return z
    .string()
    .nullable()
    .transform((typed) => typed?.trim() || null)
    .pipe(field.nullable());
}

const BAD_EMAIL = 'Enter an e-mail address like name@example.com.';
export const email = z
  .string(BAD_EMAIL)
  .trim()
  .toLowerCase()
  .max(254, BAD_EMAIL)
  .pipe(z.email(BAD_EMAIL));

const BAD_PHONE = 'Enter a valid phone number with its area code, like (512) 555-0100.';
export const phone = z
  .string(BAD_PHONE)
  .max(60, BAD_PHONE)
  .transform(normalizePhone)
  .pipe(z.string(BAD_PHONE));

const BAD_LINK = 'Enter a full link that starts with https:// or http://.';
export const webLink = text('A link', 1000, BAD_LINK)
  .regex(/^https?:\/\/\S+$/i, BAD_LINK)
  .pipe(z.url(BAD_LINK));

const BAD_ZONE = 'Choose a time zone from the list.';
export const timeZone = z
  .string(BAD_ZONE)
  // A bare offset would pass as a zone, but never follow a clock change.
  .regex(/^[A-Za-z][\w+/-]{1,60}$/, { error: BAD_ZONE, abort: true })
  .refine((zone) => IANAZone.isValidZone(zone), BAD_ZONE);

/** A yes or no, also when it arrives as a query string. */
export const flag = z.union([z.boolean(), z.stringbool()]);

export const search = text('A search', 200);
