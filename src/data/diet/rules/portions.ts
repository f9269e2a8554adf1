import type { Food } from "../../food/rules/types";
import { culpritsOf } from "../../meals/rules/plate";
import { MEALS_FOR_A_TIP } from "../../meals/rules/ratingCounts";
import type { MeasuredMeal } from "./dishes";

/** Typed portions are rough, so a smaller difference is none. */
export const LARGER_FROM_RATIO = 1.5;

interface Portions {
  /** The largest of the small portions, or the smallest of the large ones. */
  grams: number;
  meals: MeasuredMeal[];
}

/** A food that was gentle in small portions and steep in large ones. */
export interface PortionFinding {
  food: Food;
  small: Portions;
  large: Portions;
}

/** Null unless every red meal had a clearly larger portion of the food than some green ones. */
export function portionFinding(food: Food, meals: readonly MeasuredMeal[]): PortionFinding | null {
  const portions = meals
    .flatMap((meal) => meal.plate.helpings.filter((one) => one.food === food).map(({ grams }) => ({ meal, grams })))
    .sort((a, b) => a.grams - b.grams);
  const red = portions.filter(({ meal }) => meal.rating === "red");
  if (red.filter(({ meal }) => culpritsOf(meal.plate).includes(food)).length < MEALS_FOR_A_TIP) return null;

  const small = portions.filter(({ grams }) => grams * LARGER_FROM_RATIO <= red[0]!.grams);
  const large = portions.filter(({ grams }) => grams >= red[0]!.grams);
  const green = small.filter(({ meal }) => meal.rating === "green");
  if (green.length === 0 || 2 * green.length < small.length || 2 * red.length < large.length) return null;
  return {
    food,
    small: { grams: green.at(-1)!.grams, meals: small.map(({ meal }) => meal) },
    large: { grams: red[0]!.grams, meals: large.map(({ meal }) => meal) },
  };
}
