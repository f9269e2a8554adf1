import { PHOTO_UNUSED } from "../schema/photo";
import type { Database } from "../store/database";
import { dropUnusedPhotos, photosDue } from "../store/photos";
import { createSignal } from "../store/signal";
import type { PhotoApi } from "./api";
import { ApiError } from "./apiError";
import { describeFailure } from "./describeFailure";
import { keepTrying } from "./retrying";

/**
 * Sends the photos that the server lacks. The server says which, so that one also gets there after an undone deletion
 * or a restored backup, from any phone that holds it. If this throws, running it again is safe.
 */
async function sendPhotos(db: Database, server: PhotoApi) {
  await dropUnusedPhotos(db);
  if ((await db.photos.count()) === 0) return;

  const markSent = (id: string) => db.photos.update(id, { isSent: 1 });
  // Read before the server is asked: a due photo that it does not miss has arrived, though its reply did not.
  const due = await photosDue(db);
  const missing = new Set(await server.missing());
  for (const id of due) if (!missing.has(id)) await markSent(id);

  for (const id of missing) {
    const photo = await db.photos.get(id);
    if (!photo) continue;
    // So that it counts as pending, and signing out warns of it.
    if (photo.isSent) await db.photos.update(id, { isSent: 0 });
    try {
      await server.upload(id, await (await fetch(photo.dataUrl)).arrayBuffer());
      await markSent(id);
    } catch (error) {
      const isMealGone = error instanceof ApiError && error.code === PHOTO_UNUSED;
      if (!isMealGone) throw error;
    }
  }
}

/** Why photos could not be sent the last time, or null if they could. */
export const photoFailure = createSignal<{ message: string; isPassing: boolean } | null>(null);

/** Runs beside the rounds of sync and not within them, so that a slow photo holds up no entry. */
export function keepSendingPhotos(db: Database, server: PhotoApi) {
  let doneAtCursor: string | undefined;
  let hasStopped = false;
  const runner = keepTrying(async () => {
    try {
      // What the server lacks changes only with its records, and so with the cursor. A copy that is read back can bring
      // photos alone.
      const cursor = await db.syncState.get("cursor");
      if (cursor === doneAtCursor && (await photosDue(db)).length === 0) return;
      await sendPhotos(db, server);
      doneAtCursor = cursor;
      photoFailure.set(null);
    } catch (error) {
      const isPassing = error instanceof ApiError && error.isPassing;
      if (!hasStopped) photoFailure.set({ message: describeFailure(error), isPassing });
      throw error;
    }
  });
  return {
    run: runner.run,
    stop() {
      hasStopped = true;
      runner.stop();
      photoFailure.set(null);
    },
  };
}
