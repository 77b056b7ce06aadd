import { instantAt, addDays } from '@sbm/contract';
import { DateTime } from 'luxon';

export const periods = {
  today: { label: 'Today', unit: 'day', back: 0 },
  week: { label: 'This week', unit: 'week', back: 0 },
  'last-week': { label: 'Last week', unit: 'week', back: 1 },
  month: { label: 'This month', unit: 'month', back: 0 },
  'last-month': { label: 'Last month', unit: 'month', back: 1 },
  year: { label: 'This year', unit: 'year', back: 0 },
  'last-year': { label: 'Last year', unit: 'year', back: 1 },
} as const;

export type PeriodName = keyof typeof periods;

/** As the address gives it: a name, or two dates. */
export interface AskedPeriod {
  period?: string;
  first?: string;
  last?: string;
}

export interface BookPeriod {
  name: PeriodName | 'dates';
  label: string;
  first: string;
  last: string;
  /** From the first midnight to the one after the last day, in the business's zone. */
  range: { from: string; to: string };
}

function dayOf(date = ''): DateTime {
  return DateTime.fromFormat(date, 'yyyy-MM-dd', { zone: 'utc', locale: 'en-US' });
}

function daysOf(asked: AskedPeriod, today: string): Omit<BookPeriod, 'range'> {
  const { period = '', first = '', last = '' } = asked;
  if (dayOf(first) <= dayOf(last) && last < '9999') {
    const days = new Set([first, last].map((date) => dayOf(date).toFormat('LLL d, yyyy')));
    return { name: 'dates', label: [...days].join(' – '), first, last };
  }
  const name = Object.hasOwn(periods, period) ? (period as PeriodName) : 'month';
  const { label, unit, back } = periods[name];
  const within = dayOf(today).minus({ [unit]: back });
  return {
    name,
    label,
    first: within.startOf(unit).toFormat('yyyy-MM-dd'),
    last: within.endOf(unit).toFormat('yyyy-MM-dd'),
  };
}

/** Whatever cannot be read means this month. */
export function readPeriod(asked: AskedPeriod, today: string, timeZone: string): BookPeriod {
  const days = daysOf(asked, today);
  const midnight = (date: string): string => instantAt({ date, time: '00:00' }, timeZone);
  return { ...days, range: { from: midnight(days.first), to: midnight(addDays(days.last, 1)) } };
}
