import { usePatient, type Patient } from "../account/patient";
import { useClock } from "../clock";
import { medicinesTaken, medicineUse } from "../medicine/rules/medicineDays";
import { useQuery } from "../store/session";
import { addDays } from "../time/calendar";
import { loadHeadacheDiary, loadMeasuredBaseline } from "./queries";
import { baselineOf, PERIOD_DAYS, periodsOf } from "./rules/progress";

/** Counting begins with the first test and the first report, whatever tests follow. */
export const timelineOf = ({ testStart, programme }: Patient, { today }: { today: string }) => ({
  start: testStart.earlier[0] ?? testStart.date,
  adviceFrom: programme.start,
  today,
});

/** At least the latest `periodCount` periods, oldest first. */
export function useProgress(periodCount: number) {
  const patient = usePatient();
  const { start, adviceFrom, today } = timelineOf(patient, useClock());
  return useQuery(
    async (db) => {
      const from = addDays(today, -periodCount * PERIOD_DAYS);
      const diary = await loadHeadacheDiary(db, { from, to: today });
      const baseline = baselineOf(patient.history, await loadMeasuredBaseline(db));
      const periods = periodsOf(diary, { start, adviceFrom, today }, baseline, from);
      const medicines = medicinesTaken(diary.intakes.filter(({ date }) => date >= (periods[0]?.from ?? from)));
      return { baseline, periods, hasEarlier: start < from, uses: medicineUse(diary.intakes, today), medicines };
    },
    [start, adviceFrom, today, periodCount, patient.history],
  );
}
