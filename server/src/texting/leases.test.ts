import { Client, createTeam, startTestServer } from '@sbm/test';
import { expect, test } from 'vitest';

const GAP = 60;
const server = await startTestServer({ pace: { gap: GAP, timeout: 5000, backoff: [20, 40, 80] } });

test('two servers send each text once, in order, and never closer together than the gap', async () => {
  const team = await createTeam(server);
  const desks = [team.owner, new Client((await server.startAnother()).url, team.owner.token)];
  const { id, contactPhone } = await team.newLead();
  const bodies = Array.from({ length: 24 }, (_, index) => `Reply ${index}`);
  for (const [index, body] of bodies.entries()) {
    await desks[index % 2].call('sendMessage', { conversationId: id, body });
  }

  await expect
    .poll(() => server.carrier.textsTo(contactPhone).map(({ body }) => body))
    .toEqual(bodies);
  const times = server.carrier.textsTo(contactPhone).map(({ at }) => at);
  const gaps = times.slice(1).map((time, index) => time - times[index]);
  expect(Math.min(...gaps)).toBeGreaterThanOrEqual(GAP);
});
