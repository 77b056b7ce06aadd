import * as z from 'zod';
import * as field from '../core/fields.ts';
import { defineList } from '../core/list.ts';
import { patch } from '../core/offline.ts';
import { answersWith, defineRoute, nothing } from '../core/route.ts';
import { linkPlaceholder } from '../templates/placeholders.ts';
import { defineTemplate } from '../templates/template.ts';
import { checklistDetails, checklistKind } from './checklist.ts';
import { docOp, liveDocKind, MAX_BLOCKS, TOO_MANY_BLOCKS } from './doc.ts';
import { applyEdit } from './ops.ts';

export const docLinkText = defineTemplate({
  name: 'docLinkText',
  title: 'Live doc link',
  when: 'Goes when you share a job’s live doc.',
  initial: 'Hi {first_name}, you can follow your visit from {business_name} here: {link}',
  placeholders: [linkPlaceholder],
  needs: ['link'],
});

const aDoc = { input: z.object({ jobId: field.id }), ...answersWith(liveDocKind) };

export const liveDocRoutes = {
  getLiveDoc: defineRoute({
    summary: "Read a job's live doc",
    method: 'GET',
    path: '/api/jobs/:jobId/live-doc',
    access: 'member',
    ...aDoc,
  }),
  editLiveDoc: defineRoute({
    summary: 'Merge operations into the latest copy of a live doc',
    method: 'POST',
    path: '/api/jobs/:jobId/live-doc/edits',
    access: 'member',
    input: aDoc.input.extend({
      id: field.id.optional(),
      baseVersion: z.int().min(0).optional().describe('An older one is merged, never refused.'),
      ops: z
        .array(docOp)
        .min(1)
        .max(2 * MAX_BLOCKS, TOO_MANY_BLOCKS),
    }),
    ...answersWith(liveDocKind),
    apply: ({ jobId, ops }, write) => [
      patch(liveDocKind, jobId, (doc) => applyEdit(doc, { ...write, ops })),
    ],
  }),
  shareLiveDoc: defineRoute({
    summary: 'Text the customer a link to read it',
    method: 'POST',
    path: '/api/jobs/:jobId/live-doc/link',
    access: 'member',
    ...aDoc,
  }),
  unshareLiveDoc: defineRoute({
    summary: "Withdraw the customer's link",
    method: 'DELETE',
    path: '/api/jobs/:jobId/live-doc/link',
    access: 'member',
    ...aDoc,
  }),
  listChecklists: defineList({
    summary: 'List the checklist templates',
    path: '/api/checklists',
    kind: checklistKind,
    filter: {},
    order: { field: 'createdAt', direction: 'asc' },
    pageSize: 200,
  }),
  createChecklist: defineRoute({
    summary: 'Add the checklist template of a service',
    method: 'POST',
    path: '/api/checklists',
    access: 'owner',
    input: checklistDetails.extend({ id: field.id.optional() }),
    ...answersWith(checklistKind),
  }),
  updateChecklist: defineRoute({
    summary: 'Change a checklist template',
    method: 'PATCH',
    path: '/api/checklists/:checklistId',
    access: 'owner',
    input: checklistDetails.partial().extend({ checklistId: field.id }),
    ...answersWith(checklistKind),
  }),
  deleteChecklist: defineRoute({
    summary: 'Delete a checklist template',
    method: 'DELETE',
    path: '/api/checklists/:checklistId',
    access: 'owner',
    input: z.object({ checklistId: field.id }),
    output: nothing,
  }),
};
