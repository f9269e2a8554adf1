/* global clients, registration */

// Part of the service worker, which runs while the app is closed.

// Every push is shown, as browsers take the permission away otherwise. One that is too late never leaves its service.
addEventListener("push", (event) => {
  const { id, title, body, kind } = event.data.json();
  event.waitUntil(
    registration.showNotification(title, { body, tag: String(id), data: { kind }, icon: "/icon-192.png" }),
  );
});

async function openApp(kind = "") {
  const [open] = await clients.matchAll({ type: "window" });
  if (!open) return clients.openWindow(`/home#${new URLSearchParams({ reminder: kind })}`);
  // Navigating would load the app again, under whatever is being typed.
  open.postMessage({ reminder: kind });
  return open.focus();
}

addEventListener("notificationclick", (event) => {
  event.notification.close();
  event.waitUntil(openApp(event.notification.data?.kind));
});
