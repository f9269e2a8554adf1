import type { Table } from "dexie";
import type { Kind } from "../schema/records";
import { toInstant } from "../time/calendar";
import { toEntries, type Database } from "./database";

// Every period here includes both its ends.

export const readingRecordsBetween = (db: Database, fromMs: number, toMs: number) =>
  db.readings.between(toInstant(fromMs), toInstant(toMs));

export const readingsBetween = async (db: Database, fromMs: number, toMs: number) =>
  toEntries<"reading">(await readingRecordsBetween(db, fromMs, toMs));

export async function mealsBetween(db: Database, fromMs: number, toMs: number) {
  const inPeriod = db.indexed("meal").where("data.eatenAt").between(toInstant(fromMs), toInstant(toMs), true, true);
  const [records] = await Promise.all([inPeriod.toArray(), db.requireSince(toInstant(fromMs))]);
  return toEntries<"meal">(records);
}

/** Those whose readings reach up to this time, or beyond it. */
export const importsSince = async (db: Database, fromMs: number) =>
  toEntries<"import">(await db.indexed("import").where("data.lastAt").aboveOrEqual(toInstant(fromMs)).toArray());

/** The unit that the patient chose or first typed. Until then it is the first file's, and so goes with an undo. */
export async function unitInUse(db: Database) {
  const chosen = await db.single("unit");
  if (chosen) return chosen.unit;
  const imports = await allEntries(db, "import");
  return imports.sort((a, b) => a.importedAt.localeCompare(b.importedAt)).find(({ unit }) => unit)?.unit;
}

/** Those of `keys` that the table holds. It takes one request, where a look-up of each would take as many as there are. */
export async function keysAmong<Row>(table: Table<Row, string>, keys: string[]) {
  const sorted = keys.toSorted();
  const held = new Set(await table.where(":id").between(sorted[0], sorted.at(-1), true, true).primaryKeys());
  return keys.filter((key) => held.has(key));
}

export const allEntries = async <K extends Kind>(db: Database, kind: K) =>
  toEntries<K>(await db.records(kind).toArray());

export const entryById = async <K extends Kind>(db: Database, kind: K, id: string) =>
  toEntries<K>(await db.records(kind).bulkGet([id]))[0] ?? null;
