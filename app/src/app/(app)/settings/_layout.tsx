import type { ReactNode } from 'react';
import { ScreenStack } from '@/ui';

export const unstable_settings = { anchor: 'index' };

export default function SettingsLayout(): ReactNode {
  return <ScreenStack />;
}
