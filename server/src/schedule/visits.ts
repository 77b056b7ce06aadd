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
import { planReminders } from './reminders.ts';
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
  await allSeries.update(tx, seriesId, {
    exceptions: sql`array_append(array_remove(exceptions, ${visitDate}), ${visitDate})`,
  });
}

/** Takes the schedule's turn, and gives a visit its row if it has none. */
export async function lockJob(tx: Tx, id: string): Promise<Job> {
  await lockSchedule(tx);
  const { version, seriesId } = await getJob(tx, id);
  if (version === 0 && seriesId) {
    // Read again under the lock: a renamed contact or a leaving member takes no turn.
    await allSeries.lock(tx, seriesId);
    const visit = await getJob(tx, id);
    await makeException(tx, visit);
    await insertJobs(tx, [visit]);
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
  return allSeries.update(tx, series.id, { madeThrough: date });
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
  makeVisitsLater.enqueue(tx, { seriesId }, comesNear);
}

export const keepMakingVisits = makeVisitsLater.runs(async (tx, { seriesId }) => {
  await lockSchedule(tx);
  const series = await allSeries.lock(tx, seriesId);
  await makeNearVisits(tx, series);
  // These were booked long ago, so they are owed a reminder even if this task runs late.
  const made = jobs
    .select(tx)
    .where('seriesId', '=', seriesId)
    .where('visitDate', '>', series.madeThrough);
  planReminders(tx, await made.execute(), { evenIfLate: true });
});
