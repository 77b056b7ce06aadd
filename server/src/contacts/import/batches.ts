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

/** Works on one batch while the database is busy with the one before. Results keep their order. */
export async function* twoBatchesAtATime<Item, Result>(
  items: Iterable<Item>,
  work: (batch: Item[]) => Promise<Result>,
): AsyncGenerator<Result> {
  // Only the first fault tells why: after it, the transaction refuses everything.
  const faults: unknown[] = [];
  let earlier: Promise<Result | void> = Promise.resolve();
  for await (const batch of inBatches(items)) {
    const later = work(batch).catch((fault: unknown) => void faults.push(fault));
    const result = await earlier;
    earlier = later;
    if (faults.length > 0) break;
    if (result) yield result;
  }
  const last = await earlier;
  if (faults.length > 0) throw faults[0];
  if (last) yield last;
}
