import { sql, type RawBuilder } from 'kysely';

/**
 * These columns as one value, in the form that a row would have. The driver spends longer on each
 * column of an answer than on a whole object, and several such values can share one query.
 */
export function asJson<Row>(columns: readonly string[]): RawBuilder<Row> {
  const pairs = columns.map((column) => sql`${sql.lit(column)}, as_shown(${sql.ref(column)})`);
  return sql`json_build_object(${sql.join(pairs)})`;
}

export function allAsJson<Row>(columns: readonly string[], orderBy?: string): RawBuilder<Row[]> {
  const order = orderBy ? sql`order by ${sql.ref(orderBy)}` : sql``;
  return sql`coalesce(json_agg(${asJson(columns)} ${order}), '[]')`;
}
