import { SIGN_IN_FAILED } from '@sbm/contract';
import type { ReactNode } from 'react';
import { Notice } from '@/ui';

/** Always the same words, with the reason beneath them when it says more. */
export function SignInFailure({ reason }: { reason: string | undefined }): ReactNode {
  if (!reason) return null;
  return (
    <Notice
      tone="danger"
      title={reason === SIGN_IN_FAILED ? undefined : SIGN_IN_FAILED}
      message={reason}
    />
  );
}
