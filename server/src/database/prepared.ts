import { setImmediate } from 'node:timers/promises';
import { sql, type Compilable, type RawBuilder } from 'kysely';
import type pg from 'pg';
import { createDb } from './connection.ts';
import { followsFailure } from './errors.ts';
import type { Db } from './tables.ts';

export type Param<Params> = <Name extends keyof Params>(name: Name) => RawBuilder<Params[Name]>;

const compilerOnly = createDb({
  connect: () => Promise.reject(new Error('This query builder only compiles')),
  end: () => Promise.resolve(),
});

/** Queries that are sent together fail together. The first one's error, say a deadlock, must win. */
async function failAfterCause(error: Error): Promise<never> {
  if (followsFailure(error)) await setImmediate();
  throw error;
}

function toCamelCase(name: string): string {
  return name.replace(/_(.)/g, (_, letter: string) => letter.toUpperCase());
}

/** A transaction, or the owning login's pool. */
export interface Connected {
  client: Pick<pg.Pool, 'query'>;
}

export type Prepared<Params, Row> = (on: Connected, params: Params) => Promise<Row[]>;

type Build<Params, Row> = (db: Db, param: Param<Params>) => Compilable<Row> | RawBuilder<Row>;

/**
 * For the queries behind every request and every text: built once, and planned once per connection.
 * It is sent as it is called, so those of one tick share a round trip. `name` must be unique.
 * Without one, the database keeps no plan.
 */
export function prepared<Params, Row>(
  name: string | undefined,
  build: Build<Params, Row>,
): Prepared<Params, Row> {
  const names: (keyof Params)[] = [];
  const param: Param<Params> = (key) => {
    if (!names.includes(key)) names.push(key);
    return sql.raw(`$${names.indexOf(key) + 1}`);
  };
  const { sql: text, parameters } = build(compilerOnly, param).compile(compilerOnly);
  if (parameters.length > 0)
    throw new Error(`"${name}" has a value that is no parameter or literal`);
  // The driver copies a query's own properties, slowly, on every call. Inherited ones cost nothing.
  const statement = Object.create({ name, text, rowMode: 'array' }) as pg.QueryArrayConfig;
  let fields: string[] | undefined;

  function toRows(result: pg.QueryArrayResult<unknown[]>): Row[] {
    const keys = (fields ??= result.fields.map((column) => toCamelCase(column.name)));
    return result.rows.map((columns) => {
      const row: Record<string, unknown> = {};
      keys.forEach((field, index) => (row[field] = columns[index]));
      return row as Row;
    });
  }

  return ({ client }, params) => {
    const values = names.map((key) => params[key]);
    return client.query<unknown[]>(statement, values).then(toRows, failAfterCause);
  };
}
