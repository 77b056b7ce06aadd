import { weekdayOf, type RepeatRule } from '@sbm/contract';
import { formatDate } from './days';

export const WEEKDAYS = 'Monday Tuesday Wednesday Thursday Friday Saturday Sunday'.split(' ');
const PLACES = ['first', 'second', 'third', 'fourth', 'last'];

function ordinal(day: number): string {
  const isTeen = day > 10 && day < 14;
  return day + ((!isTeen && ['th', 'st', 'nd', 'rd'][day % 10]) || 'th');
}

/** `the 14th`, or `the second Sunday` */
export function monthlyDay(by: RepeatRule['monthlyBy'], date: string): string {
  const day = Number(date.slice(8));
  if (by === 'date') return day === 31 ? 'the last day' : `the ${ordinal(day)}`;
  return `the ${PLACES[Math.ceil(day / 7) - 1]} ${formatDate(date, 'cccc')}`;
}

function weeklyDays(weekdays: number[]): string {
  const names = WEEKDAYS.filter((_, at) => weekdays.includes(at + 1));
  const written = names.length > 2 ? names.map((name) => name.slice(0, 3)) : names;
  return written.join(', ').replace(/, (\w+)$/, ' and $1');
}

/** `Every 2 weeks on Monday and Thursday, until Mar 1, 2027` */
export function describeRepeat(rule: RepeatRule, anchorDate: string): string {
  const { unit, every, weekdays, monthlyBy, until } = rule;
  const rhythm = every === 1 ? `Every ${unit}` : `Every ${every} ${unit}s`;
  const days =
    unit === 'month'
      ? monthlyDay(monthlyBy, anchorDate)
      : weeklyDays(weekdays.length > 0 ? weekdays : [weekdayOf(anchorDate)]);
  return `${rhythm} on ${days}${until ? `, until ${formatDate(until, 'LLL d, yyyy')}` : ''}`;
}
