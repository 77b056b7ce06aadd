import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

export interface PagerHandle {
  turnTo: (place: number) => void;
}

interface PagerProps {
  ref: Ref<PagerHandle>;
  ids: string[];
  place: number;
  onTurn: (id: string) => void;
  children: (id: string) => ReactNode;
}

/** Fills its parent with pages to swipe through. Only those beside the open one are drawn. */
export function Pager({ ref, ids, place, onTurn, children }: PagerProps): ReactNode {
  const [{ width, height }, setFrame] = useState({ width: 0, height: 0 });
  const pages = useRef<ScrollView>(null);
  const turnTo = (to: number): void => pages.current?.scrollTo({ x: to * width, animated: false });
  useImperativeHandle(ref, () => ({ turnTo }));

  return (
    <View style={StyleSheet.absoluteFill} onLayout={(event) => setFrame(event.nativeEvent.layout)}>
      <ScrollView
        // Once the phone is turned, the old offset would mean another page.
        key={width}
        ref={pages}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onContentSizeChange={() => turnTo(place)}
        onScroll={({ nativeEvent }) => {
          const id = ids[Math.round(nativeEvent.contentOffset.x / width)];
          if (id) onTurn(id);
        }}
      >
        {ids.map((id, at) => (
          <View key={id} aria-hidden={at !== place} style={{ width, height }}>
            {Math.abs(at - place) <= 1 && children(id)}
          </View>
        ))}
      </ScrollView>
    </View>
  );
}
