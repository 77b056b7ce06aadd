import type { ReactNode, Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useColors } from './theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of whatever can be tapped. A tint shows hover and press on any ground. */
export function Touchable({ style, children, ...props }: TouchableProps): ReactNode {
  const colors = useColors();
  return (
    <Pressable role="button" style={style} {...props}>
      {({ pressed, hovered }) => (
        <>
          {(pressed || hovered) && !props.disabled && (
            <View
              style={[
                StyleSheet.absoluteFill,
                {
                  pointerEvents: 'none',
                  backgroundColor: pressed ? colors.press : colors.hover,
                  borderRadius: StyleSheet.flatten(style)?.borderRadius,
                },
              ]}
            />
          )}
          {children}
        </>
      )}
    </Pressable>
  );
}
