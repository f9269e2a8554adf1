import type { Kind } from "./protocol";
import { toTenthsMgdl } from "./units";

/** A user has one record of each of these kinds. Its id is the kind's name. */
const SINGLE_KINDS = ["consent", "testStart", "unit", "history", "historyDraft"] as const;
export type SingleKind = (typeof SINGLE_KINDS)[number];

/** A reading's id begins with its instant, so the id alone tells the phone which day holds the reading. */
export const readingId = (takenAt: string, suffix: string | number) => `${takenAt}_${suffix}`;

/** The same on every phone, so that a file imported twice is stored once. */
export const importedReadingId = (takenAt: string, valueMgdl: number) => readingId(takenAt, toTenthsMgdl(valueMgdl));

export function isValidId(kind: Kind, id: string, data: object) {
  if ("takenAt" in data) return id.startsWith(readingId(String(data.takenAt), ""));
  if (kind === "migraineDay") return "date" in data && id === data.date;
  return id === kind || !SINGLE_KINDS.some((single) => single === kind);
}
