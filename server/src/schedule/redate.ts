// What becomes of a series' dates when "this and following" changes a visit's day, or the rule.
import {
  addDays,
  daysBetween,
  moveWeekday,
  repeatDates,
  weekdayOf,
  type RepeatRule,
  type Series,
} from '@sbm/contract';
import { invalid } from '../core/refusal.ts';

type Dates = Pick<Series, 'rule' | 'anchorDate' | 'madeThrough' | 'exceptions'>;

interface Redating {
  /** The changed visit's date in the series, before and after. */
  from: string;
  to: string;
  /** The dates of the other visits that have rows. */
  stored: string[];
}

export interface Redated {
  dates: Dates;
  /** What a later date becomes, or nothing if the series has no place left for it. */
  move: (date: string) => string | undefined;
}

const latest = (dates: string[]): string => dates.reduce((a, b) => (a > b ? a : b));
const hasSeveralDays = ({ unit, weekdays }: RepeatRule): boolean =>
  unit === 'week' && weekdays.length > 1;

/** The same for two rules that differ only in their end, or in how they are written. */
function rhythmOf({ unit, every, weekdays, monthlyBy }: RepeatRule, anchorDate: string): string {
  const days = weekdays.length > 0 ? weekdays.toSorted() : weekdayOf(anchorDate);
  return [unit, every, unit === 'week' ? days : monthlyBy].join();
}

function withWeekdayMoved(rule: RepeatRule, { from, to }: Redating): RepeatRule {
  return { ...rule, weekdays: moveWeekday(rule.weekdays, from, to) };
}

/**
 * Later visits follow this one, one for one: a skipped visit stays skipped, and a series with an
 * end keeps its number of visits. Of several days a week, only this visit's weekday moves.
 */
function shift(old: Dates, change: Redating): Redated | undefined {
  const { from, to, stored } = change;
  const isPartial = hasSeveralDays(old.rule);
  if (from === to || (isPartial && !old.rule.weekdays.includes(weekdayOf(from)))) return undefined;
  const leaves = (date: string): boolean => !isPartial || weekdayOf(date) === weekdayOf(from);
  const arrives = (date: string): boolean => !isPartial || weekdayOf(date) === weekdayOf(to);

  if (!leaves(to) && old.rule.weekdays.includes(weekdayOf(to))) {
    throw invalid('This job already repeats on that weekday. Move only this visit.', 'start');
  }
  if (stored.some((date) => arrives(date) && date >= to && !(leaves(date) && date > from))) {
    throw invalid('This would pass another visit of this job. Move only this visit.', 'start');
  }

  const rule = { ...withWeekdayMoved(old.rule, change), until: null };
  const anchorDate = isPartial ? old.anchorDate : to;
  const taken = [...stored, ...old.exceptions].filter((date) => leaves(date) || !arrives(date));
  const horizon = old.rule.until ?? latest([to, old.madeThrough, ...taken]);
  const unmade = repeatDates(old.rule, old.anchorDate, addDays(old.madeThrough, 1), horizon);
  const later = [...taken, ...unmade].filter((date) => from < date && date <= horizon).sort();

  const moves = new Map(later.map((date) => [date, date]));
  let target = to;
  for (const date of new Set(later.filter(leaves))) {
    do target = addDays(target, 1);
    while (!repeatDates(rule, anchorDate, target, target).some(arrives));
    moves.set(date, target);
  }

  const madeThrough = isPartial && from < to ? from : to;
  const wanted = new Set([to, ...moves.values()]);
  const last = latest([...wanted]);
  const spare = repeatDates(rule, anchorDate, addDays(madeThrough, 1), latest([horizon, last]))
    .filter((date) => !wanted.has(date))
    .filter((date) => old.rule.until !== null || date <= (arrives(date) ? target : horizon));
  const keepsEnd = horizon >= last && spare.every((date) => date < last);
  const until = old.rule.until && (keepsEnd ? horizon : last);
  const exceptions = new Set([
    to,
    ...old.exceptions.filter((date) => date < from && date <= madeThrough),
    ...spare.filter((date) => !until || date < until),
    ...taken.flatMap((date) => moves.get(date) ?? []),
  ]);
  return {
    dates: { rule: { ...rule, until }, anchorDate, madeThrough, exceptions: [...exceptions] },
    move: (date) => moves.get(date),
  };
}

function changeEnd({ dates, move }: Redated, until: string | null): Redated {
  const oldEnd = dates.rule.until;
  const madeThrough = oldEnd && oldEnd < dates.madeThrough ? oldEnd : dates.madeThrough;
  return {
    dates: { ...dates, rule: { ...dates.rule, until }, madeThrough },
    move(date) {
      const moved = move(date);
      return moved && [oldEnd, until].every((end) => !end || moved <= end) ? moved : undefined;
    },
  };
}

/** Each date that was taken goes to the nearest new one, so a skipped week stays skipped. */
function changeRhythm(old: Dates, { from, to, stored }: Redating, rule: RepeatRule): Redated {
  const reach = hasSeveralDays(rule) || hasSeveralDays(old.rule) ? 0 : 3;
  const taken = [...new Set([...stored, ...old.exceptions])].sort();
  const exceptions = new Set([to, ...taken.filter((date) => date < from)]);
  const moves = new Map<string, string>();
  for (const date of taken.filter((day) => day > from)) {
    const distance = (day: string): number => Math.abs(daysBetween(date, day));
    const [nearest] = repeatDates(rule, to, addDays(date, -reach), addDays(date, reach))
      .filter((day) => day > to && !exceptions.has(day))
      .sort((a, b) => distance(a) - distance(b));
    if (!nearest) continue;
    moves.set(date, nearest);
    exceptions.add(nearest);
  }
  return {
    dates: { rule, anchorDate: to, madeThrough: to, exceptions: [...exceptions] },
    move: (date) => moves.get(date),
  };
}

/** Answers with nothing if the dates stay as they are. */
export function redate(
  series: Series,
  change: Redating,
  wanted = series.rule,
): Redated | undefined {
  const { rule, anchorDate, madeThrough, exceptions } = series;
  const old = { rule, anchorDate, madeThrough, exceptions };
  const keepsRhythm =
    rhythmOf(wanted, anchorDate) === rhythmOf(rule, anchorDate) ||
    (rhythmOf(wanted, change.to) === rhythmOf(withWeekdayMoved(rule, change), change.to) &&
      change.to !== change.from);
  if (!keepsRhythm) return changeRhythm(old, change, wanted);

  const shifted = shift(old, change);
  if (wanted.until === rule.until) return shifted;
  const ended = changeEnd(shifted ?? { dates: old, move: (date) => date }, wanted.until);
  return { ...ended, dates: { ...ended.dates, exceptions: exceptionsWithin(ended.dates) } };
}

/** What lies past a series' end is forgotten, so that a later end brings every visit back. */
export function exceptionsWithin({
  rule,
  exceptions,
}: Pick<Series, 'rule' | 'exceptions'>): string[] {
  return exceptions.filter((date) => !rule.until || date <= rule.until);
}
