import {
  addTime,
  groupBy,
  MINUTE,
  openPeriod,
  sharesTime,
  type Job,
  type Period,
  type WeeklyHours,
} from '@sbm/contract';

const STEP = 15 * MINUTE;
/** So that a few openings cover mornings, afternoons and several days. */
const APART = 4 * 60 * MINUTE;

export interface Opening extends Period {
  assigneeId: string;
}

interface Search {
  within: Period;
  minutes: number;
  memberIds: string[];
  jobs: Pick<Job, 'start' | 'end' | 'assigneeId' | 'status'>[];
  hours: WeeklyHours;
  timeZone: string;
  most: number;
}

/** The first times in opening hours at which one of the members is free for that long. */
export function findOpenings({
  within,
  minutes,
  memberIds,
  jobs,
  hours,
  timeZone,
  most,
}: Search): Opening[] {
  const booked = jobs.filter(({ status }) => status !== 'cancelled');
  const jobsOf = groupBy(booked, ({ assigneeId }) => assigneeId);
  // Someone with no job at all, while others have some, works the desk or is away.
  const workingIds = memberIds.filter((id) => jobsOf.has(id));
  const crewIds = workingIds.length > 0 ? workingIds : memberIds;
  const openings: Opening[] = [];
  let start = new Date(Math.ceil(Date.parse(within.start) / STEP) * STEP).toISOString();
  while (openings.length < most) {
    const { opens, closes } = openPeriod(hours, timeZone, start);
    if (start < opens) start = opens;
    const period = { start, end: addTime(start, minutes * MINUTE) };
    if (period.end > within.end) break;
    const workOf = (id: string | null): number =>
      jobsOf.get(id)?.filter((job) => sharesTime(job, period)).length ?? 0;
    const freeIds = period.end > closes ? [] : crewIds.filter((id) => workOf(id) === 0);
    // Each unassigned job will need somebody too.
    const assigneeId = freeIds[workOf(null)];
    if (assigneeId) openings.push({ ...period, assigneeId });
    start = addTime(start, assigneeId ? APART : STEP);
  }
  return openings;
}
