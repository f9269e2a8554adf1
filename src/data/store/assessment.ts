import { MINUTE_MS } from "../therapy/calendar";
import { assessMeals, isWaitingForReadings, readingSpan, WINDOW_MIN } from "../therapy/rating";
import { unusualDays, USUAL_RANGE } from "../therapy/unusualGlucose";
import { toSample } from "../therapy/vocabulary";
import { toEntries, type Database } from "./database";
import { allEntries, mealsBetween, readingsBetween } from "./queries";

const NEIGHBOURS_MS = WINDOW_MIN * MINUTE_MS;

/** The spans that bear on these meals, which are in time order. Spans that overlap are joined. */
function spansAround(meals: { eatenAt: string }[]) {
  const spans: ReturnType<typeof readingSpan>[] = [];
  for (const { eatenAt } of meals) {
    const span = readingSpan(Date.parse(eatenAt));
    const previous = spans.at(-1);
    if (previous && span.fromMs <= previous.toMs) previous.toMs = span.toMs;
    else spans.push(span);
  }
  return spans;
}

/** All that it takes to assess the meals of a period: their neighbours, and the readings around them but no others. */
export async function loadEvidence(db: Database, fromMs: number, toMs: number) {
  const [meals, imports] = await Promise.all([
    mealsBetween(db, fromMs - NEIGHBOURS_MS, toMs + NEIGHBOURS_MS),
    allEntries(db, "import"),
  ]);
  const readings = await Promise.all(spansAround(meals).map((span) => readingsBetween(db, span.fromMs, span.toMs)));
  // A file read in the wrong zone can reach into the future, but it cannot cover a meal eaten after its import.
  const imported = imports.map(({ firstAt, lastAt, importedAt }) => ({
    fromMs: Date.parse(firstAt),
    toMs: Math.min(Date.parse(lastAt), Date.parse(importedAt)),
    importedAt,
  }));
  return { fromMs, toMs, meals, readings: readings.flat(), imported };
}

export type Evidence = Awaited<ReturnType<typeof loadEvidence>>;

export function assessEvidence({ fromMs, toMs, meals, readings, imported }: Evidence, nowMs: number) {
  return assessMeals(meals, readings.map(toSample), nowMs)
    .filter(({ eatenAt }) => Date.parse(eatenAt) >= fromMs && Date.parse(eatenAt) <= toMs)
    .map((meal) => ({ ...meal, isWaiting: isWaitingForReadings(meal, imported) }));
}

export type AssessedMeal = ReturnType<typeof assessEvidence>[number];

export async function loadUnusualDays(db: Database, from: string, zone: string) {
  const byValue = () => db.records("reading").where("data.valueMgdl");
  const [low, high, imports] = await Promise.all([
    byValue().below(USUAL_RANGE.fromMgdl).toArray(),
    byValue().aboveOrEqual(USUAL_RANGE.belowMgdl).toArray(),
    allEntries(db, "import"),
  ]);
  const offScale = imports.map((one) => one.offScaleDays);
  return unusualDays(toEntries<"reading">([...low, ...high]).map(toSample), offScale, from, zone);
}
