import { adoptUnit } from "./patient";
import { readingId } from "./schema/ids";
import type { Unit } from "./schema/units";
import type { Entry } from "./store/database";
import { currentDb } from "./store/session";
import { remove, save } from "./store/write";

export type SavedReading = Entry<"reading">;

interface TypedReading {
  takenAt: string;
  valueMgdl: number;
  unit: Unit;
}

/**
 * A reading's id holds its time, and an imported one's also its value. An edit that changes either therefore replaces
 * the reading, and the tombstone keeps a later import from bringing the old one back.
 */
export function saveReading({ takenAt, valueMgdl, unit }: TypedReading, edited?: SavedReading) {
  const db = currentDb();
  return db.atomically(async () => {
    await adoptUnit(db, unit);
    if (edited?.takenAt === takenAt && edited.valueMgdl === valueMgdl) return;
    const keepsId = edited?.source === "manual" && edited.takenAt === takenAt;
    if (edited && !keepsId) await remove(db, "reading", edited.id);
    const id = keepsId ? edited.id : readingId(takenAt, crypto.randomUUID());
    await save(db, "reading", id, { takenAt, valueMgdl, source: "manual" });
  });
}

export const deleteReading = (id: string) => remove(currentDb(), "reading", id);
