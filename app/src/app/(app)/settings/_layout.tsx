import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { deferred } from '@/screens/deferred';
import { Split } from '@/ui';

// A phone's back gesture needs the menu under a linked setting. A browser has its history.
export const unstable_settings = { anchor: Platform.select({ native: 'index' }) };

const SettingsList = deferred('SettingsList');

export default function SettingsLayout(): ReactNode {
  return <Split list={<SettingsList />} />;
}
