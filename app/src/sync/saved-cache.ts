// The cache is stored as one snapshot in small pieces, all with the same stamp. Pieces of two
// snapshots, as a crash or a second tab can leave them, are never put together.
import { kinds, routes } from '@sbm/contract';
import { emptyCache, rowKey, type Cache, type Row } from './cache';
import { chooseWhatToKeep } from './eviction';
import type { Folder } from './folder';
import { readOfKey } from './reads';

const PIECE_SIZE = 100_000;

/** Rows that an older app stored may lack fields that this one's screens count on. */
const SCHEMA = kinds.map(({ name, fields }) => `${name}(${fields.join()})`).join();

export interface Piece {
  stamp: string;
  rows: Row[];
  /** Only the first piece has it. */
  head?: Pick<Cache, 'seq' | 'lists' | 'recent' | 'outdated'> & { schema: string; pieces: number };
}

export async function saveCache(
  folder: Folder<Piece>,
  cache: Cache,
  { memberId, stamp }: { memberId: string; stamp: string },
): Promise<void> {
  const { rows, lists } = chooseWhatToKeep(cache, memberId);
  const groups: Row[][] = [];
  let filled = PIECE_SIZE;
  for (const { size, ...row } of rows) {
    if (filled + size > PIECE_SIZE) {
      groups.push([]);
      filled = 0;
    }
    groups.at(-1)?.push(row);
    filled += size;
  }

  const { seq, recent } = cache;
  const keys = new Set(rows.map(({ kind, entity }) => rowKey({ name: kind }, entity.id)));
  const outdated = Object.fromEntries(
    Object.entries(cache.outdated).filter(([key]) => keys.has(key)),
  );
  const head = { seq, lists, recent, outdated, schema: SCHEMA, pieces: groups.length };
  const entries = [{ stamp, rows: [], head }, ...groups.map((rows) => ({ stamp, rows }))].map(
    (piece, at): [string, Piece] => [String(at), piece],
  );
  await folder.set(entries);
  await folder.clear(entries.map(([name]) => name));
}

export async function readCache(folder: Folder<Piece>): Promise<Cache | undefined> {
  const first = await folder.get('0');
  if (first?.head?.schema !== SCHEMA) return undefined;
  const { seq, lists, recent, outdated, pieces } = first.head;
  const cache = {
    ...emptyCache(seq),
    lists,
    outdated,
    recent: recent.filter((key) => readOfKey(key).name in routes),
  };
  const rest = Array.from({ length: pieces }, (_, at) => folder.get(String(at + 1)));
  for (const piece of await Promise.all(rest)) {
    if (piece?.stamp !== first.stamp) return undefined;
    for (const { kind, entity } of piece.rows) (cache.tables[kind] ??= {})[entity.id] = entity;
  }
  return cache;
}
