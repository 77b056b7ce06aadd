import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { fileURLToPath } from 'node:url';
import { createDatabase, query } from '@sbm/test';
import { expect, onTestFinished, test } from 'vitest';
import { readSettings } from '../settings.ts';
import { ensureDatabase } from './ensure-database.ts';
import { launchServer } from './launch.ts';
import { localNetworkAddress } from './network.ts';

const launch = async (env) => launchServer(readSettings({ PORT: '0', ...env }));

function runServer(env) {
  const entry = fileURLToPath(new URL('../serve.ts', import.meta.url));
  const child = spawn(process.execPath, ['--import', 'tsx', entry], {
    env: { ...process.env, PORT: '0', NODE_NO_WARNINGS: '1', ...env },
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  const run = { child, output: '', exitCode: once(child, 'close').then(([code]) => code) };
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (text) => (run.output += text));
  return run;
}

async function missingDatabase() {
  const database = await createDatabase();
  await database.drop();
  onTestFinished(() => database.drop());
  return database;
}

/** The address of a database, for a login that may only connect to it. */
async function guestUrl() {
  const database = await createDatabase();
  const username = `sbm_guest_${randomBytes(6).toString('hex')}`;
  await query(database.url, `create role ${username} login password 'hush'`);
  onTestFinished(() => query(database.url, `drop role ${username}`).then(() => database.drop()));
  return Object.assign(new URL(database.url), { username, password: 'hush' });
}

async function occupyPort() {
  const occupier = createServer().listen(0, '127.0.0.1');
  await once(occupier, 'listening');
  return { port: String(occupier.address().port), free: () => once(occupier.close(), 'close') };
}

test('the command creates its database, prints where to go, and ends on a signal', async () => {
  const run = runServer({ DATABASE_URL: (await missingDatabase()).url });
  await expect.poll(() => run.output, { timeout: 50_000 }).toMatch(/localhost:\d+\/dev/);
  const health = `http://127.0.0.1:${/localhost:(\d+)/.exec(run.output)[1]}/health`;
  expect((await fetch(health)).status).toBe(200);

  run.child.kill('SIGTERM');
  expect(await run.exitCode).toBe(0);
});

test('the command says a problem in one line, without the password, and fails', async () => {
  const run = runServer({ DATABASE_URL: (await guestUrl()).href });
  expect(await run.exitCode).toBe(1);
  expect(run.output).toMatch(/^.* may not use or create the schemas .* ALTER DATABASE .*\n$/);
  expect(run.output).not.toContain('hush');
});

test('several servers can create the same database at once', async () => {
  const { name, url } = await missingDatabase();
  await Promise.all(Array.from({ length: 4 }, () => ensureDatabase(url)));
  expect(await query(url, 'select current_database() as name')).toEqual([{ name }]);
});

test('CREATEDB is needed only for a database that is missing', async () => {
  const { href } = await guestUrl();
  await ensureDatabase(href);
  const missing = Object.assign(new URL(href), { pathname: '/sbm_never_made' });
  await expect(launch({ DATABASE_URL: missing.href })).rejects.toThrow(
    /may not create the database.*CREATEDB/,
  );
});

test('an unknown login is named', async () => {
  const url = Object.assign(await guestUrl(), { username: 'sbm_nobody' });
  await expect(launch({ DATABASE_URL: url.href })).rejects.toThrow(
    /refused the login "sbm_nobody".*DATABASE_URL/,
  );
});

test('a taken port and an unreachable PostgreSQL are named', async () => {
  const { port, free } = await occupyPort();
  const DATABASE_URL = `postgres://me@localhost:${port}/work`;
  await expect(launch({ DATABASE_URL, PORT: port })).rejects.toThrow(`Port ${port} is taken.`);
  await free();
  await expect(launch({ DATABASE_URL })).rejects.toThrow(
    `PostgreSQL at localhost:${port} cannot be reached.`,
  );
});

test.each([
  ['PORT', 'http'],
  ['PORT', '70000'],
  ['PORT', '30.5'],
  ['DATABASE_URL', 'localhost/work'],
  ['DATABASE_URL', 'mysql://me:hush@localhost/work'],
  ['DATABASE_URL', 'postgres://me:hush@localhost'],
  ['DATABASE_URL', 'postgres://me:hu#sh@localhost/work'],
  ['DATABASE_URL', 'postgres://me:12/hush@localhost/work'],
  ['PUBLIC_URL', 'localhost:3000'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(new RegExp(`^${name} is not (?!.*hush)`));
});

test('phones are given the address of a real network, if there is one', () => {
  const adapter = (address, internal = false) => [{ address, internal, family: 'IPv4' }];
  const offline = {
    lo: adapter('127.0.0.1', true),
    docker0: adapter('172.17.0.1'),
    en5: adapter('169.254.3.9'),
  };
  expect(localNetworkAddress(offline)).toBeUndefined();
  expect(
    localNetworkAddress({ ...offline, utun3: adapter('10.8.0.2'), en0: adapter('192.168.1.10') }),
  ).toBe('192.168.1.10');
});
