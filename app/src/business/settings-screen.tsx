import type { ReactNode } from 'react';
import { Column, ScrollScreen, useIsDesk } from '@/ui';

interface SettingsScreenProps {
  title: string;
  /** For a screen one level further down, which needs Back at a desk too. */
  back?: string;
  /** The main button, which stays in view. */
  action?: ReactNode;
  /** Stands above the button: why it failed, or why it would. */
  notice?: ReactNode;
  children: ReactNode;
}

/** A screen under Settings. At a desk the menu stands beside it, so it needs no Back. */
export function SettingsScreen({ action, notice, ...screen }: SettingsScreenProps): ReactNode {
  const isDesk = useIsDesk();
  const footer = action && (
    <>
      {notice}
      <Column style={isDesk && { alignSelf: 'flex-end', minWidth: 160 }}>{action}</Column>
    </>
  );
  return (
    <ScrollScreen sunken back={isDesk ? undefined : '/settings'} footer={footer} {...screen} />
  );
}
