import { intakesBetween } from "../medicine/queries";
import { toEntries, type Database } from "../store/database";
import { allEntries } from "../store/queries";
import { countMeasured } from "./rules/baseline";

const dayRecords = (db: Database, from: string, to: string) =>
  db.indexed("migraineDay").where("id").between(from, to, true, true).toArray();

export const migraineDaysBetween = async (db: Database, from: string, to: string) =>
  toEntries<"migraineDay">(await dayRecords(db, from, to));

export async function loadHeadacheDiary(db: Database, { from, to }: { from: string; to: string }) {
  const [days, intakes] = await Promise.all([migraineDaysBetween(db, from, to), intakesBetween(db, from, to)]);
  return { days, intakes };
}

/** Latest first. */
export const diaryImports = async (db: Database) =>
  (await allEntries(db, "diaryImport")).sort((a, b) => b.importedAt.localeCompare(a.importedAt));

/** That of the latest import whose weeks the patient has called complete. */
export async function loadMeasuredBaseline(db: Database) {
  const weeks = (await diaryImports(db)).find(({ measured }) => measured)?.measured;
  if (!weeks) return undefined;
  const records = await dayRecords(db, weeks.from, weeks.to);
  const deletedDates = records.filter((record) => record.deleted && !record.data?.undone).map(({ id }) => id);
  return countMeasured(weeks, toEntries<"migraineDay">(records), deletedDates);
}
