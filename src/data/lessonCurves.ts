import { readClock } from "./clock";
import { usePatient } from "./patient";
import type { ExampleKind } from "./schema/lesson";
import { loadEvidenceOfDates } from "./store/assessment";
import { useQuery } from "./store/session";
import { exampleMeals } from "./therapy/exampleMeals";
import { TEST_DAYS } from "./therapy/phase";
import { assessEvidence } from "./therapy/results/assessDiary";
import { addDays } from "./time/calendar";

/** The meals of the patient's test that show a lesson's point. Empty if there are none, undefined while loading. */
export function useExampleMeals(kind: ExampleKind | undefined) {
  const start = usePatient().testStart.date;
  return useQuery(
    async (db) => {
      if (!kind) return [];
      const { nowMs, zone } = readClock();
      const evidence = await loadEvidenceOfDates(db, zone, start, addDays(start, TEST_DAYS - 1));
      return exampleMeals(kind, assessEvidence(evidence, nowMs));
    },
    [kind, start],
  );
}
