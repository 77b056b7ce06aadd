import type { ReactNode } from 'react';
import { LoadingState, Screen } from '@/ui';

export default function InboxRoute(): ReactNode {
  return (
    <Screen title="Inbox">
      <LoadingState />
    </Screen>
  );
}
