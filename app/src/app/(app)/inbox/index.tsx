import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { NobodyRings } from '@/calls/nobody-rings';
import { InboxScreen, NoConversationOpen } from '@/inbox';
import { useIsDesk } from '@/ui';

export default function InboxRoute(): ReactNode {
  const { filter } = useLocalSearchParams<{ filter?: string }>();
  return useIsDesk() ? (
    <NoConversationOpen />
  ) : (
    <InboxScreen notice={<NobodyRings />} filter={filter} />
  );
}
