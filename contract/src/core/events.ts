import * as z from 'zod';
import { defineRoute } from './route.ts';

/** One entry of a business's gapless log. */
const logEvent = z.object({ seq: z.int(), type: z.string(), data: z.unknown() });

export type LogEvent = z.output<typeof logEvent>;

/**
 * Tells a client to load afresh: after a bulk change, or in place of events that it can no longer
 * get. It is the only event whose `seq` need not be the next one.
 */
export const RELOAD_EVENT = 'log.reload';

const seq = z.coerce.number<number>().int().min(0);

export const eventRoutes = {
  listEvents: defineRoute({
    summary: "Read the business's events after a `seq`, oldest first",
    method: 'GET',
    path: '/api/events',
    access: 'member',
    input: z.object({
      after: seq.default(0),
      cursor: seq.optional(),
      limit: seq.min(1).max(200).default(200),
    }),
    output: z.object({
      items: z.array(logEvent),
      nextCursor: z.string().nullable(),
      serverTime: z.iso.datetime(),
    }),
  }),
};

export const SOCKET_PATH = '/api/socket';

/** The client's first frame. Without `after`, events start from now. */
export const socketHello = z.object({ token: z.string(), after: z.int().min(0).nullish() });

/** A client may ask whether the line is alive. The answer comes once it is signed in. */
export const socketPing = z.object({ type: z.literal('ping') });

export interface SocketPong {
  type: 'pong';
  data: { serverTime: string };
}

export const socketCloseCodes = { badFrame: 4400, signedOut: 4401, noBusiness: 4403 };
