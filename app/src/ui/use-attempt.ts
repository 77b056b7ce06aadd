import { useCallback } from 'react';
import { useToast } from './overlay/overlays';
import { messageOf } from './states';

/** Awaits work that has no form, shows its failure in a toast, and tells whether it succeeded. */
export function useAttempt(): (work: Promise<unknown>) => Promise<boolean> {
  const toast = useToast();
  return useCallback(
    async (work) => {
      try {
        await work;
        return true;
      } catch (error) {
        toast(messageOf(error), { failure: true });
        return false;
      }
    },
    [toast],
  );
}
