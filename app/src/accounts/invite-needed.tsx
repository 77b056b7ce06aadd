import { MAY_NOT_CREATE_BUSINESS } from '@sbm/contract';
import { useState, type ReactNode } from 'react';
import { useSync } from '@/sync';
import { Button, Notice, useAttempt } from '@/ui';
import { EntryScreen } from './entry-screen';
import { SignedInAs } from './signed-in-as';

export function InviteNeeded(): ReactNode {
  const { refreshAccount } = useSync();
  const attempt = useAttempt();
  const [hasLooked, setHasLooked] = useState(false);
  return (
    <EntryScreen title="You need an invite" message={MAY_NOT_CREATE_BUSINESS}>
      {hasLooked && <Notice tone="warning" message="There is no invite for this address yet." />}
      <Button
        label="Check for an invite"
        onPress={() => attempt(refreshAccount().then(() => setHasLooked(true)))}
      />
      <SignedInAs />
    </EntryScreen>
  );
}
