import { addDays, unmadeDates, visitOn, type Job, type Series } from '@sbm/contract';
import { useState, type ReactNode } from 'react';
import { useList, useTimeView } from '@/sync';
import { Button, messageOf, Row, Section } from '@/ui';
import { canMove } from './changes';
import { JobRow } from './job-row';
import { describeRepeat } from './repeat-words';
import { byStart, useAllSeries } from './use-jobs';

const FIRST_SHOWN = 4;
const MORE_SHOWN = 20;
/** Longer than any month. */
const STEP_DAYS = 32;

function nextUnmadeVisit(series: Series): Job[] {
  const { madeThrough, rule, exceptions } = series;
  const reach = STEP_DAYS * rule.every * (exceptions.length + 1);
  const [date] = unmadeDates(series, madeThrough, addDays(madeThrough, reach + STEP_DAYS));
  return date ? [visitOn(series, date)] : [];
}

/** A customer's coming jobs, soonest first, and then their history. A series shows its next visit. */
export function ContactJobs({ contactId }: { contactId: string }): ReactNode {
  const { now } = useTimeView();
  const stored = useList('listContactJobs', { contactId });
  const theirSeries = useAllSeries().items.filter((series) => series.contactId === contactId);
  const [count, setCount] = useState(FIRST_SHOWN);

  const isComing = (job: Job): boolean => canMove(job) && Date.parse(job.end) > now;
  const coming = stored.items.filter(isComing);
  const farOff = theirSeries.filter(({ id }) => !coming.some(({ seriesId }) => seriesId === id));
  const jobs = [
    ...[...coming, ...farOff.flatMap(nextUnmadeVisit)].sort(byStart),
    ...stored.items.filter((job) => !isComing(job)),
  ];

  function repeatOf(job: Job): string | undefined {
    const series = theirSeries.find(({ id }) => id === job.seriesId);
    return series && isComing(job) ? describeRepeat(series.rule, series.anchorDate) : undefined;
  }

  function showMore(): void {
    setCount(count + MORE_SHOWN);
    if (stored.hasMore) stored.loadMore();
  }

  return (
    <Section title="Jobs">
      {jobs.slice(0, count).map((job) => (
        <JobRow key={job.id} job={job} note={repeatOf(job)} />
      ))}
      {stored.status === 'error' ? (
        <Row
          title="Try loading their jobs again"
          subtitle={messageOf(stored.error)}
          onPress={stored.retry}
        />
      ) : (
        jobs.length === 0 && (
          <Row title={stored.status === 'loading' ? 'Loading…' : 'No jobs yet'} />
        )
      )}
      {(jobs.length > count || stored.hasMore) && (
        <Button compact variant="link" label="Show more jobs" onPress={showMore} />
      )}
    </Section>
  );
}
