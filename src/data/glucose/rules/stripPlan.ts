import type { Meal } from "../../schema/diary";
import type { MealType } from "../../schema/vocabulary";
import { MIN_EVALUABLE_MEALS } from "./phase";
import { PRICKS_PER_MEAL } from "./pricks";

/** A tip needs the same food in two meals, so strips go furthest on usual meals that are each measured twice. */
const TIMES_EACH = 2;
const MOST_DISHES = 7;

/** From this day on, a test that still lacks meals takes any that come. */
const CATCH_UP_DAY = 10;

/** A swap compares two breakfasts or two main meals, so the plan takes turns between them. */
const TURNS: MealType[] = ["breakfast", "dinner", "lunch", "breakfast", "dinner", "lunch", "breakfast"];

export const STRIPS_FOR_A_REPORT = MIN_EVALUABLE_MEALS * PRICKS_PER_MEAL;

type KeyedMeal = Pick<Meal, "type" | "items"> & { dishKey: string };

/** Which meals a meter's strips are spent on. `stripsLeft` is null if they have not been counted. */
export function stripPlan(rated: readonly KeyedMeal[], stripsLeft: number | null, testDay: number) {
  const byKey = new Map<string, KeyedMeal & { times: number }>();
  for (const { type, items, dishKey } of rated.filter((meal) => meal.items.length > 0)) {
    byKey.set(dishKey, { type, items, dishKey, times: (byKey.get(dishKey)?.times ?? 0) + 1 });
  }
  const dishes = [...byKey.values()];
  const mealsLeft = Math.floor((stripsLeft ?? Infinity) / PRICKS_PER_MEAL);
  const toRepeat = dishes.filter(({ type, times }) => times < TIMES_EACH && type !== "snack").slice(0, mealsLeft);

  const openTurns = [...TURNS];
  for (const { type } of dishes) openTurns.splice(Math.max(0, openTurns.indexOf(type)), 1);
  const newCount = Math.min(MOST_DISHES, Math.floor((mealsLeft - toRepeat.length) / TIMES_EACH));
  const toChoose = openTurns.slice(0, newCount);

  const mealsLacking = Math.max(0, MIN_EVALUABLE_MEALS - rated.length);
  const isOpen = toRepeat.length + toChoose.length > 0;
  return {
    stripsLeft,
    dishes,
    toRepeat,
    /** One suggested type for each usual meal that there are strips for. Another type does as well. */
    toChoose,
    takesAny: mealsLacking > 0 && mealsLeft > 0 && (testDay >= CATCH_UP_DAY || !isOpen),
    /** What a report needs beyond the strips that are left. */
    stripsLacking: Math.max(0, mealsLacking * PRICKS_PER_MEAL - (stripsLeft ?? Infinity)),
  };
}

export type StripPlan = ReturnType<typeof stripPlan>;

export function isPlanned(meal: KeyedMeal, { dishes, toRepeat, toChoose, takesAny }: StripPlan) {
  const isSame = ({ dishKey }: KeyedMeal) => dishKey === meal.dishKey;
  return meal.type !== "snack" && (takesAny || toRepeat.some(isSame) || (toChoose.length > 0 && !dishes.some(isSame)));
}
