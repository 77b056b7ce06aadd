import { ALERT_EVENT, DAY, MINUTE, RELOAD_EVENT } from '@sbm/contract';
import { createTeam, listen, newEmail, signIn, startTestServer } from '@sbm/test';
import { expect, test } from 'vitest';

const server = await startTestServer();
const press = (path, { business }) => server.visitor.dev(path, { businessId: business.id });
const details = ({ business }) => server.visitor.dev(`/business?businessId=${business.id}`);
const list = async ({ owner }, route, filter = {}) =>
  (await owner.call(route, { limit: 200, ...filter })).items;

async function everyThread(team) {
  const open = await list(team, 'listConversations');
  const closed = await list(team, 'listConversations', { filter: 'closed' });
  const threads = [];
  for (const conversation of [...open, ...closed])
    threads.push({ ...conversation, messages: await team.thread(conversation) });
  return threads;
}

test.each([
  ['plumbing', /water heater/i],
  ['lawn_care', /mow/],
  ['cleaning', /deep clean/],
  ['healthcare', /new patients/],
  ['other', /free estimates/],
])(
  'the week of a business in %s reads like its trade, and fills every filter',
  async (industry, words) => {
    const team = await createTeam(server, { industry });
    await press('/sample-week', team);

    const threads = await everyThread(team);
    expect(threads.flatMap(({ messages }) => messages.map(({ body }) => body)).join()).toMatch(
      words,
    );
    expect(threads.filter(({ status }) => status === 'closed')).toHaveLength(3);
    expect(await team.owner.call('countConversations')).toMatchObject({
      all: 11,
      unassigned: 4,
      mine: 2,
      leads: 6,
      unread: 5,
    });
    expect(await list(team, 'listMembers')).toHaveLength(5);
    const contacts = await list(team, 'listContacts');
    expect(contacts.filter(({ name, tags }) => name && tags.length > 0)).toHaveLength(12);
  },
);

test("past replies are on the customers' phones at their time, and trouble neither sender nor team", async () => {
  const team = await createTeam(server);
  await press('/pretend-phones', team);
  const businessHours = Array(7).fill({ opens: '00:00', closes: '24:00' });
  await team.owner.call('updateSettings', { businessHours });
  const { socket, events } = await listen(team.owner);
  await press('/sample-week', team);
  const { seq } = await team.owner.call('getAccount');
  await expect.poll(() => events.at(-1)?.seq).toBeGreaterThanOrEqual(seq);
  expect(events.map(({ type }) => type)).toContain(RELOAD_EVENT);
  socket.close();
  expect(events.map(({ type }) => type)).not.toContain(ALERT_EVENT);
  expect((await server.visitor.dev('/pushes')).items).toEqual([]);
  expect(server.carrier.attempts).toEqual([]);

  const threads = await everyThread(team);
  const replies = threads
    .flatMap(({ messages }) => messages)
    .filter(({ direction }) => direction === 'out');
  expect(replies.filter(({ status }) => status !== 'delivered')).toMatchObject([
    { status: 'failed' },
  ]);
  const ages = replies.map(({ createdAt }) => Date.now() - Date.parse(createdAt));
  expect(Math.min(...ages)).toBeGreaterThan(5 * MINUTE);
  expect(Math.max(...ages)).toBeGreaterThan(5 * DAY);

  for (const { contactPhone, messages } of threads) {
    const search = new URLSearchParams({ businessId: team.business.id, phone: contactPhone });
    expect((await server.visitor.dev(`/chat?${search}`)).items).toMatchObject(
      messages
        .filter(({ status, direction }) => status !== 'failed' && direction !== 'system')
        .filter(({ channel }) => channel === 'sms')
        .map(({ body, createdAt, direction }) => ({
          body,
          at: createdAt,
          isMine: direction === 'in',
        })),
    );
  }
});

test('the schedule has every kind of job, and a slot to promote', async () => {
  const team = await createTeam(server, { industry: 'lawn_care' });
  await press('/sample-week', team);
  const [from, to] = [-9, 30].map((days) => new Date(Date.now() + days * DAY).toISOString());
  const jobs = await list(team, 'listJobs', { from, to });
  for (const kind of [
    { status: 'completed', service: 'Storm cleanup' },
    { status: 'scheduled', assigneeId: null },
    { version: 0, service: 'Mow and edge' },
  ]) {
    expect(jobs).toContainEqual(expect.objectContaining(kind));
  }
  const { id: jobId, start } = jobs.find(({ status }) => status === 'cancelled');
  expect(await team.owner.call('getSlot', { jobId })).toMatchObject({ start });
});

test('the books have every kind of payment and invite, and one made online can be refunded', async () => {
  const team = await createTeam(server, { reviewUrl: 'https://example.com/review' });
  await press('/sample-week', team);
  const kinds = async (route, field) =>
    [...new Set((await list(team, route)).map((item) => item[field]))].sort();
  expect(await kinds('listPayments', 'method')).toEqual(['card', 'cash', 'cheque']);
  expect(await kinds('listPaymentRequests', 'status')).toEqual(['failed', 'paid', 'sent']);
  expect(await kinds('listReviewInvites', 'status')).toEqual(['pending', 'sent', 'skipped']);
  expect(await list(team, 'listUnbilledJobs')).not.toEqual([]);
  expect(server.carrier.attempts).toEqual([]);

  const { id: paymentId } = (await list(team, 'listPayments')).find(
    ({ method }) => method === 'card',
  );
  await team.owner.call('refundPayment', { paymentId, amountCents: 500 });
  await expect
    .poll(() => team.owner.call('getPayment', { paymentId }))
    .toMatchObject({ refundedCents: 500 });
});

test('the earlier weeks fill every chart of the Overview, and leave nothing to do', async () => {
  const team = await createTeam(server, { reviewUrl: 'https://example.com/review' });
  await press('/earlier-weeks', team);
  const { weeks } = await team.owner.call('getOverview', { weeks: 9 });
  const totals = ['leads', 'leadsBooked', 'leadsUnanswered', 'slotsRefilled', 'reviewInvites'].map(
    (name) => weeks.reduce((sum, week) => sum + week[name], 0),
  );
  expect(totals).toEqual([26, 16, 0, 3, 16]);
  expect(await list(team, 'listPayments')).toHaveLength(16);
  expect(await team.owner.call('countConversations')).toMatchObject({ all: 0 });
  expect(await details(team)).toMatchObject({ hasEarlierWeeks: true });
  expect(server.carrier.attempts).toEqual([]);
});

test('pressing twice, at once or later, adds nothing', async () => {
  const [once, twice] = [await createTeam(server), await createTeam(server)];
  await press('/sample-week', once);
  expect(await details(twice)).toMatchObject({ hasSampleWeek: false });
  await Promise.all([press('/sample-week', twice), press('/sample-week', twice)]);
  const sizes = async (team) =>
    (await everyThread(team)).map(({ messages }) => messages.length).sort();
  expect(await sizes(twice)).toEqual(await sizes(once));

  const { seq } = await twice.owner.call('getAccount');
  await press('/sample-week', twice);
  expect(await twice.owner.call('getAccount')).toMatchObject({ seq });
  expect(await details(twice)).toMatchObject({ hasSampleWeek: true });
});

test('the week leaves alone a number that the business knows', async () => {
  const team = await createTeam(server);
  const lead = await team.newLead('Mine', `${team.business.phoneNumber.slice(0, 5)}5550120`);
  await press('/sample-week', team);
  expect(await team.thread(lead)).toMatchObject([{ body: 'Mine' }]);
});

test('the week needs a business number', async () => {
  const owner = await signIn(server);
  const profile = {
    name: 'Half Way',
    industry: 'moving',
    timeZone: 'America/Denver',
    ownerName: 'Sam',
  };
  const business = await owner.call('createBusiness', profile);
  await expect(press('/sample-week', { business })).rejects.toThrow(/409.*Claim a business number/);
});

test('the team fills to 50 with people who can sign in, and a week still fits after', async () => {
  const team = await createTeam(server, { name: '水道屋 🚰' });
  await Promise.all([press('/full-team', team), press('/full-team', team)]);
  await press('/sample-week', team);

  const members = await list(team, 'listMembers');
  expect(members).toHaveLength(50);
  expect(await everyThread(team)).toHaveLength(14);
  const newest = await signIn(server, members.at(-1).email);
  expect((await newest.call('getAccount')).member).toEqual(members.at(-1));
});

test('a waiting invite keeps its place, which is filled once it is free', async () => {
  const team = await createTeam(server);
  const { id } = await team.owner.call('createInvite', { email: newEmail() });
  expect(await press('/full-team', team)).toMatchObject({ memberCount: 49 });
  expect(await details(team)).toMatchObject({ isTeamFull: true });

  await team.owner.call('revokeInvite', { inviteId: id });
  expect(await details(team)).toMatchObject({ isTeamFull: false });
  expect(await press('/full-team', team)).toMatchObject({ memberCount: 50 });
});

test('a finished repair has its checklist ticked by whoever did it', async () => {
  const team = await createTeam(server);
  await press('/sample-week', team);
  const [from, to] = [-7, -5].map((days) => new Date(Date.now() + days * DAY).toISOString());
  const repair = (await list(team, 'listJobs', { from, to })).find(
    ({ contactName }) => contactName === 'Maria Alvarez',
  );
  const { content } = await team.owner.call('getLiveDoc', { jobId: repair.id });
  expect(content.blocks).toMatchObject(Array(5).fill({ checkedByName: 'Luis Ortega' }));
});
