import {
  addTime,
  DONE_AT_HEADER,
  formatPhone,
  HOUR,
  MINUTE,
  offerText,
  PRESENCE_FRAME,
} from '@sbm/contract';
import { createOffice, listen, newPhone, startTestServer } from '@sbm/test';
import { describe, expect, test } from 'vitest';
import { CarrierRefusal } from '../texting/gateway.ts';

const server = await startTestServer();
const WEEKDAYS = [...Array(5).fill({ opens: '08:00', closes: '17:00' }), null, null];
const fromNow = (milliseconds) => addTime(server.clock.now().toISOString(), milliseconds);

async function withLead(office) {
  office ??= await createOffice(server);
  const luis = await office.addMember();
  const lead = await office.newLead();
  const about = { conversationId: lead.id };
  return {
    ...{ office, luis, lead, about, dana: office.owner, phone: lead.contactPhone },
    state: () => luis.call('getConversation', about),
  };
}

describe('a wait', () => {
  test('runs from the first text, is listed longest first, and ends in three ways', async () => {
    const { office, dana, lead, phone } = await withLead();
    const [second, third] = [await office.newLead(), await office.newLead()];
    await office.text(phone, 'Hello?');
    const waiting = async () => (await dana.call('listConversations', { filter: 'waiting' })).items;
    expect(await waiting()).toMatchObject([
      { id: lead.id, waitingSince: lead.waitingSince },
      { id: second.id },
      { id: third.id },
    ]);

    const { lastInboundId } = lead;
    const late = { conversationId: lead.id, waitingSince: null, seen: { lastInboundId } };
    expect((await dana.attempt('updateConversation', late)).body.code).toBe('stale');
    await dana.call('sendMessage', { conversationId: lead.id, body: 'Hi!' });
    await dana.call('updateConversation', { conversationId: second.id, status: 'closed' });
    await dana.call('updateConversation', { conversationId: third.id, waitingSince: null });
    expect(await waiting()).toEqual([]);
    expect(await dana.call('countConversations')).toMatchObject({ all: 2, waiting: 0 });
  });

  test.each(['STOP', 'Liked “See you at 9”'])('does not start with %s', async (body) => {
    const office = await createOffice(server);
    expect(await office.newLead(body)).toMatchObject({ waitingSince: null });
  });

  test('outlasts a note, a reminder and its YES, which alone starts none', async () => {
    const { office, dana, lead, phone, about, state } = await withLead();
    const quiet = await office.book();
    await office.book({ contactId: lead.contactId });
    await dana.call('addNote', { ...about, body: 'Haggles' });
    await office.goTo(1, '18:00');
    expect(await office.textsTo(phone)).toEqual([expect.stringContaining('YES')]);
    for (const from of [phone, quiet.contactPhone]) await office.text(from, 'Yes');
    expect(await state()).toMatchObject({ waitingSince: lead.waitingSince, assigneeId: null });
    expect(await office.conversationWith(quiet.contactPhone)).toMatchObject({ waitingSince: null });
  });

  test('goes on when every reply failed, until one is tried again', async () => {
    const { office, dana, lead, about, phone, state } = await withLead();
    async function reply(body) {
      const { id } = await dana.call('sendMessage', { ...about, body });
      await office.settle();
      return id;
    }
    const refuse = () => Promise.reject(new CarrierRefusal('Unreachable.', 'permanent'));
    server.carrier.scripts.set(phone, refuse);
    await reply('Hi!');
    const messageId = await reply('Hello?');
    expect((await state()).waitingSince).toBe(lead.waitingSince);
    server.carrier.scripts.delete(phone);
    await dana.call('retryMessage', { messageId });
    expect(await office.textsTo(phone)).toEqual(['Hello?']);
    expect((await state()).waitingSince).toBeNull();

    server.carrier.scripts.set(phone, refuse);
    await reply('One more thing');
    expect(await state()).toMatchObject({ waitingSince: null, lastMessage: { failed: true } });
  });

  test('alerts the assignee and then the owners, in business minutes and once each', async () => {
    const office = await createOffice(server);
    await office.owner.call('updateSettings', { businessHours: WEEKDAYS });
    await office.goTo(4, '16:50');
    const { dana, luis, about, phone } = await withLead(office);
    await luis.call('updateConversation', { ...about, assigneeId: luis.member.id });
    const nudges = async (who) =>
      (await office.alertsOf(who)).filter((title) => title.endsWith('is still waiting')).length;
    async function nudgesAt(day, time) {
      await office.goTo(day, time);
      return [await nudges(luis), await nudges(dana)];
    }

    expect(await nudgesAt(7, '08:03')).toEqual([0, 0]);
    expect(await nudgesAt(7, '08:07')).toEqual([1, 0]);
    await office.text(phone, 'Anyone?');
    expect(await nudgesAt(7, '08:22')).toEqual([1, 1]);
    expect(await nudgesAt(7, '12:00')).toEqual([1, 1]);

    await luis.call('sendMessage', { ...about, body: 'Sorry!' });
    await office.text(phone, 'When can you come?');
    await dana.call('updateSettings', { waitingAlertMinutes: 5 });
    expect(await nudgesAt(7, '12:07')).toEqual([2, 1]);
    await luis.call('sendMessage', { ...about, body: 'At 2' });
    expect(await nudgesAt(7, '13:00')).toEqual([2, 1]);

    await dana.call('updateSettings', { waitingAlertMinutes: 0 });
    await office.text(phone, 'Or 3?');
    expect(await nudgesAt(7, '14:00')).toEqual([2, 1]);
    await dana.call('updateSettings', { waitingAlertMinutes: 5, businessHours: null });
    await office.newLead();
    expect(await nudgesAt(7, '15:00')).toEqual([2, 1]);
  });

  const waitAlerts = async (office, who = office.owner) =>
    (await office.alertsOf(who)).filter((title) => title.endsWith('is still waiting'));

  test('is alerted once across failed replies, which alert their writer and count as no answer', async () => {
    const office = await createOffice(server);
    await office.owner.call('updateSettings', { businessHours: WEEKDAYS });
    await office.goTo(1, '09:00');
    const { dana, luis, about, phone } = await withLead(office);
    const thisWeek = async () => (await dana.call('getOverview')).weeks.at(-1);
    await office.goTo(1, '09:16');

    server.carrier.scripts.set(phone, () => Promise.reject(new CarrierRefusal('No.', 'permanent')));
    const { id: messageId } = await luis.call('sendMessage', { ...about, body: 'Sorry!' });
    await office.settle();
    await luis.call('retryMessage', { messageId });
    await office.settle();
    expect(await waitAlerts(office)).toHaveLength(1);
    const failure = `Your text to ${formatPhone(phone)} failed`;
    expect((await office.alertsOf(luis)).slice(-2)).toEqual([failure, failure]);
    expect(await thisWeek()).toMatchObject({ leadsUnanswered: 1, firstReplySeconds: null });

    await office.goTo(1, '09:31');
    expect(await waitAlerts(office)).toHaveLength(2);
    const [last] = await server.sql(
      `select data ->> 'body' as body from events where business_id = $1 order by seq desc limit 1`,
      [office.business.id],
    );
    expect(last.body).toBe('No reply has reached them.');

    server.carrier.scripts.delete(phone);
    await luis.call('retryMessage', { messageId });
    expect(Math.floor((await thisWeek()).firstReplySeconds / 60)).toBe(31);
    await office.settle();
    await office.text(phone, 'And one more thing');
    await office.goTo(1, '10:03');
    expect(await waitAlerts(office)).toHaveLength(3);
  });

  test('is alerted at once if a new setting makes it overdue, unless it never had an alert coming', async () => {
    const office = await createOffice(server);
    await office.goTo(1, '09:00');
    await office.newLead('Overdue before there were hours');
    await office.goTo(1, '12:00');
    const { dana, luis, about, phone } = await withLead(office);
    await dana.call('updateConversation', { ...about, assigneeId: luis.member.id });
    await dana.call('updateSettings', { businessHours: WEEKDAYS, waitingAlertMinutes: 60 });
    await office.goTo(1, '12:20');
    expect(await waitAlerts(office)).toEqual([]);

    await dana.call('updateSettings', { waitingAlertMinutes: 5 });
    await office.settle();
    const once = [`${formatPhone(phone)} is still waiting`];
    expect([await waitAlerts(office), await waitAlerts(office, luis)]).toEqual([once, once]);
    await dana.call('updateSettings', { waitingAlertMinutes: 240 });
    await office.goTo(3, '12:00');
    expect(await waitAlerts(office)).toEqual(once);
  });

  test.each([{ status: 'closed' }, { waitingSince: null }])(
    'that %o ended can be brought back, with the alerts that it still had coming',
    async (ending) => {
      const office = await createOffice(server);
      await office.owner.call('updateSettings', { businessHours: WEEKDAYS });
      await office.goTo(1, '09:00');
      const { dana, about, lead } = await withLead(office);
      await office.goTo(1, '09:16');
      await dana.call('updateConversation', { ...about, ...ending });
      const undo = { ...about, waitingSince: lead.waitingSince, seen: { lastReplyId: null } };
      expect(await dana.call('updateConversation', undo)).toMatchObject({
        status: 'open',
        waitingSince: lead.waitingSince,
      });
      await office.goTo(1, '09:20');
      expect(await waitAlerts(office)).toHaveLength(1);
      await office.goTo(1, '09:31');
      expect(await waitAlerts(office)).toHaveLength(2);

      await dana.call('sendMessage', { ...about, body: 'Hi' });
      expect((await dana.attempt('updateConversation', undo)).body.code).toBe('stale');
    },
  );

  test('is alerted although older ones are locked or keep failing, and those follow', async () => {
    const offices = await Promise.all([1, 2, 3].map(() => createOffice(server)));
    const [locked, failing, sound] = offices;
    await sound.goTo(1, '09:00');
    for (const office of offices) {
      await office.owner.call('updateSettings', { businessHours: WEEKDAYS });
      await office.newLead();
    }
    const isNudged = async (office) => (await waitAlerts(office)).length > 0;
    await server.sql(`alter table conversations add constraint broken
      check (nudges = 0 or business_id <> '${failing.business.id}')`);

    await server.transactAt(server.clock)({ businessId: locked.business.id }, async (tx) => {
      await tx.db.selectFrom('conversations').select('id').forUpdate().execute();
      await sound.goTo(1, '09:16');
      expect(await isNudged(sound)).toBe(true);
    });
    await server.sql('alter table conversations drop constraint broken');
    await failing.goTo(1, '09:18');
    expect([await isNudged(locked), await isNudged(failing)]).toEqual([true, true]);
  });
});

describe('two members', () => {
  test('answering at once send one text, and its writer gets the conversation', async () => {
    const { office, dana, luis, about, phone, state } = await withLead();
    const reply = (who, lastReplyId = null) =>
      who.attempt('sendMessage', { ...about, body: who.member.name, seen: { lastReplyId } });
    const answers = await Promise.all([reply(dana), reply(luis)]);
    const [first, second] = answers[0].status === 200 ? [dana, luis] : [luis, dana];
    const held = answers.find(({ status }) => status === 409).body;
    expect(held.message).toBe(`${first.member.name} just replied, so your text is held.`);
    expect(await office.textsTo(phone)).toEqual([first.member.name]);

    await reply(second, held.current.entity.lastReplyId);
    await reply(second);
    expect(await office.textsTo(phone)).toHaveLength(3);
    expect(await state()).toMatchObject({ assigneeId: first.member.id });
  });

  test('both get through when one waited for a signal', async () => {
    const { office, dana, luis, about, phone } = await withLead();
    await dana.call('sendMessage', { ...about, body: 'From the desk' });
    await luis.call(
      'sendMessage',
      { ...about, body: 'From the basement', seen: { lastReplyId: null } },
      { [DONE_AT_HEADER]: fromNow(-MINUTE) },
    );
    expect(await office.textsTo(phone)).toEqual(['From the desk', 'From the basement']);
  });

  test('see each other type, by a frame that is never logged', async () => {
    const { dana, luis, about } = await withLead();
    const { socket } = await listen(dana);
    const frames = [];
    socket.on('message', (data) => frames.push(JSON.parse(data)));
    await luis.call('showPresence', { ...about, state: 'typing' });
    const data = { ...about, state: 'typing', memberId: luis.member.id };
    await expect.poll(() => frames).toContainEqual({ type: PRESENCE_FRAME, data });
    socket.close();
    expect(await server.tablesHolding(PRESENCE_FRAME)).toEqual([]);
  });
});

describe('a text for later', () => {
  const schedule = ({ luis, about }, body) =>
    luis.call('sendMessage', { ...about, body, sendAt: fromNow(HOUR) });

  test('answers the customer when it goes, unless they have written since', async () => {
    const [patient, chatty] = [await withLead(), await withLead()];
    for (const thread of [patient, chatty]) await schedule(thread, 'Good morning');
    await chatty.office.text(chatty.phone, 'Now it is flooding');
    expect(await patient.office.textsTo(patient.phone)).toEqual([]);
    const { waitingSince, lastMessage } = patient.lead;
    expect(await patient.state()).toMatchObject({ waitingSince, lastMessage });

    await server.moveClockBy(HOUR);
    for (const { office, phone, lead, state } of [patient, chatty]) {
      expect(await office.textsTo(phone)).toEqual(['Good morning']);
      expect((await state()).lastMessage.id).toBe((await office.thread(lead)).at(-1).id);
    }
    expect((await patient.state()).waitingSince).toBeNull();
    expect((await chatty.state()).waitingSince).toBe(chatty.lead.waitingSince);
  });

  test('can be cancelled or sent now, until it has gone', async () => {
    const thread = await withLead();
    const { office, dana, lead, phone, state } = thread;
    const dropped = { messageId: (await schedule(thread, 'Dropped')).id };
    const hurried = { messageId: (await schedule(thread, 'Hurried')).id };
    await dana.call('cancelMessage', dropped);
    expect((await state()).waitingSince).toBe(lead.waitingSince);
    await dana.call('sendMessageNow', hurried);
    expect((await state()).waitingSince).toBeNull();

    await expect(dana.call('sendMessageNow', dropped)).rejects.toThrow('was cancelled');
    await expect(dana.call('cancelMessage', hurried)).rejects.toThrow('has already gone');
    await server.moveClockBy(HOUR);
    expect(await office.textsTo(phone)).toEqual(['Hurried']);
  });
});

test('a thread marked unread reopens, and stays unread until it is read again', async () => {
  const { dana, lead, about } = await withLead();
  await dana.call('updateConversation', { ...about, status: 'closed' });
  const marked = await dana.call('updateConversation', { ...about, unreadCount: 1 });
  expect(marked).toMatchObject({ status: 'open', unreadCount: 1, waitingSince: null });
  const read = await dana.call('markRead', { ...about, messageId: lead.lastInboundId });
  expect(read.unreadCount).toBe(0);

  const { id: conversationId } = await dana.call('openConversation', { phone: newPhone() });
  const { body } = await dana.attempt('updateConversation', { conversationId, unreadCount: 1 });
  expect(body.code).toBe('nothing_to_read');
});

test('a blocked number troubles nobody and gets nothing, until it is unblocked', async () => {
  const { office, dana, lead, about, phone, state } = await withLead();
  await dana.call('sendMessage', { ...about, body: 'Later', sendAt: fromNow(HOUR) });
  await dana.call('blockNumber', { ...about, blocked: true });
  const alerts = await office.alertsOf(dana);
  for (const body of ['START', 'Buy gold']) await office.text(phone, body);
  await server.moveClockBy(HOUR);
  const quiet = { status: 'closed', unreadCount: 0, waitingSince: null, isLead: false };
  expect(await state()).toMatchObject({ ...quiet, consent: 'blocked' });
  expect(await office.alertsOf(dana)).toEqual(alerts);
  await expect(dana.call('sendMessage', { ...about, body: 'Hi' })).rejects.toThrow('is blocked');
  expect(await office.textsTo(phone)).toEqual([]);

  await dana.call('blockNumber', { ...about, blocked: false });
  await office.text(phone, 'It is me');
  expect(await state()).toMatchObject({ status: 'open', waitingSince: expect.any(String) });
  expect((await office.thread(lead)).slice(-3).map(({ body }) => body)).toEqual([
    'Buy gold',
    'Dana Whitfield unblocked this number',
    'It is me',
  ]);
});

describe('search', () => {
  test('finds words as people type them, in texts and notes of this business alone', async () => {
    const { office, dana, about, phone } = await withLead();
    const text = 'Renée’s WATER-heater is leaking, $1,250.50? 512-555-0134 renee@example.com';
    await office.text(phone, text);
    await dana.call('addNote', { ...about, body: 'Gate code 4418' });
    await (await createOffice(server)).newLead(text);
    const find = async (q) =>
      (await dana.call('searchMessages', { q })).items.map(({ body }) => body);

    for (const q of ["renee's", ' LEAK  water ', '"water heater"', '1,250', '(512) 555-0134'])
      expect(await find(q), q).toEqual([text]);
    expect(await find('gate')).toEqual(['Gate code 4418']);
    for (const q of ['water gate', 'eater', '%', "' | !x:* \\", '💧', '“”'])
      expect(await find(q), q).toEqual([]);
  });

  test('pages back to a hit under 10,000 newer messages, and reads the thread around it', async () => {
    const { office, dana, lead, about } = await withLead();
    await server.sql(
      `insert into messages (business_id, conversation_id, direction, status, created_at, body)
       select $1, $2, 'in', 'received', now(), case when n % 5000 = 2 then 'sump ' when n % 700 = 9 then 'drip ' else '' end || n
       from generate_series(1, 10100) n`,
      [office.business.id, lead.id],
    );
    const bodies = ({ items }) => items.map(({ body }) => body);
    const first = await dana.call('searchMessages', { q: 'sump', limit: 1 });
    const rest = await dana.call('searchMessages', { q: 'sump', cursor: first.nextCursor });
    expect([first, rest].map(bodies)).toEqual([['sump 10002'], ['sump 5002', 'sump 2']]);
    expect(rest.nextCursor).toBeNull();
    for (const limit of [2, 8, 50]) {
      const newest = Array.from({ length: 15 }, (_, at) => `drip ${9809 - 700 * at}`);
      expect(bodies(await dana.call('searchMessages', { q: 'drip', limit }))).toEqual(
        newest.slice(0, limit),
      );
    }

    const { position } = rest.items[1];
    const side = async (from) =>
      bodies(await dana.call('listMessages', { ...about, ...from, limit: 2 }));
    expect(await side({ upTo: position })).toEqual(['sump 2', '1']);
    expect(await side({ after: position })).toEqual(['3', '4']);
  });
});

test("the Overview counts by the business's weeks, and flatters nobody", async () => {
  const office = await createOffice(server, { reviewUrl: 'https://example.com/review' });
  const { owner } = office;
  await office.goTo(6, '23:00');
  const leads = [];
  while (leads.length < 5) leads.push(await office.newLead());
  const [booked, cancelled, slow, , spam] = leads;
  await owner.call('blockNumber', { conversationId: spam.id, blocked: true });
  for (const [{ id }, day, time] of [
    [booked, 6, '23:02'],
    [cancelled, 6, '23:10'],
    [slow, 7, '10:00'],
  ]) {
    await office.goTo(day, time);
    await owner.call('sendMessage', { conversationId: id, body: 'Hi!' });
  }
  await office.book({ contactId: booked.contactId, ...office.at(20) });
  const job = await office.book({ contactId: cancelled.contactId, ...office.at(10) });
  await office.change(job, { status: 'cancelled' });

  const regular = await office.customer({ tags: ['flexible'] });
  const offer = { kind: 'slot_promo', template: offerText.initial, service: 'Tune-up' };
  await owner.call('createCampaign', { ...offer, jobId: job.id, tags: ['flexible'] });
  await office.settle();
  await office.text(regular.phone, 'YES');
  const bill = { contactId: regular.id, amountCents: 12_000, description: 'Tune-up' };
  const { id: paymentId } = await owner.call('recordPayment', { ...bill, method: 'cash' });
  await office.goTo(7, '15:00');
  await owner.call('refundPayment', { paymentId, amountCents: 2000 });
  await office.settle();

  const { weeks } = await owner.call('getOverview', { weeks: 2 });
  expect(weeks).toMatchObject([
    { monday: office.date(0), leads: 4, leadsBooked: 1, leadsUnanswered: 1, collectedCents: 0 },
    {
      leads: 0,
      firstReplySeconds: null,
      slotsRefilled: 1,
      collectedCents: 10_000,
      reviewInvites: 1,
    },
  ]);
  const middle = (await office.thread(cancelled)).find(({ direction }) => direction === 'out');
  const waited = Date.parse(middle.createdAt) - Date.parse(cancelled.waitingSince);
  expect(weeks[0].firstReplySeconds).toBeCloseTo(waited / 1000, -1);
});
