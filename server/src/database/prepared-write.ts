// Most writes are of one row, with plain values. Those are prepared, once for each set of columns.
import { isExpression, sql, type Compilable, type RawBuilder } from 'kysely';
import { prepared, type Param, type Prepared } from './prepared.ts';
import type { Db } from './tables.ts';
import type { Tx } from './tx.ts';

/** A PATCH can name any set of its fields, and every connection would keep a plan for each. */
const MOST_KEPT = 20;
/** No column can have this name. */
const KEY = 'the key';

type Values = Record<string, unknown>;

export type Write<Row> = Compilable<Row> & { execute(): Promise<Row[]> };

/** False if any of them is SQL, or a function that builds some. */
function arePlain(values: object): values is Values {
  return !Object.values(values).some((value) => typeof value === 'function' || isExpression(value));
}

function preparedByColumns<Row>(
  build: (db: Db, values: object, param: Param<Values>) => Compilable<Row>,
): (tx: Tx, values: Values, key?: string) => Promise<Row[]> {
  const kept = new Map<string, Prepared<Values, Row>>();

  function prepare(columns: string[]): Prepared<Values, Row> {
    const keepsPlan = kept.size < MOST_KEPT;
    const statement = prepared<Values, Row>(
      (db, param) =>
        build(db, Object.fromEntries(columns.map((column) => [column, param(column)])), param),
      { keepsPlan },
    );
    if (keepsPlan) kept.set(columns.join(), statement);
    return statement;
  }

  return (tx, values, key) => {
    const columns = Object.keys(values).filter((column) => values[column] !== undefined);
    return (kept.get(columns.join()) ?? prepare(columns))(tx, { [KEY]: key, ...values });
  };
}

export function preparedInsert<Row>(
  build: (db: Db, rows: object) => Write<Row>,
): (tx: Tx, rows: object[]) => Promise<Row[]> {
  const insertOne = preparedByColumns(build);
  return async (tx, rows) => {
    const [first] = rows;
    if (!first) return [];
    return rows.length === 1 && arePlain(first)
      ? insertOne(tx, first)
      : build(tx.db, rows).execute();
  };
}

/** Changes the rows that have one of the given keys in `column`. */
export function preparedUpdate<Row>(
  column: string,
  build: (db: Db, changes: object, where: RawBuilder<boolean>) => Write<Row>,
): (tx: Tx, keys: string[], changes: object) => Promise<Row[]> {
  const updateOne = preparedByColumns((db, changes, param) =>
    build(db, changes, sql`${sql.ref(column)} = ${param(KEY)}`),
  );
  return async (tx, keys, changes) => {
    if (keys.length === 0) return [];
    if (keys.length === 1 && arePlain(changes)) return updateOne(tx, changes, keys[0]);
    return build(tx.db, changes, sql`${sql.ref(column)} = any(${keys})`).execute();
  };
}
