import { Redirect } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Bell from 'lucide-react-native/icons/bell';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Clock from 'lucide-react-native/icons/clock';
import DoorOpen from 'lucide-react-native/icons/door-open';
import FileText from 'lucide-react-native/icons/file-text';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Landmark from 'lucide-react-native/icons/landmark';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Phone from 'lucide-react-native/icons/phone';
import Star from 'lucide-react-native/icons/star';
import Store from 'lucide-react-native/icons/store';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { AccountSummary, SignOutSection } from '@/accounts';
import { SettingsMenu, type SettingsSection } from '@/business';
import { useIsDesk } from '@/ui';

const sections: SettingsSection[] = [
  {
    title: 'Business',
    screens: [
      { title: 'Overview', icon: ChartColumn, path: '/overview', ownersOnly: true },
      { title: 'Business profile', icon: Store, path: '/settings/business' },
      { title: 'Business hours', icon: DoorOpen, path: '/settings/business-hours' },
      { title: 'Calls', icon: Phone, path: '/settings/calls' },
      { title: 'Team', icon: Users, path: '/settings/team' },
      { title: 'Your data', icon: Archive, path: '/settings/data' },
      { title: 'Checklists', icon: ListChecks, path: '/settings/checklists' },
    ],
  },
  {
    title: 'Texting',
    screens: [
      { title: 'Texting hours', icon: Clock, path: '/settings/texting-hours' },
      { title: 'Job reminders', icon: CalendarClock, path: '/settings/reminders' },
      { title: 'Waiting customers', icon: Hourglass, path: '/settings/waiting' },
      { title: 'Templates', icon: FileText, path: '/settings/templates' },
      { title: 'Saved replies', icon: MessageSquareText, path: '/settings/saved-replies' },
    ],
  },
  {
    title: 'Getting paid',
    screens: [
      { title: 'Payments', icon: Wallet, path: '/payments' },
      { title: 'Billing', icon: Landmark, path: '/settings/billing' },
      { title: 'Reviews', icon: Star, path: '/settings/reviews' },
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
