import * as z from 'zod';
import type { Entity, Kind } from './entity.ts';
import type { Change, WriteContext } from './offline.ts';
import { toStorable } from './text.ts';

/** Who may call: anyone, someone signed in (with or without a business), a member, an owner. */
export type Access = 'public' | 'user' | 'member' | 'owner';

export interface Route<Input extends z.ZodObject = z.ZodObject, Output = unknown> {
  summary: string;
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  /** A `:name` is filled from the input. The rest of the input is the query or the JSON body. */
  path: string;
  access: Access;
  input: Input;
  output: z.ZodType<Output>;
  /** Set when the answer is an entity, or a page of them, which the app puts in its store. */
  kind?: Kind;
  /** For counts, searches and previews: the kinds whose events outdate the answer. */
  outdatedBy?: Kind[];
  /** For a POST that is harmless to repeat, such as a preview: no key or answer is recorded. */
  keyless?: true;
  /** The answer never changes, so the device that asked may keep it. */
  immutable?: true;
  /** The body is a multipart `file`, and so the input is the query. */
  upload?: { maxBytes: number };
  /** Makes the write one for the outbox. Applying it over its own result must change nothing. */
  apply?(input: z.output<Input>, context: WriteContext): Change[];
}

export function defineRoute<Input extends z.ZodObject, Output, const A extends Access>(
  route: Route<Input, Output> & { access: A },
): Route<Input, Output> & { access: A } {
  return route;
}

export function defineUpload<Input extends z.ZodObject, Output, const A extends Access>(
  route: Omit<Route<Input, Output>, 'method'> & { access: A; upload: object },
): Route<Input, Output> & { access: A; upload: object } {
  return { ...route, method: 'POST' };
}

export function fileTooLarge(maxBytes: number): string {
  return `A file can be at most ${Math.round(maxBytes / 2 ** 20)} MB.`;
}

export function answersWith<E extends Entity>(kind: Kind<E>): { kind: Kind; output: z.ZodType<E> } {
  return { kind, output: kind.shape };
}

/** The entity, and beside it fields that no event carries and the store does not keep. */
export function answersWithMore<E extends Entity, More extends z.ZodRawShape>(
  kind: Kind<E>,
  more: More,
): { kind: Kind; output: z.ZodType<E & z.output<z.ZodObject<More>>> } {
  const output: z.ZodType = (kind.shape as z.ZodType as z.ZodObject).extend(more);
  return { kind, output: output as z.ZodType<E & z.output<z.ZodObject<More>>> };
}

export const nothing = z.object({});

export interface FileAnswer {
  contentType: string;
  /** Makes it a download. */
  fileName?: string;
  body: Uint8Array | AsyncIterable<Uint8Array | string>;
}

/** The output of a route that answers with a file instead of JSON. */
export const fileAnswer = z.custom<FileAnswer>();

export const IDEMPOTENCY_KEY_HEADER = 'idempotency-key';
/** When a write that waited in the outbox was really made. */
export const DONE_AT_HEADER = 'done-at';

export function pathParameters(route: Route): string[] {
  return route.path.match(/:\w+/g)?.map((parameter) => parameter.slice(1)) ?? [];
}

/** True when the input travels as JSON. */
export function hasBody(route: Route): boolean {
  return (route.method === 'POST' || route.method === 'PATCH') && !route.upload;
}

export interface RouteRequest {
  method: Route['method'];
  /** The path with its query. */
  url: string;
  json?: Record<string, unknown>;
}

export function toRequest(route: Route, input: object): RouteRequest {
  const rest: Record<string, unknown> = { ...input };
  let url = route.path;
  for (const name of pathParameters(route)) {
    url = url.replace(`:${name}`, encodeURIComponent(toStorable(String(rest[name]))));
    delete rest[name];
  }
  if (hasBody(route)) return { method: route.method, url, json: rest };

  const query = new URLSearchParams(
    Object.entries(rest)
      .filter(([, value]) => value !== undefined && value !== null)
      .map(([name, value]): [string, string] => [name, String(value)]),
  ).toString();
  return { method: route.method, url: query ? `${url}?${query}` : url };
}
