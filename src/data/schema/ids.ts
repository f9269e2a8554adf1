import { rulesOf } from "./kinds";
import type { Kind } from "./records";
import { toTenthsMgdl } from "./units";

/** A reading's id begins with the instant that it was first given. */
export const readingId = (takenAt: string, suffix: string | number) => `${takenAt}_${suffix}`;

/** The same on every phone, so that a file imported twice is stored once. */
export const importedReadingId = (takenAt: string, valueMgdl: number) => readingId(takenAt, toTenthsMgdl(valueMgdl));

/** Such a reading never changes, so its id alone tells the phone which day holds it. A typed one can be moved. */
export const isImportedReadingId = (id: string) => /Z_\d+$/.test(id);

/** Also the id of the patient's choice for that place. */
export const placeId = ({ date, place }: { date: string; place: number }) => `${date}_${place}`;

export function isValidId(kind: Kind, id: string, data: object) {
  if (kind === "reading" && "takenAt" in data) {
    return !isImportedReadingId(id) || id.startsWith(readingId(String(data.takenAt), ""));
  }
  if (kind === "migraineDay") return "date" in data && id === data.date;
  if (kind === "plan") return "from" in data && id === data.from;
  if (kind === "week") return "number" in data && id === String(data.number);
  return id === kind || !rulesOf(kind).isSingle;
}
