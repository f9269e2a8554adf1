import { and, eq, inArray, isNotNull, isNull, notInArray, sql, type SQL } from "drizzle-orm";
import { PHOTO_UNUSED } from "../../src/data/schema/photo";
import { accountFull, hasRoom, ROW_BYTES } from "../accounts/quota";
import { accountDeleted } from "../accounts/sessions";
import { MINUTES_PER_DAY, minutesFromNow, type Database } from "../database/database";
import { photos, records, users } from "../database/tables";
import { ApiError } from "../http/errors";

// A photo can be fetched, and counts against the quota, only while one of its owner's meals names it.

/** A meal can return, by Undo or by an edit on a phone that was offline. No phone may then hold its photo. */
export const KEPT_ASIDE_MIN = 30 * MINUTES_PER_DAY;

/** Five a day for ten years. */
const MAX_MISSING = 20_000;

const namedId = sql<string>`${records.data} ->> 'photoId'`;

const mealsOf = (userId: string) => and(eq(records.userId, userId), eq(records.kind, "meal"), isNotNull(namedId));

const namedIds = (db: Database, userId: string) => db.select({ id: namedId }).from(records).where(mealsOf(userId));

const inUse = (userId: string, id: string) =>
  and(eq(photos.userId, userId), eq(photos.id, id), isNull(photos.expiresAt));

const setAside = (userId: string) => and(eq(photos.userId, userId), isNotNull(photos.expiresAt));

const sizeBytes = sql<number>`octet_length(${photos.jpeg}) + ${ROW_BYTES}`;

const totalBytes = (rows: { sizeBytes: number }[]) => rows.reduce((sum, row) => sum + row.sizeBytes, 0);

/** An id stands for one picture for good, so a repeat changes nothing. */
export function storePhoto(db: Database, userId: string, id: string, jpeg: Buffer) {
  return db.transaction(async (tx) => {
    // Takes turns with sync, which may be deleting the meal.
    const [user] = await tx.select().from(users).where(eq(users.id, userId)).for("no key update");
    if (!user) throw accountDeleted();
    if ((await tx.$count(photos, inUse(userId, id))) > 0) return;
    if ((await tx.$count(records, and(mealsOf(userId), eq(namedId, id)))) === 0) {
      throw new ApiError(409, PHOTO_UNUSED, "No meal has this photo. Send the meal first.");
    }
    const growthBytes = jpeg.length + ROW_BYTES;
    if (!hasRoom(user.storedBytes, growthBytes, false)) throw accountFull();
    // Or sending and deleting photos in turn would fill the disk past the quota.
    const asideBytes = totalBytes(await tx.select({ sizeBytes }).from(photos).where(setAside(userId)));
    if (!hasRoom(user.storedBytes + asideBytes, growthBytes, false)) await tx.delete(photos).where(setAside(userId));
    await tx
      .insert(photos)
      .values({ userId, id, jpeg })
      .onConflictDoUpdate({ target: [photos.userId, photos.id], set: { jpeg, expiresAt: null } });
    await tx
      .update(users)
      .set({ storedBytes: user.storedBytes + growthBytes })
      .where(eq(users.id, userId));
  });
}

export async function readPhoto(db: Database, userId: string, id: string) {
  const [photo] = await db.select({ jpeg: photos.jpeg }).from(photos).where(inUse(userId, id));
  return photo?.jpeg;
}

export async function missingPhotoIds(db: Database, userId: string) {
  const stored = db
    .select({ id: photos.id })
    .from(photos)
    .where(and(eq(photos.userId, userId), isNull(photos.expiresAt)));
  return (await namedIds(db, userId).except(stored).limit(MAX_MISSING)).map(({ id }) => id);
}

/**
 * Also takes back those that a meal names again. Returns by how many bytes the use of the quota grows. The caller holds
 * the lock on the user's row.
 */
export async function setUnusedPhotosAside(tx: Database, userId: string) {
  const expire = async (expiresAt: SQL | null, which: SQL | undefined) =>
    totalBytes(await tx.update(photos).set({ expiresAt }).where(which).returning({ sizeBytes }));
  const unused = and(eq(photos.userId, userId), isNull(photos.expiresAt), notInArray(photos.id, namedIds(tx, userId)));
  const namedAgain = and(setAside(userId), inArray(photos.id, namedIds(tx, userId)));
  return (await expire(null, namedAgain)) - (await expire(minutesFromNow(KEPT_ASIDE_MIN), unused));
}
