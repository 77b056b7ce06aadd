import { EventEmitter } from 'node:events';
import { maskPrivate, SECOND } from '@sbm/contract';
import {
  Logger as WorkerLogger,
  parseCronItems,
  run,
  runOnce,
  type RunnerOptions,
  type WorkerEvents,
} from 'graphile-worker';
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

interface RunnerParts {
  transact: Transact;
  logger: Logger;
}

function runnerOptions(
  connectionString: string,
  handlers: TaskHandler[],
  { transact, logger }: RunnerParts,
): RunnerOptions & { pgPool: pg.Pool; events: WorkerEvents } {
  const events = new EventEmitter() as WorkerEvents;
  events.on('job:error', ({ job, error }) => {
    const { businessId } = job.payload as { businessId?: string };
    logger.error({ err: error, task: job.task_identifier, businessId }, 'A task failed');
  });
  return {
    pgPool: createPool({ connectionString, max: CONCURRENCY + 1 }, logger),
    events,
    concurrency: CONCURRENCY,
    noHandleSignals: true,
    logger: new WorkerLogger(() => (_level, message) => logger.debug(maskPrivate(message))),
    taskList: Object.fromEntries(
      handlers.map((task) => [task.name, (payload) => task.run(payload, transact)]),
    ),
  };
}

/** Runs tasks until none is due, also those that a runner had taken. No runner may be alive. */
export async function runDueTasks(
  connectionString: string,
  handlers: TaskHandler[],
  parts: RunnerParts,
): Promise<void> {
  const options = runnerOptions(connectionString, handlers, parts);
  try {
    await options.pgPool.query(`
      select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
      from graphile_worker.jobs`);
    await runOnce(options);
  } finally {
    await options.pgPool.end();
  }
}

export async function startTaskRunner(
  connectionString: string,
  handlers: TaskHandler[],
  parts: RunnerParts,
): Promise<{ stop(): Promise<void> }> {
  const { logger } = parts;
  const options = runnerOptions(connectionString, handlers, parts);
  const { pgPool, events } = options;
  let heartbeat: Loop | undefined;
  events.on('pool:create', ({ workerPool }) => {
    heartbeat = startLoop(
      () => beat(pgPool, workerPool.id),
      (err) => logger.warn({ err }, 'The task runner missed a heartbeat'),
    );
  });

  const runner = await run({
    ...options,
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
