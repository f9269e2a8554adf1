import { foodKey } from "../../food/foodName";
import { refusalOf } from "../../food/safety";
import type { FoodContext, Refusal } from "../../food/types";
import type { Meal } from "../../schema/diary";
import { plateOf, type Plate } from "./plate";

const BLAME_FROM_CARB_G = 10;
const BLAME_FROM_SHARE = 1 / 3;

/** The lines that can explain a rise, the weightiest first: the rice, and not the tofu beside it. */
export function culpritsOf({ lines, netCarbG }: Plate) {
  const most = Math.max(...lines.map((line) => line.netCarbG));
  return lines
    .filter((line) => line.certainty !== "unknown" && !line.medicine && line.netCarbG >= BLAME_FROM_CARB_G)
    .filter((line) => line.netCarbG === most || line.netCarbG >= BLAME_FROM_SHARE * netCarbG)
    .sort((a, b) => b.netCarbG - a.netCarbG);
}

export const isCulprit = (food: string, { items }: Meal, foods: FoodContext) =>
  culpritsOf(plateOf(items, foods)).some(({ item }) => foodKey(item.name) === foodKey(food));

const FINE_IN_MODERATION: (Refusal | null)[] = [null, "sweet", "sugaryDrink", "caffeine"];

/** "Have less of it" says that some is fine, which must not be said of an allergen, a medicine or alcohol. */
export const mayCutDown = (food: string, foods: FoodContext) => FINE_IN_MODERATION.includes(refusalOf(food, foods));
