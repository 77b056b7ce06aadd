import { whyNotTextable, type Consent } from '@sbm/contract';
import { sql, type Generated } from 'kysely';
import { isOneOf } from '../database/entity-table.ts';
import { prepared } from '../database/prepared.ts';
import type { Owned } from '../database/tables.ts';
import { takeTurn } from '../database/turns.ts';
import { Signal, type Tx } from '../database/tx.ts';
import { skipWaitingTexts } from './waiting-texts.ts';

/** When each last happened. The consent derives from these, so their order of arrival is no matter. */
interface ConsentTimes {
  stoppedAt: string | null;
  startedAt: string | null;
  /** Recorded only while they are stopped. */
  wroteAt: string | null;
  staffAt: string | null;
  blockedAt: string | null;
}

declare module '../database/tables.ts' {
  interface Tables {
    /** By phone number, so that an opt-out outlives the contact. No row means `allowed`. */
    consents: Owned & ConsentTimes & { phone: string; consent: Generated<Consent> };
  }
}

export interface ConsentChange {
  phones: string[];
  consent: Consent;
}

export const consentChanged = new Signal<ConsentChange>();

const findConsent = prepared<{ phone: string }, { consent: Consent }>((db, param) =>
  db.selectFrom('consents').select('consent').where('phone', '=', param('phone')),
);

export async function readConsent(tx: Tx, phone: string): Promise<Consent> {
  const [row] = await findConsent(tx, { phone });
  return row?.consent ?? 'allowed';
}

/** Lines up the writes about one number, also while it has no row yet. */
export function lockPhone(tx: Tx, phone: string): Promise<void> {
  return takeTurn(tx, phone);
}

async function announceChange(tx: Tx, change: ConsentChange): Promise<void> {
  await skipWaitingTexts(tx, isOneOf('phone', change.phones), ({ phone, purpose }) =>
    whyNotTextable(phone, change.consent, purpose),
  );
  await tx.announce(consentChanged, change);
}

/** Records that something happened to these numbers at a time or, with null, that staff undid it. */
export async function recordConsent(
  tx: Tx,
  phones: string[],
  happening: keyof ConsentTimes,
  at: string | null,
): Promise<ConsentChange[]> {
  const time = sql.ref(happening);
  const { rows: changes } = await sql<ConsentChange>`
    with recorded as (
      insert into consents (phone, ${time}) select distinct unnest(${phones}::text[]), ${at}::timestamptz
      on conflict (business_id, phone) do update
      set ${time} = ${at && sql`greatest(consents.${time}, excluded.${time})`}
      returning phone, consent)
    select recorded.consent, array_agg(phone) as phones
    from recorded left join consents before using (phone)
    where recorded.consent <> coalesce(before.consent, 'allowed')
    group by recorded.consent
  `.execute(tx.db);
  for (const change of changes) await announceChange(tx, change);
  return changes;
}

/** For one number. Answers with its new consent, if that changed. */
export async function decideConsent(
  tx: Tx,
  phone: string,
  happening: keyof ConsentTimes,
  at: string | null,
): Promise<Consent | undefined> {
  await lockPhone(tx, phone);
  const [change] = await recordConsent(tx, [phone], happening, at);
  return change?.consent;
}

export async function forgetUnlessOptedOut(tx: Tx, phones: string[]): Promise<void> {
  await tx.db
    .deleteFrom('consents')
    .where(isOneOf('phone', phones))
    .where('consent', '=', 'allowed')
    .execute();
}
