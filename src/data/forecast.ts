import { useHasSettled } from "./background";
import { usePhase } from "./currentTest";
import { useDietSources } from "./diet";
import type { Meal, MealItem } from "./schema/diary";
import type { RatedMeal } from "./schema/report";
import { loadEvidence } from "./store/assessment";
import type { Database } from "./store/database";
import { useQuery } from "./store/session";
import { learn } from "./therapy/diet/dishes";
import { dishMarkId, marksAmong } from "./therapy/diet/marks";
import { MEALS_LEARNT_FROM } from "./therapy/diet/model";
import { outlookOf, swapOptions } from "./therapy/diet/outlook";
import { safeToday } from "./therapy/diet/safeToday";
import { assessEvidence } from "./therapy/results/assessDiary";
import { rankMeals } from "./therapy/results/report";
import { DAY_MS } from "./time/calendar";

const DAYS_AT_A_TIME = 28;

/** Goes back from one stretch of readings to the one before, so the months without a sensor cost nothing. */
async function latestRatedMeals(db: Database, nowMs: number) {
  const rated: RatedMeal[] = [];
  for (let beforeMs = nowMs; rated.length < MEALS_LEARNT_FROM;) {
    const last = await db.readings.lastSampleBefore(beforeMs);
    if (!last) break;
    beforeMs = last.atMs - DAYS_AT_A_TIME * DAY_MS;
    rated.push(...rankMeals(assessEvidence(await loadEvidence(db, beforeMs, last.atMs), nowMs)));
  }
  return rated;
}

/**
 * Forecasts meals from all that the diary has rated, since the report too. The learning is done once, so that each key
 * costs one prediction. Null during a test: a forecast would change what is eaten.
 */
export function useForecaster() {
  const isAdvised = usePhase().report !== undefined;
  const { report, foods, marks } = useDietSources();
  const hasSettled = useHasSettled();
  return useQuery(
    async (db) => {
      if (!isAdvised) return null;
      if (!hasSettled || !report || !foods || !marks) return undefined;
      const learnt = learn([], await latestRatedMeals(db, Date.now()), foods);
      const marksOf = marksAmong(marks);
      const isDismissed = (items: readonly MealItem[]) => marksOf([dishMarkId("meal", items)]).dismissed;
      const options = swapOptions(learnt, safeToday(report, foods), isDismissed);
      return { outlookOf: (meal: Pick<Meal, "type" | "items">) => outlookOf(meal, learnt, options) };
    },
    [isAdvised, hasSettled, report, foods, marks],
  );
}
