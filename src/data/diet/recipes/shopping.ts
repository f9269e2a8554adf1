import { GROCERIES, type Grocery, type GroceryId, type Unit } from "./groceries";

export interface Amount {
  /** In the form in which it is bought, rounded as a kitchen scale is read. */
  grams: number;
  /** Missing where it is simply weighed. */
  measure?: { unit: Unit; count: number };
}

const TEASPOONS_IN_A_TABLESPOON = 3;
/** Beyond this many spoons or handfuls, weighing is quicker. */
const MOST_SCOOPS = 8;
const SCOOPS: readonly Unit[] = ["teaspoon", "tablespoon", "handful"];
const SOLD_WHOLE: readonly Unit[] = ["piece", "slice", "clove", "tin"];
const EXACT_BELOW_G = 20;

export const isGrocery = (id: string): id is GroceryId => Object.hasOwn(GROCERIES, id);

export const groceryOf = (id: GroceryId): Grocery => GROCERIES[id];

const toNearest = (value: number, step: number) => Math.round(value / step) * step;
const asWeighed = (grams: number) => Math.max(1, toNearest(grams, grams < EXACT_BELOW_G ? 1 : 5));
const boughtG = (id: GroceryId, tableG: number) => tableG * (groceryOf(id).boughtPerG ?? 1);
const inQuarters = (count: number) => Math.max(0.25, toNearest(count, 0.25));

function measured(unit: Unit, count: number): Amount["measure"] {
  const tablespoons = toNearest(count / TEASPOONS_IN_A_TABLESPOON, 0.5);
  const isBetterInTablespoons = tablespoons * TEASPOONS_IN_A_TABLESPOON === count || count > MOST_SCOOPS;
  if (unit === "teaspoon" && tablespoons >= 1 && isBetterInTablespoons) return measured("tablespoon", tablespoons);
  return SCOOPS.includes(unit) && count > MOST_SCOOPS ? undefined : { unit, count };
}

/** What the cook takes for so many grams of the table, in quarters of its measure: half an onion, 2 teaspoons. */
export function amountToCook(id: GroceryId, tableG: number): Amount {
  const [grams, { measure }] = [boughtG(id, tableG), groceryOf(id)];
  return { grams: asWeighed(grams), measure: measure && measured(measure[0], inQuarters(grams / measure[1])) };
}

/** What to buy for so many grams of the table: whole pieces and tins, and otherwise a weight or volume. */
export function amountToBuy(id: GroceryId, tableG: number): Amount {
  const [grams, { measure, tinG }] = [boughtG(id, tableG), groceryOf(id)];
  const [unit, unitG] = tinG ? (["tin", tinG] as const) : (measure ?? []);
  if (unit === "millilitre") return amountToCook(id, tableG);
  if (!unit || !unitG || !SOLD_WHOLE.includes(unit)) return { grams: asWeighed(grams) };
  const count = Math.ceil(inQuarters(grams / unitG));
  // A quarter of an apple cannot be bought, and "1 (35 g)" would describe a very small one.
  return { grams: asWeighed(unit === "piece" ? count * unitG : grams), measure: { unit, count } };
}
