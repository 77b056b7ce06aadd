import {
  DONE_AT_HEADER,
  field,
  hasBody,
  IDEMPOTENCY_KEY_HEADER,
  pathParameters,
  type Route,
} from '@sbm/contract';
import type { FastifyRequest } from 'fastify';
import { invalid, notFound, ownersOnly, Refusal, signedOut } from '../core/refusal.ts';
import { sha256 } from '../core/secrets.ts';
import type { Authenticate, Session } from './handler.ts';

export async function admit(
  request: FastifyRequest,
  { access }: Route,
  authenticate: Authenticate,
): Promise<Session | undefined> {
  if (access === 'public') return undefined;
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  const session = token && (await authenticate(token));
  if (!session) throw signedOut();
  if (access === 'user') return session;
  if (!session.member) throw new Refusal(403, 'no_business', 'Create or join a business first.');
  if (access === 'owner' && session.member.role !== 'owner') throw ownersOnly();
  return session;
}

export function readInput(request: FastifyRequest, route: Route): Record<string, unknown> {
  const given = hasBody(route) ? (request.body ?? {}) : request.query;
  if (typeof given !== 'object' || Array.isArray(given)) throw invalid('Send a JSON object.');

  const checked = route.input.safeParse(
    { ...given, ...(request.params as object) },
    { error: ({ path = [] }) => `"${path.join('.')}" is missing or not in the right form.` },
  );
  if (checked.success) return checked.data;

  const [issue] = checked.error.issues;
  const name = issue?.path[0]?.toString();
  if (name && pathParameters(route).includes(name)) throw notFound('address');
  throw invalid(issue?.message ?? checked.error.message, name);
}

/** A create's own id is its key. A key from the header is the person's own, so two never collide. */
export function readWriteKey(
  request: FastifyRequest,
  input: Record<string, unknown>,
  session: Session | undefined,
): string | undefined {
  if (request.method === 'GET' || !session) return undefined;
  if (typeof input.id === 'string') return `id ${input.id}`;
  const header = request.headers[IDEMPOTENCY_KEY_HEADER];
  return header ? `key ${sha256(`${session.userId} ${String(header)}`).slice(0, 32)}` : undefined;
}

export function readDoneAt(request: FastifyRequest, now: string): string {
  const header = request.headers[DONE_AT_HEADER];
  if (header === undefined) return now;
  const reported = field.instant.safeParse(header);
  if (!reported.success) throw invalid('The Done-At header must be an ISO 8601 time.');
  return reported.data < now ? reported.data : now;
}
