import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { FLOATING_BUTTON_ROOM, sizes, useColors, useIsDesk } from '@/ui';
import { GUTTER_WIDTH, type PinnedScrollProps } from './pinned-scroll-props';

export function PinnedScroll({
  header,
  gutter,
  minWidth,
  top,
  children,
}: PinnedScrollProps): ReactNode {
  const scroller = useRef<HTMLDivElement>(null);
  const pinned = { position: 'sticky', background: useColors().background } as const;
  useLayoutEffect(() => {
    scroller.current?.scrollTo({ top });
  }, [top]);
  return (
    <div
      ref={scroller}
      data-scroller
      role="group"
      aria-label="Calendar"
      tabIndex={0}
      style={{ flex: '1 1 0', overflow: 'auto', isolation: 'isolate', scrollPadding: sizes.header }}
    >
      <div
        style={{
          display: 'grid',
          gridTemplateColumns: `${GUTTER_WIDTH}px minmax(0, 1fr)`,
          minWidth: GUTTER_WIDTH + minWidth,
          paddingBottom: useIsDesk() ? 0 : FLOATING_BUTTON_ROOM,
        }}
      >
        <div style={{ ...pinned, top: 0, left: 0, zIndex: 3 }} />
        <div style={{ ...pinned, top: 0, zIndex: 2 }}>{header}</div>
        <div style={{ ...pinned, left: 0, zIndex: 1 }}>{gutter}</div>
        {children}
      </div>
    </div>
  );
}
