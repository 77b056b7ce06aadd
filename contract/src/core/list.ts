import * as z from 'zod';
import type { Entity, Kind } from './entity.ts';
import type { Route } from './route.ts';

const BAD_LIMIT = 'A page holds from 1 to 200 items.';

export const paging = {
  cursor: z.string().max(4000).optional(),
  limit: z.coerce
    .number<number>(BAD_LIMIT)
    .int(BAD_LIMIT)
    .min(1, BAD_LIMIT)
    .max(200, BAD_LIMIT)
    .optional(),
};

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item>(item: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

/** A list's order. The id breaks ties, in the same direction. */
export interface ListOrder {
  field: string;
  direction: 'asc' | 'desc';
}

/** A route that pages through entities, with the rules by which the app keeps its copy current. */
export interface ListRoute<
  Filter extends z.ZodRawShape = z.ZodRawShape,
  E extends Entity = Entity,
> extends Route<z.ZodObject<Filter & typeof paging>, Page<E>> {
  access: 'member';
  kind: Kind<E>;
  order(filter: z.input<z.ZodObject<Filter>>): ListOrder;
  /** How many a page holds when no `limit` is given. */
  pageSize: number;
  matches(entity: E, filter: z.input<z.ZodObject<Filter>>, memberId: string): boolean;
}

export function defineList<Filter extends z.ZodRawShape, E extends Entity>({
  filter,
  order,
  ...list
}: {
  summary: string;
  path: string;
  kind: Kind<E>;
  filter: Filter;
  order: (ListOrder & { field: keyof E }) | ListRoute<Filter, E>['order'];
  pageSize?: number;
  matches?: ListRoute<Filter, E>['matches'];
}): ListRoute<Filter, E> {
  return {
    method: 'GET',
    access: 'member',
    input: z.object({ ...filter, ...paging }),
    output: pageOf(list.kind.shape),
    outdatedBy: [list.kind],
    matches: () => true,
    order: typeof order === 'function' ? order : () => order,
    pageSize: 50,
    ...list,
  };
}

/** An entity's place in a list. */
export type SortKey = [value: string | number, id: string];

export function sortKey(order: ListOrder, entity: Entity): SortKey {
  return [entity[order.field as keyof Entity], entity.id];
}

/** Negative when `a` stands before `b` in the list. */
export function compareKeys(order: ListOrder, a: SortKey, b: SortKey): number {
  const part = a[0] === b[0] ? 1 : 0;
  if (a[part] === b[part]) return 0;
  return a[part] < b[part] === (order.direction === 'asc') ? -1 : 1;
}
