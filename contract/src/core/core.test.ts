import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { compareKeys } from './list.ts';
import { formatPhone, normalizePhone } from './phone.ts';
import { shorten, toStorable } from './text.ts';
import { formatDayAndTime, formatRecent } from './time.ts';

describe('phone numbers', () => {
  test.each([
    '5125550100',
    '(512) 555-0100',
    '1-512-555-0100',
    ' +1 512.555.0100 ',
    '\u202a512‑555‑0100\u202c',
  ])('%j is +15125550100', (typed) => expect(normalizePhone(typed)).toBe('+15125550100'));

  test.each([
    '',
    '555-0100',
    '72975',
    '000-555-0100',
    '512555010',
    'call me',
    '512-555-0100 or 512-555-0101',
  ])('%j is no number', (typed) => expect(normalizePhone(typed)).toBeNull());

  test('a number as we show it reads back as itself', () => {
    const numbers = fc
      .tuple(
        fc.constantFrom('+1512', '+1416', '+44207'),
        fc.integer({ min: 2_000_000, max: 9_999_999 }),
      )
      .map((parts) => parts.join(''));
    fc.assert(fc.property(numbers, (phone) => normalizePhone(formatPhone(phone)) === phone));
  });
});

test('shortened text fits, and is whole characters on one line', () => {
  const anyUnits = fc.string({ unit: fc.constantFrom('a', ' ', '\n', '\0', '🚰', '\ud83d') });
  fc.assert(
    fc.property(anyUnits, fc.integer({ min: 1, max: 8 }), (text, length) => {
      const short = shorten(toStorable(text), length);
      return [...short].length <= length && short.isWellFormed() && !/[\n\0]/.test(short);
    }),
  );
});

describe("times are the business's", () => {
  // Thursday at 23:30 in Chicago, when it is already Friday in UTC.
  const view = { timeZone: 'America/Chicago', now: Date.parse('2027-01-08T05:30:00Z') };

  test.each([
    ['2027-01-07T15:00:00Z', 'Today 9:00 AM', '9:00 AM'],
    ['2027-01-07T05:59:00Z', 'Yesterday 11:59 PM', 'Yesterday'],
    ['2027-01-04T18:00:00Z', 'Monday, Jan 4 12:00 PM', 'Mon'],
    ['2026-12-03T18:00:00Z', 'Dec 3, 2026 12:00 PM', 'Dec 3'],
  ])('%s', (instant, long, short) => {
    expect([formatDayAndTime(instant, view), formatRecent(instant, view)]).toEqual([long, short]);
  });

  test('tomorrow', () =>
    expect(formatDayAndTime('2027-01-08T15:00:00Z', view)).toBe('Tomorrow 9:00 AM'));
});

test('a descending list is the ascending one backwards, ties included', () => {
  const keys = fc.uniqueArray(fc.tuple(fc.nat(3), fc.uuid()), { selector: ([, id]) => id });
  fc.assert(
    fc.property(keys, (unsorted) => {
      const sorted = (direction) =>
        unsorted.toSorted((a, b) => compareKeys({ field: 'any', direction }, a, b));
      expect(sorted('desc')).toEqual(sorted('asc').reverse());
      expect(sorted('asc').map(String)).toEqual(unsorted.map(String).sort());
    }),
  );
});
