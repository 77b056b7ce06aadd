import { isDeepStrictEqual } from 'node:util';
import type { Entity, Kind } from '@sbm/contract';
import { current, Refusal } from './refusal.ts';

/** Keeps a write that waited on a phone from undoing what was decided since. */
export function refuseIfStale<E extends Entity>(
  kind: Kind<E>,
  entity: E,
  { seen = {}, changes }: { seen?: Partial<E>; changes: Partial<E> },
): void {
  const changedSince = (Object.keys(seen) as (keyof E)[]).some(
    (name) =>
      !isDeepStrictEqual(entity[name], seen[name]) &&
      !isDeepStrictEqual(entity[name], changes[name]),
  );
  if (!changedSince) return;
  const message = `This ${kind.noun} changed in the meantime, so your change was not made.`;
  throw new Refusal(409, 'stale', message, current(kind, entity));
}
