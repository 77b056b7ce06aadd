// Reads the syntax of vCard 2.1, 3.0 and 4.0. No library reads the quoted-printable of Android's.
import { decode } from './decode.ts';
import { undecodable, unreadable } from './refusals.ts';

export interface Property {
  /** In upper case, like the parameters. */
  name: string;
  /** Ties `item1.TEL` to its `item1.X-ABLabel`. */
  group: string;
  parameters: string;
  /** Still escaped: see `unescapeValue` and `valueParts`. */
  value: string;
}

const QUOTED_PRINTABLE = /^[^:]*;(ENCODING=)?QUOTED-PRINTABLE[;:]/i;
const PROPERTY_START = /^\s*(?:([\w-]+)\.)?([\w-]+)(;(?:[^:"]|"[^"]*"){0,2000})?:/;

export function isVcard(text: string): boolean {
  return /^\s*BEGIN:VCARD/i.test(text);
}

/** Joins folded lines: those that start with a space, and those after quoted-printable's `=`. */
function* unfold(text: string): Generator<string> {
  let pieces: string[] = [];
  let isQuoted = false;
  let breaksSoftly = false;
  for (const [, line = ''] of text.matchAll(/([^\r\n]*)(?:\r{0,2}\n|\r|$)/g)) {
    let piece = line;
    if (!breaksSoftly || /^END:VCARD\s*$/i.test(line)) {
      if (/^[ \t]/.test(line)) piece = line.slice(1);
      else {
        yield pieces.join('');
        pieces = [];
        isQuoted = QUOTED_PRINTABLE.test(line);
      }
    }
    breaksSoftly = isQuoted && piece.trimEnd().endsWith('=');
    pieces.push(breaksSoftly ? piece.trimEnd().slice(0, -1) : piece);
  }
  yield pieces.join('');
}

function decodeQuotedPrintable(value: string, charset: string, card: number): string {
  return value.replace(/[ -~]+/g, (run) => {
    const bytes = run.replace(/=([\dA-F]{2})/gi, (_, hex: string) =>
      String.fromCharCode(parseInt(hex, 16)),
    );
    const text = decode(Buffer.from(bytes, 'latin1'), charset);
    if (text !== undefined) return text;
    throw undecodable(
      `Card ${card} could not be read as ${charset.toUpperCase()} text. Choose another encoding, or export the file again.`,
    );
  });
}

function readProperty(line: string, encoding: string, card: number): Property | undefined {
  const start = PROPERTY_START.exec(line);
  if (!start) return undefined;
  const [, group = '', name = '', parameters = ''] = start.map((part) => part?.toUpperCase());
  let value = line.slice(start[0].length);
  if (parameters.includes('QUOTED-PRINTABLE')) {
    const charset = /CHARSET="?([\w-]+)/.exec(parameters)?.[1] ?? encoding;
    value = decodeQuotedPrintable(value, charset, card);
  }
  return { name, group, parameters, value };
}

/** Each card's properties. `encoding` is for quoted-printable values that name no charset. */
export function* readCards(text: string, encoding: string): Generator<Property[]> {
  let properties: Property[] = [];
  let card = 1;
  // A card may hold another, for the person's agent.
  let depth = 0;
  for (const line of unfold(text)) {
    const property = readProperty(line, encoding, card);
    if (property?.name === 'BEGIN') depth++;
    else if (property?.name === 'END' && depth > 0) {
      if (--depth > 0) continue;
      yield properties;
      properties = [];
      card++;
    } else if (property && depth === 1) properties.push(property);
  }
  if (depth > 0) throw unreadable(`This file is cut off in card ${card}. Export it again.`);
}

export function unescapeValue(value: string): string {
  return value.replace(/\\([\\,;:n])/gi, (_, sign: string) => (/n/i.test(sign) ? '\n' : sign));
}

/** The parts of a name, address or organization. */
export function valueParts(value: string): string[] {
  if (!value.includes('\\')) return value.split(';');
  const parts: string[] = [];
  let start = 0;
  for (const match of value.matchAll(/\\.|;/g)) {
    if (match[0] !== ';') continue;
    parts.push(value.slice(start, match.index));
    start = match.index + 1;
  }
  return [...parts, value.slice(start)].map(unescapeValue);
}
