import type { Unit } from "../../schema/units";
import type { OffScaleMark, Sample } from "../../schema/vocabulary";
import type { DateOrder } from "../../tables/dates";
import type { ColumnChoice, DateOrderQuestion, Failure, SkippedRow, TableStart } from "../../tables/result";

/** The patient's answers to the questions of a `ReadResult`. Columns are counted from 0. */
export interface Answers {
  source?: string;
  glucoseColumn?: number;
  /** One column, or a date's and a time of day's. */
  timeColumns?: number[];
  /** What the file itself settles wins over the unit, the date order and the clock. */
  unit?: Unit;
  dateOrder?: DateOrder;
  clock?: Clock;
  delays?: DelayUse;
}

/** Whether the minutes or hours in a log are to be added to the time in their row. */
export const DELAY_USES = ["add", "ignore"] as const;
type DelayUse = (typeof DELAY_USES)[number];

export interface ReadOptions extends Answers {
  /** The IANA zone of times for which the file gives none. */
  zone: string;
}

/** What times without an offset are in: the time of the place where they were taken, or UTC. */
export type Clock = "local" | "utc";

export interface ReadFile {
  status: "read";
  layoutName: string;
  unit: Unit;
  /** The file gives no zone for some time, so another zone gives other instants. */
  usesZone: boolean;
  /** Sorted by time, without duplicates, unrounded. Empty only if the file has nothing but Low and High. */
  samples: Sample[];
  duplicates: number;
  skipped: SkippedRow[];
  /** Titles, headers, blank rows, events and unused scans. */
  otherRows: number;
  /** Sorted by time. */
  offScale: OffScaleMark[];
}

export interface ColumnQuestion {
  status: "askGlucoseColumn" | "askTimeColumn";
  message: string;
  /** Whether the file marks any column as glucose. If not, it may be about something else altogether. */
  isHeadedAsGlucose: boolean;
  firstRows: TableStart;
  choices: ColumnChoice[];
}

export interface DelayQuestion {
  status: "askDelays";
  message: string;
  /** Each in quotation marks. */
  columnNames: string;
  firstRows: TableStart;
  /** The first readings, as each answer would give them. */
  examples: Record<DelayUse, { clockMs: number; value: string }[]>;
}

interface SourceQuestion {
  status: "askSource";
  message: string;
  /** `readings` is missing where a source has a question of its own, or nothing but Low and High. */
  sources: { name: string; readings?: { count: number; firstMs: number; lastMs: number } }[];
}

export type Question =
  | SourceQuestion
  | ColumnQuestion
  | DelayQuestion
  | { status: "askUnit"; message: string; columnName: string; exampleValues: string[] }
  | DateOrderQuestion
  | { status: "askClock"; message: string; firstMs: Record<Clock, number> };

export type ReadResult = ReadFile | Question | Failure;

/** One of the series in a file: a sheet, a section, a file in an archive, or what one app wrote to a health store. */
export interface Source {
  /** Empty if there can be only one. */
  name: string;
  result: ReadResult;
  /** Set for a whole table with a header. Those with the same columns may be parts of one series. */
  columnNames?: string;
  /** Offered even if no column is headed as glucose, and another source has one. */
  mayBeGlucose?: boolean;
}
