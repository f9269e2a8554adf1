import { measuringTimesMs } from "./mealTiming";
import { missingForReport, TEST_DAYS } from "./phase";
import { windowEndMs } from "./rating";

/** Once this many meals wait, a first import shows early whether sensor and diary fit together. */
const WAITING_WORTH_AN_IMPORT = 6;

export interface Progress {
  nowMs: number;
  testDay: number;
  evaluableMeals: number;
  /** Meals whose two hours have passed and that a sensor's file could still make evaluable. */
  mealsForImport: number;
  /** The latest meal, if its two hours are still running and it can become evaluable. */
  runningMealAtMs: number | null;
  measuresByHand: boolean;
  hasMealToday: boolean;
}

export type NextStep =
  { step: "finish" | "import" | "moreMeals" | "firstMeal" | "nextMeal" } | { step: "measure" | "wait"; atMs: number; eatenAtMs: number };

/** The one thing to do next, until the test has its report. */
export function nextStep(progress: Progress): NextStep {
  const { nowMs, testDay, evaluableMeals, mealsForImport, runningMealAtMs, measuresByHand } = progress;
  if (runningMealAtMs !== null) {
    const nextReadingMs = measuringTimesMs(runningMealAtMs).find((atMs) => atMs >= nowMs);
    if (measuresByHand && nextReadingMs) return { step: "measure", atMs: nextReadingMs, eatenAtMs: runningMealAtMs };
    return { step: "wait", atMs: windowEndMs(runningMealAtMs), eatenAtMs: runningMealAtMs };
  }
  const importPays = !measuresByHand && mealsForImport >= WAITING_WORTH_AN_IMPORT;
  if (missingForReport(testDay, evaluableMeals).nothing) return { step: importPays ? "import" : "finish" };
  if (testDay >= TEST_DAYS) return { step: mealsForImport > 0 ? "import" : "moreMeals" };
  if (!progress.hasMealToday) return { step: "firstMeal" };
  return { step: importPays && evaluableMeals === 0 ? "import" : "nextMeal" };
}
