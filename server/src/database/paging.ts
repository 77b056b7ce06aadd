import {
  compareKeys,
  sortKey,
  type Entity,
  type ListOrder,
  type Page,
  type SortKey,
} from '@sbm/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import { invalid, type Refusal } from '../core/refusal.ts';
import { isBadValue } from './errors.ts';
import type { Tables } from './tables.ts';

const cursorShape = z.tuple([z.union([z.string(), z.number()]), z.guid()]);

interface List {
  order(filter: never): ListOrder;
  pageSize: number;
}

/** A list's input. Its filter can choose the order. */
interface Paging {
  cursor?: string | null;
  limit?: number;
}

export function badCursor(): Refusal {
  return invalid('This cursor does not belong to this list.', 'cursor');
}

function readCursor(cursor: string): SortKey {
  try {
    return cursorShape.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw badCursor();
  }
}

/** The rows that follow the cursor. Rows added or moved meanwhile never shift a later page. */
export async function readPage<Name extends keyof Tables, E extends Entity>(
  rows: SelectQueryBuilder<Tables, Name, E>,
  list: List,
  input: Paging,
  /** Members of the list that have no row. */
  besides: E[] = [],
): Promise<Page<E>> {
  const { cursor, limit = list.pageSize } = input;
  const order = list.order(input as never);
  const column = sql.ref(order.field);
  let query = rows
    .orderBy(column, order.direction)
    .orderBy(sql.ref('id'), order.direction)
    .limit(limit + 1);
  const after = cursor ? readCursor(cursor) : null;
  if (after) {
    const [value, id] = after;
    const follows = sql.raw(order.direction === 'asc' ? '>' : '<');
    query = query.where(sql<boolean>`(${column}, id) ${follows} (${value}, ${id})`);
  }

  const found = (await query.execute().catch((error: unknown) => {
    throw cursor && isBadValue(error) ? badCursor() : error;
  })) as E[];
  if (besides.length === 0) return toPage(found, order, limit);

  const place = (entity: E, key: SortKey): number =>
    compareKeys(order, sortKey(order, entity), key);
  const stored = new Set(found.map(({ id }) => id));
  const others = besides.filter(
    (entity) => !stored.has(entity.id) && (!after || place(entity, after) > 0),
  );
  const all = [...found, ...others].sort((a, b) => place(a, sortKey(order, b)));
  return toPage(all, order, limit);
}

function toPage<E extends Entity>(found: E[], order: ListOrder, limit: number): Page<E> {
  const items = found.slice(0, limit);
  const last = found.length > limit && items.at(-1);
  const key = last && JSON.stringify(sortKey(order, last));
  return { items, nextCursor: key ? Buffer.from(key).toString('base64url') : null };
}
