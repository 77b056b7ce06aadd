import { useState, type ReactNode } from 'react';
import { Animated, ScrollView, StyleSheet, useAnimatedValue, View } from 'react-native';
import { FLOATING_BUTTON_ROOM } from '@/ui';
import { GUTTER_WIDTH, type PinnedScrollProps } from './pinned-scroll-props';

export function PinnedScroll({
  header,
  gutter,
  minWidth,
  top,
  children,
}: PinnedScrollProps): ReactNode {
  const [room, setRoom] = useState(0);
  const x = useAnimatedValue(0);
  const width = Math.max(minWidth, room - GUTTER_WIDTH);
  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}>
      <View style={styles.header}>
        <Animated.View style={{ width, transform: [{ translateX: Animated.multiply(x, -1) }] }}>
          {header}
        </Animated.View>
      </View>
      <ScrollView contentOffset={{ x: 0, y: top }} contentContainerStyle={styles.content}>
        {gutter}
        <Animated.ScrollView
          horizontal
          bounces={false}
          onScroll={Animated.event([{ nativeEvent: { contentOffset: { x } } }], {
            useNativeDriver: true,
          })}
        >
          <View style={{ width }}>{children}</View>
        </Animated.ScrollView>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  header: { marginLeft: GUTTER_WIDTH, overflow: 'hidden' },
  content: { flexDirection: 'row', paddingBottom: FLOATING_BUTTON_ROOM },
});
