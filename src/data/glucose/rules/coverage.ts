import { MAX_GAP_MIN } from "../../meals/rules/rating";
import { MINUTE_MS } from "../../time/calendar";

/** The hours for which a sensor's readings lie close enough together to rate a meal. The times are in order. */
export function hoursCovered(readingTimesMs: readonly number[]) {
  const stepsMin = readingTimesMs.slice(1).map((atMs, index) => (atMs - readingTimesMs[index]!) / MINUTE_MS);
  return Math.round(stepsMin.reduce((sum, stepMin) => sum + (stepMin <= MAX_GAP_MIN ? stepMin : 0), 0) / 60);
}
