import type { MealType } from "../../schema/vocabulary";
import { daysBetween } from "../../time/calendar";
import { itemsOf, type AdviceOutline, type MarkedItem } from "./advice";

/** What the patient could try for a week. What would change most comes first. */
export const changesToTry = ({ lists }: AdviceOutline) =>
  itemsOf(lists, "swaps", "portions", "limit", "ideas", "pattern", "breakfast", "main", "prefer");

/** A day of steady meals. They take turns from day to day, and the measured ones are used before any other. */
export function menuFor(date: string, { lists, report }: AdviceOutline) {
  const turn = Math.abs(daysBetween(report.testStart, date));
  const menu: { type: MealType; item: MarkedItem }[] = [];
  for (const type of ["breakfast", "lunch", "dinner", "snack"] as const) {
    const left = itemsOf(lists, type === "lunch" || type === "dinner" ? "main" : type).filter(
      (item) => !menu.some((chosen) => chosen.item === item),
    );
    const measured = left.filter(({ sides }) => sides.length > 0);
    // A main meal keeps to its own time if there are enough to take turns.
    const own = measured.filter(({ change }) => change.type === type);
    const best = [own.length > 1 ? own : [], measured, left].find((some) => some.length > 0);
    if (best) menu.push({ type, item: best[turn % best.length]! });
  }
  return menu;
}
