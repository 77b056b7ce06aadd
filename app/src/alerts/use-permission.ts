import { useEffect, useState } from 'react';
import { onFrontChange } from '@/device';
import { notifier } from './notifier';
import type { Permission } from './notifier-types';

const listeners = new Set<(permission: Permission) => void>();

export async function askPermission(): Promise<void> {
  const permission = await notifier.askPermission();
  for (const listener of listeners) listener(permission);
}

/** Undefined until it is known. It is read anew whenever the member may have been to the settings. */
export function usePermission(): Permission | undefined {
  const [permission, setPermission] = useState<Permission>();
  useEffect(() => {
    const read = (): void =>
      void notifier.getPermission().then(setPermission, () => setPermission('unsupported'));
    read();
    listeners.add(setPermission);
    const unsubscribe = onFrontChange(read);
    return () => {
      listeners.delete(setPermission);
      unsubscribe();
    };
  }, []);
  return permission;
}
