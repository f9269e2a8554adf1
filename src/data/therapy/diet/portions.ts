import { sum } from "simple-statistics";
import { foodKey, plainName } from "../../food/foodName";
import { identify } from "../../food/identify";
import type { FoodContext } from "../../food/types";
import type { PortionFinding } from "../../schema/advice";
import type { RatedMeal } from "../../schema/report";
import { MEALS_AS_EVIDENCE } from "../../schema/reportLimits";
import { MEALS_FOR_A_TIP } from "../evidence";
import { isCulprit, mayCutDown } from "./blame";

/** Typed portions are rough, so a smaller difference is none. */
export const LARGER_FROM_RATIO = 1.5;

function helpingOf(food: string, meal: RatedMeal, foods: FoodContext) {
  const own = meal.items.filter(({ name }) => foodKey(name) === foodKey(food));
  const carbG = sum(own.map((item) => identify(item, foods).carbG));
  return own.length === 0 ? [] : [{ meal, carbG, portion: own.length === 1 ? own[0]!.portion : null }];
}

/** Null unless every red meal had a clearly larger portion of the food than some green ones. */
export function portionFinding(food: string, meals: readonly RatedMeal[], foods: FoodContext): PortionFinding | null {
  if (!mayCutDown(food, foods)) return null;
  const helpings = meals.flatMap((meal) => helpingOf(food, meal, foods)).sort((a, b) => a.carbG - b.carbG);
  const red = helpings.filter(({ meal }) => meal.rating === "red");
  if (red.filter(({ meal }) => isCulprit(food, meal, foods)).length < MEALS_FOR_A_TIP) return null;

  const small = helpings.filter(({ carbG }) => carbG * LARGER_FROM_RATIO <= red[0]!.carbG);
  const large = helpings.filter(({ carbG }) => carbG >= red[0]!.carbG);
  const green = small.filter(({ meal }) => meal.rating === "green");
  if (green.length === 0 || 2 * green.length < small.length || 2 * red.length < large.length) return null;

  const idsOf = (some: typeof helpings) => some.slice(0, MEALS_AS_EVIDENCE).map(({ meal }) => meal.id);
  return {
    food: plainName(food),
    small: { portion: green.at(-1)!.portion, mealIds: idsOf(small) },
    large: { portion: red[0]!.portion, mealIds: idsOf(large) },
  };
}
