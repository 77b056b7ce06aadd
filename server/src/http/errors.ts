import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { notFound, Refusal } from '../core/refusal.ts';
import { isDuplicate, isMissingReference } from '../database/errors.ts';

const UNREADABLE: Record<number, [code: string, message: string]> = {
  413: ['too_large', 'This request is too large.'],
  415: ['unsupported_type', 'Send the request as JSON.'],
};

function asRefusal(error: FastifyError | Refusal): Refusal {
  if (error instanceof Refusal) return error;
  if (isDuplicate(error)) return new Refusal(409, 'duplicate', 'This exists already.');
  if (isMissingReference(error)) return notFound('item');

  const status = error.statusCode ?? 500;
  if (status < 500) {
    const [code, message] = UNREADABLE[status] ?? [
      'malformed',
      'This request could not be read. Check its address, and that its body is valid JSON.',
    ];
    return new Refusal(status, code, message);
  }
  return new Refusal(500, 'server_error', 'Something went wrong on our side. Try again.', {
    cause: error,
  });
}

/** What to answer. A cause on our side is logged. */
export function refusalFor(error: FastifyError | Refusal, request: FastifyRequest): Refusal {
  const refusal = asRefusal(error);
  // The route's pattern, not its address, which can hold a token or a search.
  if (refusal.cause)
    request.log.error({ err: refusal.cause, route: request.routeOptions.url }, refusal.body.code);
  return refusal;
}

export function answerError(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, body } = refusalFor(error, request);
  void reply.status(status).send(body);
}
