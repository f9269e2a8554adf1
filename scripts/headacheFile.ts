// The evaluate command for a headache diary from elsewhere.
import { group } from "d3-array";
import { openAsBlob } from "node:fs";
import { diaryFileReader } from "../src/data/headache/import/diaryFile";
import { LENGTH_UNITS, MEANINGS, type DiaryQuestion } from "../src/data/headache/import/result";
import { kindOf } from "../src/data/headache/rules/days";
import { DATE_ORDERS } from "../src/data/tables/dates";
import { ALL_PARTS } from "../src/data/tables/result";
import { datesOf } from "../src/data/time/spans";
import { columnsIn, existingFile, listed, oneOf } from "./glucoseFile";

export const HEADACHE_OPTIONS = {
  headaches: { type: "boolean" },
  "date-column": { type: "string" },
  "headache-column": { type: "string" },
  "length-unit": { type: "string" },
  meaning: { type: "string", multiple: true },
} as const;

export const HEADACHE_USAGE = `npm run -s evaluate -- DIARY_FILE --headaches [--zone IANA_ZONE] [--source NAME] [--date-order dmy|mdy|ymd]
         [--date-column N] [--headache-column N|all] [--length-unit ${LENGTH_UNITS.join("|")}] [--meaning TEXT=KIND]...`;

type Answers = Partial<Record<"source" | "date-order" | "date-column" | "headache-column" | "length-unit", string>> & {
  meaning?: string[];
};

function howToAnswer(question: DiaryQuestion) {
  switch (question.status) {
    case "askSheet": {
      const names = [ALL_PARTS, ...question.sheets.map(({ name }) => name)];
      return `Add one of:${names.map((name) => `\n  --source ${JSON.stringify(name)}`).join("")}`;
    }
    case "askDateColumn":
      return `Add one of:${listed("--date-column", question).join("")}`;
    case "askHeadacheColumn":
      return `Add one of:${listed("--headache-column", question).join("")}\n  --headache-column all  if every row is an attack`;
    case "askDateOrder":
      return `Add --date-order ${question.ranges.map(({ order }) => order).join(" or ")}.`;
    case "askLengthUnit":
      return `Add --length-unit ${LENGTH_UNITS.join(" or ")}.`;
    case "askMeaning":
      return `Add --meaning ${JSON.stringify(`${question.text}=KIND`)}, with ${MEANINGS.join(" or ")} as KIND.`;
  }
}

function meaningIn(answer: string) {
  const at = answer.lastIndexOf("=");
  return [answer.slice(0, at).toLowerCase(), oneOf("--meaning's kind", answer.slice(at + 1), MEANINGS)!] as const;
}

/** Throws what the app would say or ask instead. What its preview would point out goes to standard error. */
export async function readHeadacheFile(path: string, zone: string, answers: Answers) {
  const column = (option: "date-column" | "headache-column") =>
    columnsIn(`--${option}`, answers[option], /^[1-9]\d*$/)?.[0];
  const file = await diaryFileReader(await openAsBlob(existingFile(path)))({
    zone,
    source: answers.source,
    dateOrder: oneOf("--date-order", answers["date-order"], DATE_ORDERS),
    dateColumn: column("date-column"),
    headacheColumn: answers["headache-column"] === "all" ? null : column("headache-column"),
    lengthUnit: oneOf("--length-unit", answers["length-unit"], LENGTH_UNITS),
    meanings: Object.fromEntries((answers.meaning ?? []).map(meaningIn)),
  });
  if (file.status === "failed") throw new Error(file.message);
  if (file.status !== "read") throw new Error(`${file.message} ${howToAnswer(file)}`);
  for (const { line, reason } of file.remarks) console.error(`Line ${line}: ${reason}`);

  const daysOf = (kind: string) => datesOf(file.days.filter((day) => kindOf(day) === kind));
  const byClass = Array.from(
    group(file.intakes, ({ medicineClass }) => medicineClass),
    ([name, own]) => [name, datesOf(own)] as const,
  );
  return {
    days: { migraine: daysOf("migraine"), otherHeadache: daysOf("otherHeadache"), ...Object.fromEntries(byClass) },
  };
}
