import fastifyRateLimit, { type CreateRateLimitOptions } from '@fastify/rate-limit';
import { formatCount, HOUR, TEAM_LIMIT, MINUTE, routes } from '@sbm/contract';
import type { FastifyInstance, onRequestAsyncHookHandler as Hook } from 'fastify';
import { Refusal } from '../core/refusal.ts';

const PER_DEVICE = 1200;

/**
 * Each process counts for itself. An address is allowed as much as a full office behind it could
 * use. Providers' callbacks are signed, and a refused one is a lost text, so they have no limit.
 */
export async function addRateLimits(http: FastifyInstance): Promise<void> {
  await http.register(fastifyRateLimit, { global: false });

  function limit(options: CreateRateLimitOptions): Hook {
    const count = http.createRateLimit(options);
    return async (request, reply) => {
      const counted = await count(request);
      if (counted.isAllowed || !counted.isExceeded) return;
      void reply.header('retry-after', counted.ttlInSeconds);
      const wait = formatCount(Math.ceil(counted.ttl / MINUTE), 'minute');
      throw new Refusal(429, 'too_many_requests', `Too many requests. Try again in ${wait}.`);
    };
  }

  const limitsByPrefix: [string, Hook[]][] = [
    [routes.requestSignInCode.path, [limit({ max: 5 * TEAM_LIMIT, timeWindow: HOUR })]],
    [routes.signIn.path, [limit({ max: 25 * TEAM_LIMIT, timeWindow: HOUR })]],
    ['/c/', [limit({ max: 120 * TEAM_LIMIT, timeWindow: MINUTE })]],
    [
      '/api/',
      [
        // First, so that one runaway device does not use up its colleagues' share.
        limit({
          max: PER_DEVICE,
          timeWindow: MINUTE,
          keyGenerator: ({ headers, ip }) => headers.authorization?.slice(0, 80) ?? ip,
        }),
        limit({ max: PER_DEVICE * TEAM_LIMIT, timeWindow: MINUTE }),
      ],
    ],
  ];

  http.addHook('onRoute', (route) => {
    const [, limits] = limitsByPrefix.find(([prefix]) => route.url.startsWith(prefix)) ?? [];
    if (limits) route.onRequest = [limits, route.onRequest ?? []].flat();
  });
}
