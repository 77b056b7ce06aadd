import { invalid, notFound } from '@sbm/server';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { z } from 'zod';

const LOOPBACK = /^(localhost|\[?::1]?|(::ffff:)?127(\.\d+){3})$/;

/** The mailbox holds sign-in codes, so nothing reaches it from the network, by a proxy or by a borrowed name. */
function isLocal({ ip, hostname, headers }: FastifyRequest): boolean {
  return LOOPBACK.test(ip) && LOOPBACK.test(hostname) && !headers['x-forwarded-for'];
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

export function checked<Value>(shape: z.ZodType<Value>, given: unknown): Value {
  const result = shape.safeParse(given);
  if (result.success) return result.data;
  throw invalid(
    result.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`).join('; '),
  );
}
