import { usePatient } from "../account/patient";
import { readClock } from "../clock";
import { TEST_DAYS } from "../glucose/rules/phase";
import { loadEvidenceOfDates } from "../meals/evidence";
import { assessEvidence } from "../meals/rules/assessDiary";
import type { ExampleKind } from "../schema/lesson";
import { useQuery } from "../store/session";
import { addDays } from "../time/calendar";
import { exampleMeals } from "./rules/exampleMeals";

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
