import { contactEdit, normalizePhone, type Contact } from '@sbm/contract';
import { useState, type ReactNode } from 'react';
import { NeedsConnection } from '@/business/needs-connection';
import { SyncError, useConnection, useSync } from '@/sync';
import { useConfirm } from '@/ui';
import { ContactForm, type ContactValues } from './contact-form';

function holderOfNumber(error: unknown): Contact | undefined {
  const isInUse = error instanceof SyncError && error.code === 'number_in_use';
  return isInUse ? (error.current?.entity as Contact | undefined) : undefined;
}

/** What was typed, and what the saved contact has besides. */
function addedTo(saved: Contact, typed: ContactValues): ContactValues {
  return {
    name: typed.name,
    email: typed.email ?? saved.email,
    address: typed.address ?? saved.address,
    tags: [...saved.tags, ...typed.tags],
    notes: [saved.notes, typed.notes].filter(Boolean).join('\n'),
    isCustomer: saved.isCustomer || typed.isCustomer,
    optedOut: saved.optedOut || typed.optedOut,
  };
}

function startFrom(searched: string): Partial<Contact> {
  if (/^[^\d@]+$/.test(searched)) return { name: searched };
  return { phone: normalizePhone(searched) ?? '' };
}

interface NewContactSheetProps {
  /** What was searched for in vain. A name or a whole number starts the form. */
  searched?: string;
  /** With the new contact, or with the one that already had the number. */
  onAdded: (contact: Contact) => void;
  onClose: () => void;
}

export function NewContactSheet({
  searched = '',
  onAdded,
  onClose,
}: NewContactSheetProps): ReactNode {
  const sync = useSync();
  const confirm = useConfirm();

  async function add({ phone = '', ...details }: ContactValues): Promise<Contact> {
    try {
      return await sync.call('createContact', { ...details, phone });
    } catch (error) {
      const holder = holderOfNumber(error);
      if (!holder) throw error;
      // A number that has only texted so far is the very person who is being added.
      if (!holder.name) {
        return sync.call('updateContact', contactEdit(holder, addedTo(holder, details)));
      }
      const agreed = await confirm({
        title: `${holder.name} already has this number`,
        message: 'A number belongs to one contact, so what you entered has not been saved.',
        confirmLabel: 'Use that contact',
        cancelLabel: 'Keep editing',
      });
      if (!agreed) throw error;
      return holder;
    }
  }

  async function save(values: ContactValues): Promise<void> {
    const contact = await add(values);
    onClose();
    onAdded(contact);
  }

  return (
    <ContactForm title="New contact" contact={startFrom(searched)} onSave={save} onClose={onClose}>
      <NeedsConnection to="add a contact" />
    </ContactForm>
  );
}

const NUMBER_NEEDS_CONNECTION = {
  code: 'offline',
  field: 'phone',
  message: 'You need a connection to change a number.',
};

export function EditContactSheet(props: { contact: Contact; onClose: () => void }): ReactNode {
  const sync = useSync();
  const isOffline = useConnection() === 'offline';
  // As the form opened, so that what a colleague changes meanwhile is not changed back.
  const [contact] = useState(props.contact);

  async function save(values: ContactValues): Promise<void> {
    const edit = contactEdit(contact, values);
    // A new number never waits: were it refused later, the texts typed since would go to the old one.
    if (edit.phone && isOffline) throw new SyncError(NUMBER_NEEDS_CONNECTION);
    if (edit.phone) await sync.call('updateContact', edit);
    else if (Object.keys(edit.seen).length > 0) await sync.enqueue('updateContact', edit);
    props.onClose();
  }

  return (
    <ContactForm
      title="Edit contact"
      contact={contact}
      phoneHint="Texts that still wait for the old number will not be sent."
      onSave={save}
      onClose={props.onClose}
    />
  );
}
