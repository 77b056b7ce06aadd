import * as z from 'zod';
import * as field from '../core/fields.ts';
import { defineRoute, defineUpload, fileAnswer } from '../core/route.ts';
import { tag } from './tags.ts';

const MEGABYTES = 50;

export const importLimits = {
  /** Of the file, and of a workbook once it is unpacked. */
  megabytes: MEGABYTES,
  bytes: MEGABYTES * 1024 * 1024,
  rows: 100_000,
  columns: 1000,
  /** How many rows of each outcome an answer lists. Its counts cover them all. */
  listedRows: 200,
};

export const columnMeaningLabels = {
  ignore: 'Don’t import',
  name: 'Full name',
  firstName: 'First name',
  middleName: 'Middle name',
  lastName: 'Last name',
  company: 'Company',
  textPhone: 'Number to text',
  mobile: 'Mobile phone',
  phone: 'Phone',
  otherPhone: 'Other phone',
  fax: 'Fax (never texted)',
  phoneLabel: 'Kind of phone',
  extension: 'Extension',
  areaCode: 'Area code',
  callingCode: 'Country code',
  email: 'E-mail',
  otherEmail: 'Other e-mail',
  address: 'Full address',
  street: 'Street',
  street2: 'Apartment or suite',
  city: 'City',
  state: 'State',
  zip: 'ZIP code',
  country: 'Country',
  tags: 'Tags',
  notes: 'Notes',
  detail: 'Notes, with the column’s name',
  isCustomer: 'Is a customer',
  status: 'Status',
  archived: 'Archived',
  doNotService: 'Do not service',
  optedOut: 'Opted out of texts',
  textsAllowed: 'Notifications on',
};

export type ColumnMeaning = keyof typeof columnMeaningLabels;

export const columnMeaning = z.enum(Object.keys(columnMeaningLabels) as ColumnMeaning[]);

/** The encodings to offer. The route takes any other that the Encoding Standard names, too. */
export const importEncodings = [
  { value: 'utf-8', label: 'UTF-8' },
  { value: 'windows-1252', label: 'Western (Windows)' },
  { value: 'macintosh', label: 'Western (Mac)' },
  { value: 'utf-16le', label: 'Unicode (UTF-16)' },
  { value: 'windows-1250', label: 'Central European' },
  { value: 'windows-1251', label: 'Cyrillic' },
  { value: 'windows-1258', label: 'Vietnamese' },
  { value: 'gb18030', label: 'Chinese (simplified)' },
  { value: 'big5', label: 'Chinese (traditional)' },
  { value: 'shift_jis', label: 'Japanese' },
  { value: 'euc-kr', label: 'Korean' },
];

export function encodingLabel(encoding: string): string {
  return importEncodings.find(({ value }) => value === encoding)?.label ?? encoding;
}

/** The `columns` input for the user's choices by column index, like `0:name,3:ignore`. */
export function formatColumnChoices(choices: Record<number, ColumnMeaning>): string {
  return Object.entries(choices)
    .map(([index, meaning]) => `${index}:${meaning}`)
    .join(',');
}

export function parseColumnChoices(choices = ''): Map<number, ColumnMeaning> {
  const pairs = [...choices.matchAll(/(\d+):(\w+)/g)];
  return new Map(pairs.map(([, index, meaning]) => [Number(index), meaning as ColumnMeaning]));
}

const COLUMN_CHOICES = new RegExp(`^(\\d{1,4}:(${columnMeaning.options.join('|')})(,|$))*$`);

const importOptions = z.object({
  encoding: field.text('An encoding', 40).toLowerCase().optional().describe('UTF-8 if left out.'),
  preview: field.flag.optional().describe('Answers what would happen, and stores nothing.'),
  tag: tag.optional().describe('Added to everyone in the file.'),
  isCustomer: field.flag.optional().describe('Marks everyone in the file as a customer.'),
  columns: z
    .string()
    .regex(COLUMN_CHOICES, 'Give each column as its index and meaning, like 0:name,3:ignore.')
    .optional()
    .describe('Columns to understand otherwise, by index from 0, like `0:name,3:ignore`.'),
  sheet: z.string().max(200).optional().describe('If left out, the longest with phone numbers.'),
});

export const importOutcome = z.enum(['new', 'merged', 'unchanged', 'skipped']);

export type ImportOutcome = z.output<typeof importOutcome>;

const skipCause = z.enum(['no_phone', 'fax_only', 'invalid_phone']);

export type SkipCause = z.output<typeof skipCause>;

const importedRow = z.object({
  row: z.int().describe('As a spreadsheet counts it, or the position of the card.'),
  outcome: importOutcome,
  name: z.string(),
  phone: z.string().nullable(),
  cause: z.enum([...skipCause.options, 'same_phone', 'same_customer', 'already_saved']).nullable(),
  intoRow: z.int().optional().describe('The earlier row that this one joins.'),
  reason: z.string().describe('Fit to show. Empty for a new contact with nothing to remark.'),
});

export type ImportedRow = z.output<typeof importedRow>;

const importReport = z.object({
  format: z.enum(['csv', 'xlsx', 'vcard']),
  sheets: z.array(z.string()).describe("A workbook's sheets with phone numbers. One is read."),
  sheet: z.string().nullable(),
  columns: z
    .array(
      z.object({
        index: z.int(),
        header: z.string().describe('Empty if the file gives none.'),
        meaning: columnMeaning,
        samples: z.array(z.string()).describe('Empty only if the whole column is.'),
      }),
    )
    .describe('A vCard file has none.'),
  counts: z.object({
    new: z.int(),
    merged: z.int().describe('Rows that join an earlier row, or add to a saved contact.'),
    unchanged: z.int(),
    skipped: z.int(),
    optedOut: z.int().describe('People in the file who are opted out afterwards.'),
  }),
  rows: z.array(importedRow).describe('The first rows of each outcome, in the order of the file.'),
});

export type ImportReport = z.output<typeof importReport>;

export const importRoutes = {
  importContacts: defineUpload({
    summary: 'Import a CSV, Excel or vCard file. It only adds, so a second time it changes nothing',
    path: '/api/contact-imports',
    access: 'member',
    upload: { maxBytes: importLimits.bytes },
    input: importOptions,
    output: importReport,
  }),
  exportContacts: defineRoute({
    summary: 'Download every contact as a CSV file that can be imported again',
    method: 'GET',
    path: '/api/contact-export',
    access: 'owner',
    input: z.object({}),
    output: fileAnswer,
  }),
};
