import { formatPhone, type Consent, type FileAnswer } from '@sbm/contract';
import { DateTime } from 'luxon';
import { csvFile, type CsvRow } from '../core/csv.ts';
import type { Tx } from '../database/tx.ts';
import { inBatches } from './import/batches.ts';
import { BLOCKED, OWN_HEADERS, TEXTED_STOP } from './import/own-layout.ts';
import { FORMULA_GUARD } from './import/rows.ts';
import type { ContactFields } from './table.ts';

type Exported = ContactFields & { consent: Consent };

const OPTED_OUT: Record<Consent, string> = {
  allowed: 'No',
  opted_out_by_staff: 'Yes',
  stopped: TEXTED_STOP,
  stopped_then_wrote: TEXTED_STOP,
  blocked: BLOCKED,
};

function toCells(contact: Exported): CsvRow {
  const cells = [
    contact.name,
    formatPhone(contact.phone),
    contact.email,
    contact.address,
    contact.tags.join(', '),
    contact.notes,
    contact.isCustomer ? 'Yes' : 'No',
    OPTED_OUT[contact.consent],
  ];
  // An import takes one guarding apostrophe off, so text that starts with its own gets another.
  return cells.map((cell) => cell && cell.replace(FORMULA_GUARD, "''"));
}

async function* toRows(all: Exported[]): AsyncGenerator<CsvRow> {
  yield OWN_HEADERS;
  for await (const batch of inBatches(all)) yield* batch.map(toCells);
}

export async function exportContacts(tx: Tx): Promise<FileAnswer> {
  const all = await tx.db
    .selectFrom('contacts')
    .select(['name', 'phone', 'email', 'address', 'tags', 'notes', 'isCustomer', 'consent'])
    .orderBy('sortName')
    .orderBy('phone')
    .execute();
  const today = DateTime.fromISO(tx.now, { zone: tx.business.timeZone }).toISODate();
  return csvFile(`contacts-${today}.csv`, toRows(all));
}
