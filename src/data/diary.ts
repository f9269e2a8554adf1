import { useMemo } from "react";
import { useClock } from "./clock";
import { usePatient } from "./patient";
import { assessEvidence, loadEvidence } from "./store/assessment";
import { readingsBetween } from "./store/queries";
import { useQuery } from "./store/session";
import { withSyncMarks } from "./syncStatus";
import { isRatingShown } from "./therapy/phase";
import { addDays, dateOf, startOfDate, toInstant } from "./time/calendar";

function periodOf(date: string, zone: string) {
  return [startOfDate(date, zone), startOfDate(addDays(date, 1), zone) - 1] as const;
}

/** One day's meals and readings. Undefined while loading. */
export function useDiaryDay(date: string) {
  const { nowMs, zone } = useClock();
  const { testStart, reports } = usePatient();
  const loaded = useQuery(
    async (db) => {
      const period = periodOf(date, zone);
      const [evidence, readings] = await Promise.all([
        loadEvidence(db, ...period),
        readingsBetween(db, ...period).then((entries) => withSyncMarks(db, "reading", entries)),
      ]);
      const marked = await withSyncMarks(db, "meal", evidence.meals);
      return { date, evidence, readings, marks: new Map(marked.map(({ id, mark }) => [id, mark])) };
    },
    [date, zone],
  );

  return useMemo(() => {
    if (!loaded) return undefined;
    const { date, evidence, marks, readings } = loaded;
    const starts = [...testStart.earlier, testStart.date];
    const meals = assessEvidence(evidence, nowMs).map((meal) => ({
      ...meal,
      mark: marks.get(meal.id) ?? null,
      isBeforeTest: starts.every((start) => date < start),
      showsRating: isRatingShown({ date, eatenAt: meal.eatenAt }, starts, reports),
    }));
    return { date, meals, readings };
  }, [loaded, nowMs, testStart, reports]);
}

export type DiaryDay = NonNullable<ReturnType<typeof useDiaryDay>>;
export type DiaryMeal = DiaryDay["meals"][number];
export type DiaryReading = DiaryDay["readings"][number];

/** The day of the latest reading before `date`, for a day that has none. */
export function useLastDayWithReadings(date: string) {
  const { zone } = useClock();
  return useQuery(
    async (db) => {
      const last = await db.readings.lastBefore(toInstant(startOfDate(date, zone)));
      return last ? dateOf(Date.parse(last.data.takenAt), zone) : null;
    },
    [date, zone],
  );
}
