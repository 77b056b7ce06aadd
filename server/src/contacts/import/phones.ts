// Which of a person's numbers is the one to text.
import { formatPhone, shorten, type ColumnMeaning, type SkipCause } from '@sbm/contract';
import { firstOf, oneLine, type Fact } from './facts.ts';
import { findPhones, type FoundPhone } from './phone-cell.ts';
import {
  anyOf,
  FAX,
  MAIN,
  MOBILE,
  NOT_MAIN,
  PHONE,
  SOMEONE_ELSE,
  TEXTS,
  wordsOf,
} from './words.ts';

const BEST_FIRST = ['texted', 'mobile', 'main', 'other'] as const;

type PhoneKind = (typeof BEST_FIRST)[number] | 'fax' | 'someoneElses';
type KnownPhone = FoundPhone & { kind: PhoneKind };

const KIND_OF_COLUMN: Partial<Record<ColumnMeaning, PhoneKind>> = {
  textPhone: 'texted',
  mobile: 'mobile',
  phone: 'main',
  otherPhone: 'other',
  fax: 'fax',
};

const KIND_OF_LABEL: [PhoneKind, RegExp][] = [
  ['other', anyOf(`(?:${PHONE}) (?:or |and )?fax`, `(?:no|not|dont) (?:${TEXTS})`)],
  ['fax', anyOf(FAX, '^f$')],
  ['someoneElses', anyOf(SOMEONE_ELSE)],
  ['mobile', anyOf(MOBILE, TEXTS, '^[cm]$')],
  ['main', anyOf(MAIN)],
  ['other', anyOf(NOT_MAIN, '^[how]$')],
];

const USUAL_WORD = new RegExp(`^(${[PHONE, MOBILE, TEXTS, MAIN, NOT_MAIN].join('|')}|.?)$`);

export function isPhoneColumn(meaning: ColumnMeaning | undefined): boolean {
  return meaning !== undefined && meaning !== 'fax' && meaning in KIND_OF_COLUMN;
}

function kindOf(label: string, ofColumn: PhoneKind): PhoneKind {
  if (!label || ofColumn === 'fax') return ofColumn;
  const words = wordsOf(label);
  const kind = KIND_OF_LABEL.find(([, pattern]) => pattern.test(words))?.[0] ?? ofColumn;
  return ofColumn === 'texted' && kind !== 'fax' && kind !== 'someoneElses' ? ofColumn : kind;
}

/** Puts back the codes that a file keeps in columns of their own. */
function withCodes(number: string, facts: Fact[]): string {
  const national = /^\d{3}\D?\d{4}$/.test(number) ? firstOf(facts, 'areaCode') + number : number;
  const country = /\b[2-9]\d{0,2}\b/.exec(firstOf(facts, 'callingCode'))?.[0];
  return country && !/^(\+|00)/.test(national) ? `+${country} ${national}` : national;
}

function phonesIn(fact: Fact, ofColumn: PhoneKind, facts: Fact[]): KnownPhone[] {
  const beside = facts.filter(({ group }) => group === fact.group);
  return findPhones(withCodes(fact.value, facts)).map(({ phone, ...found }) => {
    const label = `${firstOf(beside, 'phoneLabel')} ${found.label}`.trim();
    const extension = found.extension || firstOf(beside, 'extension');
    return { phone, extension, label, kind: kindOf(label, ofColumn) };
  });
}

export interface NoPhone {
  cause: SkipCause;
  reason: string;
}

function whyNone(phones: KnownPhone[], [unread]: string[]): NoPhone {
  if (unread) {
    const problem = /\de\+?\d+$/i.test(unread)
      ? 'lost digits in a spreadsheet. Format the column as text and save it again'
      : 'is not a valid phone number with its area code';
    return { cause: 'invalid_phone', reason: `“${shorten(unread, 40)}” ${problem}.` };
  }
  if (phones.some(({ kind }) => kind === 'someoneElses'))
    return { cause: 'no_phone', reason: 'The only number is marked as someone else’s.' };
  return phones.length > 0
    ? { cause: 'fax_only', reason: 'Only a fax number.' }
    : { cause: 'no_phone', reason: 'No phone number.' };
}

export interface ChosenPhone {
  phone: string;
  /** What stands beside it, if that is more than "cell" or "home". */
  remark: string;
  /** The remaining numbers, without faxes. */
  otherPhones: FoundPhone[];
  notes: string[];
}

export function choosePhone(facts: Fact[]): ChosenPhone | NoPhone {
  const phones: KnownPhone[] = [];
  const unread: string[] = [];
  for (const fact of facts) {
    const kind = KIND_OF_COLUMN[fact.meaning];
    if (!kind) continue;
    const found = phonesIn(fact, kind, facts);
    phones.push(...found);
    if (found.length === 0 && kind !== 'fax' && /\d/.test(fact.value)) unread.push(fact.value);
  }

  const chosen = BEST_FIRST.map((best) => phones.find(({ kind }) => kind === best)).find(Boolean);
  if (!chosen) return whyNone(phones, unread);

  const { phone, label } = chosen;
  const extension = phones.find((same) => same.phone === phone && same.extension)?.extension;
  const notes = unread.map((value) => `Other number: ${oneLine(value)}`);
  if (extension) notes.push(`Phone ext. ${extension}`);
  const labelWords = label ? wordsOf(label).split(' ') : [];
  const remark = labelWords.every((word) => USUAL_WORD.test(word)) ? '' : label;
  const otherPhones = phones.filter((other) => other.phone !== phone && other.kind !== 'fax');
  return { phone, remark, otherPhones, notes };
}

export function describePhone({ phone, extension, label }: FoundPhone): string {
  const words = oneLine(label.replace(/\b(pref|phone|tel)\b/gi, ''));
  return formatPhone(phone) + (extension && ` ext. ${extension}`) + (words && ` (${words})`);
}
