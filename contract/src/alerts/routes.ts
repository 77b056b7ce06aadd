import * as z from 'zod';
import * as field from '../core/fields.ts';
import { defineRoute, nothing } from '../core/route.ts';

export const alertRoutes = {
  registerDevice: defineRoute({
    summary: "Send the member's alerts to this device, for as long as this session lasts",
    method: 'POST',
    path: '/api/devices',
    access: 'member',
    input: z.object({
      pushToken: field
        .requiredText('A push token', 2000, 'Give a push token.')
        .regex(/^[ -~]*$/, 'This is not a push token.')
        .describe("An Expo push token, or a browser's subscription as JSON."),
    }),
    output: nothing,
  }),
  getWebPushKey: defineRoute({
    summary: 'Read the key that a browser subscribes to pushes with',
    method: 'GET',
    path: '/api/web-push-key',
    access: 'member',
    input: nothing,
    output: z.object({ key: z.string().nullable() }),
  }),
};
