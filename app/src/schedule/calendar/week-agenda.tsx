import { sharesTime, type Job } from '@sbm/contract';
import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTimeView } from '@/sync';
import {
  Column,
  FLOATING_BUTTON_ROOM,
  hairline,
  Inline,
  makeStyles,
  space,
  Text,
  Touchable,
} from '@/ui';
import { formatDate, minuteOfDay } from '../days';
import { JobBadges } from '../marks';
import { customerOf } from '../names';
import type { Assignee, Crew } from '../use-crew';
import { useHeadingPress, useJobPress } from './calendar-actions';
import { DayStrip } from './day-strip';
import { formatJobCount } from './headings';
import { SelectionBox } from './job-block';
import { formatTimesOn, hoursAround, placeJobs, type Day, type Placed } from './placement';

const SHORTEST_BAR = 15;

type AgendaRow = { day: Day; placed: Placed[]; job?: undefined } | { day: Day; job: Job };

interface JobLineProps {
  job: Job;
  day: Day;
  assignee: Assignee;
  namesAssignee: boolean;
}

function JobLine({ job, day, assignee, namesAssignee }: JobLineProps): ReactNode {
  const styles = useStyles();
  const { isSelected, pressProps } = useJobPress(job, day, assignee);
  return (
    <Touchable {...pressProps} style={[styles.row, isSelected && styles.selected]}>
      {isSelected !== undefined && <SelectionBox isSelected={isSelected} />}
      <View style={[styles.edge, { backgroundColor: assignee.edge }]} />
      <Column grow gap="xxs">
        <Inline gap="sm">
          <Text
            variant="strong"
            numberOfLines={1}
            style={[styles.name, job.status === 'cancelled' && styles.struck]}
          >
            {customerOf(job)}
          </Text>
          <Text variant="small">{formatTimesOn(day, job)}</Text>
        </Inline>
        <Inline wrap gap="xs">
          <Text variant="small" color="muted" style={styles.service}>
            {namesAssignee ? `${job.service} · ${assignee.name}` : job.service}
          </Text>
          <JobBadges job={job} />
        </Inline>
      </Column>
    </Touchable>
  );
}

interface WeekAgendaProps {
  days: Day[];
  jobs: Job[];
  crew: Crew;
  today: string;
  openingDate: string;
  namesAssignees: boolean;
}

/** The week on a phone, where seven columns would leave no room for a name. */
export function WeekAgenda({
  days,
  jobs,
  crew,
  today,
  openingDate,
  namesAssignees,
}: WeekAgendaProps): ReactNode {
  const styles = useStyles();
  const press = useHeadingPress();
  const { now, timeZone } = useTimeView();
  const rows = useMemo(() => {
    const booked = jobs.filter(({ status }) => status !== 'cancelled');
    return days.flatMap((day): AgendaRow[] => [
      { day, placed: placeJobs(day, booked, SHORTEST_BAR) },
      ...jobs.filter((job) => sharesTime(job, day)).map((job) => ({ day, job })),
    ]);
  }, [days, jobs]);
  const hours = hoursAround(rows.flatMap((row) => (row.job ? [] : row.placed)));

  function renderRow(row: AgendaRow): ReactNode {
    const { date } = row.day;
    if (row.job) {
      return (
        <JobLine {...row} assignee={crew.find(row.job.assigneeId)} namesAssignee={namesAssignees} />
      );
    }
    return (
      <Touchable
        onPress={() =>
          press(
            row.placed.map(({ job }) => job),
            { view: 'day', date },
          )
        }
        style={[styles.row, styles.day]}
      >
        <Column style={styles.date}>
          <Text variant="heading" color={date === today ? 'accent' : 'text'}>
            {formatDate(date, 'ccc d')}
          </Text>
          <Text variant="caption" color="muted">
            {formatJobCount(row.placed.length)}
          </Text>
        </Column>
        <DayStrip
          hours={hours}
          placed={row.placed}
          crew={crew}
          now={date === today ? minuteOfDay(now, timeZone) : undefined}
        />
      </Touchable>
    );
  }

  return (
    <FlashList
      role="group"
      aria-label="Calendar"
      data={rows}
      initialScrollIndex={rows.findIndex(({ day }) => day.date === openingDate)}
      stickyHeaderIndices={rows.flatMap(({ job }, at) => (job ? [] : at))}
      keyExtractor={({ day, job }) => `${day.date}/${job?.id}`}
      getItemType={({ job }) => (job ? 'job' : 'day')}
      renderItem={({ item }) => <>{renderRow(item)}</>}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: FLOATING_BUTTON_ROOM }}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderBottomWidth: hairline,
    borderColor: colors.line,
  },
  day: { backgroundColor: colors.sunken },
  date: { minWidth: 64 },
  selected: { backgroundColor: colors.selected },
  edge: { alignSelf: 'stretch', width: space.xs, borderRadius: space.xxs },
  name: { flex: 1 },
  service: { flexGrow: 1, flexShrink: 1 },
  struck: { textDecorationLine: 'line-through', color: colors.muted },
}));
