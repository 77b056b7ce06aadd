import { jobPath, type Job } from '@sbm/contract';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTimeView } from '@/sync';
import { Column, Icon, Inline, space, Text, Touchable } from '@/ui';
import { formatPeriod } from './days';
import { JobBadges, marksOf } from './marks';

export function openJob({ id }: Pick<Job, 'id'>): void {
  router.navigate(jobPath(id));
}

interface JobRowProps {
  job: Job;
  /** One more line. */
  note?: string;
  onPress?: (job: Job) => void;
}

/** One of a customer's jobs, for a `Section` or a sheet of rows. */
export function JobRow({ job, note, onPress = openJob }: JobRowProps): ReactNode {
  const timeView = useTimeView();
  return (
    <Touchable onPress={() => onPress(job)}>
      <Inline gap="xs" padding="md" style={{ paddingLeft: space.lg }}>
        <Column grow gap="xxs">
          <Text>{job.service}</Text>
          <Text variant="small" color="muted">
            {[formatPeriod(job, timeView), note].filter(Boolean).join('\n')}
          </Text>
          {marksOf(job).length > 0 && (
            <Inline wrap gap="xs">
              <JobBadges job={job} />
            </Inline>
          )}
        </Column>
        <Icon icon={ChevronRight} color="outline" />
      </Inline>
    </Touchable>
  );
}
