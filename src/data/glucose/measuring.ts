import { loadPatient, usePatient } from "../account/patient";
import { readClock, useClock } from "../clock";
import type { Measuring } from "../schema/measuring";
import type { Database } from "../store/database";
import { currentDb, useQuery } from "../store/session";
import { save, saveSingle } from "../store/write";
import { addDays, dateOf, datesBetween, startOfDate, startOfMinute, toInstant } from "../time/calendar";
import { meterResultsSince } from "./meterResults";
import { hoursCovered } from "./rules/coverage";
import { TEST_DAYS } from "./rules/phase";
import { restartOn } from "./testStart";

/** The days that a patient spent waiting for a device are no days of her test, so it begins with her first reading. */
function saveMeasuring(measuring: Measuring) {
  const db = currentDb();
  const { nowMs, zone } = readClock();
  return db.atomically(async () => {
    const { device, testStart, reports } = await loadPatient(db);
    await saveSingle(db, "measuring", measuring);
    if (device !== "none" || !testStart || reports.some((report) => report.testStart === testStart.date)) return;
    const [first] = await db.readings.samplesBetween(startOfDate(testStart.date, zone), nowMs);
    if (first && dateOf(first.atMs, zone) > testStart.date) await restartOn(db, dateOf(first.atMs, zone));
  });
}

export const setDevice = (device: Measuring["device"]) => saveMeasuring({ device });

/** Counting strips also says that the patient uses a meter. */
export const countStrips = (count: number) =>
  saveMeasuring({ device: "meter", strips: { count, countedAt: toInstant(startOfMinute(Date.now())) } });

/** A file with readings of the test says that the wait for a sensor is over. */
export async function endWaitIfMeasured() {
  const { device, testStart } = await loadPatient(currentDb());
  if (device === "none" && testStart && (await hasReadingsSince(testStart.date))) await setDevice("sensor");
}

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
