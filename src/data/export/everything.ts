import { entriesToCopy } from "../headache/importedDays";
import { KINDS, rulesOf, type ExportKey, type SingleKind } from "../schema/kinds";
import type { DataOf, Kind } from "../schema/records";
import { toEntries, type Database, type Entry } from "../store/database";
import { allEntries, unitInUse } from "../store/queries";
import { toInstant } from "../time/calendar";

export const EXPORT_FORMAT = "migraine-nutrition-therapy";
export const EXPORT_VERSION = 2;

type Records = {
  [K in Exclude<Kind, "reading"> as ExportKey<K>]: K extends SingleKind ? DataOf<K> | null : Entry<K>[];
};

const loadEntries = (db: Database, kind: Kind) =>
  kind === "migraineDay" || kind === "intake" ? entriesToCopy(db, kind) : allEntries(db, kind);

async function loadRecords(db: Database) {
  const loading = KINDS.filter((kind) => kind !== "reading").map(async (kind) => {
    const { exportKey, isSingle } = rulesOf(kind);
    return [exportKey, await (isSingle ? db.single(kind as SingleKind) : loadEntries(db, kind))] as const;
  });
  return Object.fromEntries(await Promise.all(loading)) as Records;
}

/** All of one user's data as the JSON export holds it, except the readings, which are too many to hold at once. */
export async function loadEverything(db: Database, email: string | null, nowMs: number) {
  const records = await loadRecords(db);
  return {
    format: EXPORT_FORMAT,
    version: EXPORT_VERSION,
    exportedAt: toInstant(nowMs),
    email,
    ...records,
    supportMessages: await db.supportMessages.orderBy("sentAt").toArray(),
    unit: (await unitInUse(db)) ?? null,
    meals: records.meals.sort((a, b) => a.eatenAt.localeCompare(b.eatenAt)),
  };
}

export type Everything = Awaited<ReturnType<typeof loadEverything>>;

/** Each day's text becomes a blob at once, which the browser keeps outside the page's memory. */
export async function writeReadings(db: Database, write: (readings: Entry<"reading">[], isFirst: boolean) => string) {
  const blobs: Blob[] = [];
  await db.readings.eachDay((records) => {
    const readings = toEntries<"reading">(records);
    if (readings.length > 0) blobs.push(new Blob([write(readings, blobs.length === 0)]));
  });
  return blobs;
}
