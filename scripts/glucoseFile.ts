// The half of the evaluate command that reads the glucose file.
import { openAsBlob, statSync } from "node:fs";
import { glucoseFileReader } from "../src/data/glucose/import/glucoseFile";
import { DELAY_USES, type ColumnQuestion, type Question } from "../src/data/glucose/import/result";
import { UNITS } from "../src/data/schema/units";
import { DATE_ORDERS } from "../src/data/tables/dates";

/** The answers to the questions that the app would ask. */
export const ANSWER_OPTIONS = {
  source: { type: "string" },
  "glucose-column": { type: "string" },
  "time-column": { type: "string" },
  unit: { type: "string" },
  "date-order": { type: "string" },
  clock: { type: "string" },
  delays: { type: "string" },
} as const;

export const ANSWER_USAGE = `[--source NAME] [--glucose-column N] [--time-column N[+N]]
         [--unit mgdl|mmol] [--date-order dmy|mdy|ymd] [--clock local|utc] [--delays add|ignore]`;

type Answers = Partial<Record<keyof typeof ANSWER_OPTIONS, string>>;

export function oneOf<T extends string>(option: string, value: string | undefined, choices: readonly T[]) {
  const choice = choices.find((choice) => choice === value);
  if (value !== undefined && !choice) throw new Error(`${option} is ${choices.join(" or ")}, not "${value}".`);
  return choice;
}

export function columnsIn(option: string, value: string | undefined, pattern: RegExp) {
  if (value !== undefined && !pattern.test(value))
    throw new Error(`${option} is a column's number, counted from 1, not "${value}".`);
  return value?.split("+").map((number) => Number(number) - 1);
}

export const listed = (option: string, { choices }: Pick<ColumnQuestion, "choices">) =>
  choices.map(
    ({ columns, name, examples }) =>
      `\n  ${option} ${columns.map((column) => column + 1).join("+")}  for ${name}: ${examples.join(" | ")}`,
  );

function howToAnswer(question: Question) {
  switch (question.status) {
    case "askSource":
      return `Add one of:${question.sources.map(({ name }) => `\n  --source ${JSON.stringify(name)}`).join("")}`;
    case "askGlucoseColumn":
      return `Add one of:${listed("--glucose-column", question).join("")}`;
    case "askTimeColumn":
      return `Add one of:${listed("--time-column", question).join("")}`;
    case "askDelays":
      return "Add --delays add or ignore.";
    case "askUnit":
      return "Add --unit mgdl or mmol.";
    case "askDateOrder":
      return `Add --date-order ${question.ranges.map(({ order }) => order).join(" or ")}.`;
    case "askClock":
      return "Add --clock local or utc.";
  }
}

export function existingFile(path: string) {
  const file = statSync(path, { throwIfNoEntry: false });
  if (!file || file.isDirectory()) throw new Error(`There is no file at ${path}.`);
  return path;
}

/** Resolves to a file with at least one reading. Throws what the app would say or ask instead. */
export async function readGlucoseFile(path: string, zone: string, answers: Answers) {
  const options = {
    zone,
    source: answers.source,
    glucoseColumn: columnsIn("--glucose-column", answers["glucose-column"], /^[1-9]\d*$/)?.[0],
    timeColumns: columnsIn("--time-column", answers["time-column"], /^[1-9]\d*(\+[1-9]\d*)?$/),
    unit: oneOf("--unit", answers.unit, UNITS),
    dateOrder: oneOf("--date-order", answers["date-order"], DATE_ORDERS),
    clock: oneOf("--clock", answers.clock, ["local", "utc"]),
    delays: oneOf("--delays", answers.delays, DELAY_USES),
  };
  const file = await glucoseFileReader(await openAsBlob(existingFile(path)))(options);
  if (file.status === "failed") throw new Error(file.message);
  if (file.status !== "read") throw new Error(`${file.message} ${howToAnswer(file)}`);
  if (file.samples.length === 0) throw new Error("This file has no usable glucose readings, only Low or High.");
  return file;
}
