// Finds the numbers in a cell such as "home 303-555-0122 / cell 303-555-0123 x4".
import { normalizePhone } from '@sbm/contract';

export interface FoundPhone {
  phone: string;
  extension: string;
  /** The words that stand with the number. */
  label: string;
}

const INTERNATIONAL = String.raw`\(?(?:\+|00|011) ?[2-9](?:[ ().-]{0,2}\d){7,14}`;
const NORTH_AMERICAN = String.raw`(?:(?:\(?\+ ?|00)?1[ ).-]{0,3})?\(?\d{3}[ )./-]{0,4}\d{3}[ ./-]{0,3}\d{2}[ .-]?\d{2}`;
const EXTENSION = String.raw`[ ,;(]{0,3}(?:extension|extn?|ex|x|poste|#)[ .:=#]{0,3}(\d{1,6})\)?`;
/** Phones store an extension after a pause, which they write as a comma or a semicolon. */
const PAUSE = String.raw`[,;pw]{1,5}(\d{1,6})(?![ )./-]{0,2}\d)#?`;
const NUMBER = new RegExp(
  String.raw`(?<!\d)(${INTERNATIONAL}|${NORTH_AMERICAN})(?:${EXTENSION}|${PAUSE})?(?!\d)`,
  'gi',
);
const JUST_A_NUMBER = new RegExp(`^${NORTH_AMERICAN}$`);
const LONGEST_CELL = 1000;

/** Undoes what a spreadsheet does to a number, as long as it kept every digit. */
function asTyped(cell: string): string {
  const whole = /^(1?\d(?:[\s.,]\d{3}){3}|\d+)(?:[.,]00?)?$/.exec(cell)?.[1];
  if (whole) return whole.replace(/\D/g, '');
  const [, first, rest = '', power] = /^(\d)[.,](\d+)e\+?(\d+)$/i.exec(cell) ?? [];
  if (first) return rest.length >= Number(power) ? String(Number(`${first}.${rest}e${power}`)) : '';
  return cell
    .normalize('NFKC')
    .replace(/(?<![\w.+-])[\w.+-]+@[\w.-]+/g, '')
    .replace(/\p{Cf}/gu, '')
    .replace(/[\p{Pd}−]/gu, '-');
}

/** Shares out the words between two numbers: those of the earlier, and those of the later. */
function splitBetween(words: string, labelsFollow: boolean): [string, string] {
  const [, earlier, later = ''] =
    /^(.*)(?:[\n/,;|]|:::| or )(.*)$/s.exec(words) ?? /^(\s*\(.*\))(.*)$/.exec(words) ?? [];
  if (earlier !== undefined) return [earlier, later];
  return labelsFollow ? [words, ''] : ['', words];
}

function tidyLabel(words: string): string {
  return words.replace(/[\s()[\]:;,/|]+/g, ' ').replace(/^[ '".-]+|[ '".-]+$/g, '');
}

export function findPhones(cell: string): FoundPhone[] {
  if (cell.length > LONGEST_CELL) return [];
  const only = JUST_A_NUMBER.test(cell) && normalizePhone(cell);
  if (only) return [{ phone: only, extension: '', label: '' }];

  const text = asTyped(cell);
  const matches = [...text.matchAll(NUMBER)];
  const ends = [0, ...matches.map((match) => match.index + match[0].length)];
  const gaps = ends.map((end, index) => text.slice(end, matches[index]?.index));
  const labelsFollow = !gaps[0] && Boolean(gaps.at(-1));

  const found: FoundPhone[] = [];
  let before = gaps[0] ?? '';
  for (const [index, [, digits = '', extension, afterPause]] of matches.entries()) {
    const gap = gaps[index + 1] ?? '';
    const [after, next] = index + 1 < matches.length ? splitBetween(gap, labelsFollow) : [gap, ''];
    // The tail of a longer number, such as 44 207 946 0958, would be some stranger's.
    const isTail = /^\W*\d{1,4}[ ).-]{0,2}$/.test(before);
    const phone = isTail ? null : normalizePhone(digits.replace(/^\(?(\+|00)/, '+'));
    const label = tidyLabel(`${before} ${after}`);
    if (phone) found.push({ phone, extension: extension ?? afterPause ?? '', label });
    before = next;
  }
  return found;
}

export function holdsPhone(cell: string): boolean {
  return findPhones(cell).length > 0;
}
