import type { ComponentProps, ReactNode } from 'react';
import { ScrollScreen, useIsDesk } from '@/ui';

/** A screen under Settings. At a desk the menu stands beside it, so it needs no Back. */
export function SettingsScreen(props: ComponentProps<typeof ScrollScreen>): ReactNode {
  return <ScrollScreen sunken back={useIsDesk() ? undefined : '/settings'} {...props} />;
}
