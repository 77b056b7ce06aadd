import * as z from 'zod';

/** The body of every 4xx and 503. */
export const refusalShape = z.object({
  code: z.string(),
  message: z.string().describe('Fit to show to the user.'),
  field: z.string().optional().describe('The input that the message belongs beside.'),
  current: z
    .object({ kind: z.string(), entity: z.looseObject({ id: z.guid(), version: z.int() }) })
    .optional()
    .describe('The entity that stood in the way, as it is now.'),
});

export type RefusalBody = z.output<typeof refusalShape>;
