import { useMemo } from "react";
import { useClock } from "../clock";
import { mealsBetween } from "../store/queries";
import { sharedQuery } from "../store/sharedQuery";
import { dateOfMeal, spanOfDates } from "../time/places";
import type { AdviceOutline } from "./outline/advice";
import { findingsOf } from "./rules/findings";

const useEntries = sharedQuery(async (db, from: string | null, to: string, zone: string) => {
  if (from === null) return undefined;
  const near = await mealsBetween(db, ...spanOfDates(from, to));
  return near.filter((entry) => dateOfMeal(entry, zone) >= from && dateOfMeal(entry, zone) <= to);
});

/** A report holds only the rated meals, so the findings go back to the diary of its days. */
export function useFindings(advice: AdviceOutline | null | undefined) {
  const phoneZone = useClock().zone;
  const { mealsFrom, testStart = null, testEnd = "", zone = phoneZone } = advice?.report ?? {};
  const entries = useEntries(mealsFrom ?? testStart, testEnd, zone);
  const learnt = advice?.diet.learnt;
  return useMemo(() => learnt && entries && findingsOf(entries, learnt, zone), [entries, learnt, zone]);
}
