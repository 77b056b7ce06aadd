import * as z from 'zod';
import * as field from '../core/fields.ts';

export const tagLimits = { length: 60, perContact: 50 };

/** Tags that differ only in letter case are one tag. */
export function tagKey(tag: string): string {
  return tag.toLowerCase();
}

/** Each tag once, in the spelling that came first. */
export function uniqueTags(tags: string[]): string[] {
  const keys = tags.map(tagKey);
  return tags.filter((tag, index) => keys.indexOf(tagKey(tag)) === index);
}

export function hasTag(tags: string[], wanted: string): boolean {
  return tags.some((tag) => tagKey(tag) === tagKey(wanted));
}

export const tag = field
  .requiredText('A tag', tagLimits.length, 'A tag cannot be empty.')
  .overwrite((typed) => typed.replace(/\s+/g, ' '))
  // These separate tags in the files that we import and export.
  .regex(/^[^,;|]*$/, 'A tag cannot hold a comma, a semicolon or a bar.');

export const tagList = z
  .array(tag)
  .max(tagLimits.perContact, `A contact can have at most ${tagLimits.perContact} tags.`)
  .transform(uniqueTags);

export function splitTags(typed: string): string[] {
  return typed.split(/[,;|]/).flatMap((part) => part.trim() || []);
}

/** Tags as one line of a form, which has one place for a message. */
export const typedTags = z.string().transform((typed, context) => {
  const { data, error } = tagList.safeParse(splitTags(typed));
  for (const { message } of error?.issues ?? []) context.addIssue(message);
  return data ?? z.NEVER;
});
