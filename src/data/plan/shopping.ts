import { useMemo } from "react";
import { useClock } from "../clock";
import type { Shopping } from "../schema/plan";
import { toEntries } from "../store/database";
import { entryById } from "../store/queries";
import { currentDb } from "../store/session";
import { sharedQuery } from "../store/sharedQuery";
import { save } from "../store/write";
import { addDays, datesBetween } from "../time/calendar";
import type { PlanWeek } from "./plan";
import { shoppingList, type ShoppingItem } from "./rules/shoppingList";

/** The household is the same as in the last week that named it. */
export const useShoppingChoices = sharedQuery(async (db, from: string) => {
  const upToThen = toEntries<"shopping">(await db.indexed("shopping").where(":id").belowOrEqual(from).toArray());
  const { dates, ticked = [] } = upToThen.find(({ id }) => id === from) ?? {};
  return { from, dates, ticked, people: upToThen.findLast(({ people }) => people)?.people ?? 1 };
});

/** A week's list, for the days that the patient chose or else for those that are left. */
export function useShopping(week: PlanWeek | null | undefined) {
  const choices = useShoppingChoices(week?.from ?? "");
  const { today } = useClock();
  return useMemo(() => {
    if (!week || choices?.from !== week.from) return undefined;
    const {
      from,
      people,
      ticked,
      dates = datesBetween(from, addDays(from, 6)).filter((date) => date >= today),
    } = choices;
    return { people, dates, sections: shoppingList(week.servings, dates, people, ticked) };
  }, [choices, week, today]);
}

export type ShoppingView = NonNullable<ReturnType<typeof useShopping>>;

/** `change` is given what is stored, so that quick taps build on each other. */
export function changeShopping(from: string, change: (stored: Shopping) => Shopping) {
  const db = currentDb();
  return db.atomically(async () => save(db, "shopping", from, change((await entryById(db, "shopping", from)) ?? {})));
}

export const saveTick = (from: string, { food, grams }: ShoppingItem, isTicked: boolean) =>
  changeShopping(from, ({ ticked = [] }) => ({
    ticked: [...ticked.filter(({ name }) => name !== food.id), ...(isTicked ? [{ name: food.id, grams }] : [])],
  }));
