import * as m from "#messages";
import { readClock } from "../clock";
import { formatTime, weekdayAndDate } from "../format/dates";
import { rulesOf } from "../schema/kinds";
import type { Kind } from "../schema/records";
import type { Database, OutboxEntry } from "../store/database";
import { entryById } from "../store/queries";
import { useQuery } from "../store/session";
import { refusalReason } from "../sync/refusalReason";
import { dateOf } from "../time/calendar";
import { ENTRY_NAMES } from "./text/entryNames";

/** Null for a deleted entry, and for what the Diary does not show. */
async function nameInDiary(db: Database, kind: Kind, id: string) {
  const stored = await entryById(db, kind, id);
  if (!stored || rulesOf(kind).isSingle) return null;
  const fields = stored as Partial<Record<"eatenAt" | "takenAt" | "date" | "zone", string>>;
  const { eatenAt, takenAt = eatenAt, date, zone = readClock().zone } = fields;
  const entry = ENTRY_NAMES[kind]();
  if (!takenAt) return date ? m.entry_name_with_date({ entry, date: weekdayAndDate(date) }) : null;
  const day = dateOf(Date.parse(takenAt), zone);
  return m.entry_name_with_time({ entry, date: weekdayAndDate(day), time: formatTime(takenAt, zone) });
}

/** A record as the patient knows it, such as "A meal of Mon 1 Mar at 07:00". */
export const useEntryName = ({ kind, id }: { kind: Kind; id: string }) =>
  useQuery(
    async (db) => {
      const name = await nameInDiary(db, kind, id);
      return { name: name ?? ENTRY_NAMES[kind](), isInDiary: name !== null };
    },
    [kind, id],
  );

export const useRefusalReason = (mark: OutboxEntry) =>
  useQuery((db) => refusalReason(db, mark), [mark.key, mark.refusal]);
