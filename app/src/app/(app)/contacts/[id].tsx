import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ContactScreen } from '@/contacts/contact-screen';
import { ContactConversation, TextContactButton } from '@/inbox/contact-conversation';

export default function ContactRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ContactScreen
      id={id}
      actions={(contact) => <TextContactButton contact={contact} />}
      sections={(contact) => <ContactConversation contact={contact} />}
    />
  );
}
