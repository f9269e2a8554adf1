import type { Database } from "../store/database";
import { save } from "../store/write";
import { addDays, instantOfWallClock, toInstant } from "../time/calendar";

/** The texts come from the server like anyone's, so only their ids are here. */
const READ = [
  "eat-as-usual",
  "measuring-well",
  "red-flags",
  "two-hours",
  "what-migraine-is",
  "every-day-counts",
  "medicine-days",
  "rises-are-normal",
];

const READ_AT = "20:00";

export async function storeSampleLessons(db: Database, start: string, zone: string) {
  for (const [days, id] of READ.entries()) {
    const completedAt = toInstant(instantOfWallClock(`${addDays(start, days)}T${READ_AT}`, zone));
    await save(db, "lessonProgress", id, { completedAt });
  }
}
