import type { ReactNode } from 'react';
import { useSession } from '@/sync';
import { CreateBusiness } from './create-business';
import { InviteNeeded } from './invite-needed';
import { JoinBusiness } from './join-business';

export function WelcomeScreen(): ReactNode {
  const { invites, mayCreateBusiness } = useSession();
  if (invites.length > 0) return <JoinBusiness invites={invites} />;
  return mayCreateBusiness ? <CreateBusiness /> : <InviteNeeded />;
}
