import { group, rollup, sum } from "d3-array";
import { AISLES } from "../../diet/recipes/groceries";
import { groceryOf, isGrocery } from "../../diet/recipes/shopping";
import { shownName } from "../../food/rules/shownName";
import { foodById } from "../../food/table/foods";
import type { Shopping } from "../../schema/plan";
import type { Serving } from "./servings";

/** A patient's own meal can hold a whole dish, such as an omelette, which is on no shelf. */
export const SECTIONS = [...AISLES, "ownMeals"] as const;

/** How many portions of a serving are made on its day. Leftovers are bought and cooked with their dinner. */
export const portionsOf = ({ batch }: Serving, people: number) =>
  people * { cookTwice: 2, leftovers: 0, once: 1 }[batch ?? "once"];

/** All that the chosen days need, added up, by aisle. Grams are as the table counts them. */
export function shoppingList(
  week: readonly Serving[],
  dates: readonly string[],
  people: number,
  ticked: Shopping["ticked"] = [],
) {
  const needed = week
    .filter((serving) => dates.includes(serving.date) && portionsOf(serving, people) > 0)
    .flatMap((serving) =>
      (serving.option?.ingredients ?? []).map(([id, grams]) => ({ id, grams: grams * portionsOf(serving, people) })),
    );
  const totals = rollup(
    needed,
    (own) => sum(own, ({ grams }) => grams),
    ({ id }) => id,
  );
  const items = Array.from(totals, ([id, grams]) => ({
    food: foodById(id)!,
    grams,
    // Two onions in the basket do not do for four.
    isTicked: ticked.some((tick) => tick.name === id && tick.grams >= grams),
  }));
  items.sort((a, b) => shownName(a.food).localeCompare(shownName(b.food)));
  const bySection = group(items, ({ food: { id } }) => (isGrocery(id) ? groceryOf(id).aisle : "ownMeals"));
  return SECTIONS.flatMap((section) => (bySection.has(section) ? [{ section, items: bySection.get(section)! }] : []));
}

export type ShoppingSection = ReturnType<typeof shoppingList>[number];
export type ShoppingItem = ShoppingSection["items"][number];
