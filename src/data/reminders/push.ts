import type { PlannedNotification } from "../device/notifications";
import { currentSubscription, hasWebPush, subscribe } from "../device/webPush";
import { session } from "../store/session";
import { createSignal } from "../store/signal";
import { api } from "../sync/api";
import { ApiError } from "../sync/apiError";
import { keepTrying } from "../sync/retrying";
import { toInstant } from "../time/calendar";

/** False once it is known that reminders cannot come while the web app is closed. */
export const canPush = createSignal(hasWebPush);

let wanted: PlannedNotification[] = [];
/** The plan that the server holds. */
let uploaded: PlannedNotification[] | undefined;

async function upload(notifications: PlannedNotification[], token: string) {
  const calls = api.pushFor(token);
  if (notifications.length === 0) return (await currentSubscription()) ? calls.end().then(() => true) : true;

  const subscription = await subscribe(await calls.serverKey());
  if (!subscription) return false;
  const reminders = notifications.map(({ atMs, ...content }) => ({ ...content, at: toInstant(atMs) }));
  try {
    await calls.schedule({ subscription, now: toInstant(Date.now()), reminders });
    return true;
  } catch (error) {
    if (error instanceof ApiError && error.code === "unknown_push_service") return false;
    throw error;
  }
}

async function tellServer() {
  const [notifications, current] = [wanted, session.get()];
  if (notifications === uploaded) return;
  // Offline, the server hears of a sign-out only later. Its pushes must stop at once.
  if (!current?.token) await (await currentSubscription())?.unsubscribe();
  const isUploaded = current?.token ? await upload(notifications, current.token) : false;
  if (isUploaded) uploaded = notifications;
  // The sample patient has no server.
  canPush.set(isUploaded || !current);
}

let runner: ReturnType<typeof keepTrying> | undefined;

/** Has the server push these, in place of all before, as soon as it can be reached. */
export function planPushes(notifications: PlannedNotification[]) {
  if (!hasWebPush) return;
  wanted = notifications;
  if (runner) void runner.run();
  else runner = keepTrying(tellServer);
}

/** Whether a reminder that falls due now can be left to the server. */
export const isPushedNow = () => uploaded === wanted && navigator.onLine;
