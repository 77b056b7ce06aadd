import fc from 'fast-check';
import { DateTime, IANAZone } from 'luxon';
import { expect, test } from 'vitest';
import { DAY } from './time.ts';
import { toWallClock } from './wall-clock.ts';
import { zoneNamed } from './zone.ts';

test.each([
  ['America/Chicago', '2027-03-14T08:00Z'],
  ['America/Chicago', '2027-11-07T07:00Z'],
  ['Australia/Lord_Howe', '2027-04-03T15:00Z'],
  ['Asia/Jerusalem', '2027-03-26T00:00Z'],
])('%s has the offsets and wall clock of Luxon around its clock change at %s', (name, change) => {
  const at = Date.parse(change);
  const zone = zoneNamed(name);
  expect(zone.offset(at - 1)).not.toBe(zone.offset(at));
  fc.assert(
    fc.property(fc.integer({ min: -2 * DAY, max: 2 * DAY }), (later) => {
      expect(zone.offset(at + later)).toBe(IANAZone.create(name).offset(at + later));
      const { date, time } = toWallClock(at + later, name);
      expect(`${date} ${time}`).toBe(
        DateTime.fromMillis(at + later, { zone: name }).toFormat('yyyy-MM-dd HH:mm'),
      );
    }),
  );
});
