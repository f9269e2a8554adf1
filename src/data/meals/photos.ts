import { useEffect, useState } from "react";
import { useClock } from "../clock";
import { entryById } from "../store/queries";
import { currentDb, useQuery } from "../store/session";
import { loadPhoto } from "../sync/loadPhoto";

export const usePhotoIdOf = (mealId: string) =>
  useQuery(async (db) => (await entryById(db, "meal", mealId))?.photoId, [mealId]);

/**
 * A photo's data URL. Undefined while it loads, and null if it cannot be had now: this phone is offline, or the one
 * that took it has not sent it yet. It is then asked for again each minute, and after a sync that brought a change.
 */
export function usePhoto(id: string) {
  const [loaded, setLoaded] = useState<{ id: string; dataUrl: string | null }>();
  const dataUrl = loaded?.id === id ? loaded.dataUrl : undefined;
  const { nowMs } = useClock();
  const isHeld = Boolean(dataUrl);
  // After an Undo, the server gives the photo once it has the meal again.
  const hasFailed = dataUrl === null;
  const cursor = useQuery(async (db) => (hasFailed ? db.syncState.get("cursor") : undefined), [hasFailed]);
  useEffect(() => {
    if (isHeld) return;
    let isCurrent = true;
    void loadPhoto(currentDb(), id)
      .catch(() => null)
      .then((found) => isCurrent && setLoaded({ id, dataUrl: found }));
    return () => void (isCurrent = false);
  }, [id, isHeld, nowMs, cursor]);
  return dataUrl;
}
