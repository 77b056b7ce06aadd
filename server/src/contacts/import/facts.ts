import type { ColumnMeaning } from '@sbm/contract';

/** One thing that a file says about a person: a filled cell, or a part of a vCard. */
export interface Fact {
  meaning: ColumnMeaning;
  value: string;
  /** What the file calls it. */
  header: string;
  /** Shared by the parts of one address, and by a number and its label. */
  group: string;
}

export function oneLine(text: string): string {
  return text.replace(/\s{2,}|[^\S ]/g, ' ').trim();
}

export function valuesOf(facts: Fact[], meaning: ColumnMeaning): string[] {
  return facts.filter((fact) => fact.meaning === meaning).map((fact) => fact.value);
}

export function firstOf(facts: Fact[], meaning: ColumnMeaning): string {
  return facts.find((fact) => fact.meaning === meaning)?.value ?? '';
}

const YES =
  /^(y|yes|true|t|1|x|on|ok|s[ií]|oui|vrai|verdadero|enabled|allowed|subscribed|opt(ed)?[ _-]?in|[✓✔☑✅]\uFE0F?)\.?$/iu;
const NO =
  /^(n|no|false|f|0|off|non|faux|falso|disabled|declined|unsubscribed|opt(ed)?[ _-]?out|stop)\.?$/i;

export function yesOrNo(value: string): boolean | undefined {
  const word = value.normalize('NFKC').replace(/\.0+$/, '');
  if (YES.test(word)) return true;
  return NO.test(word) ? false : undefined;
}

/** What people and spreadsheets put where they have nothing. */
export function isFiller(value: string): boolean {
  return /^(n\/a|none|null|undefined|[-–—?.]+|#(n\/a|ref!|value!|name\?|div\/0!))$/i.test(value);
}
