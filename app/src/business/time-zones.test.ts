import { businessProfile } from '@sbm/contract';
import { expect, test } from 'vitest';
import { timeZoneLabel, timeZoneOptions } from './time-zones';

test('US and Canadian zones come first, by the names people use', () => {
  const options = timeZoneOptions('America/Chicago');
  expect(options.slice(0, 2).map(({ label }) => label)).toEqual([
    'Eastern Time (New York)',
    'Central Time (Chicago)',
  ]);
  const isNear = options.map(({ detail }) => /(United States|Canada)$/.test(detail ?? ''));
  expect(isNear.lastIndexOf(true)).toBe(isNear.indexOf(false) - 1);
});

test('whichever zone a device reports is offered exactly once', () => {
  for (const zone of [...Intl.supportedValuesOf('timeZone'), 'UTC', 'US/Central']) {
    const offered = timeZoneOptions(zone).filter(({ value }) => value === zone);
    expect(offered, zone).toMatchObject([{ label: timeZoneLabel(zone) }]);
  }
});

test('the server accepts every zone on offer', () => {
  const refused = timeZoneOptions('America/Chicago').filter(
    ({ value }) => !businessProfile.shape.timeZone.safeParse(value).success,
  );
  expect(refused).toEqual([]);
});
