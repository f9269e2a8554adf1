import type { DataOf } from "../../schema/records";
import { dateOf } from "../../time/calendar";
import { dateOfMeal } from "../../time/places";

export interface Tests {
  /** Day 1 of each test, oldest first. */
  starts: readonly string[];
  /** When the patient started a test again. Releases before 0.3.0 did not keep that. */
  restarts?: readonly { date: string; at: string }[];
  reports: readonly { testStart: string; createdAt: string }[];
  zone: string;
}

export const testsOf = (
  { testStart, reports }: { testStart: DataOf<"testStart">; reports: Tests["reports"] },
  zone: string,
): Tests => ({ starts: [...testStart.earlier, testStart.date], restarts: testStart.restarts, reports, zone });

/**
 * Day 1 of the one test that a meal belongs to, if any. That is the latest to have begun by the meal's day, except that
 * on the day of a restart the meals up to a report of that day stay with the test that it reports on. An update after
 * the restart claims no more.
 */
export function testOf(meal: { eatenAt: string; zone?: string }, { starts, restarts, reports, zone }: Tests) {
  const date = dateOfMeal(meal, zone);
  const latest = starts.findLast((start) => start <= date);
  if (latest !== date) return latest;
  const restart = restarts?.findLast((one) => one.date === date);
  const holding = reports
    .filter(({ createdAt }) => !restart || createdAt <= restart.at)
    .find(
      ({ testStart, createdAt }) =>
        testStart < date && meal.eatenAt < createdAt && dateOf(Date.parse(createdAt), meal.zone ?? zone) === date,
    );
  return holding?.testStart ?? latest;
}

/** Colours stay hidden until the meal's test, or a later one, has a report, so that they do not change what is eaten. */
export function isRatingShown(meal: { eatenAt: string; zone?: string }, tests: Tests) {
  const itsTest = testOf(meal, tests);
  return itsTest !== undefined && tests.reports.some(({ testStart }) => testStart >= itsTest);
}

/**
 * From when a test's report tells of unusual readings: from the newest report on an earlier test, or else from the very
 * first test's day 1, so that no day falls between two reports.
 */
export function unreportedSince(start: string, { starts, reports, zone }: Tests) {
  const told = reports
    .filter(({ testStart }) => testStart < start)
    .map(({ createdAt }) => dateOf(Date.parse(createdAt), zone));
  const since = told.sort().at(-1) ?? starts[0] ?? start;
  return since < start ? since : start;
}
