// Walks the whole route table, so a new route is covered as soon as it is declared.
import { randomUUID } from 'node:crypto';
import { kindOfEvent, routes } from '@sbm/contract';
import { createTeam, signIn, startTestServer } from '@sbm/test';
import { describe, expect, test, vi } from 'vitest';
import { makeOneOfEverything, SECRET, sampleInput } from './support/everything.ts';

const server = await startTestServer();
const victim = await createTeam(server, { name: SECRET });
const ids = await makeOneOfEverything(victim);

const everyRoute = Object.entries(routes);
const needing = (...levels) => everyRoute.filter(([, { access }]) => levels.includes(access));
const references = (route) =>
  Object.keys(route.input.shape).filter((field) => /[a-z]Ids?$/.test(field));

async function victimsWrites() {
  const { items } = await victim.owner.call('listEvents', { after: startSeq });
  return items.filter(({ type }) => kindOfEvent(type));
}

const plainMember = await victim.addMember();
await vi.waitUntil(
  async () =>
    (await server.sql(`select from texts where status = 'queued' and send_at is null`)).length ===
    0,
  20_000,
);
const { seq: startSeq } = await victim.owner.call('getAccount');

test('only signing in is open to all', () => {
  expect(needing('public').map(([name]) => name)).toEqual(['requestSignInCode', 'signIn']);
});

describe('a stranger', () => {
  test.each(needing('user', 'member', 'owner'))('is turned away from %s', async (name, route) => {
    for (const headers of [{}, { authorization: `Bearer ${randomUUID()}` }]) {
      expect((await server.visitor.attempt(name, sampleInput(route, ids), headers)).status).toBe(
        401,
      );
    }
  });

  test.each(needing('member', 'owner'))(
    'who signed in is turned away from %s',
    async (name, route) => {
      expect((await (await signIn(server)).attempt(name, sampleInput(route, ids))).status).toBe(
        403,
      );
    },
  );
});

describe('a non-owner', () => {
  test.each(needing('owner'))('is refused %s', async (name, route) => {
    expect(await plainMember.attempt(name, sampleInput(route, ids))).toMatchObject({
      status: 403,
      body: { code: 'owners_only' },
    });
    expect(await victimsWrites()).toEqual([]);
  });

  test('cannot make themselves an owner', async () => {
    expect(
      await (await (await createTeam(server)).addMember()).call('updateMe', { role: 'owner' }),
    ).toMatchObject({ role: 'member' });
  });
});

describe('the owner of another business', async () => {
  const rival = await createTeam(server);
  const ownIds = await makeOneOfEverything(rival, 'Ordinary');

  test.each(needing('user', 'member', 'owner'))(
    'sees and changes nothing through %s',
    async (name, route) => {
      const intruder = await signIn(server, rival.owner.member.email);
      // Each reference in turn is the victim's, so that one check cannot hide the lack of another.
      for (const field of references(route)) {
        const answer = await intruder.attempt(
          name,
          sampleInput(route, { ...ownIds, [field]: ids[field] }, field),
        );
        expect(answer, `with the victim's ${field}`).toMatchObject({ status: 404 });
      }
      if (references(route).length === 0) {
        const answer = await intruder.attempt(name, sampleInput(route, ownIds));
        expect(name === 'proveMyPhone' ? [400] : [200, 409]).toContain(answer.status);
        const file = String(answer.body.body);
        expect(JSON.stringify(answer.body) + file).not.toContain(SECRET);
      }
      expect(await victimsWrites()).toEqual([]);
    },
  );
});
