import { TZDate, tzOffset } from "@date-fns/tz";
import { memoize } from "../memoize";

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** No glucose diary is older. An earlier date is a typing mistake. */
export const EARLIEST_DATE = "2000-01-01";

/** Clocks differ a little, and a meal may be logged just before the first bite. */
export const isInFuture = (atMs: number, nowMs: number) => atMs > nowMs + 15 * MINUTE_MS;

export const startOfMinute = (atMs: number) => Math.floor(atMs / MINUTE_MS) * MINUTE_MS;

export const toInstant = (atMs: number) => new Date(atMs).toISOString();

/**
 * Gives a function from an instant to the milliseconds that the clocks of `zone` are then ahead of UTC. Asking `Intl` is
 * slow, so it is asked once for each day, and for each instant only on the day of a clock change.
 */
export const offsetIn = memoize((zone: string) => {
  const ask = (atMs: number) => Math.round(tzOffset(zone, new Date(atMs)) * MINUTE_MS);
  const atStartOf = memoize((day: number) => ask(day * DAY_MS));
  return (atMs: number) => {
    const day = Math.floor(atMs / DAY_MS);
    const offsetMs = atStartOf(day);
    return offsetMs === atStartOf(day + 1) ? offsetMs : ask(atMs);
  };
});

/** What a clock in `zone` shows, as `2027-01-05T08:30`. */
export const wallClock = (atMs: number, zone: string) => toInstant(atMs + offsetIn(zone)(atMs)).slice(0, 16);

export const dateOf = (atMs: number, zone: string) => wallClock(atMs, zone).slice(0, 10);

export const timeOf = (atMs: number, zone: string) => wallClock(atMs, zone).slice(11);

/** The instant at which a clock in `zone` shows `2027-01-05T08:30`. A time that a clock change omits moves forward. */
export function instantOfWallClock(clock: string, zone: string) {
  const [year = NaN, month = NaN, day = NaN, hour = 0, minute = 0] = clock.split(/[-T:]/).map(Number);
  return new TZDate(year, month - 1, day, hour, minute, zone).getTime();
}

export const startOfDate = (date: string, zone: string) => instantOfWallClock(date, zone);

// A bare date parses as midnight UTC, where every day has 24 hours: no clock change can shift these two.
export const addDays = (date: string, days: number) => toInstant(Date.parse(date) + days * DAY_MS).slice(0, 10);

export const daysBetween = (from: string, to: string) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

export const datesBetween = (from: string, to: string) =>
  Array.from({ length: Math.max(0, daysBetween(from, to) + 1) }, (_, day) => addDays(from, day));

/** The first and last date of the month that holds `date`. */
export function monthOf(date: string) {
  const from = `${date.slice(0, 8)}01`;
  return { from, to: addDays(`${addDays(from, 31).slice(0, 8)}01`, -1) };
}
