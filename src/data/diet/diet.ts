import { usePatient, useReport } from "../account/patient";
import { useFoodContext } from "../food/foods";
import { currentDb } from "../store/session";
import { save } from "../store/write";
import { useMarks } from "./marks";
import { adviceOutline, type MarkedItem } from "./outline/advice";
import { markIdsOf, type Marks } from "./rules/marks";

export const useDietSources = () => ({
  report: useReport(usePatient().reports[0]?.id ?? null),
  foods: useFoodContext(),
  marks: useMarks(),
});

/** The latest report's advice as it may be given today, with the patient's marks. Null while there is no report. */
export function useDiet() {
  const { report, foods, marks } = useDietSources();
  return report && foods && marks && adviceOutline(report, foods, marks);
}

/** Leaves "tried" as it is. */
export const saveDismissed = (markId: string, dismissed: boolean) =>
  save(currentDb(), "recommendation", markId, { tried: false, dismissed }, { tried: false, dismissed: !dismissed });

export function saveMarks(item: MarkedItem, changed: Partial<Marks>) {
  const { change, tried, dismissed } = { ...item, ...changed };
  const db = currentDb();
  return db.atomically(async () => {
    for (const id of markIdsOf(change)) await save(db, "recommendation", id, { tried, dismissed });
  });
}
