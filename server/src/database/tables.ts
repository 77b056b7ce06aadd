import type { Entity } from '@sbm/contract';
import type { Generated, Kysely } from 'kysely';

/** Each feature adds its own tables to this, beside the code that queries them. */
export interface Tables {
  writeKeys: Owned & { key: string; fingerprint: string | null; answer: object | null };
}

export type Db = Kysely<Tables>;

/** Filled in, and filtered on, by the database. */
export interface Owned {
  businessId: Generated<string>;
}

/** The columns of an entity's table. An insert may leave out those named in `Defaulted`. */
export type EntityColumns<E extends Entity, Defaulted extends keyof E = never> = Owned & {
  [Column in Exclude<keyof E, 'businessId'>]: Column extends Defaulted | keyof Entity
    ? Generated<E[Column]>
    : E[Column];
};
