import type { DietType } from "../schema/vocabulary";
import { readAllergy } from "./allergies";
import { possibleContents, usualContents } from "./contents";
import { dishesOf, dishesSpeltOut, type TypedItem } from "./identify";
import type { Dish } from "./readName";
import { spelt } from "./spelling";
import { FOODS } from "./table";
import type { Food, FoodContext, Refusal, Trait } from "./types";

const SEAFOOD = ["fish", "crustaceans", "molluscs"];

const AGAINST_DIET: Record<DietType, string[]> = {
  omnivore: [],
  pescatarian: ["meat"],
  vegetarian: ["meat", ...SEAFOOD],
  vegan: ["meat", ...SEAFOOD, "milk", "egg", "honey"],
};

const REFUSED_TRAITS: [Trait, Refusal][] = [
  ["supplement", "medicine"],
  ["alcohol", "alcohol"],
  ["sweet", "sweet"],
  ["sugary", "sugaryDrink"],
  ["caffeine", "caffeine"],
];

/** A gentler food may bring a little more carbohydrate, if it is of a slower kind. */
const MOST_CARB_RATIO = 1.15;

interface Candidate {
  food: Food;
  madeFor?: DietType;
}

/** A diet goes by the usual recipe, since a vegan's bread and soup are the kind without milk or chicken stock. */
function isAgainstDiet({ food, madeFor = "omnivore" }: Candidate, dietType: DietType) {
  return AGAINST_DIET[dietType].some((id) => usualContents(food.id).has(id) && !AGAINST_DIET[madeFor].includes(id));
}

function refusalAmong(candidates: Candidate[], sure: boolean, words: string[], context: FoodContext): Refusal | null {
  const allergies = context.allergies.map(readAllergy).filter((allergy) => allergy.toFood);
  const hasTrait = (trait: Trait) => candidates.some(({ food }) => food.traits.includes(trait));
  const mayHold = (id: string) => candidates.some(({ food }) => possibleContents(food.id).has(id));
  const isRuledOut = allergies.some(
    ({ ids, strangeWords }) => ids.some(mayHold) || strangeWords.some((word) => words.includes(word)),
  );
  if (isRuledOut) return "allergy";
  if (candidates.some((candidate) => isAgainstDiet(candidate, context.dietType))) return "diet";
  const byTrait = REFUSED_TRAITS.find(([trait]) => hasTrait(trait));
  if (byTrait) return byTrait[1];
  if (allergies.some((allergy) => !allergy.clear)) return "unclearAllergy";
  return allergies.length > 0 && (!sure || hasTrait("varied")) ? "uncertainFood" : null;
}

const candidatesIn = (dishes: readonly Dish[]) =>
  dishes.flatMap(({ main, extras, madeFor }) => (main ? [main, ...extras].map((food) => ({ food, madeFor })) : []));

/** The one filter for all that is suggested: why a name may not be, or null. A portion can give a medicine away. */
export function refusalOf(name: string, context: FoodContext, portion: string | null = null): Refusal | null {
  const dishes = dishesOf({ name, portion }, context);
  if (dishes.some((dish) => dish.medicine)) return "medicine";
  // A correction picks one food, and advice repeats the name: "rice with peanuts" may stand for rice.
  if (refusalAmong(candidatesIn(dishesSpeltOut(name, context)), true, [], context) === "allergy") return "allergy";
  const sure = dishes.every((dish) => dish.sure);
  return refusalAmong(candidatesIn(dishes), sure, context.allergies.length > 0 ? spelt(name) : [], context);
}

const GOES_IN_COFFEE = ["milk", "cream", "sugar", "seasoning"];

const isCoffeeOrTea = ({ traits }: Food) => traits.length === 1 && traits[0] === "caffeine";

/** A coffee, a tea or a tablet, with no food on the same line. */
function isAside(item: TypedItem, context: FoodContext) {
  const dishes = dishesOf(item, context);
  const isDrink = dishes.some(({ main }) => main && isCoffeeOrTea(main));
  return (
    dishes.every(({ main, medicine }) =>
      main
        ? isCoffeeOrTea(main) || main.family === "water" || (isDrink && GOES_IN_COFFEE.includes(main.family))
        : medicine,
    ) &&
    (isDrink || dishes.some((dish) => dish.medicine))
  );
}

/** A meal as it may be suggested, which is without its coffee and tablets. Null if anything else in it is refused. */
export function suggestibleItems<Item extends TypedItem>(items: readonly Item[], context: FoodContext): Item[] | null {
  const kept = items.filter((item) => !isAside(item, context));
  const allowed = kept.length > 0 && kept.every(({ name, portion }) => refusalOf(name, context, portion) === null);
  return allowed ? kept : null;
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
      refusalAmong([{ food: other }], true, [], context) === null,
  );
}
