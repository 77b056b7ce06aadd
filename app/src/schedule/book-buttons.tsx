import type { Contact, Conversation } from '@sbm/contract';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useState, type ReactNode } from 'react';
import { ActionButton } from '@/inbox';
import { Button } from '@/ui';
import { BookSheet } from './form/book-sheet';

/** For a conversation's action bar. */
export function BookAction({ conversation }: { conversation: Conversation }): ReactNode {
  const [open, setOpen] = useState(false);
  const { contactId, assigneeId } = conversation;
  return (
    <>
      <ActionButton label="Book" icon={CalendarPlus} onPress={() => setOpen(true)} />
      {open && <BookSheet known={{ contactId, assigneeId }} onClose={() => setOpen(false)} />}
    </>
  );
}

export function BookContactButton({ contact }: { contact: Contact }): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        compact
        variant="secondary"
        label="Book"
        icon={CalendarPlus}
        onPress={() => setOpen(true)}
      />
      {open && <BookSheet known={{ contactId: contact.id }} onClose={() => setOpen(false)} />}
    </>
  );
}
