import { parsePhoneNumberFromString, PhoneNumber } from 'libphonenumber-js/min';

// Phones wrap a copied number in invisible direction marks.
const INVISIBLE = /\p{Cf}/gu;

const PLAIN_US = /^(?:\+?1[ .-]?)?\(?([2-9]\d\d)\)?[ .-]?(\d{3})[ .-]?(\d{4})$/;

/** The E.164 form of a number as people type it, or null. Without a country code it is North American. */
export function normalizePhone(typed: string): string | null {
  // Checking a number costs a fifth of parsing one, which counts in an import.
  const plain = PLAIN_US.test(typed) && typed.replace(PLAIN_US, '+1$1$2$3');
  if (plain && new PhoneNumber(plain).isValid()) return plain;

  const parsed = parsePhoneNumberFromString(typed.replace(INVISIBLE, '').trim(), {
    defaultCountry: 'US',
    extract: false,
  });
  return parsed?.isValid() ? parsed.number : null;
}

/** Stands in place of the phone number of all who hide theirs. */
export const WITHHELD = 'Withheld number';

/** False for short codes and brand names, which send texts but cannot receive them. */
export function isTextable(sender: string): boolean {
  return /^\+[1-9]\d{7,14}$/.test(sender);
}

export function formatPhone(phone: string): string {
  const northAmerican = /^\+1(\d{3})(\d{3})(\d{4})$/.exec(phone);
  if (northAmerican) return `(${northAmerican[1]}) ${northAmerican[2]}-${northAmerican[3]}`;
  return parsePhoneNumberFromString(phone, { extract: false })?.formatInternational() ?? phone;
}
