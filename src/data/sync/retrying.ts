import { ApiError } from "./apiError";

const FIRST_DELAY_MS = 1000;
const LONGEST_DELAY_MS = 60_000;

/**
 * Runs `attempt` now, on request, and whenever the connection or the app comes back, never twice at once. After a
 * failure that may pass it tries again, each time waiting about twice as long. `run` resolves to whether it succeeded.
 */
export function keepTrying(attempt: () => Promise<void>) {
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let latest = Promise.resolve(false);
  let isQueued = false;
  const stopped = new AbortController();

  function run() {
    if (isQueued) return latest;
    isQueued = true;
    return (latest = latest.then(async () => {
      isQueued = false;
      clearTimeout(timer);
      if (stopped.signal.aborted) return false;
      try {
        await attempt();
        failures = 0;
        return true;
      } catch (error) {
        if (error instanceof ApiError && !error.isPassing) return false;
        const delayMs = Math.min(LONGEST_DELAY_MS, FIRST_DELAY_MS * 2 ** failures++);
        // The random part keeps phones from all returning at once after an outage.
        timer = setTimeout(() => void run(), delayMs * (0.5 + Math.random() / 2));
        return false;
      }
    }));
  }

  const runIfVisible = () => void (document.hidden || run());
  addEventListener("online", () => void run(), { signal: stopped.signal });
  document.addEventListener("visibilitychange", runIfVisible, { signal: stopped.signal });
  void run();
  return { run, runIfVisible, stop: () => stopped.abort() };
}
