import { startTransition, useEffect, useState } from 'react';

/** True until the component has been on screen, so that what matters less can be drawn after it. */
export function useIsFirstFrame(): boolean {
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
