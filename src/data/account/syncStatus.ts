import { createContext, useContext } from "react";
import type { Kind } from "../schema/records";
import { lacksBefore } from "../store/arrival";
import { outboxKey, parseOutboxKey, type Database, type OutboxEntry } from "../store/database";
import { unsentPhotos } from "../store/photos";
import { currentDb, session, useQuery } from "../store/session";
import { useSignal } from "../store/signal";
import { syncFailure, syncNow } from "../sync/schedule";
import { photoFailure } from "../sync/sendPhotos";

/** Null once the server has the entry. */
export type SyncMark = OutboxEntry | null;

// The sample patient has no server to wait for.
const hasAccount = () => Boolean(session.get()?.token);

export async function withSyncMarks<T extends { id: string }>(db: Database, kind: Kind, entries: T[]) {
  // One range instead of a look-up per entry: a sensor's day has 288.
  const keys = entries.map(({ id }) => outboxKey(kind, id)).sort();
  const isAsked = hasAccount() && keys.length > 0;
  const pending = isAsked ? await db.outbox.where("key").between(keys[0], keys.at(-1), true, true).toArray() : [];
  const marks = new Map(pending.map((mark) => [mark.key, mark]));
  return entries.map((entry): T & { mark: SyncMark } => ({
    ...entry,
    mark: marks.get(outboxKey(kind, entry.id)) ?? null,
  }));
}

const refusedEntries = (db: Database) => db.outbox.orderBy("refusal").toArray();

async function countUnsent(db: Database) {
  const [entryCount, photoCount, messages] = await Promise.all([
    db.outbox.count(),
    unsentPhotos(db).count(),
    db.supportMessages.toArray(),
  ]);
  return entryCount + photoCount + messages.filter(({ unsent }) => unsent).length;
}

async function loadOutbox(db: Database) {
  const [refused, lackingBefore, pendingCount] = await Promise.all([
    refusedEntries(db),
    lacksBefore(db.table("syncState")),
    hasAccount() ? countUnsent(db) : 0,
  ]);
  return {
    pendingCount,
    refused: refused.map((mark) => ({ ...parseOutboxKey(mark.key), mark })),
    areEntriesArriving: Boolean(lackingBefore),
  };
}

export const useLoadedOutbox = () => useQuery((db) => db.consistently(() => loadOutbox(db)), []);

/** Every screen shows it, and Ionic keeps them all alive, so it is loaded once, above them. */
export const OutboxContext = createContext<ReturnType<typeof useLoadedOutbox>>(undefined);

export function useSyncStatus() {
  const [ofEntries, ofPhotos] = [useSignal(syncFailure), useSignal(photoFailure)];
  return { failure: ofEntries ?? ofPhotos, pendingCount: 0, refused: [], ...useContext(OutboxContext) };
}

/** Forms and messages that were begun and not saved. They never leave this phone. */
export const countDrafts = () => currentDb().drafts.count();

/** Sends everything now, refused entries included. Returns the number of entries that the server still lacks. */
export async function syncEverything() {
  const db = currentDb();
  await db.atomically(async () => db.outbox.bulkPut((await refusedEntries(db)).map(({ key }) => ({ key }))));
  const pendingBefore = await countUnsent(db);
  await syncNow();
  // A 401 closes the database, having sent nothing.
  return db.isOpen() ? countUnsent(db) : pendingBefore;
}
