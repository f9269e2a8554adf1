import type { MigraineDay } from "./schema/diary";
import { entryById } from "./store/queries";
import { currentDb, useQuery } from "./store/session";
import { remove, save } from "./store/write";

export const useMigraineDay = (date: string) => useQuery((db) => entryById(db, "migraineDay", date), [date]);

export const saveMigraineDay = ({ date, intensity, note }: MigraineDay) =>
  save(currentDb(), "migraineDay", date, { date, intensity, note });

export const deleteMigraineDay = (date: string) => remove(currentDb(), "migraineDay", date);
