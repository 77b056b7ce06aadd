import { Redirect } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Store from 'lucide-react-native/icons/store';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { AccountSummary, SignOutSection } from '@/accounts';
import { SettingsMenu, type SettingsSection } from '@/business';
import { useIsDesk } from '@/ui';

const sections: SettingsSection[] = [
  {
    title: 'Business',
    screens: [
      { title: 'Business profile', icon: Store, path: '/settings/business' },
      { title: 'Team', icon: Users, path: '/settings/team' },
    ],
  },
  {
    title: 'You',
    screens: [
      { title: 'Your profile', icon: User, path: '/settings/profile' },
      { title: 'Notifications', icon: Bell, path: '/settings/notifications' },
    ],
  },
];

export function Menu(): ReactNode {
  return <SettingsMenu top={<AccountSummary />} sections={sections} bottom={<SignOutSection />} />;
}

export default function SettingsRoute(): ReactNode {
  return useIsDesk() ? <Redirect href="/settings/business" /> : <Menu />;
}
