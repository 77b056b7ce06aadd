import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { makeStyles, styleEach, typeScale, type ColorName } from './theme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typeScale;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: TextProps): ReactNode {
  const inks = useInks();
  return (
    <NativeText
      style={[variants[variant], inks[color], align && aligns[align], style]}
      {...props}
    />
  );
}

const variants = StyleSheet.create(typeScale);
const aligns = StyleSheet.create({
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
const useInks = makeStyles((colors) => styleEach(colors, (color) => ({ color })));
