import { SECOND } from '@sbm/contract';

const FIRST_WAIT = SECOND;
const LONGEST_WAIT = 15 * SECOND;

export function ignore(): undefined {
  return undefined;
}

/** Jittered, so that a whole team's phones do not come back in the same instant. */
export function backOff(failures: number): number {
  return Math.min(LONGEST_WAIT, FIRST_WAIT * 2 ** failures) * (0.5 + Math.random() / 2);
}

/**
 * Gives a function that runs the work now, or once more after the run under way. Work that throws
 * is tried again with back-off, until it succeeds or the signal ends it.
 */
export function persistently(work: () => Promise<void>, signal: AbortSignal): () => Promise<void> {
  const inTurn = createTurns();
  let next: Promise<void> | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  async function attempt(): Promise<void> {
    next = undefined;
    clearTimeout(timer);
    try {
      if (!signal.aborted) await work();
      failures = 0;
    } catch {
      if (!signal.aborted) timer = setTimeout(() => void run(), backOff(failures++));
    }
  }

  function run(): Promise<void> {
    return (next ??= inTurn(attempt));
  }

  signal.addEventListener('abort', () => clearTimeout(timer));
  return run;
}

/** Gives a function that runs pieces of work one after another, in the order given. */
export function createTurns(): <Result>(work: () => Promise<Result>) => Promise<Result> {
  let last: Promise<unknown> = Promise.resolve();
  return (work) => {
    const result = last.then(work);
    last = result.catch(ignore);
    return result;
  };
}

/** Hands on the first item at once, and those that follow within `wait` together. */
export function inBatches<Item>(wait: number, take: (items: Item[]) => void): (item: Item) => void {
  const items: Item[] = [];
  let isResting = false;

  function flush(): void {
    isResting = items.length > 0;
    if (!isResting) return;
    setTimeout(flush, wait);
    take(items.splice(0));
  }

  return (item) => {
    items.push(item);
    if (!isResting) flush();
  };
}

export function withDeadline<Result>(wait: number, work: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('Timed out')), wait);
    void work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
