import type { RatedMeal } from "../schema/report";
import { mayPrefer, type Restrictions } from "./foodFilter";
import { dishKey } from "./foodName";

const SHOWN = 3;

/** What a report has to say even when no food earned a tip. `ranked` has the smallest rise first. */
export function highlightsOf(ranked: readonly RatedMeal[], restrictions: Restrictions) {
  const half = Math.floor(ranked.length / 2);
  const gentleHalf = ranked.slice(0, half);
  const steepHalf = ranked.slice(half).reverse();

  const timesEaten = new Map<string, number>();
  for (const dish of ranked.map(dishKey)) timesEaten.set(dish, (timesEaten.get(dish) ?? 0) + 1);

  // A second green or red result would make a tip. Suggesting a meal is advice to eat it, so the filter applies.
  const isWorthRepeating = (meal: RatedMeal) =>
    timesEaten.get(dishKey(meal)) === 1 && meal.items.every((item) => mayPrefer(item.name, restrictions));

  return {
    gentlest: gentleHalf.slice(0, SHOWN),
    steepest: steepHalf.slice(0, SHOWN),
    toRepeat: [gentleHalf, steepHalf].flatMap((meals) => meals.find(isWorthRepeating) ?? []),
  };
}
