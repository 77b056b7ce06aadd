import { startTestServer } from '@sbm/test';
import { expect, test } from 'vitest';

const server = await startTestServer();
const tasksLeft = (name) =>
  server.sql('select from graphile_worker.jobs where task_identifier = $1', [name]);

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
