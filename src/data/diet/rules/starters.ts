import { foodById } from "../../food/table/foods";
import type { Change } from "./change";
import type { Slot } from "./dishes";
import type { IsDismissed } from "./marks";

/** Everyday meals with little starch or sugar, or with slow starch. The later ones suit more diets and allergies. */
const STARTERS: Record<Slot, string[][]> = {
  breakfast: [
    ["scrambled-eggs", "tomato", "rye-bread"],
    ["greek-yoghurt", "raspberries", "walnuts"],
    ["tofu", "spinach", "avocado"],
    ["black-beans", "avocado", "tomato"],
    ["avocado", "mushrooms", "tomato"],
  ],
  main: [
    ["salmon", "broccoli", "green-beans"],
    ["chicken-breast", "chickpeas", "courgette"],
    ["lentils", "spinach", "olive-oil"],
    ["tofu", "broccoli", "edamame"],
    ["chickpeas", "cauliflower", "olive-oil"],
    ["quinoa", "broccoli", "avocado"],
  ],
  snack: [],
};

/** Enough for a day: a breakfast, a lunch and a dinner. */
const NEEDED: Record<Slot, number> = { breakfast: 1, main: 2, snack: 0 };

/** General suggestions that fill a day for which the patient's own gentle meals are too few. */
export function startersFor(
  slot: Slot,
  ownCount: number,
  suits: (change: Change) => boolean,
  isDismissed: IsDismissed,
) {
  const chosen: Change[] = [];
  for (const ids of STARTERS[slot]) {
    const change: Change = { kind: "starter", eat: ids.map((id) => foodById(id)!), leave: [] };
    const count = ownCount + chosen.filter((one) => !isDismissed(one)).length;
    if (count < NEEDED[slot] && suits(change)) chosen.push(change);
  }
  return chosen;
}
