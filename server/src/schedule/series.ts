import { isDeepStrictEqual } from 'node:util';
import {
  MINUTE,
  namedFields,
  sharedJobFields,
  toWallClock,
  visitPeriod,
  type Job,
  type Period,
  type RepeatRule,
  type Series,
} from '@sbm/contract';
import { invalid } from '../core/refusal.ts';
import type { Tx } from '../database/tx.ts';
import { exceptionsWithin, redate } from './redate.ts';
import { removeJobs, saveJob, type JobChange } from './rows.ts';
import { allSeries, jobs } from './tables.ts';
import { makeNearVisits, makeVisitsThrough } from './visits.ts';

export type Visit = Job & { seriesId: string; visitDate: string };

export function isVisit(job: Job): job is Visit {
  return job.seriesId !== null;
}

function timingOf({ start, end }: Job, timeZone: string): Pick<Series, 'time' | 'minutes'> {
  const minutes = Math.ceil((Date.parse(end) - Date.parse(start)) / MINUTE);
  return { time: toWallClock(start, timeZone).time, minutes };
}

function refuseIfOver({ until }: RepeatRule, firstDate: string): void {
  if (until && until < firstDate) throw invalid('The last day is before this visit.', 'repeat');
}

/** Makes a job the first visit of a new series. */
export async function startSeries(tx: Tx, job: Job, rule: RepeatRule): Promise<Job> {
  const { timeZone } = tx.business;
  const { date } = toWallClock(job.start, timeZone);
  refuseIfOver(rule, date);
  const series = await allSeries.insert(tx, {
    ...sharedJobFields.parse(job),
    ...timingOf(job, timeZone),
    timeZone,
    rule,
    anchorDate: date,
    madeThrough: date,
  });
  await makeNearVisits(tx, series);
  return jobs.update(tx, job.id, { seriesId: series.id, visitDate: date });
}

/** Earlier visits get their rows first, so that the series then speaks for later ones alone. */
async function takeFollowing(
  tx: Tx,
  visit: Visit,
  since = visit.visitDate,
): Promise<{ series: Series; others: Visit[]; later: Visit[] }> {
  const whole = await allSeries.lock(tx, visit.seriesId);
  const series = await makeVisitsThrough(tx, whole, visit.visitDate);
  const rows = await jobs
    .select(tx)
    .where('seriesId', '=', series.id)
    .where('id', '<>', visit.id)
    .where('visitDate', '>=', since < visit.visitDate ? since : visit.visitDate)
    .orderBy('visitDate')
    .execute();
  const others = rows.filter(isVisit);
  return { series, others, later: others.filter(({ visitDate }) => visitDate > visit.visitDate) };
}

/** Ends the series with this visit. Answers with the later visits that have rows and have not begun. */
export async function endSeriesAt(tx: Tx, visit: Visit): Promise<Job[]> {
  const { series, later } = await takeFollowing(tx, visit);
  if (!series.rule.until || visit.visitDate < series.rule.until) {
    const rule = { ...series.rule, until: visit.visitDate };
    await allSeries.update(tx, series.id, {
      rule,
      exceptions: exceptionsWithin({ ...series, rule }),
    });
  }
  return later.filter(({ status }) => status === 'scheduled' || status === 'cancelled');
}

/** A visit that a new rule has no date for goes, unless something has happened to it. */
async function dropFromSeries(tx: Tx, visit: Visit, isUnwanted: boolean): Promise<void> {
  const hasMoney = visit.paidCents + visit.refundedCents + visit.requestedCents > 0;
  if (isUnwanted && visit.status === 'scheduled' && !hasMoney) return removeJobs(tx, [visit]);
  await jobs.update(tx, visit.id, { seriesId: null, visitDate: null });
}

function followingPeriod(
  series: Series,
  visit: Visit,
  date: string,
  changes: Partial<Period>,
): Partial<Period> {
  // A visit that was moved to another day by itself was agreed with the customer.
  const keepsItsDay = toWallClock(visit.start, series.timeZone).date !== visit.visitDate;
  if (!keepsItsDay && (changes.start || date !== visit.visitDate)) return visitPeriod(series, date);
  return changes.end ? visitPeriod(series, date, visit.start) : {};
}

/** Carries the change of one visit, from `before` to `job`, on to the rest of its series. */
export async function changeFollowing(
  tx: Tx,
  before: Visit,
  job: Job,
  { repeat, ...changes }: Partial<Job> & { repeat?: RepeatRule },
): Promise<{ job: Job; later: JobChange[] }> {
  const { timeZone } = await allSeries.get(tx, before.seriesId);
  const { date } = toWallClock(job.start, timeZone);
  const from = before.visitDate;
  const to = date === toWallClock(before.start, timeZone).date ? from : date;
  const { series: old, others, later } = await takeFollowing(tx, before, to);
  const hasNewRule = !!repeat && !isDeepStrictEqual(repeat, old.rule);
  if (hasNewRule) refuseIfOver(repeat, to);

  const redated = redate(
    old,
    { from, to, stored: others.map(({ visitDate }) => visitDate) },
    repeat,
  );
  const details = namedFields(sharedJobFields.partial().parse(changes));
  const { time, minutes } = timingOf(job, timeZone);
  const series = await allSeries.update(tx, old.id, {
    ...details,
    ...(changes.start && { time, minutes }),
    ...(changes.end && { minutes }),
    ...(redated && { ...redated.dates, edition: old.edition + 1 }),
  });

  const changed: JobChange[] = [];
  for (const visit of later) {
    const visitDate = redated ? redated.move(visit.visitDate) : visit.visitDate;
    if (!visitDate) {
      await dropFromSeries(tx, visit, hasNewRule);
    } else if (visit.status === 'scheduled') {
      const period = followingPeriod(series, visit, visitDate, changes);
      changed.push({
        before: visit,
        job: await saveJob(tx, visit, { ...details, ...period, visitDate }),
      });
    } else if (visitDate !== visit.visitDate) {
      await jobs.update(tx, visit.id, { visitDate });
    }
  }
  await makeNearVisits(tx, series);
  return { job: redated ? await jobs.update(tx, job.id, { visitDate: to }) : job, later: changed };
}
