import { createContext, useContext, useEffect, useMemo } from "react";
import { readClock, useClock } from "./clock";
import { usePatient, type Patient } from "./patient";
import { loadEvidenceOfDates, loadUnusualDays, type Evidence } from "./store/assessment";
import { currentDb, useQuery } from "./store/session";
import { saveSingle } from "./store/write";
import type { assessEvidence } from "./therapy/assessDiary";
import { nextStep } from "./therapy/nextStep";
import { isStartMisdated, missingForReport, phaseOf, testDayOf } from "./therapy/phase";
import { countObstacles } from "./therapy/rating";
import { testOf, testsOf } from "./therapy/testMeals";
import { toInstant } from "./time/calendar";
import { dateOfMeal } from "./time/places";

const currentReport = ({ reports, testStart }: Patient) => reports.find((one) => one.testStart === testStart.date);

export function usePhase() {
  const patient = usePatient();
  const testDay = testDayOf(patient.testStart.date, useClock().today);
  const report = currentReport(patient);
  return { testDay, report, phase: phaseOf(testDay, report !== undefined) };
}

type Loaded = { evidence: Evidence; assess: typeof assessEvidence };

function progressOf(
  { evidence, assess }: Loaded,
  testDay: number,
  { nowMs, zone, today }: ReturnType<typeof readClock>,
) {
  const meals = assess(evidence, nowMs);
  const evaluableMeals = meals.filter(({ assessment }) => assessment.evaluable).length;
  const running = meals.filter(({ assessment }) => !assessment.evaluable && assessment.obstacle === "inProgress");
  const waiting = meals.filter((meal) => meal.isWaiting);
  const forImport = waiting.filter((meal) => !running.includes(meal));
  const [waitingMeals, mealsForImport] = [waiting.length, forImport.length];
  const typed = evidence.readings.filter(({ source }) => source === "manual");
  const next = nextStep({
    nowMs,
    testDay,
    evaluableMeals,
    mealsForImport,
    runningMealAtMs: running[0] ? Date.parse(running[0].eatenAt) : null,
    hasTriedImport: evidence.imported.some(({ importedAt }) => forImport.every(({ eatenAt }) => eatenAt < importedAt)),
    usesMeter: evaluableMeals > 0 && typed.length === evidence.readings.length,
    typedReadingTimesMs: typed.map(({ takenAt }) => Date.parse(takenAt)),
    hasMealToday: meals.some((meal) => dateOfMeal(meal, zone) === today),
  });
  const missing = missingForReport(testDay, evaluableMeals);
  return { obstacles: countObstacles(meals), evaluableMeals, waitingMeals, mealsForImport, missing, next };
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
export function useLoadedTestProgress(patient: Patient) {
  const clock = useClock();
  const start = patient.testStart.date;
  const hasReport = currentReport(patient) !== undefined;
  const loaded = useQuery(
    async (db) => {
      if (hasReport) return null;
      const evidence = await loadEvidenceOfDates(db, clock.zone, start);
      const tests = testsOf(patient, clock.zone);
      for (const meal of evidence.meals) if (testOf(meal, tests) !== start) evidence.wantedIds.delete(meal.id);
      // The food table comes with it. Last, because Dexie stops watching what a query reads after such a wait.
      return { start, evidence, assess: (await import("./therapy/assessDiary")).assessEvidence };
    },
    [start, clock.zone, hasReport],
  );
  const isMisdated = !hasReport && isStartMisdated(start, clock.today);
  useEffect(() => {
    if (isMisdated) void redateStart();
  }, [isMisdated]);
  return useMemo(
    () => (loaded?.start === start ? progressOf(loaded, testDayOf(start, clock.today), clock) : null),
    [loaded, start, clock],
  );
}

/** Home and Report show the same progress, so it is loaded once, above both. */
export const TestProgressContext = createContext<TestProgress | null>(null);

export const useTestProgress = () => useContext(TestProgressContext);

export function useUnusualDays() {
  const { date } = usePatient().testStart;
  const { zone } = useClock();
  return useQuery((db) => loadUnusualDays(db, date, zone), [date, zone]);
}

export const restartTest = ({ date, earlier }: Patient["testStart"]) =>
  saveSingle(currentDb(), "testStart", { date: readClock().today, earlier: [...earlier, date] });

export async function undoRestart({ earlier }: Patient["testStart"]) {
  const date = earlier.at(-1);
  if (date) await saveSingle(currentDb(), "testStart", { date, earlier: earlier.slice(0, -1) });
}
