import { useMemo } from "react";
import { usePatient, useReport } from "../account/patient";
import { withSyncMarks } from "../account/syncStatus";
import { useClock } from "../clock";
import { readingsOfDate } from "../glucose/dayReadings";
import { isRatingShown, testOf, testsOf } from "../glucose/rules/testMeals";
import { loadEvidenceOfDates } from "../meals/evidence";
import { assessEvidence, formDiary } from "../meals/rules/assessDiary";
import { highStartAmong } from "../meals/rules/highStarts";
import { allEntries } from "../store/queries";
import { useQuery } from "../store/session";
import { dateOf, startOfDate } from "../time/calendar";

/** What a form needs to know of the day on whose page it was opened. */
export interface DayInView {
  date: string;
  /** Where the day began. */
  zone: string;
  mealTimesMs: number[];
}

/** One day's entries, their meals and its readings, each with the zone of its times. Undefined while loading. */
export function useDiaryDay(date: string) {
  const { nowMs, zone } = useClock();
  const { testStart, reports } = usePatient();
  const report = useReport((reports.find((one) => one.testStart <= date) ?? reports.at(-1))?.id ?? null);
  const loaded = useQuery(
    async (db) => {
      const [evidence, readings, offScale] = await Promise.all([
        loadEvidenceOfDates(db, zone, date, date),
        readingsOfDate(db, date, zone).then((entries) => withSyncMarks(db, "reading", entries)),
        allEntries(db, "offScale")
          .then((all) => all.filter((one) => dateOf(Date.parse(one.takenAt), one.zone) === date))
          .then((entries) => withSyncMarks(db, "offScale", entries)),
      ]);
      const marked = await withSyncMarks(db, "meal", evidence.meals);
      return { date, evidence, readings, offScale, marks: new Map(marked.map(({ id, mark }) => [id, mark])) };
    },
    [date, zone],
  );

  return useMemo(() => {
    if (!loaded || report === undefined) return undefined;
    const { date, evidence, marks, readings, offScale } = loaded;
    const tests = testsOf({ testStart, reports }, zone);
    const startedHigh = highStartAmong(report?.meals ?? []);
    const meals = assessEvidence(evidence, nowMs).map((meal) => ({
      ...meal,
      zone: meal.zone ?? zone,
      isBeforeTest: testOf(meal, tests) === undefined,
      /** Null while the meal has no rating, or that is hidden. */
      result:
        meal.assessment.evaluable && isRatingShown(meal, tests)
          ? { ...meal.assessment, startedHigh: startedHigh(meal.assessment) }
          : null,
    }));
    const { roles } = formDiary(evidence.meals, evidence.foods);
    const entries = evidence.meals
      .filter(({ id }) => evidence.wantedIds.has(id))
      .map((entry) => ({
        entry,
        zone: entry.zone ?? zone,
        mark: marks.get(entry.id) ?? null,
        role: roles.get(entry.id)!,
        // Once its test is over, a day without readings is a plain food diary, and nothing is missing from it.
        isMeasured: readings.length > 0 || !isRatingShown(entry, tests),
        begins: meals.find(({ id }) => id === entry.id),
      }));
    const dayZone = (entries[0] ?? readings[0])?.zone ?? zone;
    const place: DayInView = { date, zone: dayZone, mealTimesMs: meals.map(({ eatenAt }) => Date.parse(eatenAt)) };
    return { date, place, entries, meals, readings, offScale };
  }, [loaded, nowMs, zone, testStart, reports, report]);
}

export type DiaryDay = NonNullable<ReturnType<typeof useDiaryDay>>;
export type DiaryMeal = DiaryDay["meals"][number];
export type DiaryRow = DiaryDay["entries"][number];
export type DiaryReading = DiaryDay["readings" | "offScale"][number];

/** The day of the latest reading before `date`, for a day that has none. */
export function useLastDayWithReadings(date: string) {
  const { zone } = useClock();
  return useQuery(
    async (db) => {
      const last = await db.readings.lastSampleBefore(startOfDate(date, zone));
      return last ? dateOf(last.atMs, last.zone ?? zone) : null;
    },
    [date, zone],
  );
}
