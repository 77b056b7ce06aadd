import type { ReactNode } from 'react';
import { NeedsConnection } from '@/business';
import { useBusiness, useMe } from '@/sync';
import { NumberSearch } from '@/texting';
import { EntryScreen } from './entry-screen';
import { SignedInAs } from './signed-in-as';

export function NumberScreen(): ReactNode {
  const { name } = useBusiness();
  if (useMe().role !== 'owner') {
    return (
      <EntryScreen
        title="Waiting for a number"
        message={`An owner must claim the business number for ${name}. The Inbox opens here as soon as they do.`}
      >
        <NeedsConnection to="see when it is claimed" />
        <SignedInAs />
      </EntryScreen>
    );
  }
  return (
    <EntryScreen
      step="Step 2 of 2"
      title="Pick your number"
      message="Customers text this number, and your team’s own numbers stay private."
    >
      <NumberSearch />
      <SignedInAs isOwner />
    </EntryScreen>
  );
}
