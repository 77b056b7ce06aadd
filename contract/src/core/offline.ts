import * as z from 'zod';
import { namedFields, type Entity, type Kind } from './entity.ts';

export interface WriteContext {
  /** The write's idempotency key, which is also the id of what it creates. */
  id: string;
  member: { id: string; businessId: string; name: string };
  /** When the member really made it. */
  doneAt: string;
}

/** What a waiting write does to one entity on screen. */
export interface Change {
  kind: Kind;
  id: string;
  next(current: Entity | undefined): Entity | undefined;
}

/** Shows a new entity until the server's copy arrives. */
export function create<E extends Entity>(kind: Kind<E>, entity: Omit<E, 'version'>): Change {
  return { kind, id: entity.id, next: (current) => current ?? { ...entity, version: 0 } };
}

export function patch<E extends Entity>(
  kind: Kind<E>,
  id: string,
  changes: (current: E) => Partial<E>,
): Change {
  return {
    kind,
    id,
    next: (current) => current && { ...current, ...namedFields(changes(current as E)) },
  };
}

/**
 * The values that the member was looking at when they decided. If one has since changed to
 * anything but what the write asks for, the write is refused as stale.
 */
export function seen<E extends Entity>(
  kind: Kind<E>,
): z.ZodOptional<z.ZodType<Partial<E>, Partial<E>>> {
  const fields = z.partialRecord(z.enum(kind.fields), z.unknown());
  return (fields as z.ZodType as z.ZodType<Partial<E>, Partial<E>>).optional();
}
