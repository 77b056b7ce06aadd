import type { Entity, Kind } from '@sbm/contract';
import {
  sql,
  type AliasedRawBuilder,
  type Expression,
  type ExpressionBuilder,
  type Insertable,
  type Kysely,
  type SelectQueryBuilder,
  type SqlBool,
  type UpdateObject,
} from 'kysely';
import { notFound } from '../core/refusal.ts';
import { asJson } from './json.ts';
import { preparedInsert, preparedUpdate, type Write } from './prepared-write.ts';
import { prepared } from './prepared.ts';
import type { Db, Tables } from './tables.ts';
import type { Tx } from './tx.ts';

export type Where<Name extends keyof Tables> = (
  eb: ExpressionBuilder<Tables, Name>,
) => Expression<SqlBool>;

/** A table whose every write raises the row's version and records its event. */
export interface EntityTable<Name extends keyof Tables, E extends Entity> {
  kind: Kind<E>;
  columns: (keyof E & keyof Tables[Name] & string)[];
  /** The whole entity as one column, named `entity`. */
  whole: AliasedRawBuilder<E, 'entity'>;
  select(tx: Tx): SelectQueryBuilder<Tables, Name, E>;
  find(tx: Tx, id: string): Promise<E | undefined>;
  /** Refuses with a 404 if there is none. */
  get(tx: Tx, id: string): Promise<E>;
  /** As `get`, and holds off other writers until the commit. */
  lock(tx: Tx, id: string): Promise<E>;
  insert(tx: Tx, values: Insertable<Tables[Name]>): Promise<E>;
  insertAll(tx: Tx, values: Insertable<Tables[Name]>[]): Promise<E[]>;
  /** Leaves out the rows that a unique key already holds. */
  insertNew(tx: Tx, values: Insertable<Tables[Name]>[]): Promise<E[]>;
  update(tx: Tx, id: string, changes: UpdateObject<Tables, Name>): Promise<E>;
  /** Passes over the ids that are gone. */
  updateAll(tx: Tx, ids: string[], changes: UpdateObject<Tables, Name>): Promise<E[]>;
  updateWhere(tx: Tx, where: Where<Name>, changes: UpdateObject<Tables, Name>): Promise<E[]>;
  delete(tx: Tx, id: string): Promise<E>;
  deleteWhere(tx: Tx, where: Where<Name>): Promise<E[]>;
}

/** Takes any number of values, as one parameter. */
export function isOneOf(column: string, values: readonly string[]): () => Expression<SqlBool> {
  return () => sql<SqlBool>`${sql.ref(column)} = any(${values})`;
}

export function idsOf(rows: { id: string }[]): string[] {
  return rows.map(({ id }) => id);
}

const LARGE_EVENT = 32_000;

export const nextVersion = sql<number>`version + 1`;

export function entityTable<Name extends keyof Tables, E extends Entity>(
  name: Name,
  kind: Kind<E>,
): EntityTable<Name, E> {
  // Kysely cannot type a query on "whichever table", so the types are kept at the interface.
  const untyped = ({ db }: Pick<Tx, 'db'>): Kysely<Record<string, Record<string, unknown>>> =>
    db as never;
  const table: string = name;
  const hasId = (id: string | Expression<string>) => (): Expression<SqlBool> =>
    sql<SqlBool>`id = ${id}`;

  function only([entity]: E[]): E {
    if (!entity) throw notFound(kind.noun);
    return entity;
  }

  function announced(tx: Tx, type: string, rows: object[]): E[] {
    for (const row of rows as E[]) {
      const isLarge = kind.mayBeLarge && JSON.stringify(row).length > LARGE_EVENT;
      tx.emit(type, isLarge ? { id: row.id, version: row.version } : row);
    }
    return rows as E[];
  }

  function select(tx: Pick<Tx, 'db'>): SelectQueryBuilder<Tables, Name, E> {
    return untyped(tx).selectFrom(table).select(kind.fields) as never;
  }

  const whole = asJson<object>(kind.fields).as('entity');
  type Whole = { entity: object };
  const entitiesOf = (rows: Whole[]): E[] => rows.map(({ entity }) => entity as E);

  const readById = prepared<{ id: string }, Whole>((db, param) =>
    untyped({ db })
      .selectFrom(table)
      .select(whole)
      .where(hasId(param('id'))),
  );
  const lockById = prepared<{ id: string }, Whole>((db, param) =>
    untyped({ db })
      .selectFrom(table)
      .select(whole)
      .where(hasId(param('id')))
      .forNoKeyUpdate(),
  );

  function inserter(skipExisting: boolean): (tx: Tx, rows: object[]) => Promise<E[]> {
    const insert = preparedInsert((db, rows) =>
      untyped({ db })
        .insertInto(table)
        .values(rows)
        .$if(skipExisting, (query) => query.onConflict((conflict) => conflict.doNothing()))
        .returning(whole),
    );
    return async (tx, rows) =>
      announced(tx, kind.events.created, entitiesOf(await insert(tx, rows)));
  }
  const [insertAll, insertNew] = [inserter(false), inserter(true)];

  function updating(
    db: Db,
    changes: object,
    where: Where<Name> | Expression<SqlBool>,
  ): Write<Whole> {
    return untyped({ db })
      .updateTable(table)
      .set({ ...changes, version: nextVersion })
      .where(where as never)
      .returning(whole);
  }
  const updateByIds = preparedUpdate('id', updating);

  async function updateWhere(tx: Tx, where: Where<Name>, changes: object): Promise<E[]> {
    const rows = await updating(tx.db, changes, where).execute();
    return announced(tx, kind.events.updated, entitiesOf(rows));
  }

  async function updateAll(tx: Tx, ids: string[], changes: object): Promise<E[]> {
    const rows = await updateByIds(tx, ids, { ...changes, version: undefined });
    return announced(tx, kind.events.updated, entitiesOf(rows));
  }

  async function deleteWhere(tx: Tx, where: Where<Name>): Promise<E[]> {
    const query = untyped(tx)
      .deleteFrom(table)
      .where(where as never);
    const rows = (await query.returning(kind.fields).execute()) as object[] as E[];
    const endings = rows.map(({ id, version }) => ({ id, version: version + 1 }));
    announced(tx, kind.events.deleted, endings);
    return rows;
  }

  return {
    kind,
    columns: kind.fields as EntityTable<Name, E>['columns'],
    whole: whole as AliasedRawBuilder<E, 'entity'>,
    select,
    find: async (tx, id) => entitiesOf(await readById(tx, { id }))[0],
    get: async (tx, id) => only(entitiesOf(await readById(tx, { id }))),
    lock: async (tx, id) => only(entitiesOf(await lockById(tx, { id }))),
    insert: async (tx, values) => only(await insertAll(tx, [values])),
    insertAll,
    insertNew,
    update: async (tx, id, changes) => only(await updateAll(tx, [id], changes)),
    updateAll,
    updateWhere,
    delete: async (tx, id) => only(await deleteWhere(tx, hasId(id))),
    deleteWhere,
  };
}
