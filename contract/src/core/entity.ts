import * as z from 'zod';

export interface Entity {
  id: string;
  /** Grows with every change. Wherever two copies meet, the higher version wins. */
  version: number;
}

export interface EntityEvents {
  created: string;
  updated: string;
  deleted: string;
}

/** A kind of thing that the server stores, announces in events, and the app keeps in its store. */
export interface Kind<E extends Entity = Entity> {
  name: string;
  /** What a message calls it. */
  noun: string;
  shape: z.ZodType<E>;
  fields: string[];
  events: EntityEvents;
  /** The event of a large one carries only its id and version, and the app reads it anew. */
  mayBeLarge?: boolean;
  /** When the parent is deleted these go with it, without events of their own. */
  parent?: { kind: Kind; field: string };
}

export type EntityOf<K> = K extends Kind<infer E> ? E : never;

export function defineKind<Shape extends z.ZodRawShape>(
  name: string,
  fields: Shape,
  options: {
    noun?: string;
    mayBeLarge?: boolean;
    events?: Partial<EntityEvents>;
    parent?: { kind: Kind; field: keyof Shape & string };
  } = {},
): Kind<Entity & z.output<z.ZodObject<Shape>>> {
  const shape: z.ZodObject = z.object({ id: z.guid(), version: z.int(), ...fields });
  return {
    name,
    noun: options.noun ?? name.replace(/-/g, ' '),
    shape: shape as z.ZodType as z.ZodType<Entity & z.output<z.ZodObject<Shape>>>,
    fields: Object.keys(shape.shape),
    events: {
      created: `${name}.updated`,
      updated: `${name}.updated`,
      deleted: `${name}.deleted`,
      ...options.events,
    },
    mayBeLarge: options.mayBeLarge,
    parent: options.parent,
  };
}

/** The entity alone, without what an answer or a row holds beside it. */
export function entityOnly<E extends Entity>(kind: Kind<E>, holder: E): E {
  return Object.fromEntries(
    kind.fields.map((name) => [name, holder[name as keyof E]]),
  ) as object as E;
}

/** The fields that a PATCH names. */
export function namedFields<Fields extends object>(fields: Fields): Fields {
  return Object.fromEntries(
    Object.entries(fields).filter(([, value]) => value !== undefined),
  ) as Fields;
}
