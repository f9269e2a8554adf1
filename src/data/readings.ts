import { readingId } from "./schema/ids";
import type { Entry } from "./store/database";
import { currentDb } from "./store/session";
import { remove, save } from "./store/write";

export type SavedReading = Entry<"reading">;

/**
 * A reading's id holds its time, and an imported one's also its value. An edit that changes either therefore replaces
 * the reading, and the tombstone keeps a later import from bringing the old one back.
 */
export function saveReading(takenAt: string, valueMgdl: number, edited?: SavedReading) {
  const db = currentDb();
  return db.atomically(async () => {
    if (edited?.takenAt === takenAt && edited.valueMgdl === valueMgdl) return;
    const keepsId = edited?.source === "manual" && edited.takenAt === takenAt;
    if (edited && !keepsId) await remove(db, "reading", edited.id);
    const id = keepsId ? edited.id : readingId(takenAt, crypto.randomUUID());
    await save(db, "reading", id, { takenAt, valueMgdl, source: "manual" });
  });
}

export const deleteReading = (id: string) => remove(currentDb(), "reading", id);

export const restoreReading = ({ id, takenAt, valueMgdl, source, importId }: SavedReading) =>
  save(currentDb(), "reading", id, { takenAt, valueMgdl, source, importId });
