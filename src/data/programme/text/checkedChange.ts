import * as m from "#messages";
import { changeText, type NamedChange } from "../../diet/text/change";
import { HABITS } from "./habits";

/** What `checkChange` found. It is kept between starts, so it holds no sentence, and wording it needs no food table. */
export interface CheckedChange {
  id: string;
  /** Null for a habit, and for a change that may no longer be named. */
  advice: NamedChange | null;
  /** Why it is no longer one to keep to. */
  withdrawn: "excluded" | "unclear" | "dismissed" | null;
}

export function checkedChangeText({ id, advice, withdrawn }: CheckedChange) {
  if (advice) return changeText(advice);
  if (withdrawn === "excluded") return m.week_change_excluded();
  return HABITS.find((habit) => habit.id === id)?.sentence() ?? m.week_change_unclear();
}

export const WHY_PICK_ANOTHER = {
  excluded: m.week_pick_another_excluded,
  unclear: m.week_pick_another_unclear,
  dismissed: m.week_pick_another_dismissed,
};
