import { encodingLabel, importLimits, type ColumnMeaning } from '@sbm/contract';
import { inBatches } from './batches.ts';
import type { Column } from './columns.ts';
import { readCsv } from './csv.ts';
import { decode } from './decode.ts';
import { OWN_HEADERS } from './own-layout.ts';
import { personAsWritten, personFrom } from './person.ts';
import { tooManyRows, undecodable, unreadable, wrongKind } from './refusals.ts';
import { Roster } from './roster.ts';
import type { Row } from './rows.ts';
import { holdsPhones, rowFacts, understandTable } from './table.ts';
import { cardFacts } from './vcard-facts.ts';
import { isVcard, readCards } from './vcard.ts';
import { readXlsx } from './xlsx.ts';

export interface ReadOptions {
  encoding: string;
  columns: Map<number, ColumnMeaning>;
  sheet?: string;
}

export interface ContactFile {
  format: 'csv' | 'xlsx' | 'vcard';
  columns: Column[];
  roster: Roster;
  /** A workbook's sheets that hold phone numbers, and the one that was read. */
  sheets?: string[];
  sheet?: string;
}

/** What people pick by mistake, by how such a file starts. */
const OTHER_KINDS: [RegExp, string][] = [
  [/^%PDF/, 'a PDF'],
  [/^(\x89PNG|\xFF\xD8\xFF|GIF8[79]a|RIFF.{4}WEBP|\0.{3}ftyp)/s, 'a picture or a video'],
  [/^\xD0\xCF/, 'an older Office file (.xls or .doc), or one with a password'],
  [/^!BDN/, 'an Outlook data file (.pst)'],
  [/^(\p{Cc}\x8B|Rar!|7z\xBC)/u, 'a compressed archive'],
  [/^\{\\rtf/, 'a text document'],
  [/^(\xEF\xBB\xBF)?\s*<(\?xml|!doctype|html|table|meta)/i, 'a web page or XML'],
  [/^\s*(\[\s*)?\{\s*"/, 'JSON'],
];

async function fromRows(all: Row[], options: ReadOptions): Promise<Omit<ContactFile, 'format'>> {
  const { columns, rows } = understandTable(all, options.columns);
  const isOwn = columns.map(({ header }) => header).join() === OWN_HEADERS.join();
  const read = isOwn && options.columns.size === 0 ? personAsWritten : personFrom;
  const roster = new Roster();
  for await (const batch of inBatches(rows)) {
    for (const row of batch) {
      roster.add(row.number, read(rowFacts(row, columns)));
      // A large file is never held both as rows and as people.
      row.cells.clear();
    }
  }
  return { columns, roster };
}

async function fromWorkbook(bytes: Buffer, options: ReadOptions): Promise<ContactFile> {
  const all = await readXlsx(bytes);
  const withPhones = all.filter(({ rows }) => holdsPhones(rows));
  const [sheet] = (withPhones.length > 0 ? withPhones : all)
    .filter(({ name }) => !options.sheet || name === options.sheet)
    .sort((a, b) => b.rows.length - a.rows.length);
  if (!sheet) throw unreadable('This workbook has no such sheet of contacts.');
  return {
    format: 'xlsx',
    ...(await fromRows(sheet.rows, options)),
    sheets: withPhones.map(({ name }) => name),
    sheet: sheet.name,
  };
}

async function fromCards(text: string, encoding: string): Promise<ContactFile> {
  const starts = text.split(/^BEGIN:VCARD/im, importLimits.rows + 2).length - 1;
  if (starts > importLimits.rows) throw tooManyRows('card');
  const roster = new Roster();
  let position = 0;
  for await (const cards of inBatches(readCards(text, encoding))) {
    for (const card of cards) roster.add(++position, personFrom(cardFacts(card)));
  }
  return { format: 'vcard', columns: [], roster };
}

function toText(bytes: Buffer, encoding: string): string {
  const text = decode(bytes, encoding);
  // UTF-16 passes for other encodings, with a NUL beside every letter.
  if (text === undefined || /^.{0,3}(\0.){3}/s.test(text))
    throw undecodable(
      `This file could not be read as ${encodingLabel(encoding)} text. Choose the encoding that it was saved in: from Outlook or Excel, that is usually ${encodingLabel('windows-1252')}.`,
    );
  if (!/\S/.test(text)) throw unreadable('This file is empty. Export your contacts again.');
  return text;
}

/** The kind of file is told by what it holds, since names and types are often wrong. */
export async function readContactFile(bytes: Buffer, options: ReadOptions): Promise<ContactFile> {
  const start = bytes.toString('latin1', 0, 100);
  if (start.startsWith('PK\x03\x04')) return fromWorkbook(bytes, options);
  const otherKind = OTHER_KINDS.find(([pattern]) => pattern.test(start))?.[1];
  if (otherKind) throw wrongKind(otherKind);

  const text = toText(bytes, options.encoding);
  if (isVcard(text)) return fromCards(text, options.encoding);
  return { format: 'csv', ...(await fromRows(await readCsv(text), options)) };
}
