import {
  contactKind,
  nameOrNumber,
  namedFields,
  type CheckedInput,
  type Contact,
} from '@sbm/contract';
import { current, Refusal } from '../core/refusal.ts';
import { refuseIfStale } from '../core/stale.ts';
import { isOneOf } from '../database/entity-table.ts';
import { Signal, type Tx } from '../database/tx.ts';
import type { Actor } from '../http/handler.ts';
import {
  decideConsent,
  forgetUnlessOptedOut,
  lockPhone,
  readConsent,
  type ConsentChange,
} from '../texting/consent.ts';
import { withdrawTexts } from '../texting/waiting-texts.ts';
import { blankContact, contactRow, contacts, type ContactFields } from './table.ts';

/** Announced with the ids of contacts whose name, number or consent may have changed. */
export const contactsChanged = new Signal<string[]>();

/** Announced with a contact's id. The old number may have been a stranger's all along. */
export const numberChanged = new Signal<string>();

/** Announced when a member opts someone out, or lifts that. */
export const staffChangedConsent = new Signal<{ actor: Actor; contact: Contact }>();

function lockByPhone(tx: Tx, phone: string): Promise<Contact | undefined> {
  return contacts.select(tx).where('phone', '=', phone).forNoKeyUpdate().executeTakeFirst();
}

/** An import that added this contact just now could not see a STOP that we have yet to commit. */
async function withTrueConsent(tx: Tx, contact: Contact): Promise<Contact> {
  const consent = await readConsent(tx, contact.phone);
  return consent === contact.consent ? contact : contacts.update(tx, contact.id, { consent });
}

/** Adds the contact, or answers with the one that has the number, locked. */
export async function ensureContact(
  tx: Tx,
  phone: string,
  details: Partial<ContactFields> & { id?: string } = {},
): Promise<{ contact: Contact; isNew: boolean }> {
  const [, consent] = await Promise.all([lockPhone(tx, phone), readConsent(tx, phone)]);
  const row = { id: details.id, ...contactRow({ ...blankContact, ...details, phone }), consent };
  // An import or a deletion may be at work on this number, and takes no turn for each of its own.
  for (let tries = 0; tries < 3; tries++) {
    const [added] = await contacts.insertNew(tx, [{ ...row, createdAt: tx.now }]);
    const contact = added ?? (await lockByPhone(tx, phone));
    if (contact?.consent === consent) return { contact, isNew: contact === added };
    if (contact) return { contact: await withTrueConsent(tx, contact), isNew: false };
  }
  throw new Refusal(409, 'duplicate', 'Another contact has this id.');
}

function numberInUse(holder: Contact): Refusal {
  const message = `This number is already saved as ${nameOrNumber(holder.name, holder.phone)}.`;
  return new Refusal(409, 'number_in_use', message, {
    field: 'phone',
    ...current(contactKind, holder),
  });
}

async function setOptedOut(
  tx: Tx,
  actor: Actor,
  before: Contact,
  optedOut: boolean,
): Promise<Contact> {
  if (optedOut === before.optedOut) return before;
  await decideConsent(tx, before.phone, 'staffAt', optedOut ? tx.now : null);
  const contact = await contacts.get(tx, before.id);
  if (contact.optedOut !== optedOut) {
    const message =
      contact.consent === 'blocked'
        ? 'This number is blocked. Unblock it in its conversation first.'
        : 'They opted out by text, so only they can opt back in, by texting START.';
    throw new Refusal(409, 'opted_out', message, { field: 'optedOut' });
  }
  await tx.announce(staffChangedConsent, { actor, contact });
  return contact;
}

export async function createContact(
  tx: Tx,
  actor: Actor,
  { optedOut, ...details }: CheckedInput<'createContact'>,
): Promise<Contact> {
  const { contact, isNew } = await ensureContact(tx, details.phone, namedFields(details));
  if (!isNew) throw numberInUse(contact);
  return optedOut ? setOptedOut(tx, actor, contact, true) : contact;
}

/** Consent belongs to the number, and nothing that waits for the old one may still go there. */
async function moveToNumber(tx: Tx, from: string, to: string): Promise<Pick<Contact, 'consent'>> {
  const holder = await lockByPhone(tx, to);
  if (holder) throw numberInUse(holder);
  await forgetUnlessOptedOut(tx, [from]);
  return { consent: await readConsent(tx, to) };
}

export async function updateContact(
  tx: Tx,
  actor: Actor,
  { contactId, seen, ...typed }: CheckedInput<'updateContact'>,
): Promise<Contact> {
  if (typed.phone || typed.optedOut !== undefined) {
    await lockPhone(tx, typed.phone ?? (await contacts.get(tx, contactId)).phone);
  }
  const before = await contacts.lock(tx, contactId);
  refuseIfStale(contactKind, before, { seen, changes: typed });

  const row = contactRow({ ...before, ...namedFields(typed) });
  const moved = row.phone !== before.phone && (await moveToNumber(tx, before.phone, row.phone));
  const contact = await contacts.update(tx, contactId, { ...row, ...moved });
  await tx.announce(contactsChanged, [contactId]);
  // Only now is the conversation locked, so that no text to the old number can follow.
  if (moved) {
    await withdrawTexts(tx, isOneOf('phone', [before.phone]), 'Their number was changed.');
    await tx.announce(numberChanged, contactId);
  }
  // Staff opted out the person, so a new number must not start the texts again.
  const staysOut = contact.optedOut || before.consent === 'opted_out_by_staff';
  return setOptedOut(tx, actor, contact, typed.optedOut ?? staysOut);
}

export async function markAsCustomers(tx: Tx, contactIds: string[]): Promise<void> {
  if (contactIds.length === 0) return;
  await contacts.updateWhere(
    tx,
    (eb) => eb('isCustomer', '=', false).and(isOneOf('id', contactIds)()),
    { isCustomer: true },
  );
}

export async function showConsentOnContacts(tx: Tx, change: ConsentChange): Promise<void> {
  const { phones, consent } = change;
  const changed = await contacts.updateWhere(tx, isOneOf('phone', phones), { consent });
  await tx.announce(
    contactsChanged,
    changed.map(({ id }) => id),
  );
}
