import { sortKey, type Entity, type ListOrder, type Page, type SortKey } from '@sbm/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import { invalid, type Refusal } from '../core/refusal.ts';
import { isBadValue } from './errors.ts';
import type { Tables } from './tables.ts';

const cursorShape = z.tuple([z.union([z.string(), z.number()]), z.guid()]);

function badCursor(): Refusal {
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
  order: ListOrder,
  { cursor, limit }: { cursor?: string; limit: number },
): Promise<Page<E>> {
  const column = sql.ref(order.field);
  let query = rows
    .orderBy(column, order.direction)
    .orderBy(sql.ref('id'), order.direction)
    .limit(limit + 1);
  if (cursor) {
    const [value, id] = readCursor(cursor);
    const follows = sql.raw(order.direction === 'asc' ? '>' : '<');
    query = query.where(sql<boolean>`(${column}, id) ${follows} (${value}, ${id})`);
  }

  const found = (await query.execute().catch((error: unknown) => {
    throw cursor && isBadValue(error) ? badCursor() : error;
  })) as E[];
  const items = found.slice(0, limit);
  const last = found.length > limit && items.at(-1);
  return {
    items,
    nextCursor: last
      ? Buffer.from(JSON.stringify(sortKey(order, last))).toString('base64url')
      : null,
  };
}
