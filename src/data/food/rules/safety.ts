import { memoize } from "../../memoize";
import type { DietType } from "../../schema/vocabulary";
import { FOODS } from "../table/foods";
import { readAllergy } from "./allergies";
import { possibleContents, usualContents } from "./contents";
import { spelt } from "./spelling";
import type { Food, FoodContext } from "./types";

const SEAFOOD = ["fish", "crustaceans", "molluscs"];

const AGAINST_DIET: Record<DietType, string[]> = {
  omnivore: [],
  pescatarian: ["meat"],
  // Parmesan is always made with calf rennet.
  vegetarian: ["meat", ...SEAFOOD, "parmesan"],
  vegan: ["meat", ...SEAFOOD, "milk", "egg", "honey"],
};

const NEVER_NAMED = ["supplement", "alcohol"] as const;
const FINE_IN_MODERATION = ["sweet", "sugary", "caffeine", "poor"] as const;

/** A gentler food may bring a little more carbohydrate, if it is of a slower kind. */
const MOST_CARB_RATIO = 1.15;

function findRestriction(food: Food, { allergies: listed, dietType }: FoodContext) {
  const allergies = listed.map(readAllergy).filter(({ toFood }) => toFood);
  const mayHold = (id: string) => possibleContents(food.id).has(id);
  const isCalled = (word: string) => [...food.names, food.germanName].some((name) => spelt(name).includes(word));
  if (allergies.some(({ ids, strangeWords }) => ids.some(mayHold) || strangeWords.some(isCalled))) return "allergy";
  if (allergies.some(({ clear }) => !clear)) return "unclearAllergy";
  if (allergies.length > 0 && food.traits.includes("varied")) return "uncertainFood";
  // A diet goes by the usual recipe, since a vegan's bread and soup are the kind without milk or chicken stock.
  if (AGAINST_DIET[dietType].some((id) => usualContents(food.id).has(id))) return "diet";
  return [...NEVER_NAMED, ...FINE_IN_MODERATION].find((trait) => food.traits.includes(trait)) ?? null;
}

const restrictionsByContext = new WeakMap<FoodContext, typeof findRestriction>();

/** The one filter for all advice: why a food may not be suggested to this patient, or null. */
export function restrictionOf(food: Food, context: FoodContext) {
  if (!restrictionsByContext.has(context)) restrictionsByContext.set(context, memoize(findRestriction));
  return restrictionsByContext.get(context)!(food, context);
}

export const maySuggest = (food: Food, context: FoodContext) => restrictionOf(food, context) === null;

/** "Less of it" says that some is fine, which must not be said of an allergen, a supplement or alcohol. */
export function mayCutDown(food: Food, context: FoodContext) {
  const restriction = restrictionOf(food, context);
  return restriction === null || FINE_IN_MODERATION.some((trait) => trait === restriction);
}

const servingCarbG = ({ per100g, servingG }: Food) => ((per100g.carbG - per100g.fibreG) * servingG) / 100;

/** Foods of the same family that usually raise glucose less and that this patient may be offered, best first. */
export function gentlerFoods(food: Food, context: FoodContext): Food[] {
  if (food.traits.includes("gentle")) return [];
  return FOODS.filter(
    (other) =>
      other.family === food.family &&
      other.traits.includes("gentle") &&
      servingCarbG(other) <= MOST_CARB_RATIO * servingCarbG(food) &&
      maySuggest(other, context),
  );
}
