import type { Restrictions } from "./food/foodFilter";
import { usePatient } from "./patient";
import type { Report, Tip } from "./schema/report";
import { allEntries, entryById } from "./store/queries";
import { currentDb, useQuery } from "./store/session";
import { save } from "./store/write";
import { markIdsOf, withMarks } from "./therapy/tipMarks";

export type Recommendation = Tip & { tried: boolean; dismissed: boolean };

/** The word lists are slow to load, and have already been applied with the report's own answers. */
async function tipsUnder(now: Restrictions, { history: then, tips }: Report) {
  if (now.dietType === then.dietType && now.allergies.every((allergy) => then.allergies.includes(allergy))) return tips;
  return (await import("./therapy/tips")).restrictTips(tips, now);
}

/** A report's tips under today's allergies and diet, with the patient's marks. Null if there is no such report. */
export function useRecommendations(reportId: string) {
  const { history } = usePatient();
  return useQuery(
    async (db) => {
      const [report, marks] = await Promise.all([entryById(db, "report", reportId), allEntries(db, "recommendation")]);
      return report && { report, tips: (await tipsUnder(history, report)).map((tip) => withMarks(tip, marks)) };
    },
    [reportId, history],
  );
}

export function saveMarks(tip: Recommendation) {
  const db = currentDb();
  return db.atomically(async () => {
    for (const id of markIdsOf(tip))
      await save(db, "recommendation", id, { tried: tip.tried, dismissed: tip.dismissed });
  });
}
