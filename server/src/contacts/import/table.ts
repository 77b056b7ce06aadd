import { importLimits, type ColumnMeaning } from '@sbm/contract';
import { understandColumns, type Column } from './columns.ts';
import type { Fact } from './facts.ts';
import { findHeader, rowHoldsPhone } from './header.ts';
import { isPhoneColumn } from './phones.ts';
import { tooManyRows, unreadable } from './refusals.ts';
import type { Row } from './rows.ts';

const VALUES_TO_JUDGE_BY = 20;
const ROWS_TO_JUDGE_BY = 500;
const TOTAL = /^((grand |sub)?totals?|sum|count)\b[\s\d:.,]*$|^total (for|customers|clients)\b/i;

export interface Table {
  columns: Column[];
  /** Only the rows that are people. */
  rows: Row[];
}

export function holdsPhones(rows: Row[]): boolean {
  return rows.slice(0, ROWS_TO_JUDGE_BY).some(rowHoldsPhone);
}

/** Reports print their header on every page, and so do two exports pasted together. */
function repeats(header: Row, row: Row): boolean {
  if (row.cells.size !== header.cells.size) return false;
  return [...row.cells].every(([column, cell]) => header.cells.get(column) === cell);
}

/** A total, or a report's last word, such as its date, set off by an empty row. */
function isFooter(row: Row, index: number, rows: Row[]): boolean {
  const [first = ''] = row.cells.values();
  const isLast = index === rows.length - 1;
  // A sum may look like a phone number.
  if (isLast && TOTAL.test(first)) return true;
  const isSetOff = isLast && row.number - (rows[index - 1]?.number ?? 0) > 1;
  const isRemark = row.cells.size === 1 && (/\d/.test(first) ? isSetOff : !/\p{L}/u.test(first));
  return (isRemark || TOTAL.test(first)) && !rowHoldsPhone(row);
}

function firstValues(header: Row | undefined, rows: Row[]): Pick<Column, 'header' | 'values'>[] {
  const values: (string[] | undefined)[] = [];
  for (const column of header?.cells.keys() ?? []) values[column] = [];
  for (const row of rows) {
    row.cells.forEach((cell, column) => {
      const seen = (values[column] ??= []);
      if (seen.length < VALUES_TO_JUDGE_BY) seen.push(cell);
    });
  }
  return Array.from(values, (seen, column) => ({
    header: header?.cells.get(column) ?? '',
    values: seen ?? [],
  }));
}

const isNameColumn = (meaning: ColumnMeaning): boolean => ['name', 'lastName'].includes(meaning);

function hasTwice(columns: Column[], isOfKind: (meaning: ColumnMeaning) => boolean): boolean {
  const headers = columns.filter((c) => c.header && isOfKind(c.meaning)).map((c) => c.header);
  return new Set(headers).size < headers.length;
}

export function understandTable(all: Row[], chosen: Map<number, ColumnMeaning>): Table {
  const header = findHeader(all)?.row;
  if (!header && !holdsPhones(all))
    throw unreadable(
      'No phone numbers were found in this file. Choose a CSV, Excel (.xlsx) or vCard (.vcf) file of contacts.',
    );

  const below = header ? all.filter((r) => r.number > header.number && !repeats(header, r)) : all;
  const rows = below.filter((row, index) => !isFooter(row, index, below));
  if (rows.length > importLimits.rows) throw tooManyRows();
  if (rows.length === 0) throw unreadable('This file has a header, but no contacts below it.');

  const columns = understandColumns(firstValues(header, rows), chosen);
  if (hasTwice(columns, isPhoneColumn) && hasTwice(columns, isNameColumn))
    throw unreadable('This file has two lists side by side. Move one of them below the other.');
  return { columns, rows };
}

export function rowFacts(row: Row, columns: Column[]): Fact[] {
  const facts: Fact[] = [];
  row.cells.forEach((value, index) => {
    const { meaning, header, group } = columns[index] as Column;
    if (meaning !== 'ignore') facts.push({ meaning, value, header, group });
  });
  return facts;
}
