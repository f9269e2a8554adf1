import type { Database } from "../store/database";

/** The numbers, HI and LO that were typed for this instant or a later one. Each has used a strip. */
export async function meterResultsSince(db: Database, instant: string) {
  const [readings, offScale] = await Promise.all([db.readings.typedSince(instant), db.records("offScale").toArray()]);
  return [...readings, ...offScale]
    .flatMap(({ id, updatedAt, deleted, data }) => (deleted ? [] : { ...data, id, savedAt: updatedAt }))
    .filter(({ takenAt }) => takenAt >= instant);
}
