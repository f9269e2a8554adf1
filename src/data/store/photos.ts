import { outboxKey, type Database } from "./database";

export const unsentPhotos = (db: Database) => db.photos.where("isSent").equals(0);

/** The photos that meals name, whether or not this phone holds them. */
export const namedPhotoIds = async (db: Database) =>
  (await db.indexed("meal").orderBy("data.photoId").keys()) as string[];

/** The unsent photos whose meals the server has. */
export const photosDue = (db: Database) =>
  db.consistently(async () => {
    const due = [];
    for (const id of await unsentPhotos(db).primaryKeys()) {
      const [mealId] = await db.indexed("meal").where("data.photoId").equals(id).primaryKeys();
      if (mealId && !(await db.outbox.get(outboxKey("meal", mealId)))) due.push(id);
    }
    return due;
  });

/** Those that were replaced, or whose meal was deleted on another phone. */
export const dropUnusedPhotos = (db: Database) =>
  db.transaction("rw", db.photos, db.indexed("meal"), async () => {
    const held = await db.photos.toCollection().primaryKeys();
    if (held.length === 0) return;
    const named = new Set(await namedPhotoIds(db));
    await db.photos.bulkDelete(held.filter((id) => !named.has(id)));
  });
