import { FOODS } from "./foods.precomputed";

export { FOODS };

const byId = new Map(FOODS.map((food) => [food.id, food]));

export const foodById = (id: string) => byId.get(id);
