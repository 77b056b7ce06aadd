import type { Consent } from '@sbm/contract';
import { sql } from 'kysely';
import type { Owned } from '../database/tables.ts';
import { Signal, type Tx } from '../database/tx.ts';

declare module '../database/tables.ts' {
  interface Tables {
    /** By phone number, so that an opt-out outlives the contact. No row means `allowed`. */
    consents: Owned & { phone: string; consent: Consent; decidedAt: string };
  }
}

export interface ConsentChange {
  phone: string;
  before: Consent;
  consent: Consent;
}

export const consentChanged = new Signal<ConsentChange>();

export async function readConsent(tx: Tx, phone: string): Promise<Consent> {
  const row = await tx.db
    .selectFrom('consents')
    .select('consent')
    .where('phone', '=', phone)
    .executeTakeFirst();
  return row?.consent ?? 'allowed';
}

/** Lines up the writes about one number, also while it has no row yet. */
export async function lockPhone(tx: Tx, phone: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${tx.business.id + phone}, 0))`.execute(
    tx.db,
  );
}

/** Moves a number's consent on, unless it was decided later than `at`: texts can arrive out of order. */
export async function decideConsent(
  tx: Tx,
  phone: string,
  at: string,
  decide: (before: Consent) => Consent,
): Promise<ConsentChange | undefined> {
  await lockPhone(tx, phone);
  const before = await readConsent(tx, phone);
  const decision = { consent: decide(before), decidedAt: at };
  const stored = await tx.db
    .insertInto('consents')
    .values({ phone, ...decision })
    .onConflict((conflict) =>
      conflict
        .columns(['businessId', 'phone'])
        .doUpdateSet(decision)
        .where('consents.decidedAt', '<=', at),
    )
    .returning('consent')
    .executeTakeFirst();
  if (!stored || stored.consent === before) return undefined;

  const change = { phone, before, consent: stored.consent };
  await tx.announce(consentChanged, change);
  return change;
}
