import { formatCount, importLimits, toStorable } from '@sbm/contract';
import { tooLarge, tooManyRows } from './refusals.ts';

export interface Row {
  /** Counted from 1, as a spreadsheet shows it. */
  number: number;
  /** The filled cells by column, from left to right. Exports leave most of theirs empty. */
  cells: Map<number, string>;
}

/** A spreadsheet may save every row that it has, however empty. */
const LAST_SPREADSHEET_ROW = 1_048_576;
const MAX_FILLED_CELLS = 5_000_000;

const UNPRINTABLE = /[^\P{Cc}\t\n]|[\p{Bidi_Control}\u200B\uFEFF]/gu;
const PLAIN = /^[ -~]*$/;

export function cleanText(text: string): string {
  if (PLAIN.test(text)) return text.trim();
  return toStorable(text).replace(/\r\n?/g, '\n').replace(UNPRINTABLE, '').normalize().trim();
}

/** An apostrophe that keeps a spreadsheet from running the text after it. */
export const FORMULA_GUARD = /^'(?='*[=+\-@＝＋－＠])/;
/** `="0042"` keeps a spreadsheet from taking the text for a number. */
const QUOTED_NUMBER = /^="([^"]*)"$/;

function cleanCell(cell: string): string {
  const text = cleanText(cell);
  return QUOTED_NUMBER.exec(text)?.[1]?.trim() ?? text.replace(FORMULA_GUARD, '');
}

export function toRow(number: number, values: string[]): Row {
  const cells = new Map<number, string>();
  values.forEach((value, column) => {
    const cell = value && cleanCell(value);
    if (cell) cells.set(column, cell);
  });
  return { number, cells };
}

/** Gathers the rows that hold anything, and refuses as soon as they pass a limit. */
export class RowCollector {
  readonly rows: Row[] = [];
  private filledCells = 0;

  add(number: number, values: string[]): void {
    if (number > LAST_SPREADSHEET_ROW) throw tooManyRows();
    if (values.slice(importLimits.columns).some(Boolean))
      throw tooLarge(`has more than ${formatCount(importLimits.columns, 'column')}`);

    const row = toRow(number, values);
    if (row.cells.size > 0) this.rows.push(row);
    if (this.rows.length > importLimits.rows + HEADER_SEARCH_ROWS) throw tooManyRows();
    this.filledCells += row.cells.size;
    if (this.filledCells > MAX_FILLED_CELLS)
      throw tooLarge(`has more than ${formatCount(MAX_FILLED_CELLS, 'filled cell')}`);
  }
}

/** How many filled rows down a header may stand. */
export const HEADER_SEARCH_ROWS = 30;
