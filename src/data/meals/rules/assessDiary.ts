import { group } from "d3-array";
import { foodKey } from "../../food/rules/foodName";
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

const mostEatenFirst = <M extends { dishKey: string }>(meals: M[]) =>
  [...group(meals, ({ dishKey }) => dishKey).values()].sort((a, b) => b.length - a.length).map(([latest]) => latest!);

/**
 * What the patient has logged lately. `dishes` are her whole meals, and `extras` the drinks and tablets that were no
 * meal, each with the usual ones first. Otherwise the latest come first, as in `entries`.
 */
export function eatenBefore<E extends DiaryEntry>(entries: readonly E[], foods: FoodContext) {
  const { meals, noMeals } = formDishes(entries, foods);
  const names = entries.flatMap((entry) => entry.items.map(({ name, language }) => ({ name, language })));
  return {
    meals,
    dishes: mostEatenFirst(meals.filter(({ items }) => items.length > 0).reverse()),
    extras: mostEatenFirst(noMeals),
    foods: Array.from(group(names, ({ name }) => foodKey(name)).values(), ([latest]) => latest!),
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
