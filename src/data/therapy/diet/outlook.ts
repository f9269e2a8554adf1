import { sum } from "simple-statistics";
import type { Forecast } from "../../schema/advice";
import type { Meal, MealItem } from "../../schema/diary";
import { countRatings } from "../evidence";
import { MIN_EVALUABLE_MEALS } from "../phase";
import { holdsAny, limitedFoods } from "./advice";
import { asSuggested, bestSwapFirst, ideaFor, maySuggest, swapsFor, wasMostly } from "./choices";
import { keyOf, type Learnt, type OwnDish } from "./dishes";
import { isNoMeal, plateOf } from "./plate";
import { LARGER_FROM_RATIO } from "./portions";
import type { SafeAdvice } from "./safeToday";

const PROBABLE_FROM_CHANCE = 0.6;
const UNLIKELY_UP_TO_CHANCE = 0.25;
const UNKNOWN_UP_TO_SHARE = 1 / 3;
const CURVES_SHOWN = 4;

export type Verdict = "small" | "smallToMedium" | "medium" | "mediumToLarge" | "large" | "open";

function verdictOf({ chanceSmall, chanceLarge }: Forecast): Verdict {
  if (chanceSmall >= PROBABLE_FROM_CHANCE) return "small";
  if (chanceLarge >= PROBABLE_FROM_CHANCE) return "large";
  if (1 - chanceSmall - chanceLarge >= PROBABLE_FROM_CHANCE) return "medium";
  if (Math.min(chanceSmall, chanceLarge) > UNLIKELY_UP_TO_CHANCE) return "open";
  return chanceSmall > chanceLarge ? "smallToMedium" : "mediumToLarge";
}

/** The patient's dishes that may be offered as a swap: none that their diet advises against, and none dismissed. */
export function swapOptions(
  { dishes, foods }: Learnt,
  { tips, portions, swaps, ideas }: SafeAdvice,
  isDismissed: (suggested: readonly MealItem[]) => boolean,
) {
  const limited = [...limitedFoods(tips), ...portions.map(({ food }) => food)];
  const toChange = [...swaps.map(({ instead }) => instead), ...ideas.map(({ dish }) => dish)];
  const keys = toChange.map(({ items }) => keyOf(items, foods));
  return dishes
    .filter((dish) => maySuggest(dish, foods) && !holdsAny(limited, dish) && !keys.includes(dish.key))
    .filter((dish) => !isDismissed(asSuggested(dish.meal.items, foods)!));
}

/** What to expect of a meal that is being logged. Null if it is no meal. */
export function outlookOf({ type, items }: Pick<Meal, "type" | "items">, learnt: Learnt, options: readonly OwnDish[]) {
  const { model, dishes, foods, ratedCount } = learnt;
  if (isNoMeal(items, foods)) return null;
  if (ratedCount < MIN_EVALUABLE_MEALS) return { cannotTell: "fewMeals" as const };

  const plate = plateOf(items, foods);
  const key = keyOf(items, foods);
  const rated = dishes.find((dish) => dish.key === key)?.rated ?? [];
  const unknown = plate.lines.filter(({ certainty }) => certainty === "unknown");
  if (rated.length === 0 && sum(unknown.map((line) => line.netCarbG)) > UNKNOWN_UP_TO_SHARE * plate.netCarbG) {
    return { cannotTell: "unknownFood" as const, names: unknown.map(({ item }) => item.name) };
  }

  const prediction = model.predict(plate);
  const noLarger = rated.filter((meal) => plateOf(meal.items, foods).netCarbG <= LARGER_FROM_RATIO * plate.netCarbG);
  const wasSteep = wasMostly("red", { rated: noLarger });
  const expected = verdictOf(prediction.forecast);
  const looksSteep = expected === "large" || expected === "mediumToLarge";
  // A reassuring headline must not stand above the patient's own steep curves.
  const verdict = wasSteep && !looksSteep ? "open" : expected;
  const isSteep = looksSteep || wasSteep;
  const others = isSteep ? options.filter((dish) => dish.key !== key) : [];
  const [best] = swapsFor({ meal: { type }, plate, prediction, rated }, others, learnt).sort(bestSwapFirst);
  return {
    cannotTell: null,
    forecast: prediction.forecast,
    verdict,
    counts: countRatings(rated),
    earlier: rated.slice(0, CURVES_SHOWN),
    swap: best ? asSuggested(best.option.meal.items, foods) : null,
    idea: isSteep && !best ? ideaFor(plate, learnt) : null,
  };
}

export type Outlook = NonNullable<ReturnType<typeof outlookOf>>;
