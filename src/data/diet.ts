import { usePatient } from "./patient";
import { myDiet, type DietItem } from "./report/myDiet";
import type { Database } from "./store/database";
import { loadFoodContext } from "./store/foodContext";
import { allEntries, entryById } from "./store/queries";
import { currentDb, useQuery } from "./store/session";
import { save } from "./store/write";
import type { Marks } from "./therapy/diet/marks";

export async function loadDietSources(db: Database, reportId: string) {
  const [report, foods, marks] = await Promise.all([
    entryById(db, "report", reportId),
    loadFoodContext(db),
    allEntries(db, "recommendation"),
  ]);
  return { report, foods, marks };
}

/** The latest report's advice as it may be given today, with the patient's marks. Null while there is no report. */
export function useDiet() {
  const reportId = usePatient().reports[0]?.id;
  return useQuery(
    async (db) => {
      if (reportId === undefined) return null;
      const { report, foods, marks } = await loadDietSources(db, reportId);
      return report && myDiet(report, foods, marks);
    },
    [reportId],
  );
}

export function saveMarks(item: DietItem, changed: Partial<Marks>) {
  const { markIds, tried, dismissed } = { ...item, ...changed };
  const db = currentDb();
  return db.atomically(async () => {
    for (const id of markIds) await save(db, "recommendation", id, { tried, dismissed });
  });
}
