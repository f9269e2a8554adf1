import { readClock, useClock } from "./clock";
import { usePatient } from "./patient";
import type { Measuring } from "./schema/measuring";
import type { Database } from "./store/database";
import { meterResultsSince } from "./store/meterResults";
import { currentDb, useQuery } from "./store/session";
import { save, saveSingle } from "./store/write";
import { hoursCovered } from "./therapy/coverage";
import { TEST_DAYS } from "./therapy/phase";
import { addDays, datesBetween, startOfDate, startOfMinute, toInstant } from "./time/calendar";

export const setDevice = (device: Measuring["device"]) => saveSingle(currentDb(), "measuring", { device });

/** Counting strips also says that the patient uses a meter. */
export const countStrips = (count: number) =>
  saveSingle(currentDb(), "measuring", {
    device: "meter",
    strips: { count, countedAt: toInstant(startOfMinute(Date.now())) },
  });

/** Null if the strips have not been counted. */
export const loadStripsLeft = async (db: Database, strips: Measuring["strips"]) =>
  strips ? Math.max(0, strips.count - (await meterResultsSince(db, strips.countedAt)).length) : null;

export async function hasReadingsSince(date: string) {
  const last = await currentDb().readings.lastSampleBefore(Date.now());
  return last !== undefined && last.atMs >= startOfDate(date, readClock().zone);
}

export function setUnmeasured(mealId: string, isUnmeasured: boolean) {
  const db = currentDb();
  return db.atomically(async () => {
    const meal = await db.indexed("meal").get(mealId);
    if (meal && !meal.deleted) await save(db, "meal", mealId, { ...meal.data, isUnmeasured });
  });
}

/** The hours of each of the test's days that have readings. Null for a day that is still to come. */
export function useCoverage() {
  const start = usePatient().testStart.date;
  const { today, zone } = useClock();
  return useQuery(
    async (db) => {
      const dates = datesBetween(start, addDays(start, TEST_DAYS - 1));
      const edgesMs = [...dates, addDays(start, TEST_DAYS)].map((date) => startOfDate(date, zone));
      const timesMs = (await db.readings.samplesBetween(edgesMs[0]!, edgesMs.at(-1)!)).map(({ atMs }) => atMs);
      const ofDay = (day: number) => timesMs.filter((atMs) => atMs >= edgesMs[day]! && atMs <= edgesMs[day + 1]!);
      return dates.map((date, day) => ({ date, hours: date > today ? null : hoursCovered(ofDay(day)) }));
    },
    [start, today, zone],
  );
}
