import type { Consent } from '@sbm/contract';
import { sql } from 'kysely';
import type { Tx } from '../../database/tx.ts';
import { recordConsent } from '../../texting/consent.ts';
import { OPT_OUTS, type OptOut } from './marks.ts';
import type { Person } from './person.ts';

export type KnownConsent = Record<OptOut | 'startedAt', string | null> & { consent: Consent };

export async function readConsents(tx: Tx, phones: string[]): Promise<Map<string, KnownConsent>> {
  const { rows } = await sql<KnownConsent & { phone: string }>`
    select known.* from unnest(${phones}::text[]) wanted,
    lateral (select * from consents where phone = wanted limit 1) known
  `.execute(tx.db);
  return new Map(rows.map((row) => [row.phone, row]));
}

/** The opt-outs that the file has for a person, and we do not. */
export function newOptOuts({ marks }: Person, known: KnownConsent | undefined): OptOut[] {
  return OPT_OUTS.filter((optOut) => {
    if (!marks.some((mark) => mark.optOut === optOut)) return false;
    // What they texted to us is newer than any export of it.
    if (optOut === 'stoppedAt') return !known?.stoppedAt && !known?.startedAt;
    return !known?.[optOut] || known.consent === 'allowed';
  });
}

export async function recordOptOuts(
  tx: Tx,
  people: { phone: string; optOuts: OptOut[] }[],
): Promise<void> {
  for (const optOut of OPT_OUTS) {
    const phones = people.flatMap(({ phone, optOuts }) => (optOuts.includes(optOut) ? phone : []));
    if (phones.length > 0) await recordConsent(tx, phones, optOut, tx.now);
  }
}
