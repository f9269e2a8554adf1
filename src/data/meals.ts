import { group } from "d3-array";
import { foodKey, dishKey } from "./food/foodName";
import type { Meal } from "./schema/diary";
import { toEntries, type Entry } from "./store/database";
import { entryById } from "./store/queries";
import { currentDb } from "./store/session";
import { sharedQuery } from "./store/sharedQuery";
import { remove, save } from "./store/write";

export type SavedMeal = Entry<"meal">;

/** `edited` is the meal as it was when the form opened. `newPhoto` is the data URL of a photo just added. */
export function saveMeal(
  { eatenAt, type, items, zone, photoId, newPhoto }: Meal & { newPhoto?: string },
  edited?: SavedMeal,
) {
  const db = currentDb();
  return db.atomically(async () => {
    if (photoId && newPhoto) await db.photos.put({ id: photoId, dataUrl: newPhoto, isSent: 0 });
    await save(db, "meal", edited?.id ?? crypto.randomUUID(), { eatenAt, type, items, zone, photoId }, edited);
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
const MEALS_REMEMBERED = 200;

const mostEatenFirst = (meals: SavedMeal[]) =>
  [...group(meals, dishKey).values()].sort((a, b) => b.length - a.length).map(([latest]) => latest!);

/** The patient's own earlier dishes, the usual ones first, and her foods. Otherwise the latest come first. */
export const useEatenBefore = sharedQuery(async (db) => {
  const latest = await db.indexed("meal").orderBy("data.eatenAt").reverse().limit(MEALS_REMEMBERED).toArray();
  const meals = toEntries<"meal">(latest).filter(({ items }) => items.length > 0);
  const names = meals.flatMap((meal) => meal.items.map((item) => item.name));
  return {
    dishes: mostEatenFirst(meals),
    foods: Array.from(group(new Set(names), foodKey).values(), ([latest]) => latest!),
  };
});
