import * as z from 'zod';
import { defineKind, type EntityOf } from '../core/entity.ts';
import * as field from '../core/fields.ts';
import { toStorable } from '../core/text.ts';
import { jobKind } from '../schedule/job.ts';
import { memberName } from '../team/member.ts';

export const MAX_BLOCKS = 500;
export const MAX_BLOCK_LENGTH = 10_000;
export const TOO_MANY_BLOCKS = `A live doc can hold at most ${MAX_BLOCKS} blocks.`;
export const BLOCK_TOO_LONG = 'A block can be at most 10,000 characters.';
export const NOTHING_SHARED_YET = 'There is nothing to show yet.';

const blockId = z.string().regex(/^[\w-]{1,64}$/, 'A block’s id is up to 64 letters and digits.');
const blockKind = z.enum(['text', 'item', 'photo']);
const wordKind = blockKind.exclude(['photo']);
const blockText = z.string().overwrite(toStorable).max(MAX_BLOCK_LENGTH, BLOCK_TOO_LONG);

const block = z.object({
  id: blockId,
  kind: blockKind,
  text: blockText.default(''),
  checked: z.boolean().optional(),
  checkedByName: z.string().optional(),
  checkedAt: z.iso.datetime().optional(),
  teamOnly: z.boolean().optional(),
  mediaId: field.id.optional(),
  merged: z.boolean().optional().describe('Two edits met here, and both were kept.'),
});

export type Block = z.output<typeof block>;

/** It has the id of its job. */
export const liveDocKind = defineKind(
  'livedoc',
  {
    jobId: z.guid(),
    content: z.object({ blocks: z.array(block) }),
    linkUrl: z.string().nullable().describe('Set while the customer can see it.'),
    lastEditIds: z.array(z.guid()).describe('Tells an app which of its edits are already in.'),
    updatedById: z.guid().nullable(),
    updatedAt: z.iso.datetime().nullable(),
  },
  { noun: 'live doc', mayBeLarge: true, parent: { kind: jobKind, field: 'jobId' } },
);

export type LiveDoc = EntityOf<typeof liveDocKind>;

export function liveDocPath(jobId: string): string {
  return `/schedule/docs/${jobId}`;
}

/** A doc that nobody has edited or shared. */
export function unwrittenDoc(jobId: string, version: number, blocks: Block[] = []): LiveDoc {
  const untouched = { linkUrl: null, lastEditIds: [], updatedById: null, updatedAt: null };
  return { id: jobId, version, jobId, content: { blocks }, ...untouched };
}

/** A deleted item that comes back keeps its tick. Left out, a tick is the writer's own. */
const earlierTick = { checkedByName: memberName.optional(), checkedAt: block.shape.checkedAt };

const newBlock = block
  .omit({ merged: true })
  .extend(earlierTick)
  .refine(
    ({ kind, mediaId }) => (kind === 'photo') === !!mediaId,
    'A photo needs a picture, and no other block can have one.',
  );
const afterId = blockId.nullish().describe('Null is the top. Left out, it is the end.');
const fromId = blockId
  .optional()
  .describe('The block that these words are moved out of. If it is team-only, they stay so.');

export const docOp = z.discriminatedUnion('op', [
  z.object({ op: z.literal('add'), block: newBlock, afterId, fromId }),
  z.object({
    op: z.literal('check'),
    blockId,
    checked: z.boolean(),
    tickOf: z.string().optional().describe('Whose tick is taken off. Anyone else’s stays.'),
  }),
  z.object({
    op: z.literal('edit'),
    base: block
      .pick({ id: true, text: true, checked: true })
      .extend({ kind: wordKind, ...earlierTick })
      .describe('The block as its editor saw it. A photo’s caption counts as text.'),
    text: blockText,
    afterId,
    fromId,
  }),
  z.object({ op: z.literal('move'), blockId, afterId }),
  z.object({ op: z.literal('remove'), blockId, baseText: blockText.optional() }),
  z.object({
    op: z.literal('mark'),
    blockId,
    kind: wordKind.optional(),
    teamOnly: z.boolean().optional(),
    merged: z.literal(false).optional(),
  }),
]);

export type DocOp = z.output<typeof docOp>;

export type CustomerBlock = Pick<Block, 'id' | 'kind' | 'text' | 'checked' | 'mediaId'>;

/** All that the customer's page, and its preview, may know. */
export function customerBlocks(blocks: Block[]): CustomerBlock[] {
  return blocks
    .filter(({ teamOnly, text, mediaId }) => !teamOnly && (text.trim() || mediaId))
    .map(({ id, kind, text, checked, mediaId }) => ({ id, kind, text, checked, mediaId }));
}

/** `2 of 5 done`, if there are items. */
export function describeProgress(blocks: CustomerBlock[]): string | undefined {
  const items = blocks.filter(({ kind, text }) => kind === 'item' && text.trim());
  const done = items.filter(({ checked }) => checked);
  return items.length > 0 ? `${done.length} of ${items.length} done` : undefined;
}
