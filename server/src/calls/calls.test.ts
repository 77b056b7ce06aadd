import { DAY, MINUTE, WITHHELD } from '@sbm/contract';
import {
  carrierCalls,
  createOffice,
  dial,
  newPhone,
  startTestServer,
  takeCalls,
  wholeCall,
} from '@sbm/test';
import { describe, expect, test, vi } from 'vitest';

const server = await startTestServer();
const day = { opens: '08:00', closes: '17:00' };
const businessHours = [day, day, day, day, day, null, null];
const GREETING = expect.stringContaining('You have reached Hill Country Plumbing');
const TEXT_BACK = expect.stringContaining('Sorry we missed your call');

async function setUp() {
  const office = await createOffice(server);
  const luis = await office.addMember();
  const [danas, luiss] = [await takeCalls(office.owner), await takeCalls(luis)];
  const customer = newPhone();
  const conversation = () => office.conversationWith(customer);
  const entries = async () =>
    (await office.thread(await conversation())).filter(({ channel }) => channel === 'call');
  async function callOut() {
    await luis.call('startCall', { conversationId: (await conversation()).id });
    return (await carrierCalls(office)).at(-1)!;
  }
  return { office, luis, danas, luiss, customer, conversation, entries, callOut };
}

describe('a call to the business', () => {
  test('rings those who want it, and whoever presses the key gets it', async () => {
    const { office, luis, danas, luiss, customer, conversation, entries } = await setUp();
    await takeCalls(await office.addMember(), false);
    const call = await dial(office, customer);
    expect(call.ringing).toEqual([danas, luiss].sort());
    await call.take(luiss);
    expect([call.on(customer)?.state, call.on(danas)?.state]).toEqual(['talking', 'ended']);
    await call.make(customer, 'hang-up', 185);

    expect(await entries()).toMatchObject([
      { direction: 'in', callOutcome: 'answered', callDurationSec: 185, sentById: luis.member.id },
    ]);
    expect(await conversation()).toMatchObject({
      ...{ isLead: true, assigneeId: luis.member.id, unreadCount: 0, waitingSince: null },
      lastMessage: { preview: 'Call answered by Luis Ortega · 3 min 5 sec' },
    });
    expect(await office.textsTo(customer)).toEqual([]);
  });

  test('Own voicemail: it is no answer, the others ring again, and the customer never hears it', async () => {
    const { office, danas, luiss, customer, entries } = await setUp();
    const call = await dial(office, customer);
    await call.make(luiss, 'own-voicemail');
    expect(call.ringing).toEqual([danas]);
    expect(await entries()).toMatchObject([{ callOutcome: 'ringing' }]);
    await call.make(danas, 'own-voicemail');

    expect(call.on(customer)).toMatchObject({ state: 'recording', heard: [GREETING] });
    expect(await entries()).toMatchObject([{ callOutcome: 'missed', sentById: null }]);
    expect(await office.textsTo(customer)).toEqual([TEXT_BACK]);
  });

  test('unanswered, it is a waiting lead with one alert, and a voicemail for this team alone', async () => {
    const { office, customer, conversation, entries } = await setUp();
    const details = { id: 'CA-repeated', leavesMessage: true, seconds: 7 };
    await Promise.all([1, 2, 3].map(() => wholeCall(office, customer, details)));

    expect(await office.textsTo(customer)).toEqual([TEXT_BACK]);
    expect(await office.alertsOf(office.owner)).toEqual([expect.stringMatching(/^New lead/)]);
    expect(await conversation()).toMatchObject({
      ...{ isLead: true, unreadCount: 1, waitingSince: expect.any(String) },
      lastMessage: { preview: 'Voicemail · 7 sec', callOutcome: 'voicemail' },
    });
    const calls = await entries();
    expect(calls).toMatchObject([{ attachments: [{ kind: 'sound', state: 'ready' }] }]);
    const file = { mediaId: calls[0]!.attachments[0]!.id };
    expect(await office.owner.call('getMedia', file)).toMatchObject({ contentType: 'audio/wav' });
    expect((await (await createOffice(server)).owner.attempt('getMedia', file)).status).toBe(404);
  });

  test('is missed when the caller gives up before the key', async () => {
    const { office, luiss, customer, entries } = await setUp();
    await office.customer({ phone: customer });
    const call = await dial(office, customer);
    await call.make(luiss, 'pick-up');
    expect(call.on(luiss)?.heard).toEqual([expect.stringMatching(/^Maria Lopez is calling/)]);
    await call.make(customer, 'hang-up');
    expect(await entries()).toMatchObject([{ callOutcome: 'missed' }]);
    expect(await office.alertsOf(office.owner)).toEqual(['Maria Lopez']);
  });

  test('from a withheld number is logged, gets no text and cannot be returned', async () => {
    const { office } = await setUp();
    for (const from of ['anonymous', '', '+266696687']) await wholeCall(office, from);
    await office.settle();
    const { items } = await office.owner.call('listConversations');
    expect(items).toMatchObject([{ contactPhone: WITHHELD, isLead: false, waitingSince: null }]);
    expect((await office.thread(items[0]!)).map(({ body }) => body)).toEqual(
      Array(3).fill('Missed call'),
    );
    const refused = await office.owner.attempt('startCall', { conversationId: items[0]!.id });
    expect(refused.body.code).toBe('not_callable');

    await wholeCall(office, 'anonymous', { leavesMessage: true });
    await wholeCall(office, 'anonymous', { answered: true });
    expect((await office.owner.call('listConversations')).items).toMatchObject([
      { waitingSince: expect.any(String), assigneeId: null },
    ]);
  });

  test('from a blocked number rings nobody, alerts nobody and takes no message', async () => {
    const { office, customer } = await setUp();
    const { id } = await office.owner.call('openConversation', { phone: customer });
    await office.owner.call('blockNumber', { conversationId: id, blocked: true });
    expect((await wholeCall(office, customer)).legs).toMatchObject([{ heard: [] }]);
    expect([await office.textsTo(customer), await office.alertsOf(office.owner)]).toEqual([[], []]);
  });

  test('is missed once the carrier has said nothing for five minutes', async () => {
    const { office, customer, entries } = await setUp();
    await dial(office, customer);
    await server.moveClockBy(6 * MINUTE);
    await vi.waitFor(
      async () => expect(await entries()).toMatchObject([{ callOutcome: 'missed' }]),
      20_000,
    );
  });

  test('played whole as answered needs no number set up', async () => {
    const [office, customer] = [await createOffice(server), newPhone()];
    await wholeCall(office, customer, { answered: true });
    expect(await office.thread(await office.conversationWith(customer))).toMatchObject([
      { callOutcome: 'answered', callDurationSec: 30 },
    ]);
  });
});

describe('a call to a customer', () => {
  test('rings the member, joins on the key, ends the wait and is logged with its length', async () => {
    const { office, luis, luiss, customer, conversation, entries, callOut } = await setUp();
    await office.text(customer, 'Can you ring me?');
    await callOut();
    const call = await callOut();
    expect(await carrierCalls(office)).toHaveLength(1);
    expect(call.ringing).toEqual([luiss]);
    await call.take(luiss);
    await call.make(customer, 'pick-up');
    await call.make(luiss, 'hang-up', 3725);

    expect(await entries()).toMatchObject([
      { direction: 'out', callOutcome: 'answered', callDurationSec: 3725 },
    ]);
    expect(await conversation()).toMatchObject({
      ...{ waitingSince: null, assigneeId: luis.member.id },
      lastMessage: { preview: 'Luis Ortega called · 1 hr 2 min' },
    });
  });

  test('says why it came to nothing: own voicemail, a carrier that is down, no answer', async () => {
    const { office, luiss, customer, conversation, entries, callOut } = await setUp();
    await office.text(customer, 'Can you ring me?');
    const swallowed = await callOut();
    await swallowed.make(luiss, 'own-voicemail');
    expect(swallowed.on(customer)).toBeUndefined();

    await office.owner.dev('/faults', { carrier: 'down' });
    const refusal = await callOut().catch(String);
    await office.owner.dev('/faults', { carrier: 'ok' });
    expect(refusal).toContain('The carrier could not be reached.');
    expect((await conversation()).waitingSince).not.toBeNull();

    const unanswered = await callOut();
    await unanswered.take(luiss);
    await unanswered.make(luiss, 'wait');
    expect((await entries()).map(({ callOutcome }) => callOutcome)).toEqual([
      'not_placed',
      'not_placed',
      'no_answer',
    ]);
  });
});

describe('a member’s own number', () => {
  async function askForCode() {
    const [office, phone] = [await createOffice(server), newPhone()];
    await office.owner.call('requestPhoneCode', { phone });
    return {
      office,
      owner: office.owner,
      phone,
      code: (await office.textsTo(phone))[0]!.slice(0, 6),
    };
  }

  test('is needed for a call, is proven once by a code, and is kept in one place', async () => {
    const { office, owner, phone, code } = await askForCode();
    const { id: conversationId } = await office.newLead();
    expect((await owner.attempt('startCall', { conversationId })).body.code).toBe('no_phone');
    expect((await dial(office, newPhone())).ringing).toEqual([]);

    await owner.call('proveMyPhone', { code: ` ${code.slice(0, 3)} ${code.slice(3)}` });
    expect((await owner.attempt('proveMyPhone', { code })).status).toBe(400);
    expect((await dial(office, newPhone())).ringing).toEqual([phone]);
    await owner.call('startCall', { conversationId });
    expect(await server.tablesHolding(phone)).toEqual([expect.stringContaining('member_phones')]);
    await owner.call('removeMyPhone');
    expect(await server.tablesHolding(phone)).toEqual([]);
  });

  test('cannot be guessed at, or flooded with codes', async () => {
    const { owner, phone, code } = await askForCode();
    for (let guess = 0; guess < 5; guess++) await owner.attempt('proveMyPhone', { code: 'wrong' });
    expect((await owner.attempt('proveMyPhone', { code })).status).toBe(400);
    for (let more = 0; more < 4; more++) await owner.call('requestPhoneCode', { phone });
    expect((await owner.attempt('requestPhoneCode', { phone })).status).toBe(429);
  });

  test('takes no call once its member has left, even one that is ringing', async () => {
    const { office, luis, danas, luiss, customer } = await setUp();
    const call = await dial(office, customer);
    await call.make(luiss, 'pick-up');
    await office.owner.call('removeMember', { memberId: luis.member.id });
    await call.make(luiss, 'press-key');
    expect(call.ringing).toEqual([danas]);
  });
});

describe('automatic replies', () => {
  test('a missed call gets one a day, and none in a live exchange, after STOP or when off', async () => {
    const { office, customer } = await setUp();
    await wholeCall(office, customer);
    await wholeCall(office, customer);
    expect(await office.textsTo(customer)).toEqual([TEXT_BACK]);
    await server.moveClockBy(DAY);
    await wholeCall(office, customer);
    expect(await office.textsTo(customer)).toEqual([TEXT_BACK, TEXT_BACK]);

    const [live, stopped, later] = [await office.newLead(), newPhone(), newPhone()];
    await office.owner.call('sendMessage', { conversationId: live.id, body: 'On it' });
    await office.text(stopped, 'STOP');
    for (const phone of [live.contactPhone, stopped]) await wholeCall(office, phone);
    await office.owner.call('updateSettings', { textsMissedCalls: false });
    await wholeCall(office, later);
    expect(await office.textsTo(live.contactPhone)).toEqual(['On it']);
    expect([await office.textsTo(stopped), await office.textsTo(later)]).toEqual([[], []]);
  });

  test('outside business hours nobody rings, and a text gets one away reply', async () => {
    const { office, customer, conversation } = await setUp();
    const [beforeHoursAreSet, whenOff, whenOpen] = [newPhone(), newPhone(), newPhone()];
    await office.goTo(4, '22:30');
    await office.text(beforeHoursAreSet, 'Hello');
    await office.owner.call('updateSettings', { businessHours });

    expect((await wholeCall(office, newPhone())).legs).toMatchObject([{ heard: [GREETING] }]);
    await office.text(customer, 'Are you open?');
    await office.text(customer, 'Hello?');
    expect(await office.textsTo(customer)).toEqual([
      expect.stringMatching(/open again on Mon, .* at 8:00 AM/),
    ]);
    expect((await conversation()).waitingSince).not.toBeNull();

    await office.owner.call('updateSettings', { sendsAwayReplies: false });
    await office.text(whenOff, 'Hello');
    await office.owner.call('updateSettings', { sendsAwayReplies: true });
    await office.goTo(7, '08:00');
    await office.text(whenOpen, 'Hello');
    for (const phone of [beforeHoursAreSet, whenOff, whenOpen])
      expect(await office.textsTo(phone)).toEqual([]);
  });
});
