import { randomUUID } from 'node:crypto';
import { createTeam, newPhone, startTestServer } from '@sbm/test';
import { expect, test } from 'vitest';

const server = await startTestServer({ webAppFolder: undefined });
const { visitor } = server;

test('the page and every file that it names are served', async () => {
  const page = await (await fetch(`${server.url}/dev`)).text();
  const paths = page.match(/\/dev\/[\w.]+/g);
  expect(paths).toHaveLength(3);
  for (const path of paths) {
    const answer = await fetch(server.url + path);
    expect(answer.status).toBe(200);
    expect((await answer.text()).length).toBeGreaterThan(200);
  }
});

test('with no app built a browser is sent to /dev, and the API still refuses plainly', async () => {
  const open = (path) => fetch(server.url + path, { headers: { accept: 'text/html' } });
  expect((await open('/')).url).toBe(`${server.url}/dev`);
  expect((await open('/inbox')).url).toBe(`${server.url}/dev`);
  expect(await (await open('/api/nothing')).json()).toMatchObject({ code: 'not_found' });
  expect(await visitor.dev('/overview')).toMatchObject({ appUrl: null });
});

test("a customer's phone shows only their own chat with that business", async () => {
  const [ours, theirs] = [await createTeam(server), await createTeam(server)];
  await ours.text('+15125550100', '<b>First</b>');
  await ours.text(newPhone(), 'From someone else');
  await theirs.text('+15125550100', 'To another business');
  await ours.text('+15125550100', 'Second');

  const { items } = await visitor.dev(`/chat?businessId=${ours.business.id}&phone=(512) 555-0100`);
  expect(items).toMatchObject([
    { body: '<b>First</b>', isMine: true },
    { body: 'Second', isMine: true },
  ]);
});

test('pretend phones go to the members who have none, and collect their pushes', async () => {
  const team = await createTeam(server);
  const { member } = await team.addMember();
  await team.owner.call('registerDevice', { pushToken: 'own phone' });
  await visitor.dev('/pretend-phones', { businessId: team.business.id });
  await visitor.dev('/pretend-phones', { businessId: team.business.id });

  const lead = await team.newLead('Need a quote');
  const pushes = async () => (await visitor.dev('/pushes')).items;
  await expect.poll(pushes).toHaveLength(2);
  expect((await pushes()).find(({ to }) => to !== 'own phone')).toMatchObject({
    title: expect.stringContaining('New lead'),
    body: 'Need a quote',
    data: { memberId: member.id, conversationId: lead.id },
  });
});

test.each(['sample-week', 'full-team', 'pretend-phones'])(
  '%s needs a business that exists',
  async (name) => {
    const statusFor = async (businessId) =>
      (await visitor.request('POST', `/dev/${name}`, { businessId })).status;
    expect(await statusFor(randomUUID())).toBe(404);
    expect(await statusFor('mine')).toBe(400);
  },
);
