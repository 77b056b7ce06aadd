import type { ColumnMeaning } from '@sbm/contract';
import { firstOf, oneLine, valuesOf, type Fact } from './facts.ts';

const PARTS: ColumnMeaning[] = ['address', 'street', 'street2', 'city', 'state', 'zip', 'country'];

/** Where the work is done comes first, and where the bill goes last. */
const KINDS: [kind: string, words: RegExp][] = [
  ['service', /\b(service|property|job|site|location)\b/],
  ['shipping', /\b(ship|shipping|delivery)\b/],
  ['home', /\bhome\b/],
  ['', /^$/],
  ['work', /\b(work|business|office|company)\b/],
  ['mailing', /\bmailing\b/],
  ['other', /\b(other|secondary)\b/],
  ['billing', /\b(bill|billing)\b/],
];

const HOME_COUNTRY = /^(u\.?s\.?a?\.?|united states( of america)?)$/i;

export function isAddressPart(meaning: ColumnMeaning): boolean {
  return PARTS.includes(meaning);
}

/** Which of a row's addresses a header speaks of. The 2 of a bare "Address 2" is only a line. */
export function addressGroup(words: string): string {
  const kind = KINDS.find(([, pattern]) => pattern.test(words))?.[0] ?? '';
  return kind + (/\baddress (\d+) \w/.exec(words)?.[1] ?? '');
}

function rank(group: string): number {
  return KINDS.findIndex(([kind]) => kind === group.replace(/\d+/, ''));
}

function fromParts(parts: Fact[]): string {
  const country = firstOf(parts, 'country').replace(HOME_COUNTRY, '');
  const code = firstOf(parts, 'zip').replace(/^'|\.0$/g, '');
  // A spreadsheet drops the zero that a ZIP code of the Northeast starts with.
  const zip = !country && /^\d{4}$/.test(code) ? `0${code}` : code;
  const lines = [
    ...valuesOf(parts, 'street'),
    ...valuesOf(parts, 'street2'),
    firstOf(parts, 'city'),
    `${firstOf(parts, 'state')} ${zip}`,
  ].join('\n');
  return lines.trim() && `${lines}\n${country}`;
}

function onOneLine(address: string): string {
  const lines = address.split(/,? ?\n/).map(oneLine);
  return lines.filter((line) => line && !HOME_COUNTRY.test(line)).join(', ');
}

/** A person's addresses, each on one line, the most useful first. */
export function addressesIn(facts: Fact[]): string[] {
  const all = facts.filter((fact) => isAddressPart(fact.meaning));
  const groups = [...new Set(all.map((fact) => fact.group))].sort(
    (a, b) => rank(a) - rank(b) || a.localeCompare(b),
  );
  return groups
    .flatMap((group) => {
      const parts = all.filter((fact) => fact.group === group);
      const whole = valuesOf(parts, 'address').flatMap((value) => value.split(':::'));
      return whole.length > 0 ? whole : fromParts(parts);
    })
    .map(onOneLine)
    .filter(Boolean);
}
