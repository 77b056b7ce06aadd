import {
  compareKeys,
  pathParameters,
  routes,
  sortKey,
  type Entity,
  type ListRoute,
  type Route,
  type RouteName,
  type SortKey,
} from '@sbm/contract';

/** A list, or one entity, that a screen shows. */
export interface Read {
  /** The same for every way of writing the same input. */
  key: string;
  name: RouteName;
  input: Record<string, unknown>;
}

export function toRead(name: RouteName, given: object): Read {
  const input = Object.fromEntries(
    Object.entries(given)
      .filter(([, value]) => value !== undefined && value !== '')
      .sort(([a], [b]) => (a < b ? -1 : 1)),
  );
  return { key: JSON.stringify([name, input]), name, input };
}

export function readOfKey(key: string): Read {
  const [name, input] = JSON.parse(key) as [RouteName, Read['input']];
  return { key, name, input };
}

export function routeOf(name: RouteName): Route {
  return routes[name];
}

export function listOf(read: Read): ListRoute {
  return routeOf(read.name) as ListRoute;
}

export function isList(read: Read): boolean {
  return 'order' in routeOf(read.name);
}

export function isSearch(read: Read): boolean {
  return 'q' in read.input;
}

/** The id at the end of a path such as `/api/contacts/:contactId`. */
export function idInPath({ name, input }: Read): string | undefined {
  const parameter = pathParameters(routeOf(name)).at(-1);
  return parameter && String(input[parameter]);
}

/** Whose list it is, and how far it is loaded. */
export interface Reach {
  memberId: string;
  boundary: SortKey | null;
}

/** The rows that belong to a list, in its order, up to and including the boundary. */
export function rowsOfList(
  read: Read,
  rows: Entity[],
  { memberId, boundary }: Reach,
  keyOf = sortKey,
): Entity[] {
  const list = listOf(read);
  const order = list.order(read.input);
  return rows
    .filter((row) => list.matches(row, read.input, memberId))
    .map((row) => ({ row, key: keyOf(order, row) }))
    .filter(({ key }) => !boundary || compareKeys(order, key, boundary) <= 0)
    .sort((a, b) => compareKeys(order, a.key, b.key))
    .map(({ row }) => row);
}
