import { Redirect } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Clock from 'lucide-react-native/icons/clock';
import Database from 'lucide-react-native/icons/database';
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
import { FirstStepsBar, useHasFirstSteps } from '@/first-steps';
import { useIsDesk } from '@/ui';

const sections: SettingsSection[] = [
  {
    title: 'Reports',
    inRail: true,
    screens: [
      { title: 'Overview', icon: ChartColumn, path: '/overview', ownersOnly: true },
      { title: 'Payments', icon: Wallet, path: '/payments' },
    ],
  },
  {
    title: 'You',
    screens: [
      { title: 'Your profile', icon: User, path: '/settings/profile' },
      { title: 'Notifications', icon: Bell, path: '/settings/notifications' },
      { title: 'Calls', icon: Phone, path: '/settings/calls' },
    ],
  },
  {
    title: 'Business',
    screens: [
      { title: 'Business profile', icon: Store, path: '/settings/business' },
      { title: 'Business hours', icon: DoorOpen, path: '/settings/business-hours' },
      { title: 'Team', icon: Users, path: '/settings/team' },
      { title: 'Billing', icon: Landmark, path: '/settings/billing' },
      { title: 'Your data', icon: Database, path: '/settings/data', ownersOnly: true },
    ],
  },
  {
    title: 'Texts',
    screens: [
      { title: 'Saved replies', icon: MessageSquareText, path: '/settings/saved-replies' },
      { title: 'Templates', icon: FileText, path: '/settings/templates' },
      { title: 'Texting hours', icon: Clock, path: '/settings/texting-hours' },
      { title: 'Waiting customers', icon: Hourglass, path: '/settings/waiting' },
    ],
  },
  {
    title: 'Jobs',
    screens: [
      { title: 'Job reminders', icon: CalendarClock, path: '/settings/reminders' },
      { title: 'Checklists', icon: ListChecks, path: '/settings/checklists' },
      { title: 'Reviews', icon: Star, path: '/settings/reviews' },
    ],
  },
];

export function SettingsList(): ReactNode {
  return (
    <SettingsMenu
      notice={useHasFirstSteps() && <FirstStepsBar />}
      top={<AccountSummary />}
      sections={sections}
      bottom={<SignOutSection />}
    />
  );
}

export function SettingsRoute(): ReactNode {
  return useIsDesk() ? <Redirect href="/settings/business" /> : <SettingsList />;
}
