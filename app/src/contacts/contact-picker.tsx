import { formatPhone, normalizePhone, type Contact } from '@sbm/contract';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues, type Path } from 'react-hook-form';
import { useEntity, useList } from '@/sync';
import {
  Column,
  Divider,
  EmptyState,
  List,
  PickerButton,
  Row,
  SearchField,
  Sheet,
  space,
  useIsDesk,
  type Form,
} from '@/ui';
import { ContactRow } from './contact-row';
import { NewContactSheet } from './contact-sheets';

interface ContactPickerSheetProps {
  title?: string;
  onPick: (contact: Contact) => void;
  onClose: () => void;
}

/** Finds a contact, or adds one. Render it only while it is open; picking closes it. */
function ContactPickerSheet({
  title = 'Choose a contact',
  onPick,
  onClose,
}: ContactPickerSheetProps): ReactNode {
  const isDesk = useIsDesk();
  const [typed, setTyped] = useState('');
  const [adding, setAdding] = useState(false);
  const number = normalizePhone(typed);
  const q = number ?? typed.trim();
  const contacts = useList('listContacts', { q });
  const holder = contacts.items.find(({ phone }) => phone === number);

  function pick(contact: Contact): void {
    onClose();
    onPick(contact);
  }

  function pickOnlyMatch(): void {
    // Part of a number never picks a contact: it may be another person's number, cut short.
    const isSure = /\p{L}/u.test(q) && contacts.status === 'ready' && contacts.items.length === 1;
    const match = isSure && isDesk ? contacts.items[0] : holder;
    if (match) pick(match);
    else if (number) setAdding(true);
  }

  return (
    <Sheet title={title} content="list" onClose={onClose}>
      <Column style={{ paddingHorizontal: space.lg, paddingBottom: space.xs }}>
        <SearchField
          label="Name, number or address"
          autoFocus
          blurOnSubmit={!isDesk}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={pickOnlyMatch}
        />
      </Column>
      {!holder && (
        <Row
          icon={UserPlus}
          title={number ? `Add ${formatPhone(number)}` : 'New contact'}
          onPress={() => setAdding(true)}
        />
      )}
      <Divider />
      <List
        key={q}
        label="Contacts"
        list={contacts}
        onOpen={pick}
        renderItem={(contact) => <ContactRow contact={contact} />}
        empty={
          <EmptyState
            title={q ? 'Nobody matches' : 'No contacts yet'}
            message="Add them as a new contact."
          />
        }
      />
      {adding && <NewContactSheet searched={q} onAdded={pick} onClose={() => setAdding(false)} />}
    </Sheet>
  );
}

interface ContactPickerProps {
  label?: string;
  /** The contact's id. */
  value: string | null | undefined;
  onChange: (contact: Contact) => void;
  error?: string;
  disabled?: boolean;
}

function ContactPicker({
  label = 'Customer',
  value,
  onChange,
  ...field
}: ContactPickerProps): ReactNode {
  const [open, setOpen] = useState(false);
  const contact = useEntity('getContact', value ? { contactId: value } : null).entity;
  const chosen = contact && [contact.name, formatPhone(contact.phone)].filter(Boolean).join(' · ');
  return (
    <PickerButton {...field} label={label} chosen={chosen} onPress={() => setOpen(true)}>
      {open && (
        <ContactPickerSheet title={label} onPick={onChange} onClose={() => setOpen(false)} />
      )}
    </PickerButton>
  );
}

interface FormContactProps<Typed extends FieldValues, Checked> extends Pick<
  ContactPickerProps,
  'label' | 'disabled'
> {
  form: Form<Typed, Checked>;
  /** The field that holds the contact's id. */
  name: Path<Typed>;
  /** For filling other fields, such as the address. */
  onPick?: (contact: Contact) => void;
}

export function FormContact<Typed extends FieldValues, Checked>({
  form,
  name,
  onPick,
  ...props
}: FormContactProps<Typed, Checked>): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <ContactPicker
      {...props}
      value={field.value}
      error={fieldState.error && (field.value ? fieldState.error.message : 'Choose a contact.')}
      onChange={(contact) => {
        field.onChange(contact.id);
        onPick?.(contact);
      }}
    />
  );
}
