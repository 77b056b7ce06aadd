import { useMe } from '@/sync';
import {
  Button,
  Chip,
  Column,
  Icon,
  IconButton,
  Inline,
  PickerSheet,
  radius,
  sizes,
  space,
  Text,
  Touchable,
  useIsDesk,
} from '@/ui';
import { addDays, mondayOf, type Job } from '@sbm/contract';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatDate } from '../days';
import type { Crew } from '../use-crew';
import { useCalendar } from './calendar-actions';
import { MonthSheet, WeekDays } from './date-choices';
import type { Day } from './placement';
import { EVERYONE, type Place } from './use-place';

function titleOfPlace({ view, date }: Place, today: string, isDesk: boolean): string {
  const [first, last] =
    view === 'day' ? [date, date] : [mondayOf(date), addDays(mondayOf(date), 6)];
  const year = last.slice(0, 4) === today.slice(0, 4) ? '' : ', yyyy';
  if (view === 'day') return formatDate(date, (isDesk ? 'cccc, LLLL d' : 'ccc, LLL d') + year);
  const month = first.slice(0, 7) === last.slice(0, 7) ? '' : 'LLL ';
  return `${formatDate(first, 'LLL d')} – ${formatDate(last, `${month}d${year}`)}`;
}

function Opener({
  label,
  onPress,
  children,
}: {
  label: string;
  onPress: () => void;
  children: ReactNode;
}): ReactNode {
  return (
    <Touchable aria-label={label} aria-haspopup="dialog" onPress={onPress} style={styles.opener}>
      {children}
      <Icon icon={ChevronDown} size={16} />
    </Touchable>
  );
}

function MemberFilter({ member, crew }: { member: string; crew: Crew }): ReactNode {
  const { goTo } = useCalendar();
  const me = useMe();
  const [open, setOpen] = useState(false);
  const everyone = { value: EVERYONE, label: 'Everyone', leading: <Icon icon={Users} size={14} /> };
  const options = [everyone, ...crew.options];
  const chosen = options.find(({ value }) => value === member) ?? everyone;
  const label = member === me.id ? 'My jobs' : chosen.label;
  return (
    <>
      <Opener label={`Whose jobs: ${label}`} onPress={() => setOpen(true)}>
        {chosen.leading}
        <Text variant="label" numberOfLines={1} style={styles.shrinks}>
          {label}
        </Text>
      </Opener>
      <PickerSheet
        title="Whose jobs"
        open={open}
        onClose={() => setOpen(false)}
        options={options}
        value={member}
        onChange={(value) => goTo({ member: value })}
      />
    </>
  );
}

interface ToolbarProps {
  place: Place;
  today: string;
  crew: Crew;
  week: Day[];
  /** The whole week's, for the dots under the days. */
  jobs: Job[];
  onSelect: () => void;
  onBook: () => void;
  /** `IconButton`s for what a desk has in its rail. */
  phoneActions: ReactNode;
}

export function Toolbar({
  place,
  today,
  crew,
  week,
  jobs,
  onSelect,
  onBook,
  phoneActions,
}: ToolbarProps): ReactNode {
  const isDesk = useIsDesk();
  const { goTo } = useCalendar();
  const [picksDate, setPicksDate] = useState(false);
  const { view, date } = place;
  const words = titleOfPlace(place, today, isDesk);
  // A phone shows the week's days, so there its arrows always turn a week.
  const [unit, days] = isDesk && view === 'day' ? ['day', 1] : ['week', 7];

  const title = (
    <Opener label={`${words}. Go to a date`} onPress={() => setPicksDate(true)}>
      <Text variant="title" numberOfLines={1} style={styles.shrinks}>
        {words}
      </Text>
    </Opener>
  );
  const back = (
    <IconButton
      label={`Previous ${unit}`}
      icon={ChevronLeft}
      onPress={() => goTo({ date: addDays(date, -days) })}
    />
  );
  const next = (
    <IconButton
      label={`Next ${unit}`}
      icon={ChevronRight}
      onPress={() => goTo({ date: addDays(date, days) })}
    />
  );
  const paging = (
    <Inline>
      {back}
      <Button compact variant="quiet" label="Today" onPress={() => goTo({ date: today })} />
      {next}
    </Inline>
  );
  const views = (
    <Inline role="group" aria-label="View" gap="xs">
      <Chip label="Day" chosen={view === 'day'} onPress={() => goTo({ view: 'day' })} />
      <Chip label="Week" chosen={view === 'week'} onPress={() => goTo({ view: 'week' })} />
    </Inline>
  );
  const filter = <MemberFilter member={place.member} crew={crew} />;
  const select = {
    label: 'Select',
    spokenLabel: 'Select jobs',
    icon: ListChecks,
    onPress: onSelect,
  };

  return (
    <>
      {isDesk ? (
        <Inline gap="sm" style={[styles.line, styles.top, styles.desk]}>
          {paging}
          {title}
          <Column grow />
          {filter}
          {views}
          <Button compact variant="quiet" {...select} />
          <Button compact label="Book job" icon={Plus} onPress={onBook} />
        </Inline>
      ) : (
        <>
          <Inline justify="space-between" style={[styles.line, styles.top]}>
            {title}
            {paging}
          </Inline>
          <Inline style={[styles.line, styles.second]}>
            {views}
            {filter}
            <Column grow />
            {phoneActions}
            <IconButton {...select} />
          </Inline>
          {view === 'day' && <WeekDays week={week} jobs={jobs} date={date} today={today} />}
        </>
      )}
      {picksDate && <MonthSheet date={date} today={today} onClose={() => setPicksDate(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: space.sm },
  top: { minHeight: sizes.header },
  second: { marginTop: -space.sm, paddingLeft: space.lg },
  desk: { paddingRight: space.lg },
  shrinks: { flexShrink: 1 },
  opener: {
    flexShrink: 1,
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
  },
});
