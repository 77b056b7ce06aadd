// What screens show: the cache, with the waiting writes applied on top.
import { lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import {
  businessKind,
  memberKind,
  sortKey,
  type Business,
  type Change,
  type Entity,
  type Kind,
  type ListOrder,
  type Member,
  type SortKey,
} from '@sbm/contract';
import { rowKey, type Table } from './cache';
import { idInPath, listOf, routeOf, rowsOfList, type Read } from './reads';
import type { State, Write } from './store';

export type Stage = 'starting' | 'signed-out' | 'no-business' | 'no-number' | 'ready';

// Each step is memoized, so that a row keeps its identity until it really changes.
const changesOf = weakMapMemoize((write: Write, member: Member): Change[] => {
  const { id, doneAt } = write;
  const changes = routeOf(write.route).apply?.(write.input, { id, member, doneAt }) ?? [];
  // What a refused write would create stays in sight. What it would change shows the truth.
  return write.refusal ? changes.filter((change) => change.id === id) : changes;
});

const applyChange = weakMapMemoize((change: Change, row: Entity | undefined) => change.next(row));

const applyWrites = weakMapMemoize(
  (writes: Write[], table: Table | undefined, member: Member, kind: Kind): Table | undefined => {
    const changes = writes
      .flatMap((write) => changesOf(write, member))
      .filter((change) => change.kind === kind);
    if (changes.length === 0) return table;
    const shown = { ...table };
    for (const change of changes) {
      const row = applyChange(change, shown[change.id]);
      if (row) shown[change.id] = row;
      else delete shown[change.id];
    }
    return shown;
  },
);

function selectTable({ cache, client }: State, kind: Kind): Table | undefined {
  const member = client.account?.member;
  return member ? applyWrites(client.writes, cache.tables[kind.name], member, kind) : undefined;
}

export function selectStored<E extends Entity>(
  state: State,
  kind: Kind<E>,
  id: string | null | undefined,
): E | undefined {
  return id ? (selectTable(state, kind)?.[id] as E | undefined) : undefined;
}

const withDerived = weakMapMemoize((table: Table | undefined, derived: Entity[]): Table => ({
  ...Object.fromEntries(derived.map((row) => [row.id, row])),
  ...table,
}));

const rowsOf = weakMapMemoize((table: Table | undefined) => Object.values(table ?? {}));

export function selectAll<E extends Entity>(
  { cache, client }: State,
  kind: Kind<E>,
  derived: E[],
): E[] {
  const member = client.account?.member;
  const table = withDerived(cache.tables[kind.name], derived);
  return rowsOf(member ? applyWrites(client.writes, table, member, kind) : undefined) as E[];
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

/** Until its first page is in, a list shows every stored row that matches. */
export function createListSelector(read: Read): (state: State) => Entity[] {
  const list = lruMemoize(
    (table: Table | undefined, boundary: SortKey | null, writes: Write[], memberId: string) => {
      // Among equals, what waits in the outbox comes last, in the order in which it was made.
      function keyOf(order: ListOrder, row: Entity): SortKey {
        const key = sortKey(order, row);
        const place = row.version === 0 ? writes.findIndex(({ id }) => id === row.id) : -1;
        return place < 0 ? key : [key[0], `~${String(place).padStart(9, '0')}`];
      }
      return rowsOfList(read, Object.values(table ?? {}), { memberId, boundary }, keyOf);
    },
    { resultEqualityCheck: (a, b) => a.length === b.length && a.every((row, at) => row === b[at]) },
  );
  return (state) =>
    list(
      selectTable(state, listOf(read).kind),
      state.cache.lists[read.key]?.boundary ?? null,
      state.client.writes,
      state.client.account?.member?.id ?? '',
    );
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
