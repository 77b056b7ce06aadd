import { DateTime } from 'luxon';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column, Inline, makeStyles, space, Text, typeScale } from '@/ui';

export interface Bar {
  monday: string;
  value: number;
  /** The share of the value that is drawn solid. All of it, if left out. */
  part?: number;
  label: string;
  /** For screen readers, where the label leaves something out. */
  spoken?: string;
}

const TALLEST = 96;
/** So that a week with a single one does not look like a record. */
const SMALLEST_SCALE = 4;

/** Any larger, and the figures of neighbouring weeks run together on a phone. */
const lettering = { variant: 'caption', align: 'center', maxFontSizeMultiplier: 1.2 } as const;

function formatMonday(monday: string, format: string): string {
  return DateTime.fromISO(monday, { locale: 'en-US' }).toFormat(format);
}

/** Bars from zero, each with its figure. The last is the week that is still running. */
export function WeekChart({ bars }: { bars: Bar[] }): ReactNode {
  const styles = useStyles();
  const most = Math.max(SMALLEST_SCALE, ...bars.map(({ value }) => value));
  const heightOf = (value: number): number =>
    value > 0 ? Math.max(2, (value / most) * TALLEST) : 0;
  return (
    <Inline align="flex-start">
      {bars.map(({ monday, value, part = value, label, spoken = label }, index) => {
        const isRunning = index === bars.length - 1;
        const week = isRunning ? 'This week so far' : `Week of ${formatMonday(monday, 'LLLL d')}`;
        return (
          <Column key={monday} grow gap="xs" role="img" aria-label={`${week}: ${spoken}`}>
            <Column gap="xxs" align="center" justify="flex-end" style={styles.plot}>
              <Text {...lettering} color={value ? 'text' : 'muted'}>
                {label}
              </Text>
              <View
                style={[styles.bar, isRunning && styles.runningBar, { height: heightOf(value) }]}
              >
                <View
                  style={[styles.part, isRunning && styles.running, { height: heightOf(part) }]}
                />
              </View>
            </Column>
            <Text {...lettering} color={isRunning ? 'accent' : 'muted'}>
              {isRunning ? 'So\nfar' : formatMonday(monday, 'LLL\nd')}
            </Text>
          </Column>
        );
      })}
    </Inline>
  );
}

const useStyles = makeStyles((colors) => ({
  plot: {
    height: TALLEST + typeScale.caption.lineHeight + space.sm,
    borderBottomWidth: 1,
    borderColor: colors.outline,
  },
  bar: {
    width: '64%',
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderTopLeftRadius: space.xxs,
    borderTopRightRadius: space.xxs,
    boxShadow: `inset 0 0 0 1px ${colors.outline}`,
    backgroundColor: colors.selected,
  },
  runningBar: { boxShadow: `inset 0 0 0 1px ${colors.accent}`, backgroundColor: colors.accentSoft },
  part: { backgroundColor: colors.muted },
  running: { backgroundColor: colors.accent },
}));
