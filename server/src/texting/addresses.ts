import { isTextable, normalizePhone, shorten, toStorable } from '@sbm/contract';

/** A carrier's word is taken even for a number too new for our tables, a short code or a brand name. */
export function readAddress(given: string): string {
  if (isTextable(given)) return given;
  return normalizePhone(given) ?? (shorten(toStorable(given), 100) || 'Unknown');
}
