import { DAY, HOUR, MINUTE } from '@sbm/contract';
import { Client, createDatabase, startTestServer } from '@sbm/test';
import { expect, inject, onTestFinished, test } from 'vitest';
import { readSettings, startDevServer } from '../index.ts';

const server = await startTestServer();
const timeAt = async ({ url }) => Date.parse((await new Client(url).dev('/clock')).now);

test('a moved clock runs on across a restart', async () => {
  const database = await createDatabase(inject('templateDatabase'));
  const start = () => startDevServer(readSettings({ DATABASE_URL: database.url, PORT: '0' }));
  const target = Date.now() + 3 * DAY;
  const first = await start();
  await new Client(first.url).dev('/clock', { now: new Date(target) });
  await first.stop();

  const second = await start();
  onTestFinished(() => second.stop().then(() => database.drop()));
  expect(await timeAt(second)).toBeGreaterThan(target);
  expect(await timeAt(second)).toBeLessThan(target + 5 * MINUTE);
});

test('two servers on a database share the clock', async () => {
  const other = await server.startAnother();
  const before = await timeAt(other);
  await server.moveClockBy(DAY);
  await expect.poll(() => timeAt(other)).toBeGreaterThan(before + DAY - MINUTE);
});

test('waiting tasks come forward by as much as the clock', async () => {
  await server.sql(
    `select graphile_worker.add_job('prune-codes', job_key := 'later', run_at := now() + interval '5 hours')`,
  );
  const waiting = () =>
    server.sql(
      `select round(extract(epoch from run_at - now()) / 3600)::int as hours from graphile_worker.jobs where key = 'later'`,
    );

  await server.moveClockBy(3 * HOUR);
  expect(await waiting()).toEqual([{ hours: 2 }]);
  await server.moveClockBy(2 * HOUR + MINUTE);
  await expect.poll(waiting).toEqual([]);
});

test.each(['2020-01-01T00:00:00Z', 'tomorrow', undefined])('the clock refuses %s', async (now) => {
  const before = await timeAt(server);
  expect((await server.visitor.request('POST', '/dev/clock', { now })).status).toBe(400);
  expect(await timeAt(server)).toBeGreaterThanOrEqual(before);
});
