import type { HeadacheDay } from "./schema/headache";
import { migraineDaysBetween } from "./store/queries";
import { currentDb, useQuery } from "./store/session";
import { remove, save } from "./store/write";
import { withSyncMarks } from "./syncStatus";

/** Null if the day has no entry. */
export const useMigraineDay = (date: string) =>
  useQuery(
    async (db) => {
      const [entry] = await withSyncMarks(db, "migraineDay", await migraineDaysBetween(db, date, date));
      return entry ?? null;
    },
    [date],
  );

/** `opened` is the entry that the patient saw, if any. An attack that she has not seen stays. */
export const saveMigraineDay = ({ date, intensity, note }: HeadacheDay, opened?: HeadacheDay | null) =>
  save(currentDb(), "migraineDay", date, { date, intensity, note }, opened === null ? {} : opened);

export const deleteMigraineDay = (date: string) => remove(currentDb(), "migraineDay", date);
