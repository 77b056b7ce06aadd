// Under load, most of a short action's cost is its transaction's: round trips, the start and the
// commit. So actions that would have to wait anyway go together, as many as have gathered.

/** With more at once, each would carry fewer. */
const MOST_UNDERWAY = 3;
const MOST_TOGETHER = 50;
/** One that takes longer is probably waiting for a lock, and must not hold up other businesses. */
export const PATIENCE_MS = 100;

interface Waiting<Action, Outcome> {
  action: Action;
  resolve: (outcome: Outcome | Promise<Outcome>) => void;
}

export interface Runners<Action, Outcome> {
  /** Answers in the order of the actions. If it fails, each of them is run alone. */
  together(actions: Action[]): Promise<Outcome[]>;
  alone(action: Action): Promise<Outcome>;
}

/** Two actions of one `party` never go together: in one transaction, no lock would part them. */
export function createSharing<Action, Outcome>(
  run: Runners<Action, Outcome>,
): (party: string, action: Action) => Promise<Outcome> {
  const queues = new Map<string, Waiting<Action, Outcome>[]>();
  let underway = 0;

  function takeFirstOfEach(): Waiting<Action, Outcome>[] {
    return [...queues].slice(0, MOST_TOGETHER).flatMap(([party, queue]) => {
      // To the back, so that every party gets its turn.
      queues.delete(party);
      if (queue.length > 1) queues.set(party, queue);
      return queue.splice(0, 1);
    });
  }

  async function runGroup(group: Waiting<Action, Outcome>[]): Promise<void> {
    const actions = group.map(({ action }) => action);
    const shared = group.length > 1 && (await run.together(actions).catch(() => false as const));
    const outcomes = shared || actions.map((action) => run.alone(action));
    group.forEach(({ resolve }, index) => resolve(outcomes[index] as Outcome | Promise<Outcome>));
    if (!shared) await Promise.allSettled(outcomes);
  }

  function startGroups(): void {
    while (underway < MOST_UNDERWAY && queues.size > 0) {
      underway++;
      void new Promise<void>((makeRoom) => {
        const timer = setTimeout(makeRoom, PATIENCE_MS);
        void runGroup(takeFirstOfEach()).then(() => {
          clearTimeout(timer);
          makeRoom();
        });
      }).then(() => {
        underway--;
        startGroups();
      });
    }
  }

  return (party, action) =>
    new Promise((resolve) => {
      // Not at once: more may have arrived in this turn of the event loop.
      if (underway < MOST_UNDERWAY && queues.size === 0) setImmediate(startGroups);
      const queue = queues.get(party) ?? [];
      queue.push({ action, resolve });
      queues.set(party, queue);
    });
}
