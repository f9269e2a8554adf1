import { Dexie } from "dexie";
import { removeSharedFiles } from "../device/files";
import { createPersistentSignal } from "../store/persistentSignal";
import { databaseName, session, welcomeNotice, type Session } from "../store/session";
import { createSignal } from "../store/signal";
import { api } from "./api";
import { ApiError } from "./apiError";
import { keepTrying } from "./retrying";

/** What is left to do after a user has gone. It lives outside their database, so it outlasts the wipe and a restart. */
interface Cleanup {
  id: string;
  database: string | null;
  /** Release 0.2.0 kept no address. */
  request: { action: "logout" | "deleteAccount"; token: string; userId: string; email?: string } | null;
}

// The key is the one that earlier releases stored them under.
export const cleanups = createPersistentSignal<Cleanup[]>("errands");

/** Accounts that were to be deleted, and still exist because their sign-in had expired. */
export const refusedDeletions = createPersistentSignal<{ userId: string; email?: string }[]>("refusedDeletions");

/** By its address too, as a restored server can have given the account a new id. */
function forgetRefusal({ userId, email }: { userId: string; email?: string }) {
  const left = (refusedDeletions.get() ?? []).filter((one) => one.userId !== userId && !(email && one.email === email));
  refusedDeletions.set(left.length > 0 ? left : null);
}

/** Not stored: the next person to open the app must not learn that someone had an account. */
export const isDeletionConfirmed = createSignal(false);
session.subscribe(() => isDeletionConfirmed.set(false));

function update({ id }: Cleanup, done: Partial<Cleanup>) {
  const left = (cleanups.get() ?? [])
    .map((cleanup) => (cleanup.id === id ? { ...cleanup, ...done } : cleanup))
    .filter((cleanup) => cleanup.database ?? cleanup.request);
  cleanups.set(left.length > 0 ? left : null);
}

async function wipeDatabases() {
  for (const cleanup of cleanups.get() ?? []) {
    if (!cleanup.database) continue;
    await Dexie.delete(cleanup.database);
    await removeSharedFiles();
    update(cleanup, { database: null });
  }
}

async function tellServer() {
  for (const cleanup of cleanups.get() ?? []) {
    if (!cleanup.request) continue;
    const { action, token, ...account } = cleanup.request;
    try {
      await api[action](token);
      if (action === "deleteAccount") forgetRefusal(account);
      if (action === "deleteAccount" && !session.get()) isDeletionConfirmed.set(true);
    } catch (error) {
      // Only a dead token is final. Anything else is tried again, until the server has confirmed.
      if (!(error instanceof ApiError) || error.status !== 401) throw new Error("Not confirmed yet.", { cause: error });
      if (action === "deleteAccount") refusedDeletions.set([...(refusedDeletions.get() ?? []), account]);
    }
    update(cleanup, { request: null });
  }
}

/** The owner may have deleted the account on another phone. */
async function checkRefusals() {
  for (const { userId, email } of refusedDeletions.get() ?? []) {
    if (email && (await api.isDeleted({ userId, email }))) forgetRefusal({ userId });
  }
}

let runner: ReturnType<typeof keepTrying> | undefined;

export function runCleanups() {
  runner ??= keepTrying(() => wipeDatabases().then(tellServer).then(checkRefusals));
  return runner.run();
}

function addCleanup(email: string | null, request: Cleanup["request"]) {
  cleanups.set([...(cleanups.get() ?? []), { id: crypto.randomUUID(), database: databaseName(email), request }]);
}

/** For a diary whose session has ended already. */
export function removeDiary(email: string) {
  addCleanup(email, null);
  return wipeDatabases();
}

/**
 * Ends a session and wipes its data at once, even if a 401 ended it while the patient was being asked. The server hears
 * of it as soon as it can be reached.
 */
export async function leave({ email, token, userId }: Session, action: "logout" | "deleteAccount" | null) {
  addCleanup(email, action && token !== null ? { action, token, userId, email } : null);
  if (session.get()?.email === email) session.set(null);
  if (action) welcomeNotice.set(null);
  await wipeDatabases();
  void runCleanups();
}
