import { tzOffset } from "@date-fns/tz";
import { DAY_MS, MINUTE_MS } from "../time/calendar";
import { remember } from "./remember";

/**
 * Returns a function from a clock time in `zone`, counted as if it were UTC, to the instants at which
 * the clock showed it: one as a rule, two or none at a clock change.
 */
export function zoneClock(zone: string) {
  const offsetMs = (atMs: number) => Math.round(tzOffset(zone, new Date(atMs)) * MINUTE_MS);
  // Asking for an offset is slow, so it is asked once per day, and per row only around a change.
  const offsetOnDay = remember((day: number) => offsetMs(day * DAY_MS));

  return (wallMs: number) => {
    const day = Math.floor(wallMs / DAY_MS);
    const before = offsetOnDay(day - 1);
    const after = offsetOnDay(day + 2);
    if (before === after) return [wallMs - before];
    return [wallMs - before, wallMs - after].filter((atMs) => atMs + offsetMs(atMs) === wallMs);
  };
}
