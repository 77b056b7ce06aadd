import {
  routes,
  toRequest,
  type RefusalBody,
  type RouteInput,
  type RouteName,
  type RouteOutput,
} from '@sbm/contract';

export interface Answer<Body> {
  status: number;
  body: Body;
}

type HeaderValues = Record<string, string>;

type FileContent = string | Uint8Array<ArrayBuffer>;

/** A route that takes an upload gets it as `file`. */
type Input<Name extends RouteName> = RouteInput<Name> & { file?: FileContent };

function formWith(file: FileContent): FormData {
  const form = new FormData();
  form.set('file', new Blob([file]), 'upload');
  return form;
}

/** Calls the API over HTTP, as one person. */
export class Client {
  constructor(
    readonly url: string,
    readonly token?: string,
  ) {}

  async request<Body>(
    method: string,
    path: string,
    body?: unknown,
    headers?: HeaderValues,
  ): Promise<Answer<Body>> {
    const isForm = body instanceof FormData;
    const response = await fetch(this.url + path, {
      method,
      body: isForm ? body : JSON.stringify(body),
      headers: {
        ...(body !== undefined && !isForm && { 'content-type': 'application/json' }),
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...headers,
      },
    });
    const contentType = response.headers.get('content-type') ?? '';
    const answer: unknown = contentType.includes('json')
      ? await response.json()
      : { contentType, body: Buffer.from(await response.arrayBuffer()) };
    return { status: response.status, body: answer as Body };
  }

  /** For a call that may be refused. */
  attempt<Name extends RouteName>(
    name: Name,
    input?: Input<Name>,
    headers?: HeaderValues,
  ): Promise<Answer<RouteOutput<Name> & RefusalBody>> {
    const { file, ...fields } = input ?? {};
    const { method, url, json } = toRequest(routes[name], fields);
    return this.request(method, url, file === undefined ? json : formWith(file), headers);
  }

  async call<Name extends RouteName>(
    name: Name,
    input?: Input<Name>,
    headers?: HeaderValues,
  ): Promise<RouteOutput<Name>> {
    return succeeded(name, await this.attempt(name, input, headers));
  }

  /** Calls a route under `/dev`: a GET, or a POST if there is a body. */
  async dev<Body>(path: string, json?: object): Promise<Body> {
    return succeeded(path, await this.request<Body>(json ? 'POST' : 'GET', `/dev${path}`, json));
  }
}

function succeeded<Body>(what: string, { status, body }: Answer<Body>): Body {
  if (status !== 200) throw new Error(`${what} answered ${status}: ${JSON.stringify(body)}`);
  return body;
}
