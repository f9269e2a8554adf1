import { readClock } from "../clock";
import type { Answers, HistoryDraft } from "../schema/history";
import { currentDb, useQuery } from "../store/session";
import { remove, saveSingle } from "../store/write";
import { toInstant } from "../time/calendar";
import { exclusionsOf } from "./rules/suitability";

/** Where the history form begins: a saved draft, else the submitted answers, else nothing. */
export const useHistoryDraft = () =>
  useQuery(async (db): Promise<HistoryDraft> => {
    return (await db.single("historyDraft")) ?? { step: 0, answers: (await db.single("history")) ?? {} };
  }, []);

export const saveHistoryDraft = (draft: HistoryDraft) => saveSingle(currentDb(), "historyDraft", draft);

/** `opened` holds the submitted answers that the form began with. */
export function submitHistory(answers: Answers, opened?: Partial<Answers>) {
  const db = currentDb();
  const { nowMs, today } = readClock();
  return db.atomically(async () => {
    const before = await db.single("history");
    const isSameBaseline = before && (opened ?? before).migraineDaysPerMonth === answers.migraineDaysPerMonth;
    const completedAt = isSameBaseline ? before.completedAt : toInstant(nowMs);
    await saveSingle(db, "history", { ...answers, completedAt }, opened);
    if (await db.single("historyDraft")) await remove(db, "historyDraft", "historyDraft");
    if (exclusionsOf(answers).length === 0 && !(await db.single("testStart"))) {
      await saveSingle(db, "testStart", { date: today, earlier: [] });
    }
  });
}
