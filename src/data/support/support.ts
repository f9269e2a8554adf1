import { useEffect } from "react";
import type { Database } from "../store/database";
import { currentDb, useQuery } from "../store/session";
import { sharedQuery } from "../store/sharedQuery";
import { nextStamp, saveSingle } from "../store/write";
import { syncThreadNow } from "../sync/schedule";

export type { StoredMessage } from "../store/database";

const FETCH_WHILE_OPEN_MS = 10_000;

const readUpTo = async (db: Database) => (await db.single("supportRead"))?.upTo ?? "";

export const useHasThread = () => useQuery(async (db) => (await db.supportMessages.count()) > 0, []) ?? false;

const useUnreadReplies = sharedQuery(async (db) => {
  const newer = await db.supportMessages
    .where("sentAt")
    .above(await readUpTo(db))
    .toArray();
  return newer.filter(({ fromSupport }) => fromSupport);
});

export const useUnreadReplyCount = () => useUnreadReplies()?.length ?? 0;

/** Oldest first. What the server has is in its order, and what it lacks comes last, whatever the phone's clock says. */
export function useThread() {
  useEffect(() => {
    const fetchReplies = () => void (document.hidden || syncThreadNow());
    const timer = setInterval(fetchReplies, FETCH_WHILE_OPEN_MS);
    fetchReplies();
    return () => clearInterval(timer);
  }, []);

  return useQuery(async (db) => {
    const messages = await db.supportMessages.orderBy("sentAt").toArray();
    messages.sort((a, b) => Number("unsent" in a) - Number("unsent" in b));
    return { messages, readUpTo: await readUpTo(db) };
  }, []);
}

export const markRepliesRead = (upTo: string) => saveSingle(currentDb(), "supportRead", { upTo });

export async function sendMessage(text: string) {
  const db = currentDb();
  const last = await db.supportMessages.orderBy("sentAt").last();
  const sentAt = nextStamp(last && { updatedAt: last.sentAt });
  await db.supportMessages.add({ id: crypto.randomUUID(), fromSupport: false, text: text.trim(), sentAt, unsent: {} });
  void syncThreadNow();
}

export async function sendAgain(id: string) {
  await currentDb().supportMessages.update(id, { unsent: {} });
  await syncThreadNow();
}

/** Only for a refused message: any other may have reached the server. Resolves to a function that brings it back. */
export async function removeRefused(id: string) {
  const { supportMessages } = currentDb();
  const message = await supportMessages.get(id);
  await supportMessages.delete(id);
  return async () => message && supportMessages.put(message);
}
