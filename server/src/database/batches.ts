import type { InBusiness, Tx } from './tx.ts';

/** Sorts before every id. */
export const NO_ID = '00000000-0000-0000-0000-000000000000';

/** One short transaction for each batch, so that a slow download holds no connection. */
export async function* readInBatches<Row>(
  inBusiness: InBusiness,
  readAfter: (tx: Tx, last: Row | undefined) => Promise<Row[]>,
): AsyncGenerator<Row> {
  let last: Row | undefined;
  do {
    const rows = await inBusiness((tx) => readAfter(tx, last));
    yield* rows;
    last = rows.at(-1);
  } while (last);
}

interface ByIdQuery<Row> {
  where(column: 'id', is: '>' | '>=', id: string): ByIdQuery<Row>;
  orderBy(column: 'id'): ByIdQuery<Row>;
  limit(count: number): ByIdQuery<Row>;
  execute(): Promise<Row[]>;
}

export function readById<Row extends { id: string }>(
  inBusiness: InBusiness,
  select: (tx: Tx) => { execute(): Promise<Row[]> },
  batchSize = 1000,
): AsyncGenerator<Row> {
  return readInBatches<Row>(inBusiness, (tx, last) =>
    (select(tx) as ByIdQuery<Row>)
      .where('id', last ? '>' : '>=', last?.id ?? NO_ID)
      .orderBy('id')
      .limit(batchSize)
      .execute(),
  );
}
