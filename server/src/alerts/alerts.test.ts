import { randomUUID } from 'node:crypto';
import { createTeam, signIn, startTestServer } from '@sbm/test';
import { expect, test } from 'vitest';

const sent = [];

function outcomeFor(token) {
  if (token === 'poison') throw new Error('Broken');
  if (token.startsWith('dead')) return { status: 'dead' };
  const isFirstTry = sent.filter(({ to }) => to === token).length === 1;
  if (token.startsWith('flaky') && isFirstTry)
    return { status: 'failed', error: new Error('Down') };
  return { status: 'accepted', ticket: `ticket of ${token}` };
}

const server = await startTestServer({
  push: {
    async send(pushes) {
      sent.push(...pushes);
      return pushes.map(({ to }) => outcomeFor(to));
    },
    readReceipts: async (tickets) =>
      new Map(
        tickets.map((ticket) => [
          ticket,
          { status: ticket.includes('gone') ? 'dead' : 'accepted' },
        ]),
      ),
  },
});

async function addPhone(client, pushToken = randomUUID()) {
  await client.call('registerDevice', { pushToken });
  return pushToken;
}

async function pushesFrom(cause) {
  sent.length = 0;
  await cause();
  await expect.poll(() => server.sql('select from pushes where ticket is null')).toEqual([]);
  return [...sent];
}

const phonesRungBy = async (cause) => (await pushesFrom(cause)).map(({ to }) => to).sort();

test('a lead goes to every device of all who want lead alerts, and opens its conversation', async () => {
  const team = await createTeam(server);
  const quiet = await team.addMember();
  await quiet.call('updateMe', { leadAlerts: false });
  await addPhone(quiet);
  const phones = [
    await addPhone(team.owner),
    await addPhone(await signIn(server, team.owner.member.email)),
  ];

  const pushes = await pushesFrom(() => team.text('+15125550100', 'Need a quote for AC repair'));
  expect(pushes.map(({ to }) => to).sort()).toEqual(phones.sort());
  expect(pushes[0]).toMatchObject({
    title: 'New lead: (512) 555-0100',
    body: 'Need a quote for AC repair',
    data: { path: `/inbox/${(await team.conversationWith('+15125550100')).id}` },
  });
});

test('a later text goes to those who want unassigned texts, then to the assignee alone', async () => {
  const team = await createTeam(server);
  const luis = await team.addMember();
  await luis.call('updateMe', { unassignedAlerts: false });
  const { id: conversationId, contactPhone } = await team.newLead();
  const [danas, luiss] = [await addPhone(team.owner), await addPhone(luis)];
  const assign = (assigneeId) => () =>
    team.owner.call('updateConversation', { conversationId, assigneeId });

  expect(await phonesRungBy(() => team.text(contactPhone, 'Anyone there?'))).toEqual([danas]);
  expect(await phonesRungBy(assign(team.owner.member.id))).toEqual([]);
  expect(await phonesRungBy(assign(luis.member.id))).toEqual([luiss]);
  expect(await phonesRungBy(assign(luis.member.id))).toEqual([]);
  expect(await phonesRungBy(() => team.text(contactPhone, 'Thanks'))).toEqual([luiss]);
});

test('healthcare hides who wrote and what by default, and a member can show it', async () => {
  const team = await createTeam(server, { industry: 'healthcare' });
  expect((await team.addMember()).member.hideAlertText).toBe(true);
  await addPhone(team.owner);
  expect(await pushesFrom(() => team.newLead('My test results'))).toMatchObject([
    { title: 'New lead', body: 'Open the app to read it.' },
  ]);

  await team.owner.call('updateMe', { hideAlertText: false });
  expect(await pushesFrom(() => team.newLead('My test results'))).toMatchObject([
    { body: 'My test results' },
  ]);
});

test('a business that changes to healthcare hides the text too', async () => {
  const { owner } = await createTeam(server);
  await owner.call('updateBusiness', { industry: 'healthcare' });
  expect((await owner.call('getAccount')).member.hideAlertText).toBe(true);
});

test.each([
  ['signs out', (owner) => owner.call('signOut')],
  [
    'could not sign out, and another registers it',
    async (_owner, phone) => addPhone((await createTeam(server)).owner, phone),
  ],
])("a shared phone gets none of A's alerts once A %s", async (_what, handOver) => {
  const team = await createTeam(server);
  await handOver(team.owner, await addPhone(team.owner));
  expect(await pushesFrom(() => team.text('+15125550100', 'Private'))).toEqual([]);
});

test('a dead token is dropped', async () => {
  const team = await createTeam(server);
  await addPhone(team.owner, 'dead-phone');
  expect(await phonesRungBy(() => team.newLead())).toEqual(['dead-phone']);
  expect(await phonesRungBy(() => team.newLead())).toEqual([]);
});

test('a failed push is tried again for its device alone, and a receipt drops a dead token', async () => {
  const team = await createTeam(server);
  for (const token of ['flaky', 'gone', 'well']) await addPhone(team.owner, token);
  expect(await phonesRungBy(() => team.newLead())).toEqual(['flaky', 'flaky', 'gone', 'well']);

  await server.sql('update pushes set due_at = now()');
  await expect.poll(() => server.sql('select from pushes')).toEqual([]);
  expect(
    await server.sql(`select push_token from devices where push_token in ('gone', 'well')`),
  ).toEqual([{ push_token: 'well' }]);
});

test('an opt-out in their own words alerts the team, unless it answers a campaign', async () => {
  const team = await createTeam(server);
  const [bare, wordy, promoted] = [
    await team.newLead(),
    await team.newLead(),
    await team.newLead(),
  ];
  await team.owner.call('tagContacts', { contactIds: [promoted.contactId], tag: 'VIP' });
  await team.owner.call('createCampaign', {
    template: '$20 off',
    tags: ['VIP'],
    outsideHours: true,
  });
  await expect.poll(() => server.carrier.textsTo(promoted.contactPhone)).toHaveLength(1);
  await addPhone(team.owner);

  const pushes = await pushesFrom(async () => {
    await team.text(bare.contactPhone, 'Stop, thanks');
    for (const { contactPhone } of [wordy, promoted])
      await team.text(contactPhone, 'Stop texting me. Call me, the pipe burst');
  });
  expect(pushes).toMatchObject([{ data: { conversationId: wordy.id } }]);
});

test('a push that makes the gateway throw is given up in the end', async () => {
  const team = await createTeam(server);
  await addPhone(team.owner, 'poison');
  await team.newLead();
  const hurry = `update pushes set attempts = 9, due_at = now() where push_token = 'poison' returning id`;
  await expect.poll(() => server.sql(hurry)).toEqual([]);
});
