import { median } from "d3-array";
import type { Rating } from "../../schema/vocabulary";

/** From so far above the patient's usual start, glucose falls whatever is eaten, and that hides the meal's rise. */
export const HIGH_START_FROM_MGDL = 15;

type Started = { baselineMgdl: number };

/** Tells whether a meal started high, against the rated meals of its test. */
export function highStartAmong(rated: readonly Started[]) {
  const usualMgdl = median(rated, ({ baselineMgdl }) => baselineMgdl) ?? Infinity;
  return ({ baselineMgdl }: Started) => baselineMgdl - usualMgdl >= HIGH_START_FROM_MGDL;
}

export type WithStart<M> = M & { startedHigh: boolean };

export function withStarts<M extends Started>(rated: readonly M[]): WithStart<M>[] {
  const startedHigh = highStartAmong(rated);
  return rated.map((meal) => ({ ...meal, startedHigh: startedHigh(meal) }));
}

/** A rise that is large in spite of a high start still tells against its meal. */
export const isEvidence = ({ startedHigh, rating }: WithStart<{ rating: Rating }>) => !startedHigh || rating === "red";
