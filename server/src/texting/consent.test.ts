import { randomUUID } from 'node:crypto';
import { addTime, DAY, MINUTE } from '@sbm/contract';
import { createTeam, newPhone, startTestServer } from '@sbm/test';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { textAutomatically } from '../inbox/outgoing.ts';

const server = await startTestServer();
const team = await createTeam(server);
const { owner } = team;

const contactWith = async (phone) => (await owner.call('listContacts', { q: phone })).items[0];

async function newCustomer() {
  const conversation = await team.newLead();
  const { id: conversationId, contactId, contactPhone: phone } = conversation;
  return {
    phone,
    contactId,
    texts: (body) => team.text(phone, body),
    consent: async () => (await owner.call('getContact', { contactId })).consent,
    update: (changes) => owner.attempt('updateContact', { contactId, ...changes }),
    reply: () => owner.attempt('sendMessage', { conversationId, body: 'On my way' }),
    received: () => server.carrier.textsTo(phone).map(({ body }) => body),
    notes: async () =>
      (await team.thread(conversation))
        .filter(({ direction }) => direction === 'system')
        .map(({ body }) => body),
    /** Answers with a function that reads the text's status. */
    async queueForTomorrow(purpose) {
      const id = randomUUID();
      await server.transactAt(server.clock)({ businessId: team.business.id }, (tx) =>
        textAutomatically(tx, conversationId, {
          id,
          purpose,
          body: purpose,
          notBefore: addTime(tx.now, DAY),
        }),
      );
      return async () =>
        (await team.thread(conversation)).find((message) => message.id === id).status;
    },
  };
}

test.each([
  'stop',
  ' Stop. ',
  'STOP!!',
  'Stop. Thanks',
  'Unsubscribe',
  'opt out',
  'QUIT',
  'please stop texting me',
])('Opt-out words: %j', async (body) => {
  const customer = await newCustomer();
  await customer.texts(body);
  expect(await contactWith(customer.phone)).toMatchObject({ optedOut: true, consent: 'stopped' });
  expect(await customer.notes()).toEqual(['They opted out of texts']);
});

test.each(['Stop by after 3', 'Can you cancel Tuesday?', "It won't stop leaking"])(
  'Not an opt-out: %j',
  async (body) => {
    const customer = await newCustomer();
    await customer.texts(body);
    expect(await customer.consent()).toBe('allowed');
    expect(await customer.notes()).toEqual([]);
  },
);

test('an opt-out word from an unknown number is not a lead', async () => {
  expect(await team.newLead('STOP')).toMatchObject({ isLead: false, consent: 'stopped' });
});

test('consent follows the carrier’s time, in any order of arrival', async () => {
  const steps = {
    STOP: () => 'stopped',
    START: () => 'allowed',
    'Are you coming?': (state) => (state === 'stopped' ? 'stopped_then_wrote' : state),
    'Liked “On my way”': (state) => state,
  };
  const text = fc.record({ body: fc.constantFrom(...Object.keys(steps)), arrival: fc.nat(100) });
  const start = addTime(server.clock.now().toISOString(), -DAY);

  await fc.assert(
    fc.asyncProperty(fc.array(text, { minLength: 2, maxLength: 5 }), async (drawn) => {
      const phone = newPhone();
      const written = drawn.map((one, n) => ({ ...one, at: addTime(start, n * MINUTE) }));
      for (const { body, at } of written.toSorted((a, b) => a.arrival - b.arrival)) {
        await team.text(phone, body, { at });
      }
      const consent = written.reduce((state, { body }) => steps[body](state), 'allowed');
      expect(await contactWith(phone)).toMatchObject({ consent });
      expect(await team.conversationWith(phone)).toMatchObject({ consent });
    }),
    {
      numRuns: 40,
      examples: [
        [
          [
            { body: 'STOP', arrival: 2 },
            { body: 'Are you coming?', arrival: 1 },
          ],
        ],
      ],
    },
  );
});

describe('an opt-out that staff set', () => {
  test('skips all that waits except personal texts, and staff can lift it', async () => {
    const customer = await newCustomer();
    const waiting = await Promise.all(
      ['personal', 'response', 'notice', 'promotion'].map(customer.queueForTomorrow),
    );
    await customer.update({ optedOut: true });
    expect(await Promise.all(waiting.map((status) => status()))).toEqual([
      'queued',
      'skipped',
      'skipped',
      'skipped',
    ]);
    await customer.reply();
    await expect.poll(customer.received).toContain('On my way');

    expect((await customer.update({ optedOut: false })).body).toMatchObject({ optedOut: false });
    expect(await customer.notes()).toEqual([
      'Dana Whitfield opted them out of bulk and automatic texts',
      'Dana Whitfield lifted their opt-out',
    ]);
  });

  test('is lifted by START', async () => {
    const customer = await newCustomer();
    await customer.update({ optedOut: true });
    await customer.texts('START');
    expect(await customer.consent()).toBe('allowed');
  });

  test('follows the person to a new number', async () => {
    const customer = await newCustomer();
    await customer.update({ optedOut: true });
    await customer.update({ phone: newPhone() });
    expect(await customer.consent()).toBe('opted_out_by_staff');
  });
});

describe('an opt-out that the customer texted', () => {
  test('blocks personal texts until they write, and only they can lift it', async () => {
    const customer = await newCustomer();
    const waiting = await customer.queueForTomorrow('personal');
    await customer.texts('STOP');
    expect(await waiting()).toBe('skipped');
    expect(await customer.reply()).toMatchObject({ status: 409, body: { code: 'not_textable' } });

    await customer.texts('Are you still coming?');
    await customer.reply();
    await expect.poll(customer.received).toContain('On my way');
    expect(await customer.update({ optedOut: false })).toMatchObject({
      status: 409,
      body: { code: 'opted_out' },
    });

    await customer.texts('UNSTOP');
    expect(await customer.consent()).toBe('allowed');
  });

  test('stays with its number, through a change of number and a deletion', async () => {
    const customer = await newCustomer();
    await customer.texts('Wrong number. STOP');
    await customer.update({ phone: newPhone() });
    expect(await customer.consent()).toBe('allowed');
    await customer.update({ phone: customer.phone });
    expect(await customer.consent()).toBe('stopped');

    await owner.call('deleteContact', { contactId: customer.contactId });
    expect(
      await owner.call('createContact', { phone: customer.phone, optedOut: false }),
    ).toMatchObject({ optedOut: true });
  });
});
