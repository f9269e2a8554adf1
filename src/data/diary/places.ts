import { useClock } from "../clock";
import { meterResultsSince } from "../glucose/meterResults";
import { loadHeadacheDiary } from "../headache/queries";
import type { Database } from "../store/database";
import { importsSince, mealsBetween } from "../store/queries";
import { useQuery } from "../store/session";
import { sharedQuery } from "../store/sharedQuery";
import { addDays, dateOf, toInstant } from "../time/calendar";
import { lastDateOnEarth, spanOfDates } from "../time/places";
import type { Place } from "../time/zoneChoice";

/** Where the entries from the day before `date` to the day after were made, in time order. */
async function loadPlaces(db: Database, date: string): Promise<Place[]> {
  const [fromMs, toMs] = spanOfDates(addDays(date, -1), addDays(date, 1));
  const [meals, results] = await Promise.all([
    mealsBetween(db, fromMs, toMs),
    meterResultsSince(db, toInstant(fromMs)),
  ]);
  return [...meals, ...results]
    .map((entry) => ({ atMs: Date.parse("eatenAt" in entry ? entry.eatenAt : entry.takenAt), zone: entry.zone }))
    .flatMap(({ atMs, zone }) => (zone && atMs <= toMs ? { atMs, zone } : []))
    .sort((a, b) => a.atMs - b.atMs);
}

export const usePlacesAround = (date: string) => useQuery((db) => loadPlaces(db, date), [date]);

const useLastDateWithEntries = sharedQuery(async (db, today: string, last: string) => {
  if (last === today) return today;
  const [places, imports, { days, intakes }] = await Promise.all([
    loadPlaces(db, last),
    importsSince(db, spanOfDates(today, today)[0]),
    loadHeadacheDiary(db, { from: today, to: last }),
  ]);
  const imported = imports.flatMap(({ lastAt, zone }) => (zone ? { atMs: Date.parse(lastAt), zone } : []));
  const dates = [
    ...[...places, ...imported].map(({ atMs, zone }) => dateOf(atMs, zone)),
    ...[...days, ...intakes].map(({ date }) => date),
  ];
  return dates.reduce((latest, date) => (date > latest && date <= last ? date : latest), today);
});

/** The diary's last page: today, or after a journey west a later day that has entries already. */
export function useLastDiaryDate() {
  const { today, nowMs } = useClock();
  return useLastDateWithEntries(today, lastDateOnEarth(nowMs)) ?? today;
}
