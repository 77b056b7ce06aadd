import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, space } from './theme';

export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactNode {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, fraction) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  track: { overflow: 'hidden', borderRadius: radius.badge, backgroundColor: colors.press },
  done: { height: space.sm, backgroundColor: colors.accent },
}));
