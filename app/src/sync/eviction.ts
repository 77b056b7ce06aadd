import { weakMapMemoize } from '@reduxjs/toolkit';
import { kinds, sortKey, type Entity, type Kind } from '@sbm/contract';
import { parentId, type Cache, type Row } from './cache';
import { idInPath, isList, listOf, readOfKey, routeOf, type Read } from './reads';
import { rowsOfTable, storedRowsOfList } from './table-rows';

/** In characters. Browsers store about 5 million in all, and Android 6 MB. */
export const CACHE_SIZE = 1_000_000;
const ROWS_PER_LIST = 300;
const LOOSE_ROWS_PER_KIND = 100;

export interface Kept {
  rows: (Row & { size: number })[];
  lists: Cache['lists'];
}

const sizeOf = weakMapMemoize((entity: Entity) => JSON.stringify(entity).length);

/** Chooses what to store: what was last shown, then what last arrived, while there is room. */
export function chooseWhatToKeep(cache: Cache, memberId: string): Kept {
  const tables = new Map(kinds.map((kind) => [kind, rowsOfTable(cache.tables[kind.name])]));
  const rows = new Map<Entity, Kept['rows'][number]>();
  const lists: Cache['lists'] = {};
  let room = CACHE_SIZE;

  function keep(kind: Kind, entity: Entity): boolean {
    if (rows.has(entity)) return true;
    if (room <= 0) return false;
    const size = sizeOf(entity);
    room -= size;
    rows.set(entity, { kind: kind.name, entity, size });
    if (kind.parent) keepById(kind.parent.kind, parentId(kind, entity));
    return true;
  }

  function keepById(kind: Kind | undefined, id = ''): void {
    const entity = kind && cache.tables[kind.name]?.[id];
    if (entity) keep(kind, entity);
  }

  function keepList(read: Read): void {
    const loaded = cache.lists[read.key];
    if (!loaded || room <= 0) return;
    const { kind } = listOf(read);
    const order = listOf(read).order(read.input);
    const all = storedRowsOfList(read, cache.tables[kind.name], {
      memberId,
      boundary: loaded.boundary,
    });
    const cut = all.findIndex((entity, at) => at === ROWS_PER_LIST || !keep(kind, entity));
    const last = all[cut - 1];
    if (cut < 0) lists[read.key] = loaded;
    // The boundary moves up with the cut, so the list never claims a row that it has lost.
    else if (last) lists[read.key] = { boundary: sortKey(order, last), cursor: null };
  }

  for (const read of cache.recent.map(readOfKey)) {
    if (isList(read)) keepList(read);
    else keepById(routeOf(read.name).kind, idInPath(read));
  }
  for (const [kind, table] of tables) {
    for (const entity of table.slice(-LOOSE_ROWS_PER_KIND).reverse()) keep(kind, entity);
  }
  // In their order of arrival, which the next choice goes by.
  const kept = [...tables.values()].flatMap((table) =>
    table.map((entity) => rows.get(entity)).filter((row) => row !== undefined),
  );
  return { rows: kept, lists };
}
