/** A timer that is later than this was held up by other work. */
const LATE_MS = 30;

let runningCount = 0;
let endedCount = 0;

/** Marks what a screen waits for: its code, or a query. */
export function awaited<T>(work: Promise<T>) {
  runningCount += 1;
  return work.finally(() => {
    runningCount -= 1;
    endedCount += 1;
  });
}

async function untilQuiet(quietMs: number) {
  let isQuiet = false;
  while (!isQuiet) {
    const [endedBefore, dueMs] = [endedCount, performance.now() + quietMs];
    await new Promise((resolve) => setTimeout(resolve, quietMs));
    isQuiet = runningCount === 0 && endedCount === endedBefore && performance.now() < dueMs + LATE_MS;
  }
}

/** Those who wait share one lull. Otherwise the first one's work would end it for the others. */
const coming = new Map<number, Promise<void>>();

/**
 * Resolves once no screen has waited for anything for `quietMs`. Work in the background begins with it: after a fixed
 * delay it would, on a slow phone, fall into the start or into a tap. Safari has no `requestIdleCallback`.
 */
export function lull(quietMs = 50) {
  if (!coming.has(quietMs))
    coming.set(
      quietMs,
      untilQuiet(quietMs).then(() => void coming.delete(quietMs)),
    );
  return coming.get(quietMs)!;
}

let queue: Promise<unknown> = Promise.resolve();

/** Prepares something that a later tap will need. One at a time, so that a tap never waits behind more than one. */
export function inLull(prepare: () => unknown) {
  queue = queue
    .then(() => lull())
    .then(prepare)
    .catch(() => undefined);
}
