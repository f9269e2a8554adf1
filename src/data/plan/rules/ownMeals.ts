import { nutrientsOf } from "../../diet/recipes/ingredients";
import { SIDES, type Side } from "../../diet/recipes/sides";
import { servedAs, slotOf, type Dish, type Slot } from "../../diet/rules/dishes";
import { usualContents } from "../../food/rules/contents";
import { foodById } from "../../food/table/foods";
import type { Ingredient } from "../../schema/ingredients";

const ENOUGH = { breakfast: { kcal: 380, carbG: 35 }, main: { kcal: 450, carbG: 40 } };
/** With all its sides, a meal may fall this far short. */
const NEARLY = 0.85;
const MOST_KCAL: Record<Slot, number> = { breakfast: 700, main: 900, snack: 300 };
const PROTEIN_FROM_G = 12;
const PRODUCE_FROM_G = 80;
const MOST_SIDES = 3;

/** The sides for each lack, in the order in which they are tried. */
const FOR = {
  breakfast: { produce: ["apple"], protein: ["yoghurt", "almonds"], energy: ["rye", "apple", "almonds"] },
  main: { produce: ["salad", "broccoli"], protein: ["lentils"], energy: ["rye", "lentils", "apple"] },
};

function hasProduce(ingredients: readonly Ingredient[], slot: Slot) {
  const isProduce = ([id]: Ingredient) =>
    usualContents(id).has("vegetable") &&
    ["vegetable", "salad", "soup", "main", "asian", "curry"].includes(foodById(id)!.family);
  const isFruit = ([id]: Ingredient) => slot === "breakfast" && foodById(id)!.family === "fruit";
  const produce = ingredients.filter((one) => isProduce(one) || isFruit(one));
  return produce.reduce((total, [, grams]) => total + grams, 0) >= PRODUCE_FROM_G;
}

/** A steady dish of the patient's own, in her measured portions, with the sides that make it a whole meal. Null if none do. */
export function completed(dish: Dish, suits: (ingredients: readonly Ingredient[]) => boolean) {
  const slot = slotOf(servedAs(dish));
  const ingredients = dish.plate.helpings.map(({ food, grams }): Ingredient => [food.id, Math.ceil(grams)]);
  const sides: Side[] = [];
  const plate = () => [...ingredients, ...sides.flatMap((side) => side.ingredients)];
  if (nutrientsOf(ingredients).kcal > MOST_KCAL[slot]) return null;
  if (slot === "snack") return { ingredients, sides: [] };

  const isEnough = (share: number) => {
    const { kcal, carbG } = nutrientsOf(plate());
    return kcal >= share * ENOUGH[slot].kcal && carbG >= share * ENOUGH[slot].carbG;
  };
  function addUntil(isDone: () => boolean, ids: string[]) {
    for (const side of ids.map((id) => SIDES.find((one) => one.id === id)!)) {
      const isNew = !plate().some(([id]) => id === side.ingredients[0]![0]);
      if (!isDone() && sides.length < MOST_SIDES && isNew && suits(side.ingredients)) sides.push(side);
    }
    return isDone();
  }
  const isWhole =
    addUntil(() => hasProduce(plate(), slot), FOR[slot].produce) &&
    addUntil(() => nutrientsOf(plate()).proteinG >= PROTEIN_FROM_G, FOR[slot].protein) &&
    (addUntil(() => isEnough(1), FOR[slot].energy) || isEnough(NEARLY));
  return isWhole ? { ingredients, sides: sides.map(({ id }) => id) } : null;
}
