import { readClock } from "./clock";
import type { ExampleKind } from "./schema/lesson";
import { loadEvidence } from "./store/assessment";
import { useQuery } from "./store/session";
import { assessEvidence } from "./therapy/assessDiary";
import { exampleMeals } from "./therapy/exampleMeals";
import { TEST_DAYS } from "./therapy/phase";
import { DAY_MS } from "./time/calendar";

/** The patient's own recent meals that show a lesson's point. Empty if there are none, undefined while loading. */
export const useExampleMeals = (kind: ExampleKind | undefined) =>
  useQuery(
    async (db) => {
      if (!kind) return [];
      const { nowMs } = readClock();
      return exampleMeals(kind, assessEvidence(await loadEvidence(db, nowMs - TEST_DAYS * DAY_MS, nowMs), nowMs));
    },
    [kind],
  );
