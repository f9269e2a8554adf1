import { useEffect, useMemo } from "react";
import { usePatient } from "../account/patient";
import { useClock } from "../clock";
import { useDietSources } from "../diet/diet";
import { adviceOutline } from "../diet/outline/advice";
import { usePhase } from "../glucose/currentTest";
import { spanOfWeeks, weekOf } from "../programme/rules/weeks";
import { placeId } from "../schema/ids";
import type { Plan, PlanChoice } from "../schema/plan";
import { toEntries, type Database } from "../store/database";
import { entryById } from "../store/queries";
import { currentDb } from "../store/session";
import { sharedQuery } from "../store/sharedQuery";
import { save } from "../store/write";
import { addDays, toInstant } from "../time/calendar";
import { menuOf, toPlanned, type Menu } from "./rules/menu";
import { planWeek } from "./rules/planWeek";
import { EARLIER_WEEKS, type Circumstances } from "./rules/ranking";
import { anotherFor, keysOf, servingsOf, type Serving } from "./rules/servings";

/** Their ids begin with a date. */
const between = async <K extends "plan" | "planChoice">(db: Database, kind: K, from: string, before: string) =>
  toEntries<K>(await db.indexed(kind).where(":id").between(from, before).toArray());

const useStored = sharedQuery(async (db, from: string | null) => {
  if (from === null) return null;
  const [plans, choices] = await Promise.all([
    between(db, "plan", addDays(from, -7 * EARLIER_WEEKS), addDays(from, 1)),
    between(db, "planChoice", from, addDays(from, 7)),
  ]);
  return {
    from,
    plan: plans.find((plan) => plan.from === from),
    before: plans.filter((plan) => plan.from < from),
    choices,
  };
});

/** The plan's weeks are the programme's. Null during a test. */
function useWeekStart(date: string) {
  const { start } = usePatient().programme;
  const { today } = useClock();
  if (!usePhase().report || !start) return null;
  const { from } = spanOfWeeks(start, weekOf(start, today));
  return date >= addDays(from, 7) ? addDays(from, 7) : from;
}

export interface PlanWeek {
  from: string;
  servings: Serving[];
  menu: Menu;
  circumstances: Circumstances;
}

function keepPlan(plan: Omit<Plan, "madeAt">) {
  const db = currentDb();
  return db.atomically(async () => {
    if (!(await entryById(db, "plan", plan.from)))
      await save(db, "plan", plan.from, { ...plan, madeAt: toInstant(Date.now()) });
  });
}

/** This week or the next. It is planned when it is first asked for, and then stays. Null during a test. */
export function usePlanWeek(date: string): PlanWeek | null | undefined {
  const from = useWeekStart(date);
  const { report, foods, marks } = useDietSources();
  const stored = useStored(from);
  const week = useMemo(() => {
    if (!report || !foods || !marks || stored?.from !== from || !stored) return undefined;
    const menu = menuOf(adviceOutline(report, foods, marks).diet);
    const circumstances = { from: stored.from, earlier: stored.before.toReversed().map(keysOf) };
    const plan = { from: stored.from, days: stored.plan?.days ?? planWeek(menu, circumstances) };
    const servings = servingsOf(plan, stored.choices, menu);
    return {
      from: stored.from,
      servings,
      menu,
      circumstances,
      unsaved: stored.plan || menu.options.length === 0 ? null : plan,
    };
  }, [report, foods, marks, stored, from]);
  const unsaved = week?.unsaved;
  useEffect(() => void (unsaved && keepPlan(unsaved)), [unsaved]);
  return from === null ? null : week;
}

export const useThisWeek = () => usePlanWeek(useClock().today);

function saveChoices(choices: PlanChoice[]) {
  const db = currentDb();
  return db.atomically(async () => {
    for (const choice of choices) await save(db, "planChoice", placeId(choice), choice);
  });
}

/** Resolves to a function that puts the dish back, or to null if there is no other. */
export async function chooseAnother(serving: Serving, { servings, menu, circumstances }: PlanWeek) {
  const choices = anotherFor(serving, servings, menu, circumstances);
  if (choices.length === 0) return null;
  await saveChoices(choices);
  return () => saveChoices(choices.map((choice) => ({ ...choice, dish: toPlanned(serving.option, choice.dish.slot) })));
}
