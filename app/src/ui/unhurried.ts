// Ways to let what a press asked for be drawn before what only follows from it.
import { startTransition, useDeferredValue, useEffect, useState, type ReactNode } from 'react';

function useIsFirstFrame(): boolean {
  const [isFirst, setIsFirst] = useState(true);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(() => startTransition(() => setIsFirst(false)));
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, []);
  return isFirst;
}

/** How far beyond the screen a list draws. What is in sight comes first. */
export function useDrawDistance(): number {
  return useIsFirstFrame() ? 0 : 400;
}

/**
 * Its children follow their parent's changes a moment later. Never hand a list its items through
 * it: FlashList takes them in while it renders, and crashes when that render is interrupted.
 */
export function Unhurried({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(children);
}

export function AfterFirstFrame({ children }: { children: ReactNode }): ReactNode {
  return useIsFirstFrame() ? null : children;
}
