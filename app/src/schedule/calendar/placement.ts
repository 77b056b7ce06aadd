// Where jobs stand on a day. All minutes are on the business's wall clock, from midnight.
import { MINUTE, sharesTime, type Job, type Period } from '@sbm/contract';
import { DAY_MINUTES, formatMinute, minuteOfDay, minutesOf, periodOfDays } from '../days';

export interface Day extends Period {
  date: string;
  timeZone: string;
}

export function toDay(date: string, timeZone: string): Day {
  return { date, timeZone, ...periodOfDays(date, date, timeZone) };
}

function minuteOn(day: Day, instant: string): number {
  if (instant <= day.start) return 0;
  if (instant >= day.end) return DAY_MINUTES;
  // Asking the zone is slow, and only a day with a clock change needs it.
  return minutesOf(day) === DAY_MINUTES
    ? (Date.parse(instant) - Date.parse(day.start)) / MINUTE
    : minuteOfDay(instant, day.timeZone);
}

export interface Span {
  from: number;
  to: number;
}

/** The part of a period that is drawn on a day: at least `shortest` minutes, so that it can be tapped. */
export function spanOn(day: Day, { start, end }: Period, shortest: number): Span {
  const from = Math.min(minuteOn(day, start), DAY_MINUTES - shortest);
  return { from, to: Math.max(minuteOn(day, end), from + shortest) };
}

export interface Placed<Item = Job> extends Span {
  job: Item;
  /** Its place among the `tracks` that stand side by side. */
  track: number;
  tracks: number;
}

/** Lays out the jobs that touch a day, so that none covers another. */
export function placeJobs<Item extends Period>(
  day: Day,
  jobs: Item[],
  shortest: number,
): Placed<Item>[] {
  const placed = jobs
    .filter((job) => sharesTime(job, day))
    .map((job) => ({ job, ...spanOn(day, job, shortest), track: 0, tracks: 1 }))
    .sort((a, b) => a.from - b.from || b.to - a.to);
  let cluster: Placed<Item>[] = [];
  let trackEnds: number[] = [];
  for (const one of placed) {
    if (trackEnds.every((end) => end <= one.from)) [cluster, trackEnds] = [[], []];
    const free = trackEnds.findIndex((end) => end <= one.from);
    one.track = free < 0 ? trackEnds.length : free;
    trackEnds[one.track] = one.to;
    cluster.push(one);
    for (const neighbour of cluster) neighbour.tracks = trackEnds.length;
  }
  return placed;
}

/** The fewest minutes from one of a member's jobs to the next. The odd short job does not count. */
export function paceOf(jobs: Period[]): number {
  const lengths = jobs.map(minutesOf).sort((a, b) => a - b);
  const starts = [...new Set(jobs.map(({ start }) => Date.parse(start)))].sort((a, b) => a - b);
  const gaps = starts.map((start, at) => ((starts[at + 1] ?? Infinity) - start) / MINUTE);
  return Math.max(Math.min(...gaps), lengths[Math.floor(lengths.length / 4)] ?? 0);
}

export const WORKING_DAY: Span = { from: 8 * 60, to: 17 * 60 };

/** The working day, widened by whole hours until it holds every span. */
export function hoursAround(spans: Span[]): Span {
  return {
    from: Math.floor(Math.min(WORKING_DAY.from, ...spans.map(({ from }) => from)) / 60) * 60,
    to: Math.ceil(Math.max(WORKING_DAY.to, ...spans.map(({ to }) => to)) / 60) * 60,
  };
}

/** The multiples of `step` minutes that lie inside a span. */
export function marksWithin({ from, to }: Span, step: number): number[] {
  const marks = Array.from({ length: DAY_MINUTES / step }, (_, at) => at * step);
  return marks.filter((minute) => minute > from && minute < to);
}

/** `9 – 10:30 AM`, or `Until 1 AM` for what began the day before. */
export function formatTimesOn(day: Day, { start, end }: Period): string {
  const [from, to] = [formatMinute(minuteOn(day, start)), formatMinute(minuteOn(day, end))];
  if (start < day.start) return end > day.end ? 'All day' : `Until ${to}`;
  if (end > day.end) return `From ${from}`;
  const sharesHalf = from.slice(-2) === to.slice(-2) && end < day.end;
  return `${sharesHalf ? from.slice(0, -3) : from} – ${to}`;
}
