import { adoptUnit } from "../account/patient";
import { isImportedReadingId, readingId } from "../schema/ids";
import type { OffScale } from "../schema/measuring";
import { LOWEST_STAMP } from "../schema/protocol";
import type { Unit } from "../schema/units";
import type { Database, Entry } from "../store/database";
import { currentDb } from "../store/session";
import { remove, save, writeStamped } from "../store/write";

/** A number, or a meter's HI or LO. */
export type SavedReading = Entry<"reading"> | Entry<"offScale">;

interface TypedNumber {
  takenAt: string;
  valueMgdl: number;
  zone?: string;
  unit: Unit;
}

/**
 * An imported reading never changes, and its tombstone keeps a later import from bringing it back. Its place is taken
 * by a typed copy that is the same on every phone, so that their corrections meet in one record. Returns its id.
 */
async function makeEditable(db: Database, { id, takenAt, valueMgdl }: Entry<"reading">) {
  if (!isImportedReadingId(id)) return id;
  const copy = { id: `${id}_typed`, updatedAt: LOWEST_STAMP };
  await remove(db, "reading", id);
  const [arrived] = await db.readings.bulkGet([copy.id]);
  const data = { takenAt, valueMgdl, source: "manual" } as const;
  if (!arrived) await writeStamped(db, "reading", [{ ...copy, deleted: false, data }]);
  return copy.id;
}

async function saveNumber(db: Database, { takenAt, valueMgdl, zone, unit }: TypedNumber, edited?: Entry<"reading">) {
  await adoptUnit(db, unit);
  if (edited?.takenAt === takenAt && edited.valueMgdl === valueMgdl) return;
  const id = edited ? await makeEditable(db, edited) : readingId(takenAt, crypto.randomUUID());
  const opened = edited && { takenAt: edited.takenAt, valueMgdl: edited.valueMgdl };
  await save(db, "reading", id, { takenAt, valueMgdl, zone, source: "manual" }, opened);
}

const kindOf = (reading: TypedNumber | OffScale | SavedReading) => ("side" in reading ? "offScale" : "reading");

/** `edited` is the reading as it was when the form opened. A number that becomes HI or LO, or the reverse, replaces it. */
export function saveReading(typed: TypedNumber | OffScale, edited?: SavedReading) {
  const db = currentDb();
  const [number, offScale] = edited && "side" in edited ? [undefined, edited] : [edited, undefined];
  return db.atomically(async () => {
    if (edited && kindOf(edited) !== kindOf(typed)) await remove(db, kindOf(edited), edited.id);
    if ("side" in typed) await save(db, "offScale", offScale?.id ?? crypto.randomUUID(), typed, offScale);
    else await saveNumber(db, typed, number);
  });
}

export const deleteReading = (reading: SavedReading) => remove(currentDb(), kindOf(reading), reading.id);
