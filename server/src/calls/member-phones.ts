import { randomUUID } from 'node:crypto';
import {
  addTime,
  DAY,
  MAX_RINGING,
  MINUTE,
  whyNotTextable,
  type CheckedInput,
  type Member,
} from '@sbm/contract';
import { sql, type Generated, type NotNull } from 'kysely';
import { invalid, Refusal } from '../core/refusal.ts';
import { hashCode, randomCode } from '../core/secrets.ts';
import type { Owned } from '../database/tables.ts';
import type { Tx } from '../database/tx.ts';
import type { Actor } from '../http/handler.ts';
import { members } from '../team/members.ts';
import { readConsent } from '../texting/consent.ts';
import { queueTexts } from '../texting/texts.ts';
import { isAbout } from '../texting/waiting-texts.ts';

declare module '../database/tables.ts' {
  interface Tables {
    /** Apart from `members`, so that no event or list can carry a personal number. */
    memberPhones: Owned & {
      memberId: string;
      phone: string | null;
      unprovenPhone: string | null;
      codeHash: string | null;
      guesses: Generated<number>;
      /** Newest first. */
      codesSentAt: string[];
    };
  }
}

const CODE_TOPIC = 'phone-code';
const CODE_LIFE = 10 * MINUTE;
const CODES_PER_DAY = 5;
const MAX_GUESSES = 5;

export async function readMemberPhone(tx: Tx, memberId: string): Promise<string | null> {
  const mine = tx.db.selectFrom('memberPhones').select('phone').where('memberId', '=', memberId);
  return (await mine.executeTakeFirst())?.phone ?? null;
}

/** With more than a carrier rings at once, each call picks among them at random. */
export function phonesToRing(tx: Tx): Promise<{ memberId: string; phone: string }[]> {
  return tx.db
    .selectFrom('memberPhones')
    .innerJoin('members', 'members.id', 'memberId')
    .select(['memberId', 'phone'])
    .where('ringMe', '=', true)
    .where('phone', 'is not', null)
    .orderBy(sql`random()`)
    .limit(MAX_RINGING)
    .$narrowType<{ phone: NotNull }>()
    .execute();
}

export async function forgetPhoneCodes(tx: Tx, member: { id: string }): Promise<void> {
  await tx.db
    .deleteFrom('texts')
    .where(isAbout([member.id], CODE_TOPIC))
    .execute();
}

export async function requestPhoneCode(
  tx: Tx,
  actor: Actor,
  { phone }: CheckedInput<'requestPhoneCode'>,
): Promise<void> {
  if (phone === tx.business.phoneNumber) {
    throw invalid('This is the business number. Enter the number of your own phone.', 'phone');
  }
  if (whyNotTextable(phone, await readConsent(tx, phone), 'personal')) {
    throw invalid(
      'This number opted out. Text START from it to the business number first.',
      'phone',
    );
  }

  const code = randomCode('0123456789', 6);
  const attempt = { unprovenPhone: phone, codeHash: hashCode(actor.id, code), guesses: 0 };
  const { isTooOften } = await tx.db
    .insertInto('memberPhones')
    .values({ memberId: actor.id, ...attempt, codesSentAt: [tx.now] })
    .onConflict((conflict) =>
      conflict.columns(['businessId', 'memberId']).doUpdateSet({
        ...attempt,
        codesSentAt: sql`excluded.codes_sent_at || member_phones.codes_sent_at[:${CODES_PER_DAY}]`,
      }),
    )
    .returning(
      sql<boolean>`codes_sent_at[${CODES_PER_DAY + 1}] > ${addTime(tx.now, -DAY)}`.as('isTooOften'),
    )
    .executeTakeFirstOrThrow();
  if (isTooOften)
    throw new Refusal(
      429,
      'too_many_codes',
      'You have asked for too many codes. Try again tomorrow.',
    );

  await forgetPhoneCodes(tx, actor);
  const body = `${code} is your code to take calls for ${tx.business.name} on this phone.`;
  await queueTexts(tx, [{ id: randomUUID(), phone, body }], {
    purpose: 'personal',
    about: { topic: CODE_TOPIC, subjectId: actor.id },
    expiresAt: addTime(tx.now, CODE_LIFE),
  });
}

/** Run it in a transaction of its own, so that a wrong guess stays counted. Answers with the proven number. */
export async function guessPhoneCode(
  tx: Tx,
  memberId: string,
  code: string,
): Promise<string | null> {
  const attempt = await tx.db
    .updateTable('memberPhones')
    .set({ guesses: sql`guesses + 1` })
    .where('memberId', '=', memberId)
    .where('guesses', '<', MAX_GUESSES)
    .where(sql<boolean>`codes_sent_at[1] > ${addTime(tx.now, -CODE_LIFE)}`)
    .returning(['codeHash', 'unprovenPhone'])
    .executeTakeFirst();
  return attempt?.codeHash === hashCode(memberId, code) ? attempt.unprovenPhone : null;
}

export async function setMemberPhone(
  tx: Tx,
  member: { id: string },
  phone: string | null,
): Promise<Member> {
  await tx.db
    .insertInto('memberPhones')
    .values({ memberId: member.id, phone, codesSentAt: [] })
    .onConflict((conflict) =>
      conflict
        .columns(['businessId', 'memberId'])
        .doUpdateSet({ phone, unprovenPhone: null, codeHash: null }),
    )
    .execute();
  await forgetPhoneCodes(tx, member);
  return members.update(tx, member.id, { hasPhone: phone !== null });
}
