import { createContext, useContext, useEffect, useMemo } from "react";
import { usePatient, type Patient } from "../account/patient";
import { readClock, useClock } from "../clock";
import { loadEvidenceOfDates, type Evidence } from "../meals/evidence";
import { assessFormed } from "../meals/rules/assessFormed";
import { formMeals } from "../meals/rules/forming";
import { countObstacles } from "../meals/rules/rating";
import { currentDb, useQuery } from "../store/session";
import { storedResult } from "../store/storedResult";
import { saveSingle } from "../store/write";
import { dateOf, toInstant } from "../time/calendar";
import { dateOfMeal } from "../time/places";
import { loadStripsLeft } from "./measuring";
import { guidanceFor } from "./rules/nextStep";
import { isStartMisdated, phaseOf, testDayOf } from "./rules/phase";
import { testOf, testsOf } from "./rules/testMeals";
import { restartOn } from "./testStart";

const currentReport = ({ reports, testStart }: Patient) => reports.find((one) => one.testStart === testStart.date);

export function usePhase() {
  const patient = usePatient();
  const testDay = testDayOf(patient.testStart.date, useClock().today);
  const report = currentReport(patient);
  return { testDay, report, phase: phaseOf(testDay, report !== undefined) };
}

interface Loaded {
  start: string;
  evidence: Evidence;
  stripsLeft: number | null;
  noMealIds: string[];
  /** By the id of the entry that begins each meal. */
  dishKeys: Record<string, string>;
}

function progressOf(loaded: Loaded, device: Patient["device"], { nowMs, zone, today }: ReturnType<typeof readClock>) {
  const { start, evidence, stripsLeft, noMealIds, dishKeys } = loaded;
  const formed = formMeals(evidence.meals, ({ id }) => noMealIds.includes(id)).meals;
  const meals = assessFormed(formed, evidence, nowMs).map((meal) => ({ ...meal, dishKey: dishKeys[meal.id]! }));
  const typed = evidence.samples.filter(({ source }) => source === "manual");
  const guidance = guidanceFor({
    nowMs,
    testDay: testDayOf(start, today),
    device: device ?? null,
    stripsLeft,
    meals,
    hasMealToday: meals.some((meal) => dateOfMeal(meal, zone) === today),
    typedReadingTimesMs: typed.map(({ atMs }) => atMs),
    importTimes: evidence.imported.filter(({ toMs }) => dateOf(toMs, zone) >= start).map((one) => one.importedAt),
  });
  return { ...guidance, obstacles: countObstacles(meals) };
}

export type TestProgress = ReturnType<typeof progressOf>;

/** What was dated by the wrong clock is dated again, or the test would stay on day 1 until that day has come. */
function redateStart() {
  const db = currentDb();
  const { nowMs, today } = readClock();
  const now = toInstant(nowMs);
  return db.atomically(async () => {
    const [testStart, history] = await Promise.all([db.single("testStart"), db.single("history")]);
    await saveSingle(db, "testStart", {
      date: today,
      earlier: testStart?.earlier.filter((date) => date < today) ?? [],
    });
    if (history && history.completedAt > now) await saveSingle(db, "history", { ...history, completedAt: now });
  });
}

/** Null once the test has a report: the meals of the months that follow are assessed only when a screen needs them. */
export function useLoadedTestProgress(patient: Patient | null) {
  const clock = useClock();
  const start = patient && !currentReport(patient) ? patient.testStart.date : null;
  const device = patient?.device;
  const loaded = useQuery(
    async (db) => {
      if (!patient || start === null) return null;
      const evidence = await loadEvidenceOfDates(db, clock.zone, start);
      const tests = testsOf(patient, clock.zone);
      for (const meal of evidence.meals) if (testOf(meal, tests) !== start) evidence.wantedIds.delete(meal.id);
      const stripsLeft = await loadStripsLeft(db, patient.strips);
      const { meals, foods } = evidence;
      const entries = meals.map(({ id, eatenAt, type, items }) => ({ id, eatenAt, type, items }));
      const dishes = await storedResult(db, "dishes", [foods, entries], async () => {
        const formed = (await import("../meals/rules/assessDiary")).formDishes(entries, foods);
        return {
          noMealIds: formed.noMeals.map(({ id }) => id),
          dishKeys: Object.fromEntries(formed.meals.map(({ id, dishKey }) => [id, dishKey])),
        };
      });
      return { start, evidence, stripsLeft, ...dishes };
    },
    [start, clock.zone, patient],
  );
  const isMisdated = start !== null && isStartMisdated(start, clock.today);
  useEffect(() => {
    if (isMisdated) void redateStart();
  }, [isMisdated]);
  return useMemo(
    () => (loaded?.start === start ? progressOf(loaded, device, clock) : null),
    [loaded, start, device, clock],
  );
}

/** Home, Report and Log meal show the same progress, so it is loaded once, above them. */
export const TestProgressContext = createContext<TestProgress | null>(null);

export const useTestProgress = () => useContext(TestProgressContext);

export const restartTest = () => restartOn(currentDb(), readClock().today);

export async function undoRestart({ earlier }: Patient["testStart"]) {
  const date = earlier.at(-1);
  if (date) await saveSingle(currentDb(), "testStart", { date, earlier: earlier.slice(0, -1) });
}
