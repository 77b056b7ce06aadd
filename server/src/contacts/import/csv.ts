import { pipeline } from 'node:stream/promises';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { importLimits } from '@sbm/contract';
import { CsvError, parse, type Options } from 'csv-parse';
import { parse as parseAtOnce } from 'csv-parse/sync';
import type { Refusal } from '../../core/refusal.ts';
import { findHeader } from './header.ts';
import { tooManyRows, unreadable } from './refusals.ts';
import { HEADER_SEARCH_ROWS, RowCollector, toRow, type Row } from './rows.ts';

/** The comma is last, since it is the one that also stands inside names and addresses. */
const SEPARATORS = ['\t', ';', '|', ','];
const SEPARATOR_LINE = /^"?sep=(.)"?[,;\t ]*(?=[\r\n])/i;
/** The parser leaves the quotes on a cell that has spaces after them. */
const QUOTED_THEN_SPACES = /^"(.*)" +$/s;
const CHUNK_BYTES = 64 * 1024;
const MAX_ROW_BYTES = 1024 * 1024;

const AS_PEOPLE_TYPE = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  skip_empty_lines: true,
  ltrim: true,
} satisfies Options;

/** The separator that gives the best header or, failing that, splits the most rows. */
function findSeparator(text: string): string {
  const trials = SEPARATORS.map((delimiter) => {
    const options = { ...AS_PEOPLE_TYPE, delimiter, to: 100, skip_records_with_error: true };
    const records = parseAtOnce(text.slice(0, CHUNK_BYTES), options);
    const rows = records.flatMap((cells, index) => (cells.length > 1 ? toRow(index, cells) : []));
    return { delimiter, meanings: findHeader(rows)?.meanings ?? 0, split: rows.length };
  });
  const [best] = trials.sort((a, b) => b.meanings - a.meanings || b.split - a.split);
  return best?.delimiter ?? ',';
}

function openQuote(row: number): Refusal {
  return unreadable(
    `Row ${row} opens a quotation mark (") and never closes it. Fix that row, or export the file again.`,
  );
}

/** True for a cell whose stray quotation mark made it run on into the rows below. */
function swallowedRows(cell: string, source: () => string): boolean {
  return cell[0] === '"' && /[\r\n]/.test(cell) && !source().includes(cell.replaceAll('"', '""'));
}

export async function readCsv(text: string): Promise<Row[]> {
  const delimiter = SEPARATOR_LINE.exec(text)?.[1] ?? findSeparator(text);
  const bytes = Buffer.from(text.replace(SEPARATOR_LINE, ''));
  const collector = new RowCollector();
  let rowStart = 0;

  const parser = parse({
    ...AS_PEOPLE_TYPE,
    delimiter,
    on_record(record, info) {
      const cells = record.map((cell) => cell && cell.replace(QUOTED_THEN_SPACES, '$1'));
      const number = info.records + info.empty_lines;
      const source = (): string => bytes.toString('utf8', rowStart, info.bytes);
      if (cells.some((cell) => swallowedRows(cell, source))) throw openQuote(number);
      collector.add(number, cells);
      // The parser is slow on rows of uneven length, so these count even when they are empty.
      if (info.invalid_field_length > importLimits.rows + HEADER_SEARCH_ROWS) throw tooManyRows();
      rowStart = info.bytes;
      return null;
    },
  });
  const currentRow = (): number => parser.info.records + parser.info.empty_lines + 1;

  async function* chunks(): AsyncGenerator<Buffer> {
    for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
      if (start - rowStart > MAX_ROW_BYTES)
        throw unreadable(`Row ${currentRow()} never ends. Look for a stray quotation mark (").`);
      yield bytes.subarray(start, start + CHUNK_BYTES);
      await nextTurn();
    }
  }

  try {
    await pipeline(chunks, parser.resume());
  } catch (error) {
    throw error instanceof CsvError ? openQuote(currentRow()) : error;
  }
  return collector.rows;
}
