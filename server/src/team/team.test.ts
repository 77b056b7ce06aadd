import { DAY, socketCloseCodes } from '@sbm/contract';
import { createTeam, listen, mailedCode, newEmail, startTestServer } from '@sbm/test';
import { expect, test } from 'vitest';

const server = await startTestServer();
const invite = (owner) => owner.attempt('createInvite', { email: newEmail() });
const joinsWith = async (email, code) => {
  const { token } = await server.visitor.call('signIn', { email, code });
  return (
    (await server.visitor.attempt('getBusiness', {}, { authorization: `Bearer ${token}` }))
      .status === 200
  );
};

test('waiting invites count toward the 50, also when sent at once, until they expire', async () => {
  const { owner } = await createTeam(server);
  const answers = await Promise.all(Array.from({ length: 53 }, () => invite(owner)));
  const refused = answers.filter(({ status }) => status !== 200);
  expect(refused.map(({ body }) => body.message)).toEqual(
    Array(4).fill('Team limit of 50 reached.'),
  );

  const [first, second] = (await owner.call('listInvites')).items;
  expect((await owner.attempt('resendInvite', { inviteId: first.id })).status).toBe(200);
  await owner.call('revokeInvite', { inviteId: second.id });
  expect((await invite(owner)).status).toBe(200);

  await server.moveClockBy(7 * DAY);
  await Promise.all(
    Array.from({ length: 49 }, () => owner.call('createInvite', { email: newEmail() })),
  );
  expect((await owner.attempt('resendInvite', { inviteId: first.id })).body.code).toBe(
    'team_limit',
  );
});

test('resending replaces the code, and revoking kills it', async () => {
  const { owner } = await createTeam(server);
  const [resent, revoked] = [(await invite(owner)).body, (await invite(owner)).body];
  const oldCode = await mailedCode(server.url, resent.email);
  await owner.call('resendInvite', { inviteId: resent.id });
  await owner.call('revokeInvite', { inviteId: revoked.id });

  expect(await joinsWith(resent.email, oldCode)).toBe(false);
  expect(await joinsWith(revoked.email, await mailedCode(server.url, revoked.email))).toBe(false);
  expect(await joinsWith(resent.email, await mailedCode(server.url, resent.email))).toBe(true);
});

test('a member cannot be invited, and an address holds one invite', async () => {
  const { owner } = await createTeam(server);
  expect((await owner.attempt('createInvite', { email: owner.member.email })).body.code).toBe(
    'already_member',
  );

  await owner.call('createInvite', { email: 'ana@example.com' });
  await owner.call('createInvite', { email: 'ANA@example.com', role: 'owner' });
  expect((await owner.call('listInvites')).items).toMatchObject([
    { email: 'ana@example.com', role: 'owner' },
  ]);
});

test('the last owner cannot leave, be removed or be demoted', async () => {
  const team = await createTeam(server);
  await team.addMember();
  const input = { memberId: team.owner.member.id, role: 'member' };
  for (const name of ['leaveBusiness', 'removeMember', 'changeRole']) {
    expect(await team.owner.attempt(name, input)).toMatchObject({
      status: 409,
      body: { code: 'last_owner' },
    });
  }
});

test('two owners who demote each other at once leave one owner', async () => {
  const team = await createTeam(server);
  const partner = await team.addMember({ role: 'owner' });
  await Promise.all([
    team.owner.attempt('changeRole', { memberId: partner.member.id, role: 'member' }),
    partner.attempt('changeRole', { memberId: team.owner.member.id, role: 'member' }),
  ]);
  expect((await partner.call('listMembers')).items.map(({ role }) => role).sort()).toEqual([
    'member',
    'owner',
  ]);
});

test.each(['changeRole', 'removeMember'])(
  '%s revokes the invites that the owner sent',
  async (name) => {
    const team = await createTeam(server);
    const partner = await team.addMember({ role: 'owner' });
    await invite(partner);
    const { body: kept } = await invite(team.owner);

    await team.owner.call(name, { memberId: partner.member.id, role: 'member' });
    expect((await team.owner.call('listInvites')).items).toEqual([kept]);
  },
);

test('a removed member loses socket, token and alerts; their work is unassigned and their texts keep their name', async () => {
  const team = await createTeam(server);
  const luis = await team.addMember();
  const conversation = await team.newLead();
  await luis.call('updateConversation', {
    conversationId: conversation.id,
    assigneeId: luis.member.id,
  });
  await luis.call('sendMessage', { conversationId: conversation.id, body: 'On my way' });
  await luis.call('registerDevice', { pushToken: 'luis-phone' });
  await team.owner.call('registerDevice', { pushToken: 'dana-phone' });
  const { closed, events } = await listen(luis);

  await team.owner.call('removeMember', { memberId: luis.member.id });
  await team.text(conversation.contactPhone, 'Gate code is 4471');

  expect(await closed).toBe(socketCloseCodes.signedOut);
  expect(JSON.stringify(events)).not.toContain('Gate code');
  expect((await luis.attempt('getAccount')).status).toBe(401);
  await expect
    .poll(async () => (await team.owner.dev('/pushes')).items.map(({ to }) => to))
    .toEqual(['dana-phone']);
  expect((await team.conversationWith(conversation.contactPhone)).assigneeId).toBeNull();
  expect((await team.thread(conversation))[1]).toMatchObject({
    body: 'On my way',
    sentByName: 'Luis Ortega',
  });
  expect((await team.owner.call('getBusiness')).memberCount).toBe(1);
});
