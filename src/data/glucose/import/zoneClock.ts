import { DAY_MS, offsetIn } from "../../time/calendar";

/**
 * Returns a function from a clock time in `zone`, counted as if it were UTC, to the instants at which
 * the clock showed it: one as a rule, two or none at a clock change.
 */
export function zoneClock(zone: string) {
  const offsetMs = offsetIn(zone);
  return (wallMs: number) => {
    const before = offsetMs(wallMs - DAY_MS);
    const after = offsetMs(wallMs + DAY_MS);
    if (before === after) return [wallMs - before];
    return [wallMs - before, wallMs - after].filter((atMs) => atMs + offsetMs(atMs) === wallMs);
  };
}
