import type { Entity, Kind, Route } from '@sbm/contract';
import { Refusal } from '../core/refusal.ts';
import { sha256 } from '../core/secrets.ts';
import type { Tx } from '../database/tx.ts';

export type GetEntity = (tx: Tx, kind: Kind, id: string) => Promise<Entity>;

export interface KeyedWrite {
  key: string;
  route: Route;
  input: object;
}

// Short enough that nothing about the input can be worked out from it.
function fingerprintOf({ route, input }: KeyedWrite): string {
  return sha256(JSON.stringify([route.method, route.path, input])).slice(0, 6);
}

/** A key outlives what it made, so of an entity it keeps only the id. */
function withoutContent({ kind }: Route, answer: object): object {
  return Object.fromEntries(
    Object.entries(answer).filter(([field]) => field === 'id' || !kind?.fields.includes(field)),
  );
}

/** Runs a write whose key the transaction took, or answers as the first run did, with the entity as it is now. */
export async function runOnce(
  tx: Tx,
  write: KeyedWrite,
  run: () => Promise<object>,
  getEntity: GetEntity,
): Promise<object> {
  const fingerprint = fingerprintOf(write);
  if (!tx.isRepeat) {
    const answer = await run();
    await tx.db
      .updateTable('writeKeys')
      .set({ fingerprint, answer: withoutContent(write.route, answer) })
      .where('key', '=', write.key)
      .execute();
    return answer;
  }

  const first = await tx.db
    .selectFrom('writeKeys')
    .select(['fingerprint', 'answer'])
    .where('key', '=', write.key)
    .executeTakeFirstOrThrow();
  if (first.fingerprint !== fingerprint) {
    throw new Refusal(409, 'key_reused', 'This id or key was already used for something else.');
  }
  const { kind } = write.route;
  return { ...first.answer, ...(kind && (await getEntity(tx, kind, (first.answer as Entity).id))) };
}
