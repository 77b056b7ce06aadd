import { checkTwilio } from '@sbm/prod/twilio/check.ts';
import { twilioGateway } from '@sbm/prod/twilio/gateway.ts';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { addressIn } from '../providers/twilio.ts';
import { createTeam, newPhone, signIn } from '../support/index.ts';
import { startTwilioServer } from '../support/twilio-server.ts';

const server = await startTwilioServer();
const { twilio } = server;
const { account } = twilio;
const team = await createTeam(server);
const { owner } = team;
const number = team.business.phoneNumber;
const webhooks = account.numbers.get(number).form;
const create = { width: 40, height: 30, channels: 3, background: 'teal' };
const picture = await sharp({ create }).jpeg().toBuffer();

async function lead(from = newPhone()) {
  await twilio.receiveText({ from, to: number, body: 'Leak! 🚿 A&B=c + d' });
  return team.conversationWith(from);
}
const last = (conversation) => async () => (await team.thread(conversation)).at(-1);
const reply = ({ id }, more) =>
  owner.call('sendMessage', { conversationId: id, body: 'On our way', ...more });

async function sent(conversation, more) {
  await reply(conversation, more);
  await expect.poll(last(conversation)).toMatchObject({ providerId: expect.any(String) });
  return twilio.textsTo(conversation.contactPhone).at(-1);
}

describe('callbacks', () => {
  test('behind a proxy, one signed for the public address is accepted, and any other changes nothing', async () => {
    const path = '/callbacks/twilio/text';
    const form = { MessageSid: 'SM1', From: newPhone(), To: number, Body: 'Hello' };
    const post = async (address, fields, signature) => {
      const headers = signature && { 'x-twilio-signature': signature };
      const body = fields && new URLSearchParams(fields);
      return (await fetch(server.url + address, { method: 'POST', headers, body })).status;
    };
    const signature = twilio.sign(server.settings.publicUrl + path, form);

    const others = ['status', 'incoming', 'hung-up', 'picked-up', 'key-pressed', 'recorded'];
    const refused = await Promise.all([
      post(path),
      post(path, form),
      post(path, { ...form, Body: 'STOP' }, signature),
      post(path, { ...form, NumMedia: '1' }, signature),
      post(`${path}?Body=STOP`, form, signature),
      post(path, form, twilio.sign(server.url + path, form)),
      ...others.map((name) => post(`/callbacks/twilio/${name}`, form, signature)),
    ]);
    expect(new Set(refused)).toEqual(new Set([403]));
    expect((await owner.call('listConversations')).items).toEqual([]);

    expect([await post(path, form, signature), await post(path, form, signature)]).toEqual([
      200, 200,
    ]);
    expect(await team.thread(await team.conversationWith(form.From))).toMatchObject([
      { body: 'Hello' },
    ]);
  });
});

describe('texts', () => {
  test('pictures go both ways, and the credentials go to Twilio alone', async () => {
    const conversation = await lead();
    const files = [{ contentType: 'image/jpeg', bytes: picture }];
    await twilio.receiveText({ from: conversation.contactPhone, to: number, body: '', files });
    await expect
      .poll(() => team.thread(conversation))
      .toMatchObject([
        { body: 'Leak! 🚿 A&B=c + d' },
        { attachments: [{ state: 'ready', width: 40 }] },
      ]);
    const { apiUrl } = server.settings;
    for (const url of [
      `${twilio.fileStoreUrl}/2010-04-01/Accounts/${account.sid}/x`,
      `${apiUrl}@${new URL(twilio.fileStoreUrl).host}/2010-04-01/Accounts/${account.sid}/x`,
      `${apiUrl}/2010-04-01/Accounts/${account.sid}/../AC1/x`,
    ]) {
      await expect(twilioGateway(server.settings).fetchMedia(url)).rejects.toThrow('not in the');
    }
    expect(twilio.fileStoreCredentials).toEqual([undefined]);

    const { id } = await owner.call('uploadPicture', { file: picture });
    const { form } = await sent(conversation, { body: '', pictureIds: [id] });
    const fetched = await fetch(server.url + new URL(form.MediaUrl).pathname);
    expect(fetched.headers.get('content-type')).toBe('image/jpeg');
    await expect.poll(last(conversation)).toMatchObject({ status: 'delivered' });
  });

  test('21610 is recorded as an opt-out, whether it comes at once or later', async () => {
    const [atOnce, later] = [await lead(), await lead()];
    twilio.delivers = false;
    account.refusals.set(atOnce.contactPhone, 21610);
    await reply(atOnce);
    await twilio.report((await sent(later)).sid, 'failed', 21610);
    for (const { contactPhone } of [atOnce, later]) {
      await expect
        .poll(() => team.conversationWith(contactPhone))
        .toMatchObject({ consent: 'stopped' });
    }
  });

  test('30034 shows on the business until a later text reaches a US phone', async () => {
    const [texan, canadian] = [await lead(), await lead('+14165550123')];
    const isBlocked = async () => (await owner.call('getBusiness')).unregisteredAt !== null;
    twilio.delivers = false;
    const earlier = await sent(texan);
    await twilio.report((await sent(texan)).sid, 'undelivered', 30034);
    expect((await last(texan)()).reason).toContain('until it is registered');

    await twilio.report(earlier.sid, 'delivered');
    await twilio.report((await sent(canadian)).sid, 'delivered');
    expect(await isBlocked()).toBe(true);
    await twilio.report((await sent(texan)).sid, 'delivered');
    expect(await isBlocked()).toBe(false);
  });
});

describe('calls', () => {
  const memberPhone = newPhone();

  test('an unanswered call leaves a voicemail', async () => {
    const call = { CallSid: 'CA1', From: newPhone(), To: number };
    const greeting = await twilio.callBack(webhooks.VoiceUrl, call);
    expect(greeting.twiml).toContain('<Say>You have reached Hill Country Plumbing.');
    expect((await twilio.callBack(addressIn(greeting, 'Record'), call)).twiml).toContain(
      '<Hangup/>',
    );
    await twilio.callBack(webhooks.StatusCallback, call);
    await twilio.callBack(addressIn(greeting, 'Record', 'recordingStatusCallback'), {
      RecordingStatus: 'completed',
      RecordingUrl: twilio.record(Buffer.from('ID3 a voice')),
      RecordingDuration: '12',
    });
    const conversation = await team.conversationWith(call.From);
    await expect
      .poll(async () => (await team.thread(conversation))[0])
      .toMatchObject({
        callOutcome: 'voicemail',
        callDurationSec: 12,
        attachments: [{ kind: 'sound', state: 'ready' }],
      });
  });

  test('a member answers a call with a key, and places one the same way', async () => {
    await owner.call('requestPhoneCode', { phone: memberPhone });
    await expect.poll(() => twilio.textsTo(memberPhone)).toHaveLength(1);
    const [{ body, form }] = twilio.textsTo(memberPhone);
    expect(Number(form.ValidityPeriod)).toBeLessThanOrEqual(600);
    await owner.call('proveMyPhone', { code: /\d{6}/.exec(body)[0] });
    await owner.call('updateMe', { ringMe: true });
    const conversation = await lead();
    await owner.call('updateContact', {
      contactId: conversation.contactId,
      name: 'Al <Dial> & Co',
    });

    const call = { CallSid: 'CA2', From: conversation.contactPhone, To: number };
    const talked = { DialCallStatus: 'completed', DialBridged: 'true', DialCallDuration: '75' };
    const ringing = await twilio.callBack(webhooks.VoiceUrl, call);
    expect(ringing.twiml).toContain(`>${memberPhone}</Number>`);
    const screen = await twilio.callBack(addressIn(ringing, 'Number', 'url'), {});
    expect(screen.twiml).toMatch(/<Say>Al &lt;Dial&gt; &amp; Co is calling.*<\/Gather><Hangup\/>/);
    expect((await twilio.callBack(addressIn(screen, 'Gather'), { Digits: '1' })).twiml).toContain(
      '<Response/>',
    );
    await twilio.callBack(addressIn(ringing, 'Dial'), talked);
    const answered = { callOutcome: 'answered', callDurationSec: 75 };
    expect(await last(conversation)()).toMatchObject({ direction: 'in', ...answered });

    await owner.call('startCall', { conversationId: conversation.id });
    const placed = account.calls.at(-1).form;
    expect(placed).toMatchObject({ To: memberPhone, From: number });
    const asked = await twilio.callBack(placed.Url, {});
    const joining = await twilio.callBack(addressIn(asked, 'Gather'), { Digits: '1' });
    expect(joining.twiml).toContain(`callerId="${number}"`);
    expect(joining.twiml).toContain(`<Number>${call.From}</Number>`);
    await twilio.callBack(addressIn(joining, 'Dial'), talked);
    await twilio.callBack(placed.StatusCallback, { CallStatus: 'completed' });
    expect(await last(conversation)()).toMatchObject({ direction: 'out', ...answered });
  });

  test.for([
    ['+18765550123', '(Jamaica)'],
    ['+447400123456', '(United Kingdom)'],
    ['+19005550123', 'Premium numbers'],
  ])('%s is neither texted nor called', async ([phone, why]) => {
    const conversation = await lead(phone);
    const [calls, refusal] = [account.calls.length, expect.stringContaining(why)];
    await reply(conversation);
    await expect.poll(last(conversation)).toMatchObject({ status: 'failed', reason: refusal });
    for (const answer of [
      await owner.attempt('startCall', { conversationId: conversation.id }),
      await owner.attempt('requestPhoneCode', { phone }),
      await owner.attempt('claimNumber', { phoneNumber: phone }),
    ]) {
      expect(answer.body.message).toEqual(refusal);
    }
    expect([twilio.textsTo(phone), account.calls.length]).toEqual([[], calls]);
  });
});

describe('numbers', () => {
  test('a purchase whose answer is lost never leads to a second number', async () => {
    const founder = await signIn(server);
    const { name, industry, timeZone } = team.business;
    await founder.call('createBusiness', { name, industry, timeZone, ownerName: 'Sam' });
    const claim = async (phoneNumber) =>
      (await founder.attempt('claimNumber', { phoneNumber })).body;
    account.addNumber('+19185550100', { SmsUrl: 'https://other.example.com/sms' });
    expect((await claim('+19185550100')).code).toBe('number_taken');

    for (const fault of ['loses-answer', 'rate-limit']) {
      twilio.fault = fault;
      expect((await claim('+19185550101')).code).toBe('carrier_unavailable');
    }
    twilio.fault = 'ok';
    expect((await claim('+19185550102')).current.entity.phoneNumber).toBe('+19185550101');
    expect(account.numbers.has('+19185550102')).toBe(false);
  });

  test('the check names what a ported number lacks, and attaching it mends that', async () => {
    const moving = await createTeam(server);
    const [phoneNumber, serviceId] = ['+15124440000', account.addService('IN_PROGRESS')];
    const ownerEmail = moving.owner.member.email.toUpperCase();
    const ported = { ownerEmail, number: '(512) 444-0000', serviceId, replace: true };
    const check = (changes) => checkTwilio({ ...server.settings, ...changes }, [phoneNumber]);
    const about = (...parts) => parts.map((part) => expect.stringContaining(part));

    twilio.requests.length = 0;
    expect(await check({ authToken: 'wrong' })).toEqual(about('does not accept'));
    expect(await check()).toEqual(about('does not have'));
    account.addNumber(phoneNumber, { VoiceApplicationSid: 'AP1' });
    expect(await check()).toEqual(about('do not lead to', 'in no Messaging Service'));
    expect(twilio.requests.filter((request) => !request.startsWith('GET'))).toEqual([]);

    await expect(server.attach({ ...ported, replace: false })).rejects.toThrow('--replace');
    await expect(server.attach({ ...ported, number })).rejects.toThrow('uses');
    await expect(server.attach({ ...ported, serviceId: 'MG1' })).rejects.toThrow('no Messaging');
    await expect(server.attach({ ...ported, ownerEmail: 'a@b.co' })).rejects.toThrow('No business');
    await server.attach(ported);
    await server.attach(ported);
    expect(account.numbers.has(moving.business.phoneNumber)).toBe(false);
    expect(await check()).toEqual(about('no approved'));
    account.services.get(serviceId).campaignStatus = 'VERIFIED';
    expect(await check()).toEqual([]);

    const from = newPhone();
    await twilio.receiveText({ from, to: phoneNumber, body: 'Same old number?' });
    const { id: conversationId } = await moving.conversationWith(from);
    await moving.owner.call('sendMessage', { conversationId, body: 'It is' });
    await expect
      .poll(() => twilio.textsTo(from))
      .toMatchObject([{ form: { From: phoneNumber, MessagingServiceSid: serviceId } }]);
  });
});
