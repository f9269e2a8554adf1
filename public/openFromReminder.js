/* global clients */

// Part of the service worker. Without it, tapping a reminder in a browser does nothing.
addEventListener("notificationclick", (event) => {
  event.notification.close();
  event.waitUntil(clients.matchAll({ type: "window" }).then(([open]) => open?.focus() ?? clients.openWindow("/home")));
});
