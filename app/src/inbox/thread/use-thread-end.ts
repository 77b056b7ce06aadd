import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent } from 'react-native';
import type { ThreadRow } from './thread-rows';

/** How near its end, in screens, a thread follows new texts. */
export const NEAR_END = 0.2;

interface ThreadEnd {
  atEnd: boolean;
  noteEndInView: () => void;
  noteScroll: (event: NativeScrollEvent) => void;
  /** The list itself misses a row that grows just after a scroll, as a late payment chip does. */
  followGrowth: () => void;
}

/** Whether the reader is at the thread's end. While it `hasNewer` pages, the list's end is not that. */
export function useThreadEnd(
  list: RefObject<FlashListRef<ThreadRow> | null>,
  { opensAtEnd, hasNewer }: { opensAtEnd: boolean; hasNewer: boolean },
): ThreadEnd {
  const [atEnd, setAtEnd] = useState(opensAtEnd);
  const last = useRef({ offset: 0, height: 0, isPinned: opensAtEnd });

  return {
    atEnd,
    noteEndInView: () => setAtEnd(true),
    noteScroll({ contentOffset: { y: offset }, contentSize: { height }, layoutMeasurement }) {
      const gap = height - offset - layoutMeasurement.height;
      // The offset also drops when rows above turn out shorter than was guessed.
      const wentUp = offset < last.current.offset && height === last.current.height;
      const isPinned = (gap < 1 || (last.current.isPinned && !wentUp)) && !hasNewer;
      last.current = { offset, height, isPinned };
      setAtEnd(gap <= layoutMeasurement.height * NEAR_END && !hasNewer);
    },
    followGrowth() {
      if (last.current.isPinned)
        list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
    },
  };
}
