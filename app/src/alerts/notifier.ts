import { ALERT_CHANNEL, type PushData } from '@sbm/contract';
import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { isInFront } from '@/device';
import type { Notifier, NotifierListeners, Permission } from './notifier-types';

function toPermission(answer: Notifications.NotificationPermissionsStatus): Permission {
  if (answer.granted) return 'granted';
  return answer.canAskAgain ? 'undecided' : 'blocked';
}

/** Android shows neither the permission question nor a push until the channel exists. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ALERT_CHANNEL, {
    name: 'Leads and texts',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function listen({ memberId, onPush, onTap }: NotifierListeners): () => void {
  /** Undefined for what was sent to someone who used this phone before. */
  function dataOf({ request }: Notifications.Notification): PushData | undefined {
    const data = request.content.data as Partial<PushData> | undefined;
    return data?.memberId === memberId ? (data as PushData) : undefined;
  }

  function open(response: Notifications.NotificationResponse | null): void {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    const data = dataOf(response.notification);
    if (data) onTap(data.path);
  }

  Notifications.setNotificationHandler({
    handleNotification(notification) {
      const data = dataOf(notification);
      const { title, body } = notification.request.content;
      if (data && isInFront()) {
        onPush({ id: data.alertId, path: data.path, title: title ?? '', body: body ?? '' });
      }
      const show = !!data && !isInFront();
      return Promise.resolve({
        shouldShowBanner: show,
        shouldShowList: show,
        shouldPlaySound: show,
        shouldSetBadge: false,
      });
    },
  });
  const taps = Notifications.addNotificationResponseReceivedListener(open);
  // The tap that started the app came before anyone listened.
  open(Notifications.getLastNotificationResponse());

  return () => {
    taps.remove();
    Notifications.setNotificationHandler(null);
  };
}

export const notifier: Notifier = {
  asksAtStart: true,
  isSilent: false,
  listensWhileAway: false,
  howToUnblock: 'Allow notifications for this app in your phone’s settings.',
  openSettings: () => Linking.openSettings(),
  listen,
  async getPermission() {
    await createChannel();
    return toPermission(await Notifications.getPermissionsAsync());
  },
  askPermission: async () => toPermission(await Notifications.requestPermissionsAsync()),
  async getPushToken() {
    const configs = [Constants.expoConfig?.extra?.eas, Constants.easConfig] as (
      { projectId?: string } | null | undefined
    )[];
    const projectId = configs.find((config) => config?.projectId)?.projectId;
    return projectId ? (await Notifications.getExpoPushTokenAsync({ projectId })).data : null;
  },
  async show({ id, title, body, path }, memberId) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { alertId: id, memberId, path } },
      trigger: Platform.OS === 'android' ? { channelId: ALERT_CHANNEL } : null,
    });
  },
  dismissAll: () => Notifications.dismissAllNotificationsAsync(),
};
