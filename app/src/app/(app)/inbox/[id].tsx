import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ConversationScreen, CustomerDetails } from '@/inbox';

export default function ConversationRoute(): ReactNode {
  const { id, filter } = useLocalSearchParams<{ id: string; filter?: string }>();
  return (
    <ConversationScreen
      id={id}
      filter={filter}
      details={(conversation) => <CustomerDetails conversation={conversation} />}
    />
  );
}
