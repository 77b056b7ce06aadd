import { addTime, DAY } from '@sbm/contract';
import { createTeam, startTestServer } from '@sbm/test';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { Task } from './task.ts';

const server = await startTestServer();
const tasksLeft = (name) =>
  server.sql('select from graphile_worker.jobs where task_identifier = $1', [name]);

test('of the runs with one input, the last that was booked stands', async () => {
  const { business } = await createTeam(server);
  const task = new Task('far-off', z.object({ name: z.string() }));
  await server.transactAt(server.clock)({ businessId: business.id }, async (tx) => {
    const run = (name, days) => ({ input: { name }, at: addTime(tx.now, days * DAY) });
    task.enqueueAll(tx, [run('a', 1), run('b', 2), run('a', 3), run('c', 4)]);
    task.enqueueAll(tx, [run('c', 5)]);
  });
  const waiting = await server.sql(`
    select round(extract(epoch from run_at - now()) / 86400)::int as days
    from graphile_worker.jobs where task_identifier = 'far-off' order by 1`);
  expect(waiting.map(({ days }) => days)).toEqual([2, 3, 5]);
});

test('a task that fails is run again', async () => {
  await server.sql(`
    alter table sign_in_codes rename to misplaced;
    select graphile_worker.add_job('prune-codes')`);
  await expect
    .poll(() => server.sql('select from graphile_worker.jobs where last_error is not null'))
    .toHaveLength(1);
  await server.sql('alter table misplaced rename to sign_in_codes');
  await expect.poll(() => tasksLeft('prune-codes')).toEqual([]);
});

test('a task held by a runner that died is taken over', async () => {
  await server.sql(`
    select graphile_worker.add_job('prune-codes', job_key := 'orphan');
    update graphile_worker._private_jobs set locked_by = 'dead', locked_at = now() where key = 'orphan';
    insert into task_runners values ('dead', now() - interval '29 seconds')`);
  expect(await tasksLeft('prune-codes')).toHaveLength(1);
  await expect.poll(() => tasksLeft('prune-codes')).toEqual([]);
});

/** Cuts the connection that next makes this change to a task. */
async function cutNext(change) {
  await server.sql(`
    drop sequence if exists cuts;
    create sequence cuts;
    create or replace function cut() returns trigger language plpgsql as $$ begin
      if nextval('cuts') = 1 then perform pg_terminate_backend(pg_backend_pid()), pg_sleep(5); end if;
      return null;
    end $$;
    create or replace trigger cut after ${change} on graphile_worker._private_jobs
    for each row execute function cut()`);
}

test('tasks go on after a connection is cut while one is marked as done', async () => {
  await cutNext('delete');
  await server.sql(`select graphile_worker.add_job('prune-codes')`);
  await expect.poll(() => tasksLeft('prune-codes')).toEqual([]);
});

test('a task is not left with a runner that never heard that it got it', async () => {
  await server.sql('delete from task_runners');
  await expect.poll(() => server.sql('select from task_runners')).toHaveLength(1);
  await server.sql(`
    select graphile_worker.add_job('prune-codes', job_key := 'unheard');
    update graphile_worker._private_jobs set locked_by = (select id from task_runners), locked_at = now()
    where key = 'unheard'`);
  await cutNext('update');
  await server.sql(`select graphile_worker.add_job('prune-codes')`);
  await expect.poll(() => tasksLeft('prune-codes')).toEqual([]);
});
