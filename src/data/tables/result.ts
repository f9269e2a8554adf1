import type { DateOrder } from "./dates";

export type OnProgress = (fraction: number) => void;

export interface SkippedRow {
  /** Counted from 1 as an editor does, so a line break inside a quoted note counts. */
  line: number;
  reason: string;
}

export interface Failure {
  status: "failed";
  /** For a cause that the reading of other parts of the file depends on. */
  code?: "noReadings";
  message: string;
}

/** The answer that takes a file's parts as one series. It is the same in every language. */
export const ALL_PARTS = "All of them" as const;

/** The start of a table, without its empty columns. */
export interface TableStart {
  names: string[];
  rows: string[][];
}

export interface ColumnChoice {
  columns: number[];
  name: string;
  examples: string[];
}

export interface DateOrderQuestion {
  status: "askDateOrder";
  message: string;
  ranges: { order: DateOrder; from: string; to: string }[];
}
