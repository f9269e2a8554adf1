import { useEffect, useState } from "react";
import { useClock } from "./clock";
import { entryById } from "./store/queries";
import { currentDb, useQuery } from "./store/session";
import { loadPhoto } from "./sync/loadPhoto";

export const usePhotoIdOf = (mealId: string) =>
  useQuery(async (db) => (await entryById(db, "meal", mealId))?.photoId, [mealId]);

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
