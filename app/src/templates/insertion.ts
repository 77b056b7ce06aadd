export interface Selection {
  start: number;
  end: number;
}

const ENDS_IN_WORD = /[\p{L}\p{N}},.!?:;]$/u;
const STARTS_WITH_WORD = /^[\p{L}\p{N}{]/u;

/** Puts words in place of the selection, or at the end, and keeps them apart from their neighbours. */
export function insertWords(
  text: string,
  words: string,
  { start, end }: Selection = { start: text.length, end: text.length },
): { text: string; cursor: number } {
  const [before, after] = [text.slice(0, start), text.slice(end)];
  const upToCursor = `${before}${ENDS_IN_WORD.test(before) ? ' ' : ''}${words}`;
  return {
    text: `${upToCursor}${STARTS_WITH_WORD.test(after) ? ' ' : ''}${after}`,
    cursor: upToCursor.length,
  };
}
