import { useCallback, useInsertionEffect, useRef } from 'react';

/**
 * One function for good, which calls the latest `handler`, so that a memoized child is not drawn
 * again for it. Only for events: during a render it still calls the one before.
 */
export function useHandler<Args extends unknown[], Result>(
  handler: (...args: Args) => Result,
): (...args: Args) => Result {
  const latest = useRef(handler);
  useInsertionEffect(() => {
    latest.current = handler;
  });
  return useCallback((...args) => latest.current(...args), []);
}
