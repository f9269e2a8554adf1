import { useEffect } from "react";
import { usePatient } from "../account/patient";
import { useClock } from "../clock";
import { loadFoodContext } from "../food/context";
import { isStartMisdated } from "../glucose/rules/phase";
import { loadHeadacheDiary, loadMeasuredBaseline } from "../headache/queries";
import { baselineOf, periodsOf } from "../headache/rules/progress";
import type { PickedChange, Week } from "../schema/programme";
import { allEntries } from "../store/queries";
import { currentDb, useQuery } from "../store/session";
import { sharedQuery } from "../store/sharedQuery";
import { storedResult } from "../store/storedResult";
import { save, saveSingle } from "../store/write";
import { addDays } from "../time/calendar";
import { spanOfWeeks, weekOf, weekStep } from "./rules/weeks";

const useWeeks = sharedQuery((db) => allEntries(db, "week"));

/** The twelve weeks as they stand today. Null before the first report, and undefined while loading. */
export function useProgramme() {
  const { programme, testStart } = usePatient();
  const { today } = useClock();
  const weeks = useWeeks();
  const { start } = programme;
  // A first report made by a wrong clock would hold the patient in week 1 until that day has come.
  const isMisdated = start !== null && isStartMisdated(start, today);
  useEffect(() => {
    if (isMisdated) void saveSingle(currentDb(), "programme", { start: today });
  }, [isMisdated, today]);
  if (start === null) return null;
  return (
    weeks && {
      start,
      week: weekOf(start, today),
      weeks,
      next: weekStep({ start, today, testStart: testStart.date, weeks }),
    }
  );
}

export type Programme = NonNullable<ReturnType<typeof useProgramme>>;

const useCheckedChange = sharedQuery(async (db, change: PickedChange | null) => {
  if (!change) return undefined;
  const [foods, marks] = await Promise.all([loadFoodContext(db), allEntries(db, "recommendation")]);
  const check = async () => (await import("./text/pickedChange")).changeToday(change, foods, marks);
  return { change, ...(await storedResult(db, `change ${change.id}`, [change, foods, marks], check)) };
});

/** A picked change as it may be shown today. Undefined until it has been checked. */
export function useChangeToday(change: PickedChange | null) {
  const checked = useCheckedChange(change);
  return JSON.stringify(checked?.change) === JSON.stringify(change) ? checked : undefined;
}

/** The periods from the start of the advice to the end of `lastWeek`, however long ago that was. */
export function useReview(start: string, lastWeek: number) {
  const { history } = usePatient();
  return useQuery(
    async (db) => {
      const span = spanOfWeeks(start, 1, lastWeek);
      const baseline = baselineOf(history, await loadMeasuredBaseline(db));
      const timeline = { start, adviceFrom: start, today: addDays(span.to, 1) };
      return { baseline, periods: periodsOf(await loadHeadacheDiary(db, span), timeline, baseline) };
    },
    [start, lastWeek, history],
  );
}

/** Writes only the answers given, so that the rest of the week stays as any phone left it. */
export const saveWeek = (number: number, answers: Omit<Week, "number">) =>
  save(currentDb(), "week", String(number), { number, ...answers });
