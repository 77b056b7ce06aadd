import {
  fileAnswer,
  routes,
  type FileAnswer,
  type Route,
  type RouteName,
  type Routes,
} from '@sbm/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Clock } from '../core/clock.ts';
import { noteBusiness } from '../core/logger.ts';
import type { Transact } from '../database/tx.ts';
import { readUpload, sendFile } from './files.ts';
import type {
  Action,
  Authenticate,
  Handlers,
  MemberSession,
  PreparedAction,
  Procedure,
  Session,
} from './handler.ts';
import { runOnce, type GetEntity } from './once.ts';
import { admit, readDoneAt, readInput, readWriteKey } from './request.ts';

export interface ApiParts {
  handlers: Handlers<Routes>;
  authenticate: Authenticate;
  transact: Transact;
  getEntity: GetEntity;
  clock: Clock;
}

const KEPT_FOR_ONE_SESSION = {
  'cache-control': 'private, max-age=604800, immutable',
  vary: 'authorization, origin',
};

function refuseWith(error: Error): Action {
  return () => Promise.reject(error);
}

async function answer(
  parts: ApiParts,
  name: RouteName,
  request: FastifyRequest,
  session?: Session,
): Promise<object> {
  const route: Route = routes[name];
  const handler: Action | PreparedAction | Procedure = parts.handlers[name];
  const input = readInput(request, route);
  const key = route.keyless ? undefined : readWriteKey(request, input, session);
  const file = route.upload && (await readUpload(request, route.upload.maxBytes));
  const given = file ? { ...input, file } : input;
  if ('outsideTransaction' in handler)
    return (await handler.outsideTransaction(session, given, key)) ?? {};

  const action =
    'prepare' in handler
      ? await handler.prepare(session as MemberSession, given).catch(refuseWith)
      : handler;
  const { member } = session as MemberSession;
  const actor = { ...member, doneAt: readDoneAt(request, parts.clock.now().toISOString()) };
  return parts.transact({ businessId: actor.businessId, key }, (tx) => {
    const run = async (): Promise<object> => (await action(tx, actor, given)) ?? {};
    return key ? runOnce(tx, { key, route, input }, run, parts.getEntity) : run();
  });
}

/** Serves every route of the contract's table. */
export function serveApi(http: FastifyInstance, parts: ApiParts): void {
  for (const name of Object.keys(routes) as RouteName[]) {
    http.route({
      method: routes[name].method,
      url: routes[name].path,
      exposeHeadRoute: false,
      async handler(request, reply) {
        void reply.header('cache-control', 'no-store');
        const session = await admit(request, routes[name], parts.authenticate);
        const answered = await answer(parts, name, request, session).catch((error: unknown) => {
          noteBusiness(error, session?.member?.businessId);
          throw error;
        });
        const { output, immutable }: Route = routes[name];
        if (immutable) void reply.headers(KEPT_FOR_ONE_SESSION);
        return output === fileAnswer ? sendFile(reply, answered as FileAnswer) : answered;
      },
    });
  }
}
