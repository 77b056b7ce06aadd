import { formatCount, overlapsOf, type Job } from '@sbm/contract';
import type { ReactNode } from 'react';
import { useTimeView } from '@/sync';
import { Notice, useDebounced } from '@/ui';
import { formatPeriod } from './days';
import { titleOf } from './names';
import { useCrew } from './use-crew';
import { useJobs } from './use-jobs';

const MOST_NAMED = 3;

type Planned = Pick<Job, 'id' | 'assigneeId' | 'status' | 'start' | 'end'>;

/** The other jobs that stand in the way of those planned. */
export function useOverlaps(planned: Planned[]): Job[] {
  // A date that is being typed passes through many others.
  const start = useDebounced(planned.map((job) => job.start).sort()[0]);
  const end = useDebounced(
    planned
      .map((job) => job.end)
      .sort()
      .at(-1),
  );
  const { items } = useJobs(start && end && start < end ? { start, end } : null);
  const others = items.filter((other) => !planned.some(({ id }) => id === other.id));
  return [...new Set(planned.flatMap((job) => overlapsOf(job, others)))];
}

export function OverlapNotice({ overlaps }: { overlaps: Job[] }): ReactNode {
  const timeView = useTimeView();
  const crew = useCrew();
  const [name, otherName] = new Set(overlaps.map((job) => crew.find(job.assigneeId).name));
  if (!name) return null;
  const lines = overlaps
    .slice(0, MOST_NAMED)
    .map((job) => `${titleOf(job)}: ${formatPeriod(job, timeView)}`);
  if (overlaps.length > MOST_NAMED) {
    lines.push(`and ${formatCount(overlaps.length - MOST_NAMED, 'more job')}`);
  }
  return (
    <Notice
      tone="warning"
      title={
        otherName ? 'Other jobs are booked at that time' : `${name} has other work at that time`
      }
      message={lines.join('\n')}
    />
  );
}
