import { field } from '@sbm/contract';
import { invalid, type Clock } from '@sbm/server';
import type { FastifyInstance } from 'fastify';
import type pg from 'pg';
import { z } from 'zod';
import { checked } from './dev-routes.ts';
import { readSwitch, setSwitch } from './switches.ts';

/** Runs ahead of the real time by an offset that all processes on a database share. */
export interface MovableClock extends Clock {
  /** Takes up a move that another process made. True if there was one. */
  refresh(): Promise<boolean>;
}

export async function createMovableClock(pool: pg.Pool): Promise<MovableClock> {
  let offset = await readSwitch(pool, 'clock offset', 0);
  return {
    now: () => new Date(Date.now() + offset),
    async refresh() {
      const stored = await readSwitch(pool, 'clock offset', 0);
      const hasMoved = stored > offset;
      if (hasMoved) offset = stored;
      return hasMoved;
    },
  };
}

/** A task that was added after the move already goes by the new time. */
export async function bringTasksForward(
  pool: pg.Pool,
  milliseconds: number,
  movedAt: Date,
): Promise<void> {
  await pool.query(
    `select graphile_worker.reschedule_jobs(array[id], run_at := run_at - $1 * interval '1 millisecond')
     from graphile_worker.jobs where run_at > now() and updated_at <= $2`,
    [milliseconds, movedAt],
  );
}

/** `settle` resolves once every process tells the new time. */
export function addClockRoutes(
  dev: FastifyInstance,
  pool: pg.Pool,
  clock: Clock,
  settle: () => Promise<void>,
): void {
  dev.get('/clock', () => ({ now: clock.now() }));
  dev.post('/clock', async (request) => {
    const target = Date.parse(checked(z.object({ now: field.instant }), request.body).now);
    const jump = target - clock.now().getTime();
    if (jump < 0) throw invalid('The clock only moves forward.', 'now');
    const movedAt = new Date();
    await setSwitch(pool, 'clock offset', target - movedAt.getTime());
    await settle();
    await bringTasksForward(pool, jump, movedAt);
    return { now: clock.now() };
  });
}
