// Tells who is new, merged, unchanged or skipped, and why.
import { importLimits, shorten, type ImportedRow, type ImportReport } from '@sbm/contract';
import { changesAnything, type Plan } from './plan.ts';
import type { ContactFile } from './read-file.ts';

const SAMPLES = 3;
const SAMPLE_LENGTH = 80;

const GAINS: Record<Plan['gains'][number], string> = {
  name: 'a name',
  email: 'an e-mail address',
  address: 'an address',
  tags: 'tags',
  notes: 'notes',
  isCustomer: 'the customer mark',
};

const inWords = new Intl.ListFormat('en-US');

function explain({ saved, fields, gains, optOuts, wasOptedOut, isCut }: Plan): string {
  const sentences = [
    saved && (saved.name ? `Already saved as ${fields.name}.` : 'This number is already saved.'),
    gains.length > 0 && `The file adds ${inWords.format(gains.map((gain) => GAINS[gain]))}.`,
    wasOptedOut && 'Stays opted out of texts.',
    !wasOptedOut && optOuts.length > 0 && 'Opted out of texts, as the file says.',
    isCut && 'The file holds more than fits in a contact, so the rest is left out.',
  ];
  return sentences.filter(Boolean).join(' ');
}

function addRow(report: ImportReport, row: ImportedRow): void {
  report.counts[row.outcome]++;
  if (report.counts[row.outcome] <= importLimits.listedRows)
    report.rows.push({ ...row, name: shorten(row.name, SAMPLE_LENGTH) });
}

export function startReport({ format, sheets = [], sheet, columns }: ContactFile): ImportReport {
  return {
    format,
    sheets,
    sheet: sheet ?? null,
    columns: columns.map(({ header, meaning, values }, index) => ({
      index,
      header: shorten(header, SAMPLE_LENGTH),
      meaning,
      samples: [...new Set(values)].slice(0, SAMPLES).map((value) => shorten(value, SAMPLE_LENGTH)),
    })),
    counts: { new: 0, merged: 0, unchanged: 0, skipped: 0, optedOut: 0 },
    rows: [],
  };
}

export function reportPlan(report: ImportReport, plan: Plan): void {
  const { row, phone, saved, fields } = plan;
  const outcome = !saved ? 'new' : changesAnything(plan) ? 'merged' : 'unchanged';
  const cause = saved ? 'already_saved' : null;
  addRow(report, { row, outcome, name: fields.name, phone, cause, reason: explain(plan) });
  if (plan.wasOptedOut || plan.optOuts.length > 0) report.counts.optedOut++;
}

/** Adds the rows that never reached the database. `changed` holds the numbers that the import changes. */
export function finishReport(
  report: ImportReport,
  { roster }: ContactFile,
  changed: Set<string>,
): ImportReport {
  for (const repeat of roster.repeats) {
    const same = repeat.cause === 'same_customer' ? 'customer' : 'number';
    const outcome = changed.has(repeat.phone) ? 'merged' : 'unchanged';
    addRow(report, {
      ...repeat,
      outcome,
      reason: `Same ${same} as ${placeOf(report, repeat.intoRow)}.`,
    });
  }
  for (const skipped of roster.skipped)
    addRow(report, { ...skipped, outcome: 'skipped', phone: null });
  report.rows.sort((a, b) => a.row - b.row);
  return report;
}

function placeOf({ format }: ImportReport, row: number): string {
  return `${format === 'vcard' ? 'card' : 'row'} ${row}`;
}
