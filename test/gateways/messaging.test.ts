import { inspect } from 'node:util';
import { HOUR, MAX_FILE_BYTES, MINUTE } from '@sbm/contract';
import { CarrierRefusal } from '@sbm/server';
import Fastify from 'fastify';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { freePort, newPhone } from '../support/anywhere.ts';
import { standIn, twilio } from './carriers.ts';

const number = '+15125550150';
const reference = 'a.b & c';
const options = (more) => ({ reference, signal: AbortSignal.timeout(MINUTE), ...more });
const stepsFor = {
  incoming: () => [{ step: 'record', maxSeconds: 60, reference }],
  'picked-up': () => [{ step: 'ask-for-key', words: 'Call Al\u0007?', reference }],
  'key-pressed': (phone) => [{ step: 'dial', callerId: number, phones: [{ phone }], reference }],
};

describe.each([
  ['the stand-in', standIn],
  ['Twilio', twilio],
])('MessagingGateway: %s', (_name, startCarrier) => {
  const http = Fastify();
  let carrier, gateway, customer, reports, since;

  beforeAll(async () => {
    const port = await freePort();
    carrier = await startCarrier(`http://127.0.0.1:${port}`);
    ({ gateway } = carrier);
    const receive = (report) => {
      reports.push(report);
      return Promise.resolve(stepsFor[report.event]?.(customer));
    };
    gateway.addCallbackRoutes(http, receive, async (report) => (await receive(report)) ?? []);
    await http.listen({ host: '127.0.0.1', port });
    await gateway.claimNumber(number);
  });
  beforeEach(async () => {
    [customer, reports, since] = [newPhone(), [], new Date()];
    await carrier.setFault('ok');
  });
  afterAll(() => http.close().then(carrier.stop));

  const send = (more) => gateway.sendMessage(customer, number, 'See you at 9 👍', options(more));
  const find = (ignoreIds = []) =>
    gateway.findMessage(customer, number, 'See you at 9 👍', options({ since, ignoreIds }));
  const list = (of, from) => gateway.listReports(of, from, options().signal);
  const callReports = () => [...new Map(reports.map((report) => [report.event, report])).values()];

  async function failureWhile(fault, sending = send) {
    await carrier.setFault(fault, customer);
    const failure = await sending().catch((error) => error);
    await carrier.setFault('ok');
    expect(failure).toBeInstanceOf(Error);
    expect(inspect(failure)).not.toMatch(new RegExp(`Basic |See.you|${customer.slice(1)}`));
    return failure;
  }

  test.for(['303', '416'])(
    'a number in %s is offered, bought once and given back',
    async (area) => {
      const [wanted] = await gateway.searchNumbers(area);
      expect(wanted).toMatch(`+1${area}`);
      expect(await gateway.claimNumber(wanted)).toBe('claimed');
      expect(await gateway.claimNumber(wanted)).toBe('claimed');
      expect(await gateway.searchNumbers(area)).not.toContain(wanted);
      await gateway.attachNumber(wanted);

      await gateway.releaseNumber(wanted);
      await gateway.releaseNumber(wanted);
      expect(await gateway.searchNumbers(area)).toContain(wanted);
      await expect(gateway.attachNumber(wanted)).rejects.toThrow(`does not have ${wanted}`);
    },
  );

  test('a sold-out area offers nothing and sells nothing', async () => {
    expect(await gateway.searchNumbers('212')).toEqual([]);
    expect(await gateway.claimNumber('+12125550100')).toBe('taken');
  });

  test.for([
    ['ok', { status: 'delivered' }],
    ['unregistered', { status: 'failed', cause: 'unregistered' }],
  ])("a text's status comes back with its reference (%s)", async ([fault, outcome]) => {
    await carrier.setFault(fault);
    const text = { ...(await send()), from: number, to: customer };
    await carrier.finish(text);
    expect(reports).toMatchObject([{ ...text, ...outcome, reference }]);
    expect(await list(number, since)).toContainEqual(
      expect.objectContaining({ ...text, ...outcome }),
    );
  });

  test.for([
    ['down', 'passing'],
    ['rejects', 'permanent'],
  ])('a refusal (%s) is sorted, and nothing went', async ([fault, kind]) => {
    expect(await failureWhile(fault)).toMatchObject({ kind });
    expect(await find()).toEqual({ outcome: 'did-not-go' });
  });

  test('a lost answer is no refusal, and its text is found once', async () => {
    expect(await failureWhile('loses-answer')).not.toBeInstanceOf(CarrierRefusal);
    const found = await find();
    expect(found.outcome).toBe('went');
    expect(await find([found.id])).toEqual({ outcome: 'did-not-go' });
  });

  test.for([
    ['slow', () => AbortSignal.timeout(50)],
    ['ok', () => AbortSignal.abort()],
  ])('nothing is sent once we stop waiting (%s)', async ([fault, signal]) => {
    const failure = await failureWhile(fault, () => send({ signal: signal() }));
    expect(failure).not.toBeInstanceOf(CarrierRefusal);
    expect(await find()).toEqual({ outcome: 'did-not-go' });
  });

  test("a customer's text brings its files, unless one is too large", async () => {
    const files = [Buffer.from('a picture'), Buffer.alloc(MAX_FILE_BYTES + 1)].map((bytes) => ({
      contentType: 'image/png',
      bytes,
    }));
    const text = { from: customer, to: number, body: 'A+B & "C" 🚿\n' };
    await carrier.text({ ...text, files });
    expect(reports).toMatchObject([{ ...text, files: [{ contentType: 'image/png' }, {}] }]);

    const [small, large] = reports[0].files;
    const { signal } = options();
    expect(String(await gateway.fetchMedia(small.url, signal))).toBe('a picture');
    await expect(gateway.fetchMedia(large.url, signal)).rejects.toThrow('too large');
    await expect(gateway.fetchMedia(`${small.url}0`, signal)).rejects.toThrow();
  });

  test("a number's texts since a time are listed whole and in order, less those forgotten", async () => {
    const to = '+15125550151';
    const hoursAgo = (hours) => new Date(Date.now() - hours * HOUR);
    const bodies = async () => (await list(to, hoursAgo(2))).map(({ body }) => body);
    const miss = (body, more) => carrier.text({ from: customer, to, body, missed: true, ...more });
    expect(await bodies()).toEqual([]);

    await miss('Too old', { at: hoursAgo(3) });
    await miss('To another number', { to: number });
    const missed = Array.from({ length: 101 }, (_, index) => `Part ${index}`);
    for (const body of missed) await miss(body);
    expect([await bodies(), reports]).toEqual([missed, []]);

    const [{ id }] = await list(to, hoursAgo(2));
    await gateway.forgetMessage(id);
    await gateway.forgetMessage(id);
    expect(await bodies()).toEqual(missed.slice(1));
  });

  test('a carrier that is down never passes for an empty list or a sold number', async () => {
    const asks = [
      () => list(number, since),
      () => find(),
      () => gateway.searchNumbers('303'),
      () => gateway.claimNumber('+13035550100'),
      () => gateway.releaseNumber(number),
      () => gateway.bridgeCall(newPhone(), customer, number, options()),
    ];
    for (const ask of asks) expect((await failureWhile('down', ask)).kind).toBe('passing');
  });

  test('a caller leaves a voicemail that can be fetched', async () => {
    await carrier.leaveVoicemail(customer, number, 7);
    expect(callReports()).toMatchObject([
      { event: 'incoming', from: customer, to: number },
      { event: 'hung-up', id: reports[0].id },
      { event: 'recorded', reference, seconds: 7, contentType: expect.stringMatching(/^audio/) },
    ]);
    expect(await gateway.fetchMedia(reports.at(-1).url, options().signal)).not.toHaveLength(0);
  });

  test('a bridged call rings the member, and then the customer', async () => {
    const member = newPhone();
    await gateway.bridgeCall(member, customer, number, options());
    await carrier.takeBridgedCall(number, member, customer, 42);
    expect(callReports()).toEqual([
      { event: 'picked-up', reference },
      { event: 'key-pressed', reference },
      { event: 'dial-ended', reference, wasAnswered: true, seconds: 42 },
      { event: 'bridge-ended', reference },
    ]);
  });
});
