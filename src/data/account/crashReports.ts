import { dequal } from "dequal/lite";
import type { Reporter } from "../device/bugsnag";
import { session } from "../store/session";
import { createStoredSignal, useSignal } from "../store/signal";
import { syncFailure } from "../sync/schedule";
import { refreshServerInfo, serverInfo } from "./account";

/** The user who opted in on this phone. It is outside the diary, so that a diary that fails to open is reported too. */
const optedIn = createStoredSignal<string>("crashReports");

function permitted() {
  const [collector, userId] = [serverInfo.get()?.crashCollector, session.get()?.userId];
  return collector && userId && userId === optedIn.get() ? { collector, userId } : null;
}

/** Null where there is nothing to choose: the operator has set no key, or this is the sample patient. */
export function useCrashReports() {
  const [collector, userId] = [useSignal(serverInfo)?.crashCollector, useSignal(session)?.userId];
  const isOn = useSignal(optedIn) === userId;
  return collector && userId ? { isOn, turn: (on: boolean) => optedIn.set(on ? userId : null) } : null;
}

let reporter: { setUpFor: object; loading: Promise<Reporter> } | undefined;

/** The library loads at its first use, and what happens meanwhile waits for it, in order. */
function withReporter(use: (reporter: Reporter) => void) {
  const now = permitted();
  if (!now) return;
  if (!reporter || !dequal(reporter.setUpFor, now)) {
    const loading = import("../device/bugsnag").then(({ createReporter }) => createReporter(now.collector, now.userId));
    reporter = { setUpFor: now, loading };
  }
  // A failure here must not become the next crash.
  reporter.loading.then((loaded) => permitted() && use(loaded)).catch(() => (reporter = undefined));
}

export const reportCrash = (thrown: unknown) => withReporter(({ report }) => report(thrown));

/** A tab and its screen. What follows them in an address is an id or a date. */
export function noteScreen(path: string) {
  const [screen] = /^(\/[a-z]+(?=\/|$)){1,2}/.exec(path) ?? [];
  if (screen) withReporter(({ note }) => note(screen, "navigation"));
}

export function watchForCrashes() {
  addEventListener("error", ({ error }) => reportCrash(error));
  addEventListener("unhandledrejection", ({ reason }) => reportCrash(reason));
  syncFailure.subscribe(() => withReporter(({ note }) => note(syncFailure.get() ? "Sync failed" : "Synced", "state")));

  session.subscribe(() => session.get() ?? optedIn.set(null));
  // The operator may have changed or withdrawn the key since this phone last asked.
  if (permitted()) void refreshServerInfo();
}
