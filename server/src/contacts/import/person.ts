import { field } from '@sbm/contract';
import { addressesIn } from './addresses.ts';
import { firstOf, isFiller, oneLine, valuesOf, type Fact } from './facts.ts';
import { marksIn, requestsIn, splitTags, tagsIn, type Mark } from './marks.ts';
import type { FoundPhone } from './phone-cell.ts';
import { choosePhone, isPhoneColumn, type NoPhone } from './phones.ts';

/** Someone who can be texted. The first name, e-mail and address are theirs; the rest become notes. */
export interface Person {
  phone: string;
  names: string[];
  emails: string[];
  addresses: string[];
  otherPhones: FoundPhone[];
  tags: string[];
  marks: Mark[];
  notes: string[];
}

export type Untextable = NoPhone & { name: string };

function nameIn(facts: Fact[]): string {
  const first = firstOf(facts, 'firstName');
  // Spanish lists give each of two surnames a column.
  const last = [...new Set(valuesOf(facts, 'lastName'))].join(' ');
  // Beside one part of a name, a column called "Name" may still hold all of it.
  const whole = (first.endsWith(` ${last}`) && first) || (last.startsWith(`${first} `) && last);
  const joined = oneLine(whole || `${first} ${firstOf(facts, 'middleName')} ${last}`);
  return oneLine(firstOf(facts, 'name') || joined || firstOf(facts, 'company'));
}

/** A column such as "Contact info" holds numbers and e-mail addresses alike. */
function emailCells(facts: Fact[]): string[] {
  const all = facts.filter(({ value }) => value.includes('@'));
  const amongPhones = all.filter(({ meaning }) => isPhoneColumn(meaning)).map(({ value }) => value);
  return [...valuesOf(all, 'email'), ...valuesOf(all, 'otherEmail'), ...amongPhones];
}

function emailsIn(value: string): string[] {
  return value
    .split(/[\s,;:<>()|/"]+/)
    .filter((word) => word.includes('@'))
    .flatMap((word) => field.email.safeParse(word.replace(/\.$/, '')).data ?? []);
}

function notesIn(facts: Fact[], name: string): string[] {
  return facts.flatMap(({ meaning, value, header }) => {
    if (meaning === 'notes') return value;
    if (meaning === 'detail') return header ? `${oneLine(header)}: ${value}` : value;
    return meaning === 'company' && oneLine(value) !== name ? `Company: ${oneLine(value)}` : [];
  });
}

export function personFrom(allFacts: Fact[]): Person | Untextable {
  const facts = allFacts.filter(({ meaning, value }) => {
    const isSurname = meaning === 'lastName' && value === 'Null';
    return isSurname || !isFiller(value);
  });
  const chosen = choosePhone(facts);
  if ('cause' in chosen) return { ...chosen, name: nameIn(facts) };

  // A list with no columns has lines like "Ana Ruiz 512-555-0100".
  const isLine = facts.length === 1 && !facts[0]?.header;
  const name = isLine ? chosen.remark : nameIn(facts);
  const notes = [...notesIn(facts, name), ...chosen.notes];
  if (chosen.remark && !isLine) notes.push(`Phone: ${chosen.remark}`);

  const emails = emailCells(facts).flatMap((cell) => {
    const found = emailsIn(cell);
    if (found.length === 0) notes.push(`E-mail: ${oneLine(cell)}`);
    return found;
  });
  const tags = tagsIn(facts);
  return {
    phone: chosen.phone,
    names: name ? [name] : [],
    // A copy drops the spare room of a grown array, which adds up over 100,000 people.
    emails: emails.slice(),
    addresses: addressesIn(facts).slice(),
    otherPhones: chosen.otherPhones.slice(),
    tags: tags.slice(),
    marks: marksIn(facts, [...tags, ...requestsIn(notes)]),
    notes: notes.slice(),
  };
}

/** For our own export, where tidying would change what someone typed. */
export function personAsWritten(facts: Fact[]): Person | Untextable {
  const person = personFrom(facts);
  if ('cause' in person) return person;
  return {
    ...person,
    names: valuesOf(facts, 'name'),
    addresses: valuesOf(facts, 'address'),
    tags: valuesOf(facts, 'tags').flatMap(splitTags),
    marks: marksIn(facts, []),
    notes: [...valuesOf(facts, 'notes'), ...person.notes],
  };
}

/** A later row with the same number adds to the first. */
export function absorb(first: Person, later: Person): void {
  for (const list of ['names', 'emails', 'addresses', 'tags', 'notes'] as const) {
    for (const item of later[list]) first[list].push(item);
  }
  first.otherPhones.push(...later.otherPhones);
  first.marks.push(...later.marks);
}

/** Accounting tools list a customer's jobs as "Customer:Job". */
export function isSameName(one: string, other: string): boolean {
  const customer = (name: string): string => name.replace(/:.*/, '').toLowerCase();
  return customer(one) === customer(other);
}
