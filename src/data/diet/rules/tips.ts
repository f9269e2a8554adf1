import { group, mean } from "d3-array";
import { isCondiment } from "../../food/rules/families";
import { mayCutDown, maySuggest } from "../../food/rules/safety";
import type { Food } from "../../food/rules/types";
import { culpritsOf } from "../../meals/rules/plate";
import { countRatings, MEALS_FOR_A_TIP, MEALS_FOR_CONSISTENCY } from "../../meals/rules/ratingCounts";
import type { Rating } from "../../schema/vocabulary";
import { foodsIn, type Learnt, type MeasuredMeal } from "./dishes";

const BACKED_FROM_CHANCE_SMALL = 0.7;

export interface Tip {
  /** "pattern" is the breakfast pattern, and names no foods. "mixed" went both ways. */
  kind: "prefer" | "limit" | "pattern" | "mixed";
  foods: Food[];
  /** Every meal that the tip is about, whether it supports the tip or not. */
  meals: MeasuredMeal[];
  counts: Record<Rating, number>;
}

/** How many of a tip's meals speak for it. */
const supportOf = ({ kind, counts }: Tip) => (kind === "prefer" ? counts.green : counts.red);

export function isHint(tip: Tip) {
  const [{ green, red }, total] = [tip.counts, tip.meals.length];
  const isClear = tip.kind === "prefer" ? red === 0 && 3 * green >= 2 * total : 2 * red >= total && red > green;
  return !isClear || supportOf(tip) < MEALS_FOR_CONSISTENCY;
}

/** Whether the model expects the small rises of a food's meals again. */
export function isBacked({ meals }: Tip, { dishes }: Learnt) {
  const dishOf = ({ plate }: MeasuredMeal) => dishes.find((dish) => dish.plate.dishKey === plate.dishKey);
  return (mean(meals, (meal) => dishOf(meal)?.prediction.forecast.chanceSmall) ?? 0) >= BACKED_FROM_CHANCE_SMALL;
}

function verdictOn(food: Food, meals: readonly MeasuredMeal[], { foods }: Learnt) {
  const { green, red } = countRatings(meals);
  if (red < MEALS_FOR_A_TIP) {
    return green >= MEALS_FOR_A_TIP && !isCondiment(food) && maySuggest(food, foods) ? "prefer" : null;
  }
  if (!mayCutDown(food, foods)) return null;
  const blamed = meals.filter(({ rating, plate }) => rating === "red" && culpritsOf(plate).includes(food));
  if (green >= MEALS_FOR_A_TIP) return blamed.length > 0 ? "mixed" : null;
  return blamed.length >= MEALS_FOR_A_TIP ? "limit" : null;
}

/** The best supported first. Foods that were eaten in exactly the same meals share one: the data cannot tell them apart. */
export function deriveTips(learnt: Learnt): Tip[] {
  const eaten = learnt.meals.flatMap((meal) => foodsIn(meal).map((food) => ({ food, meal })));
  const verdicts = [...group(eaten, ({ food }) => food)].flatMap(([food, own]) => {
    const meals = own.map(({ meal }) => meal);
    const kind = verdictOn(food, meals, learnt);
    return kind ? [{ kind, food, meals } as const] : [];
  });
  const together = group(verdicts, ({ kind, meals }) => `${kind} ${meals.map(({ id }) => id).join()}`);
  const tips = Array.from(together.values(), (same): Tip => {
    const { kind, meals } = same[0]!;
    return { kind, foods: same.map(({ food }) => food), meals, counts: countRatings(meals) };
  });

  const breakfasts = learnt.meals.filter(({ type }) => type === "breakfast");
  const counts = countRatings(breakfasts);
  if (counts.red >= MEALS_FOR_A_TIP) tips.push({ kind: "pattern", foods: [], meals: breakfasts, counts });
  return tips.sort((a, b) => Number(isHint(a)) - Number(isHint(b)) || supportOf(b) - supportOf(a));
}
