import { getLocale, type Locale } from "#language";
import * as m from "#messages";
import { unclearAllergies } from "../../food/rules/allergies";
import type { FoodContext } from "../../food/rules/types";
import type { Report } from "../../schema/report";
import { deriveDiet, type Diet } from "../rules/diet";
import { servedAs, slotOf, SLOTS } from "../rules/dishes";
import { changeId, digestOf, mealMarkId, type Marks, type StoredMarks } from "../rules/marks";
import * as text from "../text/advice";
import { ideaItem, mealItem, portionItem, swapItem, tipItem, type AdviceItem } from "./adviceItems";

export interface MarkedItem extends AdviceItem, Marks {
  id: string;
  /** Its id as a part of an address. */
  slug: string;
}

interface AdviceList {
  kind: text.ListKind;
  heading: string;
  note?: string;
  items: MarkedItem[];
}

function itemsByList({ steady, swaps, ideas, portions, tips: all }: Diet): Record<text.ListKind, AdviceItem[]> {
  const [breakfast = [], main = [], snack = []] = SLOTS.map((slot) =>
    steady.filter((dish) => slotOf(servedAs(dish)) === slot).map(mealItem),
  );
  // "Keep it small" says more than "limit" or "mixed", and takes their place.
  const tips = all
    .map((tip) => ({ ...tip, foods: tip.foods.filter((food) => !portions.some((one) => one.food === food)) }))
    .filter(({ kind, foods }) => kind === "pattern" || foods.length > 0);
  const tipsOf = (kind: (typeof tips)[number]["kind"]) => tips.filter((tip) => tip.kind === kind);
  // A food that is a steady meal by itself would be advised above and doubted below.
  const mealIds = [...breakfast, ...main, ...snack].map(({ change }) => mealMarkId(change.eat));
  const unbacked = tipsOf("prefer").filter(({ isBacked, foods }) => !isBacked && !mealIds.includes(mealMarkId(foods)));
  return {
    breakfast,
    main,
    snack,
    swaps: swaps.map(swapItem),
    ideas: ideas.map(({ change, dish }) => ideaItem(change, dish.rated)),
    portions: portions.map(portionItem),
    prefer: tips.filter(({ isBacked }) => isBacked).map(tipItem),
    limit: tipsOf("limit").map(tipItem),
    pattern: tipsOf("pattern").map(tipItem),
    unconfirmed: [...unbacked, ...tipsOf("mixed")].map(tipItem),
  };
}

export const itemsOf = (lists: readonly AdviceList[], ...kinds: text.ListKind[]) =>
  kinds.flatMap((kind) => lists.find((list) => list.kind === kind)?.items ?? []);

function summaryOf(lists: AdviceList[]) {
  const points = [
    {
      label: m.advice_summary_steady(),
      items: [...itemsOf(lists, "breakfast").slice(0, 1), ...itemsOf(lists, "main").slice(0, 2)],
    },
    { label: m.advice_summary_swap(), items: itemsOf(lists, "swaps").slice(0, 1) },
    { label: m.advice_summary_limit(), items: itemsOf(lists, "portions", "limit").slice(0, 4) },
    { label: m.advice_summary_also(), items: itemsOf(lists, "pattern", "ideas").slice(0, 1) },
  ].filter(({ items }) => items.length > 0);
  if (points.length === 0) return [{ label: m.advice_summary_none(), text: m.advice_none() }];
  return points.map(({ label, items }) => ({ label, text: items.map(({ title }) => title).join("; ") }));
}

function outlineAnew(report: Report, foods: FoodContext, marks: StoredMarks) {
  const diet = deriveDiet(report.meals, foods, marks);
  const all = (Object.entries(itemsByList(diet)) as [text.ListKind, AdviceItem[]][]).map(([kind, items]) => {
    const marked = items.map((item): MarkedItem => {
      const id = changeId(item.change);
      return { ...item, ...diet.marksOf(item.change), id, slug: digestOf(id) };
    });
    // Without its latte, a dish can be the same as another.
    const distinct = marked.filter(({ title }, index) => marked.findIndex((one) => one.title === title) === index);
    return { kind, heading: text.LIST_HEADINGS[kind](), note: text.LIST_NOTES[kind]?.(), items: distinct };
  });
  const lists = all
    .map((list) => ({ ...list, items: list.items.filter(({ dismissed }) => !dismissed) }))
    .filter(({ items }) => items.length > 0);
  const unclear = unclearAllergies(foods.allergies);
  return {
    report,
    diet,
    heading: m.advice_heading(),
    /** The main advice: at most four points, and at least one. */
    summary: summaryOf(lists),
    caveat: m.advice_caveat(),
    withheld: unclear.length > 0 ? m.advice_unclear_allergies({ allergies: text.typedNames(unclear) }) : null,
    /** None is empty, and none holds what the patient has dismissed. */
    lists,
    all,
  };
}

export type AdviceOutline = ReturnType<typeof outlineAnew>;

const latest = new WeakMap<
  Report["meals"],
  { foods: FoodContext; marks: StoredMarks; language: Locale; outline: AdviceOutline }
>();
const NO_MARKS: StoredMarks = [];

/** A report's advice as it may be given today. My diet, the report's screen, the PDF and the CSV all draw this. */
export function adviceOutline(report: Report, foods: FoodContext, marks = NO_MARKS) {
  const known = latest.get(report.meals);
  const language = getLocale();
  if (known?.foods !== foods || known.marks !== marks || known.language !== language) {
    latest.set(report.meals, { foods, marks, language, outline: outlineAnew(report, foods, marks) });
  }
  return latest.get(report.meals)!.outline;
}
