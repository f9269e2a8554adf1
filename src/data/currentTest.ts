import { createContext, useContext, useMemo } from "react";
import { readClock, useClock } from "./clock";
import { usePatient, type Patient } from "./patient";
import { assessEvidence, loadEvidence, loadUnusualDays, type Evidence } from "./store/assessment";
import { END_OF_TIME_MS } from "./store/queries";
import { currentDb, useQuery } from "./store/session";
import { saveSingle } from "./store/write";
import { nextStep } from "./therapy/nextStep";
import { missingForReport, phaseOf, testDayOf } from "./therapy/phase";
import { countObstacles } from "./therapy/rating";
import { dateOf, startOfDate } from "./time/calendar";

const currentReport = ({ reports, testStart }: Patient) => reports.find((one) => one.testStart === testStart.date);

export function usePhase() {
  const patient = usePatient();
  const testDay = testDayOf(patient.testStart.date, useClock().today);
  const report = currentReport(patient);
  return { testDay, report, phase: phaseOf(testDay, report !== undefined) };
}

function progressOf(evidence: Evidence, testDay: number, { nowMs, zone, today }: ReturnType<typeof readClock>) {
  const meals = assessEvidence(evidence, nowMs);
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
    hasMealToday: meals.some(({ eatenAt }) => dateOf(Date.parse(eatenAt), zone) === today),
  });
  const missing = missingForReport(testDay, evaluableMeals);
  return { obstacles: countObstacles(meals), evaluableMeals, waitingMeals, mealsForImport, missing, next };
}

export type TestProgress = ReturnType<typeof progressOf>;

/** Null once the test has a report: the meals of the months that follow are assessed only when a screen needs them. */
export function useLoadedTestProgress(patient: Patient) {
  const clock = useClock();
  const start = patient.testStart.date;
  const hasReport = currentReport(patient) !== undefined;
  const fromMs = startOfDate(start, clock.zone);
  const evidence = useQuery(
    async (db) => (hasReport ? null : loadEvidence(db, fromMs, END_OF_TIME_MS)),
    [fromMs, hasReport],
  );
  return useMemo(
    () => (evidence?.fromMs === fromMs ? progressOf(evidence, testDayOf(start, clock.today), clock) : null),
    [evidence, fromMs, start, clock],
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
