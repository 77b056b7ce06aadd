// What an import does to each person. A preview ends here.
import { sql } from 'kysely';
import type { Tx } from '../../database/tx.ts';
import { blankContact, type ContactFields } from '../table.ts';
import type { OptOut } from './marks.ts';
import { mergePerson, type ForAll, type Merged } from './merge.ts';
import { newOptOuts, readConsents } from './opt-outs.ts';
import type { Listed } from './roster.ts';

type Saved = ContactFields & { id: string };

export interface Plan extends Merged {
  row: number;
  phone: string;
  saved: Saved | undefined;
  /** The fields in which a saved contact gains something. */
  gains: (keyof typeof blankContact)[];
  optOuts: OptOut[];
  wasOptedOut: boolean;
}

export type PlanOptions = ForAll & { preview?: boolean };

const FIELDS = Object.keys(blankContact) as Plan['gains'];

// One look-up per number. Given a list, the planner, which has yet to hear of the rows that this
// import has added, would read them all again for each batch.
async function findSaved(tx: Tx, phones: string[], lock: boolean): Promise<Map<string, Saved>> {
  const { rows } = await sql<Saved>`
    select saved.* from unnest(${phones}::text[]) wanted, lateral (
      select id, phone, ${sql.join(FIELDS.map((field) => sql.ref(field)))} from contacts
      where phone = wanted limit 1 ${lock ? sql`for no key update` : sql``}) saved
  `.execute(tx.db);
  return new Map(rows.map((row) => [row.phone, row]));
}

export async function planFor(tx: Tx, people: Listed[], options: PlanOptions): Promise<Plan[]> {
  const phones = people.map(({ person }) => person.phone);
  const savedByPhone = await findSaved(tx, phones, !options.preview);
  const consents = await readConsents(tx, phones);

  return people.map(({ row, person }) => {
    const { phone } = person;
    const [saved, known] = [savedByPhone.get(phone), consents.get(phone)];
    const { fields, isCut } = mergePerson(saved ?? { phone, ...blankContact }, person, options);
    const gains = FIELDS.filter((name) => saved && String(fields[name]) !== String(saved[name]));
    const optOuts = newOptOuts(person, known);
    const wasOptedOut = (known?.consent ?? 'allowed') !== 'allowed';
    return { row, phone, saved, fields, isCut, gains, optOuts, wasOptedOut };
  });
}

export function changesAnything({ saved, gains, optOuts }: Plan): boolean {
  return !saved || gains.length > 0 || optOuts.length > 0;
}
