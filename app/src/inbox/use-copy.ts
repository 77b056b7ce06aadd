import { copyText } from '@/device';
import { useAttempt, useToast } from '@/ui';

export function useCopy(): (what: string, text: string) => Promise<void> {
  const attempt = useAttempt();
  const toast = useToast();
  return async (what, text) => {
    if (await attempt(copyText(text))) toast(`${what} copied`);
  };
}
