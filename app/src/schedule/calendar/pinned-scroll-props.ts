import type { ReactNode } from 'react';

export const GUTTER_WIDTH = 52;

/** A grid that scrolls both ways, under a header and beside a gutter that stay in view. */
export interface PinnedScrollProps {
  header: ReactNode;
  gutter: ReactNode;
  /** The grid fills the screen's width, or scrolls where that is less than this. */
  minWidth: number;
  /** It scrolls here at first, and whenever this changes. */
  top: number;
  children: ReactNode;
}
