import type { FileAnswer } from '@sbm/contract';
import { stringify } from 'csv-stringify/sync';

/** A number is written as one. Text that a spreadsheet would run gets an apostrophe in front. */
export type CsvRow = (string | number | null)[];

/** Every chunk costs the archive and the response as much as many rows do. */
const ROWS_PER_CHUNK = 500;

function toBytes(rows: CsvRow[], isFirst: boolean): Uint8Array {
  return Buffer.from(
    stringify(rows, {
      bom: isFirst,
      record_delimiter: 'windows',
      quoted_match: /[\r\n;\t]/,
      cast: { string: (value) => ({ value, escape_formulas: true }) },
    }),
  );
}

/** The first row is the header. The byte order mark makes Excel read it as UTF-8. */
export async function* csvStream(rows: AsyncIterable<CsvRow>): AsyncGenerator<Uint8Array> {
  const waiting: CsvRow[] = [];
  let chunks = 0;
  for await (const row of rows) {
    if (waiting.push(row) === ROWS_PER_CHUNK) yield toBytes(waiting.splice(0), chunks++ === 0);
  }
  if (waiting.length > 0) yield toBytes(waiting, chunks === 0);
}

export function csvFile(fileName: string, rows: AsyncIterable<CsvRow>): FileAnswer {
  return { fileName, contentType: 'text/csv; charset=utf-8', body: csvStream(rows) };
}
