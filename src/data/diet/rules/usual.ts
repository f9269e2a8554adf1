import { median } from "d3-array";
import type { MealType } from "../../schema/vocabulary";
import type { Learnt } from "./dishes";
import type { Prediction } from "./model";

const USUAL_FROM_MEALS = 3;

/** No more is claimed for a dish than that it will more likely than not rise less. */
export const GENTLER_FROM_CHANCE = 0.55;

/** Compares a dish with the middle one of the patient's meals of these types. Null if she has too few. */
export function comparedWithUsual({ model, dishes, meals }: Learnt, ...types: MealType[]) {
  const predictions = new Map(dishes.map(({ plate, prediction }) => [plate.dishKey, prediction]));
  const own = meals.flatMap((meal) => (types.includes(meal.type) && predictions.get(meal.plate.dishKey)) || []);
  const middle = median(own, ({ mean }) => mean) ?? 0;
  const usual = own.sort((a, b) => a.mean - b.mean).find(({ mean }) => mean >= middle);
  return (prediction: Prediction) => {
    if (!usual || own.length < USUAL_FROM_MEALS) return null;
    const chance = model.chanceOfLess(prediction, usual);
    if (Math.max(chance, 1 - chance) < GENTLER_FROM_CHANCE) return "usual";
    return chance > 0.5 ? "gentler" : "steeper";
  };
}
