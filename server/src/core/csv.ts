import { Readable } from 'node:stream';
import type { FileAnswer } from '@sbm/contract';
import { stringify } from 'csv-stringify';

/** A number is written as one. Text that a spreadsheet would run gets an apostrophe in front. */
export type CsvRow = (string | number | null)[];

/** The first row is the header. The byte order mark makes Excel read it as UTF-8. */
export function csvStream(rows: AsyncIterable<CsvRow> | Iterable<CsvRow>): Readable {
  return Readable.from(rows).compose(
    stringify({
      bom: true,
      record_delimiter: 'windows',
      quoted_match: /[\r\n;\t]/,
      cast: { string: (value) => ({ value, escape_formulas: true }) },
    }),
  );
}

export function csvFile(fileName: string, rows: Parameters<typeof csvStream>[0]): FileAnswer {
  return { fileName, contentType: 'text/csv; charset=utf-8', body: csvStream(rows) };
}
