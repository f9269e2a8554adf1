import { usePatient } from "./patient";
import type { Tip } from "./schema/report";
import { toEntries } from "./store/database";
import { entryById } from "./store/queries";
import { currentDb, useQuery } from "./store/session";
import { save } from "./store/write";
import { restrictTips } from "./therapy/tips";

export type Recommendation = Tip & { reportId: string; tried: boolean; dismissed: boolean };

/** A report's tips under today's allergies and diet, with the patient's marks. Null if there is no such report. */
export function useRecommendations(reportId: string) {
  const { history } = usePatient();
  return useQuery(
    async (db) => {
      const [report, records] = await Promise.all([
        entryById(db, "report", reportId),
        db.records("recommendation").where("data.reportId").equals(reportId).toArray(),
      ]);
      if (!report) return null;
      const marks = new Map(toEntries<"recommendation">(records).map((mark) => [mark.tipId, mark]));
      const tips = restrictTips(report.tips, history).map((tip): Recommendation => {
        const { tried = false, dismissed = false } = marks.get(tip.id) ?? {};
        return { ...tip, reportId, tried, dismissed };
      });
      return { report, tips };
    },
    [reportId, history],
  );
}

export const saveMarks = ({ reportId, id: tipId, tried, dismissed }: Recommendation) =>
  save(currentDb(), "recommendation", `${reportId}.${tipId}`, { reportId, tipId, tried, dismissed });
