import type { Rating } from "../../schema/vocabulary";

export const MEALS_FOR_A_TIP = 2;
export const MEALS_FOR_CONSISTENCY = 3;

export function countRatings(meals: readonly { rating: Rating }[]): Record<Rating, number> {
  const counts = { green: 0, amber: 0, red: 0 };
  for (const { rating } of meals) counts[rating] += 1;
  return counts;
}
