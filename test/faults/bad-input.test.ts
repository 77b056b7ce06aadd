// `SEED=7 ROUNDS=10` tries other inputs, and ten times as many.
import { readdirSync, readFileSync } from 'node:fs';
import { MINUTE, routes, SECOND } from '@sbm/contract';
import { createDatabase, createTeam, makeOneOfEverything, spawnServer } from '@sbm/test';
import fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';
import { afterAll, expect, inject, test, vi } from 'vitest';
import { withDeadline } from '../../app/src/sync/pacing.ts';
import { PIXEL, sampleInput } from '../support/everything.ts';
import { badChanges, damaged } from './bad-values.ts';

const ROUNDS = Number(process.env.ROUNDS ?? 1);
const HANG = 20 * SECOND;
const FIXTURES = new URL('../../server/src/contacts/import/fixtures/', import.meta.url);

vi.setConfig({ testTimeout: ROUNDS * MINUTE });
vi.stubEnv('NODE_OPTIONS', '--max-old-space-size=256');
const database = await createDatabase(inject('templateDatabase'));
const server = await spawnServer(database.url, new URL('capped-server.ts', import.meta.url));
afterAll(() => server.stop('SIGKILL').then(() => database.drop()));

async function newBusiness() {
  const team = await createTeam({ url: server.url, hasFakeLogin: true });
  return { owner: team.owner, ids: await makeOneOfEverything(team) };
}

let business = await newBusiness();

async function expectAnswer(name, input) {
  const asked = `${name} ${JSON.stringify(input, (_key, value) => value?.slice?.(0, 80) ?? value)}`;
  const { status, body } = await withDeadline(HANG, business.owner.attempt(name, input)).catch(
    (cause) => expect.unreachable(`${asked}: ${cause}`),
  );
  expect.soft(status, asked).toBeLessThan(500);
  if (status !== 200) expect.soft(body.message, asked).toMatch(/\w \w/);
}

const files = readdirSync(FIXTURES).filter((name) => /\.(csv|vcf|xlsx)$/.test(name));

test.each(files)('a damaged %s is imported, or refused in words', async (name) => {
  for (const file of fc.sample(damaged(readFileSync(new URL(name, FIXTURES))), 8 * ROUNDS))
    await expectAnswer('importContacts', { file });
});

test('so is a sound Excel archive with a damaged part', async () => {
  const parts = unzipSync(readFileSync(new URL('quickbooks.xlsx', FIXTURES)));
  for (const [name, part] of Object.entries(parts).filter(([name]) => name.startsWith('xl/')))
    for (const bytes of fc.sample(damaged(part), ROUNDS))
      await expectAnswer('importContacts', { file: zipSync({ ...parts, [name]: bytes }) });
});

test('a damaged picture is kept, or refused in words', async () => {
  for (const file of fc.sample(damaged(PIXEL), 8 * ROUNDS))
    await expectAnswer('uploadPicture', { file });
});

// What removes things comes last, and later features first, so that the others find something to work on.
const everyRoute = Object.entries(routes)
  .reverse()
  .sort(([, a], [, b]) => (a.method === 'DELETE') - (b.method === 'DELETE'));

test.each(everyRoute)('%s answers bad input, and never with a 500', async (name, route) => {
  const { body } = await business.owner.attempt('getAccount');
  if (body.member?.role !== 'owner') business = await newBusiness();
  for (const changes of badChanges(route, business.ids, 4 * ROUNDS))
    await expectAnswer(name, { ...sampleInput(route, business.ids), ...changes });
});

test('the server stayed within its memory', async () => {
  expect((await fetch(`${server.url}/health`)).status).toBe(200);
});
