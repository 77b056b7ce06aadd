import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { InboxScreen, NoConversationOpen } from '@/inbox';
import { useIsDesk } from '@/ui';

export default function InboxRoute(): ReactNode {
  const { filter } = useLocalSearchParams<{ filter?: string }>();
  return useIsDesk() ? <NoConversationOpen /> : <InboxScreen filter={filter} />;
}
