import type { ReactNode } from 'react';
import type { DragAreaProps } from './drag';

export const MOVING_HINT = 'Tap an empty time to book it. Hold a job to move or reassign it.';

/** Under a finger a drag scrolls, so jobs are moved by selecting them. */
export function DragArea({ children }: DragAreaProps): ReactNode {
  return children;
}
