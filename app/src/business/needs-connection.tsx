import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useConnection } from '@/sync';
import { Notice } from '@/ui';

/** Stands beside a write that cannot wait in the outbox. */
export function NeedsConnection({ to }: { to: string }): ReactNode {
  if (useConnection() === 'online') return null;
  return <Notice icon={WifiOff} message={`You need a connection to ${to}.`} />;
}
