import { unclearAllergies } from "../food/allergies";
import { dishKey } from "../food/foodName";
import { refusalOf } from "../food/safety";
import type { FoodContext } from "../food/types";
import type { Dish } from "../schema/advice";
import type { Report, Tip } from "../schema/report";
import * as text from "../text/advice";
import { limitedFoods } from "../therapy/diet/advice";
import { slotOf, type Slot } from "../therapy/diet/choices";
import { safeToday, type SafeAdvice } from "../therapy/diet/safeToday";
import { startersFor } from "../therapy/diet/starters";
import { itemsAmong, type AdviceItem } from "./adviceItems";

export interface AdviceList<Item = AdviceItem> {
  kind: text.ListKind;
  heading: string;
  note?: string;
  items: Item[];
}

export interface AdviceOutline {
  heading: string;
  /** The main advice: at most four points, and at least one. */
  summary: { label: string; text: string }[];
  caveat: string;
  /** Says so if advice is held back that would be unsafe today. */
  withheld: string | null;
  /** None is empty. */
  lists: AdviceList[];
}

function listsOf(report: Report, safe: SafeAdvice, foods: FoodContext): AdviceList[] {
  const item = itemsAmong(report.meals);
  const limited = [...limitedFoods(safe.tips), ...safe.ideas.map(({ food }) => food)];
  function mealsOf(slot: Slot) {
    const inSlot = (dishes: Dish[]) => dishes.filter(({ type }) => slotOf(type) === slot);
    const isMeasured = (dish: Dish) => dish.ratedIds.length > 0;
    const measured = [
      ...inSlot(safe.steady.filter(isMeasured)).map((dish) => item.meal(dish)),
      ...inSlot(safe.light).map((dish) => item.meal(dish, slot === "snack" ? undefined : text.LIGHT_NOTE)),
      ...inSlot(safe.gentlest).map((dish) => item.meal(dish, text.GENTLEST_NOTE)),
    ];
    const forecast = inSlot(safe.steady.filter((dish) => !isMeasured(dish))).map((dish) => item.meal(dish));
    const own = [...measured, ...forecast];
    const starters = startersFor(slot, own.length, limited, foods).map(item.starter);
    // Without its coffee, a dish can be the same as another.
    return [...own, ...starters].filter(({ id }, index, all) => all.findIndex((one) => one.id === id) === index);
  }
  const tipsOf = (kind: Tip["kind"]) => safe.tips.filter((tip) => tip.kind === kind);
  const isBacked = ({ id }: Tip) => safe.backed.includes(id);
  // "Less often" would say that some is fine.
  const isAllergen = (tip: Tip) => tip.foods.some((food) => refusalOf(food, foods) === "allergy");
  // A food that is a steady meal by itself would be advised above and doubted below.
  const steadyKeys = [...safe.steady, ...safe.light].map(dishKey);
  const isSteadyMeal = (tip: Tip) => steadyKeys.includes(dishKey({ items: tip.foods.map((name) => ({ name })) }));
  const unbacked = tipsOf("prefer").filter((tip) => !isBacked(tip) && !isSteadyMeal(tip));

  const items: Record<text.ListKind, AdviceItem[]> = {
    breakfast: mealsOf("breakfast"),
    main: mealsOf("main"),
    snack: mealsOf("snack"),
    swaps: safe.swaps.map(item.swap),
    ideas: safe.ideas.map(item.idea),
    portions: safe.portions.map(item.portion),
    prefer: tipsOf("prefer").filter(isBacked).map(item.tip),
    limit: tipsOf("limit").map((tip) => ({ ...item.tip(tip), ...(isAllergen(tip) && { change: undefined }) })),
    pattern: tipsOf("pattern").map(item.tip),
    unconfirmed: [...unbacked.map((tip) => ({ ...item.tip(tip), change: undefined })), ...safe.mixed.map(item.mixed)],
  };
  return (Object.keys(items) as text.ListKind[])
    .map((kind) => ({ kind, heading: text.LIST_HEADINGS[kind], note: text.LIST_NOTES[kind], items: items[kind] }))
    .filter((list) => list.items.length > 0);
}

export const itemsOf = <Item>(lists: readonly AdviceList<Item>[], ...kinds: text.ListKind[]) =>
  kinds.flatMap((kind) => lists.find((list) => list.kind === kind)?.items ?? []);

function summaryOf(lists: AdviceList[]) {
  const measured = (kind: text.ListKind) => itemsOf(lists, kind).filter(({ sides }) => sides[0]?.meals.length);
  const points = [
    { label: "Steady meals", items: [...measured("breakfast").slice(0, 1), ...measured("main").slice(0, 2)] },
    { label: "Swap", items: itemsOf(lists, "swaps").slice(0, 1) },
    { label: "Limit", items: itemsOf(lists, "portions", "limit").slice(0, 4) },
    { label: "Also", items: itemsOf(lists, "pattern", "ideas").slice(0, 1) },
  ].filter(({ items }) => items.length > 0);
  if (points.length === 0) return [{ label: "Findings", text: text.NO_ADVICE }];
  return points.map(({ label, items }) => ({ label, text: items.map(({ title }) => title).join("; ") }));
}

function outlineAnew(report: Report, foods: FoodContext): AdviceOutline {
  const safe = safeToday(report, foods);
  const lists = listsOf(report, safe, foods);
  const unclear = unclearAllergies(foods.allergies);
  return {
    heading: "Food advice",
    summary: summaryOf(lists),
    caveat: text.CAVEAT,
    withheld: unclear.length > 0 ? text.unclearAllergiesText(unclear) : safe.isWithheld ? text.WITHHELD : null,
    lists,
  };
}

const outlines = new WeakMap<Report, { foods: FoodContext; outline: AdviceOutline }>();

/** A report's advice as it may be given today. My diet, the report's screen, the PDF and the CSV all draw this. */
export function adviceOutline(report: Report, foods: FoodContext) {
  if (outlines.get(report)?.foods !== foods) outlines.set(report, { foods, outline: outlineAnew(report, foods) });
  return outlines.get(report)!.outline;
}
