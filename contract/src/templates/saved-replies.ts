import * as z from 'zod';
import { defineKind, type EntityOf } from '../core/entity.ts';
import * as field from '../core/fields.ts';
import { defineList } from '../core/list.ts';
import { answersWith, defineRoute, nothing } from '../core/route.ts';
import { textBody } from '../texting/text.ts';
import { commonPlaceholders, whyNotFillable } from './placeholders.ts';
import { unless } from './template.ts';

export const savedReplyKind = defineKind('saved-reply', {
  title: z.string(),
  body: z.string(),
  createdAt: z.iso.datetime(),
});

export type SavedReply = EntityOf<typeof savedReplyKind>;

export const savedReplyDetails = z.object({
  title: field.requiredText('A title', 60, 'Give the reply a title.'),
  body: unless(textBody, (typed) => whyNotFillable(typed, commonPlaceholders)),
});

export const savedReplyRoutes = {
  listSavedReplies: defineList({
    summary: 'List the replies saved for the composer',
    path: '/api/saved-replies',
    kind: savedReplyKind,
    filter: {},
    order: { field: 'createdAt', direction: 'asc' },
    pageSize: 200,
  }),
  createSavedReply: defineRoute({
    summary: 'Save a reply',
    method: 'POST',
    path: '/api/saved-replies',
    access: 'owner',
    input: savedReplyDetails.extend({ id: field.id.optional() }),
    ...answersWith(savedReplyKind),
  }),
  updateSavedReply: defineRoute({
    summary: 'Change a saved reply',
    method: 'PATCH',
    path: '/api/saved-replies/:savedReplyId',
    access: 'owner',
    input: savedReplyDetails.partial().extend({ savedReplyId: field.id }),
    ...answersWith(savedReplyKind),
  }),
  deleteSavedReply: defineRoute({
    summary: 'Delete a saved reply',
    method: 'DELETE',
    path: '/api/saved-replies/:savedReplyId',
    access: 'owner',
    input: z.object({ savedReplyId: field.id }),
    output: nothing,
  }),
};
