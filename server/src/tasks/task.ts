import { sql } from 'kysely';
import { z } from 'zod';
import { unlessDeleted } from '../core/refusal.ts';
import { prepared } from '../database/prepared.ts';
import type { InBusiness, Transact, Tx } from '../database/tx.ts';

// With the runner's growing back-off, the last of these comes after about three and a half hours.
const MAX_ATTEMPTS = 10;

export interface TaskHandler {
  name: string;
  /** Set for upkeep that runs on a schedule, and for no one business. */
  cron?: string;
  run(payload: unknown, transact: Transact): Promise<void>;
}

const enqueueTasks = prepared<{ name: string; runs: string; now: string }, object>((db, param) =>
  db.selectNoFrom(
    sql`enqueue_tasks(${param('name')}, ${param('runs')}, ${param('now')}, ${sql.lit(MAX_ATTEMPTS)})`.as(
      'done',
    ),
  ),
);

const storedTask = z.object({ businessId: z.guid(), input: z.unknown(), at: z.iso.datetime() });

/** Work for later. Its input holds ids alone: it reads the state anew, and is safe to run twice. */
export class Task<Input> {
  constructor(
    private readonly name: string,
    private readonly input: z.ZodType<Input>,
  ) {}

  /** It takes the place of one with the same input that is still waiting. */
  enqueue(tx: Tx, input: Input, at: string = tx.now): void {
    this.enqueueAll(tx, [{ input, at }]);
  }

  enqueueAll(tx: Tx, runs: { input: Input; at: string }[]): void {
    if (runs.length === 0) return;
    const lastOfEach = new Map(runs.map((run) => [JSON.stringify(run.input), run]));
    const wanted = { name: this.name, runs: JSON.stringify([...lastOfEach.values()]), now: tx.now };
    tx.withCommit(() => enqueueTasks(tx, wanted));
  }

  /** For a task that is one action. */
  runs(action: (tx: Tx, input: Input) => Promise<unknown>): TaskHandler {
    return this.handledBy(async (input, inBusiness) => {
      await inBusiness((tx) => action(tx, input));
    });
  }

  /** For a task that calls a gateway between its transactions. */
  handledBy(run: (input: Input, inBusiness: InBusiness) => Promise<void>): TaskHandler {
    return {
      name: this.name,
      run: (payload, transact) => {
        const { businessId, input, at } = storedTask.parse(payload);
        // The database's clock says when a task is due, and this process's may be a little behind.
        const inBusiness: InBusiness = (work) => transact({ businessId, notBefore: at }, work);
        return run(this.input.parse(input), inBusiness).catch(unlessDeleted);
      },
    };
  }
}

export function hourly(name: string, run: () => Promise<void>): TaskHandler {
  return { name, cron: '17 * * * *', run };
}
