import { field, formatPhone, nameOrNumber, normalizePhone, type RouteInput } from '@sbm/contract';
import { useState, type ReactNode } from 'react';
import { useList, useSync } from '@/sync';
import {
  Avatar,
  Column,
  EmptyState,
  List,
  LoadingState,
  messageOf,
  Row,
  Sheet,
  space,
  TextField,
} from '@/ui';

interface Recipient {
  id: string;
  name: string;
  phone: string;
  to: RouteInput<'openConversation'>;
}

interface NewTextSheetProps {
  onOpened: (conversationId: string) => void;
  onClose: () => void;
}

export function NewTextSheet({ onOpened, onClose }: NewTextSheetProps): ReactNode {
  const sync = useSync();
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();
  const [busy, setBusy] = useState(false);
  const number = normalizePhone(typed);
  const contacts = useList('listContacts', { q: number ?? (typed.trim() || undefined) });

  const items: Recipient[] = contacts.items.map(({ id, name, phone }) => ({
    id,
    name,
    phone,
    to: { contactId: id },
  }));
  if (number && !items.some(({ phone }) => phone === number)) {
    items.unshift({ id: number, name: '', phone: number, to: { phone: number } });
  }

  async function open(to: Recipient['to']): Promise<void> {
    if (busy) return;
    setBusy(true);
    try {
      const conversation = await sync.call('openConversation', to);
      onClose();
      onOpened(conversation.id);
    } catch (failure) {
      setError(messageOf(failure));
      setBusy(false);
    }
  }

  function submit(): void {
    // Part of a number never picks a contact: it may be another person's number, cut short.
    const isName = /\p{L}/u.test(typed);
    if (number) void open({ phone: number });
    else if (!isName || !items[0]) setError(field.phone.safeParse(typed).error?.issues[0]?.message);
    else if (items.length === 1 && contacts.status === 'ready') void open(items[0].to);
  }

  return (
    <Sheet title="New text" content="list" onClose={onClose}>
      <Column style={{ paddingHorizontal: space.lg, paddingBottom: space.sm }}>
        <TextField
          label="Name or phone number"
          autoFocus
          autoComplete="off"
          autoCorrect={false}
          blurOnSubmit={false}
          enterKeyHint="next"
          maxLength={200}
          value={typed}
          error={error}
          onChangeText={(text) => {
            setTyped(text);
            setError(undefined);
          }}
          onSubmitEditing={submit}
        />
      </Column>
      {busy ? (
        <LoadingState label="Opening the conversation" />
      ) : (
        <List
          key={typed}
          label="People to text"
          list={{ ...contacts, items }}
          onOpen={({ to }) => open(to)}
          renderItem={({ name, phone, to }) => (
            <Row
              leading={<Avatar name={name} tone={to.phone ? 'accent' : 'neutral'} />}
              title={to.phone ? `Text ${formatPhone(phone)}` : nameOrNumber(name, phone)}
              subtitle={name && formatPhone(phone)}
              chevron
            />
          )}
          empty={
            <EmptyState
              title={typed ? 'No contact matches' : 'Text any number'}
              message="Type the whole number, with its area code."
            />
          }
        />
      )}
    </Sheet>
  );
}
