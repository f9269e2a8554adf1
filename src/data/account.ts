import { NotAllowed } from "./failure";
import type { HealthReply } from "./schema/api";
import { session, welcomeNotice, type Session } from "./store/session";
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
  if (reply)
    serverInfo.set({ trial: reply.trial, supportEmail: reply.supportEmail, takesMessages: reply.takesMessages });
}

const pendingDeletions = () =>
  (errands.get() ?? []).flatMap(({ request }) => (request?.action === "deleteAccount" ? [request] : []));

export function useIsDeletionPending() {
  useSignal(errands);
  return pendingDeletions().length > 0;
}

export async function sendCode(email: string) {
  // The connection may have just come back, and a waiting deletion must go before its address signs in again.
  await runErrands();
  await Promise.all([api.sendCode(email), refreshServerInfo()]);
}

export async function signIn(email: string, code: string) {
  const { token, user } = await api.verify(email, code);
  if (pendingDeletions().some(({ userId }) => userId === user.id)) {
    throw new NotAllowed("This account is still being deleted. Please ask for a new code in a few minutes.");
  }
  welcomeNotice.set(null);
  session.set({ email: user.email, userId: user.id, token });
  void navigator.storage?.persist?.();
}

export const signOut = (ended: Session) => leave(ended, "logout");

export const deleteAccount = (ended: Session) => leave(ended, "deleteAccount");
