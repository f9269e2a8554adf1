import * as m from "#messages";
import { chooseAnother, type PlanWeek } from "../../data/plan/plan";
import type { Serving } from "../../data/plan/rules/servings";
import { useAttempt, useToast } from "../parts/feedback/feedback";

export function useAnother(week: PlanWeek) {
  const attempt = useAttempt();
  const toast = useToast();
  async function choose(serving: Serving) {
    const undo = await chooseAnother(serving, week);
    if (undo) toast(m.plan_another_done(), { undo });
    else toast(m.plan_no_other());
  }
  return (serving: Serving) => attempt(choose(serving));
}
