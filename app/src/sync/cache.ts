// The server's data as this device knows it. Every row, and every list up to its boundary, is at
// least as new as the event `seq`, so following the log from there keeps all of it current. The
// exception is a row too large for its events, which is `outdated` until it is read anew.
import { createSlice, prepareAutoBatched, type PayloadAction } from '@reduxjs/toolkit';
import {
  compareKeys,
  entityOnly,
  kindOfEvent,
  kinds,
  sortKey,
  type Entity,
  type Kind,
  type LogEvent,
  type Page,
  type SortKey,
} from '@sbm/contract';
import { isList, listOf, routeOf, type Read } from './reads';

const MAX_RECENT = 300;

export type Table = Record<string, Entity>;

export interface LoadedList {
  /** The place up to which no row is missing. Null once the whole list is loaded. */
  boundary: SortKey | null;
  /** Continues from the boundary. A list that was cut short for storage has none. */
  cursor: string | null;
}

export interface Cache {
  seq: number;
  tables: Record<string, Table>;
  /** The last version of what was deleted, by `rowKey`. */
  tombstones: Record<string, number>;
  /** The version that an event announced without its content, by `rowKey`. */
  outdated: Record<string, number>;
  lists: Record<string, LoadedList>;
  /** The keys of the reads last shown, newest first: what is worth keeping for offline use. */
  recent: string[];
}

export interface Row {
  kind: string;
  entity: Entity;
}

/** The answer to a read. One entity counts as a page of one. */
export interface Loaded {
  read: Read;
  page: Page<Entity>;
}

export function emptyCache(seq = 0): Cache {
  return { seq, tables: {}, tombstones: {}, outdated: {}, lists: {}, recent: [] };
}

export function rowKey(kind: Pick<Kind, 'name'>, id: string): string {
  return `${kind.name}/${id}`;
}

export function parentId({ parent }: Kind, entity: Entity): string {
  return String(entity[parent?.field as keyof Entity]);
}

/** Version 0 is never stored: it has no row on the server, so no event would keep it current. */
function knownVersion(cache: Cache, kind: Kind, id: string): number {
  return cache.tables[kind.name]?.[id]?.version ?? cache.tombstones[rowKey(kind, id)] ?? 0;
}

function put(cache: Cache, kind: Kind | undefined, entity: Entity): void {
  if (!kind || entity.version <= knownVersion(cache, kind, entity.id)) return;
  if (kind.parent && rowKey(kind.parent.kind, parentId(kind, entity)) in cache.tombstones) return;
  const key = rowKey(kind, entity.id);
  delete cache.tombstones[key];
  if (entity.version >= (cache.outdated[key] ?? Infinity)) delete cache.outdated[key];
  (cache.tables[kind.name] ??= {})[entity.id] = entityOnly(kind, entity);
}

function outdate(cache: Cache, kind: Kind, { id, version }: Entity): void {
  if (version > knownVersion(cache, kind, id)) cache.outdated[rowKey(kind, id)] = version;
}

function remove(cache: Cache, kind: Kind, { id, version }: Entity): void {
  if (version < knownVersion(cache, kind, id)) return;
  cache.tombstones[rowKey(kind, id)] = version;
  delete cache.tables[kind.name]?.[id];
  for (const childKind of kinds.filter(({ parent }) => parent?.kind === kind)) {
    for (const child of Object.values(cache.tables[childKind.name] ?? {})) {
      if (parentId(childKind, child) === id) remove(cache, childKind, child);
    }
  }
}

function putRows(cache: Cache, rows: Row[]): void {
  for (const row of rows) {
    const kind = kinds.find(({ name }) => name === row.kind);
    put(cache, kind, row.entity);
  }
}

function putPage(cache: Cache, { read, page }: Loaded): void {
  for (const entity of page.items) put(cache, routeOf(read.name).kind, entity);
  if (!isList(read)) return;

  const order = listOf(read).order(read.input);
  const last = page.items.at(-1);
  const boundary = page.nextCursor && last ? sortKey(order, last) : null;
  const before = cache.lists[read.key];
  const reachesFurther =
    !before || !boundary || (before.boundary && compareKeys(order, boundary, before.boundary) > 0);
  if (reachesFurther) cache.lists[read.key] = { boundary, cursor: page.nextCursor };
}

export const cacheSlice = createSlice({
  name: 'cache',
  // `epoch` grows each time the cache is replaced. An answer from an earlier epoch is dropped.
  initialState: { ...emptyCache(), epoch: 0 },
  reducers: {
    cacheReplaced(
      state,
      { payload }: PayloadAction<{ cache: Cache; rows?: Row[]; loaded?: Loaded[] }>,
    ) {
      const cache = { ...payload.cache, epoch: state.epoch + 1 };
      putRows(cache, payload.rows ?? []);
      for (const loaded of payload.loaded ?? []) putPage(cache, loaded);
      return cache;
    },
    rowsAnswered(cache, { payload }: PayloadAction<{ epoch: number; rows: Row[] }>) {
      if (payload.epoch === cache.epoch) putRows(cache, payload.rows);
    },
    pageAnswered(cache, { payload }: PayloadAction<Loaded & { epoch: number }>) {
      if (payload.epoch === cache.epoch) putPage(cache, payload);
    },
    eventsArrived(cache, { payload }: PayloadAction<LogEvent[]>) {
      for (const { seq, type, data } of payload) {
        if (seq !== cache.seq + 1) continue;
        cache.seq = seq;
        const kind = kindOfEvent(type);
        const entity = data as Entity;
        if (type === kind?.events.deleted) remove(cache, kind, entity);
        else if (kind?.mayBeLarge && kind.fields.some((name) => !(name in entity)))
          outdate(cache, kind, entity);
        else if (kind) put(cache, kind, entity);
      }
    },
    readsShown: {
      // No screen shows it, and one that opens sends several.
      prepare: prepareAutoBatched<string[]>(),
      reducer(cache, { payload: keys }: PayloadAction<string[]>) {
        cache.recent = [...new Set([...keys, ...cache.recent])].slice(0, MAX_RECENT);
      },
    },
  },
});

export const { cacheReplaced, rowsAnswered, pageAnswered, eventsArrived, readsShown } =
  cacheSlice.actions;
