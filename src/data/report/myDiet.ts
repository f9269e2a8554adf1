import type { FoodContext } from "../food/types";
import type { Report } from "../schema/report";
import type { MealType } from "../schema/vocabulary";
import { digestOf, marksAmong, type Marks } from "../therapy/diet/marks";
import { daysBetween } from "../time/calendar";
import { adviceOutline, itemsOf, type AdviceList } from "./advice";
import type { AdviceItem } from "./adviceItems";

export interface DietItem extends AdviceItem, Marks {
  /** Its id as a part of an address. */
  slug: string;
}

/** Something that the patient could try for a week. The id is the same in every report that gives this advice. */
export interface Change {
  id: string;
  sentence: string;
  /** The foods that it suggests eating. */
  foods: string[];
  evidence: string;
  tried: boolean;
  slug: string;
}

/** What would change most comes first. */
function changesOf(lists: AdviceList<DietItem>[]): Change[] {
  const ordered = itemsOf(lists, "swaps", "portions", "limit", "ideas", "pattern", "breakfast", "main", "prefer");
  return ordered.flatMap(({ id, change, suggested = [], evidence, tried, slug }) =>
    change ? [{ id, sentence: change, foods: suggested, evidence, tried, slug }] : [],
  );
}

/** A report's advice with the patient's marks. What they dismissed is set apart, and is no change to try. */
export function myDiet(report: Report, foods: FoodContext, marks: readonly (Marks & { id: string })[]) {
  const { lists: advised, caveat, withheld } = adviceOutline(report, foods);
  const marksOf = marksAmong(marks);
  const all = advised.map((list) => ({
    ...list,
    items: list.items.map((item): DietItem => ({ ...item, ...marksOf(item.markIds), slug: digestOf(item.id) })),
  }));
  const lists = all
    .map((list) => ({ ...list, items: list.items.filter(({ dismissed }) => !dismissed) }))
    .filter(({ items }) => items.length > 0);
  const dismissed = all.flatMap(({ items }) => items.filter((item) => item.dismissed));
  return { report, all, lists, dismissed, changes: changesOf(lists), caveat, withheld };
}

export type MyDiet = ReturnType<typeof myDiet>;

const isMeasured = (item: DietItem) => Boolean(item.sides[0]?.meals.length);

/** A day of steady meals. They take turns from day to day, and the measured ones are used before any other. */
export function menuFor(date: string, { lists, report }: MyDiet) {
  const turn = Math.abs(daysBetween(report.testStart, date));
  const menu: { type: MealType; item: DietItem }[] = [];
  for (const type of ["breakfast", "lunch", "dinner", "snack"] as const) {
    const left = itemsOf(lists, type === "lunch" || type === "dinner" ? "main" : type).filter(
      (item) => !menu.some((chosen) => chosen.item === item),
    );
    const measured = left.filter(isMeasured);
    // A main meal keeps to its own time if there are enough to take turns.
    const own = measured.filter((item) => item.meal?.type === type);
    const best = [own.length > 1 ? own : [], measured, left].find((some) => some.length > 0);
    if (best) menu.push({ type, item: best[turn % best.length]! });
  }
  return menu;
}
