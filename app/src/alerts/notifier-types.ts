import type { AlertWording } from '@sbm/contract';

export type Permission = 'granted' | 'undecided' | 'blocked' | 'unsupported';

export interface ShownAlert extends AlertWording {
  id: string;
  path: string;
}

export interface NotifierListeners {
  memberId: string;
  /** A push that came while the app was in front, and that the system therefore does not show. */
  onPush: (alert: ShownAlert) => void;
  onTap: (path: string) => void;
}

/** The system's notifications, on a phone or in a browser. */
export interface Notifier {
  /** A browser lets an app ask only from a click. */
  asksAtStart: boolean;
  /** Whether its notifications leave the sound to the app. */
  isSilent: boolean;
  /** A tab in the background keeps its connection, and a phone's app does not. */
  listensWhileAway: boolean;
  howToUnblock: string;
  openSettings?: () => Promise<void>;
  getPermission: () => Promise<Permission>;
  askPermission: () => Promise<Permission>;
  /** Null where this device gets no pushes. */
  getPushToken: (readWebPushKey: () => Promise<{ key: string | null }>) => Promise<string | null>;
  show: (alert: ShownAlert, memberId: string) => Promise<void>;
  listen: (listeners: NotifierListeners) => () => void;
  dismissAll: () => Promise<void>;
}
