// What each column holds: by its header, checked against its values and the other columns.
import type { ColumnMeaning } from '@sbm/contract';
import { addressGroup, isAddressPart } from './addresses.ts';
import { isFiller, yesOrNo } from './facts.ts';
import { headerMeaning } from './header-meanings.ts';
import { findPhones } from './phone-cell.ts';
import { isPhoneColumn } from './phones.ts';
import { anyOf, MAIN, NOT_MAIN, PHONE, TEXTS, wordsOf } from './words.ts';

export interface Column {
  header: string;
  /** Its first filled cells. */
  values: string[];
  meaning: ColumnMeaning;
  group: string;
}

type Draft = Pick<Column, 'header' | 'values'> & { words: string; meaning?: ColumnMeaning };

const isPhone = (value: string): boolean =>
  findPhones(value).some(({ label }) => label.length < 30);
const isEmail = (value: string): boolean => /^[^\s@]+@\S+$/.test(value);
const isYesOrNo = (value: string): boolean => yesOrNo(value) !== undefined;
const isStreet = (value: string): boolean => /^\d+\w? \S+ \p{L}/u.test(value);
const isName = (value: string): boolean => /^\p{L}[^\d@]{1,60}$/u.test(value) && !isYesOrNo(value);
const isOneWord = (value: string): boolean => isName(value) && !value.includes(' ');

function mostly({ values }: Draft, test: (value: string) => boolean): boolean {
  const filled = values.filter((value) => !isFiller(value));
  return filled.length > 0 && filled.filter(test).length * 2 >= filled.length;
}

/** "Customer", "Contact", "Text" and "Home" each mean what their values show. */
function meaningAlone(column: Draft): ColumnMeaning | undefined {
  const { header, words } = column;
  const meaning = headerMeaning(header);
  const isOpen = !meaning || meaning === 'name' || meaning === 'company';
  if ((isOpen || isPhoneColumn(meaning)) && mostly(column, isYesOrNo)) {
    if (/^(customer|cliente?)$/.test(words)) return 'isCustomer';
    if (column.values.some(isPhone) || meaning === 'name') return meaning;
    return anyOf(TEXTS).test(words) ? 'textsAllowed' : 'ignore';
  }
  if ((isOpen || meaning === 'textsAllowed') && mostly(column, isPhone)) {
    if (anyOf(TEXTS).test(words)) return 'textPhone';
    if (anyOf(NOT_MAIN).test(words)) return 'otherPhone';
    if (anyOf(MAIN, 'contacto?$').test(words)) return 'phone';
  }
  return meaning;
}

/** Beside "Apellido", "Nombre" is the first name. Beside "Prénom", "Nom" is the last. */
function completeNamePair(columns: Draft[]): void {
  const has = (meaning: ColumnMeaning): boolean => columns.some((c) => c.meaning === meaning);
  const bare = columns.find(({ words }) => /^(name|nom|nombres?)( s)?$/.test(words));
  if (bare && has('firstName') !== has('lastName'))
    bare.meaning = has('firstName') ? 'lastName' : 'firstName';
}

/** Finds by their values the columns that no header names. */
function guessFromValues(columns: Draft[]): void {
  const lacks = (...meanings: ColumnMeaning[]): boolean =>
    !columns.some(({ meaning }) => meaning && meanings.includes(meaning));
  const unknown = (isWanted: boolean, test: (value: string) => boolean): Draft[] =>
    columns.filter((c) => !c.meaning && (isWanted || !c.header) && mostly(c, test));

  const lacksPhone = !columns.some(({ meaning }) => isPhoneColumn(meaning));
  for (const column of unknown(lacksPhone, isPhone)) column.meaning = 'phone';
  for (const column of unknown(lacks('email'), isEmail)) column.meaning = 'email';
  for (const column of unknown(lacks('address', 'street'), isStreet)) column.meaning = 'address';

  const [name, next] = lacks('name', 'firstName', 'lastName') ? unknown(true, isName) : [];
  if (!name || (name.header && !lacks('company'))) return;
  const isPair = next && columns[columns.indexOf(name) + 1] === next;
  if (isPair && mostly(name, isOneWord) && mostly(next, isOneWord)) {
    name.meaning = 'firstName';
    next.meaning = 'lastName';
  } else name.meaning = 'name';
}

const NOT_OF_PHONE_GROUP = new RegExp(
  anyOf(PHONE, 'number|value|type|label|kind|tipo|de|ext|extension|poste').source,
  'g',
);

function groupOf(meaning: ColumnMeaning, words: string): string {
  if (isAddressPart(meaning)) return addressGroup(words);
  return `phone${words.replace(NOT_OF_PHONE_GROUP, '').replaceAll(' ', '')}`;
}

const startsAddress = (meaning: ColumnMeaning): boolean => ['address', 'street'].includes(meaning);

/** A bare "City" or "Ext" belongs to the nearest address or number on its left. */
function adoptStrays(columns: Column[]): void {
  for (const [index, column] of columns.entries()) {
    const isOfPhone = column.meaning === 'extension' || column.meaning === 'phoneLabel';
    if (!isOfPhone && column.group !== '') continue;
    const leads = ({ meaning }: Column): boolean =>
      isOfPhone ? isPhoneColumn(meaning) : startsAddress(meaning);
    if (columns.some((other) => leads(other) && other.group === column.group)) continue;
    column.group = (columns.slice(0, index).findLast(leads) ?? columns.find(leads) ?? column).group;
  }
}

/** An "Address" beside a city or ZIP code, with no street, is the street. */
function narrowAddresses(columns: Column[]): void {
  for (const column of columns.filter(({ meaning }) => meaning === 'address')) {
    const parts = columns.filter(({ group }) => group === column.group).map((c) => c.meaning);
    const isPart = parts.some((part) => ['street2', 'city', 'zip'].includes(part));
    if (isPart && !parts.includes('street')) column.meaning = 'street';
  }
}

/** `chosen` holds the user's own choices, by the column's index. */
export function understandColumns(
  found: Pick<Column, 'header' | 'values'>[],
  chosen: Map<number, ColumnMeaning>,
): Column[] {
  const drafts = found.map((column): Draft => ({ ...column, words: wordsOf(column.header) }));
  for (const draft of drafts) draft.meaning = meaningAlone(draft);
  completeNamePair(drafts);
  guessFromValues(drafts);

  const columns = drafts.map(({ header, values, words, meaning: understood }, index): Column => {
    const isJotting = !header && values.length > 0;
    const meaning = chosen.get(index) ?? understood ?? (isJotting ? 'notes' : 'ignore');
    return { header, values, meaning, group: groupOf(meaning, words) };
  });
  adoptStrays(columns);
  narrowAddresses(columns);
  return columns;
}
