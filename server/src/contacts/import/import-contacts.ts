import {
  parseColumnChoices,
  RELOAD_EVENT,
  type ImportReport,
  type importRoutes,
} from '@sbm/contract';
import { sql, type RawBuilder } from 'kysely';
import { changeBusiness } from '../../business/businesses.ts';
import { takeTurn } from '../../database/turns.ts';
import type { Transact, Tx } from '../../database/tx.ts';
import type { Handlers } from '../../http/handler.ts';
import { contactsChanged } from '../contacts.ts';
import { exportContacts } from '../export.ts';
import { contactRow } from '../table.ts';
import { twoBatchesAtATime } from './batches.ts';
import { recordOptOuts } from './opt-outs.ts';
import { changesAnything, planFor, type Plan, type PlanOptions } from './plan.ts';
import { readContactFile, type ContactFile } from './read-file.ts';
import { finishReport, reportPlan, startReport } from './report.ts';
import type { Listed } from './roster.ts';

const COLUMNS = sql`name, email, address, tags, notes, is_customer, sort_name, search_text, tag_keys`;
const LEAVE_IT = sql`do nothing`;
const UPDATE_IT = sql`do update set version = contacts.version + 1,
  (${COLUMNS}) = (select ${COLUMNS} from (select excluded.*) merged)`;

/** One statement and no events, unlike the entity table. Answers with the numbers that it wrote. */
async function write(tx: Tx, plans: Plan[], ifSaved: RawBuilder<unknown>): Promise<Set<string>> {
  if (plans.length === 0) return new Set();
  const { rows } = await sql<{ phone: string }>`
    insert into contacts (phone, ${COLUMNS}, consent, created_at)
    select given.*, coalesce((select consent from consents where phone = given.phone), 'allowed'), ${tx.now}
    from jsonb_to_recordset(${JSON.stringify(plans.map(({ fields }) => contactRow(fields)))}) as given (
      phone text, name text, email text, address text, tags text[], notes text,
      "isCustomer" boolean, "sortName" text, "searchText" text, "tagKeys" text[])
    on conflict (business_id, phone) ${ifSaved}
    returning phone
  `.execute(tx.db);
  return new Set(rows.map(({ phone }) => phone));
}

async function importBatch(tx: Tx, people: Listed[], options: PlanOptions): Promise<Plan[]> {
  const plans = await planFor(tx, people, options);
  if (options.preview) return plans;

  const unsaved = plans.filter(({ saved }) => !saved);
  const gaining = plans.filter(({ gains }) => gains.length > 0);
  const named = gaining.flatMap(({ saved, gains }) =>
    saved && gains.includes('name') ? saved.id : [],
  );
  await recordOptOuts(tx, plans);
  const added = await write(tx, unsaved, LEAVE_IT);
  await write(tx, gaining, UPDATE_IT);
  if (named.length > 0) await tx.announce(contactsChanged, named);

  // A text from one of these numbers made its contact meanwhile, so they are merged instead.
  const late = new Set(unsaved.map(({ phone }) => phone).filter((phone) => !added.has(phone)));
  if (late.size === 0) return plans;
  const again = people.filter(({ person }) => late.has(person.phone));
  return [
    ...plans.filter(({ phone }) => !late.has(phone)),
    ...(await importBatch(tx, again, options)),
  ];
}

async function importFile(tx: Tx, file: ContactFile, options: PlanOptions): Promise<ImportReport> {
  if (!options.preview) await takeTurn(tx, 'import');
  const report = startReport(file);
  const changed = new Set<string>();
  const everyone = file.roster.people.values();
  for await (const plans of twoBatchesAtATime(everyone, (some) => importBatch(tx, some, options))) {
    for (const plan of plans) {
      reportPlan(report, plan);
      if (changesAnything(plan)) changed.add(plan.phone);
    }
  }
  if (changed.size > 0 && !options.preview) tx.emit(RELOAD_EVENT, {});
  return finishReport(report, file, changed);
}

async function noteFirstImport(tx: Tx): Promise<void> {
  if (!tx.business.hasImported) await changeBusiness(tx, { hasImported: true });
}

export function importHandlers(transact: Transact): Handlers<typeof importRoutes> {
  return {
    importContacts: {
      // It needs no key, since a repeat changes nothing, and so its answer, full of names, is not kept.
      async outsideTransaction({ member }, { file, encoding, columns, sheet, ...options }) {
        const read = await readContactFile(file.bytes, {
          encoding: encoding || 'utf-8',
          columns: parseColumnChoices(columns),
          sheet,
        });
        const scope = { businessId: member.businessId };
        const report = await transact(scope, (tx) => importFile(tx, read, options));
        // Apart, since the business is never locked after its contacts.
        if (!options.preview && report.counts.new + report.counts.merged > 0)
          await transact(scope, noteFirstImport);
        return report;
      },
    },
    exportContacts,
  };
}
