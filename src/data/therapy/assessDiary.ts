import type { FoodContext } from "../food/types";
import type { Reading } from "../schema/diary";
import { toSample } from "../schema/vocabulary";
import { isNoMeal } from "./diet/plate";
import { formMeals, type DiaryEntry } from "./forming";
import { assessMeals, isWaitingForReadings } from "./rating";

// This file brings the food table with it, so the first screen reaches it only through import().

export const formDiary = <E extends DiaryEntry>(entries: readonly E[], foods: FoodContext) =>
  formMeals(entries, ({ items }) => isNoMeal(items, foods));

interface Evidence<E> {
  wantedIds: ReadonlySet<string>;
  /** The diary's entries, the wanted ones and their neighbours. */
  meals: readonly E[];
  foods: FoodContext;
  readings: readonly Reading[];
  imported: readonly { fromMs: number; toMs: number }[];
}

/** The meals that the wanted entries begin, each with its assessment. */
export function assessEvidence<E extends DiaryEntry>(evidence: Evidence<E>, nowMs: number) {
  const { wantedIds, meals, foods, readings, imported } = evidence;
  return assessMeals(formDiary(meals, foods).meals, readings.map(toSample), nowMs)
    .filter(({ id }) => wantedIds.has(id))
    .map((meal) => ({ ...meal, isWaiting: isWaitingForReadings(meal, imported) }));
}
