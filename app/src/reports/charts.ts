import { formatMoney, formatSpan, SECOND, type OverviewWeek } from '@sbm/contract';
import type { Bar } from './week-chart';

export interface Chart {
  title: string;
  figure: string;
  /** Follows the figure. */
  unit: string;
  /** What is counted, and what is left out. */
  meaning: string;
  bars: Bar[];
}

type Count = Exclude<keyof OverviewWeek, 'monday' | 'firstReplySeconds'>;

/** `$840`, `$3.4k`, `$12k` */
function roundMoney(cents: number): string {
  if (cents < 0) return `-${roundMoney(-cents)}`;
  const dollars = Math.round(cents / 100);
  if (dollars < 1000) return `$${dollars}`;
  return `$${Number((dollars / 1000).toFixed(dollars < 10_000 ? 1 : 0))}k`;
}

/** `40s`, `12m`, `3h`, `2d` */
function shortSpan(seconds: number): string {
  if (seconds < 60) return `${seconds}s`;
  const [minutes, hours] = [Math.floor(seconds / 60), Math.floor(seconds / 3600)];
  if (minutes < 120) return `${minutes}m`;
  return hours < 48 ? `${hours}h` : `${Math.floor(hours / 24)}d`;
}

/** On a Monday morning nobody has been answered yet, so the latest week with an answer speaks. */
function latestReplyTime(weeks: OverviewWeek[]): Pick<Chart, 'figure' | 'unit'> | undefined {
  const times = weeks.map(({ firstReplySeconds }) => firstReplySeconds).reverse();
  const seconds = times.find((time) => time !== null);
  if (seconds === undefined) return undefined;
  const weeksAgo = times.indexOf(seconds);
  return {
    figure: formatSpan(seconds * SECOND),
    unit: ['this week', 'last week'][weeksAgo] ?? `${weeksAgo} weeks ago`,
  };
}

export function chartsOf(weeks: OverviewWeek[]): Chart[] {
  const sum = (name: Count): number => weeks.reduce((total, week) => total + week[name], 0);
  const total = (name: Count): string => sum(name).toLocaleString('en-US');
  const bars = (barOf: (week: OverviewWeek) => Omit<Bar, 'monday'>): Bar[] =>
    weeks.map((week) => ({ monday: week.monday, ...barOf(week) }));
  const counted = (name: Count): Bar[] =>
    bars((week) => ({ value: week[name], label: String(week[name]) }));
  const unit = `in ${weeks.length} weeks`;

  return [
    {
      title: 'Leads',
      figure: total('leads'),
      unit: `${unit}, ${total('leadsBooked')} booked`,
      meaning:
        'The solid part has since had a job booked. Cancelled jobs and blocked numbers are left out.',
      bars: bars(({ leads, leadsBooked }) => ({
        value: leads,
        part: leadsBooked,
        label: leads ? `${leadsBooked}/${leads}` : '0',
        spoken: `${leadsBooked} of ${leads} booked`,
      })),
    },
    {
      title: 'Time to first reply',
      ...(latestReplyTime(weeks) ?? { figure: 'None', unit }),
      meaning: `The median wait of a new lead for a person’s text or call, nights included. Left out, because nobody answered them: ${total('leadsUnanswered')} of ${total('leads')}.`,
      bars: bars(({ firstReplySeconds: value }) =>
        value === null
          ? { value: 0, label: '–', spoken: 'no lead was answered' }
          : { value, label: shortSpan(value), spoken: formatSpan(value * SECOND) },
      ),
    },
    {
      title: 'Money collected',
      figure: formatMoney(sum('collectedCents')),
      unit,
      meaning: 'Paid online or in person, less refunds, before card fees.',
      bars: bars(({ collectedCents: value }) => ({
        value,
        label: roundMoney(value),
        spoken: formatMoney(value),
      })),
    },
    {
      title: 'Slots refilled',
      figure: total('slotsRefilled'),
      unit,
      meaning: 'Jobs that customers booked through a slot offer, and did not cancel.',
      bars: counted('slotsRefilled'),
    },
    {
      title: 'Review invites sent',
      figure: total('reviewInvites'),
      unit,
      meaning: 'Only your review site knows how many became reviews.',
      bars: counted('reviewInvites'),
    },
  ];
}
