import { Capacitor } from "@capacitor/core";
import { LocalNotifications } from "@capacitor/local-notifications";
import { MINUTE_MS } from "../time/calendar";

export interface PlannedNotification {
  /** A 32-bit number. Android takes a shown notification away when its id is planned again. */
  id: number;
  atMs: number;
  /** How much later it is still worth showing. Only browsers heed this. */
  validForMin: number;
  title: string;
  body: string;
  /** Comes back when it is tapped. */
  kind: string;
}

export type NotificationPermission = "granted" | "denied" | "unasked";

interface Notifier {
  platform: "android" | "ios" | "web";
  /** False while Android may hold a reminder back. From Android 12 on, exact alarms need a permission of their own. */
  isExact: () => Promise<boolean>;
  /** Opens the system's screen for that permission, and resolves when the patient is back. */
  askForExact: () => Promise<unknown>;
  permission: () => Promise<NotificationPermission>;
  ask: () => Promise<NotificationPermission>;
  /**
   * Replaces all that was planned before. Anything but an empty list needs the permission. A browser asks `isPushed`
   * when one is due, and leaves it to the server if so.
   */
  plan: (notifications: PlannedNotification[], isPushed?: () => boolean) => Promise<void>;
  /** The first listener also hears of the tap that started the app. Returns a function that ends the listening. */
  onTap: (listener: (kind: unknown) => void) => () => void;
}

const toPermission = (state: string) => (state === "granted" || state === "denied" ? state : "unasked");

const platform = Capacitor.getPlatform() as Notifier["platform"];

const isExact = async () =>
  platform !== "android" || (await LocalNotifications.checkExactNotificationSetting()).exact_alarm === "granted";

const onPhone = (): Notifier => ({
  platform,
  isExact,
  askForExact: () => LocalNotifications.changeExactNotificationSetting(),
  permission: async () => toPermission((await LocalNotifications.checkPermissions()).display),
  ask: async () => toPermission((await LocalNotifications.requestPermissions()).display),
  async plan(planned) {
    await LocalNotifications.cancelAll();
    // Even an empty list would make the plugin ask for the permission.
    if (planned.length === 0) return;
    // Asking for an exact one without the permission would send the patient to Android's settings each time.
    const isExactNotification = await isExact();
    const notifications = planned.map(({ id, atMs, title, body, kind }) => ({
      id,
      title,
      body,
      extra: { kind },
      schedule: { at: new Date(atMs), allowWhileIdle: true },
      isExactNotification,
      // Without a name iOS is silent. With one that is no file, both systems play their usual sound.
      sound: "default",
    }));
    await LocalNotifications.schedule({ notifications });
  },
  onTap(listener) {
    const listening = LocalNotifications.addListener("localNotificationActionPerformed", ({ notification }) =>
      listener((notification.extra as { kind?: string } | undefined)?.kind),
    );
    return () => void listening.then((handle) => handle.remove());
  },
});

/** The service worker names a tapped reminder in a message, or in the address of a window that it has to open. */
function onTapInBrowser(listener: (kind: unknown) => void) {
  const atStart = new URLSearchParams(location.hash.slice(1)).get("reminder");
  if (atStart !== null) {
    history.replaceState(history.state, "", location.pathname);
    listener(atStart);
  }
  const hear = ({ data }: MessageEvent<{ reminder?: string } | null>) => data?.reminder && listener(data.reminder);
  navigator.serviceWorker?.addEventListener("message", hear);
  return () => navigator.serviceWorker?.removeEventListener("message", hear);
}

/** The plugin's own web part uses `new Notification`, which Chrome on Android refuses. */
function inBrowser(): Notifier {
  let timers: ReturnType<typeof setTimeout>[] = [];

  async function show({ id, atMs, validForMin, title, body, kind }: PlannedNotification) {
    const worker = await navigator.serviceWorker.ready;
    // A computer that wakes from sleep runs its overdue timers.
    if (Date.now() > atMs + validForMin * MINUTE_MS) return;
    // The tag makes one notification of those that several tabs and a push show.
    await worker.showNotification(title, { body, tag: String(id), data: { kind }, icon: "/icon-192.png" });
  }

  return {
    platform,
    isExact,
    askForExact: () => Promise.resolve(),
    // Safari on an iPhone has notifications only for an app on the home screen.
    permission: () => Promise.resolve("Notification" in globalThis ? toPermission(Notification.permission) : "denied"),
    ask: async () => toPermission(await Notification.requestPermission()),
    onTap: onTapInBrowser,
    plan(planned, isPushed) {
      timers.forEach(clearTimeout);
      timers = planned.map((one) => setTimeout(() => void (isPushed?.() || show(one)), one.atMs - Date.now()));
      return Promise.resolve();
    },
  };
}

export const notifier = Capacitor.isNativePlatform() ? onPhone() : inBrowser();
