import { isDeepStrictEqual } from 'node:util';
import {
  addDays,
  daysBetween,
  MINUTE,
  namedFields,
  repeatDates,
  sharedJobFields,
  toWallClock,
  visitPeriod,
  weekdayOf,
  type Job,
  type RepeatRule,
  type Series,
} from '@sbm/contract';
import { invalid } from '../core/refusal.ts';
import type { Tx } from '../database/tx.ts';
import { removeJobs, saveJob } from './rows.ts';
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
async function takeFollowing(tx: Tx, visit: Visit): Promise<{ series: Series; later: Visit[] }> {
  const whole = await allSeries.lock(tx, visit.seriesId);
  const series = await makeVisitsThrough(tx, whole, visit.visitDate);
  const later = await jobs
    .select(tx)
    .where('seriesId', '=', series.id)
    .where('visitDate', '>', visit.visitDate)
    .orderBy('visitDate')
    .execute();
  return { series, later: later.filter(isVisit) };
}

/** Ends the series with this visit. Answers with the later visits that have rows and have not begun. */
export async function endSeriesAt(tx: Tx, visit: Visit): Promise<Job[]> {
  const { series, later } = await takeFollowing(tx, visit);
  await allSeries.update(tx, series.id, { rule: { ...series.rule, until: visit.visitDate } });
  return later.filter(({ status }) => status === 'scheduled' || status === 'cancelled');
}

type Dates = Pick<Series, 'rule' | 'anchorDate' | 'madeThrough' | 'exceptions' | 'edition'>;

/**
 * The series' dates once its visit of `from` is on `to`, or it has a new rule. Each date that was
 * `taken` goes to the nearest new one, so a skipped week stays skipped and a visit keeps its doc.
 */
function redate(
  series: Series,
  { from, to, newRule }: { from: string; to: string; newRule?: RepeatRule },
  taken: string[],
): { dates: Dates; moves: Map<string, string> } {
  const weekdays = series.rule.weekdays.map((day) =>
    day === weekdayOf(from) ? weekdayOf(to) : day,
  );
  const rule = newRule ?? { ...series.rule, weekdays };
  const keepsRhythm = isDeepStrictEqual({ ...rule, until: null }, { ...series.rule, until: null });
  const anchorDate = from === to && keepsRhythm ? series.anchorDate : to;
  const shift = daysBetween(from, to);
  const isNudge = Math.abs(shift) < (rule.unit === 'week' ? 7 : 28);
  const madeThrough = isNudge && from < to ? from : to;

  const moves = new Map([[from, to]]);
  for (const date of new Set(taken.toSorted())) {
    const movesAlong = isNudge && (rule.unit === 'month' || weekdayOf(date) === weekdayOf(from));
    const wanted = addDays(date, movesAlong ? shift : 0);
    const distance = (day: string): number => Math.abs(daysBetween(wanted, day));
    const reach = rule.weekdays.length > 1 || series.rule.weekdays.length > 1 ? 0 : 3;
    const [nearest] = repeatDates(rule, anchorDate, addDays(wanted, -reach), addDays(wanted, reach))
      .filter((day) => day > madeThrough && ![...moves.values()].includes(day))
      .sort((a, b) => distance(a) - distance(b));
    if (nearest) moves.set(date, nearest);
  }
  const [exceptions, edition] = [[...moves.values()], series.edition + 1];
  return { dates: { rule, anchorDate, madeThrough, exceptions, edition }, moves };
}

/** Carries the change of one visit, from `before` to `job`, on to the rest of its series. */
export async function changeFollowing(
  tx: Tx,
  before: Visit,
  job: Job,
  changes: Partial<Job> & { repeat?: RepeatRule },
): Promise<Job> {
  const { series: old, later } = await takeFollowing(tx, before);
  const details = namedFields(sharedJobFields.partial().parse(changes));
  const timing = (changes.start ?? changes.end) !== undefined && timingOf(job, old.timeZone);

  const from = before.visitDate;
  const to = changes.start ? toWallClock(job.start, old.timeZone).date : from;
  const newRule = isDeepStrictEqual(changes.repeat, old.rule) ? undefined : changes.repeat;
  if (newRule) refuseIfOver(newRule, to);
  const taken = [...later.map(({ visitDate }) => visitDate), ...old.exceptions];
  const redated =
    to !== from || newRule
      ? redate(
          old,
          { from, to, newRule },
          taken.filter((date) => date > from),
        )
      : undefined;
  const series = await allSeries.update(tx, old.id, { ...details, ...timing, ...redated?.dates });

  for (const visit of later) {
    if (visit.status !== 'scheduled' && visit.status !== 'cancelled') continue;
    const visitDate = redated ? redated.moves.get(visit.visitDate) : visit.visitDate;
    if (visitDate) {
      const period = (timing || visitDate !== visit.visitDate) && visitPeriod(series, visitDate);
      await saveJob(tx, visit, { ...details, ...period, visitDate });
    } else {
      await removeJobs(tx, [visit]);
    }
  }
  await makeNearVisits(tx, series);
  return to === from ? job : jobs.update(tx, job.id, { visitDate: to });
}
