import type { ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import { hairline, makeStyles, space, Text } from '@/ui';
import { formatMinute } from '../days';
import type { Crew } from '../use-crew';
import { marksWithin, type Placed, type Span } from './placement';

interface DayStripProps {
  hours: Span;
  placed: Placed[];
  crew: Crew;
  /** The minute that it is, on today's strip. */
  now: number | undefined;
}

/** A day from left to right, which shows at a glance where the gaps are. */
export function DayStrip({ hours, placed, crew, now }: DayStripProps): ReactNode {
  const styles = useStyles();
  const length = hours.to - hours.from;
  const share = (minutes: number): DimensionValue => `${(100 * minutes) / length}%`;
  return (
    <View aria-hidden style={styles.strip}>
      {marksWithin({ from: hours.from - 1, to: hours.to - 60 }, length > 12 * 60 ? 360 : 180).map(
        (minute) => (
          <View key={minute} style={[styles.hour, { left: share(minute - hours.from) }]}>
            <Text variant="caption" color="muted" allowFontScaling={false} numberOfLines={1}>
              {formatMinute(minute)}
            </Text>
          </View>
        ),
      )}
      <View style={styles.bars}>
        {placed.map(({ job, from, to, track, tracks }) => (
          <View
            key={job.id}
            style={[
              styles.bar,
              {
                left: share(from - hours.from),
                width: share(to - from),
                top: `${(100 * track) / tracks}%`,
                height: `${90 / tracks}%`,
                backgroundColor: crew.find(job.assigneeId).edge,
              },
            ]}
          />
        ))}
      </View>
      {now !== undefined && <View style={[styles.now, { left: share(now - hours.from) }]} />}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  strip: { flex: 1, height: 36, overflow: 'hidden' },
  hour: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: space.huge,
    paddingLeft: space.xxs,
    borderLeftWidth: hairline,
    borderColor: colors.outline,
  },
  bars: { flex: 1, marginTop: space.lg + space.xxs },
  bar: {
    position: 'absolute',
    borderRadius: space.xxs,
    borderRightWidth: 1,
    borderColor: colors.sunken,
  },
  now: { position: 'absolute', top: 0, bottom: 0, width: 2, backgroundColor: colors.accent },
}));
