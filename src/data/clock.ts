import { createSignal, useSignal } from "./store/signal";
import { dateOf, MINUTE_MS } from "./time/calendar";

export function readClock() {
  const nowMs = Date.now();
  const zone = new Intl.DateTimeFormat().resolvedOptions().timeZone;
  return { nowMs, zone, today: dateOf(nowMs, zone) };
}

const clock = createSignal(readClock());

function tickEachMinute() {
  setTimeout(
    () => {
      clock.set(readClock());
      tickEachMinute();
    },
    MINUTE_MS - (Date.now() % MINUTE_MS),
  );
}

tickEachMinute();
// Timers stand still while the app is in the background, and the zone may have changed meanwhile.
document.addEventListener("visibilitychange", () => clock.set(readClock()));

/** The time to the minute, the user's zone, and today's date there. */
export const useClock = () => useSignal(clock);
