import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { FirstStepsScreen } from '@/first-steps/step-list';
import { useHasFirstSteps } from '@/first-steps/use-first-steps';
import { InboxScreen, NoConversationOpen } from '@/inbox/list/inbox-screen';
import { InboxNotice } from '@/screens/inbox-notice';
import { useIsDesk } from '@/ui';

export default function InboxRoute(): ReactNode {
  const { filter } = useLocalSearchParams<{ filter?: string }>();
  const hasFirstSteps = useHasFirstSteps();
  if (!useIsDesk()) return <InboxScreen notice={<InboxNotice />} filter={filter} />;
  return hasFirstSteps ? <FirstStepsScreen /> : <NoConversationOpen />;
}
