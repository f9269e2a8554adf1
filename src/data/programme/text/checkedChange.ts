import * as m from "#messages";
import { changeText, type NamedChange } from "../../diet/text/change";
import { HABITS } from "./habits";
import { ifThenText } from "./ifThenPlans";

/** What `checkChange` found. */
export interface CheckedChange {
  id: string;
  /** Null for a habit or an if-then plan, and for a change that may no longer be named. */
  advice: NamedChange | null;
  /** Why it is no longer one to keep to. */
  withdrawn: "excluded" | "unclear" | "dismissed" | null;
}

/** Undefined for a change from My diet. */
export const habitText = (id: string) => HABITS.find((habit) => habit.id === id)?.sentence() ?? ifThenText(id);

export function checkedChangeText({ id, advice, withdrawn }: CheckedChange) {
  if (advice) return changeText(advice);
  if (withdrawn === "excluded") return m.week_change_excluded();
  return habitText(id) ?? m.week_change_unclear();
}
