import { group } from "d3-array";
import { loadFoodContext } from "../food/context";
import { foodKey } from "../food/rules/foodName";
import type { Meal } from "../schema/diary";
import { toEntries, type Entry } from "../store/database";
import { entryById } from "../store/queries";
import { currentDb } from "../store/session";
import { sharedQuery } from "../store/sharedQuery";
import { remove, save } from "../store/write";

export type SavedMeal = Entry<"meal">;

/** `edited` is the meal as it was when the form opened. `newPhoto` is the data URL of a photo just added. Resolves to its id. */
export function saveMeal(
  { eatenAt, type, items, zone, photoId, newPhoto }: Meal & { newPhoto?: string },
  edited?: SavedMeal,
) {
  const db = currentDb();
  return db.atomically(async () => {
    if (photoId && newPhoto) await db.photos.put({ id: photoId, dataUrl: newPhoto, isSent: 0 });
    const id = edited?.id ?? crypto.randomUUID();
    await save(db, "meal", id, { eatenAt, type, items, zone, photoId }, edited);
    return id;
  });
}

/** Resolves to a function that brings the meal back, with its photo. */
export function deleteMeal(id: string) {
  const db = currentDb();
  return db.atomically(async () => {
    const photoId = (await entryById(db, "meal", id))?.photoId;
    const photo = photoId && (await db.photos.get(photoId));
    if (photo) await db.photos.delete(photo.id);
    const bringBack = await remove(db, "meal", id);
    return () =>
      db.atomically(async () => {
        if (photo) await db.photos.put({ ...photo, isSent: 0 });
        await bringBack();
      });
  });
}

/** About two months of meals: enough for a patient's habits, and as quick after a year as after a week. */
const RECENT_MEALS = 200;

const mostEatenFirst = <M extends { dishKey: string }>(meals: M[]) =>
  [...group(meals, ({ dishKey }) => dishKey).values()].sort((a, b) => b.length - a.length).map(([latest]) => latest!);

/**
 * What the patient has logged lately. `dishes` are her whole meals, and `extras` the drinks and tablets that were no
 * meal, each with the usual ones first. Otherwise the latest come first.
 */
export const useEatenBefore = sharedQuery(async (db) => {
  const [latest, context] = await Promise.all([
    db.indexed("meal").orderBy("data.eatenAt").reverse().limit(RECENT_MEALS).toArray(),
    loadFoodContext(db),
  ]);
  const entries = toEntries<"meal">(latest);
  const { meals, noMeals } = (await import("./rules/assessDiary")).formDishes(entries, context);
  const names = entries.flatMap((entry) => entry.items.map(({ name, language }) => ({ name, language })));
  const byName = group(names, ({ name }) => name);
  const distinct = Array.from(byName.values(), ([latest]) => latest!);
  return {
    meals,
    dishes: mostEatenFirst(meals.filter(({ items }) => items.length > 0).reverse()),
    extras: mostEatenFirst(noMeals),
    foods: Array.from(group(distinct, ({ name }) => foodKey(name)).values(), ([latest]) => latest!),
  };
});
