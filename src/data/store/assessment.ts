import { toSample } from "../schema/vocabulary";
import { assessMeals, isWaitingForReadings, readingSpan, WINDOW_MIN } from "../therapy/rating";
import { unusualDays, USUAL_RANGE } from "../therapy/unusualGlucose";
import { MINUTE_MS, toInstant } from "../time/calendar";
import { toEntries, type Database } from "./database";
import { allEntries, mealsBetween, readingRecordsBetween } from "./queries";

const NEIGHBOURS_MS = WINDOW_MIN * MINUTE_MS;

/** The readings that bear on these meals. Both lists are in time order. */
async function readingsAround(db: Database, meals: { eatenAt: string }[]) {
  const spans = meals.map(({ eatenAt }) => readingSpan(Date.parse(eatenAt)));
  if (spans.length === 0) return [];
  const all = await readingRecordsBetween(db, spans[0]!.fromMs, spans.at(-1)!.toMs);
  const bounds = spans.map(({ fromMs, toMs }) => ({ from: toInstant(fromMs), to: toInstant(toMs) }));
  let next = 0;
  return toEntries<"reading">(
    all.filter((record) => {
      if (record.deleted) return false;
      while (bounds[next]!.to < record.data.takenAt) next += 1;
      return record.data.takenAt >= bounds[next]!.from;
    }),
  );
}

/** All that it takes to assess the meals of a period: their neighbours, and the readings around them but no others. */
export const loadEvidence = (db: Database, fromMs: number, toMs: number) =>
  db.transaction("r", ["meal", "import", "reading"], () => readEvidence(db, fromMs, toMs));

async function readEvidence(db: Database, fromMs: number, toMs: number) {
  const [meals, imports] = await Promise.all([
    mealsBetween(db, fromMs - NEIGHBOURS_MS, toMs + NEIGHBOURS_MS),
    allEntries(db, "import"),
  ]);
  const readings = await readingsAround(db, meals);
  // A file read in the wrong zone can reach into the future, but it cannot cover a meal eaten after its import.
  const imported = imports.map(({ firstAt, lastAt, importedAt }) => ({
    fromMs: Date.parse(firstAt),
    toMs: Math.min(Date.parse(lastAt), Date.parse(importedAt)),
    importedAt,
  }));
  return { fromMs, toMs, meals, readings, imported };
}

export type Evidence = Awaited<ReturnType<typeof loadEvidence>>;

export function assessEvidence({ fromMs, toMs, meals, readings, imported }: Evidence, nowMs: number) {
  return assessMeals(meals, readings.map(toSample), nowMs)
    .filter(({ eatenAt }) => Date.parse(eatenAt) >= fromMs && Date.parse(eatenAt) <= toMs)
    .map((meal) => ({ ...meal, isWaiting: isWaitingForReadings(meal, imported) }));
}

export async function loadUnusualDays(db: Database, from: string, zone: string) {
  const [readings, imports] = await Promise.all([db.readings.ofDaysOutside(USUAL_RANGE), allEntries(db, "import")]);
  const offScale = imports.map((one) => one.offScaleDays);
  return unusualDays(toEntries<"reading">(readings).map(toSample), offScale, from, zone);
}
