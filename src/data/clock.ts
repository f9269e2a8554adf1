import { readClock } from "./device/readClock";
import { createSignal, useSignal } from "./store/signal";
import { MINUTE_MS } from "./time/calendar";

export { readClock };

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
