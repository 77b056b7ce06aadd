import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { addTime, DAY, firstTextingTime, HOUR, MINUTE } from '@sbm/contract';
import { createTeam, newPhone, startTestServer } from '@sbm/test';
import { describe, expect, test, vi } from 'vitest';
import { textInThreads } from '../inbox/outgoing.ts';
import { CarrierRefusal } from './gateway.ts';

const server = await startTestServer({ pace: { gap: 5, timeout: 1500, backoff: [20, 40, 80] } });
const { carrier } = server;

async function setUp(script) {
  const team = await createTeam(server);
  const conversation = await team.newLead();
  const phone = conversation.contactPhone;
  if (script) carrier.scripts.set(phone, script);
  const replies = async () =>
    (await team.thread(conversation)).filter(({ direction }) => direction === 'out');
  return {
    team,
    phone,
    conversation,
    replies,
    lastReply: async () => (await replies()).at(-1),
    reply: (body = 'On my way') =>
      team.owner.call('sendMessage', { conversationId: conversation.id, body }),
    attempts: () => carrier.attempts.filter(({ to }) => to === phone),
    bodiesSent: () => carrier.textsTo(phone).map(({ body }) => body),
    queue: (body, terms, to = conversation) =>
      server.transactAt(server.clock)({ businessId: team.business.id }, (tx) =>
        textInThreads(tx, [{ id: randomUUID(), conversation: to, body }], terms),
      ),
  };
}

const report = ({ id, from, to, reference }, status, reason) =>
  server.visitor.dev('/texts', { id, from, to, reference, status, reason });
const busy = () => {
  throw new CarrierRefusal('The carrier is busy.', 'passing');
};
const reset = () => {
  throw new Error('Connection reset');
};

describe('delivery status', () => {
  test('a reply goes from queued to sent to delivered, and a late "sent" changes nothing', async () => {
    const { team, phone, reply, lastReply } = await setUp();
    expect(await reply()).toMatchObject({ status: 'queued', sentByName: 'Dana Whitfield' });
    await expect.poll(lastReply).toMatchObject({ status: 'sent' });

    const [text] = carrier.textsTo(phone);
    expect(text).toMatchObject({ from: team.business.phoneNumber, body: 'On my way' });
    await report({ ...text, reference: undefined }, 'delivered');
    await report(text, 'sent');
    await report(text, 'failed');
    expect(await lastReply()).toMatchObject({
      status: 'delivered',
      providerId: text.id,
      reason: null,
    });
  });

  test('"delivered" before the send call has returned ends as delivered', async () => {
    const { reply, replies, bodiesSent } = await setUp(async (text, accept) => {
      accept();
      if (text.body === 'First') await report(text, 'delivered');
    });
    await reply('First');
    await reply('Second');
    await expect.poll(bodiesSent).toEqual(['First', 'Second']);
    expect((await replies())[0].status).toBe('delivered');
  });

  test("a failure shows its reason, and after Retry the first round's callbacks are ignored", async () => {
    const { team, phone, reply, lastReply, bodiesSent } = await setUp();
    const { id } = await reply();
    await expect.poll(bodiesSent).toHaveLength(1);
    const [first] = carrier.textsTo(phone);
    await report(first, 'failed', 'The phone is switched off.');
    expect(await lastReply()).toMatchObject({
      status: 'failed',
      reason: 'The phone is switched off.',
    });
    expect((await team.conversationWith(phone)).lastMessage.failed).toBe(true);

    await Promise.all([1, 2, 3].map(() => team.owner.call('retryMessage', { messageId: id })));
    await expect.poll(lastReply).toMatchObject({ status: 'sent', reason: null });
    await report(first, 'failed');
    expect((await lastReply()).status).toBe('sent');
    expect(bodiesSent()).toHaveLength(2);
    expect((await team.conversationWith(phone)).lastMessage.failed).toBe(false);
  });
});

describe('errors', () => {
  test('a passing error is retried 3 times, then fails', async () => {
    const { reply, lastReply, attempts } = await setUp(busy);
    await reply();
    await expect
      .poll(lastReply)
      .toMatchObject({ status: 'failed', reason: 'The carrier is busy.' });
    expect(attempts()).toHaveLength(4);
  });

  test('a permanent error fails at once', async () => {
    const { reply, lastReply, attempts } = await setUp(() => {
      throw new CarrierRefusal('This is a landline.', 'permanent');
    });
    await reply();
    await expect.poll(lastReply).toMatchObject({ status: 'failed', reason: 'This is a landline.' });
    expect(attempts()).toHaveLength(1);
  });

  test("the carrier's word that someone opted out is recorded", async () => {
    const { team, phone, reply, lastReply } = await setUp(() => {
      throw new CarrierRefusal('They opted out.', 'opted-out');
    });
    await reply();
    await expect.poll(lastReply).toMatchObject({ status: 'failed' });
    expect((await team.conversationWith(phone)).consent).toBe('stopped');
  });

  test('a text whose answer was lost is not sent again', async () => {
    const { reply, lastReply, attempts } = await setUp((_text, accept) => {
      accept();
      reset();
    });
    await reply();
    await expect.poll(lastReply).toMatchObject({ status: 'sent' });
    expect(attempts()).toHaveLength(1);
  });

  test('a text that did not go is sent again, though an earlier one had the same words', async () => {
    let calls = 0;
    const { reply, replies, bodiesSent } = await setUp((_text, accept) =>
      ++calls === 2 ? reset() : accept(),
    );
    await reply('OK');
    await reply('OK');
    await expect.poll(replies).toMatchObject([{ status: 'sent' }, { status: 'sent' }]);
    expect(bodiesSent()).toEqual(['OK', 'OK']);
  });

  test('a carrier that hangs is given up on, and asked', async () => {
    let calls = 0;
    const { reply, lastReply, bodiesSent } = await setUp((_text, accept) =>
      ++calls === 1 ? new Promise(() => {}) : accept(),
    );
    await reply();
    await expect.poll(lastReply).toMatchObject({ status: 'sent' });
    expect([calls, bodiesSent().length]).toEqual([2, 1]);
  });

  test('four attempts that never went end as a plain failure', async () => {
    const { reply, lastReply, attempts } = await setUp(reset);
    await reply();
    await expect
      .poll(lastReply)
      .toMatchObject({ status: 'failed', reason: 'The carrier did not answer.' });
    expect(attempts()).toHaveLength(4);
  });

  test('an unknown outcome is never resent, and a late callback corrects it', async () => {
    const { phone, reply, lastReply, attempts } = await setUp(reset);
    carrier.unsure.add(phone);
    await reply();
    await expect
      .poll(lastReply)
      .toMatchObject({ status: 'failed', reason: expect.stringContaining('may have been sent') });
    expect(attempts()).toHaveLength(1);

    await report(attempts()[0], 'sent');
    expect(await lastReply()).toMatchObject({ status: 'sent', reason: null });
  });

  test.each([
    ['asks again, and sends nothing if it went', true, 1],
    ['sends it if the carrier still cannot say', false, 2],
  ])('Retry of a text that may have gone %s', async (_what, becomesKnown, expected) => {
    const { team, phone, reply, lastReply, attempts } = await setUp((_text, accept) => {
      accept();
      reset();
    });
    carrier.unsure.add(phone);
    const { id } = await reply();
    await expect.poll(lastReply).toMatchObject({ status: 'failed' });

    carrier.scripts.delete(phone);
    if (becomesKnown) carrier.unsure.delete(phone);
    await team.owner.call('retryMessage', { messageId: id });
    await expect.poll(lastReply).toMatchObject({ status: 'sent' });
    expect(attempts()).toHaveLength(expected);
  });
});

describe('order', () => {
  test('a text between retries holds up the later ones to the same person', async () => {
    let refusals = 0;
    const { reply, bodiesSent } = await setUp((text, accept) =>
      text.body === 'One' && ++refusals <= 3 ? busy() : accept(),
    );
    for (const body of ['One', 'Two', 'Three']) await reply(body);
    await expect.poll(bodiesSent).toEqual(['One', 'Two', 'Three']);
  });

  test('the more urgent purpose goes first', async () => {
    const { team, queue } = await setUp();
    const notBefore = addTime(server.clock.now().toISOString(), HOUR);
    for (const purpose of ['promotion', 'notice', 'personal', 'response']) {
      await queue(purpose, { purpose, notBefore, anyHour: true }, await team.newLead());
    }
    await server.moveClockBy(HOUR);
    await expect
      .poll(() => carrier.textsFrom(team.business.phoneNumber).map(({ body }) => body))
      .toEqual(['personal', 'response', 'notice', 'promotion']);
  });
});

describe('the checks at the moment of sending', () => {
  async function moveToNight(business) {
    const now = server.clock.now().toISOString();
    const night = `${addTime(now, DAY).slice(0, 10)}T05:00:00.000Z`;
    await server.visitor.dev('/clock', { now: night });
    return firstTextingTime(business, night);
  }

  test('a notice waits for the morning, says so, and holds up nothing', async () => {
    const { team, queue, reply, replies, bodiesSent } = await setUp();
    const morning = await moveToNight(team.business);
    await queue('Reminder', { purpose: 'notice' });
    await queue('Thanks', { purpose: 'response' });
    await reply('Night owl');
    await expect.poll(bodiesSent).toEqual(['Thanks', 'Night owl']);
    expect((await replies())[0]).toMatchObject({ status: 'queued', sendAt: morning });

    await server.visitor.dev('/clock', { now: morning });
    await expect
      .poll(async () => (await replies())[0])
      .toMatchObject({ status: 'sent', sendAt: null });
  });

  test('a held text follows a change of time zone', async () => {
    const { team, queue, lastReply } = await setUp();
    await moveToNight(team.business);
    await queue('Reminder', { purpose: 'notice' });
    const { sendAt } = await lastReply();
    await team.owner.call('updateBusiness', { timeZone: 'America/New_York' });
    expect((await lastReply()).sendAt).toBe(addTime(sendAt, -HOUR));
  });

  test('a text past its expiry is skipped', async () => {
    const { queue, lastReply, attempts } = await setUp();
    const now = server.clock.now().toISOString();
    await queue('Too late', {
      purpose: 'response',
      notBefore: addTime(now, MINUTE),
      expiresAt: addTime(now, 15 * MINUTE),
    });
    await server.moveClockBy(HOUR);
    await expect
      .poll(lastReply)
      .toMatchObject({ status: 'skipped', reason: 'It could not be sent in time.' });
    expect(attempts()).toEqual([]);
  });

  test('a short code is never sent anything automatic', async () => {
    const { team, queue } = await setUp();
    const shortCode = await team.newLead('Your code is 1234', '72975');
    await queue('Sorry we missed you', { purpose: 'response' }, shortCode);
    await expect.poll(async () => (await team.thread(shortCode)).at(-1).status).toBe('skipped');
    expect(carrier.attempts.filter(({ to }) => to === '72975')).toEqual([]);
  });

  test('a business with no number is told to claim one', async () => {
    const { team } = await setUp();
    await server.sql('update businesses set phone_number = null where id = $1', [team.business.id]);
    const { id } = await team.owner.call('openConversation', { phone: newPhone() });
    expect(
      await team.owner.attempt('sendMessage', { conversationId: id, body: 'Hi' }),
    ).toMatchObject({ status: 409, body: { code: 'no_number' } });
  });
});

test('a text goes once when the database stalls its turn for longer than the lease', async () => {
  const { reply, lastReply, bodiesSent, attempts } = await setUp((_text, accept) =>
    sleep(500).then(accept),
  );
  await server.sql(`
    create function stall() returns trigger language plpgsql
    as $$ begin perform pg_sleep(3.1); return null; end $$;
    create trigger stall after update on texts for each row
    when (new.body = 'Stalled' and old.attempts = 0 and new.attempts = 1) execute function stall()`);
  await reply('Stalled');
  await vi.waitUntil(
    async () => {
      server.wakeSender();
      return (await lastReply()).status === 'sent' && attempts().length === bodiesSent().length;
    },
    { timeout: 20_000, interval: 20 },
  );
  expect(bodiesSent()).toEqual(['Stalled']);
});
