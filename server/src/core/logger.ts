import { maskPrivate } from '@sbm/contract';
import { pino, type DestinationStream, type Logger } from 'pino';

export type { Logger };

/** All that is ever logged of an error. */
export interface LoggedError {
  type: string;
  message?: string;
  code?: unknown;
  constraint?: unknown;
  /** Only its frames. */
  stack?: string;
  businessId?: string;
  cause?: LoggedError;
}

const businessOfError = new WeakMap<Error, string>();

/** Wherever this error is logged in the end, the line will name the business. */
export function noteBusiness(error: unknown, businessId: string | undefined): void {
  if (!(error instanceof Error) || !businessId) return;
  businessOfError.set(error, businessId);
  noteBusiness(error.cause, businessId);
}

function framesOf({ stack = '', message }: Error): string | undefined {
  return stack
    .replace(message, '')
    .match(/^ {4}at .*$/gm)
    ?.join('\n');
}

/** Errors of databases and HTTP clients carry rows and headers, so only these parts are logged. */
function describeError(error: unknown): LoggedError {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.name,
    message: maskPrivate(error.message),
    code: 'code' in error ? error.code : undefined,
    constraint: 'constraint' in error ? error.constraint : undefined,
    stack: framesOf(error),
    businessId: businessOfError.get(error),
    cause: error.cause ? describeError(error.cause) : undefined,
  };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: describeError } }, destination);
}
