import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useColors, type ColorName } from './theme';

/** Import each one alone, from `lucide-react-native/icons/<name>`. */
export type Glyph = LucideIcon;

interface IconProps {
  icon: Glyph;
  color?: ColorName;
  size?: 14 | 16 | 20 | 24 | 32;
}

export const Icon = memo(function Icon({
  icon: Drawing,
  color = 'muted',
  size = 20,
}: IconProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Drawing color={colors[color]} size={size} />
    </View>
  );
});
