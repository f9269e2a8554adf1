import { refusalOf } from "../food/safety";
import type { FoodContext } from "../food/types";
import type { PickedChange } from "../schema/programme";
import { WITHDRAWN_CHANGE } from "../text/programme";

/** The only way from a picked change to a screen or a file: an allergy can have been added since it was picked. */
export function changeToday(change: PickedChange, foods: FoodContext) {
  const isSafe = change.foods.every((name) => refusalOf(name, foods) === null);
  return { isSafe, sentence: isSafe ? change.sentence : WITHDRAWN_CHANGE };
}
