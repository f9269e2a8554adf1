import type { OffScale } from "../../schema/measuring";
import { isInFuture, MINUTE_MS } from "../../time/calendar";

/** A meter's result says how the patient is now for this long. */
export const RECENT_MS = 30 * MINUTE_MS;

/** Sugar needs this long to show in a finger prick. */
export const RECHECK_MIN = 15;

const VERY_LOW_BELOW_MGDL = 54;
const LOW_BELOW_MGDL = 70;

/** What the patient typed from her meter: a number, or HI or LO. */
export type MeterResult = { takenAt: string; savedAt: string } & ({ valueMgdl: number } | Pick<OffScale, "side">);

/**
 * "veryLow" may still be a faulty prick. "stillLow" and "recovered" follow one: the next was low as well, or it was not.
 * "low" is common in healthy people, and matters only with symptoms.
 */
export type LowState = "veryLow" | "stillLow" | "low" | "recovered";

export const isRecent = (atMs: number, nowMs: number) => nowMs - atMs <= RECENT_MS && !isInFuture(atMs, nowMs);

export const isUrgent = (state: LowState) => state === "veryLow" || state === "stillLow";

const mgdlOf = (result: MeterResult) => ("side" in result ? { low: 0, high: Infinity }[result.side] : result.valueMgdl);

const isVeryLow = (result: MeterResult) => mgdlOf(result) < VERY_LOW_BELOW_MGDL;

const isLow = (result: MeterResult) => mgdlOf(result) < LOW_BELOW_MGDL;

/** A starting value can be dated a few minutes ahead, with its meal. It was not measured after it was saved. */
const measuredMs = ({ takenAt, savedAt }: MeterResult) => Math.min(Date.parse(takenAt), Date.parse(savedAt));

/** A repeat can fall into the same minute. Where nothing tells which came last, the lower one is the safer guess. */
const latestFirst = (a: MeterResult, b: MeterResult) =>
  measuredMs(b) - measuredMs(a) || Date.parse(b.savedAt) - Date.parse(a.savedAt) || mgdlOf(a) - mgdlOf(b);

function stateOf(latest: MeterResult, earlier: MeterResult[]): LowState | null {
  if (!isLow(latest)) return earlier.some(isVeryLow) ? "recovered" : null;
  const telling = earlier.find((result) => isVeryLow(result) || !isLow(result));
  if (telling && isVeryLow(telling)) return "stillLow";
  return isVeryLow(latest) ? "veryLow" : "low";
}

/** Null unless the patient's latest typed result is recent, and calls for advice. */
export function recentLow<Result extends MeterResult>(results: readonly Result[], nowMs: number) {
  const [latest, ...before] = results
    .filter(({ takenAt }) => !isInFuture(Date.parse(takenAt), nowMs))
    .sort(latestFirst);
  if (!latest || !isRecent(Date.parse(latest.takenAt), nowMs)) return null;
  const earlier = before.filter((result) => measuredMs(latest) - measuredMs(result) <= RECENT_MS);
  const state = stateOf(latest, earlier);
  return state && { state, latest };
}
