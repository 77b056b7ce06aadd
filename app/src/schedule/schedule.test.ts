import { addTime, instantAt, MINUTE, toWallClock, type Job } from '@sbm/contract';
import { describe, expect, test } from 'vitest';
import { memberBands, scales, wholeDayBand, type Band } from './calendar/bands';
import { toDay } from './calendar/placement';
import { findOpenings } from './form/openings';
import type { Assignee } from './use-crew';

const timeZone = 'America/Chicago';
const FRIDAY = '2027-03-12';
const at = (time: string, date = FRIDAY) => instantAt({ date, time }, timeZone);

function job(time: string, minutes: number, more: Partial<Job> = {}) {
  const period = { start: at(time), end: addTime(at(time), minutes * MINUTE) };
  return { ...period, assigneeId: 'luis', status: 'scheduled', ...more } as Job;
}

describe('a calendar', () => {
  const [days, crew] = [[toDay(FRIDAY, timeZone)], [{ id: 'luis' } as Assignee]];
  const day = (jobs: Job[]) => wholeDayBand(days, crew, jobs, scales.desk);
  const week = (jobs: Job[]) => memberBands(days, crew, jobs)[0] as Band;
  const tracks = ({ lanes }: Band) => lanes[0]?.placed.map((one) => one.tracks);

  test.each([day, week])('puts short jobs side by side only if they overlap', (draw) => {
    const jobs = ['09:00', '09:15', '09:30', '09:30'].map((time) => job(time, 15));
    expect(tracks(draw(jobs))).toEqual([1, 1, 2, 2]);
  });

  test('keeps its scale for one short job among long ones', () => {
    const long = ['09:15', '11:00', '13:00', '15:00'].map((time) => job(time, 90));
    expect(day([job('09:00', 15), ...long]).ruler).toMatchObject(scales.desk);
  });
});

describe('free times', () => {
  const open = { opens: '08:00', closes: '17:00' };
  const find = (jobs: Job[], { memberIds = ['luis'], minutes = 60 } = {}) =>
    findOpenings({
      ...{ jobs, memberIds, minutes, timeZone, most: 3 },
      within: { start: at('09:05'), end: at('00:00', '2027-03-19') },
      hours: [open, open, open, open, open, null, null],
    }).map(({ start, assigneeId }) => {
      const { date, time } = toWallClock(start, timeZone);
      return `${date.slice(8)} ${time} ${assigneeId}`;
    });

  test('pass over gaps that are too short, closed hours and a clock change', () => {
    expect(find([job('10:00', 120), job('13:00', 210)])).toEqual([
      '12 12:00 luis',
      '15 08:00 luis',
      '15 12:00 luis',
    ]);
  });

  test('count an unassigned job and not a cancelled one', () => {
    expect(find([job('09:00', 60, { status: 'cancelled' })])[0]).toBe('12 09:15 luis');
    expect(find([job('09:00', 60, { assigneeId: null })])[0]).toBe('12 10:00 luis');
  });

  test('name whoever is free first, of those who do jobs', () => {
    const team = { memberIds: ['office', 'luis', 'dana'] };
    const jobs = [job('09:00', 120), job('09:00', 60, { assigneeId: 'dana' })];
    expect(find(jobs, team)[0]).toBe('12 10:00 dana');
  });

  test('are none for a job longer than a working day', () => {
    expect(find([], { minutes: 600 })).toEqual([]);
  });
});
