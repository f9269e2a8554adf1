import type { FoodContext } from "../../food/rules/types";
import { assessFormed, type Measurements } from "./assessFormed";
import { formMeals, type DiaryEntry } from "./forming";
import { isNoMeal, plateOf } from "./plate";

// This file brings the food table with it, so the first screen reaches it only through import().

export const formDiary = <E extends DiaryEntry>(entries: readonly E[], foods: FoodContext) =>
  formMeals(entries, ({ items }) => isNoMeal(items, foods));

/** The meals that the entries amount to, each with the key of its dish, and the entries that are no meal. */
export function formDishes<E extends DiaryEntry>(entries: readonly E[], foods: FoodContext) {
  const { meals, roles } = formDiary(entries, foods);
  const withKey = (meal: E) => ({ ...meal, dishKey: plateOf(meal.items, foods).dishKey });
  return {
    meals: meals.map(withKey),
    noMeals: entries.filter(({ id }) => roles.get(id)!.countedAs === "nothing").map(withKey),
  };
}

interface Evidence<E> extends Measurements {
  /** The diary's entries, the wanted ones and their neighbours. */
  meals: readonly E[];
  foods: FoodContext;
}

/** The meals that the wanted entries begin, each with its assessment. */
export const assessEvidence = <E extends DiaryEntry>(evidence: Evidence<E>, nowMs: number) =>
  assessFormed(formDiary(evidence.meals, evidence.foods).meals, evidence, nowMs);
