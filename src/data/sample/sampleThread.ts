import * as m from "#messages";
import type { Database } from "../store/database";
import { addDays, instantOfWallClock, toInstant } from "../time/calendar";

/** A question on the test's third day, and its reply the next morning. */
export function storeSampleThread(db: Database, testStart: string, zone: string) {
  const at = (day: number, time: string) =>
    toInstant(instantOfWallClock(`${addDays(testStart, day - 1)}T${time}`, zone));
  return db.supportMessages.bulkAdd([
    { id: crypto.randomUUID(), fromSupport: false, text: m.sample_support_question(), sentAt: at(3, "18:40") },
    { id: crypto.randomUUID(), fromSupport: true, text: m.sample_support_reply(), sentAt: at(4, "09:15") },
  ]);
}
