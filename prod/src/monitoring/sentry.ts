import { SECOND } from '@sbm/contract';
import type { LoggedError } from '@sbm/server';
import { defaultStackParser, makeNodeTransport, NodeClient, type Exception } from '@sentry/node';
import type { Failure } from './failure.ts';

const FATAL_LEVEL = 60;

interface Sentry {
  report(failure: Failure): void;
  flush(): PromiseLike<unknown>;
}

/** The first cause first, as Sentry wants them. */
function exceptionsOf(error?: LoggedError): Exception[] {
  if (!error) return [];
  const { type, message, stack = '', cause } = error;
  const stacktrace = { frames: defaultStackParser(stack) };
  return [...exceptionsOf(cause), { type, value: message, stacktrace }];
}

export function startSentry(dsn: string): Sentry {
  // With no integrations, it collects no request, query or breadcrumb of its own.
  const client = new NodeClient({
    dsn,
    integrations: [],
    transport: makeNodeTransport,
    stackParser: defaultStackParser,
  });
  client.init();

  return {
    report({ level, msg, err, reqId, route, task, businessId = err?.businessId }) {
      client.captureEvent({
        level: level >= FATAL_LEVEL ? 'fatal' : 'error',
        message: msg,
        exception: err && { values: exceptionsOf(err) },
        tags: { businessId, requestId: reqId, route, task },
        extra: { code: err?.code, constraint: err?.constraint },
      });
    },
    flush: () => client.flush(2 * SECOND),
  };
}
