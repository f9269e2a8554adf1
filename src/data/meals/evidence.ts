import { loadFoodContext } from "../food/context";
import type { Meal } from "../schema/diary";
import type { SourcedSample } from "../schema/vocabulary";
import type { Database } from "../store/database";
import { importsSince, mealsBetween } from "../store/queries";
import { DAY_MS, MINUTE_MS, toInstant } from "../time/calendar";
import { dateOfMeal, spanOfDates } from "../time/places";
import { readingSpan, WINDOW_MIN } from "./rules/rating";

const LAST_DATE = "9998-12-31";

/** From a day before: whether an entry begins a meal depends on the one before it, and so on back to a pause. */
export const entriesAround = (db: Database, fromMs: number, toMs: number) =>
  mealsBetween(db, fromMs - DAY_MS, toMs + WINDOW_MIN * MINUTE_MS);

/** The readings that bear on these meals. Both lists are in time order. */
async function samplesAround(db: Database, meals: { eatenAt: string }[]): Promise<SourcedSample[]> {
  const spans = meals.map(({ eatenAt }) => readingSpan(Date.parse(eatenAt)));
  if (spans.length === 0) return [];
  const all = await db.readings.samplesBetween(spans[0]!.fromMs, spans.at(-1)!.toMs);
  let next = 0;
  return all.filter(({ atMs }) => {
    while (spans[next]!.toMs < atMs) next += 1;
    return atMs >= spans[next]!.fromMs;
  });
}

/** All that it takes to assess the meals of a period: their neighbours, and the readings around them but no others. */
export const loadEvidence = (db: Database, fromMs: number, toMs: number) =>
  db.consistently(() => readEvidence(db, fromMs, toMs, () => true));

/** The same for the meals that were eaten on these dates, wherever that was. Without `to`, for all since `from`. */
export function loadEvidenceOfDates(db: Database, phoneZone: string, from: string, to = LAST_DATE) {
  const isOnDates = (meal: Meal) => dateOfMeal(meal, phoneZone) >= from && dateOfMeal(meal, phoneZone) <= to;
  return db.consistently(() => readEvidence(db, ...spanOfDates(from, to), isOnDates));
}

async function readEvidence(db: Database, fromMs: number, toMs: number, isWanted: (meal: Meal) => boolean) {
  const [near, imports, foods] = await Promise.all([
    entriesAround(db, fromMs, toMs),
    importsSince(db, fromMs - DAY_MS),
    loadFoodContext(db),
  ]);
  const [from, to] = [toInstant(fromMs), toInstant(toMs)];
  const wanted = near.filter((meal) => meal.eatenAt >= from && meal.eatenAt <= to && isWanted(meal));
  const samples = await samplesAround(db, wanted);
  // A file read in the wrong zone can reach into the future, but it cannot cover a meal eaten after its import.
  const imported = imports
    .filter(({ readingCount }) => readingCount > 0)
    .map(({ firstAt, lastAt, importedAt }) => ({
      fromMs: Date.parse(firstAt),
      toMs: Math.min(Date.parse(lastAt), Date.parse(importedAt)),
      importedAt,
    }));
  return { wantedIds: new Set(wanted.map(({ id }) => id)), meals: near, foods, samples, imported };
}

export type Evidence = Awaited<ReturnType<typeof loadEvidence>>;
