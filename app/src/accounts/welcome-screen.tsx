import type { ReactNode } from 'react';
import { useSession } from '@/sync';
import { CreateBusiness } from './create-business';
import { JoinBusiness } from './join-business';

export function WelcomeScreen(): ReactNode {
  const { invites } = useSession();
  return invites.length > 0 ? <JoinBusiness invites={invites} /> : <CreateBusiness />;
}
