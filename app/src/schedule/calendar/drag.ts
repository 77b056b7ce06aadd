import { daysBetween, type Job } from '@sbm/contract';
import type { ReactNode } from 'react';
import { DAY_MINUTES, shiftPeriod } from '../days';
import type { Band, Lane } from './bands';

/** A job on its way from one lane to another, and so many minutes up or down. */
export interface Drag {
  job: Job;
  from: Lane;
  to: Lane;
  minutes: number;
}

export interface DragAreaProps {
  bands: Band[];
  drag: Drag | undefined;
  onDrag: (drag: Drag | undefined) => void;
  onDrop: (drag: Drag) => Promise<void>;
  disabled: boolean;
  children: ReactNode;
}

/** The job as it would be if it were dropped now. */
export function droppedJob({ job, from, to, minutes }: Drag): Job {
  const shift = daysBetween(from.day.date, to.day.date) * DAY_MINUTES + minutes;
  return { ...job, ...shiftPeriod(job, shift, to.day.timeZone), assigneeId: to.assignee.id };
}
