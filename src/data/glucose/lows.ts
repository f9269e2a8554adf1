import { useClock } from "../clock";
import { currentDb } from "../store/session";
import { sharedQuery } from "../store/sharedQuery";
import { HOUR_MS, toInstant } from "../time/calendar";
import { meterResultsSince } from "./meterResults";
import { RECENT_MS, recentLow } from "./rules/recentLow";

/** The latest result is judged by those before it. Whole hours spare a query each minute. */
const earliestNeeded = (nowMs: number) => toInstant(Math.floor((nowMs - 2 * RECENT_MS) / HOUR_MS) * HOUR_MS);

const useMeterResults = sharedQuery(meterResultsSince);

/** Null if there is nothing to advise, and undefined while loading. */
export function useRecentLow() {
  const { nowMs } = useClock();
  const results = useMeterResults(earliestNeeded(nowMs));
  return results && recentLow(results, nowMs);
}

export type RecentLow = NonNullable<ReturnType<typeof useRecentLow>>;

export const loadRecentLow = async () =>
  recentLow(await meterResultsSince(currentDb(), earliestNeeded(Date.now())), Date.now());
