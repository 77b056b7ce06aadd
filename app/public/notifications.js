// Part of the service worker: it shows pushed alerts, and opens the screen of one that is clicked.

async function showPush({ title, body, data }) {
  const [tabs, [shown], subscription] = await Promise.all([
    self.clients.matchAll({ type: 'window', includeUncontrolled: true }),
    self.registration.getNotifications({ tag: data.path }),
    self.registration.pushManager.getSubscription(),
  ]);
  // A tab in front shows a banner, but Safari ends a subscription whose pushes show nothing.
  const mustShow = subscription?.endpoint.includes('.push.apple.com/');
  const isInFront = tabs.some((tab) => tab.focused && !new URL(tab.url).pathname.startsWith('/c/'));
  if (isInFront && !mustShow) return;
  await self.registration.showNotification(title, {
    body,
    data,
    tag: data.path,
    // An open tab may have shown this one already.
    renotify: shown?.data.alertId !== data.alertId,
    icon: '/favicon.ico',
  });
}

self.addEventListener('push', (event) => event.waitUntil(showPush(event.data.json())));

self.addEventListener('notificationclick', (event) => {
  const { path } = event.notification.data;
  event.notification.close();
  event.waitUntil(
    self.clients.matchAll({ type: 'window' }).then(([tab]) => {
      if (!tab) return self.clients.openWindow(path);
      tab.postMessage({ openPath: path });
      return tab.focus();
    }),
  );
});
