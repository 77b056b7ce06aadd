import { formatCount, sharesTime, type Job } from '@sbm/contract';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { hairline, Inline, makeStyles, sizes, space, Text, Touchable } from '@/ui';
import { formatDate } from '../days';
import { NOBODY, Swatch, type Assignee } from '../use-crew';
import { useHeadingPress } from './calendar-actions';
import type { Day } from './placement';

export function countJobs(jobs: Job[], day?: Day): number {
  return jobs.filter((job) => job.status !== 'cancelled' && (!day || sharesTime(job, day))).length;
}

export function formatJobCount(count: number): string {
  return count === 0 ? 'No jobs' : formatCount(count, 'job');
}

interface HeadingProps {
  jobs: Job[];
  style?: StyleProp<ViewStyle>;
}

/** Leads to that day alone. */
export function DayHeading({
  day,
  today,
  jobs,
  style,
}: HeadingProps & { day: Day; today: string }): ReactNode {
  const styles = useStyles();
  const press = useHeadingPress();
  const { date } = day;
  const own = jobs.filter((job) => sharesTime(job, day));
  return (
    <Touchable
      aria-current={date === today && 'date'}
      onPress={() => press(own, { view: 'day', date })}
      style={[styles.heading, style]}
    >
      <Text variant="label" color={date === today ? 'accent' : 'text'} numberOfLines={1}>
        {formatDate(date, 'ccc, LLL d')}
      </Text>
      <Text variant="caption" color="muted">
        {formatJobCount(countJobs(own))}
      </Text>
    </Touchable>
  );
}

/** Leads to that member alone. */
export function AssigneeHeading({
  assignee,
  jobs,
  style,
}: HeadingProps & { assignee: Assignee }): ReactNode {
  const styles = useStyles();
  const press = useHeadingPress();
  return (
    <Touchable
      onPress={() => press(jobs, { member: assignee.id ?? NOBODY })}
      style={[styles.heading, style]}
    >
      <Inline gap="xs">
        <Swatch edge={assignee.edge} />
        <Text variant="label" numberOfLines={1} style={styles.name}>
          {assignee.name}
        </Text>
      </Inline>
      <Text variant="caption" color="muted" style={styles.underName}>
        {formatJobCount(countJobs(jobs))}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  heading: {
    minHeight: sizes.touch,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderLeftWidth: hairline,
    borderColor: colors.line,
  },
  name: { flex: 1 },
  underName: { paddingLeft: space.lg },
}));
