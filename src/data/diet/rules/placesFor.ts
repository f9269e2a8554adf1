import { mayCutDown, maySuggest } from "../../food/rules/safety";
import { foodById } from "../../food/table/foods";
import { PLACES } from "../recipes/eatingOut";
import type { Diet } from "./diet";

const ORDERS_ON_A_CARD = 3;
const CHANGES_ON_A_CARD = 2;

/** Each kind of place, with what this patient may be told to order and to change there. */
export function placesFor({ learnt: { foods }, toLeave }: Diet) {
  const mayEat = (id: string) => maySuggest(foodById(id)!, foods);
  const holdsFoodToLeave = (ids: readonly string[]) => Number(toLeave.some(({ id }) => ids.includes(id)));
  return PLACES.map(({ id, name, orders, changes }) => ({
    id,
    name,
    orders: orders
      .filter((order) => order.foods.every(mayEat))
      .sort((a, b) => holdsFoodToLeave(a.foods) - holdsFoodToLeave(b.foods))
      .slice(0, ORDERS_ON_A_CARD),
    changes: changes
      .filter(({ eat, less }) => eat.every(mayEat) && less.every((id) => mayCutDown(foodById(id)!, foods)))
      .slice(0, CHANGES_ON_A_CARD),
  }));
}
