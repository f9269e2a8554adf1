import type { HealthReply } from "./schema/api";
import { session, welcomeNotice } from "./store/session";
import { createStoredSignal, useSignal } from "./store/signal";
import { api } from "./sync/api";
import { errands, leave, runErrands } from "./sync/leaving";

export const useSession = () => useSignal(session);

export const useWelcomeNotice = () => useSignal(welcomeNotice);

/** Kept from the last time that the server answered, so that the support address is there offline too. */
const serverInfo = createStoredSignal<Omit<HealthReply, "status">>("server");

export const useServerInfo = () => useSignal(serverInfo);

export async function refreshServerInfo() {
  const reply = await api.health().catch(() => null);
  if (reply) serverInfo.set({ trial: reply.trial, supportEmail: reply.supportEmail });
}

export const useIsDeletionPending = () =>
  useSignal(errands)?.some((errand) => errand.request?.action === "deleteAccount") ?? false;

export async function sendCode(email: string) {
  // A deletion that is still waiting must go first, or it would erase the account that is signed in to next.
  await runErrands();
  await Promise.all([api.sendCode(email), refreshServerInfo()]);
}

export async function signIn(email: string, code: string) {
  const { token, user } = await api.verify(email, code);
  welcomeNotice.set(null);
  session.set({ email: user.email, token });
  void navigator.storage?.persist?.();
}

export const signOut = () => leave("logout");

export const deleteAccount = () => leave("deleteAccount");
