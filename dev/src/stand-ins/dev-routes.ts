import { invalid, notFound } from '@sbm/server';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';

const LOOPBACK = /^(localhost|\[?::1]?|(::ffff:)?127(\.\d+){3})$/;

/** The mailbox holds sign-in codes, so nothing reaches it from the network, by a proxy or by a borrowed name. */
function isLocal({ ip, hostname, headers }: FastifyRequest): boolean {
  const forwarded =
    headers['x-forwarded-for'] ??
    headers['x-forwarded-host'] ??
    headers['x-real-ip'] ??
    headers.forwarded;
  return forwarded === undefined && LOOPBACK.test(ip) && LOOPBACK.test(hostname);
}

/** Adds routes under `/dev`, which answer on loopback alone. */
export function addDevRoutes(http: FastifyInstance, add: (dev: FastifyInstance) => void): void {
  void http.register(
    (dev, _options, registered) => {
      dev.addHook('onRequest', (request, _reply, done) =>
        done(isLocal(request) ? undefined : notFound('address')),
      );
      add(dev);
      registered();
    },
    { prefix: '/dev' },
  );
}

/** `?last=` keeps only the newest items of a list, which stays oldest first. */
export const lastItems = z.object({ last: z.coerce.number().int().positive().optional() });

export const aboutBusiness = z.object({ businessId: z.guid() });

export function checked<Value>(shape: z.ZodType<Value>, given: unknown): Value {
  const result = shape.safeParse(given);
  if (result.success) return result.data;
  throw invalid(
    result.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`).join('; '),
  );
}
