import { useEffect, useState } from 'react';
import { useIsInFront } from '@/device';
import { useConnection, useSync } from '@/sync';
import { notifier } from './notifier';
import { askPermission, usePermission } from './use-permission';

/** Registers this device for pushes, and says whether that has happened. */
export function usePushes(): boolean {
  const { call } = useSync();
  const permission = usePermission();
  const connection = useConnection();
  const isInFront = useIsInFront();
  const [isRegistered, setIsRegistered] = useState(false);

  useEffect(() => {
    if (permission === 'undecided' && notifier.asksAtStart) void askPermission();
  }, [permission]);

  // A failed try is repeated when the connection returns, or the app comes to the front.
  useEffect(() => {
    if (isRegistered || permission !== 'granted' || connection !== 'online' || !isInFront) return;
    async function register(): Promise<void> {
      const pushToken = await notifier.getPushToken(() => call('getWebPushKey', {}));
      if (!pushToken) return;
      await call('registerDevice', { pushToken });
      setIsRegistered(true);
    }
    register().catch((error) => console.warn('This device gets no pushes yet.', error));
  }, [call, connection, isInFront, isRegistered, permission]);

  return isRegistered;
}
