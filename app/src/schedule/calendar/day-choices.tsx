import { addDays, type Job } from '@sbm/contract';
import type { ReactNode } from 'react';
import { useTimeView } from '@/sync';
import { dateOf, formatDate, periodOfDays } from '../days';
import { Suggestions } from '../form/suggestions';
import { useJobs } from '../use-jobs';
import { countJobs, formatJobCount } from './headings';
import { toDay } from './placement';

const DAYS_AHEAD = 7;

interface DayChoicesProps {
  moving: [Job, ...Job[]];
  value: string;
  onChange: (date: string) => void;
}

/** The days that jobs could move to, each with the other work that their members have then. */
export function DayChoices({ moving, value, onChange }: DayChoicesProps): ReactNode {
  const { now, timeZone } = useTimeView();
  const [today, next] = [dateOf(now, timeZone), addDays(dateOf(moving[0].start, timeZone), 1)];
  const first = next > today ? next : today;
  const booked = useJobs(periodOfDays(first, addDays(first, DAYS_AHEAD - 1), timeZone));
  const others = booked.items.filter(
    (job) =>
      moving.some(({ assigneeId }) => assigneeId === job.assigneeId) &&
      moving.every(({ id }) => id !== job.id),
  );
  const choices = Array.from({ length: DAYS_AHEAD }, (_, at) => {
    const date = addDays(first, at);
    const count = countJobs(others, toDay(date, timeZone));
    return {
      title: formatDate(date, 'ccc, LLL d'),
      detail: booked.status === 'ready' ? formatJobCount(count) : '…',
      isChosen: date === value,
      onPress: () => onChange(date),
    };
  });
  return <Suggestions label="Coming days" choices={choices} />;
}
