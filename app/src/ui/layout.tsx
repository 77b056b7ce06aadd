import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { hairline, space, styleEach, useColors } from './theme';

interface FlowProps extends ViewProps {
  gap?: keyof typeof space;
  padding?: keyof typeof space;
  align?: keyof typeof aligns;
  justify?: keyof typeof justifies;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

/** Children from top to bottom. */
export function Column({
  gap,
  padding,
  align,
  justify,
  grow,
  style,
  ...props
}: FlowProps): ReactNode {
  const flow = [
    gap && gaps[gap],
    padding && paddings[padding],
    align && aligns[align],
    justify && justifies[justify],
    grow && styles.grow,
    style,
  ];
  return <View style={flow} {...props} />;
}

/** Children side by side. */
export function Inline({ wrap, style, ...props }: FlowProps & { wrap?: boolean }): ReactNode {
  return <Column align="center" style={[styles.row, wrap && styles.wrap, style]} {...props} />;
}

export function Divider(): ReactNode {
  return <View style={{ height: hairline, backgroundColor: useColors().line }} />;
}

const gaps = StyleSheet.create(styleEach(space, (gap) => ({ gap })));
const paddings = StyleSheet.create(styleEach(space, (padding) => ({ padding })));

const aligns = StyleSheet.create({
  'flex-start': { alignItems: 'flex-start' },
  center: { alignItems: 'center' },
  'flex-end': { alignItems: 'flex-end' },
  stretch: { alignItems: 'stretch' },
  baseline: { alignItems: 'baseline' },
});

const justifies = StyleSheet.create({
  'flex-start': { justifyContent: 'flex-start' },
  center: { justifyContent: 'center' },
  'flex-end': { justifyContent: 'flex-end' },
  'space-between': { justifyContent: 'space-between' },
});

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
