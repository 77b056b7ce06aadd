import { SECOND } from '@sbm/contract';

export interface Loop {
  /** Runs the step now, or once more straight after the run that is under way. */
  wake(): void;
  stop(): Promise<void>;
}

const PAUSE_AFTER_ERROR = SECOND;

/** Runs `step`, one run at a time. It answers how many milliseconds to sleep, or null for "until woken". */
export function startLoop(
  step: () => Promise<number | null>,
  onError: (error: unknown) => void,
): Loop {
  let running: Promise<void> | undefined;
  let timer: NodeJS.Timeout | undefined;
  let woken = false;
  let stopped = false;

  async function run(): Promise<void> {
    let sleep: number | null;
    do {
      woken = false;
      sleep = await step().catch((error: unknown) => {
        onError(error);
        return PAUSE_AFTER_ERROR;
      });
    } while (woken && !stopped);
    running = undefined;
    if (sleep !== null && !stopped) timer = setTimeout(wake, sleep);
  }

  function wake(): void {
    if (stopped) return;
    clearTimeout(timer);
    woken = true;
    running ??= run();
  }

  wake();
  return {
    wake,
    async stop() {
      stopped = true;
      clearTimeout(timer);
      await running;
    },
  };
}
