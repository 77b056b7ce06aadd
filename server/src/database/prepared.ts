import { setImmediate } from 'node:timers/promises';
import { sql, type Compilable, type RawBuilder } from 'kysely';
import type pg from 'pg';
import { createDb } from './connection.ts';
import { followsFailure } from './errors.ts';
import type { Db } from './tables.ts';

class Placeholder<Params> {
  constructor(readonly name: keyof Params) {}
}

type Param<Params> = <Name extends keyof Params>(name: Name) => RawBuilder<Params[Name]>;

const compilerOnly = createDb({
  connect: () => Promise.reject(new Error('This query builder only compiles')),
  end: () => Promise.resolve(),
});

/** Queries that are sent together fail together. The first one's error, say a deadlock, must win. */
async function failAfterCause(error: unknown): Promise<never> {
  if (followsFailure(error)) await setImmediate();
  throw error;
}

/** A transaction, or the owning login's pool. */
export interface Connected {
  client: Pick<pg.Pool, 'query'>;
}

/**
 * For the queries behind every request and every text: built once, and planned once per connection.
 * `name` must be unique.
 */
export function prepared<Params, Row>(
  name: string,
  build: (db: Db, param: Param<Params>) => Compilable<Row>,
): (on: Connected, params: Params) => Promise<Row[]> {
  const query = build(compilerOnly, (key) => sql`${new Placeholder<Params>(key)}`).compile();
  let fieldNames: string[] | undefined;

  return async ({ client }, params) => {
    const values = query.parameters.map((value) =>
      value instanceof Placeholder ? params[value.name as keyof Params] : value,
    );
    const result = await client
      .query<unknown[]>({
        name,
        text: query.sql,
        values,
        rowMode: 'array',
      })
      .catch(failAfterCause);
    const fields = (fieldNames ??= result.fields.map((column) =>
      column.name.replace(/_(.)/g, (_, letter: string) => letter.toUpperCase()),
    ));
    return result.rows.map((columns) => {
      const row: Record<string, unknown> = {};
      fields.forEach((field, index) => (row[field] = columns[index]));
      return row as Row;
    });
  };
}
