import type { Database } from "../store/database";
import { saveSingle } from "../store/write";
import { toInstant } from "../time/calendar";

/** Makes `date` day 1 of a new test. The headache diary goes on counting from the first. */
export const restartOn = (db: Database, date: string) =>
  db.atomically(async () => {
    const current = await db.single("testStart");
    if (!current || current.date === date) return;
    const earlier = [...current.earlier, current.date];
    const restarts = [
      ...(current.restarts ?? []).filter((one) => earlier.includes(one.date)),
      { date, at: toInstant(Date.now()) },
    ];
    await saveSingle(db, "testStart", { date, earlier, restarts });
  });
