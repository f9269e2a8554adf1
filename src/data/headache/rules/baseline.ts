import type { HeadacheDay, MeasuredWeeks } from "../../schema/headache";
import { MEASURED_DAYS } from "../../schema/headacheVocabulary";
import type { MeasuredBaseline } from "../../schema/reportParts";
import { addDays, daysBetween } from "../../time/calendar";
import { datesOf, lastDays, within } from "../../time/spans";
import { hasHeadache, kindOf } from "./days";

/** A list of attacks ends with the last one, and may have been kept for this long after it. */
const MAX_QUIET_DAYS = 14;
/** Weeks that ended longer before the test say little about its start. */
const MAX_AGE_DAYS = 182;

/** An earlier diary's last twelve weeks before `start`, the first test's day 1. Null if it has no such weeks. */
export function measurableWeeks(days: readonly HeadacheDay[], start: string): MeasuredWeeks | null {
  const dates = datesOf(days);
  const [first, last = ""] = [dates[0], dates.findLast((date) => date < start)];
  if (!first || !last || daysBetween(last, start) > MAX_AGE_DAYS) return null;
  const quietDays = daysBetween(last, start) - 1;
  const wasKeptUpToStart = last !== dates.at(-1) || (days.every(hasHeadache) && quietDays <= MAX_QUIET_DAYS);
  const span = lastDays(MEASURED_DAYS, wasKeptUpToStart ? addDays(start, -1) : last);
  if (first > span.from || last < span.from) return null;
  const datesOfKind = (kind: string) => datesOf(within(days, span).filter((day) => kindOf(day) === kind));
  return { ...span, migraineDates: datesOfKind("migraine"), otherHeadacheDates: datesOfKind("otherHeadache") };
}

/** What she has answered or deleted comes before the file's days, so that a correction counts. */
export function countMeasured(
  weeks: MeasuredWeeks,
  days: readonly HeadacheDay[],
  deletedDates: string[],
): MeasuredBaseline {
  const { from, to, migraineDates, otherHeadacheDates } = weeks;
  const kinds = new Map([
    ...migraineDates.map((date) => [date, "migraine"] as const),
    ...otherHeadacheDates.map((date) => [date, "otherHeadache"] as const),
    ...within(days, weeks).map((day) => [day.date, kindOf(day)] as const),
    ...deletedDates.map((date) => [date, "unknown"] as const),
  ]);
  const count = (kind: string) => [...kinds.values()].filter((one) => one === kind).length;
  return { from, to, migraineDays: count("migraine"), otherHeadacheDays: count("otherHeadache") };
}
