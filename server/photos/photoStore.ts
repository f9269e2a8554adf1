import { and, eq, isNotNull, notInArray, sql } from "drizzle-orm";
import { PHOTO_UNUSED } from "../../src/data/schema/photo";
import { accountFull, hasRoom, ROW_BYTES } from "../accounts/quota";
import { accountDeleted } from "../accounts/sessions";
import type { Database } from "../database/database";
import { photos, records, users } from "../database/tables";
import { ApiError } from "../http/errors";

// A photo is stored only while one of its owner's meals names it.

/** Five a day for ten years. */
const MAX_MISSING = 20_000;

const namedId = sql<string>`${records.data} ->> 'photoId'`;

const mealsOf = (userId: string) => and(eq(records.userId, userId), eq(records.kind, "meal"), isNotNull(namedId));

const namedIds = (db: Database, userId: string) => db.select({ id: namedId }).from(records).where(mealsOf(userId));

const own = (userId: string, id: string) => and(eq(photos.userId, userId), eq(photos.id, id));

/** An id stands for one picture for good, so a repeat changes nothing. */
export function storePhoto(db: Database, userId: string, id: string, jpeg: Buffer) {
  return db.transaction(async (tx) => {
    // Takes turns with sync, which may be deleting the meal.
    const [user] = await tx.select().from(users).where(eq(users.id, userId)).for("no key update");
    if (!user) throw accountDeleted();
    if ((await tx.$count(photos, own(userId, id))) > 0) return;
    if ((await tx.$count(records, and(mealsOf(userId), eq(namedId, id)))) === 0) {
      throw new ApiError(409, PHOTO_UNUSED, "No meal has this photo. Send the meal first.");
    }
    const growthBytes = jpeg.length + ROW_BYTES;
    if (!hasRoom(user.storedBytes, growthBytes, false)) throw accountFull();
    await tx.insert(photos).values({ userId, id, jpeg });
    await tx
      .update(users)
      .set({ storedBytes: user.storedBytes + growthBytes })
      .where(eq(users.id, userId));
  });
}

export async function readPhoto(db: Database, userId: string, id: string) {
  const [photo] = await db.select({ jpeg: photos.jpeg }).from(photos).where(own(userId, id));
  return photo?.jpeg;
}

export async function missingPhotoIds(db: Database, userId: string) {
  const stored = db.select({ id: photos.id }).from(photos).where(eq(photos.userId, userId));
  return (await namedIds(db, userId).except(stored).limit(MAX_MISSING)).map(({ id }) => id);
}

/** Returns the bytes of the quota that this frees. The caller holds the lock on the user's row. */
export async function eraseUnusedPhotos(tx: Database, userId: string) {
  const erased = await tx
    .delete(photos)
    .where(and(eq(photos.userId, userId), notInArray(photos.id, namedIds(tx, userId))))
    .returning({ sizeBytes: sql<number>`octet_length(${photos.jpeg})` });
  return erased.reduce((sum, { sizeBytes }) => sum + sizeBytes + ROW_BYTES, 0);
}
