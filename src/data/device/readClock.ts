import { dateOf } from "../time/calendar";

export function readClock() {
  const nowMs = Date.now();
  const zone = new Intl.DateTimeFormat().resolvedOptions().timeZone;
  return { nowMs, zone, today: dateOf(nowMs, zone) };
}
