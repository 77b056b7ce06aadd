import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

/** Fills its parent, draws its children that many times as large, and scrolls from their middle. */
export function Zoom({ scale, children }: { scale: number; children: ReactNode }): ReactNode {
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const down = useRef<ScrollView>(null);
  const across = useRef<ScrollView>(null);
  const width = frame.width * scale;
  const height = frame.height * scale;

  function centre(): void {
    down.current?.scrollTo({ y: (height - frame.height) / 2, animated: false });
    across.current?.scrollTo({ x: (width - frame.width) / 2, animated: false });
  }

  return (
    <View style={StyleSheet.absoluteFill} onLayout={(event) => setFrame(event.nativeEvent.layout)}>
      <ScrollView ref={down}>
        <ScrollView ref={across} horizontal tabIndex={0} onContentSizeChange={centre}>
          <View style={{ width, height }}>{children}</View>
        </ScrollView>
      </ScrollView>
    </View>
  );
}
