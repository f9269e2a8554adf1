import { useEffect, useState } from "react";

/** Lets a screen that has just opened be painted. Safari has no `requestIdleCallback`. */
const AFTER_OPENING_MS = 50;
/** Lets the first tap, which has the most to wait for, go first. */
export const AFTER_FIRST_TAP_MS = 1000;

let endStart: () => void;
const start = new Promise<void>((resolve) => (endStart = resolve));

/** Every screen calls this. Until the first is there, nothing else may load. */
export const useEndOfStart = () => useEffect(endStart, []);

/** Resolves when work may begin that no screen waits for. */
export const whenIdle = (pauseMs = AFTER_OPENING_MS) =>
  start.then(() => new Promise((resolve) => setTimeout(resolve, pauseMs)));

/** False at first, so that long work for later does not hold up the opening of the caller's screen. */
export function useIsIdle(pauseMs?: number) {
  const [isIdle, setIdle] = useState(false);
  useEffect(() => void whenIdle(pauseMs).then(() => setIdle(true)), [pauseMs]);
  return isIdle;
}

let queue: Promise<unknown> = whenIdle(AFTER_FIRST_TAP_MS);

/**
 * Prepares what a later tap will need. One at a time, so that a tap never waits behind more than one. A failure is left
 * for that tap to report.
 */
export function prefetch(prepare: () => unknown) {
  queue = queue.then(prepare).catch(() => undefined);
}
