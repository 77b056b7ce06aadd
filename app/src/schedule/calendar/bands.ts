// A calendar is bands from top to bottom. A band is one run of hours, with lanes side by side.
import { groupBy, type Job } from '@sbm/contract';
import { DAY_MINUTES } from '../days';
import type { Assignee } from '../use-crew';
import { hoursAround, paceOf, placeJobs, type Day, type Placed, type Span } from './placement';

export interface Scale {
  hourHeight: number;
  /** In minutes: the least that a job is drawn as, and what a click or a drag rounds to. */
  shortest: number;
  step: number;
}

export const scales = {
  thumb: { hourHeight: 92, shortest: 30, step: 30 },
  desk: { hourHeight: 72, shortest: 30, step: 15 },
  overview: { hourHeight: 21, shortest: 60, step: 30 },
  /** A member with nothing booked: enough to click or drop on. */
  folded: { hourHeight: 5, shortest: 60, step: DAY_MINUTES },
} satisfies Record<string, Scale>;

const QUICKEST_PACE = 15;

/** Stretches the hours for a run of short jobs, which would else stand side by side as if they overlapped. */
function stretched(scale: Scale, runs: Job[][]): Scale {
  const shortest = Math.max(QUICKEST_PACE, Math.min(scale.shortest, ...runs.map(paceOf)));
  return {
    ...scale,
    shortest,
    hourHeight: Math.ceil((scale.hourHeight * scale.shortest) / shortest),
  };
}

export interface Ruler extends Scale, Span {}

export interface Lane {
  key: string;
  day: Day;
  assignee: Assignee;
  ruler: Ruler;
  placed: Placed[];
}

export interface Band {
  ruler: Ruler;
  lanes: Lane[];
}

export interface MemberBand extends Band {
  assignee: Assignee;
  jobs: Job[];
}

/** How far below a band's top a minute lies. */
export function offsetOf({ from, hourHeight }: Ruler, minute: number): number {
  return ((minute - from) * hourHeight) / 60;
}

export function minuteAt({ from, hourHeight }: Ruler, offset: number): number {
  return from + (offset * 60) / hourHeight;
}

export function heightOf(ruler: Ruler): number {
  return offsetOf(ruler, ruler.to);
}

function placeLanes(
  days: Day[],
  assignee: Assignee,
  jobs: Job[],
  scale: Scale,
): Omit<Lane, 'ruler'>[] {
  return days.map((day) => ({
    key: `${day.date}/${assignee.id}`,
    day,
    assignee,
    placed: placeJobs(day, jobs, scale.shortest),
  }));
}

/** All 24 hours: one day of several members, or one member's week. */
export function wholeDayBand(days: Day[], assignees: Assignee[], jobs: Job[], usual: Scale): Band {
  const jobsOf = groupBy(jobs, (job) => job.assigneeId);
  const scale = stretched(usual, [...jobsOf.values()]);
  const ruler = { ...scale, from: 0, to: DAY_MINUTES };
  const lanes = assignees.flatMap((one) => placeLanes(days, one, jobsOf.get(one.id) ?? [], scale));
  return { ruler, lanes: lanes.map((lane) => ({ ...lane, ruler })) };
}

/** A team's week: a small calendar for each member, over the hours that they work. */
export function memberBands(days: Day[], assignees: Assignee[], all: Job[]): MemberBand[] {
  const jobsOf = groupBy(all, (job) => job.assigneeId);
  return assignees.map((assignee) => {
    const jobs = jobsOf.get(assignee.id) ?? [];
    const scale = jobs.length > 0 ? stretched(scales.overview, [jobs]) : scales.folded;
    const lanes = placeLanes(days, assignee, jobs, scale);
    const ruler = { ...scale, ...hoursAround(lanes.flatMap(({ placed }) => placed)) };
    return { assignee, jobs, ruler, lanes: lanes.map((lane) => ({ ...lane, ruler })) };
  });
}
