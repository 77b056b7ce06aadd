import type { Compilable, RawBuilder } from 'kysely';
import { prepared, type Connected, type Param, type Prepared } from './prepared.ts';
import type { Db } from './tables.ts';

/** A PATCH can name any set of its fields, and every connection would keep a plan for each. */
const MOST_KEPT = 20;

type Values = Record<string, unknown>;

type Build<Params, Row> = (
  db: Db,
  values: Record<string, RawBuilder<unknown>>,
  param: Param<Params>,
) => Compilable<Row>;

/** An insert or an update that is prepared once for each set of columns that it is given. */
export function preparedWrite<Params extends Values, Row>(
  name: string,
  build: Build<Params, Row>,
): (on: Connected, values: Values, params: Params) => Promise<Row[]> {
  const kept = new Map<string, Prepared<Values & Params, Row>>();

  function prepare(columns: string[]): Prepared<Values & Params, Row> {
    const keptName = kept.size < MOST_KEPT ? `${name} ${kept.size}` : undefined;
    const statement = prepared<Values & Params, Row>(keptName, (db, param) =>
      build(db, Object.fromEntries(columns.map((column) => [column, param(column)])), param),
    );
    if (keptName) kept.set(columns.join(), statement);
    return statement;
  }

  // `params` are named unlike any column, since the two share one set of names.
  return (on, values, params) => {
    const columns = Object.keys(values).filter((column) => values[column] !== undefined);
    return (kept.get(columns.join()) ?? prepare(columns))(on, { ...values, ...params });
  };
}
