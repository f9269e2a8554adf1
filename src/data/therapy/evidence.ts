import type { Tip } from "../schema/report";
import type { Rating } from "../schema/vocabulary";

export const MEALS_FOR_A_TIP = 2;
export const MEALS_FOR_CONSISTENCY = 3;

export function countRatings(meals: readonly { rating: Rating }[]): Record<Rating, number> {
  const counts = { green: 0, amber: 0, red: 0 };
  for (const { rating } of meals) counts[rating] += 1;
  return counts;
}

/** How many of a tip's meals speak for it. */
export const supportOf = ({ kind, counts }: Pick<Tip, "kind" | "counts">) =>
  kind === "prefer" ? counts.green : counts.red;
