import type { Job } from '@sbm/contract';
import { createContext, use } from 'react';
import { Platform } from 'react-native';
import { useIsDesk } from '@/ui';
import type { TouchableProps } from '@/ui/touchable';
import { canMove } from '../changes';
import { formatDate } from '../days';
import type { Known } from '../form/job-values';
import { openJob } from '../job-row';
import { marksOf } from '../marks';
import { titleOf } from '../names';
import type { Assignee } from '../use-crew';
import { formatTimesOn, type Day } from './placement';
import type { Place } from './use-place';

export interface CalendarActions {
  /** Null unless jobs are being selected. */
  selectedIds: ReadonlySet<string> | null;
  /** Selects them all, or lets them all go if they were. */
  toggle: (jobs: Job[]) => void;
  book: (known: Known) => void;
  goTo: (place: Partial<Place>) => void;
}

export const CalendarContext = createContext<CalendarActions | null>(null);

export function useCalendar(): CalendarActions {
  const actions = use(CalendarContext);
  if (!actions) throw new Error('This belongs inside the Schedule screen.');
  return actions;
}

/** A heading leads to its day or member. While jobs are being selected, it selects its own. */
export function useHeadingPress(): (jobs: Job[], place: Partial<Place>) => void {
  const { selectedIds, toggle, goTo } = useCalendar();
  return (jobs, place) => (selectedIds ? toggle(jobs.filter(canMove)) : goTo(place));
}

interface JobPress {
  /** Undefined where the job cannot be selected now. */
  isSelected: boolean | undefined;
  pressProps: Omit<TouchableProps, 'children'> & { 'aria-pressed'?: boolean };
}

/** A press opens a job, or selects it while others are. Holding it starts a selection. */
export function useJobPress(job: Job, day: Day, assignee: Assignee): JobPress {
  const { selectedIds, toggle } = useCalendar();
  // With a mouse, holding a job is how a drag begins.
  const isTouch = !useIsDesk() || Platform.OS !== 'web';
  const isSelected = canMove(job) ? selectedIds?.has(job.id) : undefined;
  const facts = [
    titleOf(job),
    formatDate(day.date, 'cccc'),
    formatTimesOn(day, job),
    assignee.name,
  ];
  return {
    isSelected,
    pressProps: {
      'aria-label': [...facts, ...marksOf(job).map(({ label }) => label)].join(', '),
      'aria-pressed': isSelected,
      accessibilityState: { selected: isSelected },
      disabled: !!selectedIds && !canMove(job),
      onPress: () => (selectedIds ? toggle([job]) : openJob(job)),
      onLongPress: canMove(job) && isTouch ? () => toggle([job]) : undefined,
    },
  };
}
