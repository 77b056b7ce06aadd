import { addDays } from '@sbm/contract';
import type { ReactNode } from 'react';
import { useTimeView } from '@/sync';
import { ScrollScreen, Section } from '@/ui';
import { dateOf, periodOfDays } from '../days';
import { JobRow } from '../job-row';
import { customerOf } from '../names';
import { useJobs } from '../use-jobs';

export function ScheduleScreen(): ReactNode {
  const { now, timeZone } = useTimeView();
  const today = dateOf(now, timeZone);
  const jobs = useJobs(periodOfDays(today, addDays(today, 6), timeZone));
  return (
    <ScrollScreen sunken title="Schedule">
      <Section title="The next seven days">
        {jobs.items.map((job) => (
          <JobRow key={job.id} job={job} note={customerOf(job)} />
        ))}
      </Section>
    </ScrollScreen>
  );
}
