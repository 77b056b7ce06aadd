// A table holds thousands of rows. Its screens and the stored cache share one pass over them.
import { weakMapMemoize } from '@reduxjs/toolkit';
import type { Entity, SortKey } from '@sbm/contract';
import type { Table } from './cache';
import { readOfKey, rowsOfList, type Reach, type Read } from './reads';

const NO_TABLE: Table = {};

const valuesOf = weakMapMemoize((table: Table) => Object.values(table));

const listedIn = weakMapMemoize(
  (table: Table, key: string, memberId: string, boundary: SortKey | null) =>
    rowsOfList(readOfKey(key), valuesOf(table), { memberId, boundary }),
);

/** In their order of arrival. */
export function rowsOfTable(table = NO_TABLE): Entity[] {
  return valuesOf(table);
}

export function storedRowsOfList(read: Read, table: Table | undefined, reach: Reach): Entity[] {
  return table ? listedIn(table, read.key, reach.memberId, reach.boundary) : [];
}
