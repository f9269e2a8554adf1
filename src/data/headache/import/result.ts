import type { HeadacheDay, Intake } from "../../schema/headache";
import type { DateOrder } from "../../tables/dates";
import type { ColumnChoice, DateOrderQuestion, Failure, SkippedRow, TableStart } from "../../tables/result";

export const MEANINGS = ["migraine", "otherHeadache", "free", "nothing"] as const;
export type Meaning = (typeof MEANINGS)[number];

export const LENGTH_UNITS = ["minutes", "hours", "days"] as const;
export type LengthUnit = (typeof LENGTH_UNITS)[number];

/** The patient's answers to the questions of a `DiaryResult`. Columns are counted from 0. */
export interface DiaryAnswers {
  source?: string;
  dateColumn?: number;
  /** Null says that every row is an attack. */
  headacheColumn?: number | null;
  dateOrder?: DateOrder;
  lengthUnit?: LengthUnit;
  /** By a cell's text in lower case. The empty text stands for a row with nothing but a date. */
  meanings?: Record<string, Meaning>;
}

export interface DiaryOptions extends DiaryAnswers {
  /** The IANA zone whose clock changes an attack's length runs across. */
  zone: string;
}

export type DiaryQuestion =
  | DateOrderQuestion
  | ({ message: string } & (
      | { status: "askSheet"; sheets: { name: string; rowCount: number }[] }
      | { status: "askDateColumn" | "askHeadacheColumn"; firstRows: TableStart; choices: ColumnChoice[] }
      | { status: "askLengthUnit"; column: ColumnChoice }
      | { status: "askMeaning"; text: string; firstRows: TableStart; earlier: DiaryAnswers["meanings"] }
    ));

export interface ReadDiary {
  status: "read";
  isMigraineBuddy: boolean;
  /** Sorted by date, like the intakes. */
  days: HeadacheDay[];
  intakes: Intake[];
  /** The rows that count as a migraine because they do not say otherwise. */
  assumedCount: number;
  /** Rows that were left out, or read only in part. */
  remarks: SkippedRow[];
}

export type DiaryResult = ReadDiary | DiaryQuestion | Failure;

/** Ends the reading at whatever depth the file leaves something open. It begins again with the answer. */
export class Unanswered extends Error {
  readonly question: DiaryQuestion;

  constructor(question: DiaryQuestion) {
    super(question.message);
    this.question = question;
  }
}
