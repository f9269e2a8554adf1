import { dequal } from "dequal/lite";
import { readClock } from "../clock";
import { saveDismissed } from "../diet/diet";
import { recipeMarkId } from "../diet/rules/marks";
import { itemMadeOf } from "../diet/rules/recipePlate";
import { deleteMeal, saveMeal } from "../meals/meals";
import { isOver } from "../meals/rules/mealTiming";
import { mealsBetween } from "../store/queries";
import { sharedQuery } from "../store/sharedQuery";
import { addDays, startOfMinute, toInstant } from "../time/calendar";
import { dateOfMeal, spanOfDates } from "../time/places";
import type { Option } from "./rules/menu";
import type { Serving } from "./rules/servings";
import { dishName } from "./text/dishes";

export const itemsOf = (option: Option) => [itemMadeOf(dishName(option), option.ingredients)];

/** Resolves to a function that allows the dish again. */
export async function neverServe({ key, recipe }: Option) {
  const markId = recipe ? recipeMarkId(key) : key;
  await saveDismissed(markId, true);
  return () => saveDismissed(markId, false);
}

const useMealsOfWeek = sharedQuery((db, from: string) => mealsBetween(db, ...spanOfDates(from, addDays(from, 6))));

/** Whether the diary has a serving's dish on its day. */
export function useIsEaten(from: string, zone: string) {
  const meals = useMealsOfWeek(from) ?? [];
  return ({ date, option }: Serving) =>
    meals.some(
      (meal) =>
        dateOfMeal(meal, zone) === date &&
        meal.items.some(({ madeOf }) => madeOf && dequal(madeOf.ingredients, option?.ingredients)),
    );
}

/** A breakfast that is ticked off in the evening was not eaten just now, so its time must be asked. */
export function isPast({ date, slot }: Serving) {
  const { today, nowMs, zone } = readClock();
  return date < today || (date === today && isOver(slot, nowMs, zone));
}

/** Resolves to its time, and to a function that takes it out of the diary again. */
export async function logAsEatenNow({ slot }: Serving, option: Option) {
  const { nowMs, zone } = readClock();
  const eatenAt = toInstant(startOfMinute(nowMs));
  const id = await saveMeal({ eatenAt, type: slot, items: itemsOf(option), zone, photoId: null });
  return { eatenAt, undo: () => deleteMeal(id) };
}
