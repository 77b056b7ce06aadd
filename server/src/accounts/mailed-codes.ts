import { addTime, MINUTE, PRODUCT_NAME } from '@sbm/contract';
import { sql, type Generated } from 'kysely';
import type { Clock } from '../core/clock.ts';
import { Refusal } from '../core/refusal.ts';
import { hashCode, randomCode, sha256 } from '../core/secrets.ts';
import type { Db } from '../database/tables.ts';
import { hourly, type TaskHandler } from '../tasks/task.ts';
import type { Credentials, Identity, Login, LoginParts } from './login.ts';

declare module '../database/tables.ts' {
  interface Tables {
    signInCodes: { email: string; codeHash: string; guesses: Generated<number>; expiresAt: string };
  }
}

const CODE_LENGTH = 8;
const CODE_MINUTES = 10;
const MAX_GUESSES = 5;
const MAX_LIVE_CODES = 5;

function identify(email: string): Identity {
  return { sub: sha256(email).slice(0, 32), email };
}

async function storeCode(
  { ownerDb, clock }: LoginParts,
  email: string,
  codeHash: string,
): Promise<void> {
  const now = clock.now().toISOString();
  await ownerDb.transaction().execute(async (db) => {
    await sql`select pg_advisory_xact_lock(hashtextextended(${email}, 0))`.execute(db);
    const live = await db
      .selectFrom('signInCodes')
      .select('email')
      .where('email', '=', email)
      .where('expiresAt', '>', now)
      .execute();
    if (live.length >= MAX_LIVE_CODES) {
      const message = `Too many codes were sent to this address. Use one of them, or try again in ${CODE_MINUTES} minutes.`;
      throw new Refusal(429, 'too_many_codes', message);
    }
    await db
      .insertInto('signInCodes')
      .values({ email, codeHash, expiresAt: addTime(now, CODE_MINUTES * MINUTE) })
      .execute();
  });
}

async function mailCode(parts: LoginParts, email: string): Promise<void> {
  const code = randomCode('0123456789', CODE_LENGTH);
  const codeHash = hashCode(email, code);
  await storeCode(parts, email, codeHash);

  const text = [
    `Here is your code for ${PRODUCT_NAME}:`,
    code,
    `It works once, for ${CODE_MINUTES} minutes. If you did not ask for it, you can ignore this e-mail.`,
  ].join('\n\n');
  try {
    await parts.mailer.send({ to: email, subject: 'Your sign-in code', text });
  } catch (cause) {
    // A code that never left does not count against the address.
    await parts.ownerDb
      .deleteFrom('signInCodes')
      .where('email', '=', email)
      .where('codeHash', '=', codeHash)
      .execute();
    throw new Refusal(
      503,
      'mail_unavailable',
      'The e-mail could not be sent. Try again in a moment.',
      { cause },
    );
  }
}

async function redeemCode(
  { ownerDb, clock }: LoginParts,
  { email, code }: Credentials,
): Promise<boolean> {
  const guess = hashCode(email, code);
  const live = await ownerDb
    .updateTable('signInCodes')
    .set((eb) => ({ guesses: eb('guesses', '+', 1) }))
    .where('email', '=', email)
    .where('expiresAt', '>', clock.now().toISOString())
    .where('guesses', '<', MAX_GUESSES)
    .returning('codeHash')
    .execute();
  if (!live.some(({ codeHash }) => codeHash === guess)) return false;

  // Of two requests with the right code, only the one that deletes it gets in.
  const used = await ownerDb
    .deleteFrom('signInCodes')
    .where('email', '=', email)
    .returning('codeHash')
    .execute();
  return used.some(({ codeHash }) => codeHash === guess);
}

export function mailedCodeLogin(parts: LoginParts): Login {
  return {
    begin: (email) => mailCode(parts, email),
    verify: async (credentials) =>
      (await redeemCode(parts, credentials)) ? identify(credentials.email) : undefined,
    identify,
  };
}

export function pruneCodes(ownerDb: Db, clock: Clock): TaskHandler {
  return hourly('prune-codes', async () => {
    await ownerDb
      .deleteFrom('signInCodes')
      .where('expiresAt', '<', clock.now().toISOString())
      .execute();
  });
}
