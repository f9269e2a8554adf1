import type { DatabasePlace } from "../config/settings";
import type { Database } from "../database/database";
import { describeDatabase, openDatabase } from "../database/open";

export async function withDatabase<Result>(place: DatabasePlace, work: (db: Database) => Promise<Result>) {
  const { db, close } = await openDatabase(place, { mayCreate: false });
  // Standard output is the result, which may go into a file.
  console.error(`Opened ${describeDatabase(place)}.`);
  return work(db).finally(close);
}
