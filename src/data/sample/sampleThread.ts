import type { Database } from "../store/database";
import { addDays, instantOfWallClock, toInstant } from "../time/calendar";

const QUESTION = "I forgot to log yesterday's lunch. Can I still add it?";
const REPLY =
  "Yes. Tap Log meal, and change the date and the time. The rating starts from your first bite, so give that time as exactly as you can.";

/** A question on the test's third day, and its reply the next morning. */
export function storeSampleThread(db: Database, testStart: string, zone: string) {
  const at = (day: number, time: string) =>
    toInstant(instantOfWallClock(`${addDays(testStart, day - 1)}T${time}`, zone));
  return db.supportMessages.bulkAdd([
    { id: crypto.randomUUID(), fromSupport: false, text: QUESTION, sentAt: at(3, "18:40") },
    { id: crypto.randomUUID(), fromSupport: true, text: REPLY, sentAt: at(4, "09:15") },
  ]);
}
