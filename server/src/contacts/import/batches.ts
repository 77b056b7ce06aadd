import { setImmediate as nextTurn } from 'node:timers/promises';

const BATCH_SIZE = 500;

/** Hands out long work in pieces, between which the server answers other requests. */
export async function* inBatches<Item>(items: Iterable<Item>): AsyncGenerator<Item[]> {
  let batch: Item[] = [];
  for (const item of items) {
    if (batch.push(item) < BATCH_SIZE) continue;
    yield batch;
    batch = [];
    await nextTurn();
  }
  if (batch.length > 0) yield batch;
}
