import { randomUUID } from 'node:crypto';
import { setImmediate, setTimeout as sleep } from 'node:timers/promises';
import { createTeam, newPhone, startTestServer } from '@sbm/test';
import fc from 'fast-check';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { receiveReport } from '../carrier-reports.ts';
import { conversations } from '../inbox/tables.ts';
import { createSharing, MOST_TOGETHER } from './sharing.ts';

const server = await startTestServer();
const teams = await Promise.all(Array.from({ length: 8 }, () => createTeam(server)));
const ids = teams.map(({ business }) => business.id);
const transact = server.transactAt(server.clock);

function shared({ business }, work, scope) {
  const { phoneNumber } = business;
  return transact({ businessNumber: phoneNumber, sharesAs: phoneNumber, ...scope }, work);
}

async function transactionOf(tx) {
  return (await sql`select txid_current() as id`.execute(tx.db)).rows[0].id;
}

function text({ business }, body, from) {
  return receiveReport(transact, { id: randomUUID(), from, to: business.phoneNumber, body });
}

test('actions in one transaction each read and write their own business alone, in any order', async () => {
  let round = 0;
  const pauses = fc.array(fc.nat(2), { minLength: 1, maxLength: 4 });
  await fc.assert(
    fc.asyncProperty(fc.tuple(...teams.map(() => pauses)), async (plans) => {
      const name = `round ${++round}`;
      const transactions = await Promise.all(
        teams.map((team, index) =>
          shared(team, async (tx) => {
            for (const pause of plans[index]) {
              if (pause > 0) await sleep(pause);
              const seen = await tx.db.selectFrom('members').select('businessId').execute();
              expect(seen).toEqual([{ businessId: ids[index] }]);
            }
            const text = 'insert into write_keys (key, fingerprint) values ($1, $2)';
            tx.withCommit(() => tx.ask({ text }, [name, ids[index]]));
            return transactionOf(tx);
          }),
        ),
      );
      // A failed expectation would have made each run again alone.
      expect(new Set(transactions).size).toBe(1);
      const written = await server.sql(
        'select from write_keys where key = $1 and fingerprint = business_id::text',
        [name],
      );
      expect(written).toHaveLength(teams.length);
    }),
    { numRuns: 25 },
  );
});

test('each business gets its own events, in order and without a gap', async () => {
  const before = await Promise.all(teams.map(({ owner }) => owner.call('getAccount')));
  await Promise.all(
    teams.map((team, count) =>
      shared(team, async (tx) => {
        for (let step = 0; step < count; step++) tx.emit('counted', { of: ids[count], step });
      }),
    ),
  );
  for (const [count, { seq }] of before.entries()) {
    const { items } = await teams[count].owner.call('listEvents', { after: seq });
    expect(items).toEqual(
      Array.from({ length: count }, (_, step) => ({
        seq: seq + step + 1,
        type: 'counted',
        data: { of: ids[count], step },
      })),
    );
  }
});

test('a key is a repeat only for the business that used it', async () => {
  const isRepeat = (team, key) => shared(team, async (tx) => tx.isRepeat, { key });
  await isRepeat(teams[1], 'used');
  expect(
    await Promise.all([
      isRepeat(teams[0], 'used'),
      isRepeat(teams[1], 'used'),
      isRepeat(teams[2], undefined),
    ]),
  ).toEqual([false, true, false]);
});

test('two actions of one business never share, even under different names', async () => {
  const [a, b] = await Promise.all([
    shared(teams[0], transactionOf),
    shared(teams[0], transactionOf, { sharesAs: 'a former number' }),
  ]);
  expect(a).not.toBe(b);
});

test.each([
  ['refuses', () => Promise.reject(new Error('Refused'))],
  ['breaks a query', (tx) => sql`select 1 / 0`.execute(tx.db)],
  ['breaks the commit', async (tx) => tx.withCommit(() => tx.ask({ text: 'select 1 / 0' }))],
  ['swallows an error', (tx) => sql`select 1 / 0`.execute(tx.db).catch(() => undefined)],
  ['names no business', async () => undefined, { businessNumber: '+15125550000' }],
])('an action that %s fails alone, and the others happen once', async (key, fail, scope) => {
  const [unlucky, ...others] = teams;
  const outcomes = await Promise.allSettled([
    shared(unlucky, fail, { key, ...scope }),
    ...others.map((team) => shared(team, async (tx) => tx.emit(key, {}), { key })),
  ]);

  expect(outcomes.map(({ status }) => status)).toEqual([
    'rejected',
    ...others.map(() => 'fulfilled'),
  ]);
  for (const query of ['write_keys where key', 'events where type']) {
    const rows = await server.sql(`select business_id as id from ${query} = $1`, [key]);
    expect(rows.map(({ id }) => id).sort()).toEqual(ids.slice(1).sort());
  }
});

test("texts that wait for a lock hold up no other business's, and are stored in the end", async () => {
  const [busy, free] = teams;
  const { id, contactPhone } = await busy.newLead();
  let waiting;
  await transact({ businessId: busy.business.id }, async (tx) => {
    await conversations.lock(tx, id);
    waiting = Array.from({ length: 4 }, (_, number) => text(busy, `held ${number}`, contactPhone));
    await text(free, 'beside them', newPhone());
    await text(free, 'behind them', newPhone());
  });
  await Promise.all(waiting);
  expect(await busy.conversationWith(contactPhone)).toMatchObject({ unreadCount: 5 });
});

test('a STOP stands although the START before it had to run again', async () => {
  const [busy, team] = teams;
  const [{ id, contactPhone }, lead] = [await busy.newLead(), await team.newLead()];
  let held;
  await transact({ businessId: busy.business.id }, async (tx) => {
    await conversations.lock(tx, id);
    held = text(busy, 'Held', contactPhone);
    const start = text(team, 'START', lead.contactPhone);
    await sleep(30);
    await Promise.all([start, text(team, 'STOP', lead.contactPhone)]);
  });
  await held;
  expect(await team.conversationWith(lead.contactPhone)).toMatchObject({
    consent: 'stopped',
    lastMessage: { preview: 'STOP' },
  });
});

test('an action that runs again keeps its time', async () => {
  const times = [];
  await Promise.allSettled([
    shared(teams[0], async (tx) => times.push(tx.now)),
    shared(teams[1], () => sleep(20).then(() => Promise.reject(new Error('Refused')))),
  ]);
  expect(times).toEqual([times[0], times[0]]);
});

test('statuses, keywords and texts of different businesses share, and each has its effect', async () => {
  const [sender, leaver, agreer, greeter] = teams;
  const lead = await sender.newLead();
  const sent = await sender.owner.call('sendMessage', { conversationId: lead.id, body: 'Hi' });
  const stored = async () => (await server.sql('select * from texts where id = $1', [sent.id]))[0];
  await expect.poll(stored).toMatchObject({ provider_id: expect.any(String) });
  const status = { id: (await stored()).provider_id, status: 'failed', reason: 'Gone', body: '' };

  const phone = newPhone();
  await Promise.all([
    receiveReport(transact, {
      ...status,
      from: sender.business.phoneNumber,
      to: lead.contactPhone,
    }),
    text(leaver, 'STOP', phone),
    text(agreer, 'Yes', phone),
    text(greeter, 'Hello', phone),
  ]);

  expect(await stored()).toMatchObject({ status: 'failed', reason: 'Gone' });
  expect(
    await Promise.all([leaver, agreer, greeter].map((team) => team.conversationWith(phone))),
  ).toMatchObject([
    { consent: 'stopped', isLead: false },
    { consent: 'allowed', isLead: true },
    { consent: 'allowed', isLead: true },
  ]);
  const writers = await server.sql(
    `select xmin::text from conversations where contact_phone = $1
     union select xmin::text from texts where id = $2`,
    [phone, sent.id],
  );
  expect(writers).toHaveLength(1);
});

test('whichever groups fail, each party’s actions run in order, and never two at once', async () => {
  const arrivals = fc.array(fc.tuple(fc.constantFrom(...'abcdef'), fc.boolean()), {
    size: 'medium',
  });
  const fates = fc.infiniteStream(fc.record({ pause: fc.nat(2), fails: fc.boolean() }));
  await fc.assert(
    fc.asyncProperty(arrivals, fates, async (coming, fate) => {
      const [running, done, overlaps] = [new Set(), [], []];
      async function run(actions, mayFail) {
        const { pause, fails } = fate.next().value;
        for (const { party } of actions) {
          if (running.has(party)) overlaps.push(party);
          running.add(party);
        }
        await sleep(pause);
        for (const { party } of actions) running.delete(party);
        if (fails && mayFail) throw new Error('Rolled back');
        done.push(...actions);
        return actions;
      }
      const share = createSharing({
        together: (actions) => run(actions, true),
        alone: async (action) => (await run([action], false))[0],
      });

      const [actions, outcomes] = [[], []];
      for (const [number, [party, comesLater]] of coming.entries()) {
        if (comesLater) await setImmediate();
        actions.push({ party, number });
        outcomes.push(share(party, actions.at(-1)));
      }
      expect(await Promise.all(outcomes)).toEqual(actions);
      expect(overlaps).toEqual([]);
      const byParty = (list) => list.toSorted((a, b) => a.party.localeCompare(b.party));
      expect(byParty(done)).toEqual(byParty(actions));
    }),
    { numRuns: 30 },
  );
});

test('among more parties than fit, none goes twice before all have gone once', async () => {
  const order = [];
  async function together(actions) {
    order.push(...actions.map(({ round }) => round));
    return actions;
  }
  const share = createSharing({ together });
  const parties = Array.from({ length: 6 * MOST_TOGETHER }, (_, number) => `party ${number}`);
  await Promise.all(parties.flatMap((party) => [1, 2].map((round) => share(party, { round }))));
  expect(order).toEqual([1, 2].flatMap((round) => parties.map(() => round)));
});

test('a flood of repeated texts through two servers stores each once, where it belongs', async () => {
  const other = server.transactAt(server.clock);
  const phones = [newPhone(), newPhone(), newPhone()];
  const texts = fc
    .sample(fc.tuple(fc.constantFrom(...teams), fc.constantFrom(...phones)), 200)
    .map(([{ business }, from], number) => {
      const to = business.phoneNumber;
      return { id: `flood ${number}`, from, to, body: `From ${from} to ${to}` };
    });
  await Promise.all([
    ...texts.map((report) => receiveReport(transact, report)),
    ...texts.toReversed().map((report) => receiveReport(other, report)),
  ]);

  const stored = await server.sql(`
    select provider_id as id, contact_phone as "from", phone_number as "to", body
    from messages
    join conversations on conversations.id = conversation_id
    join businesses on businesses.id = messages.business_id
    where provider_id like 'flood %' order by substr(provider_id, 7)::int`);
  expect(stored).toEqual(texts);
  const miscounted = await server.sql(`
    select from event_counters counter
    where seq <> (select count(*) from events where business_id = counter.business_id)`);
  expect(miscounted).toEqual([]);
});
