import { MINUTE_MS } from "./calendar";
import { measuringTimesMs } from "./mealTiming";
import { missingForReport, TEST_DAYS } from "./phase";
import { readingSpan, windowEndMs } from "./rating";

/** Once this many meals wait, a first import shows early whether sensor and diary fit together. */
const WAITING_WORTH_AN_IMPORT = 6;

/** A reading this shortly before a suggested time stands for it. */
const EARLY_MIN = 10;

export interface Progress {
  nowMs: number;
  testDay: number;
  evaluableMeals: number;
  /** Meals whose two hours have passed and that a sensor's file could still make evaluable. */
  mealsForImport: number;
  /** The latest meal, if its two hours are still running and it can become evaluable. */
  runningMealAtMs: number | null;
  /** In time order. */
  readingTimesMs: readonly number[];
  measuresByHand: boolean;
  hasMealToday: boolean;
}

export interface StepDuringMeal {
  step: "baseline" | "measure" | "wait";
  atMs: number;
  eatenAtMs: number;
  hasBaseline: boolean;
}

export type NextStep = { step: "finish" | "import" | "moreMeals" | "firstMeal" | "nextMeal" } | StepDuringMeal;

function duringMeal(eatenAtMs: number, { nowMs, readingTimesMs, measuresByHand }: Progress): StepDuringMeal {
  const hasBaseline = readingTimesMs.some((atMs) => atMs >= readingSpan(eatenAtMs).fromMs && atMs <= eatenAtMs);
  const meal = { eatenAtMs, hasBaseline };
  if (measuresByHand && !hasBaseline) return { step: "baseline", atMs: eatenAtMs, ...meal };
  // A time that was missed stays due: waiting for the next one would open a gap.
  const lastReadingMs = readingTimesMs.at(-1) ?? eatenAtMs;
  const dueMs = measuringTimesMs(eatenAtMs).find((atMs) => atMs > lastReadingMs + EARLY_MIN * MINUTE_MS);
  if (measuresByHand && dueMs) return { step: "measure", atMs: Math.max(dueMs, nowMs), ...meal };
  return { step: "wait", atMs: windowEndMs(eatenAtMs), ...meal };
}

/** The one thing to do next, until the test has its report. */
export function nextStep(progress: Progress): NextStep {
  const { testDay, evaluableMeals, mealsForImport, runningMealAtMs, measuresByHand } = progress;
  if (runningMealAtMs !== null) return duringMeal(runningMealAtMs, progress);
  const importPays = !measuresByHand && mealsForImport >= WAITING_WORTH_AN_IMPORT;
  if (missingForReport(testDay, evaluableMeals).nothing) return { step: importPays ? "import" : "finish" };
  if (testDay >= TEST_DAYS) return { step: !measuresByHand && mealsForImport > 0 ? "import" : "moreMeals" };
  if (!progress.hasMealToday) return { step: "firstMeal" };
  return { step: importPays && evaluableMeals === 0 ? "import" : "nextMeal" };
}
