import type { Notifier, NotifierListeners, Permission, ShownAlert } from './notifier-types';

const permissions = { granted: 'granted', default: 'undecided', denied: 'blocked' } as const;

const worker = 'serviceWorker' in navigator ? navigator.serviceWorker : undefined;
const shownByPath = new Map<string, Notification>();
let listeners: NotifierListeners | undefined;
let subscribed: ServiceWorkerRegistration | undefined;

function permission(): Permission {
  const isSupported = window.isSecureContext && 'Notification' in window;
  return isSupported ? permissions[Notification.permission] : 'unsupported';
}

async function subscribe(
  registration: ServiceWorkerRegistration,
  key: string,
): Promise<PushSubscription> {
  const { pushManager } = registration;
  const options = { userVisibleOnly: true, applicationServerKey: key };
  const subscription = await pushManager.subscribe(options).catch(async (error: DOMException) => {
    // The server's key has changed since this browser subscribed.
    if (error.name !== 'InvalidStateError') throw error;
    await (await pushManager.getSubscription())?.unsubscribe();
    return pushManager.subscribe(options);
  });
  subscribed = registration;
  return subscription;
}

async function show({ id, title, body, path }: ShownAlert): Promise<void> {
  if (permission() !== 'granted') return;
  // The tag keeps one notification for each conversation.
  const options = {
    body,
    data: { alertId: id, path },
    tag: path,
    renotify: true,
    silent: true,
    icon: '/favicon.ico',
  };
  // The push of the same alert can only take the place of one that the worker showed.
  if (subscribed) return subscribed.showNotification(title, options);
  try {
    const notification = new Notification(title, options);
    shownByPath.set(path, notification);
    notification.onclick = () => {
      window.focus();
      notification.close();
      listeners?.onTap(path);
    };
  } catch {
    // Phones' browsers let only a service worker show one.
    await (await worker?.getRegistration())?.showNotification(title, options);
  }
}

function hearWorker({ data }: MessageEvent<{ openPath?: string } | undefined>): void {
  if (data?.openPath) listeners?.onTap(data.openPath);
}

export const notifier: Notifier = {
  asksAtStart: false,
  isSilent: true,
  listensWhileAway: true,
  howToUnblock: 'Click the icon to the left of this page’s address, and allow notifications there.',
  show,
  getPermission: () => Promise.resolve(permission()),
  askPermission: () => Notification.requestPermission().then(permission),
  async getPushToken(readWebPushKey) {
    if (!worker || !('PushManager' in window)) return null;
    const { key } = await readWebPushKey();
    return key && JSON.stringify(await subscribe(await worker.ready, key));
  },
  listen(given) {
    listeners = given;
    worker?.addEventListener('message', hearWorker);
    return () => {
      listeners = undefined;
      worker?.removeEventListener('message', hearWorker);
    };
  },
  async dismissAll() {
    const shownByWorker = await (await worker?.getRegistration())?.getNotifications();
    for (const shown of [...shownByPath.values(), ...(shownByWorker ?? [])]) shown.close();
    shownByPath.clear();
  },
};
