import { getLocale } from "#language";
import * as m from "#messages";
import { useEffect, useState } from "react";
import { LEGAL_PATHS } from "../schema/legalPaths";
import { NotAllowed } from "../schema/notAllowed";
import type { HealthReply } from "../schema/replies";
import { Database } from "../store/database";
import { addressesWithDiary, databaseName, session, welcomeNotice, type Session } from "../store/session";
import { createStoredSignal, useSignal } from "../store/signal";
import { api } from "../sync/api";
import { ApiError } from "../sync/apiError";
import { cleanups, isDeletionConfirmed, leave, refusedDeletions, removeDiary, runCleanups } from "../sync/leaving";

export const useSession = () => useSignal(session);

export function useWelcomeNotices() {
  const stored = useSignal(welcomeNotice);
  const ofLastSession = useSignal(isDeletionConfirmed) ? "deleted" : stored;
  const ofDeletion = useSignal(refusedDeletions) && "deletionRefused";
  return [...new Set([ofLastSession, ofDeletion] as const)].filter((notice) => notice !== null);
}

/** Kept from the last time that the server answered, so that the support address is there offline too. */
export const serverInfo = createStoredSignal<Omit<HealthReply, "status">>("server");

export const useServerInfo = () => useSignal(serverInfo);

export async function refreshServerInfo() {
  const reply = await api.health().catch(() => null);
  if (reply) serverInfo.set(reply);
}

export const legalUrl = (page: keyof typeof LEGAL_PATHS) => `${api.origin}${LEGAL_PATHS[page]}?language=${getLocale()}`;

const pendingDeletions = () =>
  (cleanups.get() ?? []).flatMap(({ request }) => (request?.action === "deleteAccount" ? [request] : []));

export function useIsDeletionPending() {
  useSignal(cleanups);
  return pendingDeletions().length > 0;
}

/** Resolves to the server's reason if it sent no new code. An earlier one may then still be in the inbox. */
export async function sendCode(email: string) {
  // The connection may have just come back, and a waiting deletion must go before its address signs in again.
  await runCleanups();
  try {
    await Promise.all([api.sendCode(email), refreshServerInfo()]);
    return null;
  } catch (error) {
    if (error instanceof ApiError && error.code === "too_many_codes") return error.reply;
    throw error;
  }
}

/** Whether a sign-in failed for want of a valid invitation alone. Its code then still works. */
export const lacksInvitation = (error: unknown) =>
  error instanceof ApiError && (error.code === "invitation_needed" || error.code === "invitation_invalid");

async function ownerOfDiary(email: string) {
  if (!(await addressesWithDiary()).includes(email)) return undefined;
  const db = new Database(databaseName(email));
  return db.syncState.get("owner").finally(() => db.close());
}

/** Resolves to whether a diary was removed from this phone, because its account had been deleted meanwhile. */
export async function signIn(email: string, code: string, invitation?: string) {
  const { token, user, formerAccountDeleted } = await api.verify(email, code, await ownerOfDiary(email), invitation);
  if (pendingDeletions().some(({ userId }) => userId === user.id)) {
    throw new NotAllowed(m.sign_in_still_being_deleted());
  }
  // Before the session begins, which would send the diary.
  if (formerAccountDeleted) await removeDiary(user.email);
  welcomeNotice.set(null);
  session.set({ email: user.email, userId: user.id, token });
  void navigator.storage?.persist?.();
  return formerAccountDeleted;
}

/** The addresses whose session ended without a sign-out, so that their diaries are still on this phone. */
export function useDiariesLeftBehind() {
  const underWay = useSignal(cleanups);
  const [addresses, setAddresses] = useState<string[]>([]);
  useEffect(() => {
    let isCurrent = true;
    const isStaying = (email: string) => !underWay?.some(({ database }) => database === databaseName(email));
    void addressesWithDiary().then((found) => isCurrent && setAddresses(found.filter(isStaying)));
    return () => void (isCurrent = false);
  }, [underWay]);
  return addresses;
}

export async function removeDiaryLeftBehind(email: string) {
  await removeDiary(email);
  welcomeNotice.set(null);
}

export const signOut = (ended: Session) => leave(ended, "logout");

export const deleteAccount = (ended: Session) => leave(ended, "deleteAccount");
