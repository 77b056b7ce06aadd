import { sql, type Compilable, type RawBuilder } from 'kysely';
import { createDb } from './connection.ts';
import type { Line } from './line.ts';
import { keptStatement, type Answer } from './packet.ts';
import type { Db } from './tables.ts';

export type Param<Params> = <Name extends keyof Params>(name: Name) => RawBuilder<Params[Name]>;

export type Prepared<Params, Row> = (line: Line, params: Params) => Promise<Row[]>;

type Build<Params, Row> = (db: Db, param: Param<Params>) => Compilable<Row> | RawBuilder<Row>;

const compilerOnly = createDb({
  connect: () => Promise.reject(new Error('This query builder only compiles')),
  end: () => Promise.resolve(),
});

/** The driver's own stack ends at the socket, and names no caller. */
function rethrowFromHere(error: Error): never {
  Error.captureStackTrace(error);
  throw error;
}

/**
 * For the queries behind every request and every text: built once, and planned once per connection.
 * It is asked as it is called, so those of one tick share a round trip.
 */
export function prepared<Params, Row>(
  build: Build<Params, Row>,
  { keepsPlan = true } = {},
): Prepared<Params, Row> {
  const names: (keyof Params)[] = [];
  const param: Param<Params> = (key) => {
    if (!names.includes(key)) names.push(key);
    return sql.raw(`$${names.indexOf(key) + 1}`);
  };
  const { sql: text, parameters } = build(compilerOnly, param).compile(compilerOnly);
  if (parameters.length > 0) throw new Error(`A value is no parameter or literal in: ${text}`);
  const statement = keepsPlan ? keptStatement(text) : { text };
  const rowsOf = ({ rows }: Answer): Row[] => rows as Row[];

  return (line, params) => {
    const values = names.map((key) => params[key]);
    return line.ask(statement, values).then(rowsOf, rethrowFromHere);
  };
}

/** An array parameter whose length the planner cannot see, or it would plan anew for each length. */
export function listOf(param: RawBuilder<unknown[]>, type: string): RawBuilder<unknown[]> {
  return sql`(select ${param}::${sql.raw(type)}[])`;
}
