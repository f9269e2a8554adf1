import { recipeById } from "../../diet/recipes/recipes";
import { slotOf } from "../../diet/rules/dishes";
import { digestOf, mealMarkId } from "../../diet/rules/marks";
import { foodById } from "../../food/table/foods";
import type { Plan, PlanChoice, PlannedDish } from "../../schema/plan";
import type { MealType } from "../../schema/vocabulary";
import { addDays } from "../../time/calendar";
import { toPlanned, type Menu, type Option } from "./menu";
import { optionsFor } from "./planWeek";
import type { Circumstances } from "./ranking";

/** One place of a day as it is shown. */
export interface Serving {
  date: string;
  place: number;
  slot: MealType;
  /** Missing if nothing suits the patient. */
  option: Option | undefined;
  /** "cookTwice" is a dinner whose second half is the next day's lunch, and "leftovers" that lunch. */
  batch: "cookTwice" | "leftovers" | null;
}

const keyOf = ({ recipe, own }: PlannedDish) =>
  recipe ?? (own ? mealMarkId(own.ingredients.flatMap(([id]) => foodById(id) ?? [])) : "");

export const keysOf = ({ days }: Pick<Plan, "days">) => new Set(days.flat().map(keyOf));

/**
 * What stands in for a dish that an allergy or "never this" has ruled out since. It goes by neither the model nor the
 * order of choosing, so it too stays put, and is the same on every phone.
 */
function standInFor(dish: PlannedDish, taken: ReadonlySet<string>, menu: Menu) {
  const keeps = recipeById(dish.recipe ?? "")?.keeps;
  const misfitOf = ({ key, recipe, ingredients }: Option) =>
    4 * Number(taken.has(key)) +
    2 * Number(menu.holdsFoodToLeave(ingredients)) +
    Number(Boolean(keeps) && !recipe!.keeps);
  const drawOf = ({ key }: Option) => Number(digestOf(digestOf(key + keyOf(dish))));
  return menu.options
    .filter(({ kind, recipe }) => recipe && kind === slotOf(dish.slot))
    .sort((a, b) => misfitOf(a) - misfitOf(b) || drawOf(a) - drawOf(b))[0];
}

/** A stored plan with the patient's choices, as it may be served today. The only way from a plan to a screen or a file. */
export function servingsOf(
  { from, days }: Pick<Plan, "from" | "days">,
  choices: readonly PlanChoice[],
  menu: Menu,
): Serving[] {
  const planned = days.flatMap((dishes, day) =>
    dishes.map((dish, place) => {
      const date = addDays(from, day);
      const chosen = choices.find((choice) => choice.date === date && choice.place === place)?.dish;
      return { date, place, dish: { ...(chosen ?? dish), slot: dish.slot } };
    }),
  );
  const taken = new Set([...keysOf({ days }), ...planned.map(({ dish }) => keyOf(dish))]);
  const resolved = new Map<string, Option | undefined>();
  const served = planned.map(({ date, place, dish }) => {
    const key = keyOf(dish) || `${date} ${place}`;
    if (!resolved.has(key)) {
      const option = menu.optionOf(dish) ?? standInFor(dish, taken, menu);
      if (option) taken.add(option.key);
      resolved.set(key, option);
    }
    return { date, place, slot: dish.slot, option: resolved.get(key) };
  });

  type Served = (typeof served)[number];
  const isBatch = (dinner: Served, lunch: Served) =>
    dinner.slot === "dinner" &&
    lunch.slot === "lunch" &&
    lunch.date === addDays(dinner.date, 1) &&
    dinner.option === lunch.option &&
    dinner.option?.recipe?.keeps;
  return served.map((one) => {
    if (served.some((lunch) => isBatch(one, lunch))) return { ...one, batch: "cookTwice" };
    return { ...one, batch: served.some((dinner) => isBatch(dinner, one)) ? "leftovers" : null };
  });
}

/** The choices that put the next best dish in a serving's place, and in that of its leftovers. Asked again, it goes on. */
export function anotherFor(
  serving: Serving,
  week: readonly Serving[],
  menu: Menu,
  circumstances: Circumstances,
): PlanChoice[] {
  const isCookedTwice = serving.batch === "cookTwice";
  const isItsLunch = ({ date, batch }: Serving) =>
    isCookedTwice && batch === "leftovers" && date === addDays(serving.date, 1);
  const replaced = week.filter((one) => (one.date === serving.date && one.place === serving.place) || isItsLunch(one));
  const others = week.flatMap((one) => (replaced.includes(one) ? [] : (one.option ?? [])));
  const beside = week.flatMap((one) => (one.date === serving.date && !replaced.includes(one) && one.option) || []);
  const options = optionsFor(
    { slot: serving.slot, isCookedTwice, times: replaced.length, beside },
    others,
    menu,
    circumstances,
  );
  const at = options.findIndex(({ key }) => key === serving.option?.key);
  // A dish that the week has elsewhere is ranked last, and what follows it is no better.
  const isRepeated = others.some(({ key }) => key === serving.option?.key);
  const next = [...options.slice(isRepeated ? 0 : at + 1), ...options].find(({ key }) => key !== serving.option?.key);
  return next ? replaced.map(({ date, place, slot }) => ({ date, place, dish: toPlanned(next, slot) })) : [];
}
