import { foodKey } from "../../food/foodName";
import { refusalOf } from "../../food/safety";
import type { FoodContext } from "../../food/types";
import type { Slot } from "./choices";

/** Everyday meals with little starch or sugar, or with slow starch. The later ones suit more diets and allergies. */
const STARTERS: Record<Slot, string[][]> = {
  breakfast: [
    ["scrambled eggs", "tomato", "rye bread"],
    ["Greek yoghurt", "raspberries", "walnuts"],
    ["tofu", "spinach", "avocado"],
    ["black beans", "avocado", "tomato"],
    ["avocado", "mushrooms", "tomato"],
  ],
  main: [
    ["salmon", "broccoli", "green beans"],
    ["chicken breast", "chickpeas", "courgette"],
    ["lentils", "spinach", "olive oil"],
    ["tofu", "broccoli", "edamame"],
    ["chickpeas", "cauliflower", "olive oil"],
    ["quinoa", "broccoli", "avocado"],
  ],
  snack: [],
};

/** Enough for a day: a breakfast, a lunch and a dinner. */
const NEEDED: Record<Slot, number> = { breakfast: 1, main: 2, snack: 0 };

/** General suggestions that fill a day for which the patient's own gentle meals are too few. */
export function startersFor(slot: Slot, ownCount: number, limited: readonly string[], foods: FoodContext) {
  const isFine = (name: string) => refusalOf(name, foods) === null && !limited.map(foodKey).includes(foodKey(name));
  if (ownCount >= NEEDED[slot]) return [];
  return STARTERS[slot].filter((names) => names.every(isFine)).slice(0, NEEDED[slot] - ownCount);
}
