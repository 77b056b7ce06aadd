import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { FirstStepsScreen, useHasFirstSteps } from '@/first-steps';
import { InboxScreen, NoConversationOpen } from '@/inbox';
import { InboxNotice } from '@/screens/inbox-notice';
import { useIsDesk } from '@/ui';

export default function InboxRoute(): ReactNode {
  const { filter } = useLocalSearchParams<{ filter?: string }>();
  const hasFirstSteps = useHasFirstSteps();
  if (!useIsDesk()) return <InboxScreen notice={<InboxNotice />} filter={filter} />;
  return hasFirstSteps ? <FirstStepsScreen /> : <NoConversationOpen />;
}
