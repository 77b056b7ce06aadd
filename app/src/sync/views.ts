// What screens show: the cache, with the waiting writes applied on top.
import { lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import {
  businessKind,
  compareKeys,
  memberKind,
  sortKey,
  type Business,
  type Change,
  type Entity,
  type Kind,
  type Member,
  type SortKey,
} from '@sbm/contract';
import { rowKey, type Table } from './cache';
import { idInPath, listOf, routeOf, rowsOfList, type Reach, type Read } from './reads';
import type { State, Write } from './store';
import { rowsOfTable, storedRowsOfList } from './table-rows';

export type Stage = 'starting' | 'signed-out' | 'no-business' | 'no-number' | 'ready';

// Each step is memoized, so that a row keeps its identity until it really changes.
const changesOf = weakMapMemoize((write: Write, member: Member): Change[] => {
  const { id, doneAt } = write;
  const changes = routeOf(write.route).apply?.(write.input, { id, member, doneAt }) ?? [];
  // What a refused write would create stays in sight. What it would change shows the truth.
  return write.refusal ? changes.filter((change) => change.id === id) : changes;
});

const applyChange = weakMapMemoize((change: Change, row: Entity | undefined) => change.next(row));

/** The rows that waiting writes change, by id. One that they delete is undefined. */
type Pending = ReadonlyMap<string, Entity | undefined>;

const NOTHING_PENDING: Pending = new Map();

const applyWrites = weakMapMemoize(
  (writes: Write[], table: Table | undefined, member: Member, kind: Kind): Pending => {
    const pending = new Map<string, Entity | undefined>();
    for (const change of writes.flatMap((write) => changesOf(write, member))) {
      if (change.kind === kind)
        pending.set(change.id, applyChange(change, shownRow(table, pending, change.id)));
    }
    return pending.size > 0 ? pending : NOTHING_PENDING;
  },
);

function shownRow(table: Table | undefined, pending: Pending, id: string): Entity | undefined {
  return pending.has(id) ? pending.get(id) : table?.[id];
}

function waitingRows(pending: Pending): Entity[] {
  return [...pending.values()].filter((row) => row !== undefined);
}

function selectRows(
  { cache, client }: State,
  kind: Kind,
  table = cache.tables[kind.name],
): [Table | undefined, Pending] {
  const member = client.account?.member;
  if (!member) return [undefined, NOTHING_PENDING];
  return [table, applyWrites(client.writes, table, member, kind)];
}

export function selectStored<E extends Entity>(
  state: State,
  kind: Kind<E>,
  id: string | null | undefined,
): E | undefined {
  return id ? (shownRow(...selectRows(state, kind), id) as E | undefined) : undefined;
}

const withDerived = weakMapMemoize((table: Table | undefined, derived: Entity[]): Table => ({
  ...Object.fromEntries(derived.map((row) => [row.id, row])),
  ...table,
}));

const rowsOf = weakMapMemoize((table: Table | undefined, pending: Pending) => [
  ...rowsOfTable(table).filter(({ id }) => !pending.has(id)),
  ...waitingRows(pending),
]);

export function selectAll<E extends Entity>(state: State, kind: Kind<E>, derived: E[]): E[] {
  const table = withDerived(state.cache.tables[kind.name], derived);
  return rowsOf(...selectRows(state, kind, table)) as E[];
}

const hasRow = weakMapMemoize(
  (table: Table | undefined, read: Read, memberId: string, test: (row: Entity) => boolean) =>
    rowsOfTable(table).some((row) => test(row) && listOf(read).matches(row, read.input, memberId)),
);

export function selectListHas(
  { cache, client }: State,
  read: Read,
  test: (row: Entity) => boolean,
): boolean {
  const table = cache.tables[listOf(read).kind.name];
  return hasRow(table, read, client.account?.member?.id ?? '', test);
}

function idOfRead(state: State, read: Read): string {
  return state.client.outcomes[read.key]?.id ?? idInPath(read) ?? '';
}

export function selectEntity(state: State, read: Read): Entity | undefined {
  const { kind } = routeOf(read.name);
  return kind && selectStored(state, kind, idOfRead(state, read));
}

export function selectIsOutdated(state: State, read: Read): boolean {
  const { kind } = routeOf(read.name);
  return !!kind && rowKey(kind, idOfRead(state, read)) in state.cache.outdated;
}

export function selectIsGone(state: State, read: Read): boolean {
  const { kind } = routeOf(read.name);
  const status = state.client.outcomes[read.key]?.failure?.status;
  // A 400 is an address with a mistyped id.
  if (status === 404 || status === 400) return true;
  return !!kind && rowKey(kind, idOfRead(state, read)) in state.cache.tombstones;
}

const SAME_ROWS = {
  resultEqualityCheck: (a: Entity[], b: Entity[]) =>
    a.length === b.length && a.every((row, at) => row === b[at]),
};

/**
 * Until its first page is in, a list shows every stored row that matches. Waiting rows are merged
 * into the sorted ones, so that a write shows without sorting thousands again.
 */
export function createListSelector(read: Read): (state: State) => Entity[] {
  const order = listOf(read).order(read.input);
  const reachOf = lruMemoize((memberId: string, boundary: SortKey | null) => ({
    memberId,
    boundary,
  }));
  const storedRows = lruMemoize(
    (table: Table | undefined, reach: Reach) => storedRowsOfList(read, table, reach),
    SAME_ROWS,
  );

  const shownRows = lruMemoize(
    (stored: Entity[], pending: Pending, writes: Write[], reach: Reach) => {
      // Among equals, what waits in the outbox comes last, in the order in which it was made.
      function keyOf(row: Entity): SortKey {
        const key = sortKey(order, row);
        const place = row.version === 0 ? writes.findIndex(({ id }) => id === row.id) : -1;
        return place < 0 ? key : [key[0], `~${String(place).padStart(9, '0')}`];
      }

      if (pending.size === 0) return stored;
      const shown = stored.filter(({ id }) => !pending.has(id));
      for (const row of rowsOfList(read, waitingRows(pending), reach, (_, one) => keyOf(one))) {
        const key = keyOf(row);
        const next = shown.findIndex((other) => compareKeys(order, key, keyOf(other)) < 0);
        shown.splice(next < 0 ? shown.length : next, 0, row);
      }
      return shown;
    },
    SAME_ROWS,
  );

  return (state) => {
    const { cache, client } = state;
    const [table, pending] = selectRows(state, listOf(read).kind);
    const reach = reachOf(
      client.account?.member?.id ?? '',
      cache.lists[read.key]?.boundary ?? null,
    );
    return shownRows(storedRows(table, reach), pending, client.writes, reach);
  };
}

export function selectMe(state: State): Member | null {
  const member = state.client.account?.member ?? null;
  return selectStored(state, memberKind, member?.id) ?? member;
}

export function selectBusiness(state: State): Business | null {
  const business = state.client.account?.business ?? null;
  return selectStored(state, businessKind, business?.id) ?? business;
}

export function selectStage(state: State): Stage {
  const { account } = state.client;
  if (account === undefined) return 'starting';
  if (account === null) return 'signed-out';
  const business = selectBusiness(state);
  if (!business) return 'no-business';
  return business.phoneNumber ? 'ready' : 'no-number';
}
