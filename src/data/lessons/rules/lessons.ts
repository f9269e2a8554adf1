import { TEST_DAYS } from "../../glucose/rules/phase";
import { addDays, daysBetween } from "../../time/calendar";

export const LESSON_COUNT = 28;

/**
 * The day on which a suitable history was first submitted, since that began the first test. The history's own date
 * would move with every edit, and the current test's with every restart.
 */
export const lessonsStart = ({ date, earlier }: { date: string; earlier: readonly string[] }) =>
  earlier.reduce((first, start) => (start < first ? start : first), date);

export const opensOn = (order: number, start: string) => addDays(start, order - 1);

/** The first is open whatever the clock says, as after a journey west on day 1. */
export const openCount = (start: string, today: string) =>
  Math.min(LESSON_COUNT, Math.max(1, daysBetween(start, today) + 1));

export type LessonState = "locked" | "open" | "done";

export function stateOf(order: number, isDone: boolean, start: string, today: string): LessonState {
  if (isDone) return "done";
  return order <= openCount(start, today) ? "open" : "locked";
}

/** The later lessons ask for changes, which would spoil a test of the patient's usual meals. */
export const waitsForReport = (order: number) => order > TEST_DAYS;

/** These say how to go about a test. "Eat as usual" would contradict the advice that follows it. */
export const isOnlyForTest = (order: number) => [1, 2, TEST_DAYS].includes(order);
