import { isTextable } from '@sbm/contract';
import UserPen from 'lucide-react-native/icons/user-pen';
import { useState, type ReactNode } from 'react';
import { useEntity } from '@/sync';
import { Button, Notice } from '@/ui';
import { EditContactSheet } from './contact-sheets';

/** A line above a conversation, for as long as its number has no name. */
export function NamePrompt({ contactId }: { contactId: string }): ReactNode {
  const contact = useEntity('getContact', { contactId }).entity;
  const [naming, setNaming] = useState(false);
  if (!contact) return null;
  return (
    <>
      {!contact.name && isTextable(contact.phone) && (
        <Notice banner icon={UserPen} message="This number has no name.">
          <Button compact variant="quiet" label="Add name" onPress={() => setNaming(true)} />
        </Notice>
      )}
      {naming && <EditContactSheet contact={contact} onClose={() => setNaming(false)} />}
    </>
  );
}
