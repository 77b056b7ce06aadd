// Words of English, Spanish and French that both headers and labels use, as `wordsOf` spells them.
import { foldText } from '@sbm/contract';

/** `Address_1 ZipCode` becomes `address 1 zip code`. */
export function wordsOf(text: string): string {
  const spaced = text.replace(/(?<=\p{Ll})(?=\p{Lu})|(?<=\p{L})(?=\d)/gu, ' ');
  return foldText(spaced).replace(/\be mail/g, 'email');
}

/** Finds any of these `|`-separated words, also in the plural. */
export function anyOf(...words: string[]): RegExp {
  return new RegExp(`\\b(?:${words.join('|')})(?:e?s)?\\b`);
}

export const PHONE = 'phone|telephone|tel|ph|phn|phonenumber|telefono|telefone|telefon|tlf|telf';
export const MOBILE =
  'mobile|mobilephone|mob|cell|cellphone|cellular|i ?phone|whats ?app|wireless|movil|mobil|cel|celular|cellulaire|portable';
export const TEXTS = 'text|texting|txt|sms|texto';
export const MAIN = 'main|primary|pref|preferred|best|default|principal';
export const NOT_MAIN =
  'home|house|work|office|business|company|other|alt|alternate|alternative|secondary|second|2nd|additional|landline|evening|pager|car|radio|tty|casa|fijo|trabajo|oficina|otro|domicile|maison|fixe|bureau|travail|autre';
export const FAX = 'fax|homefax|workfax|otherfax|facsimile|telecopie|telecopieur';
export const SOMEONE_ELSE =
  'assistant|secretary|manager|spouse|wife|husband|partner|son|daughter|mom|mother|dad|father|sister|brother|neighbou?r|emergency|kin|referred|referrer|referral|referring|technician|tech|salesperson|rep|doctor|physician|pharmacy|insurance|espos[ao]|hij[ao]|emergencia|conjointe?|urgence';
