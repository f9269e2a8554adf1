/* global clients, registration */

// Part of the service worker, which runs while the app is closed.

// Every push is shown, as browsers take the permission away otherwise. One that is too late never leaves its service.
addEventListener("push", (event) => {
  const { id, title, body, kind } = event.data.json();
  event.waitUntil(
    registration.showNotification(title, { body, tag: String(id), data: { kind }, icon: "/icon-192.png" }),
  );
});

/** These open beside the app, and have no script that could hear of a tap. */
const PUBLIC_PAGES = ["/privacy", "/imprint", "/delete-account"];

async function openApp(kind = "") {
  const windows = await clients.matchAll({ type: "window" });
  const open = windows.find(({ url }) => !PUBLIC_PAGES.includes(new URL(url).pathname));
  if (!open) return clients.openWindow(`/home#${new URLSearchParams({ reminder: kind })}`);
  // Navigating would load the app again, under whatever is being typed.
  open.postMessage({ reminder: kind });
  return open.focus();
}

addEventListener("notificationclick", (event) => {
  event.notification.close();
  event.waitUntil(openApp(event.notification.data?.kind));
});
