import * as z from 'zod';
import { defineKind, namedFields, type EntityOf } from '../core/entity.ts';
import * as field from '../core/fields.ts';
import { formatPhone } from '../core/phone.ts';
import { foldText } from '../core/text.ts';
import { consent } from '../texting/consent.ts';
import { tagList } from './tags.ts';

export const contactKind = defineKind('contact', {
  businessId: z.guid(),
  name: z.string().describe('Empty until someone names the number.'),
  phone: z.string().describe('E.164, or the short code or brand name that a text came from.'),
  email: z.string().nullable(),
  address: z.string().nullable(),
  tags: z.array(z.string()),
  notes: z.string(),
  optedOut: z.boolean(),
  consent,
  isCustomer: z.boolean(),
  sortName: z.string(),
  createdAt: z.iso.datetime(),
});

export type Contact = EntityOf<typeof contactKind>;

export const contactLimits = { name: 200, address: 500, notes: 10_000 };

export const contactDetails = z.object({
  name: field.text('A name', contactLimits.name),
  phone: field.phone,
  email: field.blankable(field.email),
  address: field.blankable(field.text('An address', contactLimits.address)),
  tags: tagList,
  notes: field.text('Notes', contactLimits.notes),
  optedOut: z.boolean(),
  isCustomer: z.boolean(),
});

export type ContactDetails = z.output<typeof contactDetails>;

export function nameOrNumber(name: string, phone: string): string {
  return name || formatPhone(phone);
}

/** Names in alphabetical order, then the numbers that have none. */
export function contactSortName(name: string, phone: string): string {
  const folded = foldText(name);
  return folded ? `a ${[...folded].slice(0, 60).join('')}` : `b ${phone}`;
}

export function contactPath(contactId: string): string {
  return `/contacts/${contactId}`;
}

/** The input that changes only what differs, and says what the member saw there. */
export function contactEdit(
  contact: Contact,
  wanted: Partial<ContactDetails>,
): Partial<ContactDetails> & { contactId: string; seen: Partial<Contact> } {
  const changed = (Object.keys(namedFields(wanted)) as (keyof ContactDetails)[]).filter(
    (name) => JSON.stringify(wanted[name]) !== JSON.stringify(contact[name]),
  );
  const changedOf = (source: Partial<ContactDetails>): Partial<ContactDetails> =>
    Object.fromEntries(changed.map((name) => [name, source[name]]));
  return { ...changedOf(wanted), contactId: contact.id, seen: changedOf(contact) };
}
