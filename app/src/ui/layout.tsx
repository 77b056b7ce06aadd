import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { hairline, space, useColors } from './theme';

interface FlowProps extends ViewProps {
  gap?: keyof typeof space;
  padding?: keyof typeof space;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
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
  const flow: ViewStyle = {
    gap: gap && space[gap],
    padding: padding && space[padding],
    alignItems: align,
    justifyContent: justify,
  };
  return <View style={[flow, grow && { flex: 1 }, style]} {...props} />;
}

/** Children side by side. */
export function Inline({ wrap, style, ...props }: FlowProps & { wrap?: boolean }): ReactNode {
  return (
    <Column
      align="center"
      style={[{ flexDirection: 'row' }, wrap && { flexWrap: 'wrap' }, style]}
      {...props}
    />
  );
}

export function Divider(): ReactNode {
  return <View style={{ height: hairline, backgroundColor: useColors().line }} />;
}
