import { usePatient } from "../account/patient";
import { withSyncMarks } from "../account/syncStatus";
import { readClock, useClock } from "../clock";
import type { HeadacheDay } from "../schema/headache";
import { acknowledge, acknowledgedFacts } from "../store/acknowledgements";
import type { Database } from "../store/database";
import { entryById } from "../store/queries";
import { currentDb, useQuery } from "../store/session";
import { sharedQuery } from "../store/sharedQuery";
import { remove, save } from "../store/write";
import { addDays, wallClock } from "../time/calendar";
import type { Span } from "../time/spans";
import { lastDays } from "../time/spans";
import { timelineOf } from "./progress";
import { loadHeadacheDiary, migraineDaysBetween } from "./queries";
import { currentAttack } from "./rules/attack";
import { calendarDays, countDays, kindOf, openWeek } from "./rules/days";

/** Null if the day has no entry. */
export const useHeadacheDay = sharedQuery(async (db, date: string) => {
  const [entry] = await withSyncMarks(db, "migraineDay", await migraineDaysBetween(db, date, date));
  return entry ?? null;
});

export const useCalendar = ({ from, to }: Span, today: string) =>
  useQuery(
    async (db) => {
      const diary = await loadHeadacheDiary(db, { from, to });
      return {
        days: calendarDays(diary, { from, to }),
        counts: countDays(diary, { from, to: to < today ? to : today }),
      };
    },
    [from, to, today],
  );

/** A number is a migraine of that intensity. */
export type DayAnswer = number | "otherHeadache" | "free";

export const fieldsOf = (answer: DayAnswer): Partial<HeadacheDay> => ({
  intensity: typeof answer === "number" ? answer : null,
  ...(answer === 0 && { isUnrated: null }),
  otherHeadache: answer === "otherHeadache" || null,
  headacheFree: answer === "free" || null,
});

function change(db: Database, date: string, seen: HeadacheDay | null, changes: Partial<HeadacheDay>) {
  const { intensity = null, note = null, otherHeadache = null, headacheFree = null } = seen ?? {};
  const day = { date, intensity, note, otherHeadache, headacheFree, ...changes };
  return save(db, "migraineDay", date, day, seen ?? {});
}

/** `seen` is the entry that was on the screen, if any. An attack or a note that was not stays. */
export const changeDay = (date: string, seen: HeadacheDay | null, changes: Partial<HeadacheDay>) =>
  change(currentDb(), date, seen, changes);

/** A migraine that is first logged on its own day is taken to be going on, until the patient says otherwise. */
export function answerDay(date: string, seen: HeadacheDay | null, answer: DayAnswer) {
  const db = currentDb();
  const { nowMs, zone, today } = readClock();
  const begins = typeof answer === "number" && kindOf(seen) !== "migraine" && date === today;
  return db.atomically(async () => {
    const days = begins ? await migraineDaysBetween(db, addDays(today, -1), today) : [];
    const isContinued = currentAttack(days, wallClock(nowMs, zone))?.isOvernight && ({ isContinued: true } as const);
    await change(db, date, seen, { ...fieldsOf(answer), ...(begins && { isOngoing: true }), ...isContinued });
  });
}

export const deleteDay = (date: string) => remove(currentDb(), "migraineDay", date);

const WEEK_TOPIC = "weeklyQuestion";

/** Last week's unknown days, until the patient has answered for them. */
export function useOpenWeek() {
  const { start, today } = timelineOf(usePatient(), useClock());
  return useQuery(
    async (db) => {
      const week = openWeek(await loadHeadacheDiary(db, lastDays(14, today)), start, today);
      return week && !(await acknowledgedFacts(db, WEEK_TOPIC)).includes(week.from) ? week : null;
    },
    [start, today],
  );
}

export const leaveWeekOpen = ({ from }: Span) => acknowledge(currentDb(), [{ topic: WEEK_TOPIC, facts: [from] }]);

/** Marks those of the dates that are still unknown. Resolves to an undo, which spares what was entered since. */
export function markFree(dates: string[]) {
  const db = currentDb();
  const entryOf = (date: string) => entryById(db, "migraineDay", date);

  async function unmark({ date, hadEntry }: { date: string; hadEntry: boolean }) {
    const entry = await entryOf(date);
    if (kindOf(entry) !== "free") return;
    if (hadEntry) await change(db, date, entry, { headacheFree: null });
    else if (!entry!.note) await remove(db, "migraineDay", date);
  }

  return db.atomically(async () => {
    const marked: Parameters<typeof unmark>[0][] = [];
    for (const date of dates) {
      const entry = await entryOf(date);
      if (kindOf(entry) !== "unknown") continue;
      await change(db, date, entry, { headacheFree: true });
      marked.push({ date, hadEntry: entry !== null });
    }
    return () => db.atomically(() => Promise.all(marked.map(unmark)));
  });
}
