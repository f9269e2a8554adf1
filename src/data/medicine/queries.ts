import { toEntries, type Database } from "../store/database";
import { withNumbersRead } from "./rules/numbers";

export const intakesBetween = async (db: Database, from: string, to: string) =>
  toEntries<"intake">(await db.indexed("intake").where("data.date").between(from, to, true, true).toArray()).map(
    withNumbersRead,
  );

/** Enough to tell which medicine is the usual one, and few enough for a new one to take over. */
const RECENT_INTAKES = 40;

export async function recentIntakes(db: Database) {
  const live = db.indexed("intake").orderBy("data.date").reverse();
  return toEntries<"intake">(await live.limit(RECENT_INTAKES).toArray()).map(withNumbersRead);
}
