import { memo, type ReactNode } from 'react';
import { NobodyRings } from '@/calls/nobody-rings';
import { FirstStepsBar } from '@/first-steps/first-steps-bar';
import { useHasFirstSteps } from '@/first-steps/use-first-steps';

/** One line at most above the Inbox: the first steps already tell of calls that ring nobody. */
export const InboxNotice = memo(function InboxNotice(): ReactNode {
  return useHasFirstSteps() ? <FirstStepsBar /> : <NobodyRings />;
});
