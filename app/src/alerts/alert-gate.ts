import { ALERT_EVENT, MINUTE, SECOND, type Alert } from '@sbm/contract';

/** An older alert is no longer news, and the Inbox shows what it was about. */
const FRESH_FOR = 5 * MINUTE;
const BURST = 2 * SECOND;
export const MOST_AT_ONCE = 3;

interface Listener {
  memberId: string;
  /** The server's time. */
  now: number;
  /** How long the app has been the one to show alerts. Earlier ones were shown some other way. */
  listeningFor: number;
}

export function freshAlert(
  event: { type: string; data: unknown },
  { memberId, now, listeningFor }: Listener,
): Alert | undefined {
  if (event.type !== ALERT_EVENT) return undefined;
  const alert = event.data as Alert;
  const isFresh = now - Date.parse(alert.createdAt) <= Math.min(FRESH_FOR, listeningFor);
  return isFresh && alert.memberIds.includes(memberId) ? alert : undefined;
}

export type AlertGate = (id: string, now: number) => { chime: boolean; notify: boolean } | null;

/** Lets each alert through once. A burst gets one sound and a few notifications. */
export function createAlertGate(): AlertGate {
  const seen = new Set<string>();
  let burst = { startedAt: -Infinity, count: 0 };
  return (id, now) => {
    if (seen.has(id)) return null;
    seen.add(id);
    if (Math.abs(now - burst.startedAt) > BURST) burst = { startedAt: now, count: 0 };
    burst.count += 1;
    return { chime: burst.count === 1, notify: burst.count <= MOST_AT_ONCE };
  };
}
