import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE } from '@sbm/contract';
import { bringTasksForward } from '@sbm/dev/stand-ins/clock.ts';
import { SWEEP_EVERY } from '@sbm/server/payments/follow-ups.ts';
import type { World } from './world.ts';

const PATIENCE = MINUTE;

/** Asks until nothing is wrong, or for a minute in which no less is wrong. Answers with what is left. */
export async function untilNone(find: () => Promise<string[]>): Promise<string[]> {
  let fewest = Infinity;
  for (let deadline = Infinity; ; await sleep(200)) {
    const found = await find();
    if (found.length < fewest) [fewest, deadline] = [found.length, Date.now() + PATIENCE];
    if (found.length === 0 || Date.now() > deadline) return found;
  }
}

async function unfinishedWork({ pool, firms, callbacks, weather }: World): Promise<string[]> {
  // Shortens the waits after which a silent task runner counts as dead, and a sweep is tried again.
  await pool.query(`
    update task_runners set seen_at = '-infinity' where seen_at < now() - interval '8 seconds';
    update business_numbers set sweep_at = sweep_at - interval '20 seconds' where is_behind`);
  const { rows } = await pool.query<{ work: string }>(
    `select format('The text %s is still queued', id) as work from texts
       where status = 'queued' and (send_at is null or send_at <= $1)
     union all select format('%s has not been swept', phone_number) from business_numbers where is_behind
     union all select format('The task %s is not done (locked by %L, last error %L)', coalesce(key, task_identifier), locked_by, last_error)
       from graphile_worker.jobs where locked_at is not null or (attempts < max_attempts and (run_at <= now() or attempts > 0))`,
    [weather.now()],
  );
  return [
    ...rows.map(({ work }) => work),
    ...firms.flatMap(({ phones, mark }) =>
      phones.flatMap((phone) => phone.unsent()).map((id) => `${id} is in an outbox of ${mark}`),
    ),
    ...Array<string>(callbacks.underWay).fill('A callback is under way'),
  ];
}

/**
 * Ends the faults, and lets as much time pass as the servers take to look for lost callbacks. No
 * server is restarted, so one that a fault left stuck shows. Answers with the work that never ended.
 */
export async function settle(world: World): Promise<string[]> {
  const { weather, servers, pool } = world;
  weather.isStormy = false;
  const stuck = await untilNone(() => unfinishedWork(world));
  if (stuck.length > 0) return stuck;

  servers.moveClockBy(SWEEP_EVERY);
  await bringTasksForward(pool, SWEEP_EVERY, new Date());
  await pool.query('update business_numbers set is_behind = true, sweep_at = now()');
  return untilNone(() => unfinishedWork(world));
}
