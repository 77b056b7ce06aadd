// Ways to let what a press asked for be drawn before what only follows from it.
import {
  startTransition,
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useState,
  type ReactNode,
} from 'react';

/** Answers with the way to call it off. */
function afterFrame(work: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const frame = requestAnimationFrame(() => {
    timer = setTimeout(work);
  });
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
}

function useIsFirstFrame(): boolean {
  const [isFirst, setIsFirst] = useState(true);
  useEffect(() => afterFrame(() => startTransition(() => setIsFirst(false))), []);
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

/** Its children follow a frame later, in a render that is never interrupted: the way for a list. */
export function FrameLater({ children }: { children: ReactNode }): ReactNode {
  const [shown, setShown] = useState(children);
  const catchUp = useEffectEvent(() => setShown(children));
  const isBehind = shown !== children;
  // Later changes do not put it off, or a stream of them would hold the list still.
  useEffect(() => (isBehind ? afterFrame(() => catchUp()) : undefined), [isBehind, shown]);
  return shown;
}

export function AfterFirstFrame({ children }: { children: ReactNode }): ReactNode {
  return useIsFirstFrame() ? null : children;
}
