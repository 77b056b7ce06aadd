import type { ReactNode } from 'react';
import { Column } from '../layout';
import { startOver } from '../screen/page';
import { ErrorState } from '../states';
import { useColors } from '../theme';

/** Needs no provider, since one of them may be what failed. */
export function CrashScreen({ onRetry }: { onRetry: () => unknown }): ReactNode {
  return (
    <Column grow style={{ backgroundColor: useColors().background }}>
      <ErrorState
        title="Something went wrong"
        error="Your drafts and unsent texts are kept. Check your connection and try again."
        onRetry={() => startOver(onRetry)}
      />
    </Column>
  );
}
