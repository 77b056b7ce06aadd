export const ALERT_EVENT = 'alert.raised';

/** The Android notification channel that every alert uses. */
export const ALERT_CHANNEL = 'alerts';

export interface AlertWording {
  title: string;
  body: string;
}

export interface Alert extends AlertWording {
  id: string;
  memberIds: string[];
  /** A title that names nobody, such as "New lead". */
  discreetTitle: string;
  /** The screen that a tap opens. */
  path: string;
  conversationId: string | null;
  createdAt: string;
}

/** The `data` of a push. The member's id lets a shared phone drop what is meant for another. */
export interface PushData {
  alertId: string;
  memberId: string;
  path: string;
  conversationId: string | null;
}

/** What a lock screen or a system notification shows this member. */
export function lockScreenWording(alert: Alert, member: { hideAlertText: boolean }): AlertWording {
  return member.hideAlertText
    ? { title: alert.discreetTitle, body: 'Open the app to read it.' }
    : { title: alert.title, body: alert.body };
}
