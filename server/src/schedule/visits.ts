import {
  addDays,
  addTime,
  DAY,
  instantAt,
  hasUnmadeVisits,
  MAX_REMINDER_DAYS,
  seriesStem,
  toWallClock,
  unmadeDates,
  unmadeVisit,
  visitOn,
  type Job,
  type Series,
} from '@sbm/contract';
import { sql } from 'kysely';
import { z } from 'zod';
import { invalid, notFound } from '../core/refusal.ts';
import type { Tx } from '../database/tx.ts';
import { Task } from '../tasks/task.ts';
import { insertJobs, lockSchedule } from './rows.ts';
import { allSeries, jobs } from './tables.ts';

/** A visit gets its row this long before, in time for the earliest reminder. */
const NEAR_DAYS = MAX_REMINDER_DAYS + 1;
const MAX_MADE_AT_ONCE = 1000;

const makeVisitsLater = new Task('make-near-visits', z.object({ seriesId: z.guid() }));

/** A stored job, or a visit that has no row yet. */
export async function getJob(tx: Tx, id: string): Promise<Job> {
  // In this order: a visit that gets its row between the two reads is found by the second.
  const series = await allSeries.select(tx).where('stem', '=', seriesStem(id)).executeTakeFirst();
  const job = (await jobs.find(tx, id)) ?? (series && unmadeVisit(series, id));
  if (!job) throw notFound('job');
  return job;
}

/** The series no longer speaks for this visit's date. */
export async function makeException(tx: Tx, { seriesId, visitDate }: Job): Promise<void> {
  if (!seriesId) return;
  await allSeries.update(tx, seriesId, { exceptions: sql`array_append(exceptions, ${visitDate})` });
}

/** Takes the schedule's turn, and gives a visit its row if it has none. */
export async function lockJob(tx: Tx, id: string): Promise<Job> {
  await lockSchedule(tx);
  const job = await getJob(tx, id);
  if (job.version === 0) {
    await makeException(tx, job);
    await insertJobs(tx, [job]);
  }
  return jobs.lock(tx, id);
}

export async function makeVisitsThrough(tx: Tx, series: Series, date: string): Promise<Series> {
  if (date <= series.madeThrough) return series;
  const dates = unmadeDates(series, series.madeThrough, date);
  if (dates.length > MAX_MADE_AT_ONCE) {
    throw invalid('This is over 1,000 visits away. Choose a date nearer to today.', 'start');
  }
  await insertJobs(
    tx,
    dates.map((day) => visitOn(series, day)),
  );
  const today = toWallClock(tx.now, series.timeZone).date;
  const exceptions = series.exceptions.filter((day) => day > date || day >= today);
  return allSeries.update(tx, series.id, { madeThrough: date, exceptions });
}

/** Makes the rows of the visits that are near, and comes back for the next. */
export async function makeNearVisits(tx: Tx, locked: Series): Promise<void> {
  const { id: seriesId, timeZone } = locked;
  const near = addDays(toWallClock(tx.now, timeZone).date, NEAR_DAYS);
  const series = await makeVisitsThrough(tx, locked, near);
  if (!hasUnmadeVisits(series)) return;
  const inAYear = addDays(near, 366);
  const [date = inAYear] = unmadeDates(series, near, inAYear);
  const comesNear = addTime(instantAt({ date, time: '04:00' }, timeZone), -NEAR_DAYS * DAY);
  await makeVisitsLater.enqueue(tx, { seriesId }, comesNear);
}

export const keepMakingVisits = makeVisitsLater.runs(async (tx, { seriesId }) => {
  await lockSchedule(tx);
  const series = await allSeries.find(tx, seriesId);
  if (series) await makeNearVisits(tx, await allSeries.lock(tx, seriesId));
});
