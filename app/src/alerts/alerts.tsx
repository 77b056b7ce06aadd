import { usePathname } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, sizes, space, useIsDesk } from '@/ui';
import { AlertBanner } from './alert-banner';
import { MOST_AT_ONCE } from './alert-gate';
import type { ShownAlert } from './notifier-types';
import { PermissionPrompt } from './permission-prompt';
import { useAlerts } from './use-alerts';

/** Floats over the signed-in app, so it stands after the navigator. */
export function Alerts(): ReactNode {
  const [banners, setBanners] = useState<ShownAlert[]>([]);
  const pathname = usePathname();
  const { top } = useSafeAreaInsets();
  const isDesk = useIsDesk();

  // A new one goes last, so that it does not slide under a finger.
  useAlerts((alert) => setBanners((shown) => [...without(shown, alert.path), alert]));
  const dismiss = useCallback((path: string) => setBanners((shown) => without(shown, path)), []);

  // The open screen needs no banner that leads to it.
  if (banners.some(({ path }) => path === pathname)) dismiss(pathname);
  if (banners.length === 0) return null;

  // The others wait for their turn.
  const shown = banners.slice(0, isDesk ? MOST_AT_ONCE : 1);
  return (
    <Column gap="sm" style={[styles.layer, isDesk ? styles.desk : [styles.phone, { top }]]}>
      {shown.map((alert) => (
        <AlertBanner
          key={alert.id}
          alert={alert}
          waiting={alert === shown.at(-1) ? banners.length - shown.length : 0}
          onDismiss={dismiss}
          onDismissAll={() => setBanners([])}
        />
      ))}
      <PermissionPrompt />
    </Column>
  );
}

function without(banners: ShownAlert[], path: string): ShownAlert[] {
  return banners.filter((banner) => banner.path !== path);
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', padding: space.sm, zIndex: 1, pointerEvents: 'box-none' },
  phone: { left: 0, right: 0 },
  // Over the end of the list, clear of the thread's actions. New ones stack upward.
  desk: { left: sizes.rail, bottom: 0, width: 360, flexDirection: 'column-reverse' },
});
