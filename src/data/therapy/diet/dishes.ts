import { dishKey } from "../../food/foodName";
import { identify } from "../../food/identify";
import type { FoodContext } from "../../food/types";
import type { Dish } from "../../schema/advice";
import type { MealItem } from "../../schema/diary";
import type { RatedMeal } from "../../schema/report";
import { FOODS_IN_A_MEAL, MEALS_AS_EVIDENCE } from "../../schema/reportLimits";
import type { DiaryEntry } from "../forming";
import { fitModel, MEALS_LEARNT_FROM, type Prediction } from "./model";
import { isNoMeal, plateOf, type Plate } from "./plate";

/** A set of foods that the patient has eaten together. */
export interface OwnDish {
  key: string;
  /** The meal that stands for it, with its portions. */
  meal: DiaryEntry;
  plate: Plate;
  prediction: Prediction;
  /** Latest first. */
  rated: RatedMeal[];
}

const latestFirst = <M extends DiaryEntry>(meals: readonly M[]) =>
  [...meals].sort((a, b) => (a.eatenAt < b.eatenAt ? 1 : -1));

/** The lines that make a meal what it is: no medicine, and nothing as slight as water or a slice of lemon. */
export const substanceOf = (items: readonly MealItem[], foods: FoodContext) =>
  items.filter((item) => !identify(item, foods).medicine && !isNoMeal([item], foods));

export const keyOf = (items: readonly MealItem[], foods: FoodContext) => dishKey({ items: substanceOf(items, foods) });

/** A patient's model, and their dishes as it sees them. `meals` are all that were formed, rated or not. */
export function learn(meals: readonly DiaryEntry[], rated: readonly RatedMeal[], foods: FoodContext) {
  const learntFrom = latestFirst(rated).slice(0, MEALS_LEARNT_FROM);
  const model = fitModel(learntFrom.map((meal) => ({ ...meal, plate: plateOf(meal.items, foods) })));

  // The latest rated meal stands for a dish, so that its portions are ones that were measured.
  const groups = new Map<string, Pick<OwnDish, "key" | "meal" | "rated">>();
  function groupOf(meal: DiaryEntry) {
    const key = keyOf(meal.items, foods);
    if (!groups.has(key)) groups.set(key, { key, meal, rated: [] });
    return groups.get(key)!;
  }
  for (const meal of learntFrom) groupOf(meal).rated.push(meal);
  for (const meal of latestFirst(meals).slice(0, MEALS_LEARNT_FROM)) groupOf(meal);

  const dishes = [...groups.values()].map((group): OwnDish => {
    const plate = plateOf(group.meal.items, foods);
    return { ...group, plate, prediction: model.predict(plate) };
  });
  return { model, dishes, foods, ratedCount: learntFrom.length };
}

export type Learnt = ReturnType<typeof learn>;

export const toStored = ({ meal, prediction, rated }: OwnDish): Dish => ({
  mealId: meal.id,
  type: meal.type,
  items: meal.items.slice(0, FOODS_IN_A_MEAL),
  forecast: prediction.forecast,
  ratedIds: rated.slice(0, MEALS_AS_EVIDENCE).map(({ id }) => id),
});
