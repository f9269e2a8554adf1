import { daysBetween } from "../../time/calendar";

export const TEST_DAYS = 14;
export const MIN_EVALUABLE_MEALS = 6;
/** The start is day 1. Travelling west can put today before the start; that is still day 1. */
export const testDayOf = (testStart: string, today: string) => Math.max(1, daysBetween(testStart, today) + 1);

/** A phone that shows an earlier date than this app's first release has lost its time. */
const FIRST_RELEASE_DATE = "2027-01-01";

/** No two places are more than two dates apart, so a start further ahead was given by a clock since corrected. */
export const isStartMisdated = (testStart: string, today: string) =>
  today >= FIRST_RELEASE_DATE && daysBetween(today, testStart) > 2;

/** The phases that follow a submitted history with no exclusion. */
export type TestPhase = "test" | "evaluation" | "recommendation";

export function phaseOf(testDay: number, hasReport: boolean): TestPhase {
  if (hasReport) return "recommendation";
  return testDay > TEST_DAYS ? "evaluation" : "test";
}

export function missingForReport(testDay: number, evaluableMeals: number) {
  const days = Math.max(0, TEST_DAYS - testDay);
  const meals = Math.max(0, MIN_EVALUABLE_MEALS - evaluableMeals);
  return { days, meals, nothing: days === 0 && meals === 0 };
}
