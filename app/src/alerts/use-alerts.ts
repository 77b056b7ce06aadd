import { lockScreenWording, type AlertWording } from '@sbm/contract';
import { useEffect, useEffectEvent, useState } from 'react';
import { isFirstTabTo, isInFront, onFrontChange } from '@/device';
import { useMe, useSync } from '@/sync';
import { createAlertGate, freshAlert } from './alert-gate';
import { playChime } from './chime';
import { notifier } from './notifier';
import type { ShownAlert } from './notifier-types';
import { openAlert } from './open-alert';
import { usePushes } from './use-pushes';

interface Since {
  started: number;
  inFront: number;
}

/** Hears of alerts from events and from pushes, and announces each one once. */
export function useAlerts(showBanner: (alert: ShownAlert) => void): void {
  const sync = useSync();
  const me = useMe();
  const reliesOnPushes = usePushes() && !notifier.listensWhileAway;
  const [admit] = useState(createAlertGate);

  async function announce(alert: ShownAlert, wording: AlertWording): Promise<void> {
    const may = admit(alert.id, Date.now());
    if (!may) return;
    showBanner(alert);
    if (!(await isFirstTabTo(`announce ${alert.id}`))) return;
    await Promise.allSettled([
      may.chime && (isInFront() || notifier.isSilent) && playChime(),
      may.notify && !isInFront() && notifier.show({ ...alert, ...wording }, me.id),
    ]);
  }

  const onPush = useEffectEvent((alert: ShownAlert) => {
    void announce(alert, alert);
    sync.wake();
  });

  const onEvent = useEffectEvent((event: { type: string; data: unknown }, since: Since) => {
    // While the app is away, the push does the telling.
    if (reliesOnPushes && !isInFront()) return;
    const listeningFor = Date.now() - (reliesOnPushes ? since.inFront : since.started);
    const alert = freshAlert(event, { memberId: me.id, now: sync.now(), listeningFor });
    if (alert) void announce(alert, lockScreenWording(alert, me));
  });

  useEffect(() => {
    const since = { started: Date.now(), inFront: Date.now() };
    const subscriptions = [
      onFrontChange(() => (since.inFront = Date.now())),
      sync.onEvent((event) => onEvent(event, since)),
      notifier.listen({ memberId: me.id, onPush: (alert) => onPush(alert), onTap: openAlert }),
    ];
    return () => {
      for (const unsubscribe of subscriptions) unsubscribe();
      if (sync.memberId() !== me.id) void notifier.dismissAll();
    };
  }, [sync, me.id]);
}
