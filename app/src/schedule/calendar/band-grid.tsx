import { memo, useRef, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useTimeView } from '@/sync';
import { hairline, makeStyles, space, Text } from '@/ui';
import { clockAt, formatMinute, minuteOfDay } from '../days';
import { heightOf, minuteAt, offsetOf, scales, type Band, type Lane, type Ruler } from './bands';
import { useCalendar } from './calendar-actions';
import type { Drag } from './drag';
import { Ghost, JobBlock } from './job-block';
import { GUTTER_WIDTH } from './pinned-scroll-props';
import { marksWithin } from './placement';

const BOOKING_STEP = 30;

function isFolded({ hourHeight }: Ruler): boolean {
  return hourHeight === scales.folded.hourHeight;
}

function hoursOn(ruler: Ruler): number[] {
  if (isFolded(ruler)) return [];
  return marksWithin(ruler, ruler.hourHeight >= 2 * scales.overview.hourHeight ? 60 : 120);
}

export function HourGutter({ ruler }: { ruler: Ruler }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={{ width: GUTTER_WIDTH, height: heightOf(ruler) }}>
      {hoursOn(ruler).map((minute) => (
        <Text
          key={minute}
          variant="caption"
          color="muted"
          maxFontSizeMultiplier={1.15}
          style={[styles.hour, { top: offsetOf(ruler, minute) }]}
        >
          {formatMinute(minute)}
        </Text>
      ))}
    </View>
  );
}

function NowLine({ ruler }: { ruler: Ruler }): ReactNode {
  const styles = useStyles();
  const { now, timeZone } = useTimeView();
  // Outside a band's hours, it rests on the nearer edge.
  const minute = Math.min(Math.max(minuteOfDay(now, timeZone), ruler.from), ruler.to);
  const top = offsetOf(ruler, minute);
  // The line passes behind the jobs, since a name with a line through it reads as cancelled.
  return (
    <>
      <View testID="now-line" style={[styles.now, { top }]} />
      <View style={[styles.nowDot, { top }]} />
    </>
  );
}

interface LaneProps {
  lane: Lane;
  isToday: boolean;
  /** Its share of the band's width. */
  weight: number;
  drag: Drag | undefined;
}

const LaneColumn = memo(function LaneColumn({ lane, isToday, weight, drag }: LaneProps): ReactNode {
  const styles = useStyles();
  const { book, selectedIds } = useCalendar();
  const { day, assignee, ruler } = lane;
  const pressedAt = useRef(0);

  function bookThere(): void {
    const minute = Math.floor(minuteAt(ruler, pressedAt.current) / BOOKING_STEP) * BOOKING_STEP;
    const when = isFolded(ruler) ? { date: day.date } : clockAt(day.date, minute);
    book({ ...when, assigneeId: assignee.id });
  }

  return (
    <View
      {...{ dataSet: { lane: lane.key } }}
      style={[styles.lane, { flex: weight }, !assignee.id && styles.unassigned]}
    >
      {/* Keyboards and screen readers book with the Book job button. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={!!selectedIds}
        onStartShouldSetResponderCapture={({ nativeEvent }) => {
          pressedAt.current = nativeEvent.locationY;
          return false;
        }}
        onPress={bookThere}
        style={StyleSheet.absoluteFill}
      />
      {isToday && <NowLine ruler={ruler} />}
      <View style={styles.jobs}>
        {lane.placed.map((placed) => (
          <JobBlock
            key={placed.job.id}
            lane={lane}
            placed={placed}
            isLifted={placed.job.id === drag?.job.id}
          />
        ))}
        {drag?.to.key === lane.key && <Ghost drag={drag} />}
      </View>
    </View>
  );
});

interface BandGridProps {
  band: Band;
  today: string;
  drag: Drag | undefined;
  weightOf?: (lane: Lane) => number;
}

/** A band's hour lines, and its lanes of jobs. */
export function BandGrid({
  band: { ruler, lanes },
  today,
  drag,
  weightOf,
}: BandGridProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.band, { height: heightOf(ruler) }]}>
      {hoursOn(ruler).map((minute) => (
        <View key={minute} style={[styles.hourLine, { top: offsetOf(ruler, minute) }]} />
      ))}
      {lanes.map((lane) => (
        <LaneColumn
          key={lane.key}
          lane={lane}
          isToday={lane.day.date === today}
          weight={weightOf?.(lane) ?? 1}
          drag={lane.key === drag?.from.key || lane.key === drag?.to.key ? drag : undefined}
        />
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  band: { flexDirection: 'row' },
  hour: { position: 'absolute', right: space.xs + space.xxs, marginTop: -space.sm },
  hourLine: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: hairline,
    backgroundColor: colors.line,
  },
  lane: { overflow: 'hidden', borderLeftWidth: hairline, borderColor: colors.line },
  unassigned: { backgroundColor: colors.hover },
  // The margin leaves a strip on which a time that is taken can be booked again.
  jobs: { flex: 1, marginRight: space.sm, pointerEvents: 'box-none' },
  now: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 2,
    marginTop: -1,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
  nowDot: {
    position: 'absolute',
    zIndex: 1,
    width: space.sm,
    height: space.sm,
    margin: -space.xs,
    borderRadius: space.xs,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
}));
