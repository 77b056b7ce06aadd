import { foldText } from '@sbm/contract';

const WORD = /([\p{L}\p{M}\p{N}'’]+)/u;
const WORDS_BEFORE_MATCH = 4;

interface Piece {
  text: string;
  matches: boolean;
}

/** A text from just before its first match, cut into the words that match and the rest. */
export function excerpt(body: string, query: string): Piece[] {
  const terms = foldText(query).split(' ').filter(Boolean);
  const cut = (words: string): Piece[] =>
    words
      .split(WORD)
      .map((text) => ({ text, matches: terms.some((term) => foldText(text).startsWith(term)) }));
  // It starts at a space, since half of an amount is another amount.
  const words = body.trim().split(/\s+/);
  const start =
    words.findIndex((word) => cut(word).some(({ matches }) => matches)) - WORDS_BEFORE_MATCH;
  return cut(start > 0 ? `…${words.slice(start).join(' ')}` : words.join(' '));
}
