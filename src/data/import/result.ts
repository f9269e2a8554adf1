import type { OffScaleDays } from "../schema/diary";
import type { Unit } from "../schema/units";
import type { Sample } from "../schema/vocabulary";

export interface ReadOptions {
  /** The IANA zone of times that carry no offset. */
  zone: string;
  /** The answer to `askDateOrder`. What the file itself settles wins. */
  dateOrder?: "dmy" | "mdy";
  /** The answer to `askUnit`. What the file itself settles wins. */
  unit?: Unit;
}

export interface SkippedRow {
  /** Counted from 1 as an editor does, so a line break inside a quoted note counts. */
  line: number;
  reason: string;
}

export interface ReadFile {
  status: "read";
  layoutName: string;
  unit: Unit;
  dateOrder: "dmy" | "mdy" | "ymd";
  /** Some time had no offset, so another zone gives other instants. */
  usesZone: boolean;
  /** At least one; sorted by time, without duplicates, unrounded. */
  samples: Sample[];
  duplicates: number;
  skipped: SkippedRow[];
  /** Titles, headers, blank rows, events and unused scans. */
  otherRows: number;
  offScaleDays: OffScaleDays;
}

export type ReadResult =
  | ReadFile
  | { status: "askUnit"; message: string; exampleValues: string[] }
  | { status: "askDateOrder"; message: string; ranges: Record<"dmy" | "mdy", { from: string; to: string }> }
  | { status: "refused"; message: string };
