import { useBusiness } from '@/sync';
import { Column, Divider, FloatingButton, Screen, Text, useIsDesk } from '@/ui';
import { addDays, mondayOf, sharesTime, type Job } from '@sbm/contract';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { canMove } from '../changes';
import { dateOf, periodOfDays, weekOf } from '../days';
import { BookSheet } from '../form/book-sheet';
import type { Known } from '../form/job-values';
import { toAssigneeId, useCrew } from '../use-crew';
import { useJobs } from '../use-jobs';
import { Calendar } from './calendar';
import { CalendarContext, type CalendarActions } from './calendar-actions';
import { CalendarNote, LoadFailure } from './calendar-states';
import { toDay } from './placement';
import { SelectionBar } from './selection-bar';
import { Toolbar } from './toolbar';
import { EVERYONE, usePlace } from './use-place';
import { WeekAgenda } from './week-agenda';

function toggled(ids: ReadonlySet<string> | null, jobs: Job[]): Set<string> {
  const next = new Set(ids);
  const hasAll = jobs.every(({ id }) => next.has(id));
  for (const { id } of jobs) next[hasAll ? 'delete' : 'add'](id);
  return next;
}

interface ScheduleScreenProps {
  phoneActions?: ReactNode;
  /** Stand between the toolbar and the calendar. */
  notices?: ReactNode;
}

export function ScheduleScreen({ phoneActions, notices }: ScheduleScreenProps): ReactNode {
  const { timeZone } = useBusiness();
  const isDesk = useIsDesk();
  const crew = useCrew();
  const { place, today, goTo } = usePlace(crew);
  const { view, date, member } = place;
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const [booking, book] = useState<Known>();

  const monday = mondayOf(date);
  const week = useMemo(() => weekOf(monday).map((one) => toDay(one, timeZone)), [monday, timeZone]);
  const days = useMemo(
    () => week.filter((day) => view === 'week' || day.date === date),
    [week, view, date],
  );
  const loaded = useJobs(periodOfDays(monday, addDays(monday, 6), timeZone));
  const assigneeId = member === EVERYONE ? undefined : toAssigneeId(member);
  const weekJobs = useMemo(
    () => loaded.items.filter((job) => assigneeId === undefined || job.assigneeId === assigneeId),
    [loaded.items, assigneeId],
  );
  const jobs = useMemo(
    () => weekJobs.filter((job) => days.some((day) => sharesTime(job, day))),
    [weekJobs, days],
  );

  const actions = useMemo<CalendarActions>(
    () => ({
      selectedIds,
      book,
      goTo,
      toggle: (pressed) => setSelectedIds((ids) => toggled(ids, pressed)),
    }),
    [selectedIds, goTo],
  );
  const bookHere = (): void => book({ date: date === today ? undefined : date, assigneeId });
  const shown = { days, jobs, crew, today };
  const isLoaded = loaded.status !== 'loading';
  const isAgenda = view === 'week' && !isDesk;

  return (
    <CalendarContext value={actions}>
      <Screen headless title="Schedule">
        <Text role="heading" style={styles.onlySpoken}>
          Schedule
        </Text>
        <Toolbar
          place={place}
          today={today}
          crew={crew}
          week={week}
          jobs={weekJobs}
          onSelect={() => setSelectedIds(selectedIds ? null : new Set())}
          onBook={bookHere}
          phoneActions={phoneActions}
        />
        <Divider />
        {notices}
        <LoadFailure jobs={loaded} />
        <Column grow>
          {isAgenda ? (
            <WeekAgenda
              key={[date, member, isLoaded].join()}
              {...shown}
              openingDate={date === today ? today : monday}
              namesAssignees={member === EVERYONE}
            />
          ) : (
            <Calendar {...shown} member={member} isLoaded={isLoaded} />
          )}
          {!isLoaded && <CalendarNote isBusy words="Loading jobs" />}
          {loaded.status === 'ready' && jobs.length === 0 && !isAgenda && (
            <CalendarNote words="No jobs. Choose a time to book one." />
          )}
        </Column>
        {selectedIds ? (
          <SelectionBar
            jobs={jobs.filter(canMove)}
            selectedIds={selectedIds}
            onSelect={setSelectedIds}
          />
        ) : (
          !isDesk && <FloatingButton label="Book job" icon={Plus} onPress={bookHere} />
        )}
      </Screen>
      {booking && (
        <BookSheet
          known={booking}
          onClose={() => book(undefined)}
          onBooked={(job) => goTo({ date: dateOf(job.start, timeZone) })}
        />
      )}
    </CalendarContext>
  );
}

const styles = StyleSheet.create({
  // The date stands where other screens have their name. VoiceOver skips what has no size.
  onlySpoken: {
    position: 'absolute',
    width: 1,
    height: 1,
    overflow: 'hidden',
    color: 'transparent',
  },
});
