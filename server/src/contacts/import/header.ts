import { headerMeaning } from './header-meanings.ts';
import { holdsPhone } from './phone-cell.ts';
import { HEADER_SEARCH_ROWS, type Row } from './rows.ts';

/** A letterhead may give the business's own numbers. More than these, and they are people. */
const NUMBERS_ABOVE_HEADER = 2;

export function rowHoldsPhone(row: Row): boolean {
  return [...row.cells.values()].some(holdsPhone);
}

function countMeanings(row: Row): number {
  const headers = [...row.cells.values()].filter((cell) => !/@|\d{3}/.test(cell));
  return new Set(headers.map(headerMeaning).filter((meaning) => meaning && meaning !== 'ignore'))
    .size;
}

/** The row near the top that names the most kinds of column. What stands above it is a title. */
export function findHeader(rows: Row[]): { row: Row; meanings: number } | undefined {
  const top = rows.slice(0, HEADER_SEARCH_ROWS);
  const isOneColumn = top.every((row) => row.cells.size === 1);
  let best: { row: Row; meanings: number } | undefined;
  let numbersAbove = 0;

  for (const row of top) {
    if (rowHoldsPhone(row)) {
      if (++numbersAbove > NUMBERS_ABOVE_HEADER || (best?.meanings ?? 0) > 1) break;
    } else if (row.cells.size > 1 || isOneColumn) {
      const meanings = countMeanings(row);
      const toBeat = Math.max(best?.meanings ?? 0, numbersAbove > 0 ? 1 : 0);
      if (meanings > toBeat) best = { row, meanings };
    }
  }
  return best;
}
