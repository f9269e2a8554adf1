import type { Database } from "../store/database";
import { storedResult } from "../store/storedResult";

/** Newest first. Reports are large and never change, so their index is walked only when one has come or gone. */
export async function reportSummaries(db: Database) {
  const oldestFirst = () => db.indexed("report").orderBy("[data.createdAt+data.testStart+data.testEnd]");
  const ids = await oldestFirst().primaryKeys();
  return storedResult(db, "reports", ids, async () => {
    const keys = (await oldestFirst().keys()) as unknown as [string, string, string][];
    return keys
      .map(([createdAt, testStart, testEnd], at) => ({ id: ids[at]!, createdAt, testStart, testEnd }))
      .reverse();
  });
}
