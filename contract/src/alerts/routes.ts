import { z } from 'zod';
import * as field from '../core/fields.ts';
import { defineRoute, nothing } from '../core/route.ts';

export const alertRoutes = {
  registerDevice: defineRoute({
    summary: "Send the member's alerts to this device, for as long as this session lasts",
    method: 'POST',
    path: '/api/devices',
    access: 'member',
    input: z.object({ pushToken: field.requiredText('A push token', 500, 'Give a push token.') }),
    output: nothing,
  }),
};
