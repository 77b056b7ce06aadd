import { diff3Merge, diffIndices } from 'node-diff3';

/** The library's work grows with the square of how often a word repeats. */
const MAX_REPEATS = 400;

export interface Merge {
  text: string;
  hasClashed: boolean;
}

/** Each word has the space before it. The first gets one too, to stay the same once it is second. */
function words(text: string): string[] {
  return ` ${text}`.match(/\s*\S+|\s+/g) ?? [];
}

function isTooRepetitive(all: string[]): boolean {
  const counts = new Map<string, number>();
  for (const word of all) counts.set(word, (counts.get(word) ?? 0) + 1);
  return Math.max(...counts.values()) > MAX_REPEATS;
}

/** How much is the same at the start, and then at the end. */
export function sharedEnds(
  before: ArrayLike<string>,
  after: ArrayLike<string>,
): { head: number; tail: number } {
  const most = Math.min(before.length, after.length);
  let [head, tail] = [0, 0];
  while (head < most && before[head] === after[head]) head++;
  while (head + tail < most && before[before.length - 1 - tail] === after[after.length - 1 - tail])
    tail++;
  return { head, tail };
}

/** Both changes, if that of `first` ends where that of `second` begins. */
function sideBySide(base: string[], first: string[], second: string[]): string | undefined {
  const [early, late] = [sharedEnds(base, first), sharedEnds(base, second)];
  const seam = base.length - early.tail;
  const bothInsertHere = early.head === base.length - late.tail;
  if (seam > late.head || bothInsertHere) return undefined;
  return [...first.slice(0, first.length - early.tail), ...second.slice(seam)].join('');
}

/** The library also calls it a conflict when two changes only touch. */
function settle(base: string[], theirs: string[], mine: string[]): Merge {
  const both = sideBySide(base, theirs, mine) ?? sideBySide(base, mine, theirs);
  if (both !== undefined) return { text: both, hasClashed: false };
  const [first, second] = [theirs.join(''), mine.join('')];
  const text = first.trim() && second.trim() ? `${first.trimEnd()} /${second}` : first + second;
  return { text, hasClashed: true };
}

/** Merges two edits of `base`, word by word. Where they changed the same words, both are kept. */
export function mergeText(base: string, theirs: string, mine: string): Merge {
  if (theirs === base || theirs === mine) return { text: mine, hasClashed: false };
  if (mine === base) return { text: theirs, hasClashed: false };

  const [a, o, b] = [words(theirs), words(base), words(mine)];
  const parts = isTooRepetitive(o)
    ? [settle(o, a, b)]
    : diff3Merge(a, o, b).map(({ ok = [], conflict }) =>
        conflict
          ? settle(conflict.o, conflict.a, conflict.b)
          : { text: ok.join(''), hasClashed: false },
      );
  const joined = parts.map(({ text }) => text).join('');
  return { text: joined.replace(/^ /, ''), hasClashed: parts.some(({ hasClashed }) => hasClashed) };
}

/** Where a cursor must go to stay beside the same words, once a text has changed around it. */
export function followCursor(before: string, after: string, cursor: number): number {
  const { head, tail } = sharedEnds(before, after);
  if (cursor <= head) return cursor;
  if (cursor > before.length - tail) return cursor + after.length - before.length;

  const old = words(before);
  let moved = cursor;
  for (const change of isTooRepetitive(old) ? [] : diffIndices(old, words(after))) {
    const start = old.slice(0, change.buffer1[0]).join('').length - 1;
    if (start >= cursor) break;
    const gone = Math.min(change.buffer1Content.join('').length, cursor - start);
    moved += change.buffer2Content.join('').length - gone;
  }
  return Math.max(0, Math.min(moved, after.length));
}
