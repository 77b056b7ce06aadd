import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { ScreenStack } from '@/ui';

// A phone's back gesture needs the calendar under a linked job. A browser has its history.
export const unstable_settings = { anchor: Platform.select({ native: 'index' }) };

export default function ScheduleLayout(): ReactNode {
  return <ScreenStack />;
}
