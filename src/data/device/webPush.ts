import type { PushSchedule } from "../schema/push";

const toBytes = (base64url: string) =>
  Uint8Array.from(atob(base64url.replaceAll("-", "+").replaceAll("_", "/")), (character) => character.charCodeAt(0));

export const hasWebPush = "PushManager" in globalThis;

export const currentSubscription = async () =>
  (await navigator.serviceWorker.getRegistration())?.pushManager.getSubscription();

/** Null if the browser will not, as in a private window or with its push service turned off. */
export async function subscribe(serverKey: string) {
  const { pushManager } = await navigator.serviceWorker.ready;
  const applicationServerKey = toBytes(serverKey);
  const before = await pushManager.getSubscription();
  // A server whose database was lost has new keys, and a browser holds one subscription only.
  const keyBefore = new Uint8Array(before?.options.applicationServerKey ?? new ArrayBuffer(0));
  if (keyBefore.join() !== applicationServerKey.join()) await before?.unsubscribe();
  return pushManager.subscribe({ userVisibleOnly: true, applicationServerKey }).then(
    (subscription) => subscription.toJSON() as PushSchedule["subscription"],
    () => null,
  );
}
