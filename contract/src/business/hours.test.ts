import fc from 'fast-check';
import { DateTime } from 'luxon';
import { expect, test } from 'vitest';
import { textingHours } from '../texting/hours.ts';
import { firstOpenTime } from './hours.ts';

test.each([
  ['Thursday 19:59', '2027-01-08T01:59:00.000Z', '2027-01-08T01:59:00.000Z'],
  ['Thursday 20:00', '2027-01-08T02:00:00.000Z', '2027-01-08T15:00:00.000Z'],
  ['Sunday 09:00', '2027-01-10T15:00:00.000Z', '2027-01-10T18:00:00.000Z'],
  ['the night the clocks go forward', '2027-03-14T03:00:00.000Z', '2027-03-14T17:00:00.000Z'],
])('the default texting hours in Chicago, at %s', (_when, instant, expected) => {
  expect(firstOpenTime(textingHours.initial, 'America/Chicago', instant)).toBe(expected);
});

test('the first open time is the first half hour at which the wall clock is inside the hours', () => {
  const clockTime = (hour) => `${String(hour).padStart(2, '0')}:00`;
  const day = fc
    .tuple(fc.integer({ min: 4, max: 12 }), fc.integer({ min: 13, max: 24 }))
    .map(([opens, closes]) => ({ opens: clockTime(opens), closes: clockTime(closes) }));
  const weeks = fc
    .array(fc.option(day), { minLength: 7, maxLength: 7 })
    .filter((days) => days.some(Boolean));
  const zones = fc.constantFrom(
    'America/Chicago',
    'America/St_Johns',
    'Pacific/Honolulu',
    'Australia/Lord_Howe',
  );

  fc.assert(
    fc.property(weeks, zones, fc.nat(365 * 48), (hours, zone, halfHours) => {
      const start = DateTime.utc(2027)
        .plus({ minutes: 30 * halfHours })
        .setZone(zone);
      const isOpen = (time) => {
        const open = hours[time.weekday - 1];
        return open && open.opens <= time.toFormat('HH:mm') && time.toFormat('HH:mm') < open.closes;
      };
      let expected = start;
      while (!isOpen(expected)) expected = expected.plus({ minutes: 30 });
      expect(firstOpenTime(hours, zone, start.toUTC().toISO())).toBe(expected.toUTC().toISO());
    }),
  );
});
