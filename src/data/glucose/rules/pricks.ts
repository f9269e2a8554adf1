import {
  MAX_GAP_MIN,
  NEAR_ENOUGH_MIN,
  readingSpan,
  shortfallOf,
  takesMoreReadings,
  typedMinute,
} from "../../meals/rules/rating";
import { MINUTE_MS } from "../../time/calendar";

/** Half-hourly finger pricks rarely stay inside the 30-minute gap; these leave five minutes to spare. */
const SUGGESTED_MIN = [20, 45, 70, 95, 120];

/** With the one before the first bite. */
export const PRICKS_PER_MEAL = SUGGESTED_MIN.length + 1;

/** The longest wait for the next finger prick that still leaves a moment to take it. */
const LONGEST_WAIT_MIN = MAX_GAP_MIN - 2;

export interface Pricks {
  /** "missed": unless readings were taken and not yet entered, the meal can no longer be rated. */
  state: "baseline" | "measure" | "missed" | "done";
  /** The finger pricks still to be taken after the first bite. One that is late is due now. */
  dueMs: number[];
}

/** What a meal still needs of a meter. It asks the rating's own rules, so the two cannot disagree. */
export function pricksFor(eatenAtMs: number, readingTimesMs: readonly number[], nowMs: number): Pricks {
  const { fromMs, toMs } = readingSpan(eatenAtMs);
  const ownMs = new Set(readingTimesMs.filter((atMs) => atMs >= fromMs && atMs <= toMs));
  const taken = [...ownMs].map((atMs) => (atMs - eatenAtMs) / MINUTE_MS).sort((a, b) => a - b);
  const nowMin = typedMinute(eatenAtMs, nowMs);

  const due: number[] = [];
  while (takesMoreReadings([...taken, ...due], nowMin)) {
    const lastMin = Math.max(0, ...taken, ...due);
    const suggestedMin = SUGGESTED_MIN.find((minute) => minute > lastMin + NEAR_ENOUGH_MIN)!;
    due.push(Math.max(nowMin, Math.min(suggestedMin, lastMin + LONGEST_WAIT_MIN)));
  }

  const shortfall = shortfallOf([...taken, ...due]);
  const dueMs = due.map((minute) => eatenAtMs + Math.round(minute * MINUTE_MS));
  if (!shortfall) return { state: due.length > 0 ? "measure" : "done", dueMs };
  const lacksBaseline = shortfall.obstacle === "noBaseline" || shortfall.obstacle === "noReadings";
  return lacksBaseline ? { state: "baseline", dueMs } : { state: "missed", dueMs: [] };
}
