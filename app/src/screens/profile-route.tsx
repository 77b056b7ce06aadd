import type { ReactNode } from 'react';
import { AccountActions } from '@/accounts/account-actions';
import { ProfileScreen } from '@/team';

export function ProfileRoute(): ReactNode {
  return <ProfileScreen bottom={<AccountActions />} />;
}
