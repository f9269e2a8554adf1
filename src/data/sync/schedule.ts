import { liveQuery } from "dexie";
import { AFTER_FIRST_TAP_MS, whenIdle } from "../idle";
import { ACCOUNT_DELETED } from "../schema/protocol";
import { currentDb, session, welcomeNotice, type Session } from "../store/session";
import { createSignal } from "../store/signal";
import { api } from "./api";
import { ApiError } from "./apiError";
import { describeFailure } from "./describeFailure";
import { leave, runCleanups } from "./leaving";
import { Pace } from "./pace";
import { keepTrying } from "./retrying";
import { syncRound } from "./round";
import { keepSendingPhotos } from "./sendPhotos";
import { syncThread } from "./thread";

/** Lets a form finish closing first, and gathers the writes of a few quick taps into one request. */
const AFTER_SAVE_MS = 400;
const PULL_EVERY_MS = 60_000;

/** Why the last round failed, or null if it did not. */
export const syncFailure = createSignal<{ message: string; isPassing: boolean } | null>(null);

async function endSession(ended: Session, { code }: ApiError) {
  welcomeNotice.set(code === ACCOUNT_DELETED ? "deletedElsewhere" : "expired");
  // A plain 401 drops the token and nothing else: what is pending goes out after the next sign-in.
  if (code === ACCOUNT_DELETED) await leave(ended, null);
  else session.set(null);
}

function startSyncing(own: Session & { token: string }) {
  const { token } = own;
  const db = currentDb();
  const pace = new Pace();
  const isCurrent = () => session.get()?.token === token;

  const photos = keepSendingPhotos(db, api.photosFor(token));
  const runner = keepTrying(async () => {
    try {
      // Once the session is gone, only this tells whose diary it is, and so whether that account was deleted.
      if ((await db.syncState.get("owner")) !== own.userId) await db.syncState.put(own.userId, "owner");
      // Two tabs share one database, and their replies must not be applied out of order.
      await navigator.locks.request(db.name, () => syncRound(db, api.exchangeFor(token), pace));
      if (isCurrent()) syncFailure.set(null);
      void photos.run();
    } catch (error) {
      if (!isCurrent()) return;
      if (!(error instanceof ApiError)) syncFailure.set({ message: describeFailure(error), isPassing: false });
      else if (error.status === 401) await endSession(own, error);
      else syncFailure.set({ message: error.message, isPassing: error.isPassing });
      throw error;
    }
  });

  // On its own, so that a long import does not hold up a question. The diary's rounds deal with a dead token.
  const thread = keepTrying(() =>
    navigator.locks.request(`${db.name} thread`, () => syncThread(db, api.threadFor(token))),
  );

  async function pull() {
    runner.runIfVisible();
    if ((await db.supportMessages.count()) > 0) thread.runIfVisible();
  }

  let afterSave: ReturnType<typeof setTimeout> | undefined;
  const outbox = liveQuery(() => db.outbox.filter((entry) => entry.refusal === undefined).first()).subscribe((next) => {
    clearTimeout(afterSave);
    if (next) afterSave = setTimeout(() => void runner.run(), AFTER_SAVE_MS);
  });
  const pulling = setInterval(() => void pull(), PULL_EVERY_MS);

  return {
    run: () => Promise.all([runner.run().then(photos.run), thread.run()]),
    catchUp: async () => (await Promise.all([runner.run(), thread.run()])).every(Boolean),
    runThread: thread.run,
    stop() {
      runner.stop();
      thread.stop();
      photos.stop();
      outbox.unsubscribe();
      clearInterval(pulling);
      syncFailure.set(null);
    },
  };
}

let syncing: ReturnType<typeof startSyncing> | undefined;

function restart() {
  const current = session.get();
  syncing?.stop();
  syncing = current?.token ? startSyncing(current) : undefined;
}

/** Resolves when a round that began after this call has ended, well or badly. */
export const syncNow = async () => syncing?.run();

/** Fetches the records and messages that this phone lacks. Resolves to whether it could. */
export async function catchUp() {
  if (!syncing) restart();
  // The sample patient has no account to fetch from.
  return syncing?.catchUp() ?? true;
}

export const syncThreadNow = async () => syncing?.runThread();

export function followSession() {
  session.subscribe(restart);
  // Home is drawn from what the phone has, before the network gets any time.
  void whenIdle(AFTER_FIRST_TAP_MS).then(() => {
    if (!syncing) restart();
    void runCleanups();
  });
}
