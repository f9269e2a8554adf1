import { group } from "d3-array";
import { isNibble } from "../../food/rules/families";
import type { Food, FoodContext } from "../../food/rules/types";
import { isEvidence, type WithStart } from "../../meals/rules/highStarts";
import { plateOf, type Plate } from "../../meals/rules/plate";
import { countRatings } from "../../meals/rules/ratingCounts";
import type { RatedMeal } from "../../schema/report";
import type { MealType } from "../../schema/vocabulary";
import { fitModel, MEALS_LEARNT_FROM, type Prediction } from "./model";

const SIDE_FROM_KCAL = 50;

/** A rated meal that advice may rest on. */
export type MeasuredMeal = WithStart<RatedMeal> & { plate: Plate };

/** A set of foods that the patient has eaten together, in the portions of its latest rated meal. */
export interface Dish {
  type: MealType;
  plate: Plate;
  prediction: Prediction;
  /** Latest first. */
  rated: MeasuredMeal[];
}

/** A patient's model, and her dishes as it sees them. */
export function learn(rated: readonly WithStart<RatedMeal>[], foods: FoodContext) {
  const meals = rated.filter(isEvidence).map((meal): MeasuredMeal => ({ ...meal, plate: plateOf(meal.items, foods) }));
  const latest = meals.toSorted((a, b) => (a.eatenAt < b.eatenAt ? 1 : -1)).slice(0, MEALS_LEARNT_FROM);
  const model = fitModel(latest);
  const dishes = Array.from(group(latest, ({ plate }) => plate.dishKey).values(), (own): Dish => {
    const { type, plate } = own[0]!;
    return { type, plate, prediction: model.predict(plate), rated: own };
  });
  return { model, meals, dishes, foods, rated };
}

export type Learnt = ReturnType<typeof learn>;

export const foodsIn = ({ plate }: { plate: Plate }): Food[] => plate.helpings.map(({ food }) => food);

/** The patient will open the curves, so advice must not go against them, whatever the model makes of similar meals. */
export const wasMostly = (rating: "green" | "red", { rated }: Pick<Dish, "rated">) =>
  rated.length > 0 && 2 * countRatings(rated)[rating] >= rated.length;

/** Cheese and crackers at seven are a snack, whatever they were logged as: nobody should be told to dine on them. */
export function servedAs({ type, plate }: Dish): MealType {
  const sides = plate.helpings.filter(({ kcal }) => kcal >= SIDE_FROM_KCAL);
  return sides.length > 0 && sides.every(({ food }) => isNibble(food)) ? "snack" : type;
}

export const SLOTS = ["breakfast", "main", "snack"] as const;
export type Slot = (typeof SLOTS)[number];

export const slotOf = (type: MealType): Slot => (type === "lunch" || type === "dinner" ? "main" : type);
