import * as z from 'zod';
import { fromDayNumber, toDayNumber } from '../core/dates.ts';
import { DAY } from '../core/time.ts';

const BAD_INTERVAL = 'Repeat every 1 to 52 weeks or months.';

export const repeatRule = z.object({
  unit: z.enum(['week', 'month'], 'Repeat by week or by month.'),
  every: z.int(BAD_INTERVAL).min(1, BAD_INTERVAL).max(52, BAD_INTERVAL).default(1),
  weekdays: z
    .array(z.int().min(1).max(7))
    .max(7)
    .overwrite((days) => [...new Set(days)].sort())
    .default([])
    .describe("From 1 for Monday. None means the first visit's."),
  monthlyBy: z
    .enum(['date', 'weekday'])
    .default('date')
    .describe('The 14th, or the second Sunday. A 31st or a fifth Sunday means the last.'),
  until: z.iso
    .date('Give the last day as a date.')
    .regex(/^20/, 'Give a last day in this century.')
    .nullable()
    .default(null),
});

export type RepeatRule = z.output<typeof repeatRule>;

// Day 0 was a Thursday.
const weekOf = (day: number): number => Math.floor((day + 3) / 7);
const weekday = (day: number): number => ((day + 3) % 7) + 1;

function placeInMonth(day: number): { month: number; date: number; length: number } {
  const at = new Date(day * DAY);
  const [year, month] = [at.getUTCFullYear(), at.getUTCMonth()];
  const length = new Date(Date.UTC(year, month + 1, 0)).getUTCDate();
  return { month: year * 12 + month, date: at.getUTCDate(), length };
}

function fallsOn(rule: RepeatRule, anchor: number, day: number): boolean {
  if (rule.unit === 'week') {
    const weekdays = rule.weekdays.length > 0 ? rule.weekdays : [weekday(anchor)];
    return weekdays.includes(weekday(day)) && (weekOf(day) - weekOf(anchor)) % rule.every === 0;
  }
  const [first, here] = [placeInMonth(anchor), placeInMonth(day)];
  if ((here.month - first.month) % rule.every !== 0) return false;
  if (rule.monthlyBy === 'date') return here.date === Math.min(first.date, here.length);
  const nth = Math.ceil(first.date / 7);
  const isNth = nth === 5 ? here.date + 7 > here.length : Math.ceil(here.date / 7) === nth;
  return isNth && weekday(day) === weekday(anchor);
}

/** A rule's weekdays once a visit and those that follow it move from one date to another. */
export function moveWeekday(weekdays: number[], from: string, to: string): number[] {
  const moves = (day: number): boolean =>
    weekdays.length === 1 || day === weekday(toDayNumber(from));
  return weekdays.map((day) => (moves(day) ? weekday(toDayNumber(to)) : day)).sort();
}

/** The rule's dates from `first` to `last`, both included. `anchorDate` is in one of its weeks or months. */
export function repeatDates(
  rule: RepeatRule,
  anchorDate: string,
  first: string,
  last: string,
): string[] {
  const anchor = toDayNumber(anchorDate);
  const end = toDayNumber(rule.until && rule.until < last ? rule.until : last);
  const dates: string[] = [];
  for (let day = toDayNumber(first); day <= end; day++) {
    if (fallsOn(rule, anchor, day)) dates.push(fromDayNumber(day));
  }
  return dates;
}
