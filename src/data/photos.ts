import { useEffect, useState } from "react";
import { useClock } from "./clock";
import { toDataUrl } from "./device/files";
import { PHOTO_TYPE } from "./schema/photo";
import type { Database } from "./store/database";
import { entryById } from "./store/queries";
import { currentDb, session, useQuery } from "./store/session";
import { api } from "./sync/api";

export const usePhotoIdOf = (mealId: string) =>
  useQuery(async (db) => (await entryById(db, "meal", mealId))?.photoId, [mealId]);

/** From this phone, or else from the server, after which this phone keeps it. */
export async function loadPhoto(db: Database, id: string) {
  const held = await db.photos.get(id);
  if (held) return held.dataUrl;
  const token = session.get()?.token;
  if (!token) throw new Error("Nobody is signed in.");
  const dataUrl = await toDataUrl(new Blob([await api.photosFor(token).download(id)], { type: PHOTO_TYPE }));
  await db.photos.put({ id, dataUrl, isSent: 1 });
  return dataUrl;
}

/**
 * A photo's data URL. Undefined while it loads, and null if it cannot be had now: this phone is offline, or the one
 * that took it has not sent it yet. It is then asked for again each minute.
 */
export function usePhoto(id: string) {
  const [loaded, setLoaded] = useState<{ id: string; dataUrl: string | null }>();
  const dataUrl = loaded?.id === id ? loaded.dataUrl : undefined;
  const { nowMs } = useClock();
  const isHeld = Boolean(dataUrl);
  useEffect(() => {
    if (isHeld) return;
    let isCurrent = true;
    void loadPhoto(currentDb(), id)
      .catch(() => null)
      .then((found) => isCurrent && setLoaded({ id, dataUrl: found }));
    return () => void (isCurrent = false);
  }, [id, isHeld, nowMs]);
  return dataUrl;
}
