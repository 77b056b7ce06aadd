import {
  DONE_AT_HEADER,
  IDEMPOTENCY_KEY_HEADER,
  refusalShape,
  routes,
  SECOND,
  toRequest,
  type RefusalBody,
  type RouteName,
  type RouteOutput,
  type RouteRequest,
} from '@sbm/contract';
import ky from 'ky';
import type { LocalFile, UploadOptions } from '../device/file-types';
import { withDeadline } from './pacing';
import type { SyncParts } from './parts';

const TIMEOUT = 20 * SECOND;

export interface Failure extends RefusalBody {
  /** Missing when the server gave no answer. */
  status?: number;
}

export const NO_ANSWER: Failure = {
  code: 'no_answer',
  message: 'No connection. Check your signal and try again.',
};

export const NOT_SAVED: Failure = {
  code: 'not_saved',
  message: 'This could not be saved on your device. Free some space and try again.',
};

export const SIGNED_OUT: Failure = { code: 'signed_out', message: 'Sign in to continue.' };

/** Its message is fit to show. */
export class SyncError extends Error {
  readonly failure: Failure;
  readonly code: string;
  readonly field: Failure['field'];
  readonly current: Failure['current'];

  constructor(failure: Failure) {
    super(failure.message);
    this.failure = failure;
    this.code = failure.code;
    this.field = failure.field;
    this.current = failure.current;
  }
}

export function notSaved(): never {
  throw new SyncError(NOT_SAVED);
}

export function failureOf(error: unknown): Failure {
  return error instanceof SyncError ? error.failure : NO_ANSWER;
}

/** True when the server said no. After any other failure, a write may or may not have happened. */
export function isRefusal({ status, code }: Failure): boolean {
  // Waiting for a provider to come back would hold up every text behind this write.
  if (code === 'payments_unavailable') return true;
  return status !== undefined && status < 500 && ![401, 408, 429].includes(status);
}

export interface OutgoingRequest extends RouteRequest {
  headers: Record<string, string>;
}

/** Carries a request to the server, and brings back the answer's status and parsed body. */
export type Transport = (request: OutgoingRequest) => Promise<{ status: number; body: unknown }>;

export function asUpload(
  post: SyncParts['postFile'],
  file: LocalFile,
  options: UploadOptions,
): Transport {
  return async (request) => {
    const { status, body } = await post(file, { ...request, ...options });
    return { status, body: JSON.parse(body) as unknown };
  };
}

export function authorization(token: string | undefined): Record<string, string> {
  return token ? { authorization: `Bearer ${token}` } : {};
}

export type Send = <Name extends RouteName>(
  name: Name,
  input: object,
  options?: { key?: string; doneAt?: string; transport?: Transport },
) => Promise<RouteOutput<Name>>;

/** A sender keeps one token for life, so nothing of one member's can leave under another's name. */
export function createSender(parts: Pick<SyncParts, 'apiUrl' | 'fetch'>, token?: string): Send {
  const asJson: Transport = async ({ url, ...request }) => {
    const response = await ky(url, {
      ...request,
      fetch: parts.fetch,
      retry: 0,
      timeout: TIMEOUT,
      throwHttpErrors: false,
    });
    // ky's time-out ends at the headers, and a signal can die in the middle of the body.
    return { status: response.status, body: await withDeadline(TIMEOUT, response.json()) };
  };

  return async (name, input, { key, doneAt, transport = asJson } = {}) => {
    const request = toRequest(routes[name], input);
    try {
      const { status, body } = await transport({
        ...request,
        url: parts.apiUrl + request.url,
        headers: {
          ...authorization(token),
          ...(key && { [IDEMPOTENCY_KEY_HEADER]: key }),
          ...(doneAt && { [DONE_AT_HEADER]: doneAt }),
        },
      });
      if (status < 300 && typeof body === 'object') return body as RouteOutput<typeof name>;
      // What a proxy or a hotel's Wi-Fi page says does not parse, and so counts as no answer.
      throw new SyncError({ ...refusalShape.parse(body), status });
    } catch (error) {
      throw new SyncError(failureOf(error));
    }
  };
}
