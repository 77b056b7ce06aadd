import { randomUUID } from 'node:crypto';
import { addTime, DAY, HOUR, openPeriod, textingHours } from '@sbm/contract';
import { addAudience, createTeam, newPhone, startTestServer } from '@sbm/test';
import { describe, expect, test } from 'vitest';

const server = await startTestServer();
const OFFER = { template: 'Hi {first_name}, tune-ups are $79.', tags: ['VIP'], outsideHours: true };
const fromNow = (milliseconds) => addTime(server.clock.now().toISOString(), milliseconds);

async function setUp() {
  const team = await createTeam(server);
  const { owner } = team;
  const add = (name, details) =>
    owner.call('createContact', { name, phone: newPhone(), tags: ['VIP'], ...details });
  const read =
    ({ id }) =>
    () =>
      owner.call('getCampaign', { campaignId: id });
  const create = (terms) => owner.call('createCampaign', { ...OFFER, ...terms });
  return {
    team,
    owner,
    add,
    read,
    create,
    maria: await add('Maria Alvarez'),
    preview: (terms) => owner.call('previewCampaign', { ...OFFER, ...terms }),
    async send(terms) {
      const campaign = await create(terms);
      await expect.poll(read(campaign)).toMatchObject({ status: 'done' });
      return campaign;
    },
  };
}

describe('the preview', () => {
  test('is exactly what goes, once to each person, and names who is left out', async () => {
    const { team, owner, add, preview, send } = await setUp();
    await add('', { tags: ['vip', 'Pool'], isCustomer: true });
    await add('Tom Becker', { optedOut: true });
    await add('Grace Okafor', { tags: [] });
    await owner.call('updateSettings', { optOutLine: 'Text STOP to quit.' });
    const audience = { tags: ['VIP', 'Pool'], pastCustomers: true };

    const { count, recipients, leftOut } = await preview(audience);
    expect(count).toBe(2);
    expect(recipients.map(({ body }) => body).sort()).toEqual([
      'Hill Country Plumbing: Hi Maria, tune-ups are $79.\nText STOP to quit.',
      'Hill Country Plumbing: Hi there, tune-ups are $79.\nText STOP to quit.',
    ]);
    expect(leftOut).toMatchObject([
      { reason: 'They opted out of texts.', count: 1, people: [{ name: 'Tom Becker' }] },
    ]);

    await send(audience);
    expect(server.carrier.textsFrom(team.business.phoneNumber)).toMatchObject(
      recipients.map(({ phone, body }) => ({ to: phone, body })),
    );
  });

  test('counts segments, and names the characters that make them short', async () => {
    const { preview } = await setUp();
    expect(await preview({ template: "We're open all of this weekend" })).toMatchObject({
      recipients: [{ segments: 1 }],
      costlyCharacters: [],
    });
    expect(await preview({ template: 'We’re open all of this weekend 🎉' })).toMatchObject({
      recipients: [{ segments: 2 }],
      costlyCharacters: ['’', '🎉'],
    });
  });
});

test('what breaks a rule is refused before anything is sent', async () => {
  const { team, owner, add } = await setUp();
  await add('Maximiliana Ortiz');
  await addAudience(team, 499);
  const fitsOnlyMaria = `{first_name} ${'a'.repeat(1548)}`;
  for (const [terms, message] of [
    [{ everyone: true }, /501 people.*at most 500/],
    [{ template: 'Hi {nickname}' }, /\{nickname\} is not a placeholder/],
    [{ template: fitsOnlyMaria }, /For Maximiliana Ortiz.*1,606 characters/],
    [{ tags: [] }, /Choose who should get it/],
    [{ tags: ['Pool'] }, /No contact has the tag Pool/],
    [{ sendAt: fromNow(-HOUR) }, /This time has passed/],
    [{ expectedCount: 1 }, /would now go to 2 people/],
  ]) {
    const { body } = await owner.attempt('createCampaign', { ...OFFER, ...terms });
    expect(body.message).toMatch(message);
  }
  expect((await owner.call('listCampaigns')).items).toEqual([]);
  expect(await server.sql('select from texts where business_id = $1', [team.business.id])).toEqual(
    [],
  );
});

test('a double tap makes one campaign', async () => {
  const { owner, maria, send } = await setUp();
  const id = randomUUID();
  await Promise.all([send({ id }), send({ id }), send({ id })]);
  expect((await owner.call('listCampaigns')).items).toMatchObject([{ id, sentCount: 1 }]);
  expect(server.carrier.textsTo(maria.phone)).toHaveLength(1);
});

test('a campaign does not flood the Inbox, until a customer answers', async () => {
  const { team, owner, add, maria, send } = await setUp();
  const unread = await team.newLead('Any openings?', (await add('Tom Becker')).phone);
  const closed = await team.newLead('Thanks', (await add('Grace Okafor')).phone);
  await owner.call('updateConversation', { conversationId: closed.id, status: 'closed' });
  const inbox = () =>
    Promise.all([
      owner.call('listConversations'),
      owner.call('listConversations', { filter: 'closed' }),
      owner.call('countConversations'),
    ]);
  const before = await inbox();

  const { id } = await send();
  const campaignText = { direction: 'out', purpose: 'promotion', topic: 'campaign', subjectId: id };
  expect(await inbox()).toEqual(before);
  expect((await team.thread(unread)).at(-1)).toMatchObject(campaignText);

  await team.text(maria.phone, 'Book me in');
  const [top] = (await owner.call('listConversations')).items;
  expect(top).toMatchObject({ contactId: maria.id, unreadCount: 1, status: 'open' });
  expect(await team.thread(top)).toMatchObject([campaignText, { body: 'Book me in' }]);
});

test('deliveries, replies and opt-outs are counted once each, and lead to their people', async () => {
  const { team, owner, add, maria, send, read } = await setUp();
  const tom = await add('Tom Becker');
  const campaign = await send();
  const [{ id, from, to, reference }] = server.carrier.textsTo(maria.phone);
  await owner.dev('/texts', { id, from, to, reference, status: 'delivered' });
  await team.text(maria.phone, 'Sounds good');
  await team.text(maria.phone, 'Friday?');
  await team.text(tom.phone, 'STOP');

  expect(await read(campaign)()).toMatchObject({
    sentCount: 2,
    deliveredCount: 1,
    repliedCount: 1,
    optedOutCount: 1,
  });
  for (const [group, { name }] of Object.entries({
    delivered: maria,
    replied: maria,
    optedOut: tom,
  })) {
    const { items } = await owner.call('listRecipients', { campaignId: campaign.id, group });
    expect(items).toMatchObject([{ name }]);
  }
});

describe('waiting', () => {
  test('a campaign goes at its chosen time, and its text joins the thread then', async () => {
    const { team, maria, create, read } = await setUp();
    const sendAt = fromNow(DAY);
    const campaign = await create({ sendAt });
    expect(campaign).toMatchObject({ sendAt, waitsUntil: sendAt, queuedCount: 1 });
    const conversation = await team.newLead('Are you open today?', maria.phone);
    expect(server.carrier.textsTo(maria.phone)).toEqual([]);

    await server.moveClockBy(DAY);
    await expect.poll(read(campaign)).toMatchObject({ sentCount: 1, repliedCount: 0 });
    const [question, offer] = await team.thread(conversation);
    expect([question.direction, offer.direction]).toEqual(['in', 'out']);
    expect(offer.createdAt >= sendAt).toBe(true);
  });

  test('outside texting hours it waits for the next opening, which follows the hours', async () => {
    const { team, owner, preview, create, read } = await setUp();
    const periodAt = (instant) => openPeriod(textingHours.initial, team.business.timeZone, instant);
    const { closes } = periodAt(fromNow(DAY));
    const { opens } = periodAt(closes);
    await owner.dev('/clock', { now: closes });
    expect(await preview({ outsideHours: false })).toMatchObject({ opensAt: opens });
    const campaign = await create({ outsideHours: false });
    expect(campaign).toMatchObject({ sendAt: null, waitsUntil: opens });

    await owner.call('updateSettings', {
      textingHours: Array(7).fill({ opens: '09:00', closes: '21:00' }),
    });
    await expect.poll(read(campaign)).toMatchObject({ sentCount: 1, waitsUntil: null });
  });

  test('a recipient who is deleted meanwhile is skipped, and the campaign ends', async () => {
    const { owner, maria, create, read } = await setUp();
    const campaign = await create({ sendAt: fromNow(DAY) });
    await owner.call('deleteContact', { contactId: maria.id });
    expect(await read(campaign)()).toMatchObject({
      status: 'done',
      skippedCount: 1,
      waitsUntil: null,
      recipientIds: [],
    });
  });
});
