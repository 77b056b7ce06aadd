const TITLE = /^(mr|mrs|ms|miss|mx|dr|prof|rev)\.?$/i;
const NOT_A_PERSON = /@|^\d|\s(inc|llc|llp|ltd|corp|company|hoa)\b/i;
const NOT_A_NAME = /^(the|and|unknown|customer|tenant|\p{L}\.?)$/iu;
const ASIDE = /\([^()]*\)/g;
const WORD = /\p{L}[\p{L}\p{M}'’.-]*/gu;
const LAST_NAME_FIRST =
  /^(?:(?:van|von|der|den|de|del|la|le|st\.?)\s+)*[^\s,]+,\s*(?!(?:jr|sr|ii|iii|md|dds)\b)(?=\p{L})/iu;

function capitalize(word: string): string {
  // Initials such as "TJ" and "J.R." stay as they are.
  const isShouted = /\p{Lu}{3}/u.test(word) && word === word.toUpperCase();
  return isShouted
    ? word.replace(
        /(\p{L})([\p{L}\p{M}]+)/gu,
        (_all, first: string, rest: string) => first + rest.toLowerCase(),
      )
    : word.replace(/^\p{L}/u, (first) => first.toUpperCase());
}

/** What to call someone after "Hi". */
export function firstName(name: string, otherwise = 'there'): string {
  const plain = name.replace(ASIDE, ' ').trim();
  if (NOT_A_PERSON.test(plain)) return otherwise;
  const [first = '', second, third] = plain.replace(LAST_NAME_FIRST, '').match(WORD) ?? [];
  if (TITLE.test(first) && second && !third) return `${capitalize(first)} ${capitalize(second)}`;
  const word = TITLE.test(first) ? second : first;
  return word && !NOT_A_NAME.test(word) && !TITLE.test(word) ? capitalize(word) : otherwise;
}
