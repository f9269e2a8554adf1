import { useMemo } from "react";
import { useFoodContext } from "./foods";
import { usePatient } from "./patient";
import { myDiet, type DietItem } from "./report/myDiet";
import { useReport } from "./reports";
import { allEntries } from "./store/queries";
import { currentDb } from "./store/session";
import { sharedQuery } from "./store/sharedQuery";
import { save } from "./store/write";
import type { Marks } from "./therapy/diet/marks";

const useMarks = sharedQuery((db) => allEntries(db, "recommendation"));

export const useDietSources = () => ({
  report: useReport(usePatient().reports[0]?.id ?? null),
  foods: useFoodContext(),
  marks: useMarks(),
});

/** The latest report's advice as it may be given today, with the patient's marks. Null while there is no report. */
export function useDiet() {
  const { report, foods, marks } = useDietSources();
  return useMemo(() => report && foods && marks && myDiet(report, foods, marks), [report, foods, marks]);
}

export function saveMarks(item: DietItem, changed: Partial<Marks>) {
  const { markIds, tried, dismissed } = { ...item, ...changed };
  const db = currentDb();
  return db.atomically(async () => {
    for (const id of markIds) await save(db, "recommendation", id, { tried, dismissed });
  });
}
