import { diff3Merge } from 'node-diff3';

/** The library's work grows with the square of how often a word repeats. */
const MAX_REPEATS = 400;

function words(text: string): string[] {
  return text.match(/\s*\S+|\s+/g) ?? [];
}

function isTooRepetitive(all: string[]): boolean {
  const counts = new Map<string, number>();
  for (const word of all) counts.set(word, (counts.get(word) ?? 0) + 1);
  return Math.max(...counts.values()) > MAX_REPEATS;
}

function keepBoth(theirs: string, mine: string): string {
  return theirs.trim() && mine.trim() ? `${theirs} / ${mine.trimStart()}` : theirs + mine;
}

/** Merges two edits of `base`, word by word. Where they changed the same words, both are kept. */
export function mergeText(
  base: string,
  theirs: string,
  mine: string,
): { text: string; hasClashed: boolean } {
  if (theirs === base || theirs === mine) return { text: mine, hasClashed: false };
  if (mine === base) return { text: theirs, hasClashed: false };

  // The space makes a first word the same token as when something is put before it.
  const [a = [], o = [], b = []] = [theirs, base, mine].map((text) => words(` ${text}`));
  if (isTooRepetitive(o)) return { text: keepBoth(theirs, mine), hasClashed: true };
  const regions = diff3Merge(a, o, b);
  const parts = regions.map(({ ok = [], conflict }) =>
    conflict ? keepBoth(conflict.a.join(''), conflict.b.join('')) : ok.join(''),
  );
  return {
    text: parts.join('').replace(/^ /, ''),
    hasClashed: regions.some(({ conflict }) => conflict),
  };
}
