import { adoptUnit } from "./patient";
import { isImportedReadingId, readingId } from "./schema/ids";
import { LOWEST_STAMP } from "./schema/protocol";
import type { Unit } from "./schema/units";
import type { Database, Entry } from "./store/database";
import { currentDb } from "./store/session";
import { remove, save, writeStamped } from "./store/write";

export type SavedReading = Entry<"reading">;

interface TypedReading {
  takenAt: string;
  valueMgdl: number;
  zone?: string;
  unit: Unit;
}

/**
 * An imported reading never changes, and its tombstone keeps a later import from bringing it back. Its place is taken
 * by a typed copy that is the same on every phone, so that their corrections meet in one record. Returns its id.
 */
async function makeEditable(db: Database, { id, takenAt, valueMgdl }: SavedReading) {
  if (!isImportedReadingId(id)) return id;
  const copy = { id: `${id}_typed`, updatedAt: LOWEST_STAMP };
  await remove(db, "reading", id);
  const [arrived] = await db.readings.bulkGet([copy.id]);
  const data = { takenAt, valueMgdl, source: "manual" } as const;
  if (!arrived) await writeStamped(db, "reading", [{ ...copy, deleted: false, data }]);
  return copy.id;
}

/** `edited` is the reading as it was when the form opened. */
export function saveReading({ takenAt, valueMgdl, zone, unit }: TypedReading, edited?: SavedReading) {
  const db = currentDb();
  return db.atomically(async () => {
    await adoptUnit(db, unit);
    if (edited?.takenAt === takenAt && edited.valueMgdl === valueMgdl) return;
    const id = edited ? await makeEditable(db, edited) : readingId(takenAt, crypto.randomUUID());
    const opened = edited && { takenAt: edited.takenAt, valueMgdl: edited.valueMgdl };
    await save(db, "reading", id, { takenAt, valueMgdl, zone, source: "manual" }, opened);
  });
}

export const deleteReading = (id: string) => remove(currentDb(), "reading", id);
