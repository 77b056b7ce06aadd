import * as z from 'zod';
import { addDays, fromDayNumber, toDayNumber } from '../core/dates.ts';
import { defineKind, type EntityOf } from '../core/entity.ts';
import { addTime, MINUTE } from '../core/time.ts';
import { instantAt } from '../core/wall-clock.ts';
import { sharedJobFields, sharesTime, untouchedJob, type Job, type Period } from './job.ts';
import { repeatDates, repeatRule } from './repeat.ts';

export const seriesKind = defineKind(
  'series',
  {
    ...sharedJobFields.shape,
    rule: repeatRule,
    anchorDate: z.iso.date(),
    time: z.string(),
    timeZone: z.string(),
    minutes: z.int(),
    edition: z.int().describe('Counts the changes of its dates, so that no id is used twice.'),
    madeThrough: z.iso.date().describe('Each visit up to this date is stored, or was deleted.'),
    exceptions: z.array(z.iso.date()).describe('The same holds for these dates.'),
  },
  { noun: 'repeating job' },
);

export type Series = EntityOf<typeof seriesKind>;

/** A visit's id is its series' id, with the date and the edition in place of the first digits. */
const STEM_STARTS = 6;

function hex(value: number, digits: number): string {
  return value.toString(16).padStart(digits, '0').slice(-digits);
}

function visitId({ id, edition }: Pick<Series, 'id' | 'edition'>, date: string): string {
  return hex(toDayNumber(date), 4) + hex(edition, 2) + seriesStem(id);
}

export function seriesStem(visitOrSeriesId: string): string {
  return visitOrSeriesId.slice(STEM_STARTS);
}

export function visitPeriod(
  series: Series,
  date: string,
  start = visitStart(series, date),
): Period {
  return { start, end: addTime(start, series.minutes * MINUTE) };
}

function visitStart({ time, timeZone }: Series, date: string): string {
  return instantAt({ date, time }, timeZone);
}

/** A visit as its series describes it. Version 0 says that it has no row yet. */
export function visitOn(series: Series, date: string, period = visitPeriod(series, date)): Job {
  // Named one by one, since a rest pattern is many times slower and a busy week has hundreds.
  return {
    id: visitId(series, date),
    version: 0,
    businessId: series.businessId,
    contactId: series.contactId,
    contactName: series.contactName,
    contactPhone: series.contactPhone,
    conversationId: series.conversationId,
    assigneeId: series.assigneeId,
    service: series.service,
    address: series.address,
    priceCents: series.priceCents,
    notes: series.notes,
    remind: series.remind,
    createdAt: series.createdAt,
    start: period.start,
    end: period.end,
    ...untouchedJob,
    seriesId: series.id,
    visitDate: date,
  };
}

/** The dates, from `first` to `last`, of the visits that have no row. */
export function unmadeDates(series: Series, first: string, last: string): string[] {
  const from = first > series.madeThrough ? first : addDays(series.madeThrough, 1);
  return repeatDates(series.rule, series.anchorDate, from, last).filter(
    (date) => !series.exceptions.includes(date),
  );
}

/** The visit with this id, if it is the series' and has no row. */
export function unmadeVisit(series: Series, id: string): Job | undefined {
  if (seriesStem(id) !== seriesStem(series.id)) return undefined;
  const date = fromDayNumber(parseInt(id.slice(0, 4), 16) || 0);
  const exists = id === visitId(series, date) && unmadeDates(series, date, date).length > 0;
  return exists ? visitOn(series, date) : undefined;
}

/** The visits in a period that have no row. With the stored jobs, they are the whole schedule. */
export function unmadeVisits(allSeries: Series[], period: Period): Job[] {
  // Working out a zone's offset is slow, and most visits share their hour with others.
  const starts = new Map<string, string>();
  const last = addDays(period.end.slice(0, 10), 1);
  return allSeries.flatMap((series) => {
    const first = addDays(addTime(period.start, -series.minutes * MINUTE).slice(0, 10), -1);
    return unmadeDates(series, first, last).flatMap((date) => {
      const key = date + series.time + series.timeZone;
      const visit = visitPeriod(series, date, starts.get(key));
      starts.set(key, visit.start);
      return sharesTime(visit, period) ? visitOn(series, date, visit) : [];
    });
  });
}

export function hasUnmadeVisits({ rule, madeThrough }: Series): boolean {
  return rule.until === null || rule.until > madeThrough;
}
