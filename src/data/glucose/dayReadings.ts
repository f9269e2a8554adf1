import type { Database } from "../store/database";
import { importsSince, mealsBetween, readingsBetween } from "../store/queries";
import { onDate, SAME_PLACE_MS, spanOfDates, zoneNear, zoneOfReading } from "../time/places";

/** The readings that were taken on `date` where the patient was, each with that place's zone. */
export async function readingsOfDate(db: Database, date: string, phoneZone: string) {
  const [fromMs, toMs] = spanOfDates(date, date);
  const [readings, meals, imports] = await Promise.all([
    readingsBetween(db, fromMs, toMs),
    mealsBetween(db, fromMs - SAME_PLACE_MS, toMs + SAME_PLACE_MS),
    importsSince(db, fromMs),
  ]);
  const places = meals.map(({ eatenAt, zone = phoneZone }) => ({ atMs: Date.parse(eatenAt), zone }));
  const zoneOf = zoneOfReading(imports);
  const isOnDate = onDate(date);
  return readings.flatMap((reading) => {
    const { takenAt } = reading;
    const zone = reading.zone ?? zoneNear(Date.parse(takenAt), places) ?? zoneOf(reading) ?? phoneZone;
    return isOnDate(takenAt, zone) ? { ...reading, zone } : [];
  });
}
