import { addDays, type Job } from '@sbm/contract';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  Column,
  IconButton,
  Inline,
  makeStyles,
  radius,
  Sheet,
  sizes,
  space,
  Text,
  Touchable,
  useColors,
  type ColorName,
} from '@/ui';
import { formatDate, weekOf } from '../days';
import { useCalendar } from './calendar-actions';
import { countJobs, formatJobCount } from './headings';
import type { Day } from './placement';

interface Shown {
  date: string;
  today: string;
}

interface DateButtonProps {
  date: string;
  shown: Shown;
  onPress: () => void;
  /** With it, the button also names its weekday, and has a dot for jobs. */
  jobCount?: number;
  muted?: boolean;
}

function DateButton({ date, shown, onPress, jobCount, muted }: DateButtonProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const isChosen = date === shown.date;
  const isCounted = jobCount !== undefined;
  const inkOr = (plain: ColorName): ColorName => {
    if (isChosen) return 'onGraphite';
    return date === shown.today ? 'accent' : plain;
  };
  return (
    <Touchable
      aria-label={
        formatDate(date, 'cccc, LLLL d') + (isCounted ? `, ${formatJobCount(jobCount)}` : '')
      }
      aria-pressed={isChosen}
      accessibilityState={{ selected: isChosen }}
      onPress={onPress}
      style={[styles.date, isChosen && styles.chosen]}
    >
      {isCounted && (
        <Text variant="caption" color={inkOr('muted')} maxFontSizeMultiplier={1.4}>
          {formatDate(date, 'ccc')}
        </Text>
      )}
      <Text
        variant={muted ? 'body' : 'strong'}
        color={inkOr(muted ? 'muted' : 'text')}
        maxFontSizeMultiplier={1.6}
      >
        {formatDate(date, 'd')}
      </Text>
      {isCounted && (
        <View style={[styles.dot, jobCount > 0 && { backgroundColor: colors[inkOr('outline')] }]} />
      )}
    </Touchable>
  );
}

/** A phone's way between the days of a week. */
export function WeekDays({
  week,
  jobs,
  ...shown
}: Shown & { week: Day[]; jobs: Job[] }): ReactNode {
  const styles = useStyles();
  const { goTo } = useCalendar();
  return (
    <Inline role="group" aria-label="Days of the week" style={styles.week}>
      {week.map((day) => (
        <DateButton
          key={day.date}
          date={day.date}
          shown={shown}
          jobCount={countJobs(jobs, day)}
          onPress={() => goTo({ date: day.date })}
        />
      ))}
    </Inline>
  );
}

const firstOfMonth = (date: string): string => `${date.slice(0, 8)}01`;

export function MonthSheet({ onClose, ...shown }: Shown & { onClose: () => void }): ReactNode {
  const { goTo } = useCalendar();
  const [month, setMonth] = useState(firstOfMonth(shown.date));
  const weeks = Array.from({ length: 6 }, (_, at) => weekOf(addDays(month, 7 * at)));

  function choose(date: string): void {
    onClose();
    goTo({ date });
  }

  return (
    <Sheet title="Go to a date" onClose={onClose}>
      <Column>
        <Inline justify="space-between">
          <IconButton
            label="Previous month"
            icon={ChevronLeft}
            onPress={() => setMonth(firstOfMonth(addDays(month, -1)))}
          />
          <Text variant="strong" aria-live="polite">
            {formatDate(month, 'LLLL yyyy')}
          </Text>
          <IconButton
            label="Next month"
            icon={ChevronRight}
            onPress={() => setMonth(firstOfMonth(addDays(month, 31)))}
          />
        </Inline>
        <Inline aria-hidden style={{ paddingVertical: space.sm }}>
          {weekOf(month).map((date) => (
            <Text key={date} variant="caption" color="muted" align="center" style={{ flex: 1 }}>
              {formatDate(date, 'ccc')}
            </Text>
          ))}
        </Inline>
        {weeks.map((week) => (
          <Inline key={week[0]}>
            {week.map((date) => (
              <DateButton
                key={date}
                date={date}
                shown={shown}
                muted={firstOfMonth(date) !== month}
                onPress={() => choose(date)}
              />
            ))}
          </Inline>
        ))}
      </Column>
    </Sheet>
  );
}

const useStyles = makeStyles((colors) => ({
  week: { paddingHorizontal: space.sm, paddingVertical: space.xs },
  date: {
    flex: 1,
    minHeight: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  chosen: { backgroundColor: colors.graphite },
  dot: { width: space.xs, height: space.xs, borderRadius: space.xxs },
}));
