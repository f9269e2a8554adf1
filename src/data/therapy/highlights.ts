import { mayPrefer, type Restrictions } from "../food/foodFilter";
import { dishKey } from "../food/foodName";
import type { RatedMeal } from "../schema/report";
import type { Rating } from "../schema/vocabulary";

const SHOWN = 3;

/** The first few that pass. Lazy, since the food filter is slow beside a year of meals. */
function firstOf(meals: readonly RatedMeal[], count: number, passes: (meal: RatedMeal) => boolean) {
  const found: RatedMeal[] = [];
  for (const meal of meals) if (found.length < count && passes(meal)) found.push(meal);
  return found;
}

/** A green meal is not listed as steep beside red ones, nor a red one as gentle, unless all are alike. */
function unlessRated(meals: RatedMeal[], rating: Rating) {
  const others = meals.filter((meal) => meal.rating !== rating);
  return others.length > 0 ? others : meals;
}

/** What a report has to say even when no food earned a tip. `ranked` has the smallest rise first. */
export function highlightsOf(ranked: readonly RatedMeal[], restrictions: Restrictions) {
  const half = Math.floor(ranked.length / 2);
  const gentleHalf = unlessRated(ranked.slice(0, half), "red");
  const steepHalf = unlessRated(ranked.slice(half).reverse(), "green");

  const timesEaten = new Map<string, number>();
  for (const dish of ranked.map(dishKey)) timesEaten.set(dish, (timesEaten.get(dish) ?? 0) + 1);

  // Calling a meal gentle, or worth repeating, is advice to eat it, so the filter applies.
  const mayAdvise = (meal: RatedMeal) => meal.items.every((item) => mayPrefer(item.name, restrictions));
  const isWorthRepeating = (meal: RatedMeal) => timesEaten.get(dishKey(meal)) === 1 && mayAdvise(meal);

  return {
    gentlest: firstOf(gentleHalf, SHOWN, mayAdvise),
    steepest: steepHalf.slice(0, SHOWN),
    toRepeat: [gentleHalf, steepHalf].flatMap((meals) => firstOf(meals, 1, isWorthRepeating)),
  };
}
