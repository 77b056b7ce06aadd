import { foldText } from '@sbm/contract';

const WORD = /([\p{L}\p{M}\p{N}'’]+)/u;
/** Words and the gaps between them, before the first match. */
const LEAD_IN = 8;

/** A text from just before its first match, cut into the words that match and the rest. */
export function excerpt(body: string, query: string): { text: string; matches: boolean }[] {
  const terms = foldText(query).split(' ').filter(Boolean);
  const pieces = body
    .replace(/\s+/g, ' ')
    .split(WORD)
    .map((text) => ({ text, matches: terms.some((term) => foldText(text).startsWith(term)) }));
  const start = pieces.findIndex(({ matches }) => matches) - LEAD_IN;
  return start > 1 ? [{ text: '…', matches: false }, ...pieces.slice(start)] : pieces;
}
