import { foodKey, dishKey } from "./food/foodName";
import type { Meal } from "./schema/diary";
import { toEntries, type Entry } from "./store/database";
import { currentDb, useQuery } from "./store/session";
import { remove, save } from "./store/write";

export type SavedMeal = Entry<"meal">;

/** `edited` is the meal as it was when the form opened. */
export const saveMeal = ({ eatenAt, type, items, zone }: Meal, edited?: SavedMeal) =>
  save(currentDb(), "meal", edited?.id ?? crypto.randomUUID(), { eatenAt, type, items, zone }, edited);

export const deleteMeal = (id: string) => remove(currentDb(), "meal", id);

/** About two months of meals: enough for a patient's habits, and as quick after a year as after a week. */
const MEALS_REMEMBERED = 200;

function distinct<T>(list: T[], keyOf: (one: T) => string) {
  const firsts = new Map<string, T>();
  for (const one of list) if (!firsts.has(keyOf(one))) firsts.set(keyOf(one), one);
  return [...firsts.values()];
}

/** The patient's own earlier dishes and foods, latest first. */
export const useEatenBefore = () =>
  useQuery(async (db) => {
    const latest = await db.indexed("meal").orderBy("data.eatenAt").reverse().limit(MEALS_REMEMBERED).toArray();
    const meals = toEntries<"meal">(latest);
    const names = meals.flatMap((meal) => meal.items.map((item) => item.name));
    return { dishes: distinct(meals, dishKey), foods: distinct(names, foodKey) };
  }, []);
