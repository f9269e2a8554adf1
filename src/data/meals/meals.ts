import { loadFoodContext } from "../food/context";
import type { Meal } from "../schema/diary";
import { toEntries, type Entry } from "../store/database";
import { entryById } from "../store/queries";
import { currentDb } from "../store/session";
import { sharedQuery } from "../store/sharedQuery";
import { storedResult } from "../store/storedResult";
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

export const useEatenBefore = sharedQuery(async (db) => {
  const [latest, context] = await Promise.all([
    db.indexed("meal").orderBy("data.eatenAt").reverse().limit(RECENT_MEALS).toArray(),
    loadFoodContext(db),
  ]);
  const entries = toEntries<"meal">(latest);
  const work = async () => (await import("./rules/assessDiary")).eatenBefore(entries, context);
  return storedResult(db, "eatenBefore", [context, entries], work);
});
