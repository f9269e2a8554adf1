import { useLiveQuery } from "dexie-react-hooks";
import { StillArriving } from "./arrival";
import { Database } from "./database";
import { createPersistentSignal } from "./persistentSignal";
import { createStoredSignal } from "./signal";

/** The sample patient has no account, and lives on this phone only. */
export type Session = { email: string; userId: string; token: string } | { email: null; userId: null; token: null };

export const session = createPersistentSignal<Session>("session");

/** What Welcome has to say about the end of the last session. */
export const welcomeNotice = createStoredSignal<"expired" | "deletedElsewhere" | "deletionRefused">("notice");

const DIARY_PREFIX = "diary:";

/** By address, not by user id: a server restored from an older backup gives the same person a new id. */
export const databaseName = (email: string | null) => (email === null ? "sample" : DIARY_PREFIX + email);

export const addressesWithDiary = async () =>
  (await Database.getDatabaseNames()).flatMap((name) =>
    name.startsWith(DIARY_PREFIX) ? name.slice(DIARY_PREFIX.length) : [],
  );

let open: Database | undefined;

export function currentDb() {
  const current = session.get();
  if (!current) throw new Error("Nobody is signed in.");
  return (open ??= new Database(databaseName(current.email)));
}

session.subscribe(() => {
  const current = session.get();
  if (current && open?.name === databaseName(current.email)) return;
  // Closed for good, so that a query or a reply still under way cannot bring a wiped database back.
  open?.close();
  open = undefined;
});

function whileArriving(error: unknown) {
  if (error instanceof StillArriving) return undefined;
  throw error;
}

export const runQuery = async <T>(query: (db: Database) => Promise<T>) =>
  session.get() ? query(currentDb()).catch(whileArriving) : undefined;

/** Undefined while loading, and while entries that it needs are on their way. Runs again whenever what it read changes. */
export function useQuery<T>(query: (db: Database) => Promise<T>, deps: unknown[]) {
  return useLiveQuery(async () => runQuery(query), deps);
}
