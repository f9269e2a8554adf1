import { useDeferredValue, useMemo } from "react";
import { usePhase } from "../glucose/currentTest";
import { useIsIdle } from "../idle";
import { loadEvidence } from "../meals/evidence";
import { assessEvidence } from "../meals/rules/assessDiary";
import { withStarts, type WithStart } from "../meals/rules/highStarts";
import { rankMeals } from "../meals/rules/rankMeals";
import type { Meal } from "../schema/diary";
import type { RatedMeal } from "../schema/report";
import type { Database } from "../store/database";
import { useQuery } from "../store/session";
import { DAY_MS } from "../time/calendar";
import { useDietSources } from "./diet";
import { adviceOutline } from "./outline/advice";
import { learn } from "./rules/dishes";
import { MEALS_LEARNT_FROM } from "./rules/model";
import { outlookOf } from "./rules/outlook";

const DAYS_AT_A_TIME = 28;

/**
 * Goes back from one stretch of readings to the one before, so the months without a sensor cost nothing. A start is
 * high against those of its own stretch, as no two sensors read alike.
 */
async function latestRatedMeals(db: Database, nowMs: number) {
  const rated: WithStart<RatedMeal>[] = [];
  for (let beforeMs = nowMs; rated.length < MEALS_LEARNT_FROM;) {
    const last = await db.readings.lastSampleBefore(beforeMs);
    if (!last) break;
    beforeMs = last.atMs - DAYS_AT_A_TIME * DAY_MS;
    rated.push(...withStarts(rankMeals(assessEvidence(await loadEvidence(db, beforeMs, last.atMs), nowMs))));
  }
  return rated;
}

/**
 * Forecasts meals from all that the diary has rated, since the report too. The learning is done once, so that each key
 * costs one prediction. Null during a test: a forecast would change what is eaten.
 */
function useForecaster() {
  const isAdvised = usePhase().report !== undefined;
  const { report, foods, marks } = useDietSources();
  const isIdle = useIsIdle();
  return useQuery(
    async (db) => {
      if (!isAdvised) return null;
      if (!isIdle || !report || !foods || !marks) return undefined;
      const { diet } = adviceOutline(report, foods, marks);
      const learnt = learn(await latestRatedMeals(db, Date.now()), foods);
      return { outlookOf: (meal: Pick<Meal, "type" | "items">) => outlookOf(meal, learnt, diet) };
    },
    [isAdvised, isIdle, report, foods, marks],
  );
}

/** For a meal as it is being typed. Null if it is no meal, and undefined while nothing can be said. */
export function useOutlook(meal: Pick<Meal, "type" | "items"> | undefined) {
  const forecaster = useForecaster();
  // The key and its suggestions are drawn first.
  const typed = useDeferredValue(meal);
  return useMemo(() => (typed?.items.length ? forecaster?.outlookOf(typed) : undefined), [typed, forecaster]);
}
