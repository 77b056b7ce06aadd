import { EventEmitter } from 'node:events';
import { maskPrivate, SECOND } from '@sbm/contract';
import { Logger as WorkerLogger, parseCronItems, run, type WorkerEvents } from 'graphile-worker';
import type pg from 'pg';
import type { Logger } from '../core/logger.ts';
import { startLoop, type Loop } from '../core/loop.ts';
import { createPool } from '../database/connection.ts';
import type { TaskHandler } from './task.ts';
import type { Transact } from '../database/tx.ts';

const CONCURRENCY = 4;
const HEARTBEAT = 5 * SECOND;

/** Frees the tasks of a runner that died, which the library alone would do after four hours. */
async function beat(pool: pg.Pool, runnerId: string): Promise<number> {
  await pool.query(
    'insert into task_runners values ($1, now()) on conflict (id) do update set seen_at = now()',
    [runnerId],
  );
  await pool.query(`
    with dead as (delete from task_runners where seen_at < now() - interval '30 seconds' returning id)
    select graphile_worker.force_unlock_workers(array_agg(id)) from dead having count(*) > 0`);
  // A task that booked its own next run and then failed has lost its key. It was not given up.
  await pool.query(`
    select graphile_worker.complete_jobs(array_agg(id)) from graphile_worker.jobs
    where key is null and attempts >= max_attempts and locked_at is null having count(*) > 0`);
  return HEARTBEAT;
}

export async function startTaskRunner(
  connectionString: string,
  handlers: TaskHandler[],
  { transact, logger }: { transact: Transact; logger: Logger },
): Promise<{ stop(): Promise<void> }> {
  const pgPool = createPool({ connectionString, max: CONCURRENCY + 1 }, logger);
  const events = new EventEmitter() as WorkerEvents;
  let heartbeat: Loop | undefined;
  events.on('pool:create', ({ workerPool }) => {
    heartbeat = startLoop(
      () => beat(pgPool, workerPool.id),
      (err) => logger.warn({ err }, 'The task runner missed a heartbeat'),
    );
  });
  events.on('job:error', ({ job, error }) => {
    logger.error({ err: error, task: job.task_identifier }, 'A task failed');
  });

  const runner = await run({
    pgPool,
    events,
    concurrency: CONCURRENCY,
    noHandleSignals: true,
    logger: new WorkerLogger(
      () => (level, message) => logger.debug({ level }, maskPrivate(message)),
    ),
    taskList: Object.fromEntries(
      handlers.map((task) => [task.name, (payload) => task.run(payload, transact)]),
    ),
    parsedCronItems: parseCronItems(
      handlers.flatMap(({ name, cron }) => (cron ? [{ task: name, match: cron }] : [])),
    ),
  });
  runner.promise.catch((err: unknown) => logger.error({ err }, 'The task runner stopped'));

  return {
    async stop() {
      await runner.stop();
      await heartbeat?.stop();
      await pgPool.end();
    },
  };
}
