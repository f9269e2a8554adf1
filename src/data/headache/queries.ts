import { intakesBetween } from "../medicine/queries";
import { toEntries, type Database } from "../store/database";

export const migraineDaysBetween = async (db: Database, from: string, to: string) =>
  toEntries<"migraineDay">(await db.indexed("migraineDay").where("id").between(from, to, true, true).toArray());

export async function loadHeadacheDiary(db: Database, { from, to }: { from: string; to: string }) {
  const [days, intakes] = await Promise.all([migraineDaysBetween(db, from, to), intakesBetween(db, from, to)]);
  return { days, intakes };
}
