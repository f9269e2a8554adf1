import { sum } from "d3-array";
import { MIN_EVALUABLE_MEALS } from "../../glucose/rules/phase";
import { isNoMeal, plateOf } from "../../meals/rules/plate";
import { countRatings } from "../../meals/rules/ratingCounts";
import type { Meal } from "../../schema/diary";
import type { Change } from "./change";
import type { Diet } from "./diet";
import { wasMostly, type Learnt } from "./dishes";
import type { Forecast } from "./model";
import { LARGER_FROM_RATIO } from "./portions";
import { bestSwapFirst, ideaFor, swapsFor } from "./swaps";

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

/** What to expect of a meal that is being logged, and a change that `diet` does not speak against. Null if it is no meal. */
export function outlookOf({ type, items }: Pick<Meal, "type" | "items">, learnt: Learnt, diet: Diet) {
  const { model, dishes, foods, ratedCount } = learnt;
  if (isNoMeal(items, foods)) return null;
  const plate = plateOf(items, foods);
  // Alcohol can hold glucose down, and "a small rise" would read as approval.
  if (plate.lines.some(({ parts }) => parts.some(({ food }) => food.traits.includes("alcohol")))) {
    return { cannotTell: "alcohol" as const };
  }
  if (ratedCount < MIN_EVALUABLE_MEALS) return { cannotTell: "fewMeals" as const };

  const same = dishes.find((dish) => dish.plate.dishKey === plate.dishKey);
  const rated = same?.rated ?? [];
  const unknown = plate.lines.filter(({ certainty }) => certainty === "unknown");
  if (!same && sum(unknown, (line) => line.netCarbG) > UNKNOWN_UP_TO_SHARE * plate.netCarbG) {
    return { cannotTell: "unknownFood" as const, names: unknown.map(({ item }) => item.name) };
  }

  const dish = { type, plate, rated, prediction: model.predict(plate) };
  const noLarger = rated.filter((meal) => meal.plate.netCarbG <= LARGER_FROM_RATIO * plate.netCarbG);
  const wasSteep = wasMostly("red", { rated: noLarger });
  const expected = verdictOf(dish.prediction.forecast);
  const looksSteep = expected === "large" || expected === "mediumToLarge";

  function bestChange() {
    const swaps = swapsFor(dish, dishes.filter(diet.maySwapIn), learnt).sort(bestSwapFirst);
    const changes: (Change | null)[] = [...swaps.map(({ change }) => change), ideaFor(dish, learnt)];
    return changes.find((change) => change && !diet.marksOf(change).dismissed) ?? null;
  }
  return {
    cannotTell: null,
    forecast: dish.prediction.forecast,
    // A reassuring headline must not stand above the patient's own steep curves.
    verdict: wasSteep && !looksSteep ? "open" : expected,
    counts: countRatings(rated),
    earlier: rated.slice(0, CURVES_SHOWN),
    change: looksSteep || wasSteep ? bestChange() : null,
  };
}

export type Outlook = NonNullable<ReturnType<typeof outlookOf>>;
