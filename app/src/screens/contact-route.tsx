import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { CallButton } from '@/calls/call-buttons';
import { ContactScreen } from '@/contacts/contact-screen';
import { ContactConversation, TextContactButton } from '@/inbox/contact-conversation';
import { PaymentsSection } from '@/payments/payments-section';
import { BookContactButton } from '@/schedule/book-buttons';
import { ContactJobs } from '@/schedule/contact-jobs';

export function ContactRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ContactScreen
      id={id}
      actions={(contact) => (
        <>
          <TextContactButton contact={contact} />
          <CallButton customer={{ contactId: contact.id, contactPhone: contact.phone }} />
          <BookContactButton contact={contact} />
        </>
      )}
      sections={(contact) => (
        <>
          <ContactJobs contactId={contact.id} />
          <PaymentsSection contactId={contact.id} />
          <ContactConversation contact={contact} />
        </>
      )}
    />
  );
}
