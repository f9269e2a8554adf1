import { MINUTE_MS } from "../time/calendar";
import { measuringTimesMs } from "./mealTiming";
import { missingForReport, TEST_DAYS } from "./phase";
import { MAX_GAP_MIN, readingSpan, windowEndMs } from "./rating";

/** Once this many meals wait, a first import shows early whether sensor and diary fit together. */
const WAITING_WORTH_AN_IMPORT = 6;

/**
 * A reading this shortly before a suggested time stands for it. For as long after the first bite, a reading being
 * entered is taken to be the one from before it.
 */
const LEEWAY_MS = 10 * MINUTE_MS;

/** The longest wait for the next finger prick that still leaves a moment to take it. */
const LONGEST_WAIT_MS = (MAX_GAP_MIN - 2) * MINUTE_MS;

export interface Progress {
  nowMs: number;
  testDay: number;
  evaluableMeals: number;
  /** Meals whose two hours have passed and that a sensor's file could still make evaluable. */
  mealsForImport: number;
  /** A file was imported after the last of those meals, so another would probably not hold them either. */
  hasTriedImport: boolean;
  /** Typed readings alone have made a meal evaluable. One stray finger prick does not make a sensor user a meter user. */
  usesMeter: boolean;
  /** The latest meal, if its two hours are still running and it can become evaluable. */
  runningMealAtMs: number | null;
  /** In time order. */
  typedReadingTimesMs: readonly number[];
  hasMealToday: boolean;
}

export interface StepDuringMeal {
  /** "missed": unless readings were taken and not yet entered, the meal can no longer be rated from finger pricks. */
  step: "baseline" | "measure" | "missed" | "wait";
  atMs: number;
  eatenAtMs: number;
  /** The next reading entered is the one from before the first bite. */
  asksBaseline: boolean;
}

export type NextStep = { step: "finish" | "import" | "moreMeals" | "firstMeal" | "nextMeal" } | StepDuringMeal;

function duringMeal(eatenAtMs: number, { nowMs, typedReadingTimesMs, usesMeter }: Progress): StepDuringMeal {
  const ownMs = typedReadingTimesMs.filter((atMs) => atMs >= readingSpan(eatenAtMs).fromMs);
  const hasBaseline = ownMs.some((atMs) => atMs <= eatenAtMs);
  const meal = { eatenAtMs, atMs: windowEndMs(eatenAtMs), asksBaseline: !hasBaseline && nowMs - eatenAtMs < LEEWAY_MS };
  if (!usesMeter && ownMs.length === 0) return { ...meal, step: "wait" };
  if (meal.asksBaseline) return { ...meal, step: "baseline" };

  const timesMs = [eatenAtMs, ...ownMs.filter((atMs) => atMs > eatenAtMs)];
  const hasGap = timesMs.some((atMs, index) => (timesMs[index + 1] ?? nowMs) - atMs > MAX_GAP_MIN * MINUTE_MS);
  if (!hasBaseline || hasGap) return { ...meal, step: "missed" };

  const lastMs = timesMs.at(-1)!;
  const suggestedMs = measuringTimesMs(eatenAtMs).find((atMs) => atMs > lastMs + LEEWAY_MS);
  if (!suggestedMs) return { ...meal, step: "wait" };
  return { ...meal, step: "measure", atMs: Math.max(nowMs, Math.min(suggestedMs, lastMs + LONGEST_WAIT_MS)) };
}

/** The one thing to do next, until the test has its report. */
export function nextStep(progress: Progress): NextStep {
  const { testDay, evaluableMeals, mealsForImport, hasTriedImport, runningMealAtMs, usesMeter } = progress;
  if (runningMealAtMs !== null) return duringMeal(runningMealAtMs, progress);
  const importPays = !usesMeter && !hasTriedImport && mealsForImport >= WAITING_WORTH_AN_IMPORT;
  if (missingForReport(testDay, evaluableMeals).nothing) return { step: importPays ? "import" : "finish" };
  if (testDay >= TEST_DAYS) return { step: mealsForImport > 0 ? "import" : "moreMeals" };
  if (!progress.hasMealToday) return { step: "firstMeal" };
  return { step: importPays && evaluableMeals === 0 ? "import" : "nextMeal" };
}
