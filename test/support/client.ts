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

/** Calls the API over HTTP, as one person. */
export class Client {
  constructor(
    readonly url: string,
    readonly token?: string,
  ) {}

  async request<Body>(
    method: string,
    path: string,
    json?: unknown,
    headers?: HeaderValues,
  ): Promise<Answer<Body>> {
    const response = await fetch(this.url + path, {
      method,
      body: JSON.stringify(json),
      headers: {
        ...(json !== undefined && { 'content-type': 'application/json' }),
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...headers,
      },
    });
    return { status: response.status, body: (await response.json()) as Body };
  }

  /** For a call that may be refused. */
  attempt<Name extends RouteName>(
    name: Name,
    input?: RouteInput<Name>,
    headers?: HeaderValues,
  ): Promise<Answer<RouteOutput<Name> & RefusalBody>> {
    const { method, url, json } = toRequest(routes[name], input ?? {});
    return this.request(method, url, json, headers);
  }

  async call<Name extends RouteName>(
    name: Name,
    input?: RouteInput<Name>,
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
