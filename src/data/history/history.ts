import { readClock } from "../clock";
import type { Answers, History, HistoryDraft } from "../schema/history";
import { currentDb, useQuery } from "../store/session";
import { remove, saveSingle } from "../store/write";
import { toInstant } from "../time/calendar";
import { coursesOf, toPreventives, type Course } from "./rules/preventives";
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
    // Only the first form asks about preventives. Read back from its text field, a name with a comma would become two.
    const preventiveMeds = opened?.preventiveMeds ?? answers.preventiveMeds;
    const preventiveCourses = preventiveMeds.map((name) => ({ name, startedBy: today }));
    const dates = !before && preventiveCourses.length > 0 && { preventiveCourses };
    await saveSingle(db, "history", { ...answers, preventiveMeds, ...dates, completedAt }, opened);
    if (await db.single("historyDraft")) await remove(db, "historyDraft", "historyDraft");
    if (exclusionsOf(answers).length === 0 && !(await db.single("testStart"))) {
      await saveSingle(db, "testStart", { date: today, earlier: [] });
    }
  });
}

/** `opened` is the history that the courses were read from. Resolves to an undo. */
export async function saveCourses(opened: History, courses: Course[]) {
  const db = currentDb();
  const saved = { ...opened, ...toPreventives(courses) };
  await saveSingle(db, "history", saved, opened);
  return () => saveSingle(db, "history", { ...opened, ...toPreventives(coursesOf(opened)) }, saved);
}
