import { mayCutDown, maySuggest } from "../../food/rules/safety";
import type { Food, FoodContext } from "../../food/rules/types";
import { foodById } from "../../food/table/foods";
import type { StoredChange } from "../../schema/advice";

/** One piece of advice, as something to do. It holds foods of the table and no text, so it cannot repeat what was typed. */
export interface Change extends Omit<StoredChange, "eat" | "leave"> {
  eat: Food[];
  /** The food that it is chiefly about comes first. */
  leave: Food[];
}

export const isSafe = ({ eat, leave }: Change, foods: FoodContext) =>
  eat.every((food) => maySuggest(food, foods)) && leave.every((food) => mayCutDown(food, foods));

const idsOf = (foods: readonly Food[]) => foods.map(({ id }) => id);

export const toStoredChange = (change: Change): StoredChange => ({
  ...change,
  eat: idsOf(change.eat),
  leave: idsOf(change.leave),
});

/** Null if it names a food that only a later release's table has. */
export function fromStoredChange(stored: StoredChange): Change | null {
  const foodsOf = (ids: string[]) => ids.flatMap((id) => foodById(id) ?? []);
  const [eat, leave] = [foodsOf(stored.eat), foodsOf(stored.leave)];
  return eat.length + leave.length === stored.eat.length + stored.leave.length ? { ...stored, eat, leave } : null;
}
