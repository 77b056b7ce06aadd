import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ConversationScreen, CustomerDetails } from '@/inbox';
import { BookAction } from '@/schedule/book-buttons';
import { ContactJobs } from '@/schedule/contact-jobs';

export default function ConversationRoute(): ReactNode {
  const { id, filter } = useLocalSearchParams<{ id: string; filter?: string }>();
  return (
    <ConversationScreen
      id={id}
      filter={filter}
      actions={(conversation) => <BookAction conversation={conversation} />}
      details={(conversation) => (
        <>
          <CustomerDetails conversation={conversation} />
          <ContactJobs contactId={conversation.contactId} />
        </>
      )}
    />
  );
}
