import { Capacitor } from "@capacitor/core";
import { LocalNotifications } from "@capacitor/local-notifications";

interface PlannedNotification {
  /** A 32-bit number. Android takes a shown notification away when its id is planned again. */
  id: number;
  atMs: number;
  title: string;
  body: string;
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
  /** Replaces all that was planned before. Anything but an empty list needs the permission. */
  plan: (notifications: PlannedNotification[]) => Promise<void>;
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
    const notifications = planned.map(({ atMs, ...content }) => ({
      ...content,
      schedule: { at: new Date(atMs), allowWhileIdle: true },
      isExactNotification,
      // Without a name iOS is silent. With one that is no file, both systems play their usual sound.
      sound: "default",
    }));
    await LocalNotifications.schedule({ notifications });
  },
});

/** A computer that wakes from sleep runs its overdue timers. */
const TOO_LATE_MS = 10 * 60_000;

/** The plugin's own web part uses `new Notification`, which Chrome on Android refuses. */
function inBrowser(): Notifier {
  let timers: ReturnType<typeof setTimeout>[] = [];

  async function show({ id, atMs, title, body }: PlannedNotification) {
    const worker = await navigator.serviceWorker.ready;
    // The tag makes one notification of those that several tabs show.
    if (Date.now() - atMs < TOO_LATE_MS) await worker.showNotification(title, { body, tag: String(id) });
  }

  return {
    platform,
    isExact,
    askForExact: () => Promise.resolve(),
    // Safari on an iPhone has notifications only for an app on the home screen.
    permission: () => Promise.resolve("Notification" in globalThis ? toPermission(Notification.permission) : "denied"),
    ask: async () => toPermission(await Notification.requestPermission()),
    plan(planned) {
      timers.forEach(clearTimeout);
      timers = planned.map((one) => setTimeout(() => void show(one), one.atMs - Date.now()));
      return Promise.resolve();
    },
  };
}

export const notifier = Capacitor.isNativePlatform() ? onPhone() : inBrowser();
