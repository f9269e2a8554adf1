import { loadEvidenceOfDates } from "../meals/evidence";
import { assessEvidence } from "../meals/rules/assessDiary";
import type { Database } from "../store/database";
import { addDays, dateOf, datesBetween, DAY_MS, startOfDate } from "../time/calendar";
import { dateOfMeal } from "../time/places";
import { TEST_DAYS } from "./rules/phase";
import { summariseGlucose } from "./rules/summary";
import { testOf, type Tests } from "./rules/testMeals";

// A test that is never restarted goes on for years. Its report holds the latest meals: at least three weeks of them,
// and then a week more at a time until there are enough.
const FIRST_STRETCH_DAYS = 21;
const STRETCH_DAYS = 7;
const ENOUGH_RATED_MEALS = 50;

const later = (a: string, b: string) => (a > b ? a : b);
const earlier = (a: string, b: string) => (a < b ? a : b);

/** Goes back from one stretch of readings to the one before, so the months without a sensor cost nothing. */
async function latestMeals(db: Database, start: string, tests: Tests, nowMs: number) {
  const { zone } = tests;
  const lastTestDay = addDays(start, TEST_DAYS - 1);

  /** The last day up to `limit` that may have a meal to count. A meal's own zone can be a day ahead. */
  async function lastDayUpTo(limit: string, limitMs: number) {
    const reading = await db.readings.lastSampleBefore(limitMs);
    const measured = reading ? addDays(dateOf(reading.atMs, zone), 1) : lastTestDay;
    return earlier(limit, later(measured, lastTestDay));
  }

  const stretches = [];
  const lastDay = tests.starts.find((next) => next > start) ?? addDays(dateOf(nowMs, zone), 1);
  const endMs = Math.min(nowMs, startOfDate(lastDay, zone) + DAY_MS);
  let [to, days, rated] = [await lastDayUpTo(lastDay, endMs), FIRST_STRETCH_DAYS, 0];
  for (; to >= start && rated < ENOUGH_RATED_MEALS; days = STRETCH_DAYS) {
    const from = later(start, addDays(to, -days));
    const evidence = await loadEvidenceOfDates(db, zone, from, to);
    const meals = assessEvidence(evidence, nowMs).filter((meal) => testOf(meal, tests) === start);
    rated += meals.filter(({ assessment }) => assessment.evaluable).length;
    stretches.unshift({ from, to, meals, samples: evidence.samples });
    to = await lastDayUpTo(addDays(from, -1), startOfDate(from, zone) + DAY_MS);
  }
  return stretches;
}

/** What a report needs of a test. After day 14 only days with a rated meal count: the others are just a food diary. */
export async function loadTestEvidence(db: Database, start: string, tests: Tests, nowMs: number) {
  const stretches = await latestMeals(db, start, tests, nowMs);
  const from = stretches[0]?.from ?? start;
  const all = stretches.flatMap(({ meals }) => meals);
  const zoneOfDay = new Map(datesBetween(from, addDays(start, TEST_DAYS - 1)).map((date) => [date, tests.zone]));
  for (const meal of all) {
    if (meal.assessment.evaluable) zoneOfDay.set(dateOfMeal(meal, tests.zone), meal.zone ?? tests.zone);
  }

  const dayStartsMs = [...zoneOfDay].map(([date, zone]) => startOfDate(date, zone));
  const ofStretches = await Promise.all(
    stretches.map(({ from, to }) =>
      db.readings.samplesBetween(startOfDate(from, tests.zone), startOfDate(addDays(to, 1), tests.zone) - 1),
    ),
  );
  return {
    meals: all.filter((meal) => zoneOfDay.has(dateOfMeal(meal, tests.zone))),
    samples: stretches.flatMap(({ samples }) => samples),
    glucose: summariseGlucose(ofStretches.flat(), dayStartsMs),
    ...(from > start && { mealsFrom: from }),
  };
}
