// Answers any route of the contract from the samples, and checks both sides against its shapes.
import { hasBody, pathParameters, routes, type Route, type RouteName } from '@sbm/contract';
import { answers, entities, SESSION_TOKEN, type Answers } from './samples';

const table = Object.entries(routes) as [RouteName, Route][];

function findRoute(method: string, path: string): [RouteName, Route, Record<string, string>] {
  for (const [name, route] of table) {
    const match = new RegExp(`^${route.path.replace(/:(\w+)/g, '(?<$1>[\\da-f-]{36})')}$`).exec(
      path,
    );
    if (match && route.method === method) return [name, route, { ...match.groups }];
  }
  throw new Error('The contract has no such route.');
}

function sampleAnswer(route: Route, input: Record<string, unknown>): unknown {
  if (!route.kind) return {};
  const items = entities[route.kind.name];
  if (!items) throw new Error(`Add a sample ${route.kind.name} to samples.ts.`);
  if ('order' in route) return { items, nextCursor: null };
  const ids = pathParameters(route).map((name) => input[name]);
  return items.find(({ id }) => ids.includes(id)) ?? items[0];
}

async function answer(request: Request): Promise<Response> {
  const { pathname, searchParams } = new URL(request.url);
  const [name, route, parameters] = findRoute(request.method, pathname);
  if (
    route.access !== 'public' &&
    request.headers.get('authorization') !== `Bearer ${SESSION_TOKEN}`
  ) {
    throw new Error('The session token is missing.');
  }
  const rest = hasBody(route)
    ? ((await request.json()) as object)
    : Object.fromEntries(searchParams);
  const input = route.input.parse({ ...rest, ...parameters });
  api.calls.push({ name, input });
  const status = api.refusals[name];
  const body = status
    ? { code: 'refused', message: 'Refused.' }
    : route.output.parse(api.answers[name] ?? sampleAnswer(route, input));
  return new Response(JSON.stringify(body), { status });
}

export const api = {
  /** A test may replace any of these. */
  answers: {} as Answers,
  /** The routes to refuse, and with which status. */
  refusals: {} as Partial<Record<RouteName, number>>,
  calls: [] as { name: RouteName; input: object }[],
  /** The requests that could not be answered, and why. */
  faults: [] as string[],
  reset: (): void =>
    void Object.assign(api, { answers: { ...answers }, refusals: {}, calls: [], faults: [] }),
  fetch: async (request: Request): Promise<Response> => {
    try {
      return await answer(request);
    } catch (error) {
      api.faults.push(`${request.method} ${request.url}: ${String(error)}`);
      throw error;
    }
  },
};
