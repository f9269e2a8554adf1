import { readClock } from "../clock";
import { formatTime, weekdayAndDate } from "../format/dates";
import { rulesOf } from "../schema/kinds";
import type { Kind } from "../schema/records";
import type { Database } from "../store/database";
import { entryById } from "../store/queries";
import { useQuery } from "../store/session";
import { dateOf } from "../time/calendar";

const moment = (instant: string, zone = readClock().zone) =>
  `${weekdayAndDate(dateOf(Date.parse(instant), zone))} at ${formatTime(instant, zone)}`;

/** Where the Diary shows an entry. Null for a deleted one, and for what it does not show. */
async function placeInDiary(db: Database, kind: Kind, id: string) {
  const entry = await entryById(db, kind, id);
  if (!entry) return null;
  const { eatenAt, takenAt, date, zone } = entry as Partial<Record<"eatenAt" | "takenAt" | "date" | "zone", string>>;
  const instant = eatenAt ?? takenAt;
  if (instant) return moment(instant, zone);
  return date && !rulesOf(kind).isSingle ? weekdayAndDate(date) : null;
}

/** A record as the patient knows it, such as "A meal of Mon 1 Mar at 07:00". */
export const useEntryName = ({ kind, id }: { kind: Kind; id: string }) =>
  useQuery(
    async (db) => {
      const place = await placeInDiary(db, kind, id);
      return { name: rulesOf(kind).name + (place ? ` of ${place}` : ""), isInDiary: place !== null };
    },
    [kind, id],
  );
