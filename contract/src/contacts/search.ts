import { foldText } from '../core/text.ts';

/** What a search looks through: every part folded, with nothing between its words. */
export function searchableText(parts: (string | null)[]): string {
  return parts.map((part) => foldText(part ?? '').replace(/ /g, '')).join(' ');
}

/** What must all be found. A number is one term, however it is spaced. */
export function searchTerms(query: string): string[] {
  const folded = foldText(query);
  if (/^[\d ]+$/.test(folded)) return [folded.replace(/ /g, '')];
  // A query of signs alone stays as it is, and so finds nobody instead of everybody.
  return (folded || query).split(/\s+/).filter(Boolean);
}

export function matchesSearch(parts: (string | null)[], query: string | undefined): boolean {
  if (!query) return true;
  const searchable = searchableText(parts);
  return searchTerms(query).every((term) => searchable.includes(term));
}
