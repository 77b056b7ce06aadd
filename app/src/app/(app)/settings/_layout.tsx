import type { ReactNode } from 'react';
import { Split } from '@/ui';
import { Menu } from './index';

export const unstable_settings = { anchor: 'index' };

export default function SettingsLayout(): ReactNode {
  return <Split list={<Menu />} />;
}
