import { createTeam, newPhone, signIn, startTestServer } from '@sbm/test';
import { expect, test } from 'vitest';

const server = await startTestServer();

async function newOwner() {
  const owner = await signIn(server);
  await owner.call('createBusiness', {
    name: 'Mow Town',
    industry: 'lawn_care',
    timeZone: 'America/Denver',
    ownerName: 'Sam',
  });
  return owner;
}

test('an area code lists its free numbers, or none', async () => {
  const owner = await newOwner();
  const { items } = await owner.call('searchNumbers', { areaCode: '(303)' });
  expect(items.filter((number) => /^\+130355501\d\d$/.test(number)).length).toBeGreaterThanOrEqual(
    10,
  );
  expect((await owner.call('searchNumbers', { areaCode: '212' })).items).toEqual([]);

  await owner.call('claimNumber', { phoneNumber: items[0] });
  expect((await owner.call('searchNumbers', { areaCode: '303' })).items).not.toContain(items[0]);
});

test('of several businesses that claim one number at once, one gets it and the rest can pick again', async () => {
  const owners = await Promise.all([newOwner(), newOwner(), newOwner()]);
  const answers = await Promise.all(
    owners.map((owner) => owner.attempt('claimNumber', { phoneNumber: '+15125550150' })),
  );

  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
  const loser = answers.findIndex(({ status }) => status === 409);
  expect(answers[loser].body.message).toBe('(512) 555-0150 was just taken. Pick another number.');
  expect(await owners[loser].call('claimNumber', { phoneNumber: '512-555-0151' })).toMatchObject({
    phoneNumber: '+15125550151',
  });
});

test('a business that claims several numbers at once buys one, and may repeat that claim', async () => {
  const owner = await newOwner();
  const wanted = ['+14155550110', '+14155550111', '+14155550112'];
  const answers = await Promise.all(
    wanted.map((phoneNumber) => owner.attempt('claimNumber', { phoneNumber })),
  );

  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
  const { phoneNumber } = await owner.call('getBusiness');
  expect(
    await server.sql('select number from dev.numbers where number = any($1)', [wanted]),
  ).toEqual([{ number: phoneNumber }]);
  expect((await owner.attempt('claimNumber', { phoneNumber })).status).toBe(200);
});

test('a number that the carrier will not sell, or a carrier that is down, leaves the business free to choose', async () => {
  const owner = await newOwner();
  expect((await owner.attempt('claimNumber', { phoneNumber: '+12125550100' })).body.code).toBe(
    'number_taken',
  );

  await server.visitor.dev('/faults', { carrier: 'down' });
  expect((await owner.attempt('searchNumbers', { areaCode: '206' })).status).toBe(503);
  expect((await owner.attempt('claimNumber', { phoneNumber: '+12065550100' })).status).toBe(503);
  await server.visitor.dev('/faults', { carrier: 'ok' });
  expect((await owner.call('claimNumber', { phoneNumber: '+12065550101' })).phoneNumber).toBe(
    '+12065550101',
  );
});

test('a text whose callback was lost is fetched when a server starts', async () => {
  const [team, phone] = [await createTeam(server), newPhone()];
  const conversations = async () => (await team.owner.call('listConversations')).items;
  await team.text(phone, 'Anyone there?', { missed: true });
  expect(await conversations()).toEqual([]);
  await server.startAnother();
  await expect.poll(conversations).toMatchObject([{ contactPhone: phone, isLead: true }]);
});
