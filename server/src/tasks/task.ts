import { sql } from 'kysely';
import { z } from 'zod';
import type { Tx } from '../database/tx.ts';

// With the runner's growing back-off, the last of these comes after about three and a half hours.
const MAX_ATTEMPTS = 10;

export interface TaskHandler {
  name: string;
  /** Set for upkeep that runs on a schedule, and for no one business. */
  cron?: string;
  run(payload: unknown): Promise<void>;
}

/** Work for later. Its input holds ids alone: it reads the state anew, and is safe to run twice. */
export class Task<Input> {
  constructor(
    private readonly name: string,
    private readonly input: z.ZodType<Input>,
  ) {}

  async enqueue(tx: Tx, input: Input, at: string = tx.now): Promise<void> {
    const delay = Date.parse(at) - Date.parse(tx.now);
    await sql`select enqueue_task(${this.name}, ${JSON.stringify(input)}, ${delay}, ${MAX_ATTEMPTS})`.execute(
      tx.db,
    );
  }

  handledBy(run: (businessId: string, input: Input) => Promise<void>): TaskHandler {
    const stored = z.object({ businessId: z.guid(), input: z.unknown() });
    return {
      name: this.name,
      run: (payload) => {
        const { businessId, input } = stored.parse(payload);
        return run(businessId, this.input.parse(input));
      },
    };
  }
}

export function hourly(name: string, run: () => Promise<void>): TaskHandler {
  return { name, cron: '17 * * * *', run };
}
