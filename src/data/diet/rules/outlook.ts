import { sum } from "d3-array";
import { mayCutDown, restrictionOf } from "../../food/rules/safety";
import { MIN_EVALUABLE_MEALS } from "../../glucose/rules/phase";
import { isNoMeal, plateOf } from "../../meals/rules/plate";
import { countRatings } from "../../meals/rules/ratingCounts";
import type { Meal } from "../../schema/diary";
import type { Diet } from "./diet";
import { wasMostly, type Learnt } from "./dishes";
import { improvementOf } from "./improvement";
import type { Forecast } from "./model";
import { LARGER_FROM_RATIO } from "./portions";
import { comparedWithUsual } from "./usual";

const PROBABLE_FROM_CHANCE = 0.6;
const UNLIKELY_UP_TO_CHANCE = 0.25;
const UNKNOWN_UP_TO_SHARE = 1 / 3;
const CURVES_SHOWN = 4;

export type Verdict =
  | "small"
  | "smallToMedium"
  | "medium"
  | "mediumToLarge"
  | "large"
  | "gentler"
  | "usual"
  | "steeper"
  | "wasSteep"
  | "open";

function verdictOf({ chanceSmall, chanceLarge }: Forecast): Verdict | null {
  if (chanceSmall >= PROBABLE_FROM_CHANCE) return "small";
  if (chanceLarge >= PROBABLE_FROM_CHANCE) return "large";
  if (1 - chanceSmall - chanceLarge >= PROBABLE_FROM_CHANCE) return "medium";
  if (Math.min(chanceSmall, chanceLarge) > UNLIKELY_UP_TO_CHANCE) return null;
  return chanceSmall > chanceLarge ? "smallToMedium" : "mediumToLarge";
}

/** What to expect of a meal that is being logged, and an improvement that `diet` does not speak against. Null if it is no meal. */
export function outlookOf({ type, items }: Pick<Meal, "type" | "items">, learnt: Learnt, diet: Diet) {
  const { model, dishes, foods } = learnt;
  if (isNoMeal(items, foods)) return null;
  const plate = plateOf(items, foods);
  const eaten = plate.lines.flatMap(({ parts }) => parts.map(({ food }) => food));
  // Alcohol can hold glucose down, and "a small rise" would read as approval.
  if (eaten.some(({ traits }) => traits.includes("alcohol"))) {
    return { cannotTell: "alcohol" as const };
  }
  if (learnt.rated.length < MIN_EVALUABLE_MEALS) return { cannotTell: "fewMeals" as const };

  const same = dishes.find((dish) => dish.plate.dishKey === plate.dishKey);
  const rated = same?.rated ?? [];
  const unknown = plate.lines.filter(({ certainty }) => certainty === "unknown");
  if (!same && sum(unknown, (line) => line.netCarbG) > UNKNOWN_UP_TO_SHARE * plate.netCarbG) {
    return { cannotTell: "unknownFood" as const, names: unknown.map(({ item }) => item.name) };
  }

  const dish = { type, plate, rated, prediction: model.predict(plate) };
  const noLarger = rated.filter((meal) => meal.plate.netCarbG <= LARGER_FROM_RATIO * plate.netCarbG);
  const wasSteep = wasMostly("red", { rated: noLarger });
  // Where any rise may come, her own usual meals are still something to go by.
  const expected =
    verdictOf(dish.prediction.forecast) ??
    comparedWithUsual(learnt, "breakfast", "lunch", "dinner")(dish.prediction) ??
    "open";
  const looksSteep = ["large", "mediumToLarge", "steeper"].includes(expected);

  // A reassuring headline must not stand above the patient's own steep curves.
  const verdict: Verdict = wasSteep && !looksSteep ? "wasSteep" : expected;
  return {
    cannotTell: null,
    forecast: dish.prediction.forecast,
    verdict,
    plate,
    counts: countRatings(rated),
    earlier: rated.slice(0, CURVES_SHOWN),
    mayHoldAllergen: eaten.some((food) => restrictionOf(food, foods) === "allergy"),
    /** Even "eat it with vegetables" says that it may be eaten. */
    mayBeAdvisedOn: plate.isKnown && eaten.every((food) => mayCutDown(food, foods)),
    isSteep: looksSteep || wasSteep,
    improvement: verdict === "small" ? null : improvementOf(dish, learnt, diet),
  };
}

export type Outlook = NonNullable<ReturnType<typeof outlookOf>>;
