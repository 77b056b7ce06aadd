import {
  addDays,
  businessHours,
  firstName,
  readSetting,
  type Period,
  type WeeklyHours,
} from '@sbm/contract';
import { useState, type ReactNode } from 'react';
import { useBusiness, useTimeView } from '@/sync';
import { useDebounced, useIsDesk } from '@/ui';
import { dateOf, formatDate, formatMinute, minuteOfDay, minutesOf, periodOfDays } from '../days';
import { useCrew } from '../use-crew';
import { useJobs } from '../use-jobs';
import { findOpenings, type Opening } from './openings';
import { Suggestions } from './suggestions';

const MOST_SHOWN = { desk: 3, phone: 8 };
const WORKDAY = { opens: '08:00', closes: '17:00' };
const USUAL_HOURS: WeeklyHours = [WORKDAY, WORKDAY, WORKDAY, WORKDAY, WORKDAY, null, null];

interface FreeTimesProps {
  /** What the form holds now. */
  period: Period;
  assigneeId: string | null;
  /** The job being edited, which is not in its own way. */
  jobId?: string;
  onPick: (opening: Opening) => void;
}

/** When the assignee, or else anybody, is next free, in the week from the form's date. */
export function FreeTimes({ period, assigneeId, jobId, onPick }: FreeTimesProps): ReactNode {
  const hours = readSetting(useBusiness(), businessHours) ?? USUAL_HOURS;
  const { now, timeZone } = useTimeView();
  const crew = useCrew();
  const most = MOST_SHOWN[useIsDesk() ? 'desk' : 'phone'];
  const typed = { date: useDebounced(dateOf(period.start, timeZone)), assigneeId };
  const isChosen = (opening: Opening): boolean =>
    opening.start === period.start && opening.assigneeId === assigneeId;
  // Picking a time leaves the choices as they were, so that another can be tried.
  const [picked, setPicked] = useState<{ opening: Opening; asked: typeof typed }>();
  const asked = picked && isChosen(picked.opening) ? picked.asked : typed;

  const today = dateOf(now, timeZone);
  const week = periodOfDays(asked.date, addDays(asked.date, 6), timeZone);
  const booked = useJobs(asked.date < today ? null : week);
  if (asked.date < today || booked.status !== 'ready') return null;

  const choices = findOpenings({
    within: asked.date === today ? { ...week, start: new Date(now).toISOString() } : week,
    minutes: minutesOf(period),
    memberIds: asked.assigneeId ? [asked.assigneeId] : crew.members.flatMap(({ id }) => id ?? []),
    jobs: booked.items.filter(({ id }) => id !== jobId),
    hours,
    timeZone,
    most,
  }).map((opening) => {
    const date = dateOf(opening.start, timeZone);
    const time = formatMinute(minuteOfDay(opening.start, timeZone));
    const { name } = crew.find(opening.assigneeId);
    return {
      title: `${date === today ? 'Today' : formatDate(date, 'ccc d')}, ${time}`,
      detail: `${firstName(name, name)} is free`,
      isChosen: isChosen(opening),
      onPress(): void {
        setPicked({ opening, asked });
        onPick(opening);
      },
    };
  });
  return <Suggestions label="Free times" choices={choices} />;
}
