import { addDays, dateOf, DAY_MS, HOUR_MS, startOfDate, toInstant } from "./calendar";

// An entry keeps the day and the clock time of the place where it was made. One that names no zone follows the phone.

export const dateOfMeal = ({ eatenAt, zone }: { eatenAt: string; zone?: string }, phoneZone: string) =>
  dateOf(Date.parse(eatenAt), zone ?? phoneZone);

/** From the first instant at which it is `from` anywhere on earth to the last at which it is `to`. */
export const spanOfDates = (from: string, to: string) =>
  [Date.parse(from) - 14 * HOUR_MS, Date.parse(to) + DAY_MS + 12 * HOUR_MS] as const;

export const lastDateOnEarth = (nowMs: number) => dateOf(nowMs + 14 * HOUR_MS, "UTC");

/** Tells whether an instant falls on `date` in a zone. Each zone is worked out once, as a sensor's day has 288. */
export function onDate(date: string) {
  const days = new Map<string, string[]>();
  return (instant: string, zone: string) => {
    if (!days.has(zone))
      days.set(
        zone,
        [date, addDays(date, 1)].map((day) => toInstant(startOfDate(day, zone))),
      );
    const [start = "", end = ""] = days.get(zone)!;
    return instant >= start && instant < end;
  };
}

/** A meal this near tells where the patient was. */
export const SAME_PLACE_MS = 12 * HOUR_MS;

/** A sensor's file does not say where it was worn, so its readings go with the nearest meal. */
export function zoneNear(atMs: number, meals: readonly { atMs: number; zone: string }[]) {
  let nearest: { distanceMs: number; zone?: string } = { distanceMs: SAME_PLACE_MS };
  for (const meal of meals) {
    const distanceMs = Math.abs(meal.atMs - atMs);
    if (distanceMs < nearest.distanceMs) nearest = { distanceMs, zone: meal.zone };
  }
  return nearest.zone;
}

/** Looks up a typed reading's own zone, or else the one in which its file was read. */
export function zoneOfReading(imports: readonly { id: string; zone?: string }[]) {
  const importZones = new Map<string | undefined, string | undefined>(imports.map(({ id, zone }) => [id, zone]));
  return ({ zone, importId }: { zone?: string; importId?: string }) => zone ?? importZones.get(importId);
}
