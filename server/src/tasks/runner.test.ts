import { createTeam, startTestServer } from '@sbm/test';
import { expect, test } from 'vitest';

let attempts = 0;
const server = await startTestServer({
  push: {
    send: () => (++attempts === 1 ? Promise.reject(new Error('Down')) : Promise.resolve(new Map())),
  },
});
const tasksLeft = (name) =>
  server.sql('select from graphile_worker.jobs where task_identifier = $1', [name]);

test('a task that fails is run again', async () => {
  const team = await createTeam(server);
  await team.owner.call('registerDevice', { pushToken: 'phone' });
  await team.newLead();
  await expect.poll(() => tasksLeft('push-alert')).toEqual([]);
  expect(attempts).toBe(2);
});

test('a task held by a runner that died is taken over', async () => {
  await server.sql(`
    select graphile_worker.add_job('prune-codes', job_key := 'orphan');
    update graphile_worker._private_jobs set locked_by = 'dead', locked_at = now() where key = 'orphan';
    insert into task_runners values ('dead', now() - interval '29 seconds')`);
  expect(await tasksLeft('prune-codes')).toHaveLength(1);
  await expect.poll(() => tasksLeft('prune-codes')).toEqual([]);
});
