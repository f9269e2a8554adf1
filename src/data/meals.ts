import { foodKey, dishKey } from "./food/foodName";
import type { Meal } from "./schema/diary";
import { toEntries, type Entry } from "./store/database";
import { mealsBetween } from "./store/queries";
import { currentDb, useQuery } from "./store/session";
import { remove, save } from "./store/write";
import { mealsOverlap, WINDOW_MIN } from "./therapy/rating";
import { MINUTE_MS } from "./time/calendar";

export type SavedMeal = Entry<"meal">;

/** `edited` is the meal as it was when the form opened. `absorbedId` names one whose foods have moved into it. */
export function saveMeal({ eatenAt, type, items, zone }: Meal, edited?: SavedMeal, absorbedId?: string) {
  const db = currentDb();
  return db.atomically(async () => {
    await save(db, "meal", edited?.id ?? crypto.randomUUID(), { eatenAt, type, items, zone }, edited);
    if (absorbedId) await remove(db, "meal", absorbedId);
  });
}

export const deleteMeal = (id: string) => remove(currentDb(), "meal", id);

/** Two entries as one meal, which began with the earlier first bite. */
export const joinMeals = (saved: Meal, more: Meal): Meal => ({
  eatenAt: more.eatenAt < saved.eatenAt ? more.eatenAt : saved.eatenAt,
  type: saved.type,
  zone: saved.zone,
  items: [...saved.items, ...more.items],
});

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

/** The nearest other meal that would keep one at `atMs` from being rated. */
export const useOverlappingMeal = (atMs: number | null, ownId: string | undefined) =>
  useQuery(
    async (db) => {
      if (atMs === null) return null;
      const distance = (meal: Meal) => Math.abs(Date.parse(meal.eatenAt) - atMs);
      const near = await mealsBetween(db, atMs - WINDOW_MIN * MINUTE_MS, atMs + WINDOW_MIN * MINUTE_MS);
      const overlapping = near.filter((meal) => meal.id !== ownId && mealsOverlap(Date.parse(meal.eatenAt), atMs));
      return overlapping.sort((a, b) => distance(a) - distance(b))[0] ?? null;
    },
    [atMs, ownId],
  );
