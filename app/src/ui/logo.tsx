import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors } from './theme';

const MARK =
  'M12 4h76a12 12 0 0 1 12 12v50a12 12 0 0 1-12 12H42L18 98V78h-6A12 12 0 0 1 0 66V16A12 12 0 0 1 12 4z' +
  'M21 20l17 21-17 21h16l17-21-17-21zM48 20l17 21-17 21h16l17-21-17-21z';

export const Logo = memo(function Logo({ size = 40 }: { size?: number }): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path d={MARK} fill={colors.brand} fillRule="evenodd" />
      </Svg>
    </View>
  );
});
