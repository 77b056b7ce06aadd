import fc from 'fast-check';
import { DateTime } from 'luxon';
import { expect, test } from 'vitest';
import { addDays } from '../core/dates.ts';
import { addTime, DAY, HOUR } from '../core/time.ts';
import { instantAt } from '../core/wall-clock.ts';
import { nextStatus, overlapsOf } from './job.ts';
import { repeatDates, repeatRule } from './repeat.ts';
import { unmadeVisit, unmadeVisits } from './series.ts';

const zones = fc.constantFrom(
  'America/Chicago',
  'America/Phoenix',
  'America/St_Johns',
  'America/Santiago',
  'Pacific/Pago_Pago',
  'Pacific/Auckland',
  'Australia/Lord_Howe',
);
const dates = fc.nat(1500).map((days) => addDays('2027-01-01', days));
const times = fc.constantFrom('00:00', '01:30', '02:15', '09:00', '23:30');
const rules = fc
  .record({
    unit: fc.constantFrom('week', 'month'),
    every: fc.integer({ min: 1, max: 5 }),
    weekdays: fc.array(fc.integer({ min: 1, max: 7 }), { maxLength: 7 }),
    monthlyBy: fc.constantFrom('date', 'weekday'),
  })
  .map((rule) => repeatRule.parse(rule));

function seriesOf(fields) {
  const madeThrough = addDays(fields.anchorDate, -1);
  return {
    id: '00000000-1111-4222-8333-444444444444',
    edition: 0,
    exceptions: [],
    minutes: 60,
    madeThrough,
    ...fields,
  };
}

const anySeries = fc
  .record({
    rule: rules,
    anchorDate: dates,
    time: times,
    timeZone: zones,
    minutes: fc.constantFrom(30, 600, 4000),
  })
  .map(seriesOf);

const around = (date, days) => ({
  start: `${addDays(date, -2)}T00:00:00.000Z`,
  end: `${addDays(date, days)}T00:00:00.000Z`,
});

/** Steps through the calendar as a person would, where the rule itself tests each day. */
function steppedDates({ unit, every, weekdays, monthlyBy }, anchorDate) {
  const anchor = DateTime.fromISO(anchorDate, { zone: 'utc' });
  return Array.from({ length: 60 }, (_, turn) => anchor.plus({ [unit]: turn * every }))
    .flatMap((day) => {
      if (unit === 'week')
        return weekdays.length ? weekdays.map((weekday) => day.set({ weekday })) : day;
      if (monthlyBy === 'date') return day;
      const alike = Array.from({ length: day.daysInMonth }, (_, index) =>
        day.set({ day: index + 1 }),
      ).filter(({ weekday }) => weekday === anchor.weekday);
      return alike[Math.floor((anchor.day - 1) / 7)] ?? alike.at(-1);
    })
    .map((day) => day.toISODate());
}

test('a rule gives the dates that stepping through a calendar gives', () => {
  fc.assert(
    fc.property(rules, dates, fc.nat(400), (rule, first, length) => {
      const until = addDays(first, length);
      expect(repeatDates({ ...rule, until }, first, first, '2099-01-01')).toEqual(
        steppedDates(rule, first).filter((date) => first <= date && date <= until),
      );
    }),
  );
});

test('visits keep their wall-clock time, unless a clock change skips it', () => {
  fc.assert(
    fc.property(anySeries, (series) => {
      for (const { start, visitDate } of unmadeVisits([series], around(series.anchorDate, 200))) {
        const local = DateTime.fromISO(start, { zone: series.timeZone });
        const skipped = local.offset - local.minus({ hours: 1 }).offset;
        const late =
          (Date.parse(start) - Date.parse(`${visitDate}T${series.time}Z`)) / 60_000 + local.offset;
        expect([0, Math.max(skipped, 0)]).toContain(late);
      }
    }),
  );
});

test('however a period is cut in two, its visits are the same, and each is found by its id', () => {
  fc.assert(
    fc.property(anySeries, fc.nat(40 * 24), (series, hours) => {
      const whole = around(series.anchorDate, 60);
      const cut = addTime(whole.start, DAY + hours * HOUR);
      const all = unmadeVisits([series], whole);
      expect(unmadeVisits([series], { ...whole, end: cut })).toEqual(
        all.filter(({ start }) => start < cut),
      );
      expect(unmadeVisits([series], { ...whole, start: cut })).toEqual(
        all.filter(({ end }) => end > cut),
      );
      expect(all.map(({ id }) => unmadeVisit(series, id))).toEqual(all);
    }),
  );
});

test('jobs overlap when one member has both during some quarter hour, also on a clock change', () => {
  const booking = fc.record({
    time: times,
    quarters: fc.integer({ min: 1, max: 12 }),
    assigneeId: fc.constantFrom('luis', 'luis', 'tasha', null),
    status: fc.constantFrom('scheduled', 'completed', 'cancelled'),
  });
  const changeDays = fc.constantFrom('2027-03-14', '2027-04-04', '2027-10-03', '2027-11-07');
  fc.assert(
    fc.property(fc.array(booking, { minLength: 4 }), changeDays, zones, (bookings, date, zone) => {
      const jobs = bookings.map(({ time, quarters, ...job }, id) => {
        const start = instantAt({ date, time }, zone);
        const ticks = Array.from({ length: quarters + 1 }, (_, index) =>
          addTime(start, (index * HOUR) / 4),
        );
        const isWork = job.assigneeId && job.status !== 'cancelled';
        return {
          ...job,
          id,
          start,
          end: ticks.pop(),
          busy: isWork ? ticks.map((tick) => job.assigneeId + tick) : [],
        };
      });
      for (const job of jobs) {
        expect(overlapsOf(job, jobs)).toEqual(
          jobs.filter(
            (other) => other !== job && other.busy.some((tick) => job.busy.includes(tick)),
          ),
        );
      }
    }),
  );
});

test('a job with no address skips en route', () => {
  expect(nextStatus({ status: 'scheduled', address: '12 Old Mill Rd' })).toBe('en_route');
  expect(nextStatus({ status: 'scheduled', address: '' })).toBe('in_progress');
});
