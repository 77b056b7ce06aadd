import * as z from 'zod';
import * as field from '../core/fields.ts';
import { defineRoute, fileAnswer, nothing } from '../core/route.ts';

export const ownDataRoutes = {
  downloadArchive: defineRoute({
    summary: 'Download everything that the business has stored, as a zip of ordinary files',
    method: 'GET',
    path: '/api/business/archive',
    access: 'owner',
    input: nothing,
    output: fileAnswer,
  }),
  deleteBusiness: defineRoute({
    summary: 'Delete the business with all its data, release its number and sign everyone out',
    method: 'DELETE',
    path: '/api/business',
    access: 'owner',
    input: z.object({
      name: field
        .requiredText('A name', 200, 'Type the name of your business.')
        .describe("The business's name, as a confirmation."),
    }),
    output: nothing,
  }),
};
