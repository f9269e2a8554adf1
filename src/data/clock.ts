import { createSignal, useSignal } from "./store/signal";
import { dateOf, MINUTE_MS, wallClock } from "./therapy/calendar";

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

let uses12Hours: boolean | undefined;

/** A time of day such as `14:05`, written as the phone writes it. */
export function formatTimeOfDay(time: string) {
  uses12Hours ??= new Intl.DateTimeFormat(undefined, { hour: "numeric" }).resolvedOptions().hour12;
  const hour = Number(time.slice(0, 2));
  return uses12Hours ? `${hour % 12 || 12}${time.slice(2)}\u00a0${hour < 12 ? "am" : "pm"}` : time;
}

export const formatTime = (at: number | string, zone: string) =>
  formatTimeOfDay(wallClock(new Date(at).getTime(), zone).slice(11));
