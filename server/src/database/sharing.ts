// Under load, most of a short action's cost is its transaction's: round trips, the start and the
// commit. So actions that would have to wait anyway go together, as many as have gathered.

/** With more at once, each would carry fewer. */
const MOST_UNDERWAY = 3;
export const MOST_TOGETHER = 50;
/** A group that takes longer is probably waiting for a lock, and must not hold up other parties. */
export const PATIENCE_MS = 100;
/** After this, a party's next action no longer waits for the one before it. */
const KEEP_ORDER_MS = 1000;

interface Waiting<Action, Outcome> {
  party: string;
  action: Action;
  resolve: (outcome: Promise<Outcome>) => void;
}

export interface Runners<Action, Outcome> {
  /** Answers in the order of the actions. If it fails, each of them is run alone. */
  together(actions: Action[]): Promise<Outcome[]>;
  alone(action: Action): Promise<Outcome>;
}

function settledOrAfter(milliseconds: number, work: Promise<unknown>): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(settle, milliseconds);
    function settle(): void {
      clearTimeout(timer);
      resolve();
    }
    work.then(settle, settle);
  });
}

/**
 * A party's actions run one at a time, in the order of their coming. In one transaction no lock
 * would part them, and in two the later might overtake the earlier.
 */
export function createSharing<Action, Outcome extends object>(
  run: Runners<Action, Outcome>,
): (party: string, action: Action) => Promise<Outcome> {
  const queues = new Map<string, Waiting<Action, Outcome>[]>();
  const busyParties = new Set<string>();
  let underway = 0;
  let nextStart: NodeJS.Immediate | undefined;

  function takeFirstOfEach(): Waiting<Action, Outcome>[] {
    const free = [...queues].filter(([party]) => !busyParties.has(party));
    return free.slice(0, MOST_TOGETHER).flatMap(([party, queue]) => {
      // To the back, so that every party gets its turn.
      queues.delete(party);
      if (queue.length > 1) queues.set(party, queue);
      return queue.splice(0, 1);
    });
  }

  function start(group: Waiting<Action, Outcome>[]): void {
    const actions = group.map(({ action }) => action);
    const shared = group.length > 1 ? run.together(actions).catch(() => null) : null;
    const outcomes = group.map(({ party, action, resolve }, index) => {
      const outcome = Promise.resolve(shared).then((all) => all?.[index] ?? run.alone(action));
      resolve(outcome);
      busyParties.add(party);
      void settledOrAfter(KEEP_ORDER_MS, outcome).then(() => {
        busyParties.delete(party);
        startSoon();
      });
      return outcome;
    });
    underway++;
    void settledOrAfter(PATIENCE_MS, Promise.allSettled(outcomes)).then(() => {
      underway--;
      startSoon();
    });
  }

  /** Not at once: more may arrive, or end, in this turn of the event loop. */
  function startSoon(): void {
    nextStart ??= setImmediate(() => {
      nextStart = undefined;
      while (underway < MOST_UNDERWAY) {
        const group = takeFirstOfEach();
        if (group.length === 0) return;
        start(group);
      }
    });
  }

  return (party, action) =>
    new Promise((resolve) => {
      const queue = queues.get(party) ?? [];
      queue.push({ party, action, resolve });
      queues.set(party, queue);
      startSoon();
    });
}
