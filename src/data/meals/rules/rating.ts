import { mean } from "d3-array";
import type { Obstacle, Rating, Sample } from "../../schema/vocabulary";
import { MINUTE_MS, startOfMinute } from "../../time/calendar";

export const BASELINE_MIN = 30;
export const WINDOW_MIN = 120;
export const MAX_GAP_MIN = 30;
export const MIN_READINGS = 4;
/** A reading this shortly before a wanted time stands for it. */
export const NEAR_ENOUGH_MIN = 10;
export const AMBER_FROM_MGDL_MIN = 2000;
export const RED_FROM_MGDL_MIN = 4000;

export type CurvePoint = [minute: number, valueMgdl: number];

interface Evaluation {
  evaluable: true;
  baselineMgdl: number;
  iaucMgdlMin: number;
  rating: Rating;
  curve: CurvePoint[];
}

export type NoEvaluation =
  | { evaluable: false; obstacle: Exclude<Obstacle, "gap"> }
  | { evaluable: false; obstacle: "gap"; fromMin: number; toMin: number };

export type Assessment = Evaluation | NoEvaluation;

/** The readings that can bear on a meal, the one that minute 120 is interpolated towards included. */
export const readingSpan = (eatenAtMs: number) => ({
  fromMs: eatenAtMs - BASELINE_MIN * MINUTE_MS,
  toMs: eatenAtMs + (WINDOW_MIN + MAX_GAP_MIN) * MINUTE_MS,
});

export const windowEndMs = (eatenAtMs: number) => eatenAtMs + WINDOW_MIN * MINUTE_MS;

export const mealsOverlap = (aMs: number, bMs: number) => Math.abs(aMs - bMs) < WINDOW_MIN * MINUTE_MS;

/** In time order, with readings at the same instant counted as one, their mean. */
function toSeries(samples: readonly Sample[]): Sample[] {
  const series: Sample[] = [];
  const inOrder = samples.toSorted((a, b) => a.atMs - b.atMs);
  for (let start = 0, end = 1; start < inOrder.length; start = end++) {
    const { atMs } = inOrder[start]!;
    while (inOrder[end]?.atMs === atMs) end++;
    if (end === start + 1) series.push(inOrder[start]!);
    else series.push({ atMs, valueMgdl: mean(inOrder.slice(start, end), ({ valueMgdl }) => valueMgdl)! });
  }
  return series;
}

function firstIndexFrom(series: Sample[], fromMs: number) {
  let low = 0;
  for (let high = series.length; low < high;) {
    const middle = (low + high) >> 1;
    if (series[middle]!.atMs < fromMs) low = middle + 1;
    else high = middle;
  }
  return low;
}

const neighbours = <T>(list: T[]) => list.slice(1).map((next, index): [T, T] => [list[index]!, next]);

// Home rates every meal of the test while the app starts. Code that has not run yet is slow at taking pairs apart, so
// these loops go by index.

/** A segment that crosses the baseline counts only its triangle above (Brouns et al. 2005). */
function areaAbove(baselineMgdl: number, curve: CurvePoint[]) {
  let area = 0;
  for (let index = 1; index < curve.length; index++) {
    const from = curve[index - 1]!;
    const to = curve[index]!;
    const high = Math.max(from[1], to[1]) - baselineMgdl;
    const low = Math.min(from[1], to[1]) - baselineMgdl;
    if (high > 0) area += ((to[0] - from[0]) * (low >= 0 ? high + low : (high * high) / (high - low))) / 2;
  }
  return area;
}

export function ratingOf(iaucMgdlMin: number): Rating {
  if (iaucMgdlMin < AMBER_FROM_MGDL_MIN) return "green";
  return iaucMgdlMin < RED_FROM_MGDL_MIN ? "amber" : "red";
}

/** Compared in whole milliseconds: as fractions, two minutes that are exactly 30 apart can differ by a hair more. */
const isGap = (fromMin: number, toMin: number) => Math.round((toMin - fromMin) * MINUTE_MS) > MAX_GAP_MIN * MINUTE_MS;

function valueAtEnd([lastMin, lastMgdl]: CurvePoint, next: CurvePoint | undefined) {
  if (!next || isGap(lastMin, next[0])) return lastMgdl;
  return lastMgdl + ((next[1] - lastMgdl) * (WINDOW_MIN - lastMin)) / (next[0] - lastMin);
}

const isBefore = (minute: number) => minute <= 0;
const isInside = (minute: number) => minute >= 0 && minute <= WINDOW_MIN;

/** What keeps readings at these minutes from rating their meal, if anything. The minutes are in order. */
export function shortfallOf(minutes: readonly number[]): NoEvaluation | null {
  const inside = minutes.filter(isInside);
  if (!minutes.some(isBefore)) return { evaluable: false, obstacle: inside.length > 0 ? "noBaseline" : "noReadings" };
  if (inside.length < MIN_READINGS) return { evaluable: false, obstacle: "tooFewReadings" };

  // Both ends count as gaps, or four readings in the first 20 minutes would rate a steep meal green.
  const edges = [0, ...inside, WINDOW_MIN];
  const end = edges.findIndex((minute, index) => index > 0 && isGap(edges[index - 1]!, minute));
  return end < 0 ? null : { evaluable: false, obstacle: "gap", fromMin: edges[end - 1]!, toMin: edges[end]! };
}

/**
 * Whether the curve lacks its end, and a reading taken now would still join it. Rated without that reading, a falling
 * curve would be held at its last value and seem steeper than it was.
 */
export const takesMoreReadings = (minutes: readonly number[], nowMin: number) => {
  const lastMin = Math.max(0, minutes.at(-1) ?? 0);
  return lastMin < WINDOW_MIN - NEAR_ENOUGH_MIN && !isGap(lastMin, nowMin);
};

/** The minute of the meal at which a reading typed now is saved. */
export const typedMinute = (eatenAtMs: number, nowMs: number) => (startOfMinute(nowMs) - eatenAtMs) / MINUTE_MS;

function assessReadings(points: CurvePoint[], nowMin: number): Assessment {
  const minutes = points.map((point) => point[0]);
  if (takesMoreReadings(minutes, nowMin)) return { evaluable: false, obstacle: "inProgress" };
  const shortfall = shortfallOf(minutes);
  if (shortfall) return shortfall;

  const baselineMgdl = mean(points.slice(0, minutes.findLastIndex(isBefore) + 1), (point) => point[1])!;
  const end = minutes.findLastIndex(isInside) + 1;
  const curve = points.slice(minutes.findIndex(isInside), end);
  const last = curve.at(-1)!;
  if (curve[0]![0] > 0) curve.unshift([0, baselineMgdl]);
  if (last[0] < WINDOW_MIN) curve.push([WINDOW_MIN, valueAtEnd(last, points[end])]);

  // Float noise must not decide which way an exact half is rounded: at 1999.5 that is the rating.
  const iaucMgdlMin = Math.round(Number(areaAbove(baselineMgdl, curve).toFixed(6)));
  return { evaluable: true, baselineMgdl, iaucMgdlMin, rating: ratingOf(iaucMgdlMin), curve };
}

export type Assessed<M> = M & { assessment: Assessment };

/** Adds an assessment to each meal, in the order given. `meals` must hold the neighbours of every meal of interest. */
export function assessMeals<M extends { eatenAt: string }>(
  meals: readonly M[],
  samples: readonly Sample[],
  nowMs: number,
): Assessed<M>[] {
  const series = toSeries(samples);
  const mealTimesMs = meals.map((meal) => Date.parse(meal.eatenAt)).sort((a, b) => a - b);
  const overlapping = new Set(
    neighbours(mealTimesMs)
      .filter((pair) => mealsOverlap(...pair))
      .flat(),
  );

  function assess(eatenAtMs: number): Assessment {
    if (overlapping.has(eatenAtMs)) return { evaluable: false, obstacle: "overlap" };
    if (nowMs < windowEndMs(eatenAtMs)) return { evaluable: false, obstacle: "inProgress" };
    const { fromMs, toMs } = readingSpan(eatenAtMs);
    const near = series.slice(firstIndexFrom(series, fromMs), firstIndexFrom(series, toMs + 1));
    const points = near.map(({ atMs, valueMgdl }): CurvePoint => [(atMs - eatenAtMs) / MINUTE_MS, valueMgdl]);
    return assessReadings(points, typedMinute(eatenAtMs, nowMs));
  }

  return meals.map((meal) => ({ ...meal, assessment: assess(Date.parse(meal.eatenAt)) }));
}

/**
 * Whether a sensor's file could still make this meal evaluable: no file so far spans its two hours, and it has either no
 * readings or only those of a file that stops part-way.
 */
export function isWaitingForReadings(
  { eatenAt, assessment }: Assessed<{ eatenAt: string }>,
  imported: readonly { fromMs: number; toMs: number }[],
) {
  if (assessment.evaluable || assessment.obstacle === "overlap") return false;
  if (assessment.obstacle === "inProgress") return true;
  const eatenAtMs = Date.parse(eatenAt);
  const endMs = windowEndMs(eatenAtMs);
  const reaching = imported.filter(({ fromMs, toMs }) => fromMs <= endMs && toMs >= readingSpan(eatenAtMs).fromMs);
  return reaching.length > 0 ? reaching.every(({ toMs }) => toMs < endMs) : assessment.obstacle === "noReadings";
}

export function countObstacles(meals: readonly { assessment: Assessment }[]): Record<Obstacle, number> {
  const counts = { overlap: 0, inProgress: 0, noReadings: 0, noBaseline: 0, tooFewReadings: 0, gap: 0 };
  for (const { assessment } of meals) if (!assessment.evaluable) counts[assessment.obstacle] += 1;
  return counts;
}
