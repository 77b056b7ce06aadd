// The part of expo-notifications that the app uses, and the levers by which a test plays the phone.
import type { PushData } from '@sbm/contract';
import type { NotificationBehavior } from 'expo-notifications';

export const PUSH_TOKEN = 'ExponentPushToken[sample]';

export interface Push {
  title: string;
  body: string;
  data: PushData;
}

interface Tap {
  notification: { request: { content: Push } };
}

interface Handler {
  handleNotification: (notification: Tap['notification']) => Promise<NotificationBehavior>;
}

const tapListeners = new Set<(tap: Tap) => void>();
let handler: Handler | null = null;
let lastTap: Tap | null = null;
let granted = false;

export function resetNotifications(): void {
  lastTap = null;
  granted = false;
}

/** Answers with what the running app lets the system show. */
export function deliverPush(content: Push): Promise<NotificationBehavior> {
  if (!handler) throw new Error('The app is not listening for pushes.');
  return handler.handleNotification({ request: { content } });
}

export function tapPush(content: Push): void {
  const tap = { notification: { request: { content } } };
  lastTap = tap;
  for (const listener of tapListeners) listener(tap);
}

export const AndroidImportance = { HIGH: 6 };
export const setNotificationChannelAsync = jest.fn().mockResolvedValue(null);
export const scheduleNotificationAsync = jest.fn().mockResolvedValue('id');
export const dismissAllNotificationsAsync = jest.fn().mockResolvedValue(undefined);
export const getExpoPushTokenAsync = jest
  .fn()
  .mockResolvedValue({ type: 'expo', data: PUSH_TOKEN });

export function getPermissionsAsync(): Promise<{ granted: boolean; canAskAgain: boolean }> {
  return Promise.resolve({ granted, canAskAgain: true });
}

export function requestPermissionsAsync(): ReturnType<typeof getPermissionsAsync> {
  granted = true;
  return getPermissionsAsync();
}

export function setNotificationHandler(next: Handler | null): void {
  handler = next;
}

export function addNotificationResponseReceivedListener(listener: (tap: Tap) => void): {
  remove: () => void;
} {
  tapListeners.add(listener);
  return { remove: () => void tapListeners.delete(listener) };
}

export function getLastNotificationResponse(): Tap | null {
  return lastTap;
}

export function clearLastNotificationResponse(): void {
  lastTap = null;
}
