import { randomUUID } from 'node:crypto';
import { DAY, MINUTE, socketCloseCodes } from '@sbm/contract';
import {
  Client,
  createTeam,
  listen,
  mailedCode,
  newEmail,
  signIn,
  startTestServer,
} from '@sbm/test';
import { describe, expect, test } from 'vitest';
import { mailedCodeLogin } from './mailed-codes.ts';

const server = await startTestServer({ createLogin: mailedCodeLogin });
const { visitor } = server;
const FAILED = {
  status: 401,
  body: { code: 'sign_in_failed', message: 'Sign-in failed, try again.' },
};

async function askForCode(email = newEmail()) {
  await visitor.call('requestSignInCode', { email });
  return { email, code: await mailedCode(server.url, email) };
}

describe('mailed codes', () => {
  test('a code works however it and the address are typed, and only once', async () => {
    const { email, code } = await askForCode();
    const typed = {
      email: ` ${email.toUpperCase()} `,
      code: `${code.slice(0, 4)} ${code.slice(4)}`,
    };
    const answers = await Promise.all([1, 2, 3].map(() => visitor.attempt('signIn', typed)));

    expect(answers.map(({ status }) => status).sort()).toEqual([200, 401, 401]);
    const { token } = answers.find(({ status }) => status === 200).body;
    expect(await new Client(server.url, token).call('getAccount')).toMatchObject({
      email,
      member: null,
    });
  });

  test("a code fails for another's address, and after ten minutes", async () => {
    const { email, code } = await askForCode();
    expect(await visitor.attempt('signIn', { email: (await askForCode()).email, code })).toEqual(
      FAILED,
    );
    await server.moveClockBy(10 * MINUTE);
    expect(await visitor.attempt('signIn', { email, code })).toEqual(FAILED);
  });

  test('the first of two mails still works', async () => {
    const first = await askForCode();
    await askForCode(first.email);
    expect((await visitor.attempt('signIn', first)).status).toBe(200);
  });

  test('the caps on guesses and requests hold across servers', async () => {
    const doors = [visitor, new Client((await server.startAnother()).url)];
    const { email, code } = await askForCode();
    await Promise.all(
      [0, 1, 2, 3, 4].map((turn) => doors[turn % 2].attempt('signIn', { email, code: 'wrong' })),
    );
    expect(await visitor.attempt('signIn', { email, code })).toEqual(FAILED);

    const requests = await Promise.all(
      [0, 1, 2, 3, 4, 5].map((turn) => doors[turn % 2].attempt('requestSignInCode', { email })),
    );
    expect(requests.map(({ status }) => status).sort()).toEqual([200, 200, 200, 200, 429, 429]);
  });

  test('answers do not reveal who has an account', async () => {
    const { email } = (await createTeam(server)).owner.member;
    for (const name of ['requestSignInCode', 'signIn']) {
      expect(await visitor.attempt(name, { email, code: '1' })).toEqual(
        await visitor.attempt(name, { email: newEmail(), code: '1' }),
      );
    }
  });

  test('no code and no token is stored as it is', async () => {
    const team = await createTeam(server);
    const { email } = await team.owner.call('createInvite', { email: newEmail() });
    for (const secret of [
      (await askForCode()).code,
      await mailedCode(server.url, email),
      team.owner.token,
    ]) {
      expect(await server.tablesHolding(secret)).toEqual([]);
    }
    expect(await server.tablesHolding(email)).toContain('public.invites');
  });
});

test('signing out ends that session and its socket on any server, and no other', async () => {
  const { owner } = await createTeam(server);
  const tablet = await signIn(server, owner.member.email);
  const { closed } = await listen(new Client((await server.startAnother()).url, owner.token));

  await owner.call('signOut');
  expect(await closed).toBe(socketCloseCodes.signedOut);
  expect((await owner.attempt('getBusiness')).status).toBe(401);
  expect((await tablet.attempt('getBusiness')).status).toBe(200);
});

describe('a person belongs to one business', () => {
  const profile = {
    name: 'Mow Town',
    industry: 'lawn_care',
    timeZone: 'America/Denver',
    ownerName: 'Sam',
  };

  test.each([
    ['its id', { id: randomUUID() }, {}, [200, 200, 200]],
    ['a key', {}, { 'idempotency-key': 'first' }, [200, 200, 200]],
    ['neither', {}, {}, [200, 409, 409]],
  ])('creating three times at once with %s makes one', async (_what, id, headers, statuses) => {
    const sam = await signIn(server);
    const name = randomUUID();
    const answers = await Promise.all(
      [1, 2, 3].map(() => sam.attempt('createBusiness', { ...profile, ...id, name }, headers)),
    );

    expect(answers.map(({ status }) => status).sort()).toEqual(statuses);
    expect(await server.sql('select from businesses where name = $1', [name])).toHaveLength(1);
    expect(await sam.call('getAccount')).toMatchObject({
      member: { name: 'Sam', role: 'owner' },
      business: { phoneNumber: null, memberCount: 1, reviewDelayMinutes: 60 },
    });
  });

  test('an invite code signs in and joins, once', async () => {
    const team = await createTeam(server);
    const { email } = await team.owner.call('createInvite', { email: 'Ana.Ruiz+work@example.com' });
    const credentials = { email, code: (await mailedCode(server.url, email)).toLowerCase() };
    const ana = new Client(server.url, (await visitor.call('signIn', credentials)).token);

    expect(await ana.call('getAccount')).toMatchObject({
      member: { name: 'Ana Ruiz', role: 'member' },
      business: { id: team.business.id, memberCount: 2 },
    });
    expect(await visitor.attempt('signIn', credentials)).toEqual(FAILED);
  });

  test('someone who signs in while invites wait is asked, and joins only the one they accept', async () => {
    const [plumber, cleaner] = [
      await createTeam(server),
      await createTeam(server, { name: 'Sparkle' }),
    ];
    const email = newEmail();
    const wanted = await plumber.owner.call('createInvite', { email });
    const unwanted = await cleaner.owner.call('createInvite', { email });
    const luis = await signIn(server, email);
    expect(await luis.call('getAccount')).toMatchObject({
      member: null,
      invites: [
        { businessName: 'Hill Country Plumbing', invitedByName: 'Dana Whitfield' },
        { businessName: 'Sparkle' },
      ],
    });

    await luis.call('declineInvite', { inviteId: unwanted.id });
    expect((await cleaner.owner.call('listInvites')).items).toEqual([]);
    const member = await luis.call('acceptInvite', { inviteId: wanted.id, name: 'Luis O.' });
    expect(member).toMatchObject({ businessId: plumber.business.id, name: 'Luis O.' });
    expect(await luis.call('acceptInvite', { inviteId: wanted.id })).toEqual(member);
  });

  test("a member of one business cannot take another's invite, which keeps waiting", async () => {
    const [plumber, cleaner] = [await createTeam(server), await createTeam(server)];
    const { id, email } = await cleaner.owner.call('createInvite', {
      email: plumber.owner.member.email,
    });

    expect((await plumber.owner.attempt('acceptInvite', { inviteId: id })).body.code).toBe(
      'has_business',
    );
    expect(
      (await visitor.attempt('signIn', { email, code: await mailedCode(server.url, email) })).body
        .code,
    ).toBe('has_business');
    expect((await cleaner.owner.call('listInvites')).items).toHaveLength(1);
  });

  test('an invite expires after 7 days', async () => {
    const team = await createTeam(server);
    const { id, email } = await team.owner.call('createInvite', { email: newEmail() });
    const code = await mailedCode(server.url, email);
    const luis = await signIn(server, email);
    await server.moveClockBy(7 * DAY - 5 * MINUTE);
    expect((await luis.call('getAccount')).invites).toHaveLength(1);

    await server.moveClockBy(5 * MINUTE);
    expect((await luis.attempt('acceptInvite', { inviteId: id })).status).toBe(404);
    expect(await visitor.attempt('signIn', { email, code })).toEqual(FAILED);
  });
});
