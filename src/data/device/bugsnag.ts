import Bugsnag, { type Event } from "@bugsnag/js";
import type { CrashCollector } from "../schema/replies";

/** Any object can be thrown, and its `name` may then be a food's. */
const ERROR_CLASS = /^[A-Za-z]{0,40}(Error|Exception)$/;
const APP_SCRIPT = /\/assets\/[\w.-]+\.js$/;

/**
 * Leaves the kind of error and its places in the app's own scripts. A message can quote anything that was typed. So can
 * a frame, since the further lines of a message are parsed as frames, and metadata, which holds a thrown value.
 */
function strip(event: Event) {
  for (const error of event.errors) {
    error.errorClass = ERROR_CLASS.test(error.errorClass) ? error.errorClass : "Error";
    error.errorMessage = "";
    error.stacktrace = error.stacktrace.flatMap(({ file = "", lineNumber, columnNumber }) => {
      const [script] = APP_SCRIPT.exec(file) ?? [];
      return script ? [{ file: script, lineNumber, columnNumber }] : [];
    });
  }
  // The library has no call that clears every section.
  Object.assign(event, { _metadata: {}, context: undefined, device: {} });
  // Given no address, Bugsnag would record the one that the report came from.
  event.request = { clientIp: "[REDACTED]" };
}

export function createReporter({ apiKey, endpoint }: CrashCollector, userId: string) {
  const client = Bugsnag.createClient({
    apiKey,
    // The library wants both, though it sends no sessions.
    endpoints: { notify: endpoint, sessions: endpoint },
    appVersion: import.meta.env.VITE_APP_VERSION as string,
    releaseStage: "production",
    user: { id: userId },
    // It gathers nothing by itself, so every report passes through `strip`.
    autoDetectErrors: false,
    autoTrackSessions: false,
    enabledBreadcrumbTypes: [],
    trackInlineScripts: false,
    collectUserIp: false,
    generateAnonymousId: false,
    logger: null,
  });

  return {
    note: (step: string, type: "navigation" | "state") => client.leaveBreadcrumb(step, {}, type),
    // A callback given here runs after those of the library's plugins, which add the page's address.
    report: (thrown: unknown) =>
      client.notify(thrown as Error, (event) => {
        strip(event);
        event.severity = "error";
        event.unhandled = true;
      }),
  };
}

export type Reporter = ReturnType<typeof createReporter>;
