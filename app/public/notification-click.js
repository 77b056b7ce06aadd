// Part of the service worker: a click on a notification that it showed opens the alert's screen.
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
