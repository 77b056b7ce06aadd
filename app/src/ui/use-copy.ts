import { copyText } from '@/device';
import { useToast } from './overlay/overlays';
import { useAttempt } from './use-attempt';

export function useCopy(): (what: string, text: string) => Promise<void> {
  const attempt = useAttempt();
  const toast = useToast();
  return async (what, text) => {
    if (await attempt(copyText(text))) toast(`${what} copied`);
  };
}
