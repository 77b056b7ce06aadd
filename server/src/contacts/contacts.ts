import {
  contactKind,
  nameOrNumber,
  namedFields,
  type CheckedInput,
  type Contact,
} from '@sbm/contract';
import { current, Refusal } from '../core/refusal.ts';
import { Signal, type Tx } from '../database/tx.ts';
import type { Actor } from '../http/handler.ts';
import { lockPhone, readConsent, type ConsentChange } from '../texting/consent.ts';
import { blankContact, contactRow, contacts, type ContactFields } from './table.ts';

/** Announced when a contact's name, number or consent may have changed. */
export const contactChanged = new Signal<Contact>();

async function lockByPhone(tx: Tx, phone: string): Promise<Contact | undefined> {
  await lockPhone(tx, phone);
  return contacts.select(tx).where('phone', '=', phone).forNoKeyUpdate().executeTakeFirst();
}

async function insertContact(tx: Tx, fields: ContactFields, id?: string): Promise<Contact> {
  const consent = await readConsent(tx, fields.phone);
  return contacts.insert(tx, { id, ...contactRow(fields), consent, createdAt: tx.now });
}

export async function ensureContact(
  tx: Tx,
  phone: string,
): Promise<{ contact: Contact; isNew: boolean }> {
  const known = await lockByPhone(tx, phone);
  return { contact: known ?? (await insertContact(tx, { ...blankContact, phone })), isNew: !known };
}

export async function createContact(
  tx: Tx,
  _actor: Actor,
  { id, ...typed }: CheckedInput<'createContact'>,
): Promise<Contact> {
  const holder = await lockByPhone(tx, typed.phone);
  if (holder) {
    const message = `This number is already saved as ${nameOrNumber(holder.name, holder.phone)}.`;
    throw new Refusal(409, 'number_in_use', message, {
      field: 'phone',
      ...current(contactKind, holder),
    });
  }
  return insertContact(tx, { ...blankContact, ...namedFields(typed) }, id);
}

export async function showConsentOnContact(
  tx: Tx,
  { phone, consent }: ConsentChange,
): Promise<void> {
  for (const contact of await contacts.updateWhere(tx, (eb) => eb('phone', '=', phone), {
    consent,
  })) {
    await tx.announce(contactChanged, contact);
  }
}
