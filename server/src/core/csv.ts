import { Readable } from 'node:stream';
import type { FileAnswer } from '@sbm/contract';
import { stringify, type Stringifier } from 'csv-stringify';

/** A number is written as one. Text that a spreadsheet would run gets an apostrophe in front. */
export type CsvRow = (string | number | null)[];

/**
 * The first row is the header. The byte order mark makes Excel read it as UTF-8.
 * It starts only when it is read: a stream that failed with nobody listening would end the process.
 */
export async function* csvStream(rows: AsyncIterable<CsvRow>): AsyncGenerator<Uint8Array> {
  const lines: AsyncIterable<Uint8Array> = Readable.from(rows).compose<Stringifier>(
    stringify({
      bom: true,
      record_delimiter: 'windows',
      quoted_match: /[\r\n;\t]/,
      cast: { string: (value) => ({ value, escape_formulas: true }) },
    }),
  );
  for await (const bytes of lines) yield bytes;
}

export function csvFile(fileName: string, rows: AsyncIterable<CsvRow>): FileAnswer {
  return { fileName, contentType: 'text/csv; charset=utf-8', body: csvStream(rows) };
}
